import { z } from 'zod';
import {
  calendarDateSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuery,
  textSchema,
  timeZoneSchema,
  type Removed,
} from './common';
import { personRefSchema } from './directory';
import { defineRoutes } from './route';

export const MAX_CHECKLIST_ITEMS = 100;

export const taskStatusSchema = z.enum(['open', 'inProgress', 'done', 'cancelled']);
export type TaskStatus = z.output<typeof taskStatusSchema>;

export const taskFilterSchema = z.enum(['assigned', 'created', 'team']);
export type TaskFilter = z.output<typeof taskFilterSchema>;

const checklistItemSchema = z.object({ id: idSchema, text: z.string(), done: z.boolean() });
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export const taskSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  creatorId: idSchema,
  creator: personRefSchema,
  assigneeUserId: idSchema.nullable(),
  assignee: personRefSchema.nullable(),
  assigneeGroupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  dueAt: instantSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  timeZone: z.string(),
  status: taskStatusSchema,
  checklist: z.array(checklistItemSchema),
  commentCount: z.number(),
  version: z.number(),
  updatedAt: instantSchema,
  can: z.object({ edit: z.boolean(), delete: z.boolean(), changeStatus: z.boolean() }),
});
export type Task = z.output<typeof taskSchema>;

export const taskCommentSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  author: personRefSchema,
  body: z.string(),
  createdAt: instantSchema,
});
export type TaskComment = z.output<typeof taskCommentSchema>;

export const isUnfinished = (status: TaskStatus): status is 'open' | 'inProgress' =>
  status === 'open' || status === 'inProgress';

export const isOverdue = (task: Pick<Task, 'dueAt' | 'status'>, now: number) =>
  task.dueAt !== null && Date.parse(task.dueAt) < now && isUnfinished(task.status);

const taskFields = z.object({
  title: textSchema(1, 120),
  description: textSchema(0, 10_000).optional(),
  assigneeUserId: idSchema.nullish(),
  assigneeGroupId: idSchema.nullish(),
  dueAt: instantSchema.nullish(),
  dueDate: calendarDateSchema.nullish(),
  timeZone: timeZoneSchema.optional(),
  checklist: z
    .array(z.object({ id: idSchema.optional(), text: textSchema(1, 300) }))
    .max(MAX_CHECKLIST_ITEMS, `Use at most ${MAX_CHECKLIST_ITEMS} steps`)
    .optional(),
});
export type TaskFields = z.output<typeof taskFields>;

declare module './events' {
  interface ServerEvents {
    'task:update': Task | Removed;
  }
}

export const taskRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/tasks',
    summary: 'Tasks by due time; without status, the open and in-progress ones',
    query: pageQuery.extend({ filter: taskFilterSchema.default('assigned'), status: taskStatusSchema.optional() }),
    response: pageOf(taskSchema),
  },
  get: { method: 'GET', path: '/tasks/:id', summary: 'One task', params: idParams, response: taskSchema },
  create: {
    method: 'POST',
    path: '/tasks',
    summary: 'Creates a task; no assignee means the caller',
    body: taskFields.extend({ id: idSchema.optional() }),
    response: taskSchema,
  },
  update: {
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Changes the given fields',
    params: idParams,
    body: taskFields.partial().extend({ baseVersion: z.number().int() }),
    response: taskSchema,
  },
  remove: { method: 'DELETE', path: '/tasks/:id', summary: 'Deletes a task', params: idParams },
  setStatus: {
    method: 'POST',
    path: '/tasks/:id/status',
    summary: 'Changes the status',
    params: idParams,
    body: z.object({ status: taskStatusSchema }),
    response: taskSchema,
  },
  tick: {
    method: 'PATCH',
    path: '/tasks/:id/checklist/:itemId',
    summary: 'Ticks or unticks a step',
    params: idParams.extend({ itemId: idSchema }),
    body: z.object({ done: z.boolean() }),
    response: taskSchema,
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
    body: z.object({ id: idSchema.optional(), body: textSchema(1, 4000) }),
    response: taskCommentSchema,
  },
});
