import { chatCommands, chatRoutes } from '@muster/contract';
import { on } from '../world';

export const OPEN = 'GET /conversations, POST /conversations';

export async function privateCalls({ owner, group, formerMembers, socketOf }) {
  const mentions = formerMembers.map(({ id }) => id);
  const live = await socketOf(owner);
  const message = await live.send(chatCommands.send, {
    conversationId: group.id,
    clientId: 'private',
    body: 'Private',
    mentions,
  });
  const topic = await owner.call(chatRoutes.createTopic, on(group, { name: 'Budget' }));
  return {
    'message:send': { conversationId: group.id, clientId: 'intruding', body: 'Intruding' },
    read: { conversationId: group.id, messageId: message.id },
    'GET /conversations/:id': on(group),
    'PATCH /conversations/:id': on(group, { muted: true }),
    'GET /conversations/:id/messages': on(group),
    'GET /messages/:id': on(message),
    'PATCH /messages/:id': on(message, { body: 'Changed' }),
    'DELETE /messages/:id': on(message),
    'GET /conversations/:id/topics': on(group),
    'POST /conversations/:id/topics': on(group, { name: 'Launch' }),
    'PATCH /conversations/:id/topics/:topicId': on(group, { archived: true }, { topicId: topic.id }),
  };
}
