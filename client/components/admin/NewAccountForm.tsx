import { accountAdminRoutes, consoleRoutes } from '@muster/contract';
import { EmailField } from '@/components/onboarding/fields';
import { Button, Notice, PageHeader, Screen, ScrollBody, SwitchRow, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';

export function NewAccountForm() {
  const form = useForm({
    initial: { id: useNewId(), name: '', email: '', title: '', department: '', isExternal: false },
    schema: accountAdminRoutes.create.body,
    onSubmit: (body) => api(accountAdminRoutes.create, { body }).finally(() => refetch(consoleRoutes.people)),
  });
  useLeaveGuard(form.isDirty);
  return (
    <Screen header={<PageHeader title="Add person" back="/admin/people" />}>
      {form.result ? (
        <ScrollBody>
          <TemporaryPasswordCard email={form.result.user.email} password={form.result.temporaryPassword} />
          <Button label="Done" onPress={() => goBack('/admin/people')} />
        </ScrollBody>
      ) : (
        <ScrollBody>
          <TextField label="Name" {...form.field('name')} />
          <EmailField autoComplete="off" {...form.field('email')} />
          <TextField label="Job title" {...form.field('title')} />
          <TextField label="Department" {...form.field('department')} />
          <SwitchRow
            label="External"
            detail="A contractor or partner"
            checked={form.values.isExternal}
            onChange={(isExternal) => form.set({ isExternal })}
          />
          <Notice text={form.problem} />
          <Button label="Create and issue password" busy={form.isPending} onPress={form.submit} />
        </ScrollBody>
      )}
    </Screen>
  );
}
