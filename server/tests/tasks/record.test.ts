import {
  chatRoutes,
  DAY,
  fileRoutes,
  HOUR,
  MINUTE,
  notificationRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../../src/directory';
import { addMembers } from '../../src/groups';
import { withDigest } from '../../src/tasks/notices/digest';
import { createTask } from '../../src/tasks';
import { withSites } from '../sites/support';
import { say } from '../chat/support';
import { answer, create, csvRows, depot, edit, forEveryone, join, leave, madeAt, move, noticesOf } from './support';
import { peopleOn, read, refusal, setAccount, tasksOf, tick } from './support';

const startAt = '2027-01-04T08:00:00Z';
const loadOf = async (viewer, person) =>
  (await viewer.all(trackingRoutes.workloads)).find((load) => load.person?.id === person.id);
const changeMany = (person, tasks, change) =>
  person.call(trackingRoutes.changeMany, { body: { ids: tasks.map(({ id }) => id), change } });

test('a finish and an excusal outlast leaving and coming back', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  await join(maya, group, sam);
  const task = await create(maya, forEveryone(group));
  await maya.call(taskRoutes.excuse, { params: { id: task.id, userId: sam.id }, body: { excused: true } });
  await leave(sam, group);
  await join(maya, group, sam);
  for (const person of [maya, ana, wei]) await move(person, task, 'done');
  await leave(wei, group);

  const listed = ['Ana done', 'Maya done', 'Wei done', 'Sam excused'];
  expect([(await read(maya, task)).progress, await peopleOn(maya, task)]).toEqual([{ done: 3, total: 3 }, listed]);
  expect(csvRows(await maya.call(trackingRoutes.exportParts, { params: task }))).toHaveLength(4);
  expect((await maya.all(trackingRoutes.parts, { params: task })).map(({ hasLeft }) => hasLeft)).toEqual([
    false,
    false,
    true,
    false,
  ]);
  expect([await tasksOf(wei, { status: 'done' }), await loadOf(maya, wei)]).toMatchObject([[], { onTime: 1 }]);
  await join(maya, group, wei);
  expect([await tasksOf(wei, { status: 'done' }), await peopleOn(maya, task)]).toMatchObject([
    [{ id: task.id }],
    listed,
  ]);
});

test('reassigning keeps what was done, even by the new assignee, and asks for a finished task again', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  const task = await create(maya, { ...forEveryone(group), checklist: [{ text: 'Read it' }] });
  await tick(ana, task, 0);
  const { part } = await move(ana, task, 'done');
  await changeMany(maya, [task], { assigneeUserId: ana.id });
  expect(await tasksOf(ana)).toMatchObject([{ status: 'open', hasPeople: true, checklist: [{ done: false }] }]);
  expect(await peopleOn(maya, task)).toEqual(['Maya open', 'Wei open', 'Ana done']);

  await changeMany(maya, [task], { assigneeUserId: sam.id });
  await move(sam, task, 'done');
  await changeMany(maya, [task], { assigneeUserId: wei.id });
  expect([await tasksOf(wei), (await noticesOf(wei)).at(-1)]).toMatchObject([
    [{ status: 'open' }],
    'Maya Okafor assigned you a task',
  ]);
  expect([await loadOf(maya, ana), await loadOf(maya, sam)]).toMatchObject([{ onTime: 1 }, { onTime: 1, open: 0 }]);

  await changeMany(maya, [task], forEveryone(group));
  expect(await read(ana, task)).toMatchObject({ part, progress: { done: 2, total: 4 }, checklist: [{ done: true }] });
  expect(await peopleOn(maya, task)).toEqual(['Maya open', 'Wei open', 'Ana done', 'Sam done']);
});

