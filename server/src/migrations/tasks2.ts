import type { Db } from '../platform/database/store';

const RENAMED = {
  tasks: { shelf: 'listState', stamps: 'fieldVersions' },
  taskParts: { shelf: 'listState', stamps: 'fieldVersions', holderId: 'assigneeId', standing: 'participation' },
};

export async function tasks2(db: Db) {
  for (const [table, columns] of Object.entries(RENAMED)) {
    for (const [from, to] of Object.entries(columns))
      await db.schema.alterTable(table).renameColumn(from, to).execute();
  }
}
