import { DAY, groupRoutes, HOUR, MINUTE, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { organisation, taskOf, uploadPhoto } from './publications/support';
import { answer, create, csvRows, depot, edit, forEveryone, madeAt, move, read, refusal } from './support';
import { review, tasksOf } from './support';

const startAt = '2027-01-04T08:00:00Z';
const checklist = [
  { text: 'Fridge', kind: 'number', required: true },
  { text: 'Shelf', kind: 'photo' },
];

test('when a finished task is reassigned, its answers stay with whoever gave them, and prove nothing for the next', async () => {
  const { maya, ana, wei, group } = await depot();
  const task = await create(maya, { assigneeGroupId: group.id, checklist, checkedBy: 'creator' });
  const [first, second] = [await uploadPhoto(ana), await uploadPhoto(ana)];
  await answer(ana, task, 0, { value: 3 });
  await answer(ana, task, 1, { addFileIds: [first.fileId] });
  const reassigned = await edit(maya, await move(ana, task, 'done'), { assigneeUserId: wei.id });
  expect(reassigned.checklist).toMatchObject([{ done: false }, { done: false }]);
  expect(await refusal(move(wei, task, 'done'))).toMatchObject({ code: 'stepsMissing' });
  await answer(wei, task, 0, { value: 7 });
  await move(wei, task, 'done');

  const toCheck = await maya.all(taskRoutes.toCheck);
  expect(Object.fromEntries(toCheck.map((work) => [work.person.name, work.task.checklist[0].value]))).toEqual({
    'Ana Ribeiro': 3,
    'Wei Chen': 7,
  });
  const readings = async (person, route, input) =>
    csvRows(await person.call(route, input)).map((row) => row['Step: Fridge']);
  const ofAna = { query: { filter: 'team', personId: ana.id, status: 'done' } };
  expect(await readings(maya, trackingRoutes.exportParts, { params: task })).toEqual(['3', '7']);
  expect(await readings(maya, trackingRoutes.exportView, ofAna)).toEqual(['3']);
  expect(await readings(wei, trackingRoutes.exportView, ofAna)).toEqual(['']);
  expect(await readings(ana, trackingRoutes.exportView, { query: { status: 'done' } })).toEqual(['']);

  await edit(maya, await read(maya, task), { assigneeUserId: null, ...forEveryone(group) });
  await move(ana, task, 'open');
  expect((await answer(ana, task, 1, { addFileIds: [second.fileId] })).checklist).toMatchObject([
    { value: 3 },
    { attachments: [{ fileId: first.fileId }, { fileId: second.fileId }] },
  ]);
});

test("offline work does not clear a teammate's later answer, and a finish keeps its time if the creator's came later", async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  const shared = await create(maya, { assigneeGroupId: group.id, checklist });
  const own = await create(maya, { assigneeUserId: ana.id, dueAt: '2027-01-04T08:30:00Z' });
  await answer(ana, shared, 0, { value: 3 });
  const offlineAt = server.now() + MINUTE;
  await server.advance(HOUR);
  await answer(wei, shared, 0, { value: 4 });
  await move(maya, own, 'done');

  const cleared = await answer(ana, shared, 0, { value: null, ...madeAt(offlineAt) });
  expect(cleared.checklist[0]).toMatchObject({ value: 4, answeredBy: { id: wei.id } });
  await move(ana, own, 'done', { baseVersion: own.version, ...madeAt(offlineAt) });
  const completedAt = new Date(offlineAt).toISOString();
  expect(await tasksOf(ana, { status: 'done', timing: 'onTime' })).toMatchObject([{ id: own.id, completedAt }]);
  expect((await maya.all(taskRoutes.timeline, { params: own }))[0]).toMatchObject({ actor: { id: ana.id } });
});

test('a second reason for sending work back is refused rather than dropped', async () => {
  const { maya, ana, wei, group } = await depot();
  const task = await create(wei, { assigneeGroupId: group.id, checkedBy: 'groupAdmins' });
  await move(ana, task, 'done');
  await review(maya, task, 'sentBack', { reason: 'Blurred' });
  expect(await refusal(review(wei, task, 'sentBack', { reason: 'Wrong shelf' }))).toMatchObject({ code: 'notWaiting' });
});

