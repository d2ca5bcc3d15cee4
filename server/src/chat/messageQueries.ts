import { excerptOf, type Message, type PageQuery, type PersonRef } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { fetchPage, inBatches, isoTime, optionalIsoTime, type Feed, type Scope } from '../platform';
import { namedTopicId, visibleMessages } from './access';
import type { MessageRow, TopicRow } from './tables';

const contentOf = (row: MessageRow): Pick<Message, 'body' | 'attachments' | 'mentions' | 'deleted'> => ({
  body: row.body,
  attachments: JSON.parse(row.attachments),
  mentions: JSON.parse(row.mentions),
  deleted: row.deleted === 1,
});

export const messagesById = ({ db }: Scope, ids: (string | null)[]) =>
  inBatches(
    [...new Set(ids)].filter((id) => id !== null),
    (batch) => db.selectFrom('messages').selectAll().where('id', 'in', batch).execute(),
  );

/** `known` is someone whom the caller has loaded already, which spares most new messages a query. */
export async function presentMessages(scope: Scope, rows: MessageRow[], known?: PersonRef): Promise<Message[]> {
  const originals = await messagesById(
    scope,
    rows.map((row) => row.replyToId),
  );
  const parsed = rows.map((row) => ({ ...row, ...contentOf(row) }));
  const named = [...originals.map((row) => row.senderId), ...parsed.flatMap((row) => [row.senderId, ...row.mentions])];
  const loaded = await loadPersonRefs(
    scope,
    named.filter((id) => id !== known?.id),
  );
  const person = (id: string) => (id === known?.id ? known : loaded(id));
  const quotes = new Map(
    originals.map((row) => [row.id, { sender: person(row.senderId), excerpt: excerptOf(contentOf(row)) }]),
  );
  return parsed.map((row) => ({
    ...row,
    topicId: namedTopicId(row),
    sender: person(row.senderId),
    quote: row.replyToId ? quotes.get(row.replyToId)! : null,
    mentioned: row.mentions.map(person),
    createdAt: isoTime(row.createdAt),
    editedAt: optionalIsoTime(row.editedAt),
  }));
}

export const presentMessage = async (scope: Scope, row: MessageRow, known?: PersonRef) =>
  (await presentMessages(scope, [row], known))[0]!;

export async function listMessages(scope: Scope, topic: TopicRow, query: PageQuery) {
  const messages = scope.db.selectFrom('messages').selectAll().where('topicId', '=', topic.id);
  const page = await fetchPage(messages, { by: { seq: 'number' }, direction: 'desc' }, query);
  return { ...page, items: await presentMessages(scope, page.items) };
}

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
