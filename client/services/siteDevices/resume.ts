import { MAX_WRONG_PINS, type SignedIn } from '@muster/contract';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomSecret } from '@/services/http/deviceIdentity';
import { beginSession, endSession } from '@/services/session/session';
import { storedValue } from '@/services/storage/storedValue';
import { resumeUse } from './idle';

/**
 * A whole hash of six digits would give the PIN to anyone who can read the device's storage. Twelve bits stop five
 * guesses at the lock almost as well, and still fit hundreds of PINs.
 */
const CHECK_HEX_DIGITS = 3;

const stored = storedValue<{ salt: string; check: string; digits: number; wrong: number }>('session:resume');

const checkOf = (salt: string, pin: string) => bytesToHex(sha256(utf8ToBytes(salt + pin))).slice(0, CHECK_HEX_DIGITS);

export async function beginPinSession(signedIn: SignedIn, pin: string): Promise<void> {
  await beginSession(signedIn);
  const salt = randomSecret();
  stored.write({ salt, check: checkOf(salt, pin), digits: pin.length, wrong: 0 });
}

/** Undefined if this sign-in was not made with a PIN. */
export const digitsToResume = () => stored.read()?.digits;

/** Unlocks the screen without a network, and says whether it did. Too many wrong PINs end the sign-in. */
export function resumeWithPin(pin: string): boolean {
  const lock = stored.read();
  if (!lock) return false;
  const wrong = checkOf(lock.salt, pin) === lock.check ? 0 : lock.wrong + 1;
  stored.write({ ...lock, wrong });
  if (wrong === 0) resumeUse();
  if (wrong >= MAX_WRONG_PINS) endSession();
  return wrong === 0;
}
