import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface SessionRow {
  id: string;
  userId: string;
  refreshHash: string;
  /** The token before the current one. It works for a moment longer, for a lost answer or a second tab. */
  previousHash: string | null;
  /** The client's name for the last rotation. Repeating it proves a lost answer rather than a stolen token. */
  attemptHash: string | null;
  rotatedAt: number;
  /** When the person last proved who they are. */
  confirmedAt: number;
  /** Of the device's key, which every refresh must then show. Empty for a client that has none. */
  deviceHash: string;
  deviceName: string;
  address: string;
  isShared: Flag;
  createdAt: number;
  expiresAt: number;
  endedAt: number | null;
}

/** A sign-in whose password was right and that still has a step to go, or an enrolment by someone signed in. */
export interface TicketRow {
  tokenHash: string;
  userId: string;
  step: 'code' | 'newPassword' | 'enrol' | 'ownEnrolment';
  /** Sealed. The authenticator secret that an enrolment offers. */
  secret: string | null;
  expiresAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    /** A password with `temporaryUntil` opens only the step that replaces it. */
    passwords: { userId: string; hash: string; temporaryUntil: number | null };
    passwordLinks: { tokenHash: string; userId: string; isInvitation: Flag; expiresAt: number };
    resetRequests: { userId: string; createdAt: number };
    /** `lastPeriod` is the 30-second period of the last code used: no code up to it works again. */
    secondFactors: { userId: string; secret: string; lastPeriod: number };
    recoveryCodes: { userId: string; codeHash: string };
    signInTickets: TicketRow;
    signInFailures: { key: string; userId: string | null; count: number; waitUntil: number; forgetAt: number };
    knownDevices: { userId: string; deviceHash: string; lastSignInAt: number };
    /** The end date that a person and their sponsor were last told about. */
    endNotices: { userId: string; expiresAt: number };
    sessions: SessionRow;
  }
}

const [text, time, whole] = ['ctext not null', 'bigint not null', 'integer not null'];
const userId = 'ctext not null references users (id)';

export const migrations: Migrations = {
  async 'accounts/1'(db) {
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
  },
};
