import { setImmediate } from 'node:timers/promises';
import { personStream, type StreamPosition } from '@muster/contract';
import type { Server, Socket } from 'socket.io';
import type { UserActor, Context } from '../context';
import { batchesOf } from '../database/store';
import { ApiError } from '../errors';
import type { Authenticator } from '../feature';
import { feedOf, streamsOf } from '../streams';
import { yieldingBatches } from '../yielding';
import { sessionRoom, type Signal } from './signals';

const SOCKETS_PER_BATCH = 500;
/** A record that differs by viewer is loaded and encoded for each of them. */
const VIEWERS_PER_BATCH = 20;
const VIEWERS_AT_ONCE = 100;
const TURN_MS = 10;
/** Closing a socket, or reloading its streams, costs much more than sending it an event. */
const SLOW_STEPS_PER_BATCH = 100;

type PerViewer = Extract<Signal, { type: 'perViewer' }>;

export interface SocketData {
  actor: UserActor;
  /** Raised whenever this person's streams change, so that a list loaded meanwhile is known to be stale. */
  streamsVersion: number;
  streams: Set<string>;
}
const dataOf = (socket: Socket): SocketData => socket.data;

/** Carries out signals on the sockets that this process holds. */
export function createDelivery(io: Server, ctx: Context, authenticator: Authenticator) {
  const { adapter, sockets } = io.of('/');

  function socketsIn(rooms: string[]): Socket[] {
    const found: Socket[] = [];
    for (const room of rooms) for (const id of adapter.rooms.get(room) ?? []) found.push(sockets.get(id)!);
    return found;
  }

  function follow(socket: Socket, stream: string, following: boolean) {
    dataOf(socket).streams[following ? 'add' : 'delete'](stream);
    void (following ? socket.join(stream) : socket.leave(stream));
  }

  /** Checks the sign-in again after joining its rooms, so that a revocation during the handshake is not missed. */
  async function followCurrentStreams(socket: Socket): Promise<void> {
    if (!socket.connected) return;
    const data = dataOf(socket);
    const version = data.streamsVersion;
    void socket.join([personStream(data.actor.id), sessionRoom(data.actor.sessionId)]);
    data.actor = await authenticator.bySession(ctx, data.actor.sessionId);
    const streams = new Set(await streamsOf(ctx, data.actor));
    if (!socket.connected) return;
    if (version !== data.streamsVersion) return followCurrentStreams(socket);
    for (const stream of [...data.streams, ...streams]) follow(socket, stream, streams.has(stream));
  }

  function close(socket: Socket, code: string) {
    if (code === 'disabled' || code === 'signedOut') socket.emit('session:end', { code });
    socket.disconnect();
  }

  const loadStreams = (socket: Socket) =>
    followCurrentStreams(socket).catch((error) => close(socket, error instanceof ApiError ? error.code : ''));

  async function recheck(rooms: string[]) {
    const affected = socketsIn(rooms);
    for (const socket of affected) dataOf(socket).streamsVersion++;
    for await (const batch of yieldingBatches(affected, SLOW_STEPS_PER_BATCH))
      await Promise.all(batch.map(loadStreams));
  }

  /** They all stop hearing events at once, although a crowd is then disconnected in batches. */
  async function closeAll(rooms: string[], code: string) {
    const affected = socketsIn(rooms);
    for (const socket of affected) {
      dataOf(socket).streamsVersion++;
      for (const stream of dataOf(socket).streams) follow(socket, stream, false);
    }
    for await (const batch of yieldingBatches(affected, SLOW_STEPS_PER_BATCH))
      batch.forEach((socket) => close(socket, code));
  }

  let largeSends = Promise.resolve();

  /** Large audiences are served one batch at a time, with requests in between. Meanwhile a socket may lose the stream. */
  function send(audience: Socket[], event: string, record: unknown, position: StreamPosition) {
    function sendTo(batch: Socket[]) {
      const ids = batch.filter((socket) => socket.rooms.has(position.stream)).map(({ id }) => id);
      if (ids.length > 0) io.to(ids).emit(event, record, position);
    }
    if (audience.length <= SOCKETS_PER_BATCH) return sendTo(audience);
    for (const batch of batchesOf(audience, SOCKETS_PER_BATCH)) {
      largeSends = largeSends.then(() => setImmediate()).then(() => sendTo(batch));
    }
  }

  function sendToStream({ event, record, position }: Extract<Signal, { type: 'event' }>) {
    const size = adapter.rooms.get(position.stream)?.size ?? 0;
    if (size > SOCKETS_PER_BATCH) send(socketsIn([position.stream]), event, record, position);
    else if (size > 0) io.to(position.stream).emit(event, record, position);
  }

  async function loadAndSend({ event, id, positions }: PerViewer, audience: Socket[]) {
    const viewers = new Map(audience.map((socket) => [socket, dataOf(socket).actor]));
    const recordFor = await feedOf(ctx, event)!.loadForEach!(ctx, id, [...viewers.values()]);
    for (const position of positions) {
      const socketsByRecord = new Map<unknown, Socket[]>();
      for (const [socket, actor] of viewers) {
        const record = socket.rooms.has(position.stream) && recordFor(actor);
        if (record) (socketsByRecord.get(record) ?? socketsByRecord.set(record, []).get(record)!).push(socket);
      }
      for (const [record, alike] of socketsByRecord) send(alike, event, record, position);
    }
  }

  let largeLoads: Promise<unknown> = Promise.resolve();

  /** Large audiences take turns, so a request waits for one turn however many records have changed. */
  async function sendPerViewer(signal: PerViewer) {
    const audience = [...new Set(socketsIn(signal.positions.map(({ stream }) => stream)))];
    if (audience.length === 0) return;
    if (audience.length <= VIEWERS_AT_ONCE) return loadAndSend(signal, audience);
    const batches = batchesOf(audience, VIEWERS_PER_BATCH);
    while (batches.length > 0) {
      const turn = largeLoads.then(async () => {
        await setImmediate();
        const until = performance.now() + TURN_MS;
        while (batches.length > 0 && performance.now() < until) await loadAndSend(signal, batches.shift()!);
      });
      largeLoads = turn.catch(() => {});
      await turn;
    }
  }

  function carryOut(signal: Signal): unknown {
    switch (signal.type) {
      case 'event':
        return sendToStream(signal);
      case 'perViewer':
        return sendPerViewer(signal).catch((err) => ctx.log.error({ err, event: signal.event }, 'event not sent'));
      case 'hint':
        // To Socket.IO, no rooms means everyone.
        return signal.rooms.length > 0 && io.to(signal.rooms).emit(signal.event, signal.record);
      case 'close':
        return closeAll(signal.rooms, signal.code);
      case 'refollow':
        return recheck(signal.userIds.map(personStream));
      default:
        return socketsIn(signal.userIds.map(personStream)).forEach((socket) => {
          dataOf(socket).streamsVersion++;
          follow(socket, signal.stream, signal.type === 'join');
        });
    }
  }

  return { loadStreams, recheck, deliver: (signals: Signal[]) => signals.forEach(carryOut) };
}
