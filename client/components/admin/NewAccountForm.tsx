import { accountAdminRoutes, instantSchema, TERM_DAYS, textSchema, type PersonRef } from '@muster/contract';
import { useState } from 'react';
import { DeliveryChoice } from '@/components/credentials/DeliveryChoice';
import { TemporaryPasswordCard } from '@/components/credentials/TemporaryPasswordCard';
import { SponsorField } from '@/components/directory/SponsorField';
import { EmailField } from '@/components/security/fields';
import {
  Button,
  DateField,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { useCreateAccount } from '@/hooks/admin/useCreateAccount';
import type { Delivery } from '@/hooks/credentials/useIssueInBulk';
import { useCanMail } from '@/hooks/security/useOrganisation';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useNewId } from '@/hooks/useNewId';
import { useNow } from '@/hooks/useNow';
import { goBack } from '@/hooks/useOpen';
import { addDays, dayOf, endOfDay } from '@/utils/dates';
import { DepartmentField, EmployeeIdField } from './fields';

const newAccountSchema = accountAdminRoutes.create.body.extend({
  company: textSchema(1, 120).optional(),
  expiresAt: instantSchema.refine((end) => Date.parse(end) > Date.now(), 'Choose today or a later day').optional(),
});

function AccountEntry({ onAnother }: { onAnother(): void }) {
  const [delivery, setDelivery] = useState<Delivery>('invitation');
  const invites = useCanMail() && delivery === 'invitation';
  const usualEnd = addDays(dayOf(useNow()), TERM_DAYS);
  const form = useForm({
    initial: {
      ...{ id: useNewId(), name: '', email: '', title: '', department: '', employeeId: '' },
      ...{ isExternal: false, company: '', sponsorId: useMe() as PersonRef, expiresAt: usualEnd },
    },
    schema: newAccountSchema,
    toInput: ({ company, sponsorId, expiresAt, employeeId, ...person }) =>
      person.isExternal
        ? { ...person, company, sponsorId: sponsorId.id, expiresAt: endOfDay(expiresAt) }
        : { ...person, employeeId },
    onSubmit: useCreateAccount(invites),
  });
  useLeaveGuard(form.isDirty);
  const { values, errors, result } = form;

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
      <TextField label="Name" {...form.field('name')} />
      <EmailField autoComplete="off" {...form.field('email')} />
      <TextField label="Job title" {...form.field('title')} />
      <DepartmentField {...form.field('department')} />
      {!values.isExternal && <EmployeeIdField {...form.field('employeeId')} />}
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
      <DeliveryChoice value={delivery} onChange={setDelivery} />
      <Notice text={form.problem} />
      <Button
        label={invites ? 'Create and invite' : 'Create and issue password'}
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
