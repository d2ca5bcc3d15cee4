import type { Feature } from '../platform';
import { loadAnnouncements } from './queries';
import { routes } from './routes';

export { publishAnnouncement } from './actions';

export const announcements: Feature = {
  routes,
  feeds: {
    'announcement:new': { load: loadAnnouncements },
    'announcement:read': { load: async (_scope, _actor, ids) => ids.map((id) => ({ id })) },
  },
};
