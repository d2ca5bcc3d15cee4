import '@/services/announcements/live';
import '@/services/calls/live';
import '@/services/calls/ringing';
import '@/services/chat/live';
import '@/services/directory/live';
import '@/services/forms/live';
import '@/services/groups/live';
import '@/services/hubs/live';
import '@/services/notifications/live';
import '@/services/publishing/live';
import '@/services/tasks/live';
import { keepAppFiles } from '@/services/offline/appFiles';
import { persistCache } from '@/services/offline/cachePersistence';
import { flushOutbox, reloadOutbox, useOutbox } from '@/services/offline/outbox';
import { connectSocket } from '@/services/realtime/socket';
import { followSharedSignIn } from '@/services/session/sharedTabs';
import { watchIdleness } from '@/services/siteDevices/idle';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { workInBackground } from './background';
import { deliverPushes } from './pushDelivery';
import { runSiteDevice } from './siteDevice';
import { socketGateway } from './socketGateway';

let running: { userId: string; stop(): void } | undefined;

/** Runs the cache, the outbox, pushes and the socket for exactly as long as one person is signed in. */
function followSession() {
  const userId = useSession.getState().user?.id;
  if (userId === running?.userId) return;
  running?.stop();
  running = undefined;
  useOutbox.setState({ entries: [] });
  if (!userId) return;
  reloadOutbox();
  const stops = [persistCache(), deliverPushes(socketGateway), connectSocket(), watchIdleness()];
  running = { userId, stop: () => stops.forEach((stop) => stop()) };
}

useSession.subscribe(followSession);
useConnection.subscribe(({ state }) => state === 'online' && flushOutbox());
runSiteDevice();
followSession();
followSharedSignIn();
keepAppFiles();
workInBackground();
