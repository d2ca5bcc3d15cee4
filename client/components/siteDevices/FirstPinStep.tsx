import { MINUTE } from '@muster/contract';
import { NewPinFields } from '@/components/security/PinCard';
import { Button, Notice, TextField } from '@/components/ui';
import { useFirstPin } from '@/hooks/siteDevices/useFirstPin';
import { useGivesUp } from '@/hooks/useGivesUp';
import { DevicePage } from './DevicePage';

/** A shared device must not offer to save or suggest what is typed here. */
const UNREMEMBERED = { autoComplete: 'off', autoCapitalize: 'none', autoCorrect: false } as const;

export function FirstPinStep({ onCancel }: { onCancel(): void }) {
  const form = useFirstPin();
  useGivesUp(2 * MINUTE, form.values, onCancel);
  return (
    <DevicePage title="Choose your PIN" subtitle="Your slip works once. After that, the PIN is all that you need here.">
      <TextField autoFocus label="Username" {...UNREMEMBERED} {...form.field('username')} />
      <TextField label="Temporary password" hint="As on your slip." {...UNREMEMBERED} {...form.field('password')} />
      <NewPinFields form={form} />
      <Notice text={form.problem} />
      <Button label="Save PIN and sign in" loading={form.isPending} onPress={form.submit} />
      <Button variant="ghost" label="Back" onPress={onCancel} />
    </DevicePage>
  );
}
