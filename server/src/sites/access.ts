import { requireFullSignIn } from '../accounts';
import type { SiteRow } from '../directory';
import { lockGroups } from '../groups';
import { forbidden, notFound, type Scope, type UserActor } from '../platform';
import { ledSiteIds } from './queries';

/** Loads a site with no check of who asks. It shares its group's lock. */
export async function lockSite(scope: Scope, id: string): Promise<SiteRow> {
  await lockGroups(scope, id);
  const site = await scope.db.selectFrom('sites').selectAll().where('id', '=', id).executeTakeFirst();
  if (!site) throw notFound('site');
  return site;
}

/** Keeps a person from being made a lead while they are being moved or disabled. Take it after any group's lock. */
export const lockLeads = (scope: Scope) => scope.lock('leads');

/** For the site's leads, its region's leads and directory admins, unless they signed in with a PIN. */
export async function accessLedSite(scope: Scope, actor: UserActor, id: string): Promise<SiteRow> {
  const site = await lockSite(scope, id);
  requireFullSignIn(actor);
  if (actor.roles.includes('directoryAdmin')) return site;
  if (await ledSiteIds(scope, actor.id).where('sites.id', '=', id).executeTakeFirst()) return site;
  throw forbidden("Only this site's leads can do this.");
}
