import { chatCommands, chatRoutes } from '@muster/contract';
import { onCommand, onRoute, type Actor, type Scope } from '../platform';
import { accessConversation, accessTopic } from './access';
import { createGroup, openDirectChat } from './conversationActions';
import { listConversations, listMembers, presentConversations } from './conversationQueries';
import { addMembers, removeMember, setRole } from './memberActions';
import { markRead, sendMessage } from './messageActions';
import { listMessages } from './messageQueries';

const showConversation = async (scope: Scope, actor: Actor, id: string) =>
  (await presentConversations(scope, [await accessConversation(scope, actor, id)]))[0]!;

export const routes = [
  onRoute(chatRoutes.list, ({ ctx, actor, query }) => listConversations(ctx, actor, query)),
  onRoute(chatRoutes.get, ({ ctx, actor, params }) => showConversation(ctx, actor, params.id)),
  onRoute(chatRoutes.create, async ({ ctx, actor, body }) => {
    const id = await ctx.write((tx) =>
      body.kind === 'direct' ? openDirectChat(tx, actor, body.userId) : createGroup(tx, actor, body),
    );
    return showConversation(ctx, actor, id);
  }),
  onRoute(chatRoutes.members, async ({ ctx, actor, params, query }) =>
    listMembers(ctx, await accessConversation(ctx, actor, params.id), query),
  ),
  onRoute(chatRoutes.addMembers, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => addMembers(tx, actor, params.id, body)),
  ),
  onRoute(chatRoutes.setRole, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => setRole(tx, actor, params.id, params.userId, body.role)),
  ),
  onRoute(chatRoutes.removeMember, ({ ctx, actor, params }) =>
    ctx.write((tx) => removeMember(tx, actor, params.id, params.userId)),
  ),
  onRoute(chatRoutes.messages, async ({ ctx, actor, params, query }) => {
    const conversation = await accessConversation(ctx, actor, params.id);
    return listMessages(ctx, await accessTopic(ctx, conversation, query.topicId), query);
  }),
];

export const commands = [
  onCommand(chatCommands.send, ({ ctx, actor, payload }) => ctx.write((tx) => sendMessage(tx, actor, payload))),
  onCommand(chatCommands.read, ({ ctx, actor, payload }) => ctx.write((tx) => markRead(tx, actor, payload))),
];
