import { backgroundWorkRoutes as work, HOUR } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createPeople } from '../../src/directory';
import { features } from '../../src/features';
import { notify, withdrawNotifications } from '../../src/notifications';
import { allJobs, defineListJob, newId, schedule } from '../../src/platform';
import { catchUp } from '../../src/platform/streams';
import { testServer } from '../support/testServer';

function serverWith(...jobs) {
  features.push({ jobs });
  onTestFinished(() => void features.pop());
  return testServer({ env: { MUSTER_LOG_LEVEL: 'silent' } });
}

const mark = (tx, name) => tx.db.insertInto('settings').values({ name, value: 'mark' }).execute();
const marks = async ({ ctx }) =>
  (await ctx.db.selectFrom('settings').select('name').where('value', '=', 'mark').execute()).map(({ name }) => name);
const numbered = (prefix, count) => Array.from({ length: count }, (_, number) => `${prefix}${number}`);

test('a batch that keeps failing is listed with its cause, is never dropped, and goes on where it stopped', async () => {
  let broken = 'item5';
  const job = defineListJob({
    kind: 'marking',
    label: 'Marking',
    batchSize: 2,
    async runBatch(tx, items) {
      for (const item of items) await mark(tx, item);
      if (items.includes(broken)) throw new Error('Out of ink');
    },
    finish: (tx) => mark(tx, 'finished'),
  });
  const server = await serverWith(job);
  const admin = await server.admin();
  await server.ctx.write((tx) => job.start(tx, { key: 'all', items: numbered('item', 9), payload: null }));
  for (let hour = 0; hour < 20; hour++) await server.advance(HOUR);
  await server.restart();
  expect(await job.progress(server.ctx, 'all')).toEqual({ done: 4, total: 9, hasFailed: true });
  await admin.call(work.act, { body: { kind: 'marking', action: 'dismiss' } });
  expect((await admin.call(work.list)).items).toMatchObject([
    { label: 'Marking', state: 'retrying', causes: [{ message: 'Out of ink' }] },
  ]);

  broken = undefined;
  await admin.call(work.act, { body: { kind: 'marking', action: 'retry' } });
  await server.advance();
  expect((await marks(server)).sort()).toEqual(['finished', ...numbered('item', 9)]);
  expect(await job.progress(server.ctx, 'all')).toBe(null);
  expect(await server.ctx.db.selectFrom('jobBatches').selectAll().execute()).toEqual([]);
});

test('urgent work, a short job and a request all pass a long job and a crowd of timers', async () => {
  const order = [];
  const note = async (tx, name) => tx.afterCommit(() => order.push(name));
  const list = defineListJob({ kind: 'list', batchSize: 1, runBatch: (tx, [item]) => note(tx, item) });
  const [timer, urgent] = [
    { kind: 'timer', run: note },
    { kind: 'urgent', priority: 'urgent', run: note },
  ];
  const server = await serverWith(list, timer, urgent);
  await server.ctx.write(async (tx) => {
    await list.start(tx, { items: numbered('long', 100), payload: null });
    for (const key of numbered('timer', 200)) await schedule(tx, timer, { key, payload: key });
  });
  await server.ctx.write(async (tx) => {
    await note(tx, 'request');
    await list.start(tx, { items: numbered('short', 3), payload: null });
    await schedule(tx, urgent, { key: 'urgent', payload: 'urgent' });
  });
  await server.advance();
  expect(new Set(order).size).toBe(305);
  expect(order).toHaveLength(305);
  const last = Math.min(order.indexOf('long99'), order.indexOf('timer199'));
  for (const name of ['request', 'urgent', 'short2']) expect(order.indexOf(name), name).toBeLessThan(last);
});

test('a notification that is withdrawn while its batches wait reaches nobody who has lost it', async () => {
  const server = await testServer();
  const fields = numbered('person', 600).map((name) => ({ name, email: `${name}@example.test` }));
  const ids = (await server.ctx.write((tx) => createPeople(tx, fields))).map(({ id }) => id);
  const [kept, deleted, containerId] = [newId(), newId(), newId()];
  const content = { kind: 'task', targetType: 'task', title: 'Secret', body: '', link: '/tasks', containerId };
  await server.ctx.write(async (tx) => {
    for (const targetId of [kept, deleted]) await notify(tx, ids, { ...content, targetId });
    await withdrawNotifications(tx, { targetId: deleted });
    await withdrawNotifications(tx, { containerId, userIds: ids.slice(100, 500) });
  });
  await server.advance();
  const rows = await server.ctx.db
    .selectFrom('notifications')
    .select(['userId', 'targetId'])
    .orderBy('userId')
    .execute();
  expect(rows).toEqual([...ids.slice(0, 100), ...ids.slice(500)].sort().map((userId) => ({ userId, targetId: kept })));
});

test('clients that are reset together are given moments to fetch that are spread out', async () => {
  const server = await testServer();
  const { id } = await server.person('Ana');
  const sync = (cursors) => catchUp(server.ctx, { id, department: '', roles: [] }, cursors);
  const started = performance.now();
  const answers = await Promise.all(Array.from({ length: 300 }, () => sync({})));
  const latest = Math.max(...answers.map(({ refetchInMs }) => refetchInMs));
  expect(latest + performance.now() - started).toBeGreaterThan(2980);
  expect(await sync(answers[0].cursors)).toMatchObject({ reset: [], refetchInMs: 0 });
});

test('every job has a kind of its own, and a label for admins', () => {
  expect(allJobs({ features }).filter(({ label }) => !label)).toEqual([]);
  const kinds = allJobs({ features }).map(({ kind }) => kind);
  expect(kinds).toEqual([...new Set(kinds)]);
});
