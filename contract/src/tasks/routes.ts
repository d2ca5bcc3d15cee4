import * as z from 'zod';
import { baseSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema, type Removed } from '../common';
import { personRefSchema } from '../directory';
import { fileIdsSchema } from '../files';
import { defineRoutes } from '../route';
import { MAX_COMMENT_LENGTH, MAX_REASON_LENGTH, taskCommentSchema, taskFieldsSchema, taskSchema } from './records';
import { taskStatusSchema, taskTemplateSchema, templateFieldsSchema, timelineEntrySchema, type Task } from './records';
import {
  MAX_CHECKLIST_ITEMS,
  MAX_STEP_LENGTH,
  MAX_TEXT_ANSWER_LENGTH,
  readingSchema,
  stepDefinitionSchema,
} from './steps';

declare module '../events' {
  interface ServerEvents {
    'task:update': Task | Removed;
    /** Other members' work on a large `everyone` task, which changes nothing else about it. */
    'task:progress': Pick<Task, 'id' | 'version' | 'progress'>;
    /** The counts of many tasks of this group have changed. What is on screen can be fetched again, in no hurry. */
    'task:recount': { id: string };
    /** This person has been given many tasks at once, as on joining a group. */
    'task:refresh': { id: string };
    /** What this person has to check has changed. */
    'task:toCheck': { id: string };
  }
}

/** Sent with a change that may have waited on a device. */
const originSchema = z.object({
  /** Makes the change idempotent. */
  changeId: idSchema,
  /** A device's changes never clash with its own earlier ones. */
  deviceId: idSchema,
  /** These three are on the device's clock, and `sentAt` shows how far that is off. */
  at: instantSchema,
  lastContactAt: instantSchema,
  sentAt: instantSchema.optional(),
});
export type ChangeOrigin = z.output<typeof originSchema>;

const origin = originSchema.optional();
const baseVersion = z.int().min(0);
const reason = textSchema(1, MAX_REASON_LENGTH);
/** With `series`, every field that is sent also applies to later occurrences, even if this one has it already. */
const seriesScope = z.enum(['task', 'series']).optional();
const onTask = { method: 'POST', params: idParams, response: taskSchema } as const;
/** Work done offline before a move to another site is taken, but the task is no longer theirs to see. */
const onWork = {
  ...onTask,
  response: z.union([taskSchema, z.object({ id: idSchema, removed: z.literal(true) })]),
} as const;
const templateBody = templateFieldsSchema.extend({ groupId: idSchema.nullish() });

/** `task` shows that person's part and answers. `id` tells the parts of one task apart. */
const workToCheckSchema = z.object({
  id: z.string(),
  task: taskSchema,
  person: personRefSchema,
  finishedAt: instantSchema,
});
export type WorkToCheck = z.output<typeof workToCheckSchema>;

