import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

const [text, time] = ['ctext not null', 'bigint not null'];

export async function apiTokens2(db: Db) {
  await createTable(db, 'apiTokens', {
    id: text,
    name: text,
    secretHash: 'ctext not null unique',
    scopes: text,
    groupIds: text,
    createdBy: text,
    createdAt: time,
    expiresAt: time,
    lastUsedAt: 'bigint',
    revokedAt: 'bigint',
  });
  await createTable(db, 'unconfirmedAddresses', { userId: text, email: text, tokenName: text }, ['userId']);
  await createTable(
    db,
    'scimUsers',
    {
      userId: text,
      providerName: 'ctext unique',
      externalId: 'ctext unique',
      attributes: text,
      updatedAt: time,
      deletedAt: 'bigint',
    },
    ['userId'],
  );
  await createIndex(db, 'scimUsers', ['deletedAt'], { where: '"deletedAt" is not null' });
}
