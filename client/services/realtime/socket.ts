import { StreamFollower, syncCommands } from '@muster/contract';
import type { Acknowledgement, Command, CommandAnswer, Cursors, ErrorBody, StreamPosition } from '@muster/contract';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import { ApiError, noConnection, timedOut } from '@/services/http/errors';
import { serverAddress } from '@/services/http/serverAddress';
import { endSession, endSessionIfRefused, obtainAccessToken } from '@/services/session/session';
import { storedValue } from '@/services/storage/storedValue';
import { useConnection } from '@/stores/connection';
import { dispatchServerEvent, onServerEvent } from './events';
import { onNetworkChange } from './network';
import { refetchAfterCatchUp } from './resets';

const ACK_TIMEOUT_MS = 10_000;
/** Long enough for an event that merely overtook another, and for the cache to be saved before the cursors are. */
const SETTLE_MS = 500;
const RETRY_MS = 2000;
const WAKE_LIMIT_MS = 20_000;

const storedCursors = storedValue<Cursors>('cache:cursors');
let socket: Socket | undefined;
let resume: (() => void) | undefined;
let onCaughtUp: (() => void) | undefined;

export async function sendCommand<C extends Command>(
  command: C,
  payload: z.input<C['payload']>,
): Promise<CommandAnswer<C>> {
  const sender = socket;
  if (!sender?.connected) throw noConnection();
  const answer: Acknowledgement<CommandAnswer<C>> = await sender
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(command.event, payload)
    .catch(() => Promise.reject(sender.connected ? timedOut() : noConnection()));
  if (answer.ok) return answer.data;
  const failure = new ApiError(answer.error);
  endSessionIfRefused(failure);
  throw failure;
}

export const reconnectNow = () => resume?.();

/** For an app that the system has woken for a moment. Resolves to whether it has caught up in that time. */
export const catchUpNow = () =>
  new Promise<boolean>((resolve) => {
    if (!resume) return resolve(false);
    setTimeout(() => resolve(false), WAKE_LIMIT_MS);
    onCaughtUp = () => setTimeout(() => resolve(true), 2 * SETTLE_MS);
    resume();
  });

onServerEvent('session:end', ({ code }) => endSession(code));

/** Keeps the signed-in person connected and caught up. Returns how to stop. */
export function connectSocket(): () => void {
  const follower = new StreamFollower(storedCursors.read() ?? {}, dispatchServerEvent);
  let token: string | undefined;
  let rejectedToken: string | undefined;
  let catchingUp = false;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const current = io(serverAddress(), {
    transports: ['websocket'],
    forceNew: true,
    // Spread out, so that thousands of clients do not return in the same second.
    reconnectionDelayMax: 10_000,
    randomizationFactor: 0.9,
    // Without a token the server refuses the handshake, and that refusal schedules the next try.
    auth: (send) =>
      void obtainAccessToken(rejectedToken).then(
        (fresh) => send({ token: (token = fresh) }),
        () => send({}),
      ),
  });
  socket = current;

  function settleSoon() {
    settleTimer ??= setTimeout(() => {
      settleTimer = undefined;
      storedCursors.write(follower.cursors);
      if (follower.hasGap) void catchUp();
    }, SETTLE_MS);
  }

  async function catchUp() {
    if (catchingUp || !current.connected) return;
    catchingUp = true;
    try {
      const followed = new Set(Object.keys(follower.cursors));
      const { reset, refetchInMs, lost } = await follower.catchUp((cursors) =>
        sendCommand(syncCommands.catchUp, { cursors }),
      );
      for (const stream of lost) dispatchServerEvent('stream:lost', { stream });
      // On a device's first catch-up every stream is new, and none is news.
      const gained = followed.size > 0 ? reset.filter((stream) => !followed.has(stream)) : [];
      for (const stream of gained) dispatchServerEvent('stream:gained', { stream });
      refetchAfterCatchUp(reset, refetchInMs);
      if (socket === current) settleSoon();
      onCaughtUp?.();
      onCaughtUp = undefined;
    } catch {
      // Reconnecting is the retry, with its backoff.
      current.io.engine?.close();
    } finally {
      catchingUp = false;
    }
  }

  /** Socket.IO retries lost connections by itself, but not ones that the server refused or closed. */
  function markOffline() {
    useConnection.setState({ state: 'offline' });
    clearTimeout(retryTimer);
    if (!current.active) retryTimer = setTimeout(() => current.connect(), RETRY_MS * (1 + Math.random()));
  }

  current.onAny((event: string, record: unknown, position?: StreamPosition) => {
    if (!position) return dispatchServerEvent(event, record);
    follower.receive(event, record, position);
    if (socket === current) settleSoon();
  });
  current.on('connect', () => {
    void catchUp();
    useConnection.setState({ state: 'online' });
  });
  current.on('disconnect', markOffline);
  current.on('connect_error', ({ data }: Error & { data?: ErrorBody }) => {
    const isFirstRejection = data !== undefined && rejectedToken !== token;
    if (!isFirstRejection) return markOffline();
    // Refreshing either gives a new token or learns why the sign-in has ended.
    rejectedToken = token;
    current.connect();
  });

  const stopListening = onServerEvent('sync:needed', ({ withinMs }) => {
    syncTimer ??= setTimeout(() => {
      syncTimer = undefined;
      void catchUp();
    }, Math.random() * withinMs);
  });

  resume = () => void (current.connected ? catchUp() : current.disconnect().connect());
  const stopWatching = onNetworkChange((isUp) => (isUp ? resume?.() : current.io.engine?.close()));

  return () => {
    socket = resume = undefined;
    stopWatching();
    stopListening();
    clearTimeout(syncTimer);
    current.offAny().off().disconnect();
    clearTimeout(settleTimer);
    clearTimeout(retryTimer);
    useConnection.setState({ state: 'connecting' });
  };
}
