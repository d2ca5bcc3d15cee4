import type { Call } from '@muster/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { device } from '@/services/calls/device';
import { callersOf } from '@/services/calls/wording';
import { isSwitchedOn } from '@/services/notifications/switches';
import { tray } from '@/services/push/tray';
import { usePath } from '@/stores/path';
import { joinDetails } from '@/utils/text';

async function announce(call: Call) {
  if (AppState.currentState !== 'background' || !isSwitchedOn('call')) return;
  const body = joinDetails(callersOf(call).names, call.groupName);
  // The ring covers every screen, so a tap has only to bring the app forward.
  const link = usePath.getState().path;
  await tray.show({ id: call.id, title: `Incoming ${call.kind} call`, body, link, isAlert: false });
}

/**
 * Rings while it is mounted, so key its component by the call. An app or tab that is out of sight also says in the
 * system's tray who is calling.
 */
export function useRinging(call: Call): void {
  const [asFirstRung] = useState(call);
  useEffect(() => {
    const stopRinging = device.ring();
    // Without the tray it still rings.
    const announced = announce(asFirstRung).catch(() => {});
    return () => {
      stopRinging();
      void announced.then(() => tray.dismiss(asFirstRung.id));
    };
  }, [asFirstRung]);
}
