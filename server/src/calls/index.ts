import type { Feature } from '../platform';
import { dropDisabled, dropFormerMembers } from './actions';
import { cleanUpJob } from './janus/cleanUp';
import { closeSessions } from './janus/gateway';
import { commands, routes } from './routes';
import { callSettings } from './settings';
import { pingJob, ringOutJob } from './timers';

export const calls: Feature = {
  routes,
  commands,
  jobs: [ringOutJob, pingJob, cleanUpJob],
  listeners: [dropDisabled, dropFormerMembers],
  async start(ctx) {
    // A wrong setting stops the start, not the first call.
    callSettings(ctx);
    return async () => closeSessions(ctx);
  },
};
