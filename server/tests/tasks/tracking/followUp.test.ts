import {
  accountAdminRoutes,
  DAY,
  groupRoutes,
  HOUR,
  MINUTE,
  notificationRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../../support/groups';
import { create, depot, finish, titles } from './support';

const notices = async (person, pattern) =>
  (await person.all(notificationRoutes.list)).filter(({ title }) => pattern.test(title));
const disable = (admin, person) =>
  admin.call(accountAdminRoutes.update, { params: person, body: { status: 'disabled' } });

test('an everyone task lists who has done it, and reminds the others at most once an hour', async () => {
  const { server, maya, ana, wei, sam, group } = await depot();
  const params = await create(maya, 'Refresher', {
    assigneeGroupId: group.id,
    groupMode: 'everyone',
    dueDate: '2030-02-01',
  });
  await finish(ana, params);
  await finish(maya, params, 'inProgress');
  const states = async (query) =>
    (await wei.all(trackingRoutes.parts, { params, query: { limit: 1, ...query } })).map(
      ({ person, state }) => `${person.name} ${state}`,
    );

  expect(await states()).toEqual(['Wei Chen open', 'Maya Okafor inProgress', 'Ana Ribeiro done']);
  expect(await states({ state: 'notDone', q: 'oka' })).toEqual(['Maya Okafor inProgress']);
  expect(await maya.call(trackingRoutes.exportParts, { params, query: { state: 'done' } })).toMatch(
    /\r\nRefresher,Ana Ribeiro,ana\S+,,Done,2030-01-09 12:00,Yes\r\n$/,
  );
  for (const route of [trackingRoutes.parts, trackingRoutes.exportParts, trackingRoutes.nudge])
    expect((await sam.attempt(route, { params })).status).toBe(404);
  expect((await ana.attempt(trackingRoutes.nudge, { params })).status).toBe(403);

  const racing = await Promise.all([1, 2].map(() => maya.attempt(trackingRoutes.nudge, { params })));
  expect(racing.map(({ status }) => status).sort()).toEqual([200, 429]);
  await server.advance(59 * MINUTE);
  expect((await maya.attempt(trackingRoutes.nudge, { params })).status).toBe(429);
  await server.advance(MINUTE);
  expect(await maya.call(trackingRoutes.nudge, { params })).toEqual({ reminded: 1 });
  expect([(await notices(wei, /reminds/)).length, (await notices(ana, /reminds/)).length]).toEqual([2, 0]);
});

test('an import or a change of many tasks notifies each person once', async () => {
  const { maya, ana, wei, sam } = await depot();
  const content = `title,assignee\nSweep,${ana.email}\nMop,${ana.email}\nDust,${ana.email}\nLock up,${wei.email}`;
  await maya.call(trackingRoutes.importTasks, { file: { name: 'tasks.csv', content } });
  const ids = (await ana.all(trackingRoutes.list)).map(({ id }) => id);
  expect(await notices(ana, /task/)).toMatchObject([{ title: 'Maya Okafor assigned you 3 tasks', link: '/tasks' }]);
  expect((await notices(ana, /task/))[0].body.split(', ').sort()).toEqual(['Dust', 'Mop', 'Sweep']);
  expect(await notices(wei, /task/)).toMatchObject([{ title: 'Maya Okafor assigned you a task', body: 'Lock up' }]);

  await maya.call(trackingRoutes.changeMany, { body: { ids: ids.slice(1), change: { assigneeUserId: sam.id } } });
  expect(await notices(sam, /task/)).toMatchObject([{ title: 'Maya Okafor assigned you 2 tasks' }]);
  expect(await notices(ana, /gave/)).toMatchObject([{ title: 'Maya Okafor gave 2 tasks of yours to someone else' }]);
});

test('the daily summary keeps its local time over a clock change, and downtime brings only one', async () => {
  const { server, ana } = await depot({ startAt: '2030-03-30T07:30:00Z' });
  await ana.call(trackingRoutes.setSummary, { body: { summary: { time: '08:00', timeZone: 'Europe/London' } } });
  const summaries = () => notices(ana, /^Your tasks/);
  await server.advance(HOUR);
  expect(await summaries()).toEqual([]);

  await create(ana, 'Late one', { dueDate: '2030-03-29' });
  await create(ana, 'Sunday one', { dueDate: '2030-03-31' });
  await create(ana, 'Far one', { dueDate: '2031-01-01' });
  await server.advance(22 * HOUR + 25 * MINUTE);
  expect(await summaries()).toEqual([]);
  await server.advance(10 * MINUTE);
  expect(await summaries()).toMatchObject([
    { title: 'Your tasks: 1 due today, 1 overdue', body: 'Late one, Sunday one' },
  ]);

  await server.restart(5 * DAY);
  await server.advance();
  await ana.call(trackingRoutes.setSummary, { body: { summary: null } });
  await server.advance(2 * DAY);
  expect(await summaries()).toHaveLength(2);
});

test('the calendar feed shows due tasks until it is revoked or its owner is disabled', async () => {
  const { server, ana } = await depot();
  await create(ana, 'Gloves, boots', { dueDate: '2030-01-11', timeZone: 'Pacific/Auckland', description: 'Secret' });
  await create(ana, 'Call', { dueAt: '2030-01-10T15:00:00Z' });
  await create(ana, 'Undated');
  const read = async (url) => (await fetch(url)).text();
  const { feedUrl } = await ana.call(trackingRoutes.createFeed);
  expect((await ana.call(trackingRoutes.createFeed)).feedUrl).toBe(feedUrl);
  const address = (url) => server.url + new URL(url).pathname;
  expect((await read(address(feedUrl))).match(/^(SUMMARY|DTSTART|DESCRIPTION).*/gm)).toEqual([
    'DTSTART:20300110T150000Z',
    'SUMMARY:Call',
    'DTSTART;VALUE=DATE:20300111',
    'SUMMARY:Gloves\\, boots',
  ]);

  await ana.call(trackingRoutes.revokeFeed);
  const renewed = (await ana.call(trackingRoutes.createFeed)).feedUrl;
  expect([(await fetch(address(feedUrl))).status, (await fetch(address(renewed))).status]).toEqual([404, 200]);
  await disable(await server.admin('Ida Admin'), ana);
  expect((await fetch(address(renewed))).status).toBe(404);
});

test("a leaver's claimed tasks return to the group, and the tasks of an emptied group go to their creator", async () => {
  const { server, maya, ana, wei, sam, group } = await depot();
  const params = await create(maya, 'Claimed', { assigneeGroupId: group.id });
  await ana.call(taskRoutes.claim, { params });
  await finish(ana, params, 'inProgress');
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: ana.id } });
  expect([await titles(ana), await titles(wei, { status: 'open' })]).toEqual([[], ['Claimed']]);
  expect(await notices(maya, /went back/)).toMatchObject([{ body: 'Claimed' }]);

  const pair = await createGroup(maya, [sam], 'Pair');
  await create(maya, 'Deserted', { assigneeGroupId: pair.id });
  for (const person of [maya, sam])
    await person.call(groupRoutes.removeMember, { params: { id: pair.id, userId: person.id } });
  expect(await titles(maya, { filter: 'created', personId: 'departed' })).toEqual(['Deserted']);
  expect(await notices(maya, /1 task needs a new assignee/)).toHaveLength(1);

  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: maya.id } });
  await disable(await server.admin('Ida Admin'), wei);
  expect((await titles(maya, { filter: 'created', personId: 'departed' })).sort()).toEqual(['Claimed', 'Deserted']);
  expect(await notices(maya, /1 task needs a new assignee/)).toHaveLength(2);
});

