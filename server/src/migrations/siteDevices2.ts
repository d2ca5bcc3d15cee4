import { sql } from 'kysely';
import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

const [text, time] = ['ctext not null', 'bigint not null'];
const person = 'ctext not null references users (id)';

export async function siteDevices2(db: Db) {
  await createTable(db, 'pins', { userId: person, hash: text, digits: 'integer not null' }, ['userId']);
  await createTable(db, 'badges', { userId: person, hash: 'ctext not null unique' }, ['userId']);
  await createTable(db, 'siteDevices', {
    id: text,
    siteId: 'ctext not null references sites (id)',
    name: text,
    codeHash: 'ctext unique',
    codeExpiresAt: 'bigint',
    tokenHash: 'ctext unique',
    enrolledAt: 'bigint',
    lastUsedAt: 'bigint',
    waitUntil: time,
    reportedAt: 'bigint',
    createdBy: person,
    removedAt: 'bigint',
  });
  await createIndex(db, 'siteDevices', ['siteId']);
  await sql`alter table sessions add column "siteDeviceId" ctext`.execute(db);
  await sql`alter table sessions add column "isDoubted" integer not null default 0`.execute(db);
  await createIndex(db, 'sessions', ['siteDeviceId'], { where: '"siteDeviceId" is not null' });
  await createTable(db, 'leftWork', {
    id: text,
    sessionId: text,
    partId: text,
    userId: person,
    kind: text,
    subject: 'ctext',
    content: 'ctext',
    createdAt: time,
  });
  await createIndex(db, 'leftWork', ['sessionId', 'partId'], { unique: true });
  await createIndex(db, 'leftWork', ['userId']);
}
