import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, textSchema, timeZoneSchema } from '../common';
import { personRefSchema } from '../directory';
import { attachmentSchema } from '../files';

export const MAX_CHECKLIST_ITEMS = 100;
export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_STEP_LENGTH = 300;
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

const isPlausibleYear = (date: string) => date >= '1970' && date < '2200';
const IMPLAUSIBLE_YEAR = 'Use a year from 1970 to 2199';
const dueDateSchema = calendarDateSchema.refine(isPlausibleYear, IMPLAUSIBLE_YEAR);
const dueAtSchema = instantSchema.refine(isPlausibleYear, IMPLAUSIBLE_YEAR);

export const repeatSchema = z.object({
  every: z.enum(['day', 'week', 'month', 'year']),
  interval: z.int().min(1, 'Use 1 or more').max(365, 'Use at most 365').optional(),
  /** 1 is Monday and 7 is Sunday; 0 is Sunday too. */
  weekdays: z.array(z.int().min(0).max(7)).max(7).optional(),
  /** The last day, or moment, at which an occurrence may be due. */
  until: z.union([dueDateSchema, dueAtSchema]).optional(),
});
export type Repeat = z.output<typeof repeatSchema>;

const checklistItemSchema = z.object({ id: idSchema, text: z.string(), done: z.boolean() });
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export const taskSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  creatorId: idSchema,
  creator: personRefSchema,
  /** On a group task, the member who holds it. */
  assigneeUserId: idSchema.nullable(),
  assignee: personRefSchema.nullable(),
  assigneeGroupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  groupMode: groupModeSchema.nullable(),
  dueAt: instantSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  timeZone: z.string(),
  priority: taskPrioritySchema,
  status: taskStatusSchema,
  completedAt: instantSchema.nullable(),
  /** On an `everyone` task. */
  progress: z.object({ done: z.number(), total: z.number() }).nullable(),
  /** The viewer's part of an `everyone` task. An excused part is `cancelled`. */
  myStatus: taskStatusSchema.nullable(),
  /** Whether the viewer is one of those who are to do it. */
  isMine: z.boolean(),
  /** On an `everyone` task the ticks are the viewer's own. */
  checklist: z.array(checklistItemSchema),
  attachments: z.array(attachmentSchema.extend({ addedBy: idSchema })),
  repeat: repeatSchema.nullable(),
  seriesId: idSchema.nullable(),
  /** How long before it is due. An all-day task counts whole days, and reminds at 09:00. */
  reminderMinutes: z.number().nullable(),
  /** When the viewer is reminded, a snooze included. */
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
    /** Also tick. On an `everyone` task, for the viewer's own part. */
    changeStatus: z.boolean(),
    /** Close, cancel or reopen the whole of an `everyone` task. */
    close: z.boolean(),
    attach: z.boolean(),
    claim: z.boolean(),
    release: z.boolean(),
    handBack: z.boolean(),
  }),
});
export type Task = z.output<typeof taskSchema>;

export const taskCommentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  author: personRefSchema,
  body: z.string(),
  mentions: z.array(idSchema),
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
  ]),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type FieldChange = z.output<typeof fieldChangeSchema>;

/** A comment, a change, or a change with its reason. Without an actor, Muster made the change. */
export const timelineEntrySchema = z.object({
  id: idSchema,
  actor: personRefSchema.nullable(),
  body: z.string(),
  mentioned: z.array(personRefSchema.pick({ id: true, name: true })),
  changes: z.array(fieldChangeSchema),
  createdAt: instantSchema,
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

const stepsSchema = z
  .array(z.object({ id: idSchema.optional(), text: textSchema(1, MAX_STEP_LENGTH) }))
  .max(MAX_CHECKLIST_ITEMS, `Use at most ${MAX_CHECKLIST_ITEMS} steps`);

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
});
export type TaskFields = z.output<typeof taskFieldsSchema>;

export const templateFieldsSchema = taskFieldsSchema.pick({
  title: true,
  description: true,
  priority: true,
  checklist: true,
});

export const taskTemplateSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  priority: taskPrioritySchema,
  checklist: z.array(z.object({ text: z.string() })),
  /** The group that it is shared with. */
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  can: z.object({ edit: z.boolean() }),
});
export type TaskTemplate = z.output<typeof taskTemplateSchema>;
