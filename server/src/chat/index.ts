import { conversationStream } from '@muster/contract';
import type { Feature } from '../platform';
import { conversationIdsOf, findMessage } from './access';
import { conversationFeed } from './conversationQueries';
import { dropKeptPages } from './history';
import { listeners } from './memberActions';
import { messageFeed } from './messageQueries';
import { readMarkFeed } from './readMarks';
import { commands, routes } from './routes';

export { accessConversation, accessMessage, activeMemberIds } from './access';
export { createGroup, openDirectChat } from './conversationActions';
export { membersJoined, membersLeft } from './memberActions';
export { postTaskMessage, sendMessage } from './sending';
export { createTopic } from './topicActions';

export const chat: Feature = {
  routes,
  commands,
  listeners: [...listeners, dropKeptPages],
  feeds: {
    'conversation:update': conversationFeed,
    'message:new': messageFeed,
    'message:update': messageFeed,
    'readMark:update': readMarkFeed,
  },
  fileHolders: { message: async (scope, actor, id) => (await findMessage(scope, actor, id)) !== undefined },
  streamsOf: async (scope, actor) => (await conversationIdsOf(scope, actor)).map(conversationStream),
};
