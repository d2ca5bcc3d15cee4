import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function platform1(db: Db) {
  await createTable(db, 'settings', { name: 'ctext not null', value: 'ctext not null' }, ['name']);
  await createTable(db, 'streams', { id: 'ctext not null', seq: 'bigint not null' });
  await createTable(
    db,
    'changes',
    {
      stream: 'ctext not null',
      slot: 'integer not null',
      seq: 'bigint not null',
      event: 'ctext not null',
      recordId: 'ctext not null',
    },
    ['stream', 'slot'],
  );
  await createTable(
    db,
    'jobs',
    {
      kind: 'ctext not null',
      key: 'ctext not null',
      lane: 'ctext not null',
      runAt: 'bigint not null',
      payload: 'ctext not null',
      attempts: 'integer not null',
    },
    ['kind', 'key'],
  );
  await createIndex(db, 'jobs', ['lane', 'runAt']);
  await createTable(db, 'accessChanges', {
    id: 'ctext not null',
    origin: 'ctext not null',
    createdAt: 'bigint not null',
    rooms: 'ctext not null',
  });
  await createIndex(db, 'accessChanges', ['createdAt']);
}
