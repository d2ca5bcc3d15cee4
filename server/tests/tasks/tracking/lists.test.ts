import { HOUR, taskRoutes, trackingRoutes } from '@muster/contract';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { create, depot, finish, titles } from './support';

const sections = async (person, query) => (await person.call(trackingRoutes.counts, { query })).sections;

test('each list holds exactly its tasks, and none of a stranger', async () => {
  const { maya, ana, wei, sam, group } = await depot();
  await create(maya, 'direct', { assigneeUserId: ana.id, dueDate: '2030-01-10' });
  await create(maya, 'unclaimed', { assigneeGroupId: group.id, dueDate: '2030-01-11' });
  await wei.call(taskRoutes.claim, {
    params: await create(maya, 'claimed', { assigneeGroupId: group.id, dueDate: '2030-01-12' }),
  });
  await finish(wei, await create(maya, 'everyone', { assigneeGroupId: group.id, groupMode: 'everyone' }));

  expect(await titles(ana)).toEqual(['direct', 'unclaimed', 'everyone']);
  expect(await titles(wei)).toEqual(['unclaimed', 'claimed']);
  expect(await titles(wei, { status: 'done' })).toEqual(['everyone']);
  expect(await titles(wei, { filter: 'team' })).toEqual(['unclaimed', 'claimed', 'everyone']);
  expect(await titles(maya, { filter: 'created' })).toHaveLength(4);
  expect(await titles(maya, { filter: 'created', personId: ana.id })).toEqual(['direct', 'everyone']);
  expect(await titles(maya, { filter: 'team', personId: 'nobody' })).toEqual(['unclaimed']);
  expect(await titles(wei, { filter: 'team', personId: ana.id })).toEqual(['everyone']);
  expect(await titles(ana, { groupId: group.id, personId: maya.id })).toEqual(['unclaimed', 'everyone']);
  for (const filter of ['assigned', 'created', 'team']) {
    for (const narrowing of [{}, { groupId: group.id }, { personId: ana.id }, { personId: group.id }, { q: 'e' }]) {
      expect(await titles(sam, { filter, ...narrowing })).toEqual([]);
    }
  }
  expect((await sam.attempt(trackingRoutes.figures, { query: { filter: 'team', groupId: group.id } })).status).toBe(
    404,
  );
});

test("sections follow the viewer's day, and an all-day task keeps its date", async () => {
  const { server, ana } = await depot({ startAt: '2030-01-10T00:30:00Z' });
  await create(ana, '20:00 in New York', { dueAt: '2030-01-10T01:00:00Z' });
  await create(ana, 'the 10th', { dueDate: '2030-01-10', timeZone: 'America/Los_Angeles' });
  await create(ana, 'the 17th', { dueDate: '2030-01-17', timeZone: 'Pacific/Auckland' });
  await create(ana, 'some day');
  const [newYork, auckland] = [{ timeZone: 'America/New_York' }, { timeZone: 'Pacific/Auckland' }];

  expect(await sections(ana, newYork)).toEqual({ overdue: 0, today: 1, week: 1, later: 1, none: 1 });
  expect(await sections(ana, auckland)).toEqual({ overdue: 0, today: 2, week: 1, later: 0, none: 1 });
  expect(await titles(ana, { ...newYork, dueFrom: '2030-01-09', dueTo: '2030-01-09' })).toEqual(['20:00 in New York']);
  expect(await titles(ana, { ...newYork, dueFrom: '2030-01-10' })).toEqual(['the 10th', 'the 17th']);
  expect((await ana.call(trackingRoutes.counts, { query: newYork })).validUntil).toBe('2030-01-10T01:00:00.000Z');

  await server.advance(HOUR);
  expect(await titles(ana, { due: 'overdue' })).toEqual(['20:00 in New York']);
  expect(await titles(ana, { due: 'none' })).toEqual(['some day']);
  expect(await ana.call(trackingRoutes.month, { query: { ...auckland, month: '2030-01' } })).toEqual([
    { day: '2030-01-10', due: 2, overdue: 1, titles: ['20:00 in New York', 'the 10th'] },
    { day: '2030-01-17', due: 1, overdue: 0, titles: ['the 17th'] },
  ]);
});

test('search reads titles and descriptions as they are now, whatever the case or accents', async () => {
  const { maya, ana, wei } = await depot();
  const filler = Array.from({ length: 1200 }, (_, at) => `w${at}`).join(' ');
  const task = await create(maya, 'Order gloves', {
    assigneeUserId: ana.id,
    description: `${filler} from MÜLLER 東京倉庫`,
  });
  await create(ana, 'Order 100% cotton');
  expect(await titles(ana, { q: 'order' })).toHaveLength(2);
  for (const q of ['muller GLOV', '倉庫', 'w1199 w7']) expect(await titles(ana, { q })).toEqual(['Order gloves']);
  for (const q of ['%', 'gloves cotton']) expect(await titles(ana, { q })).toEqual([]);

  await maya.call(taskRoutes.update, {
    params: task,
    body: { title: 'Order boots', assigneeUserId: wei.id, baseVersion: task.version },
  });
  expect(await titles(ana, { q: 'boots' })).toEqual([]);
  expect(await titles(wei, { q: 'boots' })).toEqual(['Order boots']);
  expect(await titles(maya, { filter: 'created', q: 'gloves' })).toEqual([]);
});

