import {
  countUnread,
  type Chat,
  type chatRoutes,
  type PageQuery,
  type Removed,
  type RouteRequest,
  type Topic,
} from '@muster/contract';
import { foldName, loadPersonRefs, matchesName, presentPerson } from '../directory';
import { fetchPage, inBatches, isoTime, type Actor, type Feed, type Scope } from '../platform';
import {
  abilitiesIn,
  activeMembers,
  joinedConversations,
  lastSeqOfTopic,
  namedTopicId,
  type JoinedConversation,
} from './access';
import { messagesById, presentMessages } from './messageQueries';
import type { TopicRow } from './tables';

const peerIdOf = ({ pair, userId }: JoinedConversation) =>
  pair && (pair.split(' ').find((id) => id !== userId) ?? userId);

/** Returns a look-up of a conversation's topics, each with how far it has got and how far that member has read. */
async function loadProgress({ db }: Scope, rows: JoinedConversation[]) {
  const topics = await inBatches([...new Set(rows.map((row) => row.id))], (ids) =>
    db
      .selectFrom('topics')
      .selectAll()
      .select(lastSeqOfTopic)
      .where('conversationId', 'in', ids)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
  );
  const marks = await inBatches(rows, (batch) =>
    db
      .selectFrom('readMarks')
      .selectAll()
      .where('userId', 'in', [...new Set(batch.map((row) => row.userId))])
      .where(
        'topicId',
        'in',
        db
          .selectFrom('topics')
          .select('id')
          .where('conversationId', 'in', [...new Set(batch.map((row) => row.id))]),
      )
      .execute(),
  );
  const markOf = new Map(marks.map((mark) => [mark.userId + mark.topicId, mark]));
  const topicsOf = new Map(rows.map((row) => [row.id, [] as typeof topics]));
  for (const topic of topics) topicsOf.get(topic.conversationId)!.push(topic);
  return ({ id, userId }: JoinedConversation) =>
    topicsOf.get(id)!.map((topic) => ({ topic, mark: markOf.get(userId + topic.id) }));
}

export const presentTopic = ({ id, conversationId, name, archived }: TopicRow): Topic => ({
  id,
  conversationId,
  name,
  archived: archived === 1,
});

export async function listTopics({ db }: Scope, { id }: JoinedConversation, query: PageQuery) {
  const named = db.selectFrom('topics').selectAll().where('conversationId', '=', id).where('id', '!=', id);
  const page = await fetchPage(named, { by: { createdAt: 'number', id: 'text' } }, query);
  return { ...page, items: page.items.map(presentTopic) };
}

/** Presents many conversations for one member, or one conversation for many. */
export async function presentConversations(scope: Scope, rows: JoinedConversation[]): Promise<Chat[]> {
  const lastRows = await messagesById(
    scope,
    rows.map((row) => row.lastMessageId),
  );
  const lastMessages = new Map(
    (await presentMessages(scope, lastRows)).map((message) => [message.conversationId, message]),
  );
  const person = await loadPersonRefs(scope, rows.map(peerIdOf));
  const progressOf = await loadProgress(scope, rows);
  return rows.map((row) => {
    const peerId = peerIdOf(row);
    const progress = progressOf(row);
    const readMarks = progress.map(({ topic, mark }) => ({
      topicId: namedTopicId({ conversationId: row.id, topicId: topic.id }),
      lastSeq: topic.lastSeq,
      readSeq: mark?.seq ?? 0,
    }));
    return {
      id: row.id,
      kind: row.kind,
      name: row.name,
      peer: peerId ? person(peerId) : null,
      createdBy: row.createdBy,
      createdAt: isoTime(row.createdAt),
      archived: row.archived === 1,
      memberCount: row.memberCount,
      role: row.role,
      joinedAt: isoTime(row.joinedAt),
      lastReadAt: isoTime(Math.max(row.joinedAt, ...progress.map(({ mark }) => mark?.readAt ?? 0))),
      muted: row.muted === 1,
      topics: progress.filter(({ topic }) => topic.id !== row.id).map(({ topic }) => presentTopic(topic)),
      unreadCount: countUnread(readMarks),
      lastMessage: lastMessages.get(row.id) ?? null,
      readMarks,
      can: abilitiesIn(row),
    };
  });
}

export async function listConversations(
  scope: Scope,
  actor: Actor,
  query: RouteRequest<typeof chatRoutes.list>['query'],
) {
  const { kind, q } = query;
  let mine = joinedConversations(scope).where('memberships.userId', '=', actor.id);
  if (kind) mine = mine.where('kind', '=', kind);
  if (q) mine = mine.where('conversations.id', 'in', await idsMatching(scope, actor, q));
  const page = await fetchPage(
    mine,
    { by: { activeAt: 'number', 'conversations.id': 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: await presentConversations(scope, page.items) };
}

/** Names are compared here because the two engines fold case differently. */
async function idsMatching(scope: Scope, actor: Actor, typed: string): Promise<string[]> {
  const mine = await joinedConversations(scope).where('memberships.userId', '=', actor.id).execute();
  const person = await loadPersonRefs(scope, mine.map(peerIdOf));
  const matching = mine.filter((row) => foldName(row.name ?? person(peerIdOf(row)!).name).includes(foldName(typed)));
  // The empty id keeps `in (…)` valid when nothing matches.
  return ['', ...matching.map((row) => row.id)];
}

export async function listMembers(scope: Scope, conversation: JoinedConversation, query: PageQuery & { q: string }) {
  const members = activeMembers(scope, conversation.id)
    .selectAll('users')
    .select(['userId', 'role', 'joinedAt'])
    .$if(query.q !== '', (all) => all.where(matchesName(query.q)));
  const page = await fetchPage(members, { by: { joinedAt: 'number', userId: 'text' } }, query);
  const items = page.items.map((row) => ({
    conversationId: conversation.id,
    userId: row.userId,
    person: presentPerson(row),
    role: row.role,
    joinedAt: isoTime(row.joinedAt),
  }));
  return { ...page, items };
}

export const conversationFeed: Feed<Chat | Removed> = {
  async load(scope, actor, ids) {
    const mine = joinedConversations(scope).where('memberships.userId', '=', actor.id);
    const rows = await inBatches(ids, (batch) => mine.where('memberships.conversationId', 'in', batch).execute());
    const chats = new Map((await presentConversations(scope, rows)).map((chat) => [chat.id, chat]));
    return ids.map((id) => chats.get(id) ?? { id, removed: true });
  },
  async loadForEach(scope, id, userIds) {
    const members = joinedConversations(scope).where('memberships.conversationId', '=', id);
    const rows = await inBatches(userIds, (batch) => members.where('memberships.userId', 'in', batch).execute());
    const chats = await presentConversations(scope, rows);
    const byUser = new Map<string, Chat | Removed>(userIds.map((userId) => [userId, { id, removed: true }]));
    rows.forEach((row, at) => byUser.set(row.userId, chats[at]!));
    return byUser;
  },
};
