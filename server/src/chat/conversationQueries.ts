import {
  foldText,
  countUnread,
  type Chat,
  type chatRoutes,
  type PageQuery,
  type Removed,
  type RouteRequest,
  type Topic,
} from '@muster/contract';
import { loadPersonRefs, matchesName, presentPerson } from '../directory';
import { fetchPage, inBatches, isoTime, precompile, precompilePage } from '../platform';
import type { UserActor, Db, Feed, Scope } from '../platform';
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

type ListQuery = RouteRequest<typeof chatRoutes.list>['query'];

const peerIdOf = ({ pair, userId }: JoinedConversation) =>
  pair && (pair.split(' ').find((id) => id !== userId) ?? userId);

const selectTopics = precompile((db, { ids }: { ids: string[] }) =>
  db
    .selectFrom('topics')
    .selectAll()
    .select(lastSeqOfTopic)
    .where('conversationId', 'in', ids)
    .orderBy('createdAt')
    .orderBy('id'),
);

const selectMarks = precompile((db, { userIds, ids }: { userIds: string[]; ids: string[] }) =>
  db
    .selectFrom('readMarks')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('topicId', 'in', db.selectFrom('topics').select('id').where('conversationId', 'in', ids)),
);

const distinct = (rows: JoinedConversation[], column: 'id' | 'userId') => [...new Set(rows.map((row) => row[column]))];

/** Returns a look-up of a conversation's topics, each with how far it has got and how far that member has read. */
async function loadProgress({ db }: Scope, rows: JoinedConversation[]) {
  const [topics, marks] = await Promise.all([
    inBatches(distinct(rows, 'id'), (ids) => selectTopics(db, { ids })),
    inBatches(rows, (batch) => selectMarks(db, { userIds: distinct(batch, 'userId'), ids: distinct(batch, 'id') })),
  ]);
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
  const lastIds = rows.map((row) => row.lastMessageId);
  const [latest, person, progressOf] = await Promise.all([
    messagesById(scope, lastIds).then((lastRows) => presentMessages(scope, lastRows)),
    loadPersonRefs(scope, rows.map(peerIdOf)),
    loadProgress(scope, rows),
  ]);
  const lastMessages = new Map(latest.map((message) => [message.conversationId, message]));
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

const MOST_RECENT_FIRST = { by: { activeAt: 'number', 'conversations.id': 'text' }, direction: 'desc' } as const;
const conversationsOf = (db: Db, { userId }: { userId: string }) =>
  joinedConversations({ db }).where('memberships.userId', '=', userId);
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
    const mine = conversationsOf(scope.db, { userId: actor.id });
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
