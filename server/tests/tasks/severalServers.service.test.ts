import { randomBytes } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../support/apiClient';
import { end, serveProcess } from '../support/processes';
import { startRedis } from '../support/redis';
import { emptyStore, scratchFolder, testServer } from '../support/testServer';
import { create, move, noticesOf, tasksOf } from './support';

const COUNT = 60;

test('with two server processes, each reminder, overdue notice and next occurrence comes once', async () => {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const secretKey = randomBytes(32).toString('hex');
  const env = { ...(await emptyStore()), MUSTER_REDIS_URL: redis.url, MUSTER_SECRET_KEY: secretKey };
  // The tasks are made a day ago, so that both processes find all of their timed work due as they start.
  const now = Date.now();
  const yesterday = await testServer({ env, startAt: new Date(now - DAY).toISOString() });
  const [ana, wei] = [await yesterday.person('Ana Ribeiro'), await yesterday.person('Wei Chen')];
  const daily = (title, dueAt) =>
    Promise.all(
      Array.from({ length: COUNT }, () =>
        create(ana, { title, assigneeUserId: wei.id, dueAt: new Date(dueAt).toISOString(), repeat: { every: 'day' } }),
      ),
    );
  const soon = await daily('Soon', now + 30 * MINUTE);
  await daily('Late', now - HOUR);
  const servers = await Promise.all(
    [1, 2].map(async () => {
      const served = await serveProcess({ ...env, MUSTER_DATA_DIR: scratchFolder() });
      onTestFinished(() => end(served.child));
      return served;
    }),
  );
  const dueJobs = yesterday.ctx.db
    .selectFrom('jobs')
    .select('key')
    .where('kind', '=', 'taskTimer')
    .where('runAt', '<', now);
  await expect.poll(() => dueJobs.execute(), { timeout: 30_000 }).toEqual([]);

  await yesterday.advance(DAY);
  const weis = servers.map(({ url }) => apiClient(() => url, wei.token));
  await Promise.all(soon.flatMap((task) => weis.map((client) => move(client, task, 'done'))));

  const tally = (names) => names.reduce((counts, name) => ({ ...counts, [name]: (counts[name] ?? 0) + 1 }), {});
  expect(tally(await noticesOf(wei))).toEqual({
    'Ana Ribeiro assigned you a task': 2 * COUNT,
    'A task is due soon': COUNT,
    'A task is overdue': COUNT,
    'A new task for you': 2 * COUNT,
  });
  expect(tally((await tasksOf(wei)).map(({ title }) => title))).toEqual({ Soon: COUNT, Late: 2 * COUNT });
});
