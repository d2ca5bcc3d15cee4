import { z } from 'zod';
import { idSchema, instantSchema, MAX_PAGE_SIZE, pageOf, pageQuery, textSchema, type Removed } from './common';
import { defineRoutes } from './route';

export const NOTIFICATION_KINDS = ['mention', 'reply', 'task', 'approval', 'alert', 'call', 'account'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  targetType: z.string(),
  targetId: idSchema,
  title: z.string(),
  body: z.string(),
  /** The screen that shows the target, as a path in the app. */
  link: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationSwitchesSchema = z.record(z.enum(NOTIFICATION_KINDS), z.boolean());
export type NotificationSwitches = z.output<typeof notificationSwitchesSchema>;

declare module './events' {
  interface ServerEvents {
    'notification:new': Notification | Removed;
    'notification:update': Notification | Removed;
    /** Everything was marked read, or several were withdrawn: fetch the list again. */
    'notification:reset': { id: string };
  }
}

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first',
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'The number of unread notifications, counted up to 100',
    response: z.object({ count: z.number() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks the given notifications read, or all of them',
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE).optional() }),
  },
  switches: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'Which kinds are switched on',
    response: notificationSwitchesSchema,
  },
  setSwitches: {
    method: 'PATCH',
    path: '/me/notifications',
    summary: 'Switches kinds on or off',
    body: z.partialRecord(z.enum(NOTIFICATION_KINDS), z.boolean()),
    response: notificationSwitchesSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Records this sign-in's push token",
    body: z.object({ token: textSchema(1, 500), platform: textSchema(1, 20) }),
  },
});
