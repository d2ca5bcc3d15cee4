import { randomUUID } from 'node:crypto';
import {
  chatRoutes,
  DAY,
  fileRoutes,
  groupRoutes,
  notificationRoutes,
  taskRoutes,
  taskTemplateRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { say } from '../chat/support';
import { create, depot, edit, move, noticesOf, outcome, read, tasksOf, tick } from './support';

test('an assignee is told, and finishes the task while the creator watches', async () => {
  const { ana, wei } = await depot();
  const live = await ana.connect();
  const task = await create(ana, { assigneeUserId: wei.id, checklist: [{ text: 'Ask' }] });
  expect(await wei.all(notificationRoutes.list)).toMatchObject([
    { kind: 'task', targetId: task.id, link: `/tasks/${task.id}` },
  ]);
  await tick(wei, task, 0);
  await move(wei, task, 'done');
  await expect
    .poll(() => live.records('task:update').at(-1))
    .toMatchObject({ status: 'done', checklist: [{ done: true }] });
  expect(await noticesOf(ana)).toEqual(['Wei Chen finished a task']);
  expect(await noticesOf(wei)).toEqual(['Ana Ribeiro assigned you a task']);
});

test('each role can do what the manual says, and no more', async () => {
  const { server, maya, ana, wei, sam, group } = await depot();
  const kim = await server.person('Kim Lee');
  await maya.call(groupRoutes.addMembers, { params: group, body: { userIds: [kim.id] } });
  const roles = { creator: ana, holder: wei, admin: maya, member: kim, outsider: sam };
  const actions = {
    see: [read, [200, 200, 200, 200, 404]],
    comment: [
      (who, task) => who.call(taskRoutes.comment, { params: task, body: { body: 'Hi' } }),
      [200, 200, 200, 200, 404],
    ],
    status: [(who, task) => move(who, task, 'done'), [200, 200, 403, 403, 404]],
    tick: [(who, task) => tick(who, task, 0), [200, 200, 403, 403, 404]],
    attach: [
      (who, task) => who.call(taskRoutes.attach, { params: task, body: { fileIds: [] } }),
      [200, 200, 403, 403, 404],
    ],
    handBack: [
      (who, task) => who.call(taskRoutes.handBack, { params: task, body: { reason: 'No' } }),
      [403, 200, 403, 403, 404],
    ],
    release: [(who, task) => who.call(taskRoutes.release, { params: task }), [403, 200, 403, 403, 404]],
    reschedule: [(who, task) => edit(who, task, { dueDate: '2099-01-01' }), [200, 403, 200, 403, 404]],
    reassign: [(who, task) => edit(who, task, { assigneeUserId: kim.id }), [200, 403, 200, 403, 404]],
    takeOut: [(who, task) => edit(who, task, { assigneeUserId: sam.id }), [200, 403, 403, 403, 404]],
    edit: [(who, task) => edit(who, task, { title: 'Other' }), [200, 403, 403, 403, 404]],
    delete: [(who, task) => who.call(taskRoutes.remove, { params: task }), [200, 403, 403, 403, 404]],
  };
  for (const [name, [act, expected]] of Object.entries(actions)) {
    const outcomes = [];
    for (const person of Object.values(roles)) {
      const task = await create(ana, {
        assigneeGroupId: group.id,
        assigneeUserId: wei.id,
        checklist: [{ text: 'Ask' }],
      });
      outcomes.push(await outcome(act(person, task)));
      if (outcomes.at(-1) !== 200) expect(await read(ana, task)).toEqual(task);
    }
    expect(outcomes, name).toEqual(expected);
  }
  expect(await outcome(create(sam, { assigneeGroupId: group.id }))).toBe(404);
  expect(await outcome(create(ana, { assigneeGroupId: group.id, assigneeUserId: sam.id }))).toBe(400);
});

test('a create is idempotent for good, its id belongs to its creator, and a deletion can be undone', async () => {
  const { ana, wei } = await depot();
  const body = { id: randomUUID() };
  await Promise.all([1, 2, 3].map(() => create(ana, body)));
  expect(await tasksOf(ana)).toHaveLength(1);
  expect(await outcome(create(wei, body))).toBe(409);
  await ana.call(taskRoutes.remove, { params: body });
  expect(await outcome(create(ana, body))).toBe(404);
  expect(await tasksOf(ana)).toEqual([]);
  expect(await outcome(wei.call(taskRoutes.restore, { params: body }))).toBe(404);
  await ana.call(taskRoutes.restore, { params: body });
  expect(await tasksOf(ana)).toMatchObject([body]);
});

test('a kind that is switched off makes no notification', async () => {
  const { ana, wei } = await depot();
  await wei.call(notificationRoutes.setSwitches, { body: { task: false } });
  await create(ana, { assigneeUserId: wei.id });
  expect(await noticesOf(wei)).toEqual([]);
});

test('a task that is handed back returns with its reason, and leaves the assignee', async () => {
  const { ana, wei } = await depot();
  const task = await create(ana, { assigneeUserId: wei.id });
  const live = await wei.connect();
  await wei.call(taskRoutes.handBack, { params: task, body: { reason: 'On leave' } });
  expect(await ana.all(notificationRoutes.list)).toMatchObject([{ body: 'Order gloves: On leave' }]);
  expect(await ana.all(taskRoutes.timeline, { params: task })).toMatchObject([
    { actor: { id: wei.id }, body: 'On leave', changes: [{ field: 'assignee', from: 'Wei Chen', to: 'Ana Ribeiro' }] },
  ]);
  await expect.poll(() => live.records('task:update')).toEqual([{ id: task.id, removed: true }]);
  expect(await noticesOf(wei)).toEqual([]);
});

test('whoever had a task to do is told that it was taken away or deleted, in the words that they knew', async () => {
  const { ana, wei, sam } = await depot();
  const task = await edit(ana, await create(ana, { assigneeUserId: wei.id }), {
    title: 'Private',
    assigneeUserId: sam.id,
  });
  expect(await wei.all(notificationRoutes.list)).toMatchObject([
    { title: 'Ana Ribeiro gave a task of yours to someone else', body: 'Order gloves', link: '/tasks' },
  ]);
  await ana.call(taskRoutes.remove, { params: task });
  expect(await noticesOf(sam)).toEqual(['Ana Ribeiro deleted a task of yours']);
  await ana.call(taskRoutes.restore, { params: task });
  expect(await sam.all(notificationRoutes.list)).toMatchObject([
    { title: 'Ana Ribeiro restored a task of yours', link: `/tasks/${task.id}` },
  ]);
  await move(sam, task, 'done');
  await ana.call(taskRoutes.remove, { params: task });
  expect(await noticesOf(sam)).toEqual([]);
});

test('comments and changes share a timeline, and a mention reaches only those who see the task', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  const task = await create(ana, { assigneeGroupId: group.id });
  await edit(ana, task, { title: 'Order boots', priority: 'high' });
  const body = { id: randomUUID(), body: '@Maya Okafor @Sam Idowu size?', mentions: [maya.id, sam.id] };
  await Promise.all([1, 2].map(() => wei.call(taskRoutes.comment, { params: task, body })));
  expect(await ana.all(taskRoutes.timeline, { params: task })).toMatchObject([
    { id: body.id, mentioned: [{ id: maya.id }], changes: [] },
    {
      changes: [
        { field: 'title', from: 'Order gloves', to: 'Order boots' },
        { field: 'priority', from: 'normal', to: 'high' },
      ],
    },
  ]);
  expect(await ana.all(taskRoutes.comments, { params: task })).toMatchObject([{ author: { id: wei.id } }]);
  expect(await noticesOf(ana)).toEqual(['Wei Chen commented on Order boots']);
  expect((await noticesOf(maya)).at(-1)).toBe('Wei Chen mentioned you in Order boots');
  expect(await noticesOf(sam)).toEqual([]);
});

