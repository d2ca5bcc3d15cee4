import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema, type Removed } from '../common';
import { fileIdsSchema } from '../files';
import { defineRoutes } from '../route';
import { MAX_CHECKLIST_ITEMS, taskCommentSchema, taskFieldsSchema } from './records';
import { taskSchema, taskStatusSchema, taskTemplateSchema, templateFieldsSchema } from './records';
import { MAX_COMMENT_LENGTH, timelineEntrySchema, type Task } from './records';

export * from './records';
export * from './rules';

declare module '../events' {
  interface ServerEvents {
    'task:update': Task | Removed;
    /** Other members' work on a large `everyone` task, which changes nothing else about it. */
    'task:progress': Pick<Task, 'id' | 'version' | 'progress'>;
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
const seriesScope = z.enum(['task', 'series']).optional();
const onTask = { method: 'POST', params: idParams, response: taskSchema } as const;
const templateBody = templateFieldsSchema.extend({ groupId: idSchema.nullish() });

export const taskRoutes = defineRoutes({
  get: { ...onTask, method: 'GET', path: '/tasks/:id', summary: 'One task' },
  create: {
    method: 'POST',
    path: '/tasks',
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
        .array(z.object({ id: idSchema, text: z.string() }))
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
    ...onTask,
    path: '/tasks/:id/status',
    summary: "Changes the status; on an everyone task, of the caller's part unless scope is task",
    body: z.object({
      status: taskStatusSchema,
      baseVersion: baseVersion.optional(),
      scope: z.enum(['mine', 'task']).optional(),
      origin,
    }),
  },
  tick: {
    ...onTask,
    method: 'PATCH',
    path: '/tasks/:id/checklist/:itemId',
    summary: 'Ticks or unticks a step',
    params: idParams.extend({ itemId: idSchema }),
    body: z.object({ done: z.boolean(), origin }),
  },
  claim: { ...onTask, path: '/tasks/:id/claim', summary: 'Takes a group task that nobody holds' },
  release: { ...onTask, path: '/tasks/:id/release', summary: 'Returns a claimed task to its group' },
  handBack: {
    method: 'POST',
    path: '/tasks/:id/hand-back',
    summary: 'Returns a task to its creator, or to its group, with a reason',
    params: idParams,
    body: z.object({ reason: textSchema(1, 1000) }),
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
    query: pageQuery.extend({ only: z.enum(['comments']).optional() }),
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
      body: textSchema(1, MAX_COMMENT_LENGTH),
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
    body: templateBody,
    response: taskTemplateSchema,
  },
  remove: { method: 'DELETE', path: '/task-templates/:id', summary: 'Deletes a template', params: idParams },
});
