import { MINUTE, SECOND, SHARED_COMPUTER_IDLE_MS } from '@muster/contract';
import { isSharedComputer } from '@/services/storage/deviceStore';
import { currentAccessToken, obtainAccessToken, signOut } from './session';

const SIGNS_OF_USE = ['pointerdown', 'keydown', 'wheel'];

/** Tells the server of use that makes no request, such as chatting, and signs an idle shared computer out. */
export function watchActivity(): () => void {
  const isShared = isSharedComputer();
  let usedAt = Date.now();
  let reportedAt = usedAt;

  function hasIdledOut() {
    const isOver = isShared && Date.now() - usedAt >= SHARED_COMPUTER_IDLE_MS;
    if (isOver) void signOut('idle');
    return isOver;
  }

  function onUse() {
    if (hasIdledOut()) return;
    usedAt = Date.now();
    if (usedAt - reportedAt < (isShared ? 1 : 10) * MINUTE) return;
    reportedAt = usedAt;
    obtainAccessToken(currentAccessToken()).catch(() => {});
  }

  const timer = setInterval(hasIdledOut, 5 * SECOND);
  SIGNS_OF_USE.forEach((event) => window.addEventListener(event, onUse, { capture: true, passive: true }));
  return () => {
    clearInterval(timer);
    SIGNS_OF_USE.forEach((event) => window.removeEventListener(event, onUse, { capture: true }));
  };
}
