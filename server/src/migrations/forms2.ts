import type { Db } from '../platform/database/store';

export async function forms2(db: Db) {
  await db.schema
    .alterTable('submissions')
    .addColumn('decimals', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
}