test("a view of a person shows that person's part, and changes nobody else's", async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  const task = await create(maya, { ...forEveryone(group), dueAt: '2027-01-04T09:00:00Z' });
  await server.advance(2 * HOUR);
  await move(ana, task, 'done');
  const ofAna = { filter: 'team', personId: ana.id, status: 'done', timing: 'late' };
  const done = { userId: ana.id, status: 'done', completedAt: expect.stringContaining('T10:00') };
  expect(await tasksOf(maya, ofAna)).toMatchObject([{ part: done, can: { changeStatus: false, close: false } }]);
  expect(await tasksOf(ana, { status: 'done' })).toMatchObject([{ status: 'open', part: done }]);
  expect(csvRows(await maya.call(trackingRoutes.exportView, { query: ofAna }))).toMatchObject([
    { Status: 'Done', Overdue: 'No', Finished: '2027-01-04 10:00' },
  ]);
  expect((await changeMany(maya, [task], { status: 'done', personId: wei.id })).refused).toHaveLength(1);
  expect(await peopleOn(maya, task)).toEqual(['Maya open', 'Wei open', 'Ana done']);
  expect(await changeMany(maya, [task], { status: 'done' })).toEqual({ refused: [], ownPartOnly: [task.id] });

  await changeMany(maya, [task], { status: 'cancelled', scope: 'task' });
  expect([await tasksOf(maya, ofAna), await maya.all(trackingRoutes.workloads)]).toEqual([[], []]);
  expect(await peopleOn(maya, task)).toContain('Ana done');
});

test('work done offline keeps its wording and its time, and counts if the task was closed only later', async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  const task = await create(maya, { ...forEveryone(group), checklist: [{ text: 'Hinge' }] });
  const offlineAt = server.now() + MINUTE;
  await server.advance(HOUR);
  await edit(maya, task, { checklist: [{ id: task.checklist[0].id, text: 'Lock' }] });
  await move(maya, task, 'done', { scope: 'task' });
  await server.advance(HOUR);

  const ticked = { done: true, seenText: 'Hinge', ...madeAt(offlineAt) };
  const changed = { code: 'stepChanged', task: { checklist: [{ text: 'Lock', done: false }] } };
  expect(await refusal(answer(ana, task, 0, ticked))).toMatchObject(changed);
  expect(await refusal(answer(ana, task, 0, { ...ticked, seenText: undefined }))).toMatchObject(changed);
  const { checklist } = await answer(ana, task, 0, { ...ticked, despiteChange: true });
  expect(checklist).toMatchObject([{ text: 'Lock', done: true, answeredText: 'Hinge' }]);
  expect(await move(ana, task, 'done', madeAt(offlineAt))).toMatchObject({ myStatus: 'done', progress: { done: 1 } });
  expect(await refusal(move(wei, task, 'done', madeAt(server.now())))).toMatchObject({ code: 'closed' });
  await ana.call(taskRoutes.comment, { params: task, body: { body: 'Stiff', ...madeAt(offlineAt) } });
  const createdAt = new Date(offlineAt).toISOString();
  expect((await ana.all(taskRoutes.timeline, { params: task })).slice(0, 3)).toMatchObject([
    { body: 'Stiff', createdAt },
    { changes: [{ field: 'part', to: 'done' }], createdAt },
    { changes: [{ field: 'tick', to: 'Hinge' }], createdAt },
  ]);
});

test('work done offline before a move to another site is taken, without showing the task again', async () => {
  const { server, leeds, boston, staff, change } = await withSites();
  const [ana, wei] = [await staff('Ana Ribeiro', leeds), await staff('Wei Chen', leeds)];
  const checklist = [{ text: 'Fridge', kind: 'number', required: true }];
  const claimed = await create(wei, { assigneeGroupId: leeds.id, assigneeUserId: ana.id, checklist });
  const each = await create(wei, { ...forEveryone(leeds), checklist });
  await move(ana, claimed, 'inProgress');
  const offlineAt = server.now() + MINUTE;
  await server.advance(HOUR);
  await change(ana, { siteId: boston.id });
  await server.advance(HOUR);

  for (const task of [claimed, each]) {
    const gone = { id: task.id, removed: true };
    expect(await refusal(answer(ana, task, 0, { value: 3, ...madeAt(server.now()) }))).toMatchObject({
      code: 'notFound',
    });
    const missing = await refusal(move(ana, task, 'done', madeAt(offlineAt)));
    expect([missing.code, missing.task]).toEqual(['stepsMissing', undefined]);
    expect(await answer(ana, task, 0, { value: 3, ...madeAt(offlineAt) })).toEqual(gone);
    expect(await move(ana, task, 'done', { baseVersion: 2, ...madeAt(offlineAt) })).toEqual(gone);
  }
  expect(await read(wei, claimed)).toMatchObject({ status: 'done', assigneeUserId: ana.id, checklist: [{ value: 3 }] });
  expect([await peopleOn(wei, each), await tasksOf(ana, { status: 'done' })]).toEqual([['Wei open', 'Ana done'], []]);
});

