import type { NotificationKind } from '@muster/contract';
import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface NotificationRow {
  id: string;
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
}

declare module '../platform/database/store' {
  interface Tables {
    notifications: NotificationRow;
    silencedKinds: { userId: string; kind: NotificationKind };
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
    });
    await createIndex(db, 'notifications', ['userId', 'id']);
    await createIndex(db, 'notifications', ['userId'], { where: '"read" = 0', name: 'notifications_unread' });
    await createIndex(db, 'notifications', ['targetId']);
    await createTable(db, 'silencedKinds', { userId: 'ctext not null', kind: 'ctext not null' }, ['userId', 'kind']);
    await createTable(
      db,
      'deviceTokens',
      { sessionId: 'ctext not null', userId: 'ctext not null', token: 'ctext not null', platform: 'ctext not null' },
      ['sessionId'],
    );
  },
};
