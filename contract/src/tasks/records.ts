import * as z from 'zod';
import { calendarDateSchema, idSchema, instantSchema, textSchema, timeZoneSchema } from '../common';
import { personRefSchema } from '../directory';
import { attachmentSchema } from '../files';
import { dueAtSchema, dueDateSchema, repeatSchema } from './repeats';
import { checklistItemSchema, stepDefinitionSchema, stepsSchema } from './steps';

export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_REASON_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 4000;
export const ALL_DAY_REMINDER_HOUR = 9;
export const MAX_TASK_ATTACHMENTS = 50;
export const MAX_TASK_TEMPLATES = 200;
export const MINUTES_PER_DAY = 24 * 60;
export const DEFAULT_REMINDER_MINUTES = 60;

export const taskStatusSchema = z.enum(['open', 'inProgress', 'done', 'cancelled']);
export type TaskStatus = z.output<typeof taskStatusSchema>;

export const taskFilterSchema = z.enum(['assigned', 'created', 'team']);
export type TaskFilter = z.output<typeof taskFilterSchema>;

export const taskPrioritySchema = z.enum(['low', 'normal', 'high']);
export type TaskPriority = z.output<typeof taskPrioritySchema>;

export const groupModeSchema = z.enum(['anyone', 'everyone']);
export type GroupMode = z.output<typeof groupModeSchema>;

/** Why something is `cancelled` and counts as not done. Without one its creator cancelled it, and it counts nowhere. */
export const cancelCauseSchema = z.enum(['couldNot', 'missed']);
export type CancelCause = z.output<typeof cancelCauseSchema>;

export const checkedBySchema = z.enum(['creator', 'groupAdmins']);
export type CheckedBy = z.output<typeof checkedBySchema>;

export const reviewSchema = z.enum(['waiting', 'accepted', 'sentBack']);
export type Review = z.output<typeof reviewSchema>;

/** How far a task, or one person's part of it, has got. */
export const workSchema = z.object({
  status: taskStatusSchema,
  completedAt: instantSchema.nullable(),
  cause: cancelCauseSchema.nullable(),
  review: reviewSchema.nullable(),
  /** Why it could not be done, or was sent back. */
  reason: z.object({ text: z.string(), by: personRefSchema, at: instantSchema }).nullable(),
});
export type Work = z.output<typeof workSchema>;

export const taskSchema = workSchema.extend({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  creatorId: idSchema,
  creator: personRefSchema,
  /** On a group task, the member who has claimed it or been given it. */
  assigneeUserId: idSchema.nullable(),
  assignee: personRefSchema.nullable(),
  assigneeGroupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  groupMode: groupModeSchema.nullable(),
  dueAt: instantSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  timeZone: z.string(),
  priority: taskPrioritySchema,
  /** On an `everyone` task. Those who finished and then left still count. */
  progress: z.object({ done: z.number(), total: z.number() }).nullable(),
  /** The viewer's part of an `everyone` task. An excused part is `cancelled`. */
  myStatus: taskStatusSchema.nullable(),
  /**
   * The part that this record is about: the viewer's or, where a request names a person, theirs. It is set on an
   * `everyone` task, and for someone who finished a task that was then reassigned. A part that was excused, or that
   * counts nowhere because the creator closed or cancelled the task, is `cancelled` with no cause.
   */
  part: workSchema.extend({ userId: idSchema }).nullable(),
  /** Whether it has a list of people that the viewer may see: it is for everyone, or was worked on before it was reassigned. */
  hasPeople: z.boolean(),
  /** Whether the viewer is one of those who are to do it. */
  isMine: z.boolean(),
  /** On an `everyone` task the answers are those of `part`, and only that person and its managers see them. */
  checklist: z.array(checklistItemSchema),
  attachments: z.array(attachmentSchema.extend({ addedBy: idSchema })),
  repeat: repeatSchema.nullable(),
  seriesId: idSchema.nullable(),
  /** It cannot be answered or finished before this. */
  opensAt: instantSchema.nullable(),
  checkedBy: checkedBySchema.nullable(),
  publicationId: idSchema.nullable(),
  /** How long before it is due. An all-day task counts whole days, and reminds at 09:00. */
  reminderMinutes: z.number().nullable(),
  /** When the viewer is reminded, a snooze included. It is later than asked for if that time had already passed. */
  remindAt: instantSchema.nullable(),
  /** The chat message that it was made from. */
  source: z.object({ id: idSchema, conversationId: idSchema, topicId: idSchema }).nullable(),
  commentCount: z.number(),
  version: z.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  can: z.object({
    edit: z.boolean(),
    delete: z.boolean(),
    /** Reassign, reschedule, and excuse a member. */
    manage: z.boolean(),
    /** Also answer steps. On an `everyone` task, only where `part` is the viewer's own. */
    changeStatus: z.boolean(),
    /** Close, cancel or reopen the whole of an `everyone` task. */
    close: z.boolean(),
    attach: z.boolean(),
    claim: z.boolean(),
    release: z.boolean(),
    handBack: z.boolean(),
    /** Accept or send back the work shown: `part`, or else the task. */
    review: z.boolean(),
  }),
});
export type Task = z.output<typeof taskSchema>;

