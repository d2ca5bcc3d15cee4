import type { Feature } from '../platform';
import { postMissedCallJob } from './actions/notify';
import { cleanUpJob } from './janus/cleanUp';
import { closeSessions } from './janus/gateway';
import { listeners } from './listeners';
import { loadOngoingCalls } from './presenters';
import { commands, routes } from './routes';
import { callSettings } from './settings';
import { pingJob, ringOutJob } from './jobs';

export const calls: Feature = {
  routes,
  commands,
  jobs: [ringOutJob, pingJob, cleanUpJob, postMissedCallJob],
  feeds: { 'call:ongoing': { load: loadOngoingCalls } },
  listeners,
  async start(ctx) {
    // Check the settings now, so that a wrong one fails at startup instead of on the first call.
    callSettings(ctx);
    return async () => closeSessions(ctx);
  },
};
