import type { Call } from '@muster/contract';
import { AppState } from 'react-native';
import { isSwitchedOn } from '@/services/notifications/switches';
import { tray } from '@/services/push/tray';
import { useCallStore } from '@/stores/call';
import { usePath } from '@/stores/path';
import { joinDetails } from '@/utils/text';
import { device } from './device';
import { callersOf } from './wording';

async function announce(call: Call) {
  if (AppState.currentState !== 'background' || !isSwitchedOn('call')) return;
  const body = joinDetails(callersOf(call).names, call.groupName);
  // The ring covers every screen, so a tap has only to bring the app forward.
  const link = usePath.getState().path || '/chats';
  await tray.show({ id: call.id, title: `Incoming ${call.kind} call`, body, link, isAlert: false });
}

/** An app or tab that is out of sight also says in the system's tray who is calling. Returns how to stop. */
function ring(call: Call) {
  const stopSound = device.ring();
  // Without the tray it still rings.
  const announced = announce(call).catch(() => {});
  return () => {
    stopSound();
    void announced.then(() => tray.dismiss(call.id));
  };
}

let ringing: { callId: string; stop(): void } | undefined;

// Apart from the screens, since a phone that stays connected rings without any.
useCallStore.subscribe(({ rings, call, isJoining }) => {
  const first = call || isJoining ? undefined : rings[0];
  if (first?.id === ringing?.callId) return;
  ringing?.stop();
  ringing = first && { callId: first.id, stop: ring(first) };
});
