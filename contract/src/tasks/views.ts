import * as z from 'zod';
import { calendarDateSchema, idSchema, instantSchema, textSchema, timeZoneSchema } from '../common';
import { cancelCauseSchema, reviewSchema, taskFilterSchema, taskPrioritySchema, taskStatusSchema } from './records';

export const TASK_SECTIONS = ['overdue', 'today', 'week', 'later', 'none'] as const;
export type TaskSection = (typeof TASK_SECTIONS)[number];

/** What a list, a board, a calendar or an export shows. */
export const taskViewSchema = z.object({
  filter: taskFilterSchema.default('assigned'),
  /** Omitted means open and in progress. */
  status: taskStatusSchema.optional(),
  /** Implies the status `cancelled`. */
  cause: cancelCauseSchema.optional(),
  /** Without `status`, whatever the status, except what its creator cancelled. */
  review: reviewSchema.optional(),
  q: textSchema(0, 100).optional(),
  priority: taskPrioritySchema.optional(),
  groupId: idSchema.optional(),
  /**
   * Under `assigned`, who the task is from. Elsewhere, who is to do it, and then `status` is that of their own part.
   * `nobody` is an unclaimed task; `departed` is one whose assignee was disabled, or whose group is empty.
   */
  personId: z.union([idSchema, z.enum(['nobody', 'departed'])]).optional(),
  due: z.enum(['overdue', 'none']).optional(),
  /** Days on the viewer's calendar, both included. */
  dueFrom: calendarDateSchema.optional(),
  dueTo: calendarDateSchema.optional(),
  finishedFrom: instantSchema.optional(),
  finishedBefore: instantSchema.optional(),
  timing: z.enum(['onTime', 'late']).optional(),
  /** Omitted means by due time or, for finished tasks, the latest first. */
  sort: z.enum(['due', 'priority', 'title', 'newest']).optional(),
});
export type TaskView = z.output<typeof taskViewSchema>;

export const zonedViewSchema = taskViewSchema.extend({ timeZone: timeZoneSchema.default('UTC') });
export type ZonedView = z.output<typeof zonedViewSchema>;

export const showsFinished = ({ status, cause }: Pick<TaskView, 'status' | 'cause'>) =>
  status === 'done' || status === 'cancelled' || cause !== undefined;

/** The person whose parts a view shows, if it is about one. */
export function personShownIn({ filter, personId }: Pick<TaskView, 'filter' | 'personId'>, viewerId: string) {
  if (filter === 'assigned') return viewerId;
  return personId === 'nobody' || personId === 'departed' ? undefined : personId;
}

export const sortOf = ({ sort, status }: TaskView) => sort ?? (status === 'done' ? 'finished' : 'due');

export const PRIORITY_RANKS = { high: 0, normal: 1, low: 2 } as const;
