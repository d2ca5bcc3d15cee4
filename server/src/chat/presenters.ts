import { countUnread, excerptOf, type Chat, type Message, type ReadMark, type Topic } from '@muster/contract';
import { loadPersonRefs, presentPersonRef } from '../directory';
import { groupAbilities, type JoinedGroup } from '../groups';
import { isoTime, optionalIsoTime, type Scope, type Tables } from '../platform';
import { disabledAmong, loadReadProgress, messagesById } from './queries/records';
import type { MessageWithSender, TopicRow } from './tables';

/** To clients, General is the topic `null`. */
const namedTopicId = (row: { conversationId: string; topicId: string }) =>
  row.topicId === row.conversationId ? null : row.topicId;

const senderOf = ({ senderId, name, photoFileId, isExternal }: MessageWithSender) =>
  presentPersonRef({ id: senderId, name, photoFileId, isExternal });

const quoteOf = (row: MessageWithSender): Message['quote'] => ({
  sender: senderOf(row),
  excerpt: excerptOf({ body: row.body, attachments: JSON.parse(row.attachments), deleted: row.deleted === 1 }),
});

export async function presentMessages(scope: Scope, rows: MessageWithSender[]): Promise<Message[]> {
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
    callId: row.callId,
    clientId: row.clientId,
    createdAt: isoTime(row.createdAt),
    editedAt: optionalIsoTime(row.editedAt),
    deleted: row.deleted === 1,
  }));
}

export const presentMessage = async (scope: Scope, row: MessageWithSender) => (await presentMessages(scope, [row]))[0]!;

export const presentTopic = ({ id, conversationId, name, archived }: TopicRow): Topic => ({
  id,
  conversationId,
  name,
  archived: archived === 1,
});

export const presentReadMark = (
  conversationId: string,
  { topicId, seq, readAt }: Omit<Tables['readMarks'], 'userId'>,
): ReadMark => ({
  id: topicId,
  conversationId,
  topicId: namedTopicId({ conversationId, topicId }),
  readSeq: seq,
  readAt: isoTime(readAt),
});

export const peerIdOf = ({ pair, userId }: JoinedGroup) =>
  pair && (pair.split(' ').find((id) => id !== userId) ?? userId);

/** Presents many conversations for one member, or one conversation for many. */
export async function presentConversations(scope: Scope, rows: JoinedGroup[]): Promise<Chat[]> {
  const lastIds = rows.map((row) => row.lastMessageId);
  const [latest, person, disabled, progressOf] = await Promise.all([
    messagesById(scope, lastIds).then((lastRows) => presentMessages(scope, lastRows)),
    loadPersonRefs(scope, rows.map(peerIdOf)),
    disabledAmong(
      scope,
      rows.flatMap((row) => peerIdOf(row) ?? []),
    ),
    loadReadProgress(scope, rows),
  ]);
  const lastMessages = new Map(latest.map((message) => [message.conversationId, message]));
  return rows.map((row) => {
    const peerId = peerIdOf(row);
    const progress = progressOf(row);
    const readMarks = progress.map(({ topic, mark, deletedSeqs }) => ({
      topicId: namedTopicId({ conversationId: row.id, topicId: topic.id }),
      lastSeq: topic.lastSeq,
      readSeq: mark?.seq ?? 0,
      ...(deletedSeqs.length > 0 && { deletedSeqs }),
    }));
    return {
      id: row.id,
      kind: row.kind,
      name: row.name,
      peer: peerId ? person(peerId) : null,
      peerDisabled: !!peerId && disabled.has(peerId),
      isSite: row.isSite === 1,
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
      can: groupAbilities(row),
    };
  });
}
