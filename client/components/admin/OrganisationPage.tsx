import { Button, Loaded, Notice, PageHeader, Screen, ScrollBody, TextField } from '@/components/ui';
import { useRenameOrganisation } from '@/hooks/admin/useRenameOrganisation';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

function NameForm({ name }: { name: string }) {
  const form = useRenameOrganisation(name);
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
      <Loaded query={useOrganisation()}>{({ name }) => <NameForm name={name} />}</Loaded>
    </Screen>
  );
}
