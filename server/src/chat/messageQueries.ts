import { excerptOf, type Message } from '@muster/contract';
import { loadPersonRefs, presentPersonRef } from '../directory';
import { inBatches, isoTime, optionalIsoTime, precompile, type Feed, type Scope } from '../platform';
import { namedTopicId, sentMessages, visibleMessages } from './access';
import type { SentMessage } from './tables';

const senderOf = ({ senderId, name, photoFileId, isExternal }: SentMessage) =>
  presentPersonRef({ id: senderId, name, photoFileId, isExternal });

const quoteOf = (row: SentMessage): Message['quote'] => ({
  sender: senderOf(row),
  excerpt: excerptOf({ body: row.body, attachments: JSON.parse(row.attachments), deleted: row.deleted === 1 }),
});

const selectById = precompile((db, { ids }: { ids: string[] }) => sentMessages(db).where('messages.id', 'in', ids));

export const messagesById = ({ db }: Scope, ids: (string | null)[]): Promise<SentMessage[]> =>
  inBatches([...new Set(ids.filter((id) => id !== null))], (batch) => selectById(db, { ids: batch }));

export async function presentMessages(scope: Scope, rows: SentMessage[]): Promise<Message[]> {
  const mentions: string[][] = rows.map((row) => JSON.parse(row.mentions));
  const repliedTo = rows.map((row) => row.replyToId);
  const [originals, person] = await Promise.all([
    messagesById(scope, repliedTo),
    loadPersonRefs(scope, mentions.flat()),
  ]);
  const quotes = new Map(originals.map((row) => [row.id, quoteOf(row)]));
  return rows.map((row, at) => ({
    id: row.id,
    conversationId: row.conversationId,
    topicId: namedTopicId(row),
    seq: row.seq,
    senderId: row.senderId,
    sender: senderOf(row),
    body: row.body,
    attachments: JSON.parse(row.attachments),
    replyToId: row.replyToId,
    quote: row.replyToId ? quotes.get(row.replyToId)! : null,
    mentions: mentions[at]!,
    mentioned: mentions[at]!.map(person),
    taskId: row.taskId,
    clientId: row.clientId,
    createdAt: isoTime(row.createdAt),
    editedAt: optionalIsoTime(row.editedAt),
    deleted: row.deleted === 1,
  }));
}

export const presentMessage = async (scope: Scope, row: SentMessage) => (await presentMessages(scope, [row]))[0]!;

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
