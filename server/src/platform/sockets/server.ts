import type { Server as HttpServer } from 'node:http';
import { MAX_JSON_BYTES, syncCommands, type Acknowledgement } from '@muster/contract';
import { Server, type Socket } from 'socket.io';
import type { Context } from '../context';
import { parseOrRefuse, Refusal, serverFault } from '../errors';
import type { Authenticator } from '../feature';
import type { RequestLimits } from '../rateLimits';
import { catchUp } from '../streams';
import { onCommand, type CommandHandler } from './commands';
import { createDelivery, type SocketData } from './delivery';

const syncHandler = onCommand(syncCommands.catchUp, ({ ctx, actor, payload }) => catchUp(ctx, actor, payload.cursors));

export function attachSockets(http: HttpServer, ctx: Context, authenticator: Authenticator, limits: RequestLimits) {
  const io = new Server(http, { serveClient: false, maxHttpBufferSize: MAX_JSON_BYTES });
  const { deliver, loadStreams } = createDelivery(io, ctx, authenticator);
  const handlers = new Map(
    [syncHandler, ...ctx.features.flatMap((feature) => feature.commands ?? [])].map((it) => [it.command.event, it]),
  );
  ctx.signalListeners.add(deliver);

  function asRefusal(error: unknown): Refusal {
    if (error instanceof Refusal) return error;
    ctx.log.error({ err: error }, 'socket event failed');
    return serverFault();
  }

  async function answer(socket: Socket, handler: CommandHandler, input: unknown): Promise<Acknowledgement<unknown>> {
    try {
      const actor = await authenticator.bySession(ctx, (socket.data as SocketData).actor.sessionId);
      await limits.countPerson(actor.id);
      const payload = parseOrRefuse(handler.command.payload, input) as never;
      return { ok: true, data: await handler.run({ ctx, actor, payload, socketId: socket.id }) };
    } catch (error) {
      return { ok: false, error: asRefusal(error).body };
    }
  }

  async function admit({ handshake: { auth, headers } }: Socket) {
    for (const feature of ctx.features) feature.screenRequest?.(ctx, headers);
    return authenticator.byToken(ctx, typeof auth.token === 'string' ? auth.token : '', 'access');
  }

  io.use((socket, next) => {
    admit(socket).then(
      (actor) => {
        socket.data = { actor, streamsVersion: 0, streams: new Set() } satisfies SocketData;
        next();
      },
      (error) => {
        const { body } = asRefusal(error);
        next(Object.assign(new Error(body.message), { data: body }));
      },
    );
  });

  io.on('connection', (socket) => {
    // One at a time, so that a client's messages are stored in the order sent.
    let previous: Promise<unknown> = loadStreams(socket).catch(() => socket.disconnect());
    socket.onAny((event: string, ...args: unknown[]) => {
      const last = args.at(-1);
      const acknowledge = typeof last === 'function' ? last : () => {};
      const handler = handlers.get(event);
      if (!handler) return acknowledge({ ok: false, error: { code: 'notFound', message: 'There is no such event.' } });
      previous = previous.then(async () => acknowledge(await answer(socket, handler, args[0])));
    });
  });

  return io;
}
