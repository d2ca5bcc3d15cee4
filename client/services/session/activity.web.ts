import { MINUTE, SECOND, SHARED_COMPUTER_IDLE_MS } from '@muster/contract';
import { isSharedComputer } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';
import { currentAccessToken, obtainAccessToken, signOut } from './session';

const SIGNS_OF_USE = ['pointerdown', 'keydown', 'wheel'];
const CHECK_MS = 5 * SECOND;

/** Use of any tab keeps a shared computer's sign-in. */
const usedInAnyTab = storedValue<number>('device:usedAt');

/** Returns how to stop. */
export function onSignsOfUse(listener: () => void): () => void {
  SIGNS_OF_USE.forEach((event) => window.addEventListener(event, listener, { capture: true, passive: true }));
  return () => SIGNS_OF_USE.forEach((event) => window.removeEventListener(event, listener, { capture: true }));
}

/** Tells the server of use that makes no request, such as chatting, and signs an idle shared computer out. */
export function watchActivity(): () => void {
  const isShared = isSharedComputer();
  let usedAt = Date.now();
  let reportedAt = usedAt;
  if (isShared) usedInAnyTab.write(usedAt);

  function hasIdledOut() {
    const isOver = isShared && Date.now() - (usedInAnyTab.read() ?? usedAt) >= SHARED_COMPUTER_IDLE_MS;
    if (isOver) void signOut('idle');
    return isOver;
  }

  function onUse() {
    if (Date.now() - usedAt < CHECK_MS || hasIdledOut()) return;
    usedAt = Date.now();
    if (isShared) usedInAnyTab.write(usedAt);
    if (usedAt - reportedAt < (isShared ? 1 : 10) * MINUTE) return;
    reportedAt = usedAt;
    obtainAccessToken(currentAccessToken()).catch(() => {});
  }

  const timer = setInterval(hasIdledOut, CHECK_MS);
  const stopListening = onSignsOfUse(onUse);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
