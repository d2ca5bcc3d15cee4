import { ROLES, type Account } from '@muster/contract';
import { useEffect } from 'react';
import { SponsorField } from '@/components/directory/SponsorField';
import { ROLE_WORDING } from '@/components/directory/roles';
import { Button, Checkbox, Notice, ScrollBody, SectionLabel, SwitchRow, TextField, View } from '@/components/ui';
import { useEditAccount } from '@/hooks/admin/useEditAccount';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { toast } from '@/services/toast';
import { ProfileFields } from './fields';

export function AccountEditor({ account, onSaved }: { account: Account; onSaved(): void }) {
  const form = useEditAccount(account);
  const { values, result } = form;
  useLeaveGuard(form.isDirty);
  useEffect(() => {
    if (!result) return;
    toast.done('Saved');
    onSaved();
  }, [result, onSaved]);

  return (
    <ScrollBody>
      {account.signInMethod === 'ldap' && (
        <Notice
          variant="info"
          text="This account is linked to the work directory, so a sync may replace these details."
        />
      )}
      <ProfileFields form={form} isStaff />
      <SwitchRow
        label="External"
        detail="A contractor or partner"
        checked={values.isExternal}
        onChange={(on) => form.set({ isExternal: on })}
      />
      {values.isExternal && (
        <>
          <TextField label="Company" {...form.field('company')} />
          <SponsorField value={values.sponsor} onChange={(person) => form.set({ sponsor: person })} />
        </>
      )}
      <View>
        <SectionLabel className="pb-1">Roles</SectionLabel>
        {ROLES.map((role) => (
          <Checkbox
            key={role}
            {...ROLE_WORDING[role]}
            checked={values.roles.includes(role)}
            onChange={(on) =>
              form.set({ roles: on ? [...values.roles, role] : values.roles.filter((other) => other !== role) })
            }
          />
        ))}
      </View>
      <Notice text={form.problem} />
      <Button label="Save" loading={form.isPending} onPress={form.submit} />
    </ScrollBody>
  );
}