test('when someone is disabled no task is stranded, repeats included', async () => {
  const { server, maya, ana, wei, sam, group } = await depot();
  const admin = await server.admin('Ida Admin');
  const daily = { dueDate: '2030-01-10', repeat: { every: 'day' } };
  await create(maya, 'For Ana', { assigneeUserId: ana.id, ...daily });
  await create(maya, 'Also for Ana', { assigneeUserId: ana.id });
  await ana.call(taskRoutes.claim, { params: await create(maya, 'Claimed', { assigneeGroupId: group.id }) });
  const delegated = await create(ana, 'From Ana', { assigneeUserId: wei.id, ...daily });
  await create(ana, 'Her own');
  const transfer = { params: ana, body: { successorId: sam.id } };
  expect((await admin.attempt(trackingRoutes.transfer, transfer)).status).toBe(409);

  await disable(admin, ana);
  expect(await titles(wei, { filter: 'team', personId: 'nobody' })).toEqual(['Claimed']);
  expect(await notices(maya, /assignee/)).toMatchObject([
    { title: '2 tasks need a new assignee', link: '/tasks/handover' },
  ]);
  const stranded = await maya.all(trackingRoutes.list, { query: { filter: 'created', personId: 'departed' } });
  const body = { ids: stranded.map(({ id }) => id), change: { assigneeUserId: wei.id, scope: 'series' } };
  expect(await maya.call(trackingRoutes.changeMany, { body })).toEqual({ refused: [] });
  await finish(wei, stranded[0]);
  expect(await titles(maya, { filter: 'created', personId: wei.id })).toEqual(['For Ana', 'Also for Ana']);

  expect(await notices(admin, /successor/)).toHaveLength(1);
  expect(await admin.all(trackingRoutes.leavers)).toMatchObject([{ id: ana.id, unfinished: 2 }]);
  expect((await maya.attempt(trackingRoutes.transfer, transfer)).status).toBe(403);
  expect(await admin.call(trackingRoutes.transfer, transfer)).toEqual({ transferred: 2 });
  await finish(wei, delegated);
  expect([await titles(sam, { filter: 'created' }), await titles(sam)]).toEqual([['From Ana', 'Her own'], ['Her own']]);
  expect(await admin.all(trackingRoutes.leavers)).toEqual([]);
  const audit = await server.ctx.db
    .selectFrom('auditEvents')
    .selectAll()
    .where('action', '=', 'tasks.transferred')
    .execute();
  expect(audit).toMatchObject([{ actorId: admin.id, subjectId: ana.id }]);
});

