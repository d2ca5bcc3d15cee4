import type { Feature } from '../platform';
import { listeners } from './listeners';
import { routes } from './routes';

export { accessLedSite } from './access';
export { addRegionLeads, addSiteLeads } from './actions/leads';
export { ledSiteIds, loadSiteLeads, openSites } from './queries';

export const sites: Feature = { routes, listeners };
