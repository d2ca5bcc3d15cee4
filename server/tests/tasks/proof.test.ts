import {
  DAY,
  fileRoutes,
  groupRoutes,
  notificationRoutes,
  taskRoutes,
  taskTemplateRoutes,
  trackingRoutes,
} from '@muster/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { answer, create, csvRows, depot, edit, forEveryone, leave, move, noticesOf, outcome, read } from './support';
import { refusal, review, setAccount, tasksOf } from './support';

const STEPS = [
  { text: 'Freezer', kind: 'number', unit: '°C', min: -22, max: -18, required: true },
  { text: 'Shelf', kind: 'photo', required: true },
  { text: '=Note', kind: 'text' },
  { text: 'Lock up' },
];
const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();
const photoBy = async (person) =>
  (await person.call(fileRoutes.upload, { file: { name: 'shelf.png', content: await image } })).fileId;
const opens = (fileId, ...people) =>
  Promise.all(people.map((who) => outcome(who.call(fileRoutes.download, { params: { fileId } }))));
const toCheck = async (person) => {
  const items = await person.all(taskRoutes.toCheck, { query: { limit: 1 } });
  expect(await person.call(taskRoutes.toCheckCount)).toEqual({ count: items.length });
  return items.map((item) => item.person.name.split(' ')[0]);
};

test('each kind of step takes its own answer, with who gave it, and keeps the earlier ones', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  const task = await create(wei, { assigneeGroupId: group.id, checklist: STEPS });
  const text = await ana.call(fileRoutes.upload, { file: { name: 'fake.png', content: 'words' } });
  const wrong = [
    [0, { done: true }],
    [0, { value: '5' }],
    [1, { done: true }],
    [1, { fileIds: [text.fileId] }],
    [2, { value: 5 }],
    [3, { value: 'x' }],
    [3, {}],
  ];
  for (const [at, body] of wrong) expect(await outcome(answer(ana, task, at, body)), JSON.stringify(body)).toBe(400);

  expect((await answer(ana, task, 0, { value: 0 })).checklist[0]).toMatchObject({
    done: true,
    value: 0,
    outOfRange: true,
  });
  for (const told of [wei, maya]) {
    expect((await told.all(notificationRoutes.list))[0]).toMatchObject({ body: 'Freezer: 0 °C (Order gloves)' });
  }
  await answer(maya, task, 0, { value: -18.5 });
  const [first, second] = [await photoBy(ana), await photoBy(maya)];
  await answer(ana, task, 1, { addFileIds: [first] });
  expect((await answer(maya, task, 1, { addFileIds: [second] })).checklist[1].attachments).toHaveLength(2);
  await answer(maya, task, 1, { removeFileIds: [first] });
  const { checklist } = await edit(wei, task, {
    checklist: task.checklist.map(({ id, text }) => ({ id, text })).reverse(),
  });
  expect(checklist.slice(2)).toMatchObject([
    { kind: 'photo', attachments: [{ fileId: second }] },
    { min: -22, value: -18.5, outOfRange: false, answeredBy: { id: maya.id }, answeredAt: expect.any(String) },
  ]);
  expect((await wei.all(taskRoutes.timeline, { params: task })).reverse().slice(0, 3)).toMatchObject([
    {
      actor: { id: ana.id },
      changes: [{ field: 'answer', about: 'Freezer', from: null, to: '0 °C', outOfRange: true }],
    },
    { changes: [{ from: '0 °C', to: '-18.5 °C' }] },
    { attachments: [{ fileId: first }] },
  ]);
  expect(await opens(first, wei, sam)).toEqual([200, 404]);
  expect(await outcome(create(wei, { checklist: [{ text: 'Odd', kind: 'number', min: 5, max: 0 }] }))).toBe(400);
});

test('required steps hold on every path, and stay answered once it is finished', async () => {
  const { maya, ana, group } = await depot();
  for (const assignee of [{ assigneeUserId: ana.id }, { assigneeGroupId: group.id }, forEveryone(group)]) {
    const task = await create(maya, { ...assignee, checklist: STEPS });
    await answer(ana, task, 0, { value: -20 });
    expect(await refusal(move(ana, task, 'done'))).toMatchObject({
      code: 'stepsMissing',
      stepIds: [task.checklist[1].id],
    });
    expect(await refusal(move(maya, task, 'done'))).toMatchObject({ code: 'stepsMissing' });
    const bulk = await ana.call(trackingRoutes.changeMany, { body: { ids: [task.id], change: { status: 'done' } } });
    expect(bulk.refused).toMatchObject([{ message: expect.stringContaining('Shelf') }]);
    await answer(ana, task, 1, { fileIds: [await photoBy(ana)] });
    await move(ana, task, 'done');
    expect(await refusal(answer(ana, task, 1, { fileIds: [] }))).toMatchObject({ code: 'finished' });
  }
  expect(await tasksOf(ana, { status: 'done' })).toHaveLength(3);
});

