// Loaded only on a site device.
import { onNetworkChange } from '@/services/realtime/network';
import { useConnection } from '@/stores/connection';
import { deliverLeftWork } from './deliver';

export { lockWithPassword } from './resume';
export { sealLeftWork } from './seal';
export { deliverLeftWork };

// Nobody need be signed in, so the socket alone would not do.
onNetworkChange((isUp) => isUp && void deliverLeftWork());
useConnection.subscribe(({ state }, before) => state === 'online' && before.state !== 'online' && deliverLeftWork());
