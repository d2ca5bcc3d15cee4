import { authRoutes, consoleRoutes } from '@muster/contract';
import { Button, Loaded, Notice, PageHeader, Screen, ScrollBody, TextField } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';

function NameForm({ name }: { name: string }) {
  const form = useForm({
    initial: { name },
    schema: consoleRoutes.renameOrganisation.body,
    async onSubmit(body) {
      await api(consoleRoutes.renameOrganisation, { body });
      await refetch(authRoutes.organisation);
      toast.done('Saved');
    },
  });
  useLeaveGuard(form.values.name.trim() !== name);
  return (
    <ScrollBody>
      <TextField
        label="Organisation name"
        hint="Shown on the sign-in screen and in mail."
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Notice text={form.problem} />
      <Button label="Save" className="self-start" loading={form.isPending} onPress={form.submit} />
    </ScrollBody>
  );
}

export function OrganisationPage() {
  return (
    <Screen header={<PageHeader title="Organisation" back="/admin" besideList />}>
      <Loaded query={useApiQuery(authRoutes.organisation, {})}>{({ name }) => <NameForm name={name} />}</Loaded>
    </Screen>
  );
}
