import { ENROLMENT_CODE_MINUTES, MAX_DEVICES_PER_SITE, MINUTE, type EditBase } from '@muster/contract';
import { closeSessions, readableSecret, requireRecentAuth } from '../../accounts';
import { recordAudit } from '../../audit';
import { notify } from '../../notifications';
import { ApiError, conflict, hashToken, isRetry, mergeEdit, newId, randomToken } from '../../platform';
import type { Tx, UserActor } from '../../platform';
import { accessLedSite } from '../../sites';
import { accessDevice, accessOwnDevice } from '../access';
import { devicesOfSite } from '../queries';
import type { SiteDeviceRow } from '../tables';

type DeviceParams = { id: string; deviceId: string };

export const updateDevice = ({ db }: Tx, id: string, changes: Partial<SiteDeviceRow>) =>
  db.updateTable('siteDevices').set(changes).where('id', '=', id).execute();

/** It may be typed with capitals, spaces or no hyphens. */
const hashCode = (code: string) => hashToken(code.toLowerCase().replace(/[^a-z0-9]/g, ''));

export async function offerEnrolment(
  tx: Tx,
  actor: UserActor,
  siteId: string,
  { id = newId(), name }: { id?: string; name: string },
) {
  const site = await accessLedSite(tx, actor, siteId);
  if (site.closedAt !== null) throw conflict('This site is closed.');
  await requireRecentAuth(tx, actor);
  const code = readableSecret(3);
  const offer = { codeHash: hashCode(code), codeExpiresAt: tx.now() + ENROLMENT_CODE_MINUTES * MINUTE };
  const earlier = await tx.db.selectFrom('siteDevices').selectAll().where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, earlier?.createdBy)) {
    if (earlier!.siteId !== site.id) throw conflict('This device belongs to another site.');
    if (!earlier!.codeHash) throw conflict('This device has already been enrolled or removed.');
    await updateDevice(tx, id, offer);
    return { id, code };
  }
  if ((await devicesOfSite(tx, siteId).select('id').execute()).length >= MAX_DEVICES_PER_SITE)
    throw conflict(`A site can have ${MAX_DEVICES_PER_SITE} devices. Remove one first.`);
  await tx.db
    .insertInto('siteDevices')
    .values({ id, siteId, name, ...offer, waitUntil: 0, createdBy: actor.id })
    .execute();
  await recordAudit(tx, { action: 'siteDevice.codeIssued', actor, details: { device: name, site: site.name } });
  return { id, code };
}

export async function enrolDevice(tx: Tx, code: string, address: string) {
  const deviceToken = randomToken();
  const enrolled = await tx.db
    .updateTable('siteDevices')
    .set({ codeHash: null, codeExpiresAt: null, tokenHash: hashToken(deviceToken), enrolledAt: tx.now() })
    .where('codeHash', '=', hashCode(code))
    .where('codeExpiresAt', '>', tx.now())
    .returning('id')
    .executeTakeFirst();
  if (!enrolled) {
    const message = 'This code is wrong, used or expired. Ask your site lead for a new one.';
    throw new ApiError(401, 'wrongCode', message, { fields: { code: message } });
  }
  const device = await accessOwnDevice(tx, deviceToken);
  const details = { device: device.name, site: device.siteName, address };
  await recordAudit(tx, { action: 'siteDevice.enrolled', actor: { kind: 'user', id: device.createdBy }, details });
  return { device, deviceToken };
}

export async function renameDevice(
  tx: Tx,
  actor: UserActor,
  params: DeviceParams,
  edit: { name: string; base?: EditBase },
) {
  const device = await accessDevice(tx, actor, params);
  if (device.removedAt !== null) throw conflict('This device has been removed.');
  const { name } = mergeEdit({ name: device.name }, edit);
  await updateDevice(tx, device.id, { name });
  const details = { device: name, before: device.name, site: device.siteName };
  if (name !== device.name) await recordAudit(tx, { action: 'siteDevice.renamed', actor, details });
  return { ...device, name };
}

/** A lost device never hands in what it holds, so whoever may have left work on it is told now. */
async function notifyOfRemoval(tx: Tx, actor: UserActor, id: string, name: string) {
  const signIns = await tx.db
    .selectFrom('sessions')
    .select('userId')
    .distinct()
    .where('siteDeviceId', '=', id)
    .execute();
  await notify(
    tx,
    signIns.map(({ userId }) => userId),
    {
      kind: 'account',
      targetType: 'siteDevice',
      targetId: id,
      title: `${name} was removed, and may hold work of yours`,
      body: 'Check that what you last did there has arrived. Whatever it still hands in, you get back on a site device.',
      link: '/tasks',
      actor,
    },
  );
}

export async function removeDevice(tx: Tx, actor: UserActor, params: DeviceParams): Promise<void> {
  const { id, name, siteName, removedAt } = await accessDevice(tx, actor, params);
  if (removedAt !== null) return;
  await updateDevice(tx, id, { codeHash: null, removedAt: tx.now() });
  await closeSessions(tx, (row) => row('siteDeviceId', '=', id));
  await notifyOfRemoval(tx, actor, id, name);
  await recordAudit(tx, { action: 'siteDevice.removed', actor, details: { device: name, site: siteName } });
}

/** A site device serves one person at a time, so the last one's sign-in ends even if the device never said so. */
export async function takeSiteDevice(tx: Tx, token: string) {
  const { id, name, siteName } = await accessOwnDevice(tx, token);
  await closeSessions(tx, (row) => row('siteDeviceId', '=', id), 'sessionExpired');
  await updateDevice(tx, id, { lastUsedAt: tx.now() });
  return { id, name: `${name}, ${siteName}` };
}
