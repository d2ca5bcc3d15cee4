import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function workCredentials1(db: Db) {
  await createTable(
    db,
    'workLinks',
    {
      userId: 'ctext not null references users (id)',
      provider: 'ctext not null',
      authority: 'ctext not null',
      subject: 'ctext not null',
      linkedAt: 'bigint not null',
    },
    ['userId', 'provider'],
  );
  await createIndex(db, 'workLinks', ['subject', 'provider', 'authority'], { unique: true });
}
