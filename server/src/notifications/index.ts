import type { Feature } from '../platform';
import { notifyJob, withdrawJob } from './actions/notify';
import { audiencesOf, loadNotifications } from './queries';
import { routes } from './routes';
import { audienceMailJob, cancelMailJob, listeners, personalMailJob } from './jobs';

export { notify, notifyAudience, rewordNotifications, withdrawNotifications } from './actions/notify';
export { audiencesOf, whoSilenced } from './queries';
export { cancelMail } from './jobs';

export const notifications: Feature = {
  routes,
  jobs: [notifyJob, withdrawJob, personalMailJob, audienceMailJob, cancelMailJob],
  listeners,
  feeds: {
    'notification:new': { load: loadNotifications },
    'notification:update': { load: loadNotifications },
    'notification:reset': { load: async (_, actor) => [{ id: actor.id }] },
  },
  streamsOf: async (_, actor) => audiencesOf(actor),
};
