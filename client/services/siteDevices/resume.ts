import { MAX_WRONG_PINS, type SignedIn } from '@muster/contract';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomSecret } from '@/services/http/deviceIdentity';
import { beginSession, endSession } from '@/services/session/session';
import { storedValue } from '@/services/storage/storedValue';
import { resumeUse } from './idle';

/**
 * A whole hash would give the PIN or password to anyone who can read the device's storage. Twelve bits stop five
 * guesses at the lock almost as well, and still fit one in 4,096 of all candidates.
 */
const CHECK_HEX_DIGITS = 3;

/** `digits` is null for a password. */
const stored = storedValue<{ salt: string; check: string; digits: number | null; wrong: number }>('session:resume');

const checkOf = (salt: string, secret: string) =>
  bytesToHex(sha256(utf8ToBytes(salt + secret))).slice(0, CHECK_HEX_DIGITS);

function lockWith(secret: string, digits: number | null): void {
  const salt = randomSecret();
  stored.write({ salt, check: checkOf(salt, secret), digits, wrong: 0 });
}

export const lockWithPassword = (password: string) => lockWith(password, null);

export async function beginPinSession(signedIn: SignedIn, pin: string): Promise<void> {
  await beginSession(signedIn);
  lockWith(pin, pin.length);
}

/** Null if this sign-in was made with a password, and undefined if nothing was typed for it, as with a passkey. */
export const digitsToResume = () => stored.read()?.digits;

/** Unlocks the screen without a network, and says whether it did. Too many wrong tries end the sign-in. */
export function resumeWith(secret: string): boolean {
  const lock = stored.read();
  if (!lock) return false;
  const wrong = checkOf(lock.salt, secret) === lock.check ? 0 : lock.wrong + 1;
  stored.write({ ...lock, wrong });
  if (wrong === 0) resumeUse();
  if (wrong >= MAX_WRONG_PINS) endSession();
  return wrong === 0;
}
