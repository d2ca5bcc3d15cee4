import { authRoutes, SECOND } from '@muster/contract';
import { randomSecret, TAB } from '@/services/http/deviceIdentity';
import { ApiError } from '@/services/http/errors';
import { aloneAmongTabs, clearTabStore, isSharedComputer, onChangeInOtherTab } from '@/services/storage/deviceStore';
import { markWiped, storedKeys, storedValue } from '@/services/storage/storedValue';
import { useSession } from '@/stores/session';
import { beginSession, leaveSession, requestTokens } from './session';

const RETRY_MS = 3 * SECOND;

/** A random name for the browser's one sign-in, by which its tabs learn that it has begun or ended. */
const sharedSignIn = storedValue<string>('device:sharedSignIn');
/** The one that this tab shows, or is asking about. */
let followed: string | undefined;

const currentSignIn = () => (isSharedComputer() ? sharedSignIn.read() : undefined);

function dropSignIn() {
  if (sharedSignIn.read() === followed) sharedSignIn.remove();
  followed = undefined;
  clearTabStore();
}

/** A browser restores a closed tab with its storage, so only the server can say whether the person is still here. */
async function resume(name: string) {
  const hasData = storedKeys('cache:').length > 0;
  const isWanted = () => followed === name && !useSession.getState().user;
  try {
    const signedIn = isWanted() && (await aloneAmongTabs('refresh', requestTokens));
    if (signedIn && isWanted()) await beginSession(signedIn);
  } catch (error) {
    if (!isWanted()) return;
    if (error instanceof ApiError && error.isTemporary) {
      useSession.setState({ endedBecause: 'The server cannot be reached. Muster keeps trying.' });
      setTimeout(() => resume(name), RETRY_MS);
    } else {
      dropSignIn();
      leaveSession(hasData ? 'signedOut' : undefined);
    }
  } finally {
    useSession.setState({ isResuming: false });
  }
}

function followOtherTabs() {
  const current = currentSignIn();
  if (current === followed) return;
  if (followed) {
    dropSignIn();
    markWiped(true);
    leaveSession('signedOut');
  }
  followed = current;
  if (current) void resume(current);
}

/** `pagehide` does not fire when the camera opens or the tab goes to the background. */
function reportClosing({ persisted }: PageTransitionEvent) {
  if (!isSharedComputer()) return;
  const body = new Blob([JSON.stringify({ tab: TAB })], { type: 'application/json' });
  navigator.sendBeacon(authRoutes.closeTab.path, body);
  if (!persisted) return;
  // The Back button would bring this page back as it is.
  document.body.style.display = 'none';
  window.addEventListener('pageshow', () => window.location.reload());
}

/** Gives a shared computer one sign-in for all its tabs, which ends when the last of them closes. */
export function followSharedSignIn(): void {
  if (currentSignIn()) useSession.setState({ isResuming: true });
  else clearTabStore();
  followOtherTabs();
  onChangeInOtherTab(followOtherTabs);
  window.addEventListener('pagehide', reportClosing);
  useSession.subscribe(({ user }, before) => {
    if (user && !followed && isSharedComputer()) sharedSignIn.write((followed = randomSecret()));
    if (!user && before.user && followed) dropSignIn();
  });
}
