import notifee from '@notifee/react-native';
import { useEffect, useState } from 'react';
import { alarms } from '@/services/push/alarms';
import { tray } from '@/services/push/tray';
import { askToConfirm } from '@/stores/prompts';
import { chooseStayConnected, useStayConnected } from '@/stores/stayConnected';
import { useIsWatched } from './useIsWatched';

async function askForBatteryExemption() {
  const agreed = await askToConfirm({
    title: 'Let Muster use the battery',
    message:
      'Otherwise Android pauses it while the phone lies still. In the list, find Muster and choose Don’t optimise.',
    action: 'Open settings',
  });
  if (agreed) await notifee.openBatteryOptimizationSettings();
}

/** Android's Stay connected choice. Turning it on asks for what it needs. */
export function useStayConnectedChoice() {
  async function choose(isOn: boolean) {
    if (isOn) await tray.askPermission();
    chooseStayConnected(isOn);
    if (isOn && (await notifee.isBatteryOptimizationEnabled())) await askForBatteryExemption();
  }
  return { isOn: useStayConnected((state) => state.isOn), choose };
}

/** The phone's settings that delay messages or reminders, read again when the person returns from them. */
export function usePhoneLimits() {
  const [limits, setLimits] = useState({ isBatteryLimited: false, areAlarmsExact: true });
  const isWatched = useIsWatched();
  useEffect(() => {
    if (!isWatched) return;
    void Promise.all([notifee.isBatteryOptimizationEnabled(), alarms!.areExact()]).then(
      ([isBatteryLimited, areAlarmsExact]) => setLimits({ isBatteryLimited, areAlarmsExact }),
    );
  }, [isWatched]);
  return { ...limits, askForBatteryExemption, askForExactAlarms: alarms!.askForExact };
}
