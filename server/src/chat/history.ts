import { conversationStream, type PageQuery } from '@muster/contract';
import { LruMap } from 'toad-cache';
import { peopleRelabelled } from '../directory';
import { counterOf, notFound, precompile, precompilePage, raiseCounter } from '../platform';
import type { UserActor, Context, Db, Scope } from '../platform';
import { sentMessages } from './access';
import { presentMessages } from './messageQueries';

const PAGES_KEPT = 1000;
const MAX_KEPT_PAGE_BYTES = 64 * 1024;
/** Counts changes to how any person is shown beside a message. */
const LABELS = 'personLabels';

export const dropKeptPages = peopleRelabelled.listen(async (tx) => raiseCounter(tx, LABELS));

/** Only a member gets a row. Its two counters change with everything that a page shows. */
const selectStanding = precompile((db, place: Record<'userId' | 'conversationId' | 'topicId' | 'stream', string>) =>
  db
    .selectFrom('memberships')
    .leftJoin('topics', (join) =>
      join.on('topics.id', '=', place.topicId).onRef('topics.conversationId', '=', 'memberships.conversationId'),
    )
    .select(['topics.id', counterOf(db, place.stream).as('messages'), counterOf(db, LABELS).as('labels')])
    .where('userId', '=', place.userId)
    .where('memberships.conversationId', '=', place.conversationId),
);

const selectPage = precompilePage(
  (db: Db, { topicId }: { topicId: string }) => sentMessages(db).where('topicId', '=', topicId),
  { by: { seq: 'number' }, direction: 'desc' },
);

async function renderPage(scope: Scope, topicId: string, query: PageQuery): Promise<Buffer> {
  const { items, next } = await selectPage(scope.db, { topicId }, query);
  return Buffer.from(JSON.stringify({ items: await presentMessages(scope, items), next }));
}

const latestPages = new LruMap<{ version: string; json: Buffer }>(PAGES_KEPT);

/**
 * A page of a topic as JSON. After a post many members open the same latest page, so it is kept. The database still
 * decides each time who may read it and whether it is current, so other processes' changes count at once.
 */
export async function readHistory(
  ctx: Context,
  actor: UserActor,
  conversationId: string,
  query: PageQuery & { topicId?: string },
): Promise<Buffer> {
  const topicId = query.topicId ?? conversationId;
  const stream = conversationStream(conversationId);
  const [standing] = await selectStanding(ctx.db, { userId: actor.id, conversationId, topicId, stream });
  if (!standing?.id) throw notFound(standing ? 'topic' : 'chat');
  if (query.cursor) return renderPage(ctx, topicId, query);

  const version = `${ctx.processId} ${standing.messages} ${standing.labels} ${query.limit}`;
  const kept = latestPages.get(topicId);
  if (kept?.version === version) return kept.json;
  const json = await renderPage(ctx, topicId, query);
  if (json.length <= MAX_KEPT_PAGE_BYTES) latestPages.set(topicId, { version, json });
  return json;
}
