import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function directory1(db: Db) {
  await createTable(db, 'users', {
    id: 'ctext not null',
    email: 'ctext not null unique',
    name: 'ctext not null',
    sortName: 'ctext not null',
    nameParts: 'ctext not null',
    title: 'ctext not null',
    department: 'ctext not null',
    photoFileId: 'ctext',
    isExternal: 'integer not null',
    roles: 'ctext not null',
    status: 'ctext not null',
    disabledBy: 'ctext',
    disabledAt: 'bigint',
    employeeId: 'ctext unique',
    signInMethod: 'ctext not null',
    lastSignInAt: 'bigint',
    company: 'ctext not null',
    sponsorId: 'ctext',
    expiresAt: 'bigint',
    createdBy: 'ctext',
    createdAt: 'bigint not null',
  });
  // With these, the admin's filters pass over people without reading their rows.
  await createIndex(db, 'users', ['sortName', 'id', 'status', 'isExternal', 'signInMethod']);
  await createIndex(db, 'users', ['department', 'status', 'sortName', 'id']);
  await createIndex(db, 'users', ['roles'], { where: "roles != '[]'" });

  const [text, whole] = ['ctext not null', 'integer not null'];
  const counted = { status: text, department: text, isExternal: whole, hasSignedIn: whole };
  await createTable(db, 'peopleCounts', { ...counted, size: whole }, Object.keys(counted));

  await createTable(
    db,
    'imports',
    {
      number: 'integer not null',
      id: 'ctext not null',
      actorId: 'ctext',
      createdAt: 'bigint not null',
      batchCount: 'integer not null',
      counts: 'ctext not null',
    },
    ['number'],
  );
  await createTable(
    db,
    'importBatches',
    {
      importId: 'ctext not null',
      position: 'integer not null',
      storedAt: 'bigint not null',
      changes: 'ctext not null',
    },
    ['importId', 'position'],
  );
}
