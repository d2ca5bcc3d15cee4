import { readPolicy } from '../accounts';
import { accessPerson, type UserRow } from '../directory';
import { forbidden, hashToken, notFound, notSignedIn, type Scope, type UserActor } from '../platform';
import { accessLedSite, loadSiteLeads } from '../sites';
import { peopleLeadsMayHelp } from './queries';

const lockDevice = (scope: Scope, id: string) => scope.lock(`siteDevice:${id}`);

/** For the site's leads and directory admins. */
export async function accessDevice(scope: Scope, actor: UserActor, params: { id: string; deviceId: string }) {
  const site = await accessLedSite(scope, actor, params.id);
  await lockDevice(scope, params.deviceId);
  const device = await scope.db
    .selectFrom('siteDevices')
    .selectAll()
    .where((row) => row.and({ id: params.deviceId, siteId: site.id }))
    .executeTakeFirst();
  if (!device) throw notFound('device');
  return { ...device, siteName: site.name };
}

const deviceRemoved = () => notSignedIn('This device is no longer enrolled. Ask your site lead.', 'deviceRemoved');

/** Loads the device that holds this token, removed or not, under its lock. */
async function deviceWithToken(scope: Scope, token: string) {
  const query = scope.db
    .selectFrom('siteDevices')
    .innerJoin('sites', 'sites.id', 'siteDevices.siteId')
    .selectAll('siteDevices')
    .select('sites.name as siteName')
    .where('tokenHash', '=', hashToken(token));
  const found = await query.executeTakeFirst();
  if (found) await lockDevice(scope, found.id);
  const device = found && (await query.executeTakeFirst());
  if (!device) throw deviceRemoved();
  return device;
}

export async function accessOwnDevice(scope: Scope, token: string) {
  const device = await deviceWithToken(scope, token);
  if (device.removedAt !== null) throw deviceRemoved();
  return device;
}
export type OwnDevice = Awaited<ReturnType<typeof accessOwnDevice>>;

/** A sign-in that was made on this device, ended or not. A removed device can still hand in work, and do nothing else. */
export async function accessSiteSignIn(scope: Scope, token: string, id: string) {
  const device = await deviceWithToken(scope, token);
  const session = await scope.db
    .selectFrom('sessions')
    .selectAll()
    .where((row) => row.and({ id, siteDeviceId: device.id }))
    .executeTakeFirst();
  if (!session) throw notFound('sign-in');
  return { ...session, isDeviceRemoved: device.removedAt !== null };
}
export type SiteSignIn = Awaited<ReturnType<typeof accessSiteSignIn>>;

/** For the site's own leads, if the policy allows it, and for directory admins. */
export async function accessSiteToHelp(scope: Scope, actor: UserActor, id: string) {
  const site = await accessLedSite(scope, actor, id);
  if (actor.roles.includes('directoryAdmin')) return site;
  if (!(await loadSiteLeads(scope, [id])).get(id)!.includes(actor.id))
    throw forbidden("Only this site's own leads can help its people to sign in.");
  if (!(await readPolicy(scope)).leadsCanHelp)
    throw forbidden('In your organisation, only the helpdesk helps people to sign in.');
  return site;
}

export async function accessToHelp(
  scope: Scope,
  actor: UserActor,
  params: { id: string; userId: string },
): Promise<UserRow> {
  const site = await accessSiteToHelp(scope, actor, params.id);
  await accessPerson(scope, params.userId);
  const user = await peopleLeadsMayHelp(scope, site.id).where('id', '=', params.userId).executeTakeFirst();
  if (!user) throw forbidden('Only the helpdesk can help this person to sign in.');
  return user;
}
