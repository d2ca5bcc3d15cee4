import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

const [text, time, whole] = ['ctext not null', 'bigint not null', 'integer not null'];
const userId = 'ctext not null references users (id)';

export async function accounts1(db: Db) {
  const tokenColumns = { tokenHash: text, userId, expiresAt: time };
  const failureColumns = { key: text, userId: 'ctext', count: whole, waitUntil: time, forgetAt: time };
  await createTable(db, 'passwords', { userId, hash: text, temporaryUntil: 'bigint' }, ['userId']);
  await createTable(db, 'passwordLinks', { ...tokenColumns, isInvitation: whole }, ['tokenHash']);
  await createTable(db, 'resetRequests', { userId, createdAt: time }, ['userId']);
  await createTable(db, 'secondFactors', { userId, secret: text, lastPeriod: time }, ['userId']);
  await createTable(db, 'recoveryCodes', { userId, codeHash: text }, ['userId', 'codeHash']);
  await createTable(db, 'signInTickets', { ...tokenColumns, step: text, secret: 'ctext' }, ['tokenHash']);
  await createTable(db, 'signInFailures', failureColumns, ['key']);
  await createTable(db, 'knownDevices', { userId, deviceHash: text, lastSignInAt: time }, ['userId', 'deviceHash']);
  await createTable(db, 'endNotices', { userId, expiresAt: time }, ['userId', 'expiresAt']);
  await createTable(db, 'sessions', {
    id: text,
    userId,
    refreshHash: text,
    previousHash: 'ctext',
    attemptHash: 'ctext',
    rotatedAt: time,
    confirmedAt: time,
    deviceHash: text,
    deviceName: text,
    address: text,
    isShared: whole,
    createdAt: time,
    expiresAt: time,
    endedAt: 'bigint',
  });
  for (const table of ['sessions', 'passwordLinks', 'signInTickets', 'signInFailures']) {
    await createIndex(db, table, ['userId']);
  }
  await createIndex(db, 'passwords', ['temporaryUntil'], { where: '"temporaryUntil" is not null' });
  await createIndex(db, 'signInFailures', ['waitUntil']);
  await createIndex(db, 'sessions', ['expiresAt'], { where: '"endedAt" is null' });
  await createIndex(db, 'users', ['expiresAt'], { name: 'users_ending', where: '"expiresAt" is not null' });
  await createIndex(db, 'users', ['sponsorId'], { name: 'users_sponsored', where: '"sponsorId" is not null' });
}
