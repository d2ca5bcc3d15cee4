import { DAY, MAX_WRONG_PINS, MINUTE, SECOND } from '@muster/contract';
import { activeWithRole, countOf, countWithin, saveCount } from '../../accounts';
import { recordAudit } from '../../audit';
import { notify } from '../../notifications';
import { ApiError, notSignedIn, SYSTEM, tooMany, type Scope, type Tx } from '../../platform';
import { loadSiteLeads } from '../../sites';
import type { OwnDevice } from '../access';
import { updateDevice } from './devices';

const BLOCK_MS = 3650 * DAY;
const REMEMBER_MS = 30 * DAY;
/** People who failed on one device and did not get in afterwards. Typing mistakes at a change of shift stay far below it. */
const MANY_PEOPLE = 10;
const DEVICE_WINDOW_MS = 15 * MINUTE;
const DEVICE_WAIT_MS = 30 * SECOND;

/** Whose PIN is being tried. A name that has none here is counted alike, so that the answers reveal nothing. */
export interface PinCounter {
  key: string;
  userId: string | null;
}

const blocked = () =>
  notSignedIn('This PIN is blocked after too many wrong tries. Ask your site lead or the helpdesk.', 'pinBlocked');

const deviceKey = (device: OwnDevice, { key }: PinCounter) => `siteDevice:${device.id} ${key}`;

export async function requireTriesLeft(scope: Scope, device: OwnDevice, counter: PinCounter): Promise<void> {
  const seconds = Math.ceil((device.waitUntil - scope.now()) / SECOND);
  if (seconds > 0) throw tooMany(`Too many wrong PINs on this device. Try again in ${seconds} s.`, seconds);
  if (((await countOf(scope, counter.key))?.count ?? 0) >= MAX_WRONG_PINS) throw blocked();
}

async function reportDevice(tx: Tx, { id, siteId, name, siteName }: OwnDevice) {
  await updateDevice(tx, id, { reportedAt: tx.now() });
  await recordAudit(tx, { action: 'siteDevice.slowed', actor: SYSTEM, details: { device: name, site: siteName } });
  const leadIds = (await loadSiteLeads(tx, [siteId])).get(siteId)!;
  const adminIds = (await activeWithRole(tx, 'directoryAdmin')).map((admin) => admin.id);
  await notify(tx, [...new Set([...leadIds, ...adminIds])], {
    kind: 'account',
    targetType: 'siteDevice',
    targetId: id,
    title: `Many wrong PINs on ${name}, ${siteName}`,
    body: 'Someone may be guessing. The device has been slowed. Remove it if it is missing.',
    link: `/settings/sites/${siteId}/devices`,
    actor: SYSTEM,
  });
}

async function slowIfGuessing(tx: Tx, device: OwnDevice, counter: PinCounter) {
  await countWithin(tx, deviceKey(device, counter), DEVICE_WINDOW_MS);
  const people = await tx.db
    .selectFrom('signInFailures')
    .select('key')
    .where('key', '>', `siteDevice:${device.id} `)
    .where('key', '<', `siteDevice:${device.id}!`)
    .where('forgetAt', '>', tx.now())
    .limit(MANY_PEOPLE)
    .execute();
  if (people.length < MANY_PEOPLE) return;
  await updateDevice(tx, device.id, { waitUntil: tx.now() + DEVICE_WAIT_MS });
  if ((device.reportedAt ?? 0) < tx.now() - DAY) await reportDevice(tx, device);
}

/** Counts a wrong PIN, and gives the error to answer with once the count has been committed. */
export async function countWrongPin(tx: Tx, device: OwnDevice, counter: PinCounter): Promise<ApiError> {
  const count = ((await countOf(tx, counter.key))?.count ?? 0) + 1;
  const left = MAX_WRONG_PINS - count;
  const waitUntil = left > 0 ? 0 : tx.now() + BLOCK_MS;
  await saveCount(tx, { ...counter, count, waitUntil, forgetAt: waitUntil || tx.now() + REMEMBER_MS });
  await slowIfGuessing(tx, device, counter);
  if (left > 0) {
    const warning = left <= 2 ? ` ${left} ${left === 1 ? 'try' : 'tries'} left.` : '';
    return notSignedIn(`Wrong PIN, or you have none at this site.${warning}`, 'wrongCredentials');
  }
  const details = { device: device.name, site: device.siteName };
  if (counter.userId)
    await recordAudit(tx, { action: 'pin.blocked', actor: SYSTEM, subjectId: counter.userId, details });
  return blocked();
}

export async function forgetWrongPins({ db }: Tx, device: OwnDevice, counter: PinCounter): Promise<void> {
  await db
    .deleteFrom('signInFailures')
    .where('key', 'in', [counter.key, deviceKey(device, counter)])
    .execute();
}
