import type { Chat, Message, ReadMark, Removed } from '@muster/contract';
import { joinedGroups } from '../../groups';
import { inBatches, type Feed } from '../../platform';
import { presentConversations, presentMessages, presentReadMark } from '../presenters';
import { conversationsOf } from './lists';
import { visibleMessages } from './records';

export const conversationFeed: Feed<Chat | Removed> = {
  async load(scope, actor, ids) {
    const mine = conversationsOf(scope, actor.id);
    const rows = await inBatches(ids, (batch) => mine.where('memberships.conversationId', 'in', batch).execute());
    const chats = new Map((await presentConversations(scope, rows)).map((chat) => [chat.id, chat]));
    return ids.map((id) => chats.get(id) ?? { id, removed: true });
  },
  async loadForEach(scope, id, actors) {
    const userIds = [...new Set(actors.map((actor) => actor.id))];
    const members = joinedGroups(scope).where('memberships.conversationId', '=', id);
    const rows = await inBatches(userIds, (batch) => members.where('memberships.userId', 'in', batch).execute());
    const chats = await presentConversations(scope, rows);
    const byUser = new Map<string, Chat | Removed>(userIds.map((userId) => [userId, { id, removed: true }]));
    rows.forEach((row, at) => byUser.set(row.userId, chats[at]!));
    return (actor) => byUser.get(actor.id);
  },
};

export const messageFeed: Feed<Message> = {
  async load(scope, actor, ids) {
    const rows = await inBatches(ids, (batch) =>
      visibleMessages(scope, actor.id).where('messages.id', 'in', batch).execute(),
    );
    return presentMessages(
      scope,
      rows.sort((a, b) => a.createdAt - b.createdAt || a.seq - b.seq),
    );
  },
};

export const readMarkFeed: Feed<ReadMark> = {
  async load({ db }, actor, topicIds) {
    const mine = db
      .selectFrom('readMarks')
      .innerJoin('topics', 'topics.id', 'readMarks.topicId')
      .innerJoin('memberships', (join) =>
        join.onRef('memberships.conversationId', '=', 'topics.conversationId').on('memberships.userId', '=', actor.id),
      )
      .select(['topics.conversationId', 'topicId', 'seq', 'readAt'])
      .where('readMarks.userId', '=', actor.id);
    const rows = await inBatches(topicIds, (ids) => mine.where('topicId', 'in', ids).execute());
    return rows.map((row) => presentReadMark(row.conversationId, row));
  },
};
