import { closeSessions, readPolicy } from '../accounts';
import { peopleChanged } from '../directory';
import { batchesOf, type Feature } from '../platform';
import { loadSiteLeads } from '../sites';
import { takeSiteDevice } from './actions/devices';
import { pruneLeftWorkJob } from './jobs';
import { peopleLeadsMayHelp } from './queries';
import { deviceHandlers } from './routes/devices';
import { helpHandlers } from './routes/help';
import { leftWorkHandlers } from './routes/leftWork';
import { signInHandlers } from './routes/signIn';

export { offerEnrolment } from './actions/devices';

/** A mover keeps their PIN, which from now on works at the new site only. */
const endMoversPinSignIns = peopleChanged.listen(async (tx, { changes }) => {
  const movers = changes.filter(({ before, after }) => before?.siteId && before.siteId !== after.siteId);
  for (const ids of batchesOf(movers.map(({ after }) => after.id))) {
    await closeSessions(tx, (row) => row.and([row('userId', 'in', ids), row('method', '=', 'pin')]), 'sessionExpired');
  }
});

export const siteDevices: Feature = {
  routes: [...deviceHandlers, ...signInHandlers, ...helpHandlers, ...leftWorkHandlers],
  jobs: [pruneLeftWorkJob],
  listeners: [endMoversPinSignIns],
  takeSiteDevice,
  async signInHelpers(scope, { id, siteId, username }) {
    if (!siteId || !(await readPolicy(scope)).leadsCanHelp) return null;
    if (!(await peopleLeadsMayHelp(scope, siteId).where('id', '=', id).executeTakeFirst())) return null;
    const link = `/settings/sites/${siteId}/help?${new URLSearchParams({ q: username ?? '' })}`;
    return { userIds: (await loadSiteLeads(scope, [siteId])).get(siteId)!, link };
  },
};
