import { randomUUID } from 'node:crypto';
import {
  DAY,
  fileRoutes,
  groupRoutes,
  HOUR,
  publicationRoutes,
  rollUpRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../../../src/directory';
import { createGroup } from '../../support/groups';
import { answer, cannotDo, finish, namesOf, noticesOf, organisation, STEPS, taskOf, tasksOf } from './support';

const EACH = { groupMode: 'everyone' };
const DAILY = { title: 'Opening checks', repeat: { every: 'day' }, dueDate: '2027-03-08', dueTime: '11:00' };

test('each site gets an ordinary task at its own local time, and the publisher one row and one summary', async () => {
  const { server, priya, ana, omar, tomas, wei, publish, totals, rows } = await organisation();
  const file = await priya.call(fileRoutes.upload, { file: { name: 'lots.txt', content: '2291' } });
  const recall = await publish({ dueDate: '2027-03-08', dueTime: '17:00', fileIds: [file.fileId] });
  expect(await taskOf(omar)).toMatchObject({
    publicationId: recall.id,
    groupName: 'Leeds Depot',
    dueAt: '2027-03-08T17:00:00.000Z',
  });
  expect(await taskOf(wei)).toMatchObject({
    dueAt: '2027-03-08T22:00:00.000Z',
    attachments: [{ fileId: file.fileId }],
  });
  expect(await wei.call(fileRoutes.download, { params: file })).toBe('2291');
  expect(await noticesOf(wei)).toMatchObject([{ title: 'Priya Nair assigned your team a task' }]);

  const task = await taskOf(ana);
  await ana.call(taskRoutes.update, { params: task, body: { assigneeUserId: omar.id, baseVersion: task.version } });
  expect(await tasksOf(tomas)).toEqual([]);
  await finish(omar);
  await server.advance(8 * HOUR);
  expect(await totals(recall)).toMatchObject({ total: 3, done: 1, overdue: 1, toDo: 1 });
  expect(await rows(recall)).toMatchObject([
    { name: 'York Store', region: 'North', done: 0, total: 1, work: { state: 'overdue', by: null } },
    { name: 'Boston Store', work: { state: 'toDo' } },
    { name: 'Leeds Depot', taskId: task.id, done: 1, work: { state: 'done', by: { name: 'Omar Said' } } },
  ]);
  expect(await noticesOf(priya)).toEqual([]);
  await server.advance(5 * HOUR);
  await server.advance(2 * DAY);
  expect(await noticesOf(priya)).toMatchObject([{ title: 'Now due: Recall', body: '1 of 3 done · 2 overdue' }]);
  expect(await tasksOf(priya, { filter: 'created' })).toEqual([]);
  expect(await priya.all(publicationRoutes.list)).toMatchObject([
    { id: recall.id, state: 'published', progress: null },
  ]);
});

test('the size shown before sending is what is sent, with external users only on request', async () => {
  const { server, priya, omar, ana, leeds, staff, publish, totals, people } = await organisation();
  const guest = await staff('Gus Guest', leeds, { isExternal: 1 });
  const group = await createGroup(priya, [omar, ana, guest]);
  const other = await createGroup(priya, [omar]);
  await server.person('Dee Parted', { status: 'disabled' });
  for (const [audience, size] of [
    [{ all: true }, { sites: 3, groups: 0, people: 8, peopleWithoutSite: 2 }],
    [
      { all: true, includeExternal: true },
      { sites: 3, people: 9 },
    ],
    [
      { all: true, exceptSiteIds: [leeds.id] },
      { sites: 2, people: 5, peopleWithoutSite: 2 },
    ],
    [
      { departments: ['Drivers'], exceptSiteIds: [leeds.id] },
      { sites: 1, people: 1 },
    ],
    [{ regions: ['north'] }, { sites: 2, people: 4, peopleWithoutSite: 0 }],
    [
      { siteIds: [leeds.id], departments: ['Drivers'] },
      { sites: 2, people: 4 },
    ],
    [{ groupIds: [group.id, other.id] }, { sites: 0, groups: 2, people: 3 }],
    [
      { departments: ['Drivers'], groupIds: [group.id], includeExternal: true },
      { sites: 2, groups: 1, people: 5 },
    ],
  ]) {
    expect(await priya.call(publicationRoutes.preview, { body: { audience, ...EACH } })).toMatchObject(size);
    const publication = await publish({ audience, ...EACH });
    expect((await totals(publication)).total).toBe(size.people);
    expect(new Set(namesOf(await people(publication))).size).toBe(size.people);
  }
  expect(await tasksOf(guest)).toHaveLength(2);
  expect(await priya.call(publicationRoutes.preview, { body: { audience: { all: true } } })).toEqual({
    sites: 3,
    groups: 0,
    people: 6,
    peopleWithoutSite: 0,
  });
});

test('what cannot be published is refused with its reason, and stores nothing', async () => {
  const { priya, iris, ana, omar, leeds, york, boston, editSite } = await organisation();
  await editSite(boston, { closed: true });
  const attempt = (by, audience, fields = {}) =>
    by.attempt(publicationRoutes.create, { body: { title: 'Recall', audience, ...fields } });
  for (const [by, audience, status, fields] of [
    [priya, {}, 400],
    [priya, { regions: ['Atlantis'] }, 400],
    [priya, { siteIds: [randomUUID()] }, 400],
    [priya, { siteIds: [boston.id] }, 400],
    [priya, { departments: ['Drivers'] }, 400],
    [priya, { groupIds: [leeds.id] }, 404],
    [priya, { all: true }, 400, { dueDate: '2027-03-09', publishAt: '2027-03-11T00:00:00Z' }],
    [priya, { all: true }, 400, { dueDate: '2027-03-09', repeat: { every: 'day', until: '2027-03-08' } }],
    [iris, { all: true }, 403],
    [iris, { regions: ['US East'] }, 403],
    [iris, { departments: ['Drivers'] }, 403, EACH],
    [ana, { regions: ['North'] }, 403],
    [ana, { siteIds: [leeds.id, york.id] }, 403],
    [omar, { siteIds: [leeds.id] }, 403],
  ]) {
    expect((await attempt(by, audience, fields)).status, `${by.name} ${JSON.stringify(audience)}`).toBe(status);
  }
  expect(await tasksOf(omar)).toEqual([]);
  for (const [by, audience] of [
    [iris, { regions: ['North'] }],
    [iris, { siteIds: [leeds.id] }],
    [ana, { siteIds: [leeds.id] }],
    [omar, { groupIds: [leeds.id] }],
  ]) {
    expect((await attempt(by, audience)).body).toMatchObject({ sight: 'all' });
  }
  expect(await iris.call(publicationRoutes.options)).toMatchObject({
    isPublisher: false,
    regions: [{ name: 'North', siteCount: 2 }],
  });
  expect(await ana.call(publicationRoutes.options)).toMatchObject({ regions: [], siteCount: 1, hasPublications: true });
});

test('a scheduled task goes out at its time, also after a restart, and can be brought forward until then', async () => {
  const { server, priya, omar, publish, edit, get } = await organisation();
  const later = await publish({ publishAt: '2027-03-09T09:00:00Z' });
  const sooner = await publish({ title: 'Sooner', publishAt: '2027-04-01T09:00:00Z' });
  expect(later).toMatchObject({ state: 'scheduled', totals: { total: 0 } });
  expect(await tasksOf(omar)).toEqual([]);
  await edit(sooner, { publishAt: null });
  expect(await tasksOf(omar)).toMatchObject([{ title: 'Sooner' }]);
  await server.restart(DAY);
  await server.advance();
  expect(await get(later)).toMatchObject({ state: 'published', totals: { total: 3 } });
  const body = { publishAt: '2027-05-01T09:00:00Z', baseVersion: 1 };
  expect((await priya.attempt(publicationRoutes.update, { params: later, body })).status).toBe(400);
});

test('each occurrence appears on its local day, keeps its local time when the clocks change, and closes as missed', async () => {
  const { server, priya, omar, wei, publish, get, rows } = await organisation('2027-03-12T10:00:00Z');
  const checks = await publish({ ...DAILY, dueDate: '2027-03-12', repeat: { every: 'day', until: '2027-03-14' } });
  await finish(omar);
  await server.advance(15 * HOUR);
  expect(await tasksOf(omar)).toMatchObject([{ dueAt: '2027-03-13T11:00:00.000Z' }]);
  expect(await tasksOf(wei)).toMatchObject([{ dueAt: '2027-03-12T16:00:00.000Z' }]);
  expect(await get(checks)).toMatchObject({ totals: { total: 2 }, sitesStillToStart: 1 });
  await server.advance(5 * HOUR);
  expect(await get(checks)).toMatchObject({ totals: { total: 3 }, sitesStillToStart: 0 });
  expect(await tasksOf(wei)).toMatchObject([{ dueAt: '2027-03-13T16:00:00.000Z' }]);
  expect(await get(checks, priya, { day: '2027-03-12' })).toMatchObject({
    previousDay: null,
    nextDay: '2027-03-13',
    totals: { done: 1, missed: 2 },
  });
  await server.advance(6 * HOUR);
  await finish(omar);
  await server.advance(18 * HOUR);
  expect(await tasksOf(wei)).toMatchObject([{ dueAt: '2027-03-14T15:00:00.000Z' }]);
  const [leeds] = await rows(checks, { q: 'leeds', days: 7 });
  expect(leeds.days.map(({ state }) => state)).toEqual(['done', 'late', 'toDo']);
  const { items, days } = await priya.call(rollUpRoutes.regions, { params: checks, query: { days: 7 } });
  expect(days).toEqual(['2027-03-12', '2027-03-13', '2027-03-14']);
  expect(items[0]).toMatchObject({ name: 'North', history: { onTime: 1, total: 4 } });

  await server.advance(3 * DAY);
  expect(await tasksOf(wei)).toEqual([]);
  expect(await get(checks)).toMatchObject({ day: '2027-03-14', totals: { missed: 3 } });
  expect(await noticesOf(priya)).toHaveLength(3);
});

test('work that is sent back after its day gets until the next occurrence, and a new schedule does not reach back', async () => {
  const { server, priya, omar, publish, edit, totals } = await organisation();
  const checks = await publish({ ...DAILY, checkedBy: 'creator' });
  const done = await finish(omar);
  await server.advance(DAY);
  await priya.call(taskRoutes.review, { params: done, body: { decision: 'sentBack', reason: 'Blurred' } });
  await server.advance(HOUR);
  expect(await tasksOf(omar)).toHaveLength(2);
  await edit(checks, { repeat: { every: 'week', weekdays: [7] }, dueDate: '2027-03-01' });
  await server.advance(4 * DAY);
  expect(await tasksOf(omar)).toHaveLength(2);
  await server.advance(DAY);
  expect(await tasksOf(omar)).toMatchObject([{ dueAt: '2027-03-14T11:00:00.000Z' }]);
  expect(await totals(checks, priya, { day: '2027-03-07' })).toMatchObject({ total: 0 });
  expect(await totals(checks, priya, { day: '2027-03-08' })).toMatchObject({ missed: 3 });
});

test('one edit reaches all, sites come and go, and finished work stays on record to the end', async () => {
  const { server, priya, omar, iris, wei, leeds, york, boston, publish, edit, totals, rows, addSite, editSite } =
    await organisation();
  const recall = await publish({
    audience: { regions: ['North'] },
    checklist: STEPS,
    dueDate: '2027-03-09',
    dueTime: '17:00',
  });
  await answer(omar, 0, { value: 9 });
  await answer(iris, 0, { value: 9 });
  await finish(omar);
  await edit(recall, { title: 'Recall lot 2291', checklist: [{ text: 'Bin them' }], dueTime: '12:00' });
  expect(await taskOf(iris)).toMatchObject({
    title: 'Recall lot 2291',
    dueAt: '2027-03-09T12:00:00.000Z',
    checklist: [{ text: 'Bin them' }],
  });
  expect(await rows(recall, { show: 'outOfRange' })).toMatchObject([
    { name: 'Leeds Depot', work: { checklist: [{ value: 9 }, {}] } },
  ]);

  const stale = (body) =>
    priya.attempt(publicationRoutes.update, { params: recall, body: { ...body, baseVersion: 1 } });
  expect((await stale({ title: 'Other' })).body).toMatchObject({ code: 'editConflict', conflicts: ['title'] });
  expect((await stale({ title: 'Recall lot 2291', priority: 'high' })).body).toMatchObject({
    priority: 'high',
    version: 3,
  });
  expect((await stale({ repeat: { every: 'day' } })).status).toBe(400);

  await edit(recall, { audience: { siteIds: [boston.id] } });
  expect(await tasksOf(iris)).toEqual([]);
  expect(namesOf(await rows(recall))).toEqual(['Leeds Depot', 'Boston Store']);
  await edit(recall, { audience: { regions: ['North', 'US East'] } });
  await addSite('Hull Yard', 'North', 'Europe/London');
  await editSite(boston, { timeZone: 'America/Chicago' });
  expect(await taskOf(wei)).toMatchObject({ dueAt: '2027-03-09T18:00:00.000Z' });
  expect(await totals(recall)).toMatchObject({ total: 4, done: 1 });
  await edit(recall, { audience: { regions: ['North', 'US East'], exceptSiteIds: [york.id, leeds.id] } });
  expect(namesOf(await rows(recall)).sort()).toEqual(['Boston Store', 'Hull Yard', 'Leeds Depot']);
  await edit(recall, { audience: { regions: ['North', 'US East'] } });
  await editSite(york, { region: 'South' });
  expect(await totals(recall)).toMatchObject({ total: 3, done: 1 });

  const withdrawn = await taskOf(wei);
  await priya.call(publicationRoutes.withdraw, { params: recall });
  await server.advance();
  await expect(finish(wei, {}, withdrawn)).rejects.toMatchObject({ body: { code: 'closed' } });
  expect(await tasksOf(wei)).toEqual([]);
  expect(await rows(recall)).toMatchObject([{ groupId: leeds.id, done: 1 }]);
  expect((await stale({ description: 'More' })).body.code).toBe('withdrawn');
  expect(await priya.all(publicationRoutes.list)).toEqual([]);
  expect(await priya.all(publicationRoutes.list, { query: { withdrawn: true, q: 'LOT' } })).toMatchObject([
    { state: 'withdrawn' },
  ]);
});

test('joiners get what is open, and someone who moves is neither asked nor counted twice', async () => {
  const { server, maya, priya, omar, tomas, wei, ana, leeds, york, boston, staff, change, publish, totals, people } =
    await organisation();
  const policy = await publish({ title: 'Allergen policy', ...EACH, checkedBy: 'creator' });
  expect(await tasksOf(maya, { q: 'allergen' })).toMatchObject([{ assigneeGroupId: null, timeZone: 'Europe/London' }]);
  const omarsTask = await finish(omar);
  await finish(maya);
  for (const mover of [omar, tomas, maya]) await change(mover, { siteId: boston.id });
  await change(wei, { status: 'disabled' });
  const newcomer = await staff('Nia New', york);
  await server.advance();
  expect([await tasksOf(omar), await tasksOf(maya)]).toEqual([[], []]);
  expect(await tasksOf(tomas)).toMatchObject([{ groupName: 'Boston Store' }]);
  expect(await noticesOf(newcomer)).toHaveLength(1);
  expect(await totals(policy)).toMatchObject({ total: 8, done: 2 });
  expect(await people(policy, { q: 'omar' })).toMatchObject([{ groupName: 'Leeds Depot', hasLeft: true }]);

  await priya.call(taskRoutes.review, {
    params: omarsTask,
    body: { decision: 'sentBack', reason: 'Again', userId: omar.id },
  });
  await server.advance();
  expect(await tasksOf(omar)).toMatchObject([{ groupName: 'Boston Store' }]);

  // Ana finishes on her phone without a signal, moves, and does it again before the first finish arrives.
  const [first, at] = [await taskOf(ana), new Date(server.now()).toISOString()];
  await server.advance(HOUR);
  await change(ana, { siteId: york.id });
  await finish(ana);
  await finish(ana, { origin: { changeId: randomUUID(), deviceId: randomUUID(), at, lastContactAt: at } }, first);
  await server.advance();
  expect(await people(policy, { q: 'ana' })).toMatchObject([{ groupId: leeds.id, work: { state: 'done' } }]);

  await cannotDo(tomas, 'On leave');
  await priya.call(publicationRoutes.withdraw, { params: policy });
  await server.advance();
  expect(await totals(policy)).toMatchObject({ total: 3, done: 2, couldNot: 1 });
  expect([await tasksOf(newcomer), await noticesOf(newcomer), await tasksOf(priya)]).toEqual([[], [], []]);
});

test('a member of two chosen groups is asked once, and stays asked while they are in either', async () => {
  const { server, ana, omar, wei, publish, totals } = await organisation();
  const groups = [await createGroup(ana, [omar], 'First aid'), await createGroup(ana, [omar], 'Wardens')];
  const drill = await publish({ audience: { groupIds: groups.map(({ id }) => id) }, ...EACH }, ana);
  await ana.call(groupRoutes.removeMember, { params: { id: (await taskOf(omar)).assigneeGroupId, userId: omar.id } });
  await ana.call(groupRoutes.addMembers, { params: groups[1], body: { userIds: [wei.id] } });
  await server.advance();
  expect(await tasksOf(omar)).toHaveLength(1);
  expect(await totals(drill, ana)).toMatchObject({ total: 3 });
});

test('rights are checked at each occurrence, and a leaver’s publications go to a sharer or a successor', async () => {
  const { server, maya, priya, iris, omar, publish, change, get } = await organisation();
  const [pia, pat] = [
    await server.person('Pia', { roles: ['publisher'] }),
    await server.person('Pat', { roles: ['publisher'] }),
  ];
  const [shared, alone] = [await publish(DAILY), await publish({ ...DAILY, title: 'Alone' })];
  const share = ({ id }) =>
    priya.attempt(publicationRoutes.share, { params: { id: shared.id, userId: id }, body: { shared: true } });
  expect((await share(iris)).status).toBe(400);
  expect((await share(pia)).body.sharedWith).toMatchObject([{ id: pia.id }]);

  await change(priya, { roles: [] });
  expect((await priya.attempt(publicationRoutes.get, { params: alone })).status).toBe(404);
  expect((await priya.attempt(taskRoutes.get, { params: await taskOf(omar) })).status).toBe(404);
  await server.advance(DAY);
  expect(await tasksOf(omar)).toMatchObject([{ title: 'Opening checks', creatorId: pia.id }]);
  expect(await get(alone, iris)).toMatchObject({ state: 'paused' });

  await change(priya, { status: 'disabled' });
  expect(await maya.all(trackingRoutes.leavers)).toMatchObject([{ id: priya.id, unfinished: 1 }]);
  const transfer = ({ id }) => maya.attempt(trackingRoutes.transfer, { params: priya, body: { successorId: id } });
  expect((await transfer(iris)).status).toBe(400);
  expect((await transfer(pat)).body).toEqual({ transferred: 1 });
  await server.advance();
  expect(await get(alone, pat)).toMatchObject({
    state: 'published',
    author: { id: pat.id },
    sharedWith: [],
    totals: { toDo: 3 },
  });

  await pat.call(publicationRoutes.handOver, { params: alone, body: { userId: pia.id } });
  await change(pia, { status: 'disabled' });
  expect(await get(alone, pat)).toMatchObject({ author: { id: pat.id } });
  expect(await maya.all(trackingRoutes.leavers)).toMatchObject([{ id: pia.id, unfinished: 1 }]);
});

test('a joiner who is asked before the day’s sending does not keep it from the rest of their site', async () => {
  const { server, omar, leeds, staff, publish } = await organisation();
  await publish({ ...DAILY, ...EACH });
  // As after downtime, when the timer and the joiner's job are due together.
  await server.ctx.write((tx) =>
    tx.db
      .updateTable('jobs')
      .set({ runAt: tx.now() + DAY + HOUR })
      .where('kind', '=', 'publicationTimer')
      .execute(),
  );
  await server.advance(DAY);
  await staff('Nia New', leeds);
  await server.advance();
  await server.advance(2 * HOUR);
  expect(await tasksOf(omar)).toMatchObject([{ dueAt: '2027-03-09T11:00:00.000Z' }]);
});

test(
  'a large site, and many people with no site, are asked and closed in several batches, and once each',
  { timeout: 120_000 },
  async () => {
    const { server, priya, leeds, publish, edit, totals, rows } = await organisation();
    const crowd = Array.from({ length: 1500 }, (_, at) => ({
      name: `P ${at}`,
      email: `p${at}@example.test`,
      siteId: at % 3 ? leeds.id : null,
    }));
    await server.ctx.write((tx) => createPeople(tx, crowd));
    await server.advance();
    const day = '2027-03-08';
    const policy = await publish({ ...EACH, repeat: { every: 'day' }, dueDate: day });
    expect(policy.progress).toMatchObject({ hasFailed: false });
    await edit(policy, { title: 'Policy' });
    expect(await rows(policy)).toMatchObject([
      { name: 'Leeds Depot', total: 1003 },
      { name: 'No site', total: 502, taskId: null },
      {},
      {},
    ]);
    await server.advance(DAY);
    await priya.call(publicationRoutes.withdraw, { params: policy });
    await server.advance();
    expect(await totals(policy, priya, { day })).toMatchObject({ total: 1508, missed: 1508 });
    expect((await totals(policy, priya, { day: '2027-03-09' })).total).toBe(0);
  },
);
