import { conversationStream } from '@muster/contract';
import type { Feature } from '../platform';
import { conversationIdsOf } from './access';
import { conversationFeed } from './conversationQueries';
import { keepAdminsOfDisabled } from './memberActions';
import { messageFeed } from './messageQueries';
import { commands, routes } from './routes';
import { migrations } from './tables';

export { accessConversation, activeMemberIds } from './access';
export { createGroup, openDirectChat } from './conversationActions';
export { membersJoined, membersLeft } from './memberActions';
export { sendMessage } from './messageActions';

export const chat: Feature = {
  migrations,
  routes,
  commands,
  listeners: [keepAdminsOfDisabled],
  feeds: { 'conversation:update': conversationFeed, 'message:new': messageFeed },
  streamsOf: async (scope, actor) => (await conversationIdsOf(scope, actor)).map(conversationStream),
};
