import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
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
