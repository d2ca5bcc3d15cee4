import {
  MINUTE,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreation,
  type PasskeyRequest,
} from '@muster/contract';
import { ApiError } from '@/services/http/errors';
import type { PasskeySupport } from './passkeyDevice';

/** Well within a challenge's lifetime. */
const RENEW_MS = 10 * MINUTE;

export const USERNAME_AUTOFILL = 'username webauthn';

const library = () => import('@simplewebauthn/browser');

export function passkeyObstacle({ origin }: NonNullable<PasskeySupport>): string | null {
  if (window.location.origin !== origin) return `Passkeys work only when Muster is opened at ${origin}.`;
  return 'PublicKeyCredential' in window ? null : 'This browser does not support passkeys.';
}

/** A browser gives the same error whether the person cancelled or had no passkey. */
function explain({ name }: Error): never {
  const message =
    name === 'InvalidStateError' ? 'This device already has a passkey for your account.' : 'No passkey was used.';
  throw new ApiError({ code: 'passkeyNotUsed', message });
}

export const createPasskey = async (optionsJSON: PasskeyCreation): Promise<PasskeyAttestation> =>
  (await library()).startRegistration({ optionsJSON }).catch(explain);

export const getPasskey = async (optionsJSON: PasskeyRequest): Promise<PasskeyAssertion> =>
  (await library()).startAuthentication({ optionsJSON }).catch(explain);

/** Lets the browser suggest passkeys at the name field. Returns how to stop. */
export function offerPasskeyAutofill(
  options: () => Promise<PasskeyRequest>,
  onChosen: (passkey: PasskeyAssertion) => void,
) {
  let isStopped = false;
  let cancel = () => {};
  async function offer() {
    const { browserSupportsWebAuthnAutofill, startAuthentication, WebAuthnAbortService } = await library();
    const optionsJSON = (await browserSupportsWebAuthnAutofill()) && (await options());
    if (!optionsJSON || isStopped) return;
    cancel = () => WebAuthnAbortService.cancelCeremony();
    onChosen(await startAuthentication({ optionsJSON, useBrowserAutofill: true }));
  }
  // Nobody asked for this, so its failure is not shown. The button reports its own.
  const offerQuietly = () => void offer().catch(() => {});
  const timer = setInterval(offerQuietly, RENEW_MS);
  offerQuietly();
  return () => {
    isStopped = true;
    clearInterval(timer);
    cancel();
  };
}
