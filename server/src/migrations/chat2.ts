import { sql } from 'kysely';
import { createIndex } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function chat2(db: Db) {
  await db.schema
    .alterTable('messages')
    .addColumn('callId', sql`ctext`)
    .execute();
  await createIndex(db, 'messages', ['topicId', 'seq'], { name: 'messages_deleted', where: 'deleted = 1' });
}
