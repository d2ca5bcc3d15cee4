import type { Task, TaskStatus } from '@muster/contract';
import { formatDay, formatMoment } from '@/utils/dates';

export const STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  inProgress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export function dueLabel({ dueAt, dueDate }: Pick<Task, 'dueAt' | 'dueDate'>, now: number): string | null {
  return dueDate ? formatDay(dueDate, now) : dueAt && formatMoment(dueAt, now);
}
