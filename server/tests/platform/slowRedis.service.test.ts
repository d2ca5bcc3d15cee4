import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Redis } from 'ioredis';
import { expect, onTestFinished, test } from 'vitest';
import { startRedis } from '../support/redis';
import { testServer } from '../support/testServer';

const PAST_COMMAND_TIMEOUT_MS = 2500;

// An unhandled rejection, which would end a real server, fails the run.
test('a server outlasts a Redis that is slow to take its subscription back', async () => {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  let delayMs = 0;
  async function* delayingSubscriptions(commands) {
    for await (const command of commands) yield sleep(command.includes('subscribe') ? delayMs : 0, command);
  }
  const proxy = createServer((socket) =>
    pipeline(socket, delayingSubscriptions, connect(new URL(redis.url).port, '127.0.0.1'), socket, () => {}),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => void proxy.close());
  await once(proxy, 'listening');
  const server = await testServer({ env: { MUSTER_REDIS_URL: `redis://127.0.0.1:${proxy.address().port}` } });
  const live = await (await server.person('Ana')).connect();
  const direct = new Redis(redis.url);
  onTestFinished(() => direct.disconnect());

  delayMs = PAST_COMMAND_TIMEOUT_MS;
  expect(await direct.client('KILL', 'TYPE', 'pubsub')).toBe(1);
  await expect.poll(() => direct.pubsub('CHANNELS')).toHaveLength(1);
  await expect.poll(() => live.records('sync:needed')).not.toEqual([]);
});
