import { NOTIFICATION_SWITCHES, notificationRoutes, type NotificationSwitches as Switches } from '@muster/contract';
import { Card, Loaded, SectionLabel, SwitchRow, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { AllowNotifications } from './AllowNotifications';
import { SWITCH_WORDING } from './kinds';

export function NotificationSwitches() {
  const switches = useApiQuery(notificationRoutes.switches, {}, { keep: true, alwaysFresh: true });
  const change = useAction(async (body: Partial<Switches>) =>
    storeAnswer(notificationRoutes.switches, {}, await api(notificationRoutes.setSwitches, { body })),
  );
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
