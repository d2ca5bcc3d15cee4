import type { Feature } from '../platform';
import { listeners } from './listeners';
import { conversationFeed, messageFeed, readMarkFeed } from './queries/feeds';
import { findMessage } from './queries/records';
import { commands, routes } from './routes';

export { accessMessage } from './access';
export { createGroupChat, openDirectChat } from './actions/conversations';
export { postTaskMessage, sendMessage } from './actions/send';
export { createTopic } from './actions/topics';

export const chat: Feature = {
  routes,
  commands,
  listeners,
  feeds: {
    'conversation:update': conversationFeed,
    'message:new': messageFeed,
    'message:update': messageFeed,
    'readMark:update': readMarkFeed,
  },
  fileHolders: { message: async (scope, actor, id) => (await findMessage(scope, actor, id)) !== undefined },
};
