import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function accounts3(db: Db) {
  await createTable(db, 'passkeys', {
    id: 'ctext not null',
    userId: 'ctext not null references users (id)',
    name: 'ctext not null',
    domain: 'ctext not null',
    credentialId: 'ctext not null',
    publicKey: 'ctext not null',
    counter: 'bigint not null',
    createdAt: 'bigint not null',
    lastUsedAt: 'bigint',
  });
  await createIndex(db, 'passkeys', ['userId']);
  await createIndex(db, 'passkeys', ['credentialId'], { unique: true });
  await createTable(db, 'spentChallenges', { hash: 'ctext not null', expiresAt: 'bigint not null' }, ['hash']);
}
