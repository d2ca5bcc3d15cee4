import type { Feature } from '../platform';
import { loadAnnouncements } from './queries';
import { routes } from './routes';
import { migrations } from './tables';

export { publishAnnouncement } from './actions';

export const announcements: Feature = {
  migrations,
  routes,
  feeds: { 'announcement:new': { load: loadAnnouncements } },
};
