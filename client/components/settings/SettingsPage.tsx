import { TaskSettings } from '@/components/tasks/TaskSettings';
import { NotificationSwitches } from '@/components/notifications/NotificationSwitches';
import { Button, PageHeader, Screen, ScrollBody, SectionLabel, Segmented } from '@/components/ui';
import { chooseScheme, useAppearance } from '@/stores/appearance';
import { AccountLinks } from './AccountLinks';
import { signOutWithWarning, useLeaveLabel } from '@/components/shell/signOutWithWarning';
import { PhoneDeliverySettings } from '@/components/shell/PhoneDelivery';

export function SettingsPage() {
  const scheme = useAppearance((state) => state.scheme);
  const leaveLabel = useLeaveLabel();
  return (
    <Screen header={<PageHeader title="Settings" back="/more" besideList />}>
      <ScrollBody>
        <AccountLinks />
        <NotificationSwitches />
        <PhoneDeliverySettings />
        <TaskSettings />

        <SectionLabel>Appearance</SectionLabel>
        <Segmented
          label="Appearance"
          options={{ system: 'System', light: 'Light', dark: 'Dark' }}
          value={scheme}
          onChange={chooseScheme}
        />

        <Button variant="dangerOutline" icon="logout" label={leaveLabel} onPress={signOutWithWarning} />
      </ScrollBody>
    </Screen>
  );
}
