import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function notifications1(db: Db) {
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
}
