import { conversationStream, excerptOf, type chatRoutes, type Message, type RouteRequest } from '@muster/contract';
import { detachFiles } from '../../files';
import { membersAmong, requireOpenGroup } from '../../groups';
import { rewordNotifications, withdrawNotifications } from '../../notifications';
import { conflict, mergeEdit, publish, type Tx, type UserActor } from '../../platform';
import { accessOwnMessage } from '../access';
import { presentMessage } from '../presenters';
import type { MessageRow, MessageWithSender } from '../tables';
import { notifyOfMessage } from './notify';
import { requireContent, topicArchived } from './send';

async function updateMessage(tx: Tx, row: MessageWithSender, changes: Partial<MessageRow>): Promise<Message> {
  await tx.db.updateTable('messages').set(changes).where('id', '=', row.id).execute();
  const message = await presentMessage(tx, { ...row, ...changes });
  publish(tx, conversationStream(row.conversationId), 'message:update', message);
  return message;
}

export async function editMessage(
  tx: Tx,
  actor: UserActor,
  id: string,
  edit: RouteRequest<typeof chatRoutes.editMessage>['body'],
): Promise<Message> {
  const { conversation, message: row } = await accessOwnMessage(tx, actor, id);
  const before = await presentMessage(tx, row);
  if (before.deleted) throw conflict('This message has been deleted.', 'messageDeleted');
  if (before.callId) throw conflict('The record of a call cannot be edited.');
  requireOpenGroup(conversation);
  const topic = await tx.db
    .selectFrom('topics')
    .select('archived')
    .where('id', '=', row.topicId)
    .executeTakeFirstOrThrow();
  if (topic.archived) throw topicArchived();
  // Mentions belong to the text, so they stay too if this edit gives way to a newer one.
  if (mergeEdit({ body: row.body }, edit).body !== edit.body) return before;
  requireContent(edit.body, before.attachments.length);
  const mentions = edit.mentions ? await membersAmong(tx, conversation.id, edit.mentions) : before.mentions;
  const changes = { body: edit.body, mentions: JSON.stringify(mentions) };
  if (changes.body === row.body && changes.mentions === row.mentions) return before;

  // Clients keep the version with the later time, so each edit must have one.
  const message = await updateMessage(tx, row, {
    ...changes,
    editedAt: Math.max(tx.now(), (row.editedAt ?? row.createdAt) + 1),
  });
  const dropped = before.mentions.filter((userId) => !mentions.includes(userId) && userId !== before.quote?.sender.id);
  await withdrawNotifications(tx, { targetId: id, userIds: dropped });
  await rewordNotifications(tx, id, excerptOf(message));
  const added = mentions.filter((userId) => !before.mentions.includes(userId));
  await notifyOfMessage(tx, 'mention', added, message, conversation.name);
  return message;
}

/** The row stays as a marker, which keeps its place in the topic and stops a late retry from bringing it back. */
export async function markMessageDeleted(tx: Tx, actor: UserActor, id: string): Promise<Message> {
  const { message } = await accessOwnMessage(tx, actor, id);
  if (message.deleted) return presentMessage(tx, message);
  await detachFiles(tx, { type: 'message', id });
  await withdrawNotifications(tx, { targetId: id });
  return updateMessage(tx, message, {
    deleted: 1,
    body: '',
    attachments: '[]',
    mentions: '[]',
    replyToId: null,
    taskId: null,
  });
}
