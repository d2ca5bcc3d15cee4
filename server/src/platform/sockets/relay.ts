import { randomUUID } from 'node:crypto';
import { SECOND } from '@muster/contract';
import type { Redis } from 'ioredis';
import type { Context } from '../context';
import { connectRedis } from '../redis';
import type { Signal } from './signals';

const HEARTBEAT_MS = SECOND;
const SILENCE_MS = 4 * SECOND;
/** On a busy server, signals gather for this long and share one message. */
const GATHER_MS = 10;

interface Envelope {
  from: string;
  /** Counts up by one, so a receiver knows when it has missed some. */
  number: number;
  signals: Signal[];
  isLast?: boolean;
}

/**
 * Carries signals between processes. Redis may drop some, and a process may die between committing and publishing,
 * so `onLoss` is called whenever either may have happened. Returns how to stop.
 */
export async function startRelay(
  ctx: Context,
  publisher: Redis,
  deliver: (signals: Signal[]) => void,
  onLoss: () => void,
) {
  const self = randomUUID();
  // Named after the key, so that installations which share a Redis never hear each other.
  const channel = `muster:${ctx.secrets.sign('relay', '')}`;
  const peers = new Map<string, { number: number; heardAt: number }>();
  let sent = 0;
  let sentAt = 0;
  let waiting: Signal[] = [];

  function flush(isLast?: boolean) {
    const envelope: Envelope = { from: self, number: ++sent, signals: waiting, isLast };
    waiting = [];
    sentAt = performance.now();
    return publisher.publish(channel, JSON.stringify(envelope)).catch(() => {});
  }

  function forward(signals: Signal[]) {
    if (waiting.length === 0) setTimeout(flush, Math.max(0, sentAt + GATHER_MS - performance.now()));
    for (const signal of signals) waiting.push(signal);
  }

  const subscriber = await connectRedis(ctx);
  // After a time-out Redis either still takes the subscription or drops the connection, which leads back here.
  subscriber.on('ready', () => void subscriber.subscribe(channel).then(onLoss, onLoss));
  subscriber.on('message', (_, text) => {
    const { from, number, signals, isLast }: Envelope = JSON.parse(text);
    if (from === self) return;
    if (number !== (peers.get(from)?.number ?? 0) + 1) onLoss();
    if (isLast) peers.delete(from);
    else peers.set(from, { number, heardAt: performance.now() });
    deliver(signals);
  });
  await subscriber.subscribe(channel);
  ctx.signalListeners.add(forward);

  const heartbeat = setInterval(() => {
    void flush();
    for (const [peer, { heardAt }] of peers)
      if (performance.now() - heardAt > SILENCE_MS && peers.delete(peer)) onLoss();
  }, HEARTBEAT_MS);

  return async () => {
    clearInterval(heartbeat);
    ctx.signalListeners.delete(forward);
    await flush(true);
    subscriber.disconnect();
  };
}
