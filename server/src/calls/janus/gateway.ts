import type { Connection } from 'janode';
import type { Context } from '../../platform';
import { callSettings } from '../settings';
import { RoomHandle } from './roomHandle';

const KEEP_ALIVE_SECONDS = 20;

const connections = new WeakMap<Context, Promise<Connection>>();

/** Loaded on first use, since it brings a native module that a server without Janus has no need of. */
const loadJanode = async () => (await import('janode')).default;

async function connect(ctx: Context): Promise<Connection> {
  const janode = await loadJanode();
  janode.Logger.setLevel('none');
  const { MUSTER_JANUS_URL: url, MUSTER_JANUS_SECRET: apisecret } = callSettings(ctx);
  try {
    const connection = await janode.connect({ address: { url: url!, apisecret }, max_retries: 0 });
    return connection.once(janode.EVENT.CONNECTION_ERROR, () => connections.delete(ctx));
  } catch (error) {
    connections.delete(ctx);
    throw error;
  }
}

/** A Janus session on this process's one connection. `onEnd` runs when it, or any media of it, ends. */
export async function openSession(ctx: Context, onEnd = () => {}) {
  if (!connections.has(ctx)) connections.set(ctx, connect(ctx));
  const session = await (await connections.get(ctx)!).create(KEEP_ALIVE_SECONDS);
  const { EVENT } = await loadJanode();
  session.once(EVENT.SESSION_DESTROYED, onEnd);
  return {
    attach: async () =>
      (await session.attach({ id: 'janus.plugin.videoroom', Handle: RoomHandle })).once(EVENT.HANDLE_HANGUP, onEnd),
    // It fails only where the session has already gone.
    destroy: () => session.destroy().catch(() => {}),
  };
}

export async function disconnectJanus(ctx: Context): Promise<void> {
  await connections
    .get(ctx)
    ?.then((connection) => connection.close())
    .catch((err) => ctx.log.warn({ err }, 'cannot close the connection to Janus'));
}