test('an account that expires is handed over, and so is a task of its making that is reopened later', async () => {
  const { server, maya, wei, group } = await depot();
  const admin = await server.admin('Ida Admin');
  const guest = await server.person('Jo Contractor');
  await maya.call(groupRoutes.addMembers, { params: group, body: { userIds: [guest.id] } });
  await create(maya, 'Direct', { assigneeUserId: guest.id });
  await create(maya, 'Claimed', { assigneeGroupId: group.id, assigneeUserId: guest.id });
  const delegated = await finish(wei, await create(guest, 'From Jo', { assigneeUserId: wei.id }));
  const expiresAt = new Date(server.now() + HOUR).toISOString();
  await admin.call(accountAdminRoutes.update, { params: guest, body: { expiresAt } });

  await server.advance(2 * HOUR);
  expect(await titles(maya, { filter: 'created', personId: 'departed' })).toEqual(['Direct']);
  expect(await titles(wei)).toEqual(['Claimed']);
  expect(await notices(maya, /needs a new assignee|went back/)).toHaveLength(2);
  expect(await admin.all(trackingRoutes.leavers)).toEqual([]);

  await finish(wei, delegated, 'open');
  expect(await admin.all(trackingRoutes.leavers)).toMatchObject([{ id: guest.id, unfinished: 1 }]);
  expect(await notices(admin, /successor/)).toHaveLength(1);
  await admin.call(accountAdminRoutes.update, { params: guest, body: { status: 'active', expiresAt: null } });
  expect(await admin.all(trackingRoutes.leavers)).toEqual([]);
});
