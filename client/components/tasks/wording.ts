import { isLateAt, isUnfinished, MINUTES_PER_DAY, shiftDay } from '@muster/contract';
import type {
  CancelCause,
  CheckedBy,
  ChecklistItem,
  PersonRef,
  Repeat,
  Review,
  StepDefinition,
  Task,
  TaskFilter,
  TaskPriority,
  TaskSection,
  TaskStatus,
  TaskView,
  Work,
} from '@muster/contract';
import type { Assignee } from '@/services/tasks/draft';
import { formatDate, formatDay, formatMoment, formatWhen, localMoment } from '@/utils/dates';
import { asTypedNumber } from '@/utils/numbers';
import { countOf, joinDetails } from '@/utils/text';

export const STATUS_LABELS: Record<TaskStatus, string> = {
  open: 'Open',
  inProgress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const CAUSE_LABELS: Record<CancelCause, string> = { couldNot: 'Couldn’t do it', missed: 'Missed' };

export const REVIEW_LABELS: Record<Review, string> = {
  waiting: 'Waiting for a check',
  accepted: 'Accepted',
  sentBack: 'Sent back',
};

export const CHECKER_LABELS: Record<CheckedBy, string> = { creator: 'The creator', groupAdmins: 'The group’s admins' };

/** The status in the words that say most about it. */
export function workLabel({ status, cause, review, completedAt }: Work, task: Pick<Task, 'dueAt'>): string {
  if (status === 'cancelled') return cause ? CAUSE_LABELS[cause] : STATUS_LABELS.cancelled;
  const isLate = status === 'done' && !!completedAt && isLateAt(completedAt, task);
  // An everyone task that is still open takes on the review of its parts.
  if (review && (status === 'done' || review === 'sentBack'))
    return isLate ? `${REVIEW_LABELS[review]}, late` : REVIEW_LABELS[review];
  return isLate ? 'Done late' : STATUS_LABELS[status];
}

export const readingLabel = (value: number, unit: string | null) =>
  [asTypedNumber(value), unit].filter(Boolean).join(' ');

export function rangeLabel({ min, max, unit }: StepDefinition): string | null {
  if (min === null) return max === null ? null : `At most ${readingLabel(max, unit)}`;
  return max === null ? `At least ${readingLabel(min, unit)}` : `${asTypedNumber(min)} to ${readingLabel(max, unit)}`;
}

/** For a reading that is out of range. */
export const excessLabel = ({ min, max, unit }: StepDefinition, value: number) =>
  max !== null && value > max
    ? `Above ${readingLabel(max, unit)}`
    : min !== null && value < min
      ? `Below ${readingLabel(min, unit)}`
      : 'Out of range';

/** Who answered and when, and what they read if the step has been reworded since. */
export function answerByline({ answeredBy, answeredAt, answeredText }: ChecklistItem, now: number): string {
  const by = [answeredBy?.name, answeredAt && formatWhen(answeredAt, now)].filter(Boolean).join(', ');
  return joinDetails(by, answeredText && `answered as “${answeredText}”`);
}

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

/** Where a task is from, or whom it is for. */
export function originOf(task: Task, viewerId: string): (string | null | false)[] {
  const { assignee, groupName, groupMode } = task;
  const other = assignee && assignee.id !== viewerId && `for ${personLabel(assignee)}`;
  if (groupName)
    return [
      groupName,
      groupMode === 'everyone' ? 'everyone' : !assignee ? isUnfinished(task.status) && 'unclaimed' : other,
    ];
  return [other || (task.creatorId !== viewerId && `from ${personLabel(task.creator)}`)];
}

const A_SUNDAY = '2023-01-01';
export const weekdayName = (day: number, weekday: 'short' | 'long') =>
  localMoment(shiftDay(A_SUNDAY, day)).toLocaleDateString(undefined, { weekday });

export const WEEK_LABELS = { '1': 'first', '2': 'second', '3': 'third', '4': 'fourth', '-1': 'last' };

export function repeatLabel({
  every,
  interval = 1,
  weekdays = [],
  weekOfMonth,
  lastDayOfMonth,
  until,
}: Repeat): string {
  const days = weekdays.map((day) => weekdayName(day, weekdays.length > 1 ? 'short' : 'long')).join(', ');
  const period = interval === 1 ? every : countOf(interval, every);
  const on = lastDayOfMonth ? 'the last day' : weekOfMonth ? `the ${WEEK_LABELS[weekOfMonth]} ${days}` : days;
  const rhythm = !on ? period : every === 'week' && interval === 1 ? on : `${period} on ${on}`;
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

/** What could not be done, or was missed, counts as not on time. A dash where nothing has ended. */
export const onTimeRate = (onTime: number, others: number) =>
  onTime + others === 0 ? '–' : `${Math.round((100 * onTime) / (onTime + others))}%`;

export const STATUS_ICONS = {
  open: 'radio-button-unchecked',
  inProgress: 'contrast',
  done: 'check-circle',
  cancelled: 'block',
} as const;

/** Opens the tasks behind a number on the tracking page. */
export type OpenTasks = (
  title: string,
  narrowing: Partial<TaskView>,
  place?: { siteId?: string; regionId?: string },
) => void;
