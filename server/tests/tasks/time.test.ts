import { chatRoutes, DAY, groupRoutes, HOUR, isOverdue, MINUTE, taskRoutes } from '@muster/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mailbox } from '../support/mailbox';
import { create, depot, edit, move, noticesOf, read, tasksOf, tick } from './support';

const startAt = '2027-01-04T08:00:00Z';
const NOON = '2027-01-04T12:00:00Z';
const DUE_SOON = 'A task is due soon';
const OVERDUE = 'A task is overdue';
const timed = async (person) => (await noticesOf(person)).filter((title) => /due|reminder/.test(title));

test('an all-day task keeps its date, and is overdue only once that day has ended', async () => {
  const { ana } = await depot({ startAt });
  const task = await create(ana, { dueDate: '2027-03-01', timeZone: 'Pacific/Auckland' });
  expect(task).toMatchObject({
    dueDate: '2027-03-01',
    dueAt: '2027-03-01T10:59:59.999Z',
    remindAt: '2027-02-28T20:00:00.000Z',
  });
  expect(['10:59:59', '11:00:00'].map((time) => isOverdue(task, Date.parse(`2027-03-01T${time}Z`)))).toEqual([
    false,
    true,
  ]);
});

test.each([
  [
    'weekly across a clock change',
    { dueAt: '2027-03-08T14:00:00Z', timeZone: 'America/New_York' },
    { every: 'week' },
    ['2027-03-15T13:00', '2027-03-22T13:00'],
  ],
  [
    'at a time that one night skips',
    { dueAt: '2027-03-13T07:30:00Z', timeZone: 'America/New_York' },
    { every: 'day' },
    ['2027-03-14T07:30', '2027-03-15T06:30'],
  ],
  ['on the 31st', { dueDate: '2027-01-31' }, { every: 'month' }, ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['on 29 February', { dueDate: '2028-02-29' }, { every: 'year', interval: 2 }, ['2030-02-28', '2032-02-29']],
  [
    'on weekdays of every other week',
    { dueDate: '2027-01-06' },
    { every: 'week', interval: 2, weekdays: [0, 1, 3] },
    ['2027-01-10', '2027-01-18', '2027-01-20'],
  ],
  [
    'until a day',
    { dueDate: '2027-01-06' },
    { every: 'day', interval: 3, until: '2027-01-09' },
    ['2027-01-09', undefined],
  ],
])('a task repeats %s', async (_, due, repeat, expected) => {
  const { ana } = await depot({ startAt });
  let task = await create(ana, { ...due, repeat });
  for (const next of expected) {
    await move(ana, task, 'done');
    [task] = await tasksOf(ana);
    expect(task?.dueDate ?? task?.dueAt.slice(0, 16)).toBe(next);
  }
});

test('the next occurrence appears once, with a fresh checklist, and downtime causes no flood', async () => {
  const { server, ana } = await depot({ startAt });
  const first = await create(ana, { dueAt: NOON, repeat: { every: 'day' }, checklist: [{ text: 'Ask' }] });
  await tick(ana, first, 0);
  await Promise.all([move(ana, first, 'done'), move(ana, first, 'done')]);
  await move(ana, first, 'open');
  await server.advance(5 * HOUR);
  await move(ana, first, 'done');
  expect(await tasksOf(ana)).toMatchObject([
    { dueAt: '2027-01-05T12:00:00.000Z', seriesId: first.seriesId, checklist: [{ done: false }] },
  ]);
  await server.restart(30 * DAY);
  await server.advance();
  expect((await tasksOf(ana)).map(({ dueAt }) => dueAt.slice(0, 10))).toEqual(['2027-01-05', '2027-02-04']);
});

test('only the first occurrence has a card in its group, and the series outlasts its creator’s leaving', async () => {
  const { maya, ana, wei, group } = await depot({ startAt });
  const cards = async () => (await wei.all(chatRoutes.messages, { params: group })).map(({ taskId }) => taskId);
  const first = await create(ana, { assigneeGroupId: group.id, dueAt: NOON, repeat: { every: 'day' } });
  await move(wei, first, 'done');
  const [second] = await tasksOf(wei);
  expect(await cards()).toEqual([first.id]);
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: ana.id } });
  await move(wei, second, 'done');
  expect([(await tasksOf(wei)).length, (await cards()).length]).toEqual([1, 1]);
});

test('one occurrence or the series is edited, skipped or stopped', async () => {
  const { ana, wei } = await depot({ startAt });
  const finish = async (task) => (await move(ana, task, 'done'), (await tasksOf(ana, { filter: 'created' }))[0]);
  const first = await create(ana, { dueDate: '2027-01-06', repeat: { every: 'week' } });
  const second = await finish(await edit(ana, first, { title: 'Once', dueDate: '2027-01-08' }));
  expect(second).toMatchObject({ title: 'Order gloves', dueDate: '2027-01-13' });
  const third = await finish(
    await edit(ana, second, { title: 'Always', dueDate: '2027-01-14', assigneeUserId: wei.id, scope: 'series' }),
  );
  expect(third).toMatchObject({ title: 'Always', dueDate: '2027-01-21', assigneeUserId: wei.id });
  await ana.call(taskRoutes.remove, { params: third });
  const [fourth] = await tasksOf(wei);
  expect(fourth.dueDate).toBe('2027-01-28');
  await ana.call(taskRoutes.remove, { params: fourth, query: { scope: 'series' } });
  expect(await tasksOf(wei)).toEqual([]);
  const restored = await ana.call(taskRoutes.restore, { params: fourth });
  expect(await finish(await edit(ana, restored, { repeat: null }))).toBeUndefined();
});

