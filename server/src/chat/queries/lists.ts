import { foldText, type chatRoutes, type PageQuery, type RouteRequest } from '@muster/contract';
import { loadPersonRefs } from '../../directory';
import { joinedGroups, type JoinedGroup } from '../../groups';
import { fetchPage, precompilePage, type Db, type Scope, type UserActor } from '../../platform';
import { peerIdOf, presentConversations, premessagesWithSender, presentTopic } from '../presenters';
import { messagesWithSender } from './records';

type ListQuery = RouteRequest<typeof chatRoutes.list>['query'];

const MOST_RECENT_FIRST = { by: { activeAt: 'number', 'conversations.id': 'text' }, direction: 'desc' } as const;
export const conversationsOf = (db: Db, { userId }: { userId: string }) =>
  joinedGroups({ db }).where('memberships.userId', '=', userId);
const selectAllMine = precompilePage(conversationsOf, MOST_RECENT_FIRST);

async function selectFiltered(scope: Scope, actor: UserActor, query: ListQuery) {
  const { kind, q } = query;
  let mine = conversationsOf(scope.db, { userId: actor.id });
  if (kind) mine = mine.where('kind', '=', kind);
  if (q) mine = mine.where('conversations.id', 'in', await idsMatching(scope, actor, q));
  return fetchPage(mine, MOST_RECENT_FIRST, query);
}

export async function listConversations(scope: Scope, actor: UserActor, query: ListQuery) {
  const page = await (query.kind || query.q
    ? selectFiltered(scope, actor, query)
    : selectAllMine(scope.db, { userId: actor.id }, query));
  return { ...page, items: await presentConversations(scope, page.items) };
}

/** Names are compared here because the two engines fold case differently. */
async function idsMatching(scope: Scope, actor: UserActor, typed: string): Promise<string[]> {
  const mine = await conversationsOf(scope.db, { userId: actor.id }).execute();
  const person = await loadPersonRefs(scope, mine.map(peerIdOf));
  const matching = mine.filter((row) => foldText(row.name ?? person(peerIdOf(row)!).name).includes(foldText(typed)));
  // The empty id keeps `in (…)` valid when nothing matches.
  return ['', ...matching.map((row) => row.id)];
}

export async function listTopics({ db }: Scope, { id }: JoinedGroup, query: PageQuery) {
  const named = db.selectFrom('topics').selectAll().where('conversationId', '=', id).where('id', '!=', id);
  const page = await fetchPage(named, { by: { createdAt: 'number', id: 'text' } }, query);
  return { ...page, items: page.items.map(presentTopic) };
}

const selectMessages = precompilePage(
  (db: Db, { topicId }: { topicId: string }) => messagesWithSender(db).where('topicId', '=', topicId),
  { by: { seq: 'number' }, direction: 'desc' },
);

export async function listMessages(scope: Scope, topicId: string, query: PageQuery) {
  const page = await selectMessages(scope.db, { topicId }, query);
  return { ...page, items: await premessagesWithSender(scope, page.items) };
}
