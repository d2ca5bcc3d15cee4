import { MINUTE } from '@muster/contract';
import { useState } from 'react';
import { Button, PasswordField } from '@/components/ui';
import { usePinEntry } from '@/hooks/siteDevices/usePinEntry';
import { useGivesUp } from '@/hooks/useGivesUp';
import { signOut } from '@/services/session/session';
import { digitsToResume, resumeWith } from '@/services/siteDevices/resume';
import { DevicePage } from './DevicePage';
import { PinPad } from './PinPad';

function ResumePad({ digits }: { digits: number }) {
  return <PinPad {...usePinEntry(digits, async (pin) => (resumeWith(pin) ? undefined : 'Wrong PIN.'))} />;
}

function ResumePassword() {
  const [password, setPassword] = useState('');
  const [problem, setProblem] = useState<string>();
  useGivesUp(MINUTE, password, () => setPassword(''));
  function unlock() {
    if (!password) return setProblem('Enter your password.');
    setPassword('');
    if (!resumeWith(password)) setProblem('Wrong password.');
  }
  return (
    <>
      <PasswordField
        label="Password"
        autoComplete="off"
        value={password}
        error={problem}
        onChangeText={(typed) => (setPassword(typed), setProblem(undefined))}
        onSubmitEditing={unlock}
      />
      <Button label="Unlock" onPress={unlock} />
    </>
  );
}

export function LockedPage() {
  const digits = digitsToResume();
  return (
    <DevicePage
      title="Locked"
      subtitle={
        digits === undefined
          ? 'Sign in again when there is a connection. Unsent work is safe.'
          : `There is no connection. If you were using this device, enter your ${digits ? 'PIN' : 'password'} to carry on.`
      }
      footer={<Button variant="secondary" label="Switch person" className="grow" onPress={() => void signOut()} />}
    >
      {digits === null ? <ResumePassword /> : digits && <ResumePad digits={digits} />}
    </DevicePage>
  );
}
