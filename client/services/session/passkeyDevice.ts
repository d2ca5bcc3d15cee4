import {
  authRoutes,
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreation,
  type PasskeyRequest,
  type RouteAnswer,
} from '@muster/contract';
import { Platform } from 'react-native';
import { ApiError } from '@/services/http/errors';
import { duringSystemScreen } from '@/services/systemScreen';

export type PasskeySupport = RouteAnswer<typeof authRoutes.organisation>['passkeys'];

/** Android's Credential Manager needs Android 9. */
const FIRST_ANDROID_API = 28;

export const USERNAME_AUTOFILL = 'username';

/** Why passkeys cannot be used here, if they cannot. */
export function passkeyObstacle(support: NonNullable<PasskeySupport>): string | null {
  if (Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API) return 'Passkeys need Android 9 or later.';
  if (Platform.OS === 'ios' ? support.ios : support.android) return null;
  return `This server is not set up for passkeys in the phone app. They work in a browser, at ${support.origin}.`;
}

/** By the words in react-native-passkeys' codes and messages, which differ between iOS and Android. */
const PROBLEMS: [RegExp, string][] = [
  [/cancel/i, 'No passkey was used.'],
  [/NoCredentials/, 'This phone has no passkey for Muster.'],
  [/biometric/i, 'Turn on Face ID or Touch ID to use passkeys.'],
  // iOS gives only a number for this.
  [/InvalidState|\b1006\b/, 'This phone already has a passkey for your account.'],
];

async function prompt<Answer>(ask: (library: typeof import('react-native-passkeys')) => Promise<Answer | null>) {
  try {
    return (await duringSystemScreen(async () => ask(await import('react-native-passkeys'))))!;
  } catch (error) {
    const { code, message } = error as { code?: string; message: string };
    const problem = PROBLEMS.find(([words]) => words.test(`${code} ${message}`))?.[1];
    const otherwise = 'This phone could not use a passkey. The app may not have been built for this server.';
    throw new ApiError({ code: 'passkeyNotUsed', message: problem ?? otherwise });
  }
}

export const createPasskey = (options: PasskeyCreation): Promise<PasskeyAttestation> =>
  prompt(({ create }) => create(options));

export const getPasskey = (options: PasskeyRequest): Promise<PasskeyAssertion> => prompt(({ get }) => get(options));

/** The library has no autofill, so phones have the button alone. */
export const offerPasskeyAutofill =
  (_options: () => Promise<PasskeyRequest>, _onChosen: (passkey: PasskeyAssertion) => void) => () => {};
