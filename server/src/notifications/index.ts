import type { Feature } from '../platform';
import { loadNotifications } from './queries';
import { routes } from './routes';
import { migrations } from './tables';

export { notify, withdrawNotifications } from './actions';

export const notifications: Feature = {
  migrations,
  routes,
  feeds: {
    'notification:new': { load: loadNotifications },
    'notification:update': { load: loadNotifications },
    'notification:reset': { load: async (_, actor) => [{ id: actor.id }] },
  },
};
