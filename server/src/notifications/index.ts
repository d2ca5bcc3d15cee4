import type { Feature } from '../platform';
import { audiencesOf, loadNotifications } from './queries';
import { routes } from './routes';
import { audienceMailJob, personalMailJob } from './unseenMail';

export { notify, notifyAudience, rewordNotifications, withdrawNotifications } from './notify';
export { audiencesOf } from './queries';
export { cancelMail } from './unseenMail';

export const notifications: Feature = {
  routes,
  jobs: [personalMailJob, audienceMailJob],
  feeds: {
    'notification:new': { load: loadNotifications },
    'notification:update': { load: loadNotifications },
    'notification:reset': { load: async (_, actor) => [{ id: actor.id }] },
  },
  streamsOf: async (_, actor) => audiencesOf(actor),
};
