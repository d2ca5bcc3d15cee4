import { callCommands, callRoutes, type Call } from '@muster/contract';
import { editAnswer } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { sendCommand } from '@/services/realtime/socket';
import { useCallStore } from '@/stores/call';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { closeCall, dropRing, followCall, leaveCall, mediaOf } from './callActions';
import { device } from './device';
import { findAttendee } from './wording';

function followRing(call: Call) {
  if (findAttendee(call, useSession.getState().user?.id)?.status !== 'ringing') return dropRing(call.id);
  useCallStore.setState(({ rings }) => ({
    rings: rings.some(({ id }) => id === call.id)
      ? rings.map((ring) => (ring.id === call.id ? call : ring))
      : [...rings, call],
  }));
}

function refreshRings() {
  const known = useCallStore.getState().rings;
  sendCommand(callCommands.ringing, {}).then(
    (calls) => {
      known.forEach(({ id }) => calls.some((call) => call.id === id) || dropRing(id));
      calls.forEach(followRing);
    },
    // The socket has gone again, and its return asks again.
    () => {},
  );
}

onServerEvent('call:ongoing', (ongoing) =>
  editAnswer(callRoutes.ongoing, { params: { id: ongoing.id } }, () => ongoing),
);
onServerEvent('call:ring', followRing);
onServerEvent('call:update', (call) => {
  followRing(call);
  followCall(call);
});
onServerEvent('call:end', (call) => {
  dropRing(call.id);
  closeCall(call);
});
onServerEvent('call:signal', (signal) => mediaOf(signal.callId)?.receive(signal));
onServerEvent('call:ping', ({ callId }) => void mediaOf(callId)?.answerPing());
onServerEvent('call:reconnect', ({ line }) => mediaOf()?.lineDropped(line));

// Calls are not part of the catch-up: offline nothing rings, and a new socket asks what does.
useConnection.subscribe(({ state }, before) => {
  if (state === before.state) return;
  if (state !== 'online') {
    useCallStore.setState({ rings: [] });
    return mediaOf()?.reconnectSoon();
  }
  void mediaOf()?.connect();
  refreshRings();
});
// The news that a ring has ended may have been lost between servers.
onServerEvent('sync:needed', () => useCallStore.getState().rings.length > 0 && refreshRings());

useSession.subscribe(({ user }) => user || leaveCall());
device.onClosing(leaveCall);
