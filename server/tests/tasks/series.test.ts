import { DAY, HOUR, MINUTE, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import {
  create,
  depot,
  edit,
  forEveryone,
  join,
  madeAt,
  move,
  noticesOf,
  read,
  refusal,
  tasksOf,
  tick,
} from './support';

/** A Monday. */
const startAt = '2027-01-04T08:00:00Z';
const dueOf = (task) => task.dueDate ?? task.dueAt.slice(0, 16);
const openDues = async (person) => (await tasksOf(person)).map(dueOf);
const reminders = async (person) => (await noticesOf(person)).filter((title) => title === 'A task is due soon').length;

/** Finishes the open occurrence this many times, and gives when each next one is due. */
async function following(person, count) {
  const dues = [];
  for (let at = 0; at < count; at++) {
    await move(person, (await tasksOf(person))[0], 'done');
    dues.push(...(await openDues(person)));
  }
  return dues;
}

test.each([
  ['the last day', '2027-02-10', { every: 'month', lastDayOfMonth: true }, ['2027-02-28', '2027-03-31', '2027-04-30']],
  [
    'the second Tuesday',
    '2027-01-13',
    { every: 'month', weekOfMonth: 2, weekdays: [2] },
    ['2027-02-09', '2027-03-09', '2027-04-13'],
  ],
  [
    'the last Friday of a quarter',
    '2027-01-04',
    { every: 'month', interval: 3, weekOfMonth: -1, weekdays: [5] },
    ['2027-01-29', '2027-04-30', '2027-07-30'],
  ],
  [
    'Mondays, from a Saturday',
    '2027-01-09',
    { every: 'week', interval: 2, weekdays: [1] },
    ['2027-01-11', '2027-01-25', '2027-02-08'],
  ],
])('a repeat on %s starts on such a day', async (_, dueDate, repeat, expected) => {
  const { ana } = await depot({ startAt });
  const first = await create(ana, { dueDate, repeat });
  expect([first.dueDate, ...(await following(ana, 2))]).toEqual(expected);
});

test("an end date set from yesterday's occurrence moves nothing, and an earlier one takes back what lies past it", async () => {
  const { server, ana } = await depot({ startAt });
  const yesterday = await create(ana, { dueDate: '2027-01-04', repeat: { every: 'day' } });
  await server.advance(DAY);
  await move(ana, (await tasksOf(ana))[1], 'done');
  const ending = await edit(ana, yesterday, { repeat: { every: 'day', until: '2027-01-20' }, scope: 'series' });
  expect(await tasksOf(ana)).toMatchObject([
    { dueDate: '2027-01-04' },
    { dueDate: '2027-01-06', repeat: ending.repeat },
  ]);
  const ended = await edit(ana, ending, { repeat: { every: 'day', until: '2027-01-05' } });
  expect(await openDues(ana)).toEqual(['2027-01-04']);
  await edit(ana, ended, { repeat: { every: 'day' } });
  expect(await openDues(ana)).toEqual(['2027-01-04', '2027-01-06']);
});

test('what was changed for one occurrence can be made the rule, and a Monday task can move to Wednesdays', async () => {
  const { ana } = await depot({ startAt });
  const first = await create(ana, { dueDate: '2027-01-04', repeat: { every: 'week', weekdays: [1] } });
  const fields = { title: 'Order boots', dueDate: '2027-01-06' };
  const moved = await edit(ana, await edit(ana, first, fields), { ...fields, scope: 'series' });
  expect([moved.repeat.weekdays, await following(ana, 2)]).toEqual([[3], ['2027-01-13', '2027-01-20']]);
  const [third] = await tasksOf(ana);
  expect(third.title).toBe('Order boots');
  await edit(ana, third, { repeat: { every: 'week', weekdays: [5] } });
  expect([await openDues(ana), await following(ana, 1)]).toEqual([['2027-01-22'], ['2027-01-29']]);
});

test('a stop that is undone, or a new time, keeps the 31st', async () => {
  const { ana } = await depot({ startAt });
  const repeat = { every: 'month' };
  await create(ana, { dueAt: '2027-01-31T17:00:00Z', repeat });
  await following(ana, 1);
  const february = await edit(ana, (await tasksOf(ana))[0], { dueAt: '2027-02-28T09:00:00Z' });
  await edit(ana, await edit(ana, february, { repeat: null }), { repeat });
  expect(await following(ana, 2)).toEqual(['2027-03-31T17:00', '2027-04-30T17:00']);
  await edit(ana, (await tasksOf(ana))[0], { dueAt: '2027-04-30T12:00:00Z', scope: 'series' });
  expect(await following(ana, 1)).toEqual(['2027-05-31T12:00']);
});

test('undoing a finish takes back the next occurrence unless it has been worked on, and moving one skips no day', async () => {
  const { server, ana } = await depot({ startAt });
  const first = await create(ana, { dueDate: '2027-01-04', repeat: { every: 'day' }, checklist: [{ text: 'Ask' }] });
  await move(ana, first, 'done');
  await move(ana, first, 'open');
  expect(await openDues(ana)).toEqual(['2027-01-04']);
  await move(ana, first, 'done');
  const second = await tick(ana, (await tasksOf(ana))[0], 0);
  await move(ana, first, 'open');
  expect(await openDues(ana)).toEqual(['2027-01-04', '2027-01-05']);
  await edit(ana, second, { dueDate: '2027-01-20' });
  for (let day = 0; day < 2; day++) await server.advance(DAY);
  expect(await openDues(ana)).toEqual(['2027-01-04', '2027-01-06', '2027-01-20']);
});

test('a newcomer gets only the current occurrence', async () => {
  const { server, maya, sam, group } = await depot({ startAt });
  await create(maya, { ...forEveryone(group), dueDate: '2027-01-04', repeat: { every: 'day' } });
  for (let day = 0; day < 3; day++) await server.advance(DAY);
  await join(maya, group, sam);
  expect([(await tasksOf(maya)).length, await openDues(sam)]).toEqual([4, ['2027-01-07']]);
});

test('a missed occurrence closes when the next is due, counts as not done, and still takes what was done offline', async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  const daily = { dueAt: '2027-01-04T12:00:00Z', repeat: { every: 'day', closeMissed: true } };
  const shared = await create(maya, { assigneeGroupId: group.id, ...daily });
  const each = await create(maya, { ...forEveryone(group), ...daily });
  await move(ana, each, 'done');
  const offlineAt = server.now() + HOUR;
  await server.advance(DAY);
  expect((await read(maya, shared)).status).toBe('open');
  await server.advance(5 * HOUR);

  const missed = { status: 'cancelled', cause: 'missed' };
  expect(await tasksOf(wei, { cause: 'missed' })).toMatchObject([missed, { ...missed, part: missed }]);
  expect(await maya.call(trackingRoutes.figures)).toMatchObject({ missed: 2, open: 4 });
  const loads = await maya.all(trackingRoutes.workloads);
  expect([ana, wei].map(({ id }) => loads.find(({ person }) => person?.id === id))).toMatchObject([
    { missed: 0, onTime: 1 },
    { missed: 1, onTime: 0 },
  ]);
  expect(await refusal(move(wei, shared, 'done'))).toMatchObject({ code: 'closed' });
  const offline = () => ({ baseVersion: 1, ...madeAt(offlineAt) });
  expect(await move(wei, shared, 'done', offline())).toMatchObject({
    status: 'done',
    cause: null,
    assigneeUserId: wei.id,
  });
  await move(wei, each, 'done', offline());
  expect(await move(maya, each, 'done', offline())).toMatchObject({
    status: 'done',
    cause: null,
    progress: { done: 3 },
  });
});

