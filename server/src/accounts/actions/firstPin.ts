import { signInNameOf } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, isProtected, type UserRow } from '../../directory';
import { forbidden, notSignedIn, type ApiError, type Context, type Tx } from '../../platform';
import { isActive, userRef } from '../access';
import { passwordCounters, settleAttempt } from '../failures';
import { passwordOf } from '../methods/password';
import { hashNewPin } from '../methods/pin';
import { secondFactorsOf } from '../methods/secondFactors';
import { tryPassword } from '../methods/tryPassword';
import type { Device } from '../sessions/devices';
import { dropPendingAccess } from './credentials';
import { savePin } from './pins';
import { admitWithPin, explainInactive, lapsedPassword, recordFailure } from './signIn';

const wrongSlip = () =>
  notSignedIn('Wrong username or temporary password. If you have already chosen a PIN, use it.', 'wrongCredentials');

async function reasonToRefuse(tx: Tx, user: UserRow): Promise<ApiError | undefined> {
  if (!isActive(tx, user)) return explainInactive(tx, user);
  const { temporaryUntil } = (await passwordOf(tx, user.id))!;
  if (temporaryUntil !== null && temporaryUntil <= tx.now()) return lapsedPassword();
  // A slip alone must not pass a second factor, and a lead or a role holder needs a password for their powers.
  if (temporaryUntil === null || (await secondFactorsOf(tx, user)).isOn || (await isProtected(tx, user))) {
    return forbidden('Sign in with your password, then set a PIN under Settings → Security.', 'passwordFirst');
  }
}

interface Slip {
  username: string;
  password: string;
  pin: string;
}

/** Trades a temporary password for a PIN. `named` is the person of the device's site whom the username names. */
export async function spendSlipOnPin(ctx: Context, named: UserRow | undefined, slip: Slip, device: Device) {
  const found = named?.signInMethod === 'password' ? named : undefined;
  const counters = await passwordCounters(ctx, found ? signInNameOf(found) : slip.username, found?.id ?? null, device);
  const passed = await tryPassword(ctx, { user: found, password: slip.password, counters }, async (tx, isRight) => {
    const error = await settleAttempt(tx, counters, isRight ? null : wrongSlip());
    if (error) await recordFailure(tx, found?.id, device, { reason: 'wrong slip' });
    return error ?? (await passwordOf(tx, found!.id))!.hash;
  });
  if (typeof passed !== 'string') return passed;

  // Only now, since a refusal of the PIN says something about the person.
  const pin = await hashNewPin(ctx, found!, slip.pin);
  return ctx.write(async (tx) => {
    const user = await accessPerson(tx, found!.id);
    if (user.siteId !== found!.siteId || (await passwordOf(tx, user.id))?.hash !== passed) return wrongSlip();
    const refusal = await reasonToRefuse(tx, user);
    if (refusal) return refusal;
    await tx.db.deleteFrom('passwords').where('userId', '=', user.id).execute();
    await dropPendingAccess(tx, [user.id]);
    await recordAudit(tx, { action: 'credentials.slipSpent', actor: userRef(user.id), subjectId: user.id });
    await savePin(tx, user, pin);
    return admitWithPin(tx, user, device);
  });
}
