import { useCallStore } from '@/stores/call';
import { CallRoom } from './CallRoom';
import { CallSurface } from './CallSurface';
import { RingScreen } from './RingScreen';

/** Covers whatever screen is open while a call rings or goes on. */
export function CallLayer() {
  const call = useCallStore((state) => state.call);
  // While joining, the ring gives way to any question about the microphone.
  const ring = useCallStore((state) => (state.isJoining ? undefined : state.rings[0]));
  if (!call && !ring) return null;
  return (
    <CallSurface label={call ? 'Call' : 'Incoming call'}>
      {call ? <CallRoom call={call} /> : ring && <RingScreen key={ring.id} call={ring} />}
    </CallSurface>
  );
}
