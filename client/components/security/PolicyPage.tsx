import type { SignInPolicy } from '@muster/contract';
import {
  Button,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  Segmented,
  Text,
  TextField,
} from '@/components/ui';
import { useSavePolicy } from '@/hooks/security/useSavePolicy';
import { useSignInPolicy } from '@/hooks/security/useSignInPolicy';
import { useSignOutEveryone } from '@/hooks/security/useSignOutEveryone';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const EFFECTS = {
  optional: 'Anyone may add an authenticator app. Nobody has to.',
  admins: 'Directory admins and the helpdesk need an authenticator app.',
  everyone: 'Everyone needs an authenticator app.',
};

function PolicyForm({ policy }: { policy: SignInPolicy }) {
  const form = useSavePolicy(policy);
  useLeaveGuard(form.isDirty);
  const signOutEveryone = useSignOutEveryone();
  const { secondFactor } = form.values;
  const idleDays = Number(form.values.idleHours) / 24;
  return (
    <ScrollBody>
      <SectionLabel>Second factor</SectionLabel>
      <Segmented
        label="Who needs a second factor"
        options={{ optional: 'Optional', admins: 'Admins', everyone: 'Everyone' }}
        value={secondFactor}
        onChange={(secondFactor) => form.set({ secondFactor })}
      />
      <Text tone="muted">
        {EFFECTS[secondFactor]}
        {secondFactor !== 'optional' && ' Those without one sign in again within 15 minutes, and add it then.'}
      </Text>
      <SectionLabel className="pt-4">How long a sign-in lasts</SectionLabel>
      <TextField
        label="Hours without use"
        inputMode="numeric"
        hint={
          idleDays >= 2
            ? `${Number.isInteger(idleDays) ? 'That is' : 'About'} ${Math.round(idleDays)} days.`
            : undefined
        }
        {...form.field('idleHours')}
      />
      <TextField
        label="Days in all"
        inputMode="numeric"
        hint="Then even a device in daily use signs in again."
        {...form.field('totalDays')}
      />
      <Notice text={form.problem} />
      <Button label="Save policy" loading={form.isPending} onPress={form.submit} />
      <SectionLabel className="pt-4">After an incident</SectionLabel>
      <Button
        variant="dangerOutline"
        label="Sign everyone out"
        loading={signOutEveryone.isPending}
        onPress={signOutEveryone.run}
      />
    </ScrollBody>
  );
}

export function PolicyPage() {
  return (
    <Screen header={<PageHeader title="Sign-in policy" back="/admin" besideList />}>
      <Loaded query={useSignInPolicy()}>{(policy) => <PolicyForm policy={policy} />}</Loaded>
    </Screen>
  );
}
