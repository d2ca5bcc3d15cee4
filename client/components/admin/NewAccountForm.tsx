import { shiftDay, TERM_DAYS } from '@muster/contract';
import { useState } from 'react';
import { DeliveryChoice } from '@/components/credentials/DeliveryChoice';
import { TemporaryPasswordCard } from '@/components/credentials/TemporaryPasswordCard';
import { SponsorField } from '@/components/directory/SponsorField';
import {
  Button,
  DateField,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  Text,
  TextField,
} from '@/components/ui';
import { useCreateAccount } from '@/hooks/admin/useCreateAccount';
import type { Delivery } from '@/hooks/credentials/useIssueInBulk';
import { useCanMail } from '@/hooks/security/useOrganisation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/hooks/useOpen';
import { dayOf } from '@/utils/dates';
import { ProfileFields } from './fields';

function AccountEntry({ onAnother }: { onAnother(): void }) {
  const [delivery, setDelivery] = useState<Delivery>('invitation');
  const prefersInvitation = useCanMail() && delivery === 'invitation';
  const usualEnd = shiftDay(dayOf(useNow()), TERM_DAYS);
  const form = useCreateAccount(prefersInvitation, usualEnd);
  useLeaveGuard(form.isDirty);
  const { values, errors, result } = form;
  const hasAddress = values.email.trim() !== '';

  if (result) {
    const { email } = result.user;
    return (
      <ScrollBody>
        {'temporaryPassword' in result ? (
          <TemporaryPasswordCard person={result.user} password={result.temporaryPassword as string} />
        ) : (
          <Notice variant="success" text={`An invitation is on its way to ${email}.`} />
        )}
        <Button label="Done" onPress={() => goBack('/admin/people')} />
        <Button variant="ghost" label="Add another person" onPress={onAnother} />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <ProfileFields form={form} isStaff={!values.isExternal} />
      <SwitchRow
        label="External"
        detail="A contractor or partner"
        checked={values.isExternal}
        onChange={(isExternal) => form.set({ isExternal })}
      />
      {values.isExternal && (
        <>
          <TextField label="Company" {...form.field('company')} />
          <SponsorField
            value={values.sponsorId}
            error={errors.sponsorId}
            onChange={(sponsorId) => form.set({ sponsorId })}
          />
          <DateField
            label="End date"
            shortcuts={{ '30 days': 30, '90 days': TERM_DAYS, 'A year': 365 }}
            value={values.expiresAt}
            error={errors.expiresAt}
            onChange={(day) => form.set({ expiresAt: day ?? usualEnd })}
          />
        </>
      )}
      <SectionLabel>First sign-in</SectionLabel>
      {hasAddress ? (
        <DeliveryChoice value={delivery} onChange={setDelivery} />
      ) : (
        <Text tone="muted">Someone without an e-mail address gets a temporary password.</Text>
      )}
      <Notice text={form.problem} />
      <Button
        label={prefersInvitation && hasAddress ? 'Create and invite' : 'Create and issue password'}
        loading={form.isPending}
        onPress={form.submit}
      />
    </ScrollBody>
  );
}

export function NewAccountForm() {
  const [entry, setEntry] = useState(0);
  return (
    <Screen header={<PageHeader title="Add person" back="/admin/people" />}>
      <AccountEntry key={entry} onAnother={() => setEntry(entry + 1)} />
    </Screen>
  );
}
