import type { Db } from '../platform/database/store';

export async function hubs2(db: Db) {
  await db.schema
    .alterTable('postReplies')
    .addColumn('removed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
