import { createHash } from 'node:crypto';
import { DAY, type Route } from '@muster/contract';
import { sql } from 'kysely';
import type { Context, Tx } from './context';
import { precompile } from './database/precompile';
import { canonicalJson } from './edits';
import { conflict } from './errors';
import { definePruningJob } from './jobs/pruning';

/** A later retry still makes no second record, but is no longer checked for other content. */
const DIGEST_KEPT_MS = 90 * DAY;

type CreateRequestRow = {
  actorId: string;
  id: string;
  digest: string;
  createdAt: number;
};

declare module './database/store' {
  interface Tables {
    /** A digest of what each id was first sent with. The record cannot serve, since it may have been edited since. */
    createRequests: CreateRequestRow;
  }
}

/** Whether a create is a retry. An id that someone else has used is refused. */
export function isRetry(actor: { id: string }, existingCreatorId: string | null | undefined): boolean {
  if (existingCreatorId === undefined) return false;
  if (existingCreatorId !== actor.id) throw conflict('This id is already in use.', 'idTaken');
  return true;
}

export const alreadySent = () =>
  conflict('Your first attempt was saved after all, without the changes that you made since.', 'alreadySent');

const insertRequest = precompile((db, { actorId, id, digest, createdAt }: CreateRequestRow) =>
  db
    .insertInto('createRequests')
    .values({ actorId, id, digest, createdAt })
    .onConflict((stored) => stored.columns(['actorId', 'id']).doUpdateSet({ id }))
    .returning('digest'),
);

/** Records what an id is first sent with, and refuses the same id with other content. */
export async function requireSameContent(tx: Tx, actor: { id: string }, id: string, content: unknown): Promise<void> {
  const digest = createHash('sha256').update(id).update(canonicalJson(content)).digest('base64url').slice(0, 22);
  const [first] = await insertRequest(tx.db, { actorId: actor.id, id, digest, createdAt: tx.now() });
  if (first!.digest !== digest) throw alreadySent();
}

/** The context for one request. If it is a POST with an `id`, its transactions begin with `requireSameContent`. */
export function withRetryCheck(
  ctx: Context,
  route: Route,
  { actor, params, body }: { actor?: { id: string }; params?: unknown; body?: unknown },
): Context {
  // `origin` says when and from where a queued change is sent, so it differs between attempts.
  const { id, origin, ...content } = (body ?? {}) as { id?: unknown; origin?: unknown };
  if (route.method !== 'POST' || route.upsert || !actor || typeof id !== 'string') return ctx;
  return {
    ...ctx,
    write: (work, options) =>
      ctx.write(async (tx) => {
        await requireSameContent(tx, actor, id, [route.path, params, content]);
        return work(tx);
      }, options),
  };
}

export const pruneCreateRequestsJob = definePruningJob(
  { kind: 'pruneCreateRequests', label: 'Clearing old records of requests' },
  async ({ db, now }, limit) => {
    const old = db
      .selectFrom('createRequests')
      .select(['actorId', 'id'])
      .where('createdAt', '<', now() - DIGEST_KEPT_MS)
      .limit(limit);
    const deletion = db.deleteFrom('createRequests').where(sql<boolean>`("actorId", id) in ${old}`);
    return Number((await deletion.executeTakeFirstOrThrow()).numDeletedRows);
  },
);
