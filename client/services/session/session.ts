import { authRoutes, type SignedIn } from '@muster/contract';
import { ApiError } from '@/services/http/errors';
import { request } from '@/services/http/request';
import { aloneAmongTabs, isSharedComputer, onChangeInOtherTab } from '@/services/storage/deviceStore';
import { markWiped, removeStored, storedValue } from '@/services/storage/storedValue';
import { storedUser, useSession } from '@/stores/session';
import { storedLastUse, storedSiteSignIn } from '@/stores/siteDevice';
import { disarmCookies } from './cookies';
import { forgetDeviceKey, keptSecret } from '@/services/http/deviceIdentity';
import { CLIENT_KIND, keepRefreshToken, readRefreshToken } from './refreshToken';

const ENDING_MESSAGES: Record<string, string | undefined> = {
  disabled: 'This account is disabled. Ask your administrator.',
  accessEnded: 'Your access has ended. Your sponsor can extend it, unless an administrator revoked it.',
  sessionExpired: 'Your sign-in has expired. Sign in again.',
  idle: 'You were signed out because this computer was left unused.',
  signedOut: 'You were signed out. Sign in again.',
};

/** Whose data is on this device. It outlasts an expired sign-in, so that the same person gets their outbox back. */
const storedOwner = storedValue<string>('session:owner');

/** Names a refresh until its answer arrives, so that asking again after a lost answer is not taken for theft. */
const ATTEMPT_KEY = 'session:refreshAttempt';

const OUTLASTS_EXPIRY = /^(outbox|draft):|^session:(owner|appLock)$/;
/** On a site device, for the moment that sealing takes. None of it can read anything from the server. */
const WAITS_TO_BE_SEALED = /^(outbox|draft|session:upload):|^session:(owner|siteSignIn)$/;

let sealLeftWork = async (_signInId: string) => {};
/** Sealing needs the outbox, which is a higher layer. */
export const sealLeftWorkWith = (seal: typeof sealLeftWork) => void (sealLeftWork = seal);

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;

export const isPersonal = (key: string) => !key.startsWith('device:');

export const currentAccessToken = () => accessToken;

export async function beginSession({ user, siteSignIn, ...tokens }: SignedIn): Promise<void> {
  const earlier = storedSiteSignIn.read();
  const isNew = earlier?.id !== siteSignIn?.id;
  if (earlier && isNew) {
    leaveSession();
    await sealLeftWork(earlier.id);
  }
  await keepRefreshToken(tokens.refreshToken);
  if (storedOwner.read() !== user.id) {
    useSession.setState({ user: null });
    removeStored(isPersonal);
  }
  markWiped(false);
  storedValue(ATTEMPT_KEY).remove();
  accessToken = tokens.accessToken;
  storedOwner.write(user.id);
  storedUser.write(user);
  if (siteSignIn && isNew) {
    storedLastUse.write(Date.now());
    storedSiteSignIn.write(siteSignIn);
  }
  useSession.setState({ user, endedBecause: null });
}

/** Shows the sign-in screen, and leaves what is stored alone. */
export function leaveSession(code?: string): void {
  accessToken = undefined;
  useSession.setState({ user: null, endedBecause: (code && ENDING_MESSAGES[code]) ?? null });
}

/** Whatever ends a sign-in on a site device, its unsent work is sealed rather than lost. */
function leaveSiteDevice(signInId: string): void {
  removeStored((key) => isPersonal(key) && !WAITS_TO_BE_SEALED.test(key));
  markWiped(true);
  disarmCookies();
  void keepRefreshToken(undefined);
  // If it fails, the next sign-in tries again, and waits for it.
  sealLeftWork(signInId).catch(() => {});
}

/** Forgets the sign-in on this device. `code` is the server's reason, if it was the one to end it. */
export function endSession(code?: string): void {
  const { user } = useSession.getState();
  if (!user) return;
  leaveSession(code === 'disabled' && user.isExternal ? 'accessEnded' : code);
  const siteSignIn = storedSiteSignIn.read();
  if (siteSignIn) return leaveSiteDevice(siteSignIn.id);
  const keepsUnsentWork = code === 'sessionExpired' && !isSharedComputer();
  removeStored((key) => isPersonal(key) && !(keepsUnsentWork && OUTLASTS_EXPIRY.test(key)));
  markWiped(!keepsUnsentWork);
  void keepRefreshToken(undefined);
}

export function endSessionIfRefused(error: unknown): void {
  if (error instanceof ApiError && error.code in ENDING_MESSAGES) endSession(error.code);
}

/** Says later whether whoever is signed in now still is, since an answer can arrive after the next person has. */
export function watchPerson(): () => boolean {
  const id = useSession.getState().user?.id;
  return () => useSession.getState().user?.id === id;
}

export const requestTokens = async () =>
  request(authRoutes.refresh, { body: { refreshToken: await readRefreshToken(), attempt: keptSecret(ATTEMPT_KEY) } });

async function refresh(): Promise<string> {
  const isSamePerson = watchPerson();
  try {
    const signedIn = await requestTokens();
    // A sign-out during the request stands.
    if (useSession.getState().user && isSamePerson()) await beginSession(signedIn);
    return signedIn.accessToken;
  } catch (error) {
    if (isSamePerson()) endSessionIfRefused(error);
    throw error;
  } finally {
    refreshing = undefined;
  }
}

/** The current access token, or a new one if there is none or the server has just turned down `rejected`. */
export async function obtainAccessToken(rejected?: string): Promise<string> {
  return accessToken && accessToken !== rejected ? accessToken : (refreshing ??= aloneAmongTabs('refresh', refresh));
}

export async function signOut(reason?: 'idle'): Promise<void> {
  // A site device tells the server when it hands in the person's work, which also works after a time offline.
  if (storedSiteSignIn.read()) return endSession();
  const refreshToken = await readRefreshToken();
  endSession(reason);
  await request(authRoutes.logout, { body: { refreshToken } }).catch(() => {
    // Only the server can remove a browser's cookie. Without the key it opens nothing, and the server lets it expire.
    if (CLIENT_KIND === 'web' && !useSession.getState().user) forgetDeviceKey();
  });
}

onChangeInOtherTab(() => {
  if (isSharedComputer()) return;
  const user = storedUser.read() ?? null;
  if (user?.id === useSession.getState().user?.id) return;
  accessToken = undefined;
  markWiped(storedOwner.read() === undefined);
  useSession.setState({ user });
});
