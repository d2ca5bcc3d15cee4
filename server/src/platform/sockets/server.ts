import type { Server as HttpServer } from 'node:http';
import { MAX_JSON_BYTES, SECOND, syncCommands, type Acknowledgement } from '@muster/contract';
import type { Redis } from 'ioredis';
import { Server, type Socket } from 'socket.io';
import type { Context } from '../context';
import { toApiError, parseInput, tooMany } from '../errors';
import type { Authenticator } from '../feature';
import type { Metrics } from '../metrics';
import type { RequestLimits } from '../rateLimits';
import { catchUp } from '../streams';
import { watchAccessChanges } from './accessChanges';
import { onCommand, type CommandHandler } from './commands';
import { createDelivery, type SocketData } from './delivery';
import { startRelay } from './relay';

/** Under the 60 s after which proxies commonly drop a silent connection. Pings to 28,000 sockets add up. */
const PING_INTERVAL_MS = 50 * SECOND;
const MAX_WAITING_EVENTS = 1000;
/** A client this far behind is dropped, and catches up when it returns. */
const MAX_UNSENT_CHARACTERS = 8 * 1024 * 1024;
/** Clients are asked to catch up at no more than about this rate. */
const CATCH_UPS_PER_SECOND = 500;

const syncHandler = onCommand(syncCommands.catchUp, ({ ctx, actor, payload }) => catchUp(ctx, actor, payload.cursors));

export const commandHandlers = (ctx: Context) => [
  syncHandler,
  ...ctx.features.flatMap((feature) => feature.commands ?? []),
];

function dropIfFarBehind({ conn }: Socket) {
  let unsent = 0;
  conn.on('drain', () => (unsent = 0));
  conn.on('packetCreate', ({ data }: { data?: string }) => {
    if (unsent > MAX_UNSENT_CHARACTERS) conn.close(true);
    unsent += data?.length ?? 0;
  });
}

interface Parts {
  authenticator: Authenticator;
  limits: RequestLimits;
  metrics?: Metrics;
  redis?: Redis;
}

/** Serves Socket.IO on the HTTP server. Returns how to drain and stop. */
export async function attachSockets(http: HttpServer, ctx: Context, { authenticator, limits, metrics, redis }: Parts) {
  const io = new Server(http, {
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    pingInterval: PING_INTERVAL_MS,
  });
  const { deliver, loadStreams, recheck } = createDelivery(io, ctx, authenticator);
  const handlers = new Map(commandHandlers(ctx).map((handler) => [handler.command.event, handler]));
  const underWay = new Set<Promise<unknown>>();
  let isDraining = false;
  metrics?.countSocketsWith(() => io.engine.clientsCount);

  function track(work: Promise<unknown>) {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  }

  async function answer(socket: Socket, handler: CommandHandler, input: unknown): Promise<Acknowledgement<unknown>> {
    const { event, payload: schema } = handler.command;
    const finish = metrics?.timeEvent(event);
    try {
      const actor = await authenticator.bySession(ctx, (socket.data as SocketData).actor.sessionId);
      await limits.countPerson(actor.id);
      const payload = parseInput(schema, input) as never;
      return { ok: true, data: await handler.run({ ctx, actor, payload, socketId: socket.id }) };
    } catch (error) {
      return { ok: false, error: toApiError(error, ctx.log, { event }).body };
    } finally {
      finish?.();
    }
  }

  async function checkCaller({ handshake: { auth, headers } }: Socket) {
    for (const feature of ctx.features) feature.screenRequest?.(ctx, headers);
    return authenticator.byToken(ctx, typeof auth.token === 'string' ? auth.token : '', 'access');
  }

  io.use((socket, next) => {
    checkCaller(socket).then(
      (actor) => {
        socket.data = { actor, streamsVersion: 0, streams: new Set() } satisfies SocketData;
        next();
      },
      (error) => {
        const { body } = toApiError(error, ctx.log, { event: 'connect' });
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  io.on('connection', (socket) => {
    dropIfFarBehind(socket);
    // One at a time, so that a client's messages are stored in the order sent.
    let previous: Promise<unknown> = track(loadStreams(socket));
    let waiting = 0;
    socket.onAny((event: string, ...args: unknown[]) => {
      // Left unanswered, it is sent again to the next server.
      if (isDraining) return;
      const last = args.at(-1);
      const acknowledge = typeof last === 'function' ? last : () => {};
      const handler = handlers.get(event);
      if (!handler) return acknowledge({ ok: false, error: { code: 'notFound', message: 'There is no such event.' } });
      if (waiting >= MAX_WAITING_EVENTS)
        return acknowledge({ ok: false, error: tooMany('Too many events at once.', 1).body });
      waiting++;
      previous = track(
        previous.then(async () => {
          acknowledge(await answer(socket, handler, args[0]));
          waiting--;
        }),
      );
    });
  });

  const askAllToCatchUp = () =>
    void io.emit('sync:needed', { withinMs: (SECOND * io.engine.clientsCount) / CATCH_UPS_PER_SECOND });
  ctx.signalListeners.add(deliver);
  const stopRelay = redis && (await startRelay(ctx, redis, deliver, askAllToCatchUp));
  const stopWatching = watchAccessChanges(ctx, recheck);

  return {
    /** Answers the events under way, then closes every connection. Clients reconnect by themselves. */
    async drain() {
      isDraining = true;
      await Promise.all([...underWay, stopWatching()]);
      await new Promise(setImmediate);
      io.engine.close();
    },
    stopRelay: async () => stopRelay?.(),
  };
}
