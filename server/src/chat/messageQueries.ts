import type { Message, PageQuery } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { fetchPage, inBatches, isoTime, type Feed, type Scope } from '../platform';
import type { MessageRow, TopicRow } from './tables';

export async function presentMessages(scope: Scope, rows: MessageRow[]): Promise<Message[]> {
  const person = await loadPersonRefs(
    scope,
    rows.map((row) => row.senderId),
  );
  return rows.map((row) => ({
    ...row,
    topicId: row.topicId === row.conversationId ? null : row.topicId,
    sender: person(row.senderId),
    createdAt: isoTime(row.createdAt),
  }));
}

export async function listMessages(scope: Scope, topic: TopicRow, query: PageQuery) {
  const messages = scope.db.selectFrom('messages').selectAll().where('topicId', '=', topic.id);
  const page = await fetchPage(messages, { by: { seq: 'number' }, direction: 'desc' }, query);
  return { ...page, items: await presentMessages(scope, page.items) };
}

export const messageFeed: Feed<Message> = {
  async load(scope, actor, ids) {
    const rows = await inBatches(ids, (batch) =>
      scope.db
        .selectFrom('messages')
        .innerJoin('memberships', 'memberships.conversationId', 'messages.conversationId')
        .selectAll('messages')
        .where('messages.id', 'in', batch)
        .where('memberships.userId', '=', actor.id)
        .execute(),
    );
    return presentMessages(
      scope,
      rows.sort((a, b) => a.createdAt - b.createdAt || a.seq - b.seq),
    );
  },
};