export const taskRoutes = defineRoutes({
  get: { ...onTask, method: 'GET', path: '/tasks/:id', summary: 'One task', tokenScope: 'tasks' },
  part: {
    ...onTask,
    method: 'GET',
    path: '/tasks/:id/people/:userId',
    summary: "A task with one person's part and answers, for that person and the task's managers",
    params: idParams.extend({ userId: idSchema }),
  },
  create: {
    method: 'POST',
    path: '/tasks',
    tokenScope: 'tasks',
    summary: 'Creates a task; no assignee means the caller',
    body: taskFieldsSchema.extend({
      id: idSchema.optional(),
      fileIds: fileIdsSchema.optional(),
      messageId: idSchema.optional(),
      origin,
    }),
    response: taskSchema,
  },
  update: {
    ...onTask,
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Changes the given fields; 409 if one of them has changed since baseVersion',
    body: taskFieldsSchema.partial().extend({
      baseVersion,
      /** The steps that `checklist` started from. With it, changes to different steps merge. */
      baseChecklist: z
        .array(stepDefinitionSchema.partial().extend({ id: idSchema, text: z.string() }))
        .max(MAX_CHECKLIST_ITEMS)
        .optional(),
      scope: seriesScope,
      origin,
    }),
  },
  remove: {
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Deletes a task; with scope=series, also stops its repeats',
    params: idParams,
    query: z.object({ scope: seriesScope }),
  },
  restore: { ...onTask, path: '/tasks/:id/restore', summary: 'Undoes a deletion' },
  setStatus: {
    ...onWork,
    path: '/tasks/:id/status',
    summary:
      "Changes the status; on an everyone task, of the caller's part unless scope is task. 400 stepsMissing, 409 notYet",
    body: z.object({
      status: taskStatusSchema,
      baseVersion: baseVersion.optional(),
      /** An assignee's `cancelled` means that they could not do it. A creator says so with `mine` and a reason. */
      scope: z.enum(['mine', 'task']).optional(),
      reason: reason.optional(),
      /** The `changeId` of the caller's own reopening. If the work is untouched since, it comes back as it was. */
      undoes: idSchema.optional(),
      origin,
    }),
  },
  tick: {
    ...onWork,
    method: 'PATCH',
    path: '/tasks/:id/checklist/:itemId',
    summary: 'Answers a step with one of done, value and fileIds; 409 stepChanged if it was reworded meanwhile',
    params: idParams.extend({ itemId: idSchema }),
    body: z.object({
      /** False takes back an answer of any kind. */
      done: z.boolean().optional(),
      value: z.union([readingSchema, textSchema(0, MAX_TEXT_ANSWER_LENGTH)]).nullish(),
      /** Replaces the step's photos. */
      fileIds: fileIdsSchema.optional(),
      /** These two leave the other photos as they are. */
      addFileIds: fileIdsSchema.optional(),
      removeFileIds: fileIdsSchema.optional(),
      /** The wording that the person saw, which is what goes on record. */
      seenText: textSchema(1, MAX_STEP_LENGTH).optional(),
      /** Saves the answer although the step has been reworded. */
      despiteChange: z.boolean().optional(),
      origin,
    }),
  },
  review: {
    ...onTask,
    path: '/tasks/:id/review',
    summary: 'Accepts finished work, or sends it back with a reason; userId names a part of an everyone task',
    body: z.object({
      decision: z.enum(['accepted', 'sentBack']),
      reason: reason.optional(),
      userId: idSchema.optional(),
      /** When the work that was looked at was finished. If it has been done again since, the answer is 409. */
      finishedAt: instantSchema.optional(),
    }),
  },
  toCheck: {
    method: 'GET',
    path: '/tasks/to-check',
    summary: 'Finished work that waits for the caller to check it, oldest first',
    query: pageQuery,
    response: pageOf(workToCheckSchema),
  },
  toCheckCount: {
    method: 'GET',
    path: '/tasks/to-check/count',
    summary: 'How much work waits for the caller to check it',
    response: z.object({ count: z.number() }),
  },
  claim: { ...onTask, path: '/tasks/:id/claim', summary: 'Takes a group task that nobody holds' },
  release: { ...onTask, path: '/tasks/:id/release', summary: 'Returns a claimed task to its group' },
  handBack: {
    method: 'POST',
    path: '/tasks/:id/hand-back',
    summary: 'Returns a task to its creator, or to its group, with a reason',
    params: idParams,
    body: z.object({ reason }),
  },
  excuse: {
    ...onTask,
    method: 'PUT',
    path: '/tasks/:id/excused/:userId',
    summary: 'Excuses a member from an everyone task, or counts them again',
    params: idParams.extend({ userId: idSchema }),
    body: z.object({ excused: z.boolean() }),
  },
  snooze: {
    ...onTask,
    path: '/tasks/:id/snooze',
    summary: "Moves the caller's reminder",
    body: z.object({ until: instantSchema }),
  },
  reminders: {
    method: 'GET',
    path: '/task-reminders',
    summary: "The caller's next reminders, for a phone to schedule",
    response: z.array(z.object({ taskId: idSchema, title: z.string(), at: instantSchema })),
  },
  attach: {
    ...onTask,
    path: '/tasks/:id/attachments',
    summary: 'Attaches uploaded files',
    body: z.object({ fileIds: fileIdsSchema }),
  },
  detach: {
    ...onTask,
    method: 'DELETE',
    path: '/tasks/:id/attachments/:fileId',
    summary: 'Removes an attachment',
    params: idParams.extend({ fileId: idSchema }),
  },
  timeline: {
    method: 'GET',
    path: '/tasks/:id/timeline',
    summary: 'Comments and changes, newest first',
    params: idParams,
    query: pageQuery.extend({
      only: z.enum(['comments']).optional(),
      /** Whose answers to include on an `everyone` task, if not the caller's. It is for the task's managers. */
      userId: idSchema.optional(),
    }),
    response: pageOf(timelineEntrySchema),
  },
  comments: {
    method: 'GET',
    path: '/tasks/:id/comments',
    summary: 'Comments, newest first',
    params: idParams,
    query: pageQuery,
    response: pageOf(taskCommentSchema),
  },
  comment: {
    method: 'POST',
    path: '/tasks/:id/comments',
    summary: 'Adds a comment',
    params: idParams,
    body: z.object({
      id: idSchema.optional(),
      /** It may be empty if there are files. */
      body: textSchema(0, MAX_COMMENT_LENGTH),
      fileIds: fileIdsSchema.optional(),
      origin,
      mentions: z.array(idSchema).max(50, 'Mention at most 50 people').optional(),
    }),
    response: taskCommentSchema,
  },
});

export const taskTemplateRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/task-templates',
    summary: "The caller's templates and those of their groups, by title",
    query: pageQuery,
    response: pageOf(taskTemplateSchema),
  },
  create: {
    method: 'POST',
    path: '/task-templates',
    summary: 'Saves a template, for the caller or for a group',
    body: templateBody.extend({ id: idSchema.optional() }),
    response: taskTemplateSchema,
  },
  replace: {
    method: 'PUT',
    path: '/task-templates/:id',
    summary: 'Replaces a template',
    params: idParams,
    body: templateBody.extend({ base: baseSchema }),
    response: taskTemplateSchema,
  },
  remove: { method: 'DELETE', path: '/task-templates/:id', summary: 'Deletes a template', params: idParams },
});
