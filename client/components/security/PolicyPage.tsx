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
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { useSavePolicy } from '@/hooks/security/useSavePolicy';
import { useSignInPolicy } from '@/hooks/security/useSignInPolicy';
import { useSignOutEveryone } from '@/hooks/security/useSignOutEveryone';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const EFFECTS = {
  optional: 'Anyone may add a passkey or an authenticator app. Nobody has to.',
  admins: 'Directory admins and the helpdesk need a passkey or an authenticator app.',
  everyone: 'Everyone needs a passkey or an authenticator app.',
};

function PolicyForm({ policy }: { policy: SignInPolicy }) {
  const form = useSavePolicy(policy);
  useLeaveGuard(form.isDirty);
  const signOutEveryone = useSignOutEveryone();
  const canCarryPasskeys = useOrganisation().data?.passkeys !== null;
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
      {canCarryPasskeys ? (
        <SwitchRow
          label="Admins need a passkey"
          detail="For directory admins and the helpdesk. A passkey cannot be phished, so a code from an app no longer stands in for it."
          checked={form.values.adminsNeedPasskey}
          onChange={(adminsNeedPasskey) => form.set({ adminsNeedPasskey })}
        />
      ) : (
        <Notice
          variant="info"
          text="Passkeys are off, because MUSTER_PUBLIC_URL is not an https address with a host name."
        />
      )}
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
      <SectionLabel className="pt-4">Site devices</SectionLabel>
      <TextField
        label="Idle minutes before a switch of person"
        inputMode="numeric"
        {...form.field('siteDeviceIdleMinutes')}
      />
      <SwitchRow
        label="PINs for work accounts"
        detail="Staff who sign in with LDAP or single sign-on may set a PIN. It works without asking the directory."
        checked={form.values.linkedStaffPins}
        onChange={(linkedStaffPins) => form.set({ linkedStaffPins })}
      />
      <SwitchRow
        label="Site leads can help"
        detail="They can unlock, and issue slips and badges for, their own people who have no address, work account, second factor, role or reports."
        checked={form.values.leadsCanHelp}
        onChange={(leadsCanHelp) => form.set({ leadsCanHelp })}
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