test("a group's admin cannot make one occurrence's wording the rule", async () => {
  const { server, maya, wei, group } = await depot({ startAt });
  const daily = { assigneeGroupId: group.id, dueDate: '2027-01-04', timeZone: 'UTC', repeat: { every: 'day' } };
  const today = await edit(wei, await create(wei, daily), { title: 'Today only' });
  await edit(maya, today, { scope: 'series' });
  await server.advance(DAY);
  expect((await tasksOf(wei)).map(({ title }) => title)).toEqual(['Today only', 'Order gloves']);
});

test('a lead cannot undo a miss by reassigning, and people with no site show each other no files', async () => {
  const { server, maya, ana, omar, publish } = await organisation();
  await publish({ repeat: { every: 'day' }, dueTime: '12:00' });
  const { id } = await taskOf(ana);
  await server.advance(2 * DAY);
  const missed = await read(ana, { id });
  expect(missed.cause).toBe('missed');
  expect(await refusal(edit(ana, missed, { assigneeUserId: omar.id }))).toMatchObject({ code: 'closed' });

  await publish({ groupMode: 'everyone' });
  const policy = await taskOf(maya);
  const attached = maya.call(taskRoutes.attach, {
    params: policy,
    body: { fileIds: [(await uploadPhoto(maya)).fileId] },
  });
  expect([policy.can.attach, (await refusal(attached)).code]).toEqual([false, 'forbidden']);
});

test('the list of people on a published task is offered only to those who can open it', async () => {
  const { priya, ana, omar, publish } = await organisation();
  await publish({ groupMode: 'everyone' });
  const task = await taskOf(omar);
  const offeredAndOpened = async (person) => [
    (await read(person, task)).hasPeople,
    (await person.attempt(trackingRoutes.parts, { params: task })).status,
  ];
  expect(await Promise.all([priya, ana, omar].map(offeredAndOpened))).toEqual([
    [true, 200],
    [true, 200],
    [false, 403],
  ]);
});

test("a leaver's work can be accepted, but not sent back to nobody", async () => {
  const { maya, ana, group } = await depot();
  const task = await create(maya, { assigneeGroupId: group.id, groupMode: 'everyone', checkedBy: 'creator' });
  await move(ana, task, 'done');
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: ana.id } });
  const decide = (decision) =>
    maya.attempt(taskRoutes.review, { params: task, body: { decision, reason: 'Blurred', userId: ana.id } });
  expect((await decide('sentBack')).body.code).toBe('noAssignee');
  expect((await decide('accepted')).body.progress.done).toBe(1);
});

test('undoing a reopening brings back who finished it, when, and its check, unless the work was touched meanwhile', async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  const fields = { checklist: [{ text: 'Lock up' }], checkedBy: 'creator' };
  const shared = await create(maya, { ...fields, assigneeGroupId: group.id });
  const each = await create(maya, { ...fields, ...forEveryone(group) });
  const reopen = async (person, task) => {
    const made = madeAt(server.now());
    await move(person, task, 'open', made);
    return { undoes: made.origin.changeId, ...madeAt(server.now()) };
  };
  for (const task of [shared, each]) {
    await move(ana, task, 'done');
    await review(maya, task, 'accepted', { userId: ana.id });
  }
  const before = [await read(ana, shared), await read(ana, each)];
  await server.advance(HOUR);

  await move(maya, shared, 'done', await reopen(maya, shared));
  const undo = await reopen(ana, each);
  await move(wei, each, 'inProgress');
  await move(ana, each, 'done', undo);
  await move(ana, each, 'done', undo);
  const { completedAt } = before[0];
  expect(await read(ana, shared)).toMatchObject({ assigneeUserId: ana.id, completedAt, review: 'accepted' });
  expect((await read(ana, each)).part).toEqual(before[1].part);
  expect(await maya.all(taskRoutes.toCheck)).toEqual([]);

  for (const task of [shared, each]) {
    const late = await reopen(ana, task);
    await answer(ana, task, 0, { done: true });
    await move(ana, task, 'done', late);
  }
  expect(await maya.all(taskRoutes.toCheck)).toHaveLength(2);
});
