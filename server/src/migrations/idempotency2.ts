import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function idempotency2(db: Db) {
  const text = 'ctext not null';
  const columns = { actorId: text, id: text, digest: text, createdAt: 'bigint not null' };
  await createTable(db, 'createRequests', columns, ['actorId', 'id']);
  await createIndex(db, 'createRequests', ['createdAt']);
}
