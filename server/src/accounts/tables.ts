import { createIndex, createTable, type Migrations } from '../platform';

export interface SessionRow {
  id: string;
  userId: string;
  refreshHash: string;
  /** The token before the current one. It works for a moment longer, for a lost answer or a second tab. */
  previousHash: string | null;
  rotatedAt: number;
  createdAt: number;
  expiresAt: number;
  endedAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    /** A password with `temporaryUntil` opens only the step that replaces it. */
    passwords: { userId: string; hash: string; temporaryUntil: number | null };
    sessions: SessionRow;
  }
}

export const migrations: Migrations = {
  async 'accounts/1'(db) {
    const userId = 'ctext not null references users (id)';
    await createTable(db, 'passwords', { userId, hash: 'ctext not null', temporaryUntil: 'bigint' }, ['userId']);
    await createTable(db, 'sessions', {
      id: 'ctext not null',
      userId,
      refreshHash: 'ctext not null',
      previousHash: 'ctext',
      rotatedAt: 'bigint not null',
      createdAt: 'bigint not null',
      expiresAt: 'bigint not null',
      endedAt: 'bigint',
    });
    await createIndex(db, 'sessions', ['userId']);
    await createIndex(db, 'sessions', ['expiresAt']);
  },
};
