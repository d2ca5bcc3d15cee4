import * as z from 'zod';
import { idSchema, instantSchema, MAX_PAGE_SIZE, pageOf, pageQuery, textSchema, type Removed } from '../common';
import { defineRoutes } from '../route';

export const NOTIFICATION_KINDS = ['mention', 'reply', 'task', 'approval', 'alert', 'call', 'account'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Security notices, of the kind `account`, have no switch. `mail` is the e-mail about what stays unseen. */
export const NOTIFICATION_SWITCHES = ['mention', 'reply', 'task', 'approval', 'alert', 'call', 'mail'] as const;
export type NotificationSwitch = (typeof NOTIFICATION_SWITCHES)[number];

export const MAX_UNREAD_COUNTED = 100;

/** The stream of one department or, without one, of everyone. */
export const audienceStream = (department = '') => `audience:${department}`;

export const notificationSchema = z.object({
  id: idSchema,
  /** Null only in the live event of an alert, which is one record for its whole audience. */
  userId: idSchema.nullable(),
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

export const notificationSwitchesSchema = z.record(z.enum(NOTIFICATION_SWITCHES), z.boolean());
export type NotificationSwitches = z.output<typeof notificationSwitchesSchema>;

declare module '../events' {
  interface ServerEvents {
    'notification:new': Notification | Removed;
    'notification:update': Notification | Removed;
    /** Everything was marked read, or a switch changed what the list holds: fetch the list again. */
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
    summary: 'The newest unread notifications and their number, up to 100',
    response: z.object({
      count: z.number(),
      items: z.array(notificationSchema.pick({ id: true, targetId: true, link: true })),
    }),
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
    body: z.partialRecord(z.enum(NOTIFICATION_SWITCHES), z.boolean()),
    response: notificationSwitchesSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Records this sign-in's push token",
    body: z.object({ token: textSchema(1, 500), platform: textSchema(1, 20) }),
  },
});
