import { chatCommands, chatRoutes } from '@muster/contract';
import { onCommand, onRoute, type UserActor, type Scope } from '../platform';
import { accessConversation, accessMessage } from './access';
import { createGroup, openDirectChat, setMuted } from './conversationActions';
import { listConversations, listMembers, listTopics, presentConversations } from './conversationQueries';
import { readHistory } from './history';
import { addMembers, removeMember, setRole } from './memberActions';
import { eraseMessage, editMessage } from './messageActions';
import { presentMessage } from './messageQueries';
import { markRead } from './readMarks';
import { sendMessage } from './sending';
import { archiveTopic, createTopic } from './topicActions';

const showConversation = async (scope: Scope, actor: UserActor, id: string) =>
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
  onRoute(chatRoutes.messages, ({ ctx, actor, params, query }) => readHistory(ctx, actor, params.id, query)),
  onRoute(chatRoutes.setMuted, async ({ ctx, actor, params, body }) => {
    await ctx.write((tx) => setMuted(tx, actor, params.id, body.muted));
    return showConversation(ctx, actor, params.id);
  }),
  onRoute(chatRoutes.topics, async ({ ctx, actor, params, query }) =>
    listTopics(ctx, await accessConversation(ctx, actor, params.id), query),
  ),
  onRoute(chatRoutes.createTopic, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => createTopic(tx, actor, params.id, body)),
  ),
  onRoute(chatRoutes.archiveTopic, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => archiveTopic(tx, actor, params, body.archived)),
  ),
  onRoute(chatRoutes.message, async ({ ctx, actor, params }) =>
    presentMessage(ctx, await accessMessage(ctx, actor, params.id)),
  ),
  onRoute(chatRoutes.editMessage, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => editMessage(tx, actor, params.id, body)),
  ),
  onRoute(chatRoutes.deleteMessage, ({ ctx, actor, params }) => ctx.write((tx) => eraseMessage(tx, actor, params.id))),
];

export const commands = [
  onCommand(chatCommands.send, ({ ctx, actor, payload }) => ctx.write((tx) => sendMessage(tx, actor, payload))),
  onCommand(chatCommands.read, ({ ctx, actor, payload }) => ctx.write((tx) => markRead(tx, actor, payload))),
];
