import {
  Button,
  Loaded,
  Notice,
  PageHeader,
  Screen,
  ScrollBody,
  SectionLabel,
  SwitchRow,
  TextField,
  View,
} from '@/components/ui';
import { useDirectorySettings } from '@/hooks/admin/useDirectorySettings';
import { useRenameOrganisation } from '@/hooks/admin/useRenameOrganisation';
import { useSetDirectorySettings } from '@/hooks/admin/useSetDirectorySettings';
import { useOrganisation } from '@/hooks/security/useOrganisation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

function ExternalAccess() {
  const [settings, save] = [useDirectorySettings(), useSetDirectorySettings()];
  return (
    <View className="pt-4">
      <SectionLabel>External users</SectionLabel>
      <Loaded query={settings}>
        {({ externalsSee }) => (
          <SwitchRow
            label="External users can browse everyone"
            detail="When this is off, they find only their sponsor and the people with whom they share a group or a chat."
            checked={externalsSee === 'everyone'}
            disabled={save.isPending}
            onChange={(isOn) => save.run({ externalsSee: isOn ? 'everyone' : 'contacts' })}
          />
        )}
      </Loaded>
    </View>
  );
}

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
      <ExternalAccess />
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