test.each(['UTC', 'Pacific/Kiritimati'])(
  'a reminder and one overdue notice survive a restart (server in %s)',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const { server, ana, wei } = await depot({ startAt });
    await create(ana, { assigneeUserId: wei.id, dueAt: NOON });
    await server.restart(3 * HOUR - MINUTE);
    await server.advance();
    expect(await timed(wei)).toEqual([]);
    await server.advance(MINUTE);
    expect([await timed(wei), await timed(ana)]).toEqual([[DUE_SOON], []]);
    await server.advance(HOUR);
    await server.advance(3 * DAY);
    expect([await timed(wei), await timed(ana)]).toEqual([[DUE_SOON, OVERDUE], [OVERDUE]]);
  },
);

test('a reminder moves with the due time, can be snoozed, and stops when the task is finished', async () => {
  const { server, ana } = await depot({ startAt });
  const task = await edit(ana, await create(ana, { dueAt: NOON }), {
    dueAt: '2027-01-04T18:00:00Z',
    reminderMinutes: 180,
  });
  expect(await ana.call(taskRoutes.reminders)).toEqual([
    { taskId: task.id, title: task.title, at: '2027-01-04T15:00:00.000Z' },
  ]);
  await server.advance(6 * HOUR);
  const until = '2027-01-04T16:00:00.000Z';
  expect((await ana.call(taskRoutes.snooze, { params: task, body: { until } })).remindAt).toBe(until);
  await server.advance(HOUR);
  expect(await timed(ana)).toEqual([]);
  await server.advance(HOUR);
  await move(ana, task, 'done');
  await server.advance(DAY);
  expect([await timed(ana), (await read(ana, task)).remindAt]).toEqual([['Task reminder'], null]);
});

test('no reminder goes to someone who has lost access or done their part', async () => {
  const { server, maya, ana, wei, group } = await depot({ startAt });
  const task = await create(maya, { assigneeGroupId: group.id, groupMode: 'everyone', dueAt: NOON });
  await wei.call(taskRoutes.snooze, { params: task, body: { until: '2027-01-04T10:00:00Z' } });
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
  await move(ana, task, 'done');
  await server.advance(3 * HOUR);
  await server.advance(HOUR);
  expect([await timed(maya), await timed(ana), await timed(wei)]).toEqual([[DUE_SOON, OVERDUE], [], []]);
});

test('assignments that stay unseen are mailed in one message', async () => {
  const box = await mailbox();
  const { server, ana, wei } = await depot({ env: box.env });
  for (const title of ['Order gloves', 'Count radios']) await create(ana, { title, assigneeUserId: wei.id });
  await server.advance(12 * MINUTE);
  await expect
    .poll(() => box.messages)
    .toMatchObject([{ to: wei.email, text: expect.stringContaining('Count radios') }]);
  expect(box.messages[0].text).toContain('Order gloves');
});

test('no mail tells of a task that its assignee has worked on, or that is over', async () => {
  const box = await mailbox();
  const { server, ana, wei } = await depot({ env: box.env });
  const assign = (title) => create(ana, { title, assigneeUserId: wei.id });
  await move(wei, await assign('Started'), 'inProgress');
  await move(ana, await assign('Called off'), 'cancelled');
  await edit(ana, await assign('Untouched'), { priority: 'high' });
  await server.advance(12 * MINUTE);
  await expect.poll(() => box.messages).toMatchObject([{ to: wei.email, subject: 'Ana Ribeiro assigned you a task' }]);
  expect(box.messages[0].text).toContain('Untouched');
});

test("a snooze that ends early does not take the place of the task's own reminder", async () => {
  const { server, ana } = await depot({ startAt });
  const task = await create(ana, { dueAt: NOON });
  await ana.call(taskRoutes.snooze, { params: task, body: { until: '2027-01-04T09:00:00Z' } });
  await server.advance(HOUR);
  expect((await read(ana, task)).remindAt).toBe(task.remindAt);
  await server.advance(2 * HOUR);
  expect(await timed(ana)).toEqual(['Task reminder', DUE_SOON]);
});

test('changing or stopping a series from an overdue occurrence reaches the one that has followed it', async () => {
  const { server, ana } = await depot({ startAt });
  const first = await create(ana, { dueAt: NOON, repeat: { every: 'day' } });
  await server.advance(5 * HOUR);
  await edit(ana, first, { dueAt: '2027-01-04T12:30:00Z', scope: 'series' });
  const [, second] = await tasksOf(ana);
  expect(second.dueAt).toBe('2027-01-05T12:30:00.000Z');
  await ana.call(taskRoutes.remove, { params: first, query: { scope: 'series' } });
  expect(await tasksOf(ana)).toMatchObject([{ id: second.id, repeat: null }]);
  await ana.call(taskRoutes.restore, { params: first });
  await move(ana, second, 'done');
  expect(await tasksOf(ana)).toMatchObject([{ id: first.id }, { dueAt: '2027-01-06T12:30:00.000Z' }]);
});