export const taskCommentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  author: personRefSchema,
  body: z.string(),
  mentions: z.array(idSchema),
  attachments: z.array(attachmentSchema),
  createdAt: instantSchema,
});
export type TaskComment = z.output<typeof taskCommentSchema>;

const fieldChangeSchema = z.object({
  field: z.enum([
    'title',
    'description',
    'creator',
    'assignee',
    'due',
    'priority',
    'status',
    'repeat',
    'reminder',
    'step',
    'stepOrder',
    'tick',
    'attachment',
    'part',
    'excused',
    'deleted',
    'answer',
    'checkedBy',
    'review',
    'undo',
  ]),
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** With `answer`, the step's wording as it was answered; with `review` of a part, the person's name. */
  about: z.string().optional(),
  /** With `answer`. */
  outOfRange: z.boolean().optional(),
  /** With a `status` or `part` that became `cancelled`. */
  cause: cancelCauseSchema.optional(),
});
export type FieldChange = z.output<typeof fieldChangeSchema>;

/** A comment, a change, or a change with its reason. Without an actor, Muster made the change. */
export const timelineEntrySchema = z.object({
  id: idSchema,
  actor: personRefSchema.nullable(),
  body: z.string(),
  mentioned: z.array(personRefSchema.pick({ id: true, name: true })),
  changes: z.array(fieldChangeSchema),
  /** A comment's files, or the photos that were given as an answer. */
  attachments: z.array(attachmentSchema),
  createdAt: instantSchema,
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const taskFieldsSchema = z.object({
  title: textSchema(1, MAX_TASK_TITLE_LENGTH),
  description: textSchema(0, 10_000).optional(),
  assigneeUserId: idSchema.nullish(),
  assigneeGroupId: idSchema.nullish(),
  groupMode: groupModeSchema.nullish(),
  dueAt: dueAtSchema.nullish(),
  dueDate: dueDateSchema.nullish(),
  timeZone: timeZoneSchema.optional(),
  priority: taskPrioritySchema.optional(),
  repeat: repeatSchema.nullish(),
  reminderMinutes: z
    .int()
    .min(1)
    .max(30 * MINUTES_PER_DAY)
    .nullish(),
  checklist: stepsSchema.optional(),
  checkedBy: checkedBySchema.nullish(),
});
export type TaskFields = z.output<typeof taskFieldsSchema>;

export const templateFieldsSchema = taskFieldsSchema.pick({
  title: true,
  description: true,
  priority: true,
  checklist: true,
  checkedBy: true,
});

export const taskTemplateSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  priority: taskPrioritySchema,
  checklist: z.array(stepDefinitionSchema),
  checkedBy: checkedBySchema.nullable(),
  /** The group that it is shared with. */
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  can: z.object({ edit: z.boolean() }),
});
export type TaskTemplate = z.output<typeof taskTemplateSchema>;
