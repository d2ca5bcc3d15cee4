import { chatRoutes, DAY, HOUR, MINUTE, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { SYSTEM } from '../../src/platform';
import { lockTask } from '../../src/tasks/access';
import { saveTask } from '../../src/tasks/actions/save';
import { MAX_PARTS_AT_ONCE, partsJob } from '../../src/tasks/jobs/parts';
import { addPeople } from '../platform/fanOuts';
import { createGroup } from '../support/groups';
import { testServer } from '../support/testServer';
import { create, edit, forEveryone, leave, move, noticesOf, read, tasksOf } from './support';

const SIZE = MAX_PARTS_AT_ONCE + 103;

/** Ana's part is in the first batch, and Wei's in the last. */
async function largeGroup() {
  const server = await testServer({ startAt: '2027-03-01T08:00:00Z' });
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const others = await addPeople(server.ctx, SIZE - 3);
  const wei = await server.person('Wei Chen');
  const memberIds = [ana, ...others, wei].map(({ id }) => id);
  const group = await maya.call(chatRoutes.create, { body: { kind: 'group', name: 'Campus', memberIds } });
  await server.advance();
  async function partsBy(column, task) {
    await server.advance();
    const parts = await server.ctx.db.selectFrom('taskParts').select(column).where('taskId', '=', task.id).execute();
    return parts.reduce((counts, part) => ({ ...counts, [part[column]]: (counts[part[column]] ?? 0) + 1 }), {});
  }
  return { server, maya, ana, wei, group, partsBy };
}

test('every change to a task for a large group reaches all its parts', async () => {
  const { server, maya, ana, wei, group, partsBy } = await largeGroup();
  const task = await create(maya, forEveryone(group));
  expect(task.progress).toMatchObject({ done: 0, total: SIZE });
  expect(await partsBy('listState', task)).toEqual({ unfinished: SIZE });
  await move(ana, task, 'done');

  // The second edit starts while the first is still being written.
  await edit(maya, await edit(maya, await read(maya, task), { dueDate: '2027-03-04' }), { dueDate: '2027-03-05' });
  expect(await partsBy('dueDate', task)).toEqual({ '2027-03-05': SIZE });
  await move(maya, task, 'cancelled', { scope: 'task' });
  expect(await partsBy('listState', task)).toEqual({ cancelled: SIZE });
  await leave(wei, group);
  await move(maya, task, 'open', { scope: 'task' });
  expect(await partsBy('listState', task)).toEqual({ unfinished: SIZE - 2, done: 1, deleted: 1 });
  expect((await read(maya, task)).progress).toMatchObject({ done: 1, total: SIZE - 1 });

  await maya.call(taskRoutes.remove, { params: task });
  expect(await tasksOf(maya)).toEqual([]);
  expect(await partsBy('listState', task)).toEqual({ deleted: SIZE });
  await maya.call(taskRoutes.restore, { params: task });
  await edit(maya, await read(maya, task), { assigneeGroupId: null, assigneeUserId: wei.id });
  expect(await partsBy('listState', task)).toEqual({ unfinished: 1, done: 1, deleted: SIZE - 2 });

  // Ana's finish is all that counts until the others have their parts again, and must not end the task.
  expect((await edit(maya, await read(maya, task), forEveryone(group))).status).toBe('open');
  await server.advance();
  expect(await read(maya, task)).toMatchObject({ status: 'open', progress: { done: 1, total: SIZE - 1 } });
  expect(await noticesOf(maya)).not.toContain('Everyone has finished a task');
});

test('the last batch of an earlier change does not finish a task that has just gone to another group', async () => {
  const { server, maya, ana, wei, group } = await largeGroup();
  const office = await createGroup(maya, [ana]);
  for (const isNewAssignment of [false, true]) {
    const task = await create(maya, forEveryone(group));
    await server.advance();
    await move(wei, task, 'done');
    await server.ctx.write(async (tx) => {
      await saveTask(tx, await lockTask(tx, task.id), { assigneeGroupId: office.id }, { actor: SYSTEM });
      await partsJob.runBatch(tx, { taskId: task.id, isNewAssignment }, wei.id);
    });
    await server.advance();
    expect(await read(maya, task)).toMatchObject({ status: 'open', progress: { done: 1, total: 3 } });
  }
});

test('each member of a large group hears once of each thing that happens to its task', async () => {
  const { server, maya, ana, group } = await largeGroup();
  const task = await create(maya, forEveryone(group));
  await server.advance();
  await edit(maya, await read(maya, task), { dueAt: '2027-03-01T12:00:00Z', reminderMinutes: 60 });
  await server.advance();
  expect(await maya.call(trackingRoutes.nudge, { params: task })).toEqual({ reminded: SIZE - 1 });
  for (const hours of [0, 3.5, 1]) await server.advance(hours * HOUR);
  await move(maya, task, 'cancelled', { scope: 'task' });
  await server.advance();
  const notices = server.ctx.db.selectFrom('notifications').where('userId', '!=', maya.id);
  const counts = notices
    .select(({ fn }) => [fn.countAll().as('sent'), fn.count('userId').distinct().as('people')])
    .groupBy('title');
  expect(await noticesOf(ana)).toEqual([
    'Maya Okafor assigned you a task',
    'Maya Okafor rescheduled a task',
    'Maya Okafor reminds you of a task',
    'A task is due soon',
    'A task is overdue',
    'Maya Okafor cancelled a task',
  ]);
  expect(await counts.execute()).toEqual(Array(6).fill({ sent: SIZE - 1, people: SIZE - 1 }));

  await edit(maya, await read(maya, task), { assigneeGroupId: null, assigneeUserId: maya.id });
  await server.advance();
  expect(await notices.select('id').execute()).toEqual([]);
});

test('a missed occurrence of a large group closes all its parts, and opening it again gives them back', async () => {
  const { server, maya, ana, group, partsBy } = await largeGroup();
  const repeat = { every: 'day', closeMissed: true };
  const task = await create(maya, { ...forEveryone(group), dueDate: '2027-03-01', timeZone: 'UTC', repeat });
  await server.advance();
  await move(ana, task, 'done');
  await server.advance(DAY);
  await server.advance(DAY);
  expect(await partsBy('listState', task)).toEqual({ missed: SIZE - 1, done: 1 });
  expect((await move(maya, task, 'open', { scope: 'task' })).status).toBe('open');
  expect(await partsBy('listState', task)).toEqual({ unfinished: SIZE - 1, done: 1 });
});

test('tasks that are imported for a large group are announced once', async () => {
  const { server, maya, ana, wei } = await largeGroup();
  const content = 'title,group,progress\nRead this,Campus,0 of 3\nSign that,Campus,0 of 3';
  await maya.call(trackingRoutes.importTasks, { file: { name: 'tasks.csv', content } });
  await server.advance();
  await server.advance(MINUTE);
  for (const person of [ana, wei]) expect(await noticesOf(person)).toEqual(['Maya Okafor assigned you 2 tasks']);
});
