import { chatCommands, chatRoutes } from '@muster/contract';
import { accessGroup } from '../groups';
import { onCommand, onRoute, type Scope, type UserActor } from '../platform';
import { accessMessage, accessTopic } from './access';
import { createGroupChat, muteChat, openDirectChat } from './actions/conversations';
import { markMessageDeleted, editMessage } from './actions/messages';
import { markRead } from './actions/readMarks';
import { sendMessage } from './actions/send';
import { archiveTopic, createTopic } from './actions/topics';
import { presentConversations, presentMessage } from './presenters';
import { listConversations, listMessages, listTopics } from './queries/lists';

const showConversation = async (scope: Scope, actor: UserActor, id: string) =>
  (await presentConversations(scope, [await accessGroup(scope, actor, id)]))[0]!;

export const routes = [
  onRoute(chatRoutes.list, ({ ctx, actor, query }) => listConversations(ctx, actor, query)),
  onRoute(chatRoutes.get, ({ ctx, actor, params }) => showConversation(ctx, actor, params.id)),
  onRoute(chatRoutes.create, async ({ ctx, actor, body }) => {
    const id = await ctx.write((tx) =>
      body.kind === 'direct' ? openDirectChat(tx, actor, body.userId) : createGroupChat(tx, actor, body),
    );
    return showConversation(ctx, actor, id);
  }),
  onRoute(chatRoutes.messages, async ({ ctx, actor, params, query }) =>
    listMessages(ctx, await accessTopic(ctx, actor, params.id, query.topicId), query),
  ),
  onRoute(chatRoutes.setMuted, async ({ ctx, actor, params, body }) => {
    await ctx.write((tx) => muteChat(tx, actor, params.id, body.muted));
    return showConversation(ctx, actor, params.id);
  }),
  onRoute(chatRoutes.topics, async ({ ctx, actor, params, query }) =>
    listTopics(ctx, await accessGroup(ctx, actor, params.id), query),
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
  onRoute(chatRoutes.deleteMessage, ({ ctx, actor, params }) =>
    ctx.write((tx) => markMessageDeleted(tx, actor, params.id)),
  ),
];

export const commands = [
  onCommand(chatCommands.send, ({ ctx, actor, payload }) => ctx.write((tx) => sendMessage(tx, actor, payload))),
  onCommand(chatCommands.read, ({ ctx, actor, payload }) => ctx.write((tx) => markRead(tx, actor, payload))),
];
