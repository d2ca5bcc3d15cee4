import type { TaskFilter, TaskSection, TaskView } from '@muster/contract';

export const FILTER_LABELS: Record<TaskFilter, string> = {
  assigned: 'Assigned to me',
  created: 'Created by me',
  team: 'Team',
};

export const SECTION_LABELS: Record<TaskSection, string> = {
  overdue: 'Overdue',
  today: 'Today',
  week: 'Next 7 days',
  later: 'Later',
  none: 'No date',
};

export const SORT_LABELS: Record<NonNullable<TaskView['sort']>, string> = {
  due: 'Due date',
  priority: 'Priority',
  title: 'Title',
  newest: 'Newest',
};

/** A dash where nothing was finished. */
export const onTimeRate = (onTime: number, late: number) =>
  onTime + late === 0 ? '–' : `${Math.round((100 * onTime) / (onTime + late))}%`;

export const STATUS_ICONS = {
  open: 'radio-button-unchecked',
  inProgress: 'timelapse',
  done: 'check-circle',
  cancelled: 'block',
} as const;

/** Opens the tasks behind a number on the tracking page. */
export type OpenTasks = (title: string, narrowing: Partial<TaskView>) => void;
