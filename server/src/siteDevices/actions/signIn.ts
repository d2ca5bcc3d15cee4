import { MIN_PIN_DIGITS, signInKeyOf, type PinClaim } from '@muster/contract';
import { admitWithPin, findByBadge, isActive, matchesPin, mayHavePin, pinFailureKey, pinOf } from '../../accounts';
import { readPolicy, recordFailure, type Device } from '../../accounts';
import { findBySignInName } from '../../directory';
import { notSignedIn, type Context, type Scope } from '../../platform';
import { accessOwnDevice, type OwnDevice } from '../access';
import { countWrongPin, forgetWrongPins, requireTriesLeft } from './pinFailures';

/** To a device, people of other sites do not exist, so it can neither sign them in nor block their PINs. */
export async function findAtSite(scope: Scope, { siteId }: OwnDevice, { username, badge }: PinClaim) {
  const found = await (badge ? findByBadge(scope, badge) : findBySignInName(scope, username!));
  const user = found?.siteId === siteId ? found : undefined;
  // A badge cannot be guessed, so saying this gives nothing away.
  if (badge && !user) throw notSignedIn('This badge does not work here. Type your username instead.', 'unknownBadge');
  return user;
}

/** The PIN that a claim would be checked against, if there is one, and where a wrong try is counted. */
async function findPin(scope: Scope, device: OwnDevice, claim: PinClaim) {
  const user = await findAtSite(scope, device, claim);
  const [stored, policy] = [await pinOf(scope, user?.id ?? ''), await readPolicy(scope)];
  if (user && stored && isActive(scope, user) && mayHavePin(policy, user))
    return { user, stored, counter: { key: pinFailureKey(user.id), userId: user.id } };
  // Signed, since what was typed as a username may be a PIN.
  const name = scope.secrets.sign('noPin', `${device.siteId}:${signInKeyOf(claim.username ?? claim.badge!)}`);
  return { counter: { key: `noPin:${name}`, userId: null } };
}

export async function digitsToAskFor(scope: Scope, token: string, claim: PinClaim): Promise<number> {
  const { stored, counter } = await findPin(scope, await accessOwnDevice(scope, token), claim);
  // Some names that have no PIN get a longer one too, so that a length does not prove that someone works here.
  return stored?.digits ?? (/[a-d]$/i.test(counter.key.slice(0, -1)) ? MIN_PIN_DIGITS + 2 : MIN_PIN_DIGITS);
}

export async function signInWithPin(ctx: Context, token: string, claim: PinClaim, pin: string, asker: Device) {
  const seen = await accessOwnDevice(ctx, token);
  const tried = await findPin(ctx, seen, claim);
  await requireTriesLeft(ctx, seen, tried.counter);
  const matches = await matchesPin(ctx, tried.stored, pin);

  // Settled under the locks, so that guesses sent at once get no more answers than guesses sent in turn.
  return ctx.write(async (tx) => {
    await tx.lock(tried.user ? `person:${tried.user.id}` : `failures:${tried.counter.key}`);
    const device = await accessOwnDevice(tx, token);
    const { user, stored, counter } = await findPin(tx, device, claim);
    await requireTriesLeft(tx, device, counter);
    if (matches && user && stored.hash === tried.stored?.hash) {
      await forgetWrongPins(tx, device, counter);
      return admitWithPin(tx, user, asker);
    }
    const named = { ...asker, name: `${device.name}, ${device.siteName}` };
    await recordFailure(tx, user?.id, named, { reason: user ? 'wrong PIN' : 'no PIN at this site' });
    return countWrongPin(tx, device, counter);
  });
}
