import { createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function idempotency2(db: Db) {
  const columns = { actorId: 'ctext not null', id: 'ctext not null', digest: 'ctext not null' };
  await createTable(db, 'createRequests', columns, ['actorId', 'id']);
}
