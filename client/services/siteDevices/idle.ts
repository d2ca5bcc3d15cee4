import { MINUTE, SECOND } from '@muster/contract';
import { AppState } from 'react-native';
import { currentAccessToken, endSession, obtainAccessToken } from '@/services/session/session';
import { hideToast } from '@/services/toast';
import { useCallStore } from '@/stores/call';
import { useConnection } from '@/stores/connection';
import { usePrompts } from '@/stores/prompts';
import { hasIdledOut, storedLastUse, storedSiteSignIn, useSiteDevice } from '@/stores/siteDevice';

const CHECK_MS = 2 * SECOND;
/** Use that makes no request, such as chatting, is reported this often, or the server would end the sign-in. */
const REPORT_MS = 10 * MINUTE;

let notedAt = 0;
let reportedAt = 0;

/** These are drawn above the screens, and can name the person's work. */
function clearOverlays(): void {
  hideToast();
  usePrompts.getState().open?.answer(false);
}

/** With a network the device goes to the next person. Without one nobody else could sign in, so it only locks. */
function followIdleness(): void {
  const isLocked = hasIdledOut();
  if (isLocked && useConnection.getState().state === 'online') return endSession();
  if (isLocked === useSiteDevice.getState().isLocked) return;
  if (isLocked) storedLastUse.write(0);
  clearOverlays();
  useSiteDevice.setState({ isLocked });
}

export function resumeUse(): void {
  storedLastUse.write(Date.now());
  followIdleness();
}

/** A touch that comes too late, as after the device has slept, does not count. */
export function noteUse(): void {
  if (Math.abs(Date.now() - notedAt) < CHECK_MS || !storedSiteSignIn.read()) return;
  notedAt = Date.now();
  if (hasIdledOut()) return followIdleness();
  storedLastUse.write(notedAt);
  if (notedAt - reportedAt < REPORT_MS) return;
  reportedAt = notedAt;
  obtainAccessToken(currentAccessToken()).catch(() => {});
}

/** Watches a sign-in on a site device. Returns how to stop. */
export function watchIdleness(): () => void {
  if (!useSiteDevice.getState().device) return () => {};
  reportedAt = Date.now();
  useSiteDevice.setState({ isLocked: hasIdledOut() });
  const check = () => (useCallStore.getState().call ? resumeUse() : followIdleness());
  const timer = setInterval(check, CHECK_MS);
  const appState = AppState.addEventListener('change', check);
  const stopFollowing = useConnection.subscribe(check);
  return () => {
    clearInterval(timer);
    appState.remove();
    stopFollowing();
    clearOverlays();
  };
}
