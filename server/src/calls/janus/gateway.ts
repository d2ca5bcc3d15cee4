import { randomUUID } from 'node:crypto';
import { EventEmitter, on, once } from 'node:events';
import { SECOND, type Negotiation } from '@muster/contract';
import { WebSocket } from 'ws';
import type { Context } from '../../platform';
import { callSettings } from '../settings';
import type { Description, JanusMessage, RoomEvent } from './protocol';

const ANSWER_WITHIN_MS = 8 * SECOND;
/** Janus ends a session that has been silent for 60 s. */
const KEEP_ALIVE_MS = 20 * SECOND;

const openSockets = new WeakMap<Context, Set<WebSocket>>();

/** A session on a WebSocket of its own, so that closing the socket is all the cleaning up that Janus needs. */
export async function openSession(ctx: Context, onEnd = () => {}) {
  const { MUSTER_JANUS_URL: url, MUSTER_JANUS_SECRET: apisecret } = callSettings(ctx);
  const socket = new WebSocket(url!, 'janus-protocol', {
    handshakeTimeout: ANSWER_WITHIN_MS,
    perMessageDeflate: false,
  });
  /** By transaction, and by handle. */
  const [answers, events] = [new EventEmitter(), new EventEmitter()];
  const close = () => socket.terminate();
  let sessionId: number | undefined;

  async function request(janus: string, fields: object = {}): Promise<JanusMessage> {
    const transaction = randomUUID();
    const replies = on(answers, transaction, { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) });
    socket.send(JSON.stringify({ janus, transaction, apisecret, session_id: sessionId, ...fields }));
    for await (const [reply] of replies as AsyncIterable<[JanusMessage]>) {
      const { error: reason = reply.error?.reason, error_code: code } = reply.plugindata?.data ?? {};
      if (reason) throw Object.assign(new Error(reason), { code });
      // A message to a plugin is acknowledged first, and answered later.
      if (reply.janus !== 'ack' || janus !== 'message') return reply;
    }
    throw new Error('Janus did not answer');
  }

  const keepAlive = setInterval(() => request('keepalive').catch(close), KEEP_ALIVE_MS);
  const sockets = openSockets.get(ctx) ?? new Set();
  openSockets.set(ctx, sockets.add(socket));
  socket.on('error', close);
  socket.on('close', () => {
    clearInterval(keepAlive);
    sockets.delete(socket);
    onEnd();
  });
  socket.on('message', (text) => {
    const message: JanusMessage = JSON.parse(String(text));
    const { janus, transaction, sender, plugindata, jsep } = message;
    if (janus === 'hangup' || janus === 'timeout') return close();
    if (plugindata && !plugindata.data.error) events.emit(String(sender), plugindata.data, jsep);
    if (transaction) answers.emit(transaction, message);
  });

  try {
    await once(socket, 'open');
    sessionId = (await request('create')).data!.id;
  } catch (error) {
    close();
    throw error;
  }

  async function attach() {
    const { id } = (await request('attach', { plugin: 'janus.plugin.videoroom' })).data!;
    return {
      ask: (body: object, jsep?: Description) => request('message', { handle_id: id, body, jsep }),
      addCandidate: (candidate: Negotiation['candidate']) => request('trickle', { handle_id: id, candidate }),
      /** Answers and unasked events both come here. */
      listen: (listener: (event: RoomEvent, description: Description) => void) => events.on(String(id), listener),
    };
  }

  return { attach, close };
}

export const closeSessions = (ctx: Context) => openSockets.get(ctx)?.forEach((socket) => socket.terminate());
