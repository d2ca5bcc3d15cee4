import { NOTIFICATION_SWITCHES } from '@muster/contract';
import { Card, Loaded, SectionLabel, SwitchRow, View } from '@/components/ui';
import { useNotificationSwitches } from '@/hooks/notifications/useNotificationSwitches';
import { AllowNotifications } from './AllowNotifications';
import { SWITCH_WORDING } from './kinds';

export function NotificationSwitches() {
  const { switches, change } = useNotificationSwitches();
  return (
    <>
      <SectionLabel>Notify me about</SectionLabel>
      <Card>
        <AllowNotifications />
        <Loaded query={switches}>
          {(current) => (
            <View>
              {NOTIFICATION_SWITCHES.map((name) => (
                <SwitchRow
                  key={name}
                  {...SWITCH_WORDING[name]}
                  checked={current[name]}
                  onChange={(on) => change.run({ [name]: on })}
                />
              ))}
            </View>
          )}
        </Loaded>
      </Card>
    </>
  );
}
