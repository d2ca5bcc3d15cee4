import { randomUUID } from 'node:crypto';
import { MINUTE, personStream } from '@muster/contract';
import type { Context } from '../context';
import type { Db } from '../database/store';
import type { Job } from '../jobs/schedule';
import type { Signal } from './signals';

const POLL_MS = 500;
/** Covers a slow commit, and clocks that differ between servers. */
const LOOK_BACK_MS = MINUTE;

function roomsAffected(signal: Signal): string[] {
  if (signal.type === 'close') return signal.rooms;
  return signal.type === 'leave' || signal.type === 'refollow' ? signal.userIds.map(personStream) : [];
}

/** A signal that takes access away must not depend on Redis, or on coming from a server, so it is also stored. */
export async function storeAccessChanges(db: Db, signals: Signal[], origin: string, createdAt: number): Promise<void> {
  const rooms = signals.flatMap(roomsAffected);
  if (rooms.length === 0) return;
  await db
    .insertInto('accessChanges')
    .values({ id: randomUUID(), origin, createdAt, rooms: JSON.stringify(rooms) })
    .execute();
}

/** Reports the rooms whose access another process has changed. Returns how to stop. */
export function watchAccessChanges(ctx: Context, recheck: (rooms: string[]) => void): () => Promise<void> {
  let seen = new Set<string>();
  let since = ctx.now() - LOOK_BACK_MS;
  let polling: Promise<void> | undefined;

  async function poll() {
    const startedAt = ctx.now();
    const changes = ctx.db.selectFrom('accessChanges');
    const recent = await changes
      .select('id')
      .where('createdAt', '>', since)
      .where('origin', '!=', ctx.processId)
      .execute();
    for (const { id } of recent.filter(({ id }) => !seen.has(id))) {
      const change = await changes.select('rooms').where('id', '=', id).executeTakeFirst();
      if (change) recheck(JSON.parse(change.rooms));
    }
    seen = new Set(recent.map(({ id }) => id));
    since = startedAt - LOOK_BACK_MS;
  }

  // While the database is away a poll fails, and the next one covers its time.
  const timer = setInterval(
    () =>
      (polling ??= poll()
        .catch(() => {})
        .finally(() => (polling = undefined))),
    POLL_MS,
  );
  return async () => {
    clearInterval(timer);
    await polling;
  };
}

export const pruneAccessChangesJob: Job<null> = {
  kind: 'pruneAccessChanges',
  label: 'Clearing old access changes',
  everyMs: 60 * MINUTE,
  async run(tx) {
    await tx.db
      .deleteFrom('accessChanges')
      .where('createdAt', '<', tx.now() - 60 * MINUTE)
      .execute();
  },
};