test("on an everyone task, a member's answers, photos and reason are for them and its managers only", async () => {
  const { server, maya, ana, wei, group } = await depot();
  const task = await create(maya, { ...forEveryone(group), checklist: STEPS });
  const photo = await photoBy(ana);
  await answer(ana, task, 0, { value: -17.25 });
  await answer(ana, task, 1, { fileIds: [photo] });
  await answer(ana, task, 2, { value: '=secret()' });
  await move(ana, task, 'cancelled', { reason: 'Secret reason' });
  const ofAna = { filter: 'team', personId: ana.id, cause: 'couldNot' };
  const params = { id: task.id, userId: ana.id };
  const seenBy = (who) =>
    Promise.all([
      read(who, task),
      tasksOf(who, ofAna),
      who.call(trackingRoutes.exportView, { query: ofAna }),
      who.all(taskRoutes.timeline, { params }),
      who.all(trackingRoutes.parts, { params }),
      who.call(trackingRoutes.exportParts, { params }),
    ]);
  expect(JSON.stringify(await seenBy(wei))).not.toMatch(new RegExp(`-17\\.25|secret|${photo}`, 'i'));
  expect(await outcome(wei.call(taskRoutes.part, { params }))).toBe(403);
  expect(await outcome(wei.call(taskRoutes.timeline, { params, query: { userId: ana.id } }))).toBe(403);
  expect(await opens(photo, ana, maya, wei)).toEqual([200, 200, 404]);

  const [, listed, viewCsv, , , peopleCsv] = await seenBy(maya);
  expect([await maya.call(taskRoutes.part, { params })]).toEqual(listed);
  expect(listed).toMatchObject([{ part: { cause: 'couldNot', reason: { text: 'Secret reason' } } }]);
  const cells = {
    Reason: 'Secret reason',
    'Out of range': 'Freezer',
    'Step: Freezer (°C)': '-17.25',
    'Step: Shelf': expect.stringContaining(`/files/${photo}`),
    'Step: =Note': "'=secret()",
    'Step: Lock up': 'No',
  };
  expect(csvRows(viewCsv)).toMatchObject([{ ...cells, 'Not done': "Couldn't do it" }]);
  expect(csvRows(peopleCsv).at(-1)).toMatchObject({ ...cells, Name: 'Ana Ribeiro', State: "Couldn't do it" });

  await maya.call(taskRoutes.remove, { params });
  await server.advance(8 * DAY);
  expect(await server.ctx.db.selectFrom('files').select('id').where('holderId', 'is not', null).execute()).toEqual([]);
});

test("an assignee's cancel stays in the figures as not done, and a creator's counts nowhere", async () => {
  const { maya, ana, wei, group } = await depot();
  const [refused, calledOff] = [
    await create(maya, { assigneeGroupId: group.id }),
    await create(maya, { assigneeGroupId: group.id }),
  ];
  expect(await move(ana, refused, 'cancelled', { reason: 'Power cut' })).toMatchObject({
    cause: 'couldNot',
    assigneeUserId: ana.id,
    reason: { text: 'Power cut', by: { id: ana.id } },
  });
  expect((await move(maya, calledOff, 'cancelled', { reason: 'Not needed' })).cause).toBeNull();
  expect(await maya.all(notificationRoutes.list)).toMatchObject([
    { title: "Ana Ribeiro couldn't do a task", body: 'Order gloves: Power cut' },
  ]);
  const each = await create(maya, forEveryone(group));
  await Promise.all([move(maya, each, 'done'), move(wei, each, 'done')]);
  const ended = await move(ana, each, 'cancelled', { reason: 'Away' });
  expect(ended).toMatchObject({ status: 'cancelled', cause: 'couldNot', progress: { done: 2, total: 3 } });
  expect(await maya.call(trackingRoutes.figures)).toMatchObject({ open: 0, couldNot: 2 });
  expect((await maya.all(trackingRoutes.workloads)).find(({ person }) => person.id === ana.id).couldNot).toBe(2);
  expect(await move(ana, each, 'done')).toMatchObject({ status: 'done', cause: null });
});