test('every order pages through all tasks once', async () => {
  const { server, ana, group } = await depot();
  const made = [];
  for (const [title, priority, dueDate, assignee] of [
    ['b', 'low', '2030-02-01'],
    ['Ç', 'high'],
    ['a', 'normal', '2030-02-03', { assigneeGroupId: group.id, groupMode: 'everyone' }],
    ['d', 'high', '2030-02-02'],
  ]) {
    made.push(await create(ana, title, { priority, dueDate, ...assignee }));
    await server.advance(1000);
  }
  for (const filter of ['assigned', 'created']) {
    const order = async (sort) => (await titles(ana, { filter, sort })).join('');
    expect([await order('due'), await order('priority'), await order('title'), await order('newest')]).toEqual([
      'bdaÇ',
      'dÇab',
      'abÇd',
      'daÇb',
    ]);
  }
  expect(await titles(ana, { priority: 'high' })).toEqual(['d', 'Ç']);
  await ana.call(taskRoutes.update, { params: made[3], body: { title: 'A', priority: 'low', baseVersion: 1 } });
  expect([await titles(ana, { priority: 'low' }), (await titles(ana, { sort: 'title' })).at(-1)]).toEqual([
    ['b', 'A'],
    'Ç',
  ]);
  for (const task of made.slice(0, 3)) await server.advance(1000).then(() => finish(ana, task));
  expect(await titles(ana, { status: 'done' })).toEqual(['a', 'Ç', 'b']);
});

test('the opening page of each list leads on to the next', async () => {
  const { ana, group } = await depot();
  const dueDate = (at) => (at % 3 ? `2030-02-0${at % 3}` : undefined);
  await Promise.all(
    Array.from({ length: 55 }, (_, at) =>
      create(ana, `Task ${at}`, { assigneeGroupId: group.id, dueDate: dueDate(at) }),
    ),
  );
  for (const filter of ['assigned', 'created', 'team']) {
    const inOnePage = await titles(ana, { filter, limit: 100 });
    expect([inOnePage.length, await titles(ana, { filter, limit: undefined })]).toEqual([55, inOnePage]);
  }
});

test('its creator cancels and reopens the whole of an everyone task among many', async () => {
  const { maya, ana, group } = await depot();
  const { id } = await create(maya, 'Refresher', { assigneeGroupId: group.id, groupMode: 'everyone' });
  const change = async (person, status) =>
    (await person.call(trackingRoutes.changeMany, { body: { ids: [id], change: { status } } })).refused.length;
  expect([await change(ana, 'cancelled'), await change(maya, 'cancelled'), await titles(ana)]).toEqual([1, 0, []]);
  expect([await change(maya, 'open'), await change(maya, 'done'), await titles(ana)]).toEqual([0, 0, ['Refresher']]);
});

test('a change to many applies where it may, names the rest, and keeps the time of day', async () => {
  const { maya, ana, sam } = await depot();
  const timed = await create(ana, 'timed', { dueAt: '2030-01-10T19:00:00Z' });
  const undated = await create(ana, 'undated');
  const [theirs, hidden] = [await create(maya, 'theirs', { assigneeUserId: ana.id }), await create(sam, 'hidden')];
  const change = (change) =>
    ana.call(trackingRoutes.changeMany, {
      body: { ids: [timed, theirs, undated, hidden].map(({ id }) => id), change },
    });

  const { refused } = await change({ dueDate: '2030-07-01', timeZone: 'Europe/London' });
  expect(refused.map(({ id }) => id)).toEqual([theirs.id, hidden.id]);
  expect((await ana.call(trackingRoutes.list)).items).toMatchObject([
    { title: 'timed', dueAt: '2030-07-01T18:00:00.000Z', dueDate: null },
    { title: 'undated', dueDate: '2030-07-01' },
    { title: 'theirs', dueAt: null },
  ]);
  await change({ assigneeUserId: maya.id });
  expect(await titles(maya)).toEqual(['timed', 'undated']);
  expect((await change({ status: 'done' })).refused).toHaveLength(1);
  expect(await titles(sam)).toEqual(['hidden']);
});

test('an export holds the whole view in local time, and no cell runs as a formula', async () => {
  const { ana } = await depot();
  await create(ana, '=SUM(A1)', {
    dueAt: '2030-01-09T08:00:00Z',
    description: '@Zoë, "x"\nnext',
    checklist: [{ text: '-1' }, { text: 'two' }],
  });
  await Promise.all(Array.from({ length: 120 }, (_, at) => create(ana, `Task ${at}`)));
  const text = await ana.call(trackingRoutes.exportView, { query: { timeZone: 'Europe/Berlin' } });
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(data).toHaveLength(121);
  expect(data[0]).toMatchObject({
    Title: "'=SUM(A1)",
    Due: '2030-01-09 09:00',
    Overdue: 'Yes',
    'Assignee e-mail': ana.email,
    Description: `'@Zoë, "x"\nnext`,
    Checklist: "'-1\ntwo",
  });
});
