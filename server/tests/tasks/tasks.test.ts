import { randomUUID } from 'node:crypto';
import { notificationRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../support/groups';
import { testServer } from '../support/testServer';

async function threePeople() {
  const server = await testServer();
  return [await server.person('Ana Ribeiro'), await server.person('Wei Chen'), await server.person('Sam Idowu')];
}

test('an assignee is told, finishes the task while the creator watches, and cannot delete it', async () => {
  const [ana, wei, sam] = await threePeople();
  const anaLive = await ana.connect();
  const body = {
    title: 'Order gloves',
    assigneeUserId: wei.id,
    dueDate: '2027-03-01',
    timeZone: 'Pacific/Auckland',
    checklist: [{ text: 'Ask' }],
  };
  const task = await ana.call(taskRoutes.create, { body });
  expect(task.dueAt).toBe('2027-03-01T10:59:59.999Z');
  expect(await wei.all(notificationRoutes.list)).toMatchObject([
    { kind: 'task', targetId: task.id, link: `/tasks/${task.id}` },
  ]);
  await wei.call(taskRoutes.tick, { params: { id: task.id, itemId: task.checklist[0].id }, body: { done: true } });
  await wei.call(taskRoutes.setStatus, { params: task, body: { status: 'done' } });
  await expect
    .poll(() => anaLive.records('task:update').at(-1))
    .toMatchObject({ status: 'done', checklist: [{ done: true }] });
  expect((await wei.attempt(taskRoutes.remove, { params: task })).status).toBe(403);
  expect((await sam.attempt(taskRoutes.get, { params: task })).status).toBe(404);
});

test('a group task is on the Team list of members only', async () => {
  const [ana, wei, sam] = await threePeople();
  const body = { title: 'Count radios', assigneeGroupId: (await createGroup(ana, [wei])).id };
  await ana.call(taskRoutes.create, { body });
  const team = { query: { filter: 'team' } };
  expect([
    (await wei.all(trackingRoutes.list, team)).length,
    (await sam.all(trackingRoutes.list, team)).length,
  ]).toEqual([1, 0]);
  expect((await sam.attempt(taskRoutes.create, { body })).status).toBe(404);
});

test('a create is idempotent for good, and its id belongs to its creator', async () => {
  const [ana, wei] = await threePeople();
  const body = { id: randomUUID(), title: 'Once' };
  await Promise.all([1, 2, 3].map(() => ana.call(taskRoutes.create, { body })));
  expect(await ana.all(trackingRoutes.list)).toHaveLength(1);
  expect((await wei.attempt(taskRoutes.create, { body })).status).toBe(409);
  await ana.call(taskRoutes.remove, { params: body });
  expect((await ana.attempt(taskRoutes.create, { body })).status).toBe(404);
  expect(await ana.all(trackingRoutes.list)).toEqual([]);
});

test('a kind that is switched off makes no notification', async () => {
  const [ana, wei] = await threePeople();
  await wei.call(notificationRoutes.setSwitches, { body: { task: false } });
  await ana.call(taskRoutes.create, { body: { title: 'Quietly', assigneeUserId: wei.id } });
  expect(await wei.all(notificationRoutes.list)).toEqual([]);
});