test('finished work waits for its check, is sent back with a reason, and is accepted when done again', async () => {
  const { maya, ana, wei, group } = await depot();
  const task = await create(wei, { assigneeGroupId: group.id, checkedBy: 'creator', checklist: [STEPS[0]] });
  const live = await wei.connect();
  await answer(ana, task, 0, { value: -20 });
  const first = await move(ana, task, 'done');
  expect(first).toMatchObject({ status: 'done', review: 'waiting', can: { review: false } });
  await expect.poll(() => live.records('task:toCheck')).toEqual([{ id: wei.id }]);
  expect([await toCheck(wei), await toCheck(maya), await noticesOf(wei)]).toEqual([
    ['Ana'],
    [],
    ['Ana Ribeiro finished a task for you to check'],
  ]);
  expect((await wei.all(taskRoutes.toCheck))[0].task).toMatchObject({
    can: { review: true },
    checklist: [{ value: -20 }],
  });
  expect(await refusal(answer(ana, task, 0, { value: -19 }))).toMatchObject({ code: 'finished' });
  const attempts = [review(ana, task, 'accepted'), review(maya, task, 'accepted'), review(wei, task, 'sentBack')];
  expect(await Promise.all(attempts.map(outcome))).toEqual([403, 403, 400]);

  await Promise.all([1, 2].map(() => review(wei, task, 'sentBack', { reason: 'Wrong freezer' })));
  expect(await tasksOf(ana)).toMatchObject([
    { assigneeUserId: ana.id, review: 'sentBack', reason: { text: 'Wrong freezer' } },
  ]);
  expect((await ana.all(notificationRoutes.list)).map(({ body }) => body)).toEqual([
    'Order gloves: Wrong freezer',
    'Order gloves',
  ]);
  expect(await wei.call(trackingRoutes.figures)).toMatchObject({ waiting: 0, sentBack: 1, accepted: 0 });
  await move(ana, task, 'done');
  expect(await refusal(review(wei, task, 'accepted', { finishedAt: first.completedAt }))).toMatchObject({
    code: 'notWaiting',
  });
  expect(await review(wei, task, 'accepted')).toMatchObject({ status: 'done', review: 'accepted', reason: null });
  expect([await toCheck(wei), await wei.call(trackingRoutes.figures)]).toMatchObject([
    [],
    { sentBack: 0, accepted: 1 },
  ]);
  expect((await move(wei, await create(wei, { checkedBy: 'creator' }), 'done')).review).toBeNull();
});

test("a group's admins check each part, and the creator checks theirs", async () => {
  const { maya, ana, wei, group } = await depot();
  const task = await create(wei, { ...forEveryone(group), checkedBy: 'groupAdmins' });
  for (const person of [ana, maya, wei]) await move(person, task, 'done');
  expect([await toCheck(maya), await toCheck(wei)]).toEqual([['Ana', 'Wei'], ['Maya']]);
  expect(await outcome(review(maya, task, 'accepted', { userId: maya.id }))).toBe(403);
  await review(maya, task, 'accepted', { userId: wei.id });
  const sentBack = await review(maya, task, 'sentBack', { userId: ana.id, reason: 'Blurred' });
  expect(sentBack).toMatchObject({
    status: 'open',
    progress: { done: 2 },
    part: { userId: ana.id, review: 'sentBack' },
  });
  expect([await tasksOf(ana), await tasksOf(maya)]).toMatchObject([[{ part: { reason: { text: 'Blurred' } } }], []]);
  const loads = await wei.all(trackingRoutes.workloads);
  const counts = [maya, wei, ana].map(({ id }) => loads.find(({ person }) => person.id === id));
  expect(counts).toMatchObject([{ waiting: 1 }, { accepted: 1 }, { sentBack: 1, open: 1 }]);
  expect(await outcome(create(wei, { checkedBy: 'groupAdmins' }))).toBe(400);
});

test('a checker who leaves strands nothing', async () => {
  const { server, maya, ana, wei, sam, group } = await depot();
  const finished = async (creator, fields) =>
    move(ana, await create(creator, { checkedBy: 'creator', ...fields }), 'done');
  await finished(wei, { assigneeGroupId: group.id });
  await finished(wei, { assigneeUserId: ana.id });
  const own = await finished(ana, { assigneeGroupId: group.id, checkedBy: 'groupAdmins' });
  await setAccount(maya, wei, 'disabled');
  expect(await toCheck(maya)).toEqual(['Ana', 'Ana']);
  expect(await maya.call(trackingRoutes.transfer, { params: wei, body: { successorId: sam.id } })).toEqual({
    transferred: 1,
  });
  expect(await toCheck(sam)).toEqual(['Ana']);

  await maya.call(groupRoutes.setRole, { params: { id: group.id, userId: ana.id }, body: { role: 'admin' } });
  await leave(maya, group);
  await server.advance();
  expect([(await read(ana, own)).review, await toCheck(ana)]).toEqual([null, []]);
  expect(await maya.all(trackingRoutes.leavers)).toMatchObject([{ id: wei.id, unfinished: 1 }]);
});

test('templates and repeats keep what steps ask for and who checks, and a comment can be a photo', async () => {
  const { ana, wei, sam } = await depot();
  const content = { title: 'Checks', checklist: STEPS, checkedBy: 'creator' };
  expect(await ana.call(taskTemplateRoutes.create, { body: content })).toMatchObject(content);
  const first = await create(ana, {
    ...content,
    assigneeUserId: wei.id,
    dueDate: '2099-01-01',
    repeat: { every: 'day' },
  });
  await answer(wei, first, 0, { value: -20 });
  const fileIds = [await photoBy(wei)];
  await wei.call(taskRoutes.comment, { params: first, body: { body: '', fileIds } });
  expect([
    await opens(fileIds[0], ana, sam),
    await outcome(wei.call(taskRoutes.comment, { params: first, body: { body: '' } })),
  ]).toEqual([[200, 404], 400]);
  await move(wei, first, 'cancelled');
  expect(await tasksOf(wei)).toMatchObject([
    { ...content, checklist: STEPS.map((step) => ({ ...step, done: false })) },
  ]);
});
