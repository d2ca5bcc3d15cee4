import { conversationStream, isReadBySending, type chatCommands, type Message } from '@muster/contract';
import type { z } from 'zod';
import { attachFiles } from '../../files';
import { lockGroups, membersAmong, requireOpenGroup } from '../../groups';
import {
  alreadySent,
  conflict,
  invalid,
  newId,
  notFound,
  precompile,
  publish,
  type Tx,
  type UserActor,
} from '../../platform';
import { presentMessage } from '../presenters';
import { findMessage, isPeerDisabled, lastSeqOfTopic } from '../queries/records';
import type { MessageRow, MessageWithSender } from '../tables';
import { notifyOfNewMessage } from './notify';
import { moveReadMark } from './readMarks';

type Draft = z.output<typeof chatCommands.send.payload>;

/** Authorises and loads in one statement, since every message passes here. A non-member gets no row. */
const selectDestination = precompile(
  (db, draft: Record<'senderId' | 'conversationId' | 'topicId' | 'clientId', string>) =>
    db
      .selectFrom('memberships')
      .innerJoin('conversations', 'conversations.id', 'memberships.conversationId')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .leftJoin('topics', (join) =>
        join.onRef('topics.conversationId', '=', 'conversations.id').on('topics.id', '=', draft.topicId),
      )
      .leftJoin('readMarks', (join) =>
        join.on('readMarks.userId', '=', draft.senderId).on('readMarks.topicId', '=', draft.topicId),
      )
      .select(['users.name', 'photoFileId', 'isExternal'])
      .select([
        'conversations.name as groupName',
        'conversations.archived',
        'activeAt',
        'topics.archived as isArchived',
        'readMarks.seq as readSeq',
        lastSeqOfTopic,
        isPeerDisabled,
      ])
      .select(({ selectFrom }) =>
        selectFrom('messages')
          .select('messages.id')
          .where('messages.conversationId', '=', draft.conversationId)
          .where('senderId', '=', draft.senderId)
          .where('clientId', '=', draft.clientId)
          .as('sentBeforeId'),
      )
      .where('memberships.userId', '=', draft.senderId)
      .where('memberships.conversationId', '=', draft.conversationId),
);

const insertMessage = precompile((db, row: { [Column in keyof MessageRow]: MessageRow[Column] }) => {
  const { id, conversationId, topicId, seq, senderId, clientId, createdAt } = row;
  const { body, attachments, mentions, replyToId, taskId, callId, editedAt, deleted } = row;
  const place = { id, conversationId, topicId, seq, senderId, clientId, createdAt };
  return db
    .insertInto('messages')
    .values({ ...place, body, attachments, mentions, replyToId, taskId, callId, editedAt, deleted });
});

const setLastMessage = precompile(
  (db, { id, conversationId, createdAt }: Pick<MessageRow, 'id' | 'conversationId' | 'createdAt'>) =>
    db.updateTable('conversations').set({ lastMessageId: id, activeAt: createdAt }).where('id', '=', conversationId),
);

export const topicArchived = () => conflict('This topic has been archived.', 'topicArchived');

export function requireContent(body: string, fileCount: number): void {
  if (body === '' && fileCount === 0) throw invalid('Write something or attach a file.', 'body');
}

/** What a message was first sent with is no longer known once it has been edited or deleted. */
function differsFrom(stored: Message, { body, topicId, fileIds = [] }: Draft): boolean {
  if (stored.editedAt || stored.deleted) return false;
  const hasSameFiles =
    stored.attachments
      .map(({ fileId }) => fileId)
      .sort()
      .join() === [...new Set(fileIds)].sort().join();
  return (
    stored.body !== body ||
    !hasSameFiles ||
    (stored.topicId ?? stored.conversationId) !== (topicId ?? stored.conversationId)
  );
}

export async function sendMessage(
  tx: Tx,
  actor: Pick<UserActor, 'id'>,
  draft: Draft,
  { taskId = null, callId = null }: Partial<Pick<MessageRow, 'taskId' | 'callId'>> = {},
): Promise<Message> {
  const { conversationId, clientId, body, replyToId = null, fileIds = [] } = draft;
  const address = { senderId: actor.id, conversationId, topicId: draft.topicId ?? conversationId, clientId };
  await lockGroups(tx, conversationId);
  const [destination] = await selectDestination(tx.db, address);
  if (!destination) throw notFound('chat');
  if (destination.sentBeforeId) {
    const first = await presentMessage(tx, (await findMessage(tx, actor, destination.sentBeforeId))!);
    if (!taskId && !callId && differsFrom(first, draft)) throw alreadySent();
    return first;
  }
  // A call that was under way when the group was archived, or the other person disabled, still leaves its line.
  if (!taskId && !callId) requireOpenGroup(destination);
  if (destination.isArchived === null) throw notFound('topic');
  if (destination.isArchived) throw topicArchived();
  if (destination.isPeerDisabled && !callId)
    throw conflict('This person’s account is disabled, so they cannot get messages.', 'recipientDisabled');
  requireContent(body, fileIds.length);
  if (replyToId && (await findMessage(tx, actor, replyToId))?.topicId !== address.topicId) {
    throw invalid('A reply goes in the same chat and topic as the message that it answers.', 'replyToId');
  }

  const id = newId();
  const { name, photoFileId, isExternal } = destination;
  const row: MessageWithSender = {
    id,
    conversationId,
    topicId: address.topicId,
    senderId: actor.id,
    clientId,
    name,
    photoFileId,
    isExternal,
    seq: destination.lastSeq + 1,
    body,
    attachments: JSON.stringify(await attachFiles(tx, actor, { type: 'message', id }, fileIds)),
    // Mentions of non-members are dropped, not refused: someone may leave while a message waits in the outbox.
    mentions: JSON.stringify(await membersAmong(tx, conversationId, draft.mentions ?? [])),
    replyToId,
    taskId,
    callId,
    // Server processes' clocks may differ a little, and a reply must not seem older than its question.
    createdAt: Math.max(tx.now(), destination.activeAt),
    editedAt: null,
    deleted: 0,
  };
  await insertMessage(tx.db, row);
  await setLastMessage(tx.db, row);
  if (isReadBySending(row, destination.readSeq ?? 0)) {
    await moveReadMark(tx.db, { userId: actor.id, topicId: row.topicId, seq: row.seq, readAt: row.createdAt });
  }
  const message = await presentMessage(tx, row);
  publish(tx, conversationStream(conversationId), 'message:new', message);

  await notifyOfNewMessage(tx, message, destination.groupName);
  return message;
}

/** Shows a task's card in a group, once however often it is called. It goes to General if the topic is archived or unknown. */
export async function postTaskMessage(
  tx: Tx,
  senderId: string,
  { taskId, conversationId, topicId, body }: Pick<Draft, 'conversationId' | 'topicId' | 'body'> & { taskId: string },
): Promise<Message> {
  await lockGroups(tx, conversationId);
  const openTopic = await tx.db
    .selectFrom('topics')
    .select('id')
    .where((topic) => topic.and({ id: topicId ?? conversationId, conversationId, archived: 0 }))
    .executeTakeFirst();
  return sendMessage(
    tx,
    { id: senderId },
    { conversationId, topicId: openTopic?.id, body, clientId: `task:${taskId}` },
    { taskId },
  );
}
