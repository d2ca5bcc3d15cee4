import { sql } from 'kysely';
import type { Db } from '../platform/database/store';

export async function taskEntries2(db: Db) {
  await db.schema
    .alterTable('taskEntries')
    .addColumn('reopenedWork', sql`ctext`)
    .execute();
}
