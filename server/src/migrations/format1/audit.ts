import { makeAppendOnly } from '../../platform/database/appendOnly';
import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function audit1(db: Db) {
  await createTable(db, 'auditEvents', {
    id: 'ctext not null',
    createdAt: 'bigint not null',
    action: 'ctext not null',
    area: 'ctext not null',
    actorId: 'ctext',
    subjectId: 'ctext',
    details: 'ctext not null',
  });
  await createIndex(db, 'auditEvents', ['createdAt', 'id']);
  for (const filter of ['subjectId', 'actorId', 'area', 'action']) {
    await createIndex(db, 'auditEvents', [filter, 'createdAt', 'id']);
  }
  await makeAppendOnly(db, 'auditEvents');
}
