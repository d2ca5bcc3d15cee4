import { Button } from '@/components/ui';
import { usePinEntry } from '@/hooks/siteDevices/usePinEntry';
import { signOut } from '@/services/session/session';
import { digitsToResume, resumeWithPin } from '@/services/siteDevices/resume';
import { DevicePage } from './DevicePage';
import { PinPad } from './PinPad';

function ResumePad({ digits }: { digits: number }) {
  return <PinPad {...usePinEntry(digits, async (pin) => (resumeWithPin(pin) ? undefined : 'Wrong PIN.'))} />;
}

export function LockedPage() {
  const digits = digitsToResume();
  return (
    <DevicePage
      title="Locked"
      subtitle={
        digits
          ? 'There is no connection. If you were using this device, enter your PIN to carry on.'
          : 'Sign in again when there is a connection. Unsent work is safe.'
      }
      footer={<Button variant="secondary" label="Switch person" className="grow" onPress={() => void signOut()} />}
    >
      {!!digits && <ResumePad digits={digits} />}
    </DevicePage>
  );
}