test('an occurrence that must wait for its day cannot be answered or finished before', async () => {
  const { server, ana } = await depot({ startAt });
  const repeat = { every: 'day', notBeforeDay: true };
  const task = await create(ana, {
    dueDate: '2027-01-05',
    timeZone: 'Europe/Paris',
    repeat,
    checklist: [{ text: 'Ask' }],
  });
  expect(task.opensAt).toBe('2027-01-04T23:00:00.000Z');
  const early = madeAt(server.now());
  for (const call of [() => tick(ana, task, 0), () => move(ana, task, 'done')]) {
    expect(await refusal(call())).toMatchObject({
      code: 'notYet',
      message: expect.stringContaining('Tuesday 5 January'),
    });
  }
  await server.advance(15 * HOUR);
  expect(await refusal(move(ana, task, 'done', early))).toMatchObject({ code: 'notYet' });
  expect((await move(ana, task, 'done')).status).toBe('done');
});

test('a task due sooner than its reminder is reminded halfway, and a daily one every day', async () => {
  const { server, ana, wei } = await depot({ startAt });
  const soon = await create(ana, { dueAt: '2027-01-04T08:30:00Z' });
  expect(soon.remindAt).toMatch(/T08:15/);
  await create(wei, { dueAt: '2027-01-05T12:00:00Z', reminderMinutes: 24 * 60, repeat: { every: 'day' } });
  await server.advance(16 * MINUTE);
  expect(await reminders(ana)).toBe(1);
  await server.advance(4 * HOUR - 15 * MINUTE);
  for (let day = 0; day < 2; day++) await server.advance(DAY);
  expect(await reminders(wei)).toBe(3);
});

test('an all-day task reminds each assignee in their own morning', async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  await ana.call(trackingRoutes.setTimeZone, { body: { timeZone: 'Asia/Tokyo' } });
  const task = await create(maya, { ...forEveryone(group), dueDate: '2027-01-06', timeZone: 'America/New_York' });
  const tokyoMorning = '2027-01-06T00:00:00.000Z';
  expect([(await read(ana, task)).remindAt, (await ana.call(taskRoutes.reminders))[0].at]).toEqual([
    tokyoMorning,
    tokyoMorning,
  ]);
  const counts = [];
  for (const hours of [39, 1, 13, 1]) {
    await server.advance(hours * HOUR);
    counts.push(`${await reminders(ana)} ${await reminders(wei)}`);
  }
  expect(counts).toEqual(['0 0', '1 0', '1 0', '1 1']);
});
