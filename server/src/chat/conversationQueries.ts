import {
  countUnread,
  type Chat,
  type chatRoutes,
  type PageQuery,
  type Removed,
  type RouteRequest,
} from '@muster/contract';
import { foldName, loadPersonRefs, matchesName, presentPerson } from '../directory';
import { fetchPage, inBatches, isoTime, type Actor, type Feed, type Scope } from '../platform';
import { abilitiesIn, activeMembers, joinedConversations, type JoinedConversation } from './access';
import { presentMessages } from './messageQueries';

const peerIdOf = ({ pair, userId }: JoinedConversation) =>
  pair && (pair.split(' ').find((id) => id !== userId) ?? userId);

/** Each member's read marks in each conversation, keyed by both ids. */
async function loadReadMarks({ db }: Scope, rows: JoinedConversation[]) {
  const marks = await inBatches(rows, (batch) =>
    db
      .selectFrom('memberships')
      .innerJoin('topics', 'topics.conversationId', 'memberships.conversationId')
      .leftJoin('readMarks', (join) =>
        join.onRef('readMarks.userId', '=', 'memberships.userId').onRef('readMarks.topicId', '=', 'topics.id'),
      )
      .select(['memberships.userId', 'topics.conversationId', 'topics.id', 'topics.lastSeq', 'readMarks.seq'])
      .where('memberships.userId', 'in', [...new Set(batch.map((row) => row.userId))])
      .where('memberships.conversationId', 'in', [...new Set(batch.map((row) => row.id))])
      .orderBy('topics.id')
      .execute(),
  );
  const byMember = new Map<string, Chat['readMarks']>(rows.map((row) => [row.userId + row.id, []]));
  for (const { userId, conversationId, id, lastSeq, seq } of marks) {
    byMember
      .get(userId + conversationId)
      ?.push({ topicId: id === conversationId ? null : id, lastSeq, readSeq: seq ?? 0 });
  }
  return byMember;
}

/** Presents many conversations for one member, or one conversation for many. */
export async function presentConversations(scope: Scope, rows: JoinedConversation[]): Promise<Chat[]> {
  const lastIds = [...new Set(rows.flatMap((row) => row.lastMessageId ?? []))];
  const lastRows = await inBatches(lastIds, (ids) =>
    scope.db.selectFrom('messages').selectAll().where('id', 'in', ids).execute(),
  );
  const lastMessages = new Map(
    (await presentMessages(scope, lastRows)).map((message) => [message.conversationId, message]),
  );
  const person = await loadPersonRefs(scope, rows.map(peerIdOf));
  const marks = await loadReadMarks(scope, rows);
  return rows.map((row) => {
    const peerId = peerIdOf(row);
    const readMarks = marks.get(row.userId + row.id)!;
    return {
      id: row.id,
      kind: row.kind,
      name: row.name,
      peer: peerId ? person(peerId) : null,
      createdBy: row.createdBy,
      createdAt: isoTime(row.createdAt),
      archived: row.archived === 1,
      memberCount: row.memberCount,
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
