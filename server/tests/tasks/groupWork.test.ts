import { accountAdminRoutes, groupRoutes, SECOND, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../../src/directory';
import { create, depot, edit, forEveryone, move, noticesOf, outcome, read, tasksOf, tick } from './support';

test('only one member wins a claim, and a release gives the task back to all', async () => {
  const { maya, ana, wei, group } = await depot();
  const task = await create(maya, { assigneeGroupId: group.id });
  const outcomes = await Promise.all([ana, wei].map((who) => outcome(who.call(taskRoutes.claim, { params: task }))));
  expect(outcomes.toSorted()).toEqual([200, 409]);
  const [winner, loser] = outcomes[0] === 200 ? [ana, wei] : [wei, ana];
  expect([await tasksOf(winner), await tasksOf(loser)]).toMatchObject([[{ id: task.id }], []]);
  expect(await tasksOf(loser, { filter: 'team' })).toMatchObject([{ assigneeUserId: winner.id, isMine: false }]);
  await winner.call(taskRoutes.release, { params: task });
  expect(await tasksOf(loser)).toMatchObject([{ id: task.id, isMine: true }]);
});

test('finishing an unclaimed task credits the finisher until it is reopened', async () => {
  const { maya, ana, group } = await depot();
  const task = await create(maya, { assigneeGroupId: group.id });
  expect((await move(ana, task, 'done')).assigneeUserId).toBe(ana.id);
  expect((await move(ana, task, 'open')).assigneeUserId).toBeNull();
});

test('each member has their own status and ticks, and the creator is told once, when all are done', async () => {
  const { maya, ana, wei, group } = await depot();
  const task = await create(maya, { ...forEveryone(group), checklist: [{ text: 'Watch' }] });
  await tick(ana, task, 0);
  expect(await move(ana, task, 'done')).toMatchObject({
    status: 'open',
    myStatus: 'done',
    checklist: [{ done: true }],
  });
  expect(await read(wei, task)).toMatchObject({
    myStatus: 'open',
    progress: { done: 1, total: 3 },
    checklist: [{ done: false }],
  });
  expect([await tasksOf(ana), await tasksOf(wei)]).toMatchObject([[], [{ id: task.id }]]);
  expect(await outcome(move(wei, task, 'cancelled'))).toBe(403);
  expect(await outcome(move(wei, task, 'done', { scope: 'task' }))).toBe(403);
  await move(maya, task, 'done');
  expect(await move(wei, task, 'done')).toMatchObject({ status: 'done', progress: { done: 3, total: 3 } });
  expect(await noticesOf(maya)).toEqual(['Everyone has finished a task']);
  expect(await move(wei, task, 'open')).toMatchObject({
    status: 'open',
    completedAt: null,
    progress: { done: 2, total: 3 },
  });
});

test('members who differ in role, status or ticks are each sent their own view of a change', async () => {
  const { server, maya, ana, wei, sam, group } = await depot();
  const others = await Promise.all(['Zoë Müller', 'Kim Park'].map((name) => server.person(name)));
  await maya.call(groupRoutes.addMembers, { params: group, body: { userIds: [sam, ...others].map(({ id }) => id) } });
  const task = await create(ana, { ...forEveryone(group), checklist: [{ text: 'Read it' }] });
  await Promise.all([move(wei, task, 'done'), tick(sam, task, 0)]);
  const members = [maya, ana, wei, sam, ...others];
  const sockets = await Promise.all(members.map((member) => member.connect()));
  await edit(ana, task, { title: 'Order boots' });
  const views = await Promise.all(members.map((member) => read(member, task)));
  await expect.poll(() => sockets.map((live) => live.records('task:update').at(-1))).toEqual(views);
});

test('joiners get a part; leavers, the disabled and the excused stop counting unless they had finished', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  const task = await create(ana, forEveryone(group));
  const progress = async () => Object.values((await read(ana, task)).progress).join('/');
  const join = (person) => maya.call(groupRoutes.addMembers, { params: group, body: { userIds: [person.id] } });
  const excuse = (who, person, excused) =>
    who.call(taskRoutes.excuse, { params: { id: task.id, userId: person.id }, body: { excused } });
  await move(wei, task, 'done');
  await join(sam);
  expect([await progress(), await tasksOf(sam)]).toMatchObject(['1/4', [{ id: task.id }]]);
  await wei.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
  expect([await progress(), await tasksOf(wei, { status: 'done' })]).toEqual(['1/4', []]);
  await join(wei);
  expect(await progress()).toBe('1/4');
  await maya.call(accountAdminRoutes.update, { params: sam, body: { status: 'disabled' } });
  expect(await progress()).toBe('1/3');
  await maya.call(accountAdminRoutes.update, { params: sam, body: { status: 'active' } });
  expect(await progress()).toBe('1/4');
  await maya.call(accountAdminRoutes.update, { params: sam, body: { status: 'disabled' } });
  await move(maya, task, 'done');
  expect(await outcome(excuse(wei, ana, true))).toBe(403);
  expect(await excuse(maya, ana, true)).toMatchObject({ status: 'done', progress: { done: 2, total: 2 } });
  expect(await excuse(maya, ana, false)).toMatchObject({ status: 'open', progress: { done: 2, total: 3 } });
});

test('a task that the creator closes leaves all lists, and catches up with the group when reopened', async () => {
  const { maya, ana, sam, group } = await depot();
  const task = await create(maya, forEveryone(group));
  await move(maya, task, 'cancelled', { scope: 'task' });
  expect([await tasksOf(ana), await outcome(move(ana, task, 'done'))]).toEqual([[], 409]);
  await maya.call(groupRoutes.addMembers, { params: group, body: { userIds: [sam.id] } });
  expect((await read(sam, task)).myStatus).toBeNull();
  await move(maya, task, 'open', { scope: 'task' });
  await edit(maya, task, { dueDate: '2099-01-01' });
  for (const member of [ana, sam]) expect(await tasksOf(member)).toMatchObject([{ progress: { done: 0, total: 4 } }]);
});

test("a task for 5,000 members reaches each, and others' progress arrives together", async () => {
  const { server, maya, ana, wei, group } = await depot();
  const crowd = Array.from({ length: 4997 }, (_, at) => ({
    name: `Picker ${at}`,
    email: `p${at}@example.test`,
    department: 'Picking',
  }));
  await server.ctx.write((tx) => createPeople(tx, crowd));
  await maya.call(groupRoutes.addMembers, { params: group, body: { departments: ['Picking'] } });
  await server.advance();
  const task = await create(maya, forEveryone(group));
  await server.advance();
  const live = await maya.connect();
  await Promise.all([move(ana, task, 'done'), move(wei, task, 'done')]);
  await server.advance(3 * SECOND);
  await expect.poll(() => live.records('task:progress')[0]?.progress).toEqual({ done: 2, total: 5000 });
  expect(live.records('task:update')).toEqual([]);
  const told = await server.ctx.db
    .selectFrom('notifications')
    .select('userId')
    .where('targetId', '=', task.id)
    .execute();
  expect([told.length, new Set(told.map(({ userId }) => userId)).size]).toEqual([4999, 4999]);
  expect([await noticesOf(maya), await noticesOf(wei)]).toEqual([[], ['Maya Okafor assigned you a task']]);
});
