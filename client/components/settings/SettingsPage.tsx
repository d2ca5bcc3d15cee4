import { TaskSettings } from '@/components/taskTracking/TaskSettings';
import { NotificationSwitches } from '@/components/notifications/NotificationSwitches';
import { Button, PageHeader, Screen, ScrollBody, SectionLabel, Segmented } from '@/components/ui';
import { useOutbox } from '@/services/offline/outbox';
import { signOut } from '@/services/session/session';
import { chooseScheme, useAppearance } from '@/stores/appearance';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

async function signOutWithWarning() {
  const unsent = useOutbox.getState().entries.length;
  const message = `${countOf(unsent, 'unsent item')} on this device will be lost.`;
  if (
    unsent === 0 ||
    (await askToConfirm({ title: 'Sign out?', message, action: 'Sign out anyway', destructive: true }))
  )
    await signOut();
}

export function SettingsPage() {
  const scheme = useAppearance((state) => state.scheme);
  return (
    <Screen header={<PageHeader title="Settings" back="/more" besideList />}>
      <ScrollBody>
        <NotificationSwitches />
        <TaskSettings />

        <SectionLabel>Appearance</SectionLabel>
        <Segmented
          label="Appearance"
          options={{ system: 'System', light: 'Light', dark: 'Dark' }}
          value={scheme}
          onChange={chooseScheme}
        />

        <Button kind="caution" icon="logout" label="Sign out" onPress={signOutWithWarning} />
      </ScrollBody>
    </Screen>
  );
}
