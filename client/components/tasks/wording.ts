import { MINUTES_PER_DAY } from '@muster/contract';
import type {
  FieldChange,
  PersonRef,
  Repeat,
  Task,
  TaskFilter,
  TaskPriority,
  TaskSection,
  TaskStatus,
  TaskView,
} from '@muster/contract';
import type { Assignee } from '@/services/tasks/draft';
import { addDays, formatDate, formatDay, formatMoment, localMoment } from '@/utils/dates';
import { countOf } from '@/utils/text';

export const STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  inProgress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const PRIORITY_LABELS: Record<TaskPriority, string> = { low: 'Low', normal: 'Normal', high: 'High' };

export function dueLabel({ dueAt, dueDate }: Pick<Task, 'dueAt' | 'dueDate'>, now: number): string | null {
  return dueDate ? formatDay(dueDate, now) : dueAt && formatMoment(dueAt, now);
}

export const personLabel = ({ name, isExternal }: PersonRef) => (isExternal ? `${name} (External)` : name);

export function assigneeLabel({ person, group }: Assignee): string {
  if (!group) return person ? personLabel(person) : 'Me';
  if (person) return `${personLabel(person)} (${group.name})`;
  return `${group.mode === 'everyone' ? 'Everyone' : 'Anyone'} in ${group.name}`;
}

const A_SUNDAY = '2023-01-01';
export const weekdayName = (day: number, weekday: 'short' | 'long') =>
  localMoment(addDays(A_SUNDAY, day)).toLocaleDateString(undefined, { weekday });

export function repeatLabel({ every, interval = 1, weekdays = [], until }: Repeat): string {
  const days = weekdays.map((day) => weekdayName(day, weekdays.length > 1 ? 'short' : 'long')).join(', ');
  const period = interval === 1 ? every : countOf(interval, every);
  const rhythm = days && interval === 1 ? days : days ? `${period} on ${days}` : period;
  return `Every ${rhythm}${until ? ` until ${formatDate(until.slice(0, 10))}` : ''}`;
}

export function reminderLabel(minutes: number | null, isAllDay: boolean): string {
  if (minutes === null) return 'No reminder';
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  if (isAllDay) return days === 0 ? 'That morning' : `${countOf(days, 'day')} before`;
  if (minutes % MINUTES_PER_DAY === 0) return `${countOf(days, 'day')} before`;
  return `${minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute')} before`;
}

export const progressLabel = ({ done, total }: NonNullable<Task['progress']>) =>
  `${done.toLocaleString()} of ${total.toLocaleString()} done`;

/** What someone did, to follow their name in the timeline. */
export function changeLabel({ field, from, to, about }: FieldChange, now: number): string {
  const moved = (what: string, spell = (value: string) => value) => {
    if (from === null) return `set the ${what} to ${spell(to!)}`;
    return to === null
      ? `removed the ${what} (${spell(from)})`
      : `changed the ${what} from ${spell(from)} to ${spell(to)}`;
  };
  const quoted = (text: string | null) => `“${text}”`;
  const status = (value: string) => STATUS_LABELS[value as TaskStatus];
  switch (field) {
    case 'title':
    case 'description':
      return moved(field, quoted);
    case 'creator':
      return moved('owner');
    case 'assignee':
      return moved(field);
    case 'due':
      return moved('due date', (value) => (value.includes('T') ? formatMoment(value, now) : formatDay(value, now)));
    case 'priority':
      return moved(field, (value) => PRIORITY_LABELS[value as TaskPriority]);
    case 'status':
      return moved(field, status);
    case 'part':
      return `moved their part from ${status(from!)} to ${status(to!)}`;
    case 'repeat':
      return moved(field, (value) => quoted(repeatLabel(JSON.parse(value))));
    case 'reminder':
      return moved(field, (value) => reminderLabel(Number(value), false));
    case 'step':
      return from === null ? `added the step ${quoted(to)}` : moved(field, quoted);
    case 'answer':
      return to === null ? `took back the answer to “${about}”` : `answered “${about}”: ${to}`;
    case 'checkedBy':
      return to === null ? 'stopped asking for a check' : 'asked for the work to be checked';
    case 'review':
      return to === 'accepted' ? 'accepted the work' : 'sent the work back';
    case 'stepOrder':
      return 'reordered the steps';
    case 'tick':
      return to ? `ticked ${quoted(to)}` : `unticked ${quoted(from)}`;
    case 'attachment':
      return to ? `attached ${to}` : `removed ${from}`;
    case 'excused':
      return to ? `excused ${to}` : `counted ${from} in again`;
    case 'deleted':
      return to ? 'deleted the task' : 'restored the task';
  }
}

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
