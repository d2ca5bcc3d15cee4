import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function files1(db: Db) {
  await createTable(db, 'files', {
    id: 'ctext not null',
    uploaderId: 'ctext',
    name: 'ctext not null',
    mime: 'ctext not null',
    size: 'bigint not null',
    holderType: 'ctext',
    holderId: 'ctext',
    createdAt: 'bigint not null',
    sweepAt: 'bigint',
  });
  await createIndex(db, 'files', ['holderId', 'holderType']);
  await createIndex(db, 'files', ['sweepAt'], { where: '"sweepAt" is not null' });
}
