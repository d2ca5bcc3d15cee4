import { Button, Card, SwitchRow, Text, View } from '@/components/ui';
import { usePhoneLimits, useStayConnectedChoice } from '@/hooks/usePhoneDelivery';

const PURPOSE = 'Get messages, tasks, alerts and calls while Muster is closed. This uses some battery.';

/** Stands above the lists from the first sign-in until it is answered. */
export function StayConnectedOffer() {
  const { isOn, choose } = useStayConnectedChoice();
  if (isOn !== undefined) return null;
  return (
    <Card className="mx-4 mb-2">
      <View>
        <Text size="row">Stay connected?</Text>
        <Text tone="muted">{PURPOSE}</Text>
      </View>
      <View className="flex-row gap-3">
        <Button variant="secondary" label="Not now" className="flex-1" onPress={() => choose(false)} />
        <Button label="Stay connected" className="flex-1" onPress={() => void choose(true)} />
      </View>
    </Card>
  );
}

export function PhoneDeliverySettings() {
  const { isOn = false, choose } = useStayConnectedChoice();
  const limits = usePhoneLimits();
  return (
    <Card>
      <SwitchRow label="Stay connected" detail={PURPOSE} checked={isOn} onChange={choose} />
      {isOn && limits.isBatteryLimited && (
        <Button variant="secondary" label="Stop Android pausing Muster" onPress={limits.askForBatteryExemption} />
      )}
      {!limits.areAlarmsExact && (
        <Button variant="secondary" label="Allow reminders on the minute" onPress={limits.askForExactAlarms} />
      )}
    </Card>
  );
}