test('a file is readable by exactly those who see its task', async () => {
  const { server, ana, wei, sam } = await depot();
  const upload = (person) => person.call(fileRoutes.upload, { file: { name: 'plan.txt', content: 'exits' } });
  const fetches = (file, ...people) =>
    Promise.all(people.map((who) => outcome(who.call(fileRoutes.download, { params: file }))));
  const [plan, photo] = [await upload(ana), await upload(wei)];
  const task = await create(ana, { assigneeUserId: wei.id, fileIds: [plan.fileId] });
  await wei.call(taskRoutes.attach, { params: task, body: { fileIds: [photo.fileId] } });
  expect(await fetches(photo, ana, wei, sam)).toEqual([200, 200, 404]);
  expect(await outcome(wei.call(taskRoutes.detach, { params: { ...task, ...plan } }))).toBe(403);
  await wei.call(taskRoutes.detach, { params: { ...task, ...photo } });
  expect(await fetches(photo, ana, wei)).toEqual([404, 404]);
  await edit(ana, task, { assigneeUserId: sam.id });
  expect(await fetches(plan, wei, sam)).toEqual([404, 200]);
  await ana.call(taskRoutes.remove, { params: task });
  expect(await fetches(plan, ana)).toEqual([404]);
  await ana.call(taskRoutes.restore, { params: task });
  await server.advance(8 * DAY);
  expect(await fetches(plan, sam)).toEqual([200]);
});

test("a task made from a message links back to it, and shows in its group's chat", async () => {
  const { ana, wei, sam, group } = await depot();
  const message = await say(await wei.connect(), group, 'We need gloves');
  const task = await create(ana, { assigneeGroupId: group.id, messageId: message.id });
  expect(task.source).toMatchObject({ id: message.id, conversationId: group.id });
  expect((await wei.all(chatRoutes.messages, { params: group }))[0].taskId).toBe(task.id);
  expect(await outcome(create(sam, { messageId: message.id }))).toBe(404);
});

test('a template is personal or shared with a group, and its author or an admin changes it', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  const save = (person, body) => person.call(taskTemplateRoutes.create, { body });
  const titles = async (person) =>
    (await person.all(taskTemplateRoutes.list, { query: { limit: 1 } })).map(({ title }) => title);
  await save(ana, { title: 'Mine' });
  const shared = await save(ana, { title: 'Opening', groupId: group.id, checklist: [{ text: 'Lights' }] });
  expect([await titles(ana), await titles(wei), await titles(sam)]).toEqual([['Mine', 'Opening'], ['Opening'], []]);
  expect(await outcome(save(sam, { title: 'Intruder', groupId: group.id }))).toBe(404);
  expect(await outcome(wei.call(taskTemplateRoutes.remove, { params: shared }))).toBe(403);
  await maya.call(taskTemplateRoutes.replace, { params: shared, body: { title: 'Closing', groupId: group.id } });
  expect(await wei.all(taskTemplateRoutes.list)).toMatchObject([{ title: 'Closing', checklist: [] }]);
  await ana.call(taskTemplateRoutes.remove, { params: shared });
  expect(await titles(wei)).toEqual([]);
});
