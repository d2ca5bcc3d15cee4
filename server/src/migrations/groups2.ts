import { sql } from 'kysely';
import { createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function groups2(db: Db) {
  await sql`alter table conversations add column "isSite" integer not null default 0`.execute(db);
  await sql`alter table conversations alter column "createdBy" drop not null`.execute(db);
  await sql`alter table memberships add column "isSiteStaff" integer not null default 0`.execute(db);
  await createTable(
    db,
    'siteDepartures',
    { userId: 'ctext not null', conversationId: 'ctext not null', movedAt: 'bigint not null' },
    ['userId', 'conversationId'],
  );
}
