import type { NotificationKind, NotificationSwitch } from '@muster/contract';
import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface NotificationRow {
  id: string;
  /** A person, or the stream of an audience whose people share this row. */
  userId: string;
  kind: NotificationKind;
  targetType: string;
  targetId: string;
  /** The group or other container through which the person sees the target. */
  containerId: string | null;
  title: string;
  body: string;
  link: string;
  read: Flag;
  createdAt: number;
  /** When to e-mail it if it is still unread. Null once that is settled. */
  mailAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    notifications: NotificationRow;
    /** A person has a row here once they have read a shared notification, or been e-mailed about it. */
    audienceMarks: { userId: string; notificationId: string; read: Flag };
    silencedKinds: { userId: string; kind: NotificationSwitch };
    deviceTokens: { sessionId: string; userId: string; token: string; platform: string };
  }
}

export const migrations: Migrations = {
  async 'notifications/1'(db) {
    await createTable(db, 'notifications', {
      id: 'ctext not null',
      userId: 'ctext not null',
      kind: 'ctext not null',
      targetType: 'ctext not null',
      targetId: 'ctext not null',
      containerId: 'ctext',
      title: 'ctext not null',
      body: 'ctext not null',
      link: 'ctext not null',
      read: 'integer not null',
      createdAt: 'bigint not null',
      mailAt: 'bigint',
    });
    await createIndex(db, 'notifications', ['userId', 'createdAt', 'id']);
    await createIndex(db, 'notifications', ['userId', 'createdAt', 'id'], {
      where: '"read" = 0',
      name: 'notifications_unread',
    });
    await createIndex(db, 'notifications', ['targetId', 'userId']);
    await createIndex(db, 'notifications', ['mailAt'], { where: '"mailAt" is not null' });
    await createTable(
      db,
      'audienceMarks',
      { userId: 'ctext not null', notificationId: 'ctext not null', read: 'integer not null' },
      ['userId', 'notificationId'],
    );
    await createTable(db, 'silencedKinds', { userId: 'ctext not null', kind: 'ctext not null' }, ['userId', 'kind']);
    await createTable(
      db,
      'deviceTokens',
      { sessionId: 'ctext not null', userId: 'ctext not null', token: 'ctext not null', platform: 'ctext not null' },
      ['sessionId'],
    );
  },
};
