import { sql } from 'kysely';
import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

/** Jobs get priorities, a cursor and the cause of their last failure, and mail is paced. */
export async function platform2(db: Db) {
  await sql`drop index "jobs_lane_runAt"`.execute(db);
  await sql`alter table jobs rename column lane to queue`.execute(db);
  await sql`update jobs set queue = 'normal' where queue = 'transactions'`.execute(db);
  const added = {
    version: `ctext not null default ''`,
    expiresAt: 'bigint',
    lastError: 'ctext',
    subjectId: 'ctext',
    cursor: `ctext not null default ''`,
    done: 'integer not null default 0',
    total: 'integer',
  };
  for (const [column, type] of Object.entries(added)) {
    await sql`alter table jobs add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
  }
  await createIndex(db, 'jobs', ['queue', 'runAt']);
  await createIndex(db, 'jobs', ['subjectId'], { where: '"subjectId" is not null' });
  await createIndex(db, 'jobs', ['kind', 'key'], { where: 'attempts > 0', name: 'jobs_failing' });
  await createTable(
    db,
    'jobBatches',
    {
      kind: 'ctext not null',
      key: 'ctext not null',
      position: 'integer not null',
      remaining: 'integer not null',
      items: 'ctext not null',
    },
    ['kind', 'key', 'position'],
  );
  await createTable(db, 'mailAttempts', {
    id: 'ctext not null',
    state: 'ctext not null',
    startedAt: 'bigint not null',
  });
  await createIndex(db, 'mailAttempts', ['state', 'startedAt']);
}