test('whoever finished a task hears that it was reopened, and finds it after leaving and rejoining', async () => {
  const { maya, ana, wei, group } = await depot();
  const unclaimed = await create(maya, { assigneeGroupId: group.id });
  const given = await create(maya, { assigneeGroupId: group.id, assigneeUserId: wei.id });
  await move(ana, unclaimed, 'done');
  await move(wei, given, 'done');
  await leave(wei, group);
  await join(maya, group, wei);
  for (const task of [unclaimed, given]) await move(maya, task, 'open');
  expect((await noticesOf(ana)).at(-1)).toBe('Maya Okafor reopened a task');
  expect(await tasksOf(wei)).toMatchObject([{ assigneeUserId: null }, { assigneeUserId: wei.id }]);

  const delegated = await create(ana, { assigneeUserId: wei.id });
  await setAccount(maya, ana, 'disabled');
  const handBack = wei.call(taskRoutes.handBack, { params: delegated, body: { reason: 'Busy' } });
  expect([await refusal(handBack), await read(wei, delegated)]).toMatchObject([
    { code: 'noCreator' },
    { isMine: true },
  ]);
});

test('many join a group with many tasks: each is told once across a restart, and members get one small event', async () => {
  const { server, maya, ana, sam, group } = await depot();
  const tasks = [];
  for (let at = 0; at < 25; at++) tasks.push(await create(maya, { title: `Task ${at}`, ...forEveryone(group) }));
  const crowd = Array.from({ length: 400 }, (_, at) => ({ name: `Picker ${at}`, email: `p${at}@example.test` }));
  const ids = (await server.ctx.write((tx) => createPeople(tx, crowd))).map(({ id }) => id);
  await server.ctx.write((tx) => addMembers(tx, group.id, [sam.id, ...ids]));
  await server.restart();
  await server.advance();
  expect([await noticesOf(sam), (await tasksOf(sam)).length]).toEqual([['25 new tasks for you'], 25]);
  const told = await server.ctx.db.selectFrom('notifications').select('userId').where('userId', 'in', ids).execute();
  expect(told.map(({ userId }) => userId).sort()).toEqual(ids.toSorted());

  const live = await ana.connect();
  await leave(sam, group);
  expect(await tasksOf(sam)).toEqual([]);
  await server.advance();
  await expect.poll(() => live.records('task:recount')).toEqual([{ id: group.id }]);
  expect([live.records('task:update'), live.records('task:progress')]).toEqual([[], []]);
  expect(new Set((await tasksOf(ana)).map(({ progress }) => progress.total))).toEqual(new Set([403]));
});

test('the notices of work that was cut short still go out, once', async () => {
  const { server, maya, ana } = await depot();
  const actor = { kind: 'user', id: maya.id, name: maya.name, roles: [] };
  const cutShort = withDigest(server.ctx, async (write) => {
    for (const title of ['Sweep', 'Mop']) await write((tx) => createTask(tx, actor, { title, assigneeUserId: ana.id }));
    throw new Error('Killed');
  });
  await expect(cutShort).rejects.toThrow('Killed');
  await server.restart(MINUTE);
  await server.advance();
  expect(await ana.all(notificationRoutes.list)).toMatchObject([
    { title: 'Maya Okafor assigned you 2 tasks', body: 'Sweep, Mop' },
  ]);
});

test("a task keeps its message's files, for an assignee outside the chat and after the message has gone", async () => {
  const { server, ana, wei, sam, group } = await depot();
  const { fileId } = await wei.call(fileRoutes.upload, { file: { name: 'plan.txt', content: 'exits' } });
  const message = await say(await wei.connect(), group, 'See this', { fileIds: [fileId] });
  const body = { id: crypto.randomUUID(), assigneeUserId: sam.id, messageId: message.id };
  const task = await create(ana, body);
  expect(await create(ana, body)).toEqual(task);
  await wei.call(chatRoutes.deleteMessage, { params: message });
  await server.advance(8 * DAY);
  expect(task.attachments).toMatchObject([{ name: 'plan.txt' }]);
  expect(await sam.call(fileRoutes.download, { params: task.attachments[0] })).toBe('exits');
});
