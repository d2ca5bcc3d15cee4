import { Button, Notice, PageHeader, Screen, ScrollBody, TextField } from '@/components/ui';
import { useCreateHub } from '@/hooks/hubs/useCreateHub';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export function NewHubPage() {
  const form = useCreateHub();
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
