import { hubRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { Button, Notice, PageHeader, Screen, ScrollBody, TextField } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { api } from '@/services/api';
import { storeHub } from '@/services/hubs/live';

export function NewHubPage() {
  const id = useNewId();
  const form = useForm({
    initial: { name: '', description: '' },
    schema: hubRoutes.create.body,
    async onSubmit(body) {
      storeHub(await api(hubRoutes.create, { body: { ...body, id } }));
      router.replace(`/hubs/${id}`);
    },
  });
  useLeaveGuard(form.isDirty);
  return (
    <Screen header={<PageHeader title="New hub" back="/hubs" besideList />}>
      <ScrollBody>
        <TextField autoFocus label="Name" {...form.field('name')} />
        <TextField
          multiline
          label="Description"
          hint="Everyone can find this hub, read it and post in it."
          {...form.field('description')}
        />
        <Notice text={form.problem} />
        <Button label="Create hub" loading={form.isPending} onPress={form.submit} />
      </ScrollBody>
    </Screen>
  );
}
