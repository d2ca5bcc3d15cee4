import { useEffect, useState, type ReactNode } from 'react';
import { AppState, Keyboard, Modal, Platform } from 'react-native';
import { unsentWarning } from '@/components/shell/signOutWithWarning';
import { Button, Notice, SectionLabel, SwitchRow } from '@/components/ui';
import { TopLayer } from '@/components/ui/TopLayer';
import { hasScreenLock, proveOwner } from '@/services/session/biometrics';
import { signOut } from '@/services/session/session';
import { storedValue } from '@/services/storage/storedValue';
import { forgetSystemScreens, isBehindSystemScreen } from '@/services/systemScreen';
import { PaletteScope } from '@/theme';
import { EntryPage } from './EntryPage';

const storedChoice = storedValue<boolean>('session:appLock');
/** A picker does not lock the app, but the person may have left from there. */
const SYSTEM_SCREEN_LIMIT_MS = 120_000;

export function AppLockSwitch() {
  const [isAvailable, setAvailable] = useState(false);
  const [isOn, setOn] = useState(() => storedChoice.read() ?? false);
  useEffect(() => void hasScreenLock().then(setAvailable), []);
  async function choose(checked: boolean) {
    if (!(await proveOwner())) return;
    storedChoice.write(checked);
    setOn(checked);
  }
  if (!isAvailable) return null;
  return (
    <>
      <SectionLabel>This phone</SectionLabel>
      <SwitchRow
        label="Lock Muster"
        detail="Asks for your face, fingerprint or passcode whenever you come back."
        checked={isOn}
        onChange={choose}
      />
    </>
  );
}

/** iOS does not show a `Modal` while another is open, so a sheet that was left open would keep the lock away. */
function AboveEverything({ children }: { children: ReactNode }) {
  const content = <PaletteScope>{children}</PaletteScope>;
  return Platform.OS === 'ios' ? (
    <TopLayer modal>{content}</TopLayer>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent>
      {content}
    </Modal>
  );
}

/** The warning is in the page, since a dialog would open beneath it. */
function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const [warning, setWarning] = useState<string | null>(null);
  function leave() {
    const unsent = unsentWarning();
    if (unsent && !warning) setWarning(unsent);
    else void signOut();
  }
  return (
    <EntryPage icon="fingerprint" title="Muster is locked">
      <Button label="Unlock" onPress={onUnlock} />
      <Notice text={warning} />
      <Button
        variant={warning ? 'dangerOutline' : 'ghost'}
        label={warning ? 'Sign out anyway' : 'Sign out'}
        onPress={leave}
      />
    </EntryPage>
  );
}

/** Covers the app from its start, and from when it goes to the background, until the phone's owner is back. */
export function AppLock() {
  const [isLocked, setLocked] = useState(() => storedChoice.read() ?? false);
  const [isInFront, setInFront] = useState(true);
  const [isInSwitcher, setInSwitcher] = useState(false);
  const unlock = () => proveOwner().then((isOwner) => isOwner && setLocked(false));

  useEffect(() => {
    let behindSystemScreenAt: number | undefined;
    // `inactive` is the app switcher, which takes a picture, but also any prompt of the system's: it hides without locking.
    const watcher = AppState.addEventListener('change', (state) => {
      const isOn = storedChoice.read() ?? false;
      setInSwitcher(isOn && state === 'inactive');
      const isExcused = state === 'background' && isBehindSystemScreen();
      // Android's passcode prompt is such a screen too, and coming back from it must not ask again.
      if (state !== 'inactive' && !isExcused) setInFront(state === 'active');
      const wasAwayLong =
        state === 'active' && Date.now() - (behindSystemScreenAt ?? Infinity) > SYSTEM_SCREEN_LIMIT_MS;
      behindSystemScreenAt = isExcused ? Date.now() : undefined;
      if (isOn && ((state === 'background' && !isExcused) || wasAwayLong)) setLocked(true);
    });
    return () => {
      watcher.remove();
      forgetSystemScreens();
    };
  }, []);
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    if (isInFront) void unlock();
  }, [isLocked, isInFront]);

  if (!isLocked && !isInSwitcher) return null;
  return (
    <AboveEverything>{isLocked ? <LockScreen onUnlock={unlock} /> : <EntryPage title="Muster" />}</AboveEverything>
  );
}
