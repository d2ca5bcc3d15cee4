import { sql } from 'kysely';
import type { Db } from '../platform/database/store';

export async function audit2(db: Db) {
  await sql`alter table "auditEvents" add column "tokenName" ctext`.execute(db);
}
