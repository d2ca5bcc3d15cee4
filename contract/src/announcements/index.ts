import * as z from 'zod';
import { idParams, idSchema, instantSchema, MAX_PAGE_SIZE, pageOf, pageQuery, textSchema } from '../common';
import { personRefSchema } from '../directory';
import { defineRoutes } from '../route';

const prioritySchema = z.enum(['normal', 'alert']);

export const announcementSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: personRefSchema,
  title: z.string(),
  body: z.string(),
  /** Departments. None means everyone. */
  audience: z.array(z.string()),
  priority: prioritySchema,
  publishedAt: instantSchema,
});
export type Announcement = z.output<typeof announcementSchema>;

export const newAnnouncementSchema = z.object({
  id: idSchema.optional(),
  title: textSchema(1, 120),
  body: textSchema(1, 10_000),
  audience: z.array(textSchema(1, 120)).max(500, 'Choose at most 500 departments').default([]),
  priority: prioritySchema.default('normal'),
});

declare module '../events' {
  interface ServerEvents {
    'announcement:new': Announcement;
    /** The receiver has read it, on this device or another. */
    'announcement:read': { id: string };
  }
}

export const announcementRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/announcements',
    summary: "Announcements to everyone, to the caller's department or by the caller, newest first",
    query: pageQuery,
    response: pageOf(announcementSchema),
  },
  unread: {
    method: 'GET',
    path: '/announcements/unread',
    summary: 'The ids of up to 100 announcements of the last 30 days that the caller has not read',
    response: z.object({ ids: z.array(idSchema) }),
  },
  markRead: {
    method: 'POST',
    path: '/announcements/read',
    summary: 'Marks announcements read',
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE) }),
  },
  get: {
    method: 'GET',
    path: '/announcements/:id',
    summary: 'One announcement',
    params: idParams,
    response: announcementSchema,
  },
  create: {
    method: 'POST',
    path: '/announcements',
    summary: 'Publishes an announcement',
    access: ['announcer'],
    body: newAnnouncementSchema,
    response: announcementSchema,
  },
});
