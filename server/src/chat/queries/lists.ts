import { foldText, type chatRoutes, type PageQuery, type RouteRequest } from '@muster/contract';
import { sql } from 'kysely';
import { loadPersonRefs } from '../../directory';
import { joinedGroups, type JoinedGroup } from '../../groups';
import { fetchPage, type Scope, type UserActor } from '../../platform';
import { peerIdOf, presentConversations, presentMessages, presentTopic } from '../presenters';
import { messagesWithSender } from './records';

type ListQuery = RouteRequest<typeof chatRoutes.list>['query'];

export const conversationsOf = (scope: Scope, userId: string) =>
  joinedGroups(scope).where('memberships.userId', '=', userId);

const hasUnreadMessage = sql<boolean>`exists (
  select 1 from topics where topics."conversationId" = conversations.id and (
    select max(seq) from messages where "topicId" = topics.id and deleted = 0
  ) > coalesce((select seq from "readMarks" where "userId" = memberships."userId" and "topicId" = topics.id), 0))`;

export async function listConversations(scope: Scope, actor: UserActor, query: ListQuery) {
  let mine = conversationsOf(scope, actor.id).where((chat) =>
    chat('kind', '=', 'group').or('lastMessageId', 'is not', null).or('conversations.createdBy', '=', actor.id),
  );
  if (query.unread) mine = mine.where('muted', '=', 0).where(hasUnreadMessage);
  if (query.kind) mine = mine.where('kind', '=', query.kind);
  if (query.q) mine = mine.where('conversations.id', 'in', await idsMatching(scope, actor, query.q));
  const page = await fetchPage(
    mine,
    { by: { activeAt: 'number', 'conversations.id': 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: await presentConversations(scope, page.items) };
}

/** Names are compared here because the two engines fold case differently. */
async function idsMatching(scope: Scope, actor: UserActor, typed: string): Promise<string[]> {
  const mine = await conversationsOf(scope, actor.id).execute();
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

export async function listMessages(scope: Scope, topicId: string, query: PageQuery) {
  const messages = messagesWithSender(scope.db).where('topicId', '=', topicId);
  const page = await fetchPage(messages, { by: { seq: 'number' }, direction: 'desc' }, query);
  return { ...page, items: await presentMessages(scope, page.items) };
}
