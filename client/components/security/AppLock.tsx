import { useEffect, useState } from 'react';
import { AppState, Modal } from 'react-native';
import { EntryPage } from '@/components/onboarding/EntryPage';
import { signOutWithWarning } from '@/components/settings/signOutWithWarning';
import { Button, SectionLabel, SwitchRow } from '@/components/ui';
import { hasScreenLock, proveOwner } from '@/services/session/biometrics';
import { storedValue } from '@/services/storage/storedValue';
import { PaletteScope } from '@/theme';

const storedChoice = storedValue<boolean>('session:appLock');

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

/** Covers the app from its start, and from when it goes to the background, until the phone's owner is back. */
export function AppLock() {
  const [isLocked, setLocked] = useState(() => storedChoice.read() ?? false);
  const [isInFront, setInFront] = useState(true);
  const unlock = () => proveOwner().then((isOwner) => isOwner && setLocked(false));

  useEffect(() => {
    // The system's own prompt makes the app `inactive`, which must not count as leaving it.
    const watcher = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') setInFront(state === 'active');
      if (state === 'background' && storedChoice.read()) setLocked(true);
    });
    return () => watcher.remove();
  }, []);
  useEffect(() => {
    if (isLocked && isInFront) void unlock();
  }, [isLocked, isInFront]);

  if (!isLocked) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent>
      <PaletteScope>
        <EntryPage icon="fingerprint" title="Muster is locked">
          <Button label="Unlock" onPress={unlock} />
          <Button kind="plain" label="Sign out" onPress={signOutWithWarning} />
        </EntryPage>
      </PaletteScope>
    </Modal>
  );
}
