import { NOTIFICATION_SWITCHES, notificationRoutes, type NotificationSwitches as Switches } from '@muster/contract';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button, Card, Loaded, SectionLabel, SwitchRow } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAnswer } from '@/hooks/useAnswer';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { tray } from '@/services/push/tray';
import { toast } from '@/services/toast';
import { SWITCH_WORDING } from './kinds';

export function NotificationSwitches() {
  const switches = useAnswer(notificationRoutes.switches, {}, { keep: true, alwaysFresh: true });
  const change = useAction(async (body: Partial<Switches>) =>
    storeAnswer(notificationRoutes.switches, {}, await api(notificationRoutes.setSwitches, { body })),
  );
  const permission = useQuery({ queryKey: ['trayPermission'], queryFn: tray.isAllowed, staleTime: 0 });
  const allow = useAction(async () => {
    if (!(await tray.askPermission()))
      toast.problem('Notifications are blocked. Allow them in your browser’s or phone’s settings.');
    await permission.refetch();
  });
  return (
    <>
      <SectionLabel>Notify me about</SectionLabel>
      <Card>
        {permission.data === false && (
          <Button icon="notifications-none" label="Show notifications on this device" onPress={allow.run} />
        )}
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
