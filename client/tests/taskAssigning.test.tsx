import { randomUUID } from 'node:crypto';
import notifee from '@notifee/react-native';
import { chatRoutes, HOUR, notificationRoutes, SECOND, taskRoutes, trackingRoutes } from '@muster/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { endSession } from '@/services/session/session';
import { loadDateReader, understand } from '@/services/tasks/quickAdd';
import { useConnection } from '@/stores/connection';
import { launchSignedIn, press, see, seeNo, type } from './support/app';
import { realServer } from './support/realServer';
import { taskDevice } from './support/taskDevice';

const server = realServer({ MUSTER_RATE_FACTOR: '100' });
const tasksOf = async (person) => (await person.call(trackingRoutes.list)).items;
const assign = (body) => server.admin.call(taskRoutes.create, { body });
const setConnection = (state) => act(() => useConnection.setState({ state }));

test('quick add and the editor assign work to a person and to everyone in a group', async () => {
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  await wei.call(chatRoutes.create, { body: { kind: 'group', name: 'North Depot', memberIds: [ana.id] } });
  await launchSignedIn(server, wei, '/tasks');
  await type('Add a task', 'Order gloves tomorrow 3pm @ana !high');
  await see('Ana Ribeiro');
  await see(/^Tomorrow, /);
  await press('Save task');
  await waitFor(async () => expect(await tasksOf(ana)).toMatchObject([{ title: 'Order gloves', priority: 'high' }]));

  await type('Add a task', 'Fire drill');
  await press('More');
  await press('Assign to: Me');
  await press('A group', 'tab');
  await press(/North Depot/);
  await press('Everyone', 'tab');
  await press('Add a step');
  await type('Step 1', 'Find your exit');
  await press('Create task');
  await see(/0 of 2 done/);
  await press('Mark my part done');
  await waitFor(async () => expect((await tasksOf(ana))[1]).toMatchObject({ myStatus: 'open', progress: { done: 1 } }));
});

test('changes that wait for a connection show at once, merge, and ask about a clash', async () => {
  const sam = await server.person('Sam Idowu');
  const task = await assign({ title: 'Count radios', assigneeUserId: sam.id, checklist: [{ text: 'Bay 1' }] });
  await launchSignedIn(server, sam, `/tasks/${task.id}`);
  await see('Bay 1');
  await waitFor(() => expect(useConnection.getState().state).toBe('online'));
  setConnection('offline');
  await press('Bay 1', 'checkbox');
  await press('Start');
  await press('Mark done');
  await type('Add a comment', 'Twelve in all');
  await press('Send');
  await see('sending');
  expect(screen.getByRole('checkbox', { name: 'Bay 1' })).toBeChecked();
  await server.admin.call(taskRoutes.setStatus, { params: task, body: { status: 'cancelled' } });
  setConnection('online');
  await seeNo('sending');
  await press('Keep mine');
  await seeNo('Keep mine');
  await waitFor(async () =>
    expect(await sam.call(taskRoutes.get, { params: task })).toMatchObject({
      status: 'done',
      commentCount: 1,
      checklist: [{ done: true }],
    }),
  );
});

test('a reminder is scheduled on the phone, shown once, and withdrawn when its task is finished', async () => {
  const alarms = new Map();
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) => alarms.set(id, timestamp));
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...alarms.keys()]);
  notifee.cancelTriggerNotification.mockImplementation(async (id) => alarms.delete(id));
  const kim = await server.person('Kim Lee');
  const remindedAt = (time) =>
    assign({ title: 'Lock up', assigneeUserId: kim.id, dueAt: new Date(time + HOUR).toISOString() });
  const later = await remindedAt(Date.now() + HOUR);
  await launchSignedIn(server, kim, `/tasks/${later.id}`);
  await waitFor(() => expect([...alarms.values()]).toEqual([Date.parse(later.dueAt) - HOUR]));
  await press('Mark done');
  await waitFor(() => expect(alarms.size).toBe(0));

  await remindedAt(Date.now() + 5 * SECOND);
  await waitFor(() => expect(alarms.size).toBe(1));
  await waitFor(async () => expect((await kim.call(notificationRoutes.list)).items[0].targetType).toBe('taskReminder'));
  await assign({ title: 'Sent after the reminder', assigneeUserId: kim.id });
  const shown = () => notifee.displayNotification.mock.calls.map(([{ title, body }]) => `${title}: ${body}`);
  await waitFor(() => expect(shown().at(-1)).toMatch(/Sent after the reminder/));
  expect(shown()).not.toContain('A task is due soon: Lock up');

  notifee.cancelAllNotifications.mockClear();
  screen.unmount();
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
  endSession();
  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

const EDITS = ['title', 'description', 'step', 'status', 'tick', 'comment'];
const FATES = ['requestLost', 'answerLost', 'doubled'];
const randomMove = fc.record({
  at: fc.nat(2),
  deed: fc.constantFrom(...EDITS, 'title', 'status', ...FATES, 'online', 'online', 'offline', 'settle'),
  value: fc.nat(3),
});

test('random offline edits from three devices end in agreement, with nothing lost or overwritten unseen', async () => {
  const [lena, omar] = [await server.person('Lena Berg'), await server.person('Omar Haddad')];
  const owners = [lena, lena, omar];
  const devices = await Promise.all(owners.map((person) => taskDevice(server, person)));
  const ALL = { limit: 100 };

  async function run(moves) {
    const body = { title: 'Start', assigneeUserId: omar.id, checklist: [{ text: 'One' }, { text: 'Two' }] };
    const task = await lena.call(taskRoutes.create, { body });
    for (const device of devices) {
      await device.open(task);
      device.goOffline();
    }
    /** Each text typed, with the values that its author had seen and so may replace. */
    const typed = [];

    function change(device, deed, value) {
      const { queueChange, queueEdit, queueStatus } = device.app;
      const shown = device.shown(task);
      const text = randomUUID();
      typed.push({ device, deed, text, saw: [shown[deed]] });
      if (deed === 'status') queueStatus(shown, ['open', 'inProgress', 'done', 'cancelled'][value]);
      else if (deed === 'tick')
        queueChange(shown, { type: 'tick', itemId: task.checklist[value % 2].id, done: value > 1 });
      else if (deed === 'comment') queueChange(shown, { type: 'comment', body: text, mentioned: [] });
      else if (deed !== 'step') queueEdit(shown, { [deed]: text });
      else
        queueEdit(shown, { checklist: [...shown.checklist, { id: text, text }] }, { baseChecklist: shown.checklist });
    }

    function settle(device, keep) {
      const entry = device.entries().find(({ problem }) => problem);
      if (!entry) return;
      expect(entry.problem.code).toBe('editConflict');
      const [field] = entry.problem.conflicts;
      const own = typed.find(({ text }) => text === entry.payload.fields?.[field]);
      own?.saw.push(entry.problem.task[field]);
      if (own && keep === 'theirs') own.isGivenUp = true;
      device.app.resolveConflict(entry, keep);
    }

    for (const { at, deed, value } of moves) {
      const device = devices[at];
      if (deed === 'online') await device.goOnline();
      else if (deed === 'offline') device.goOffline();
      else if (deed === 'settle') settle(device, value > 1 ? 'mine' : 'theirs');
      else if (FATES.includes(deed)) device.fates.push(deed);
      else change(device, owners[at] === lena || EDITS.indexOf(deed) > 2 ? deed : 'status', value);
      await device.sent();
    }
    for (const device of devices) {
      do {
        await device.goOnline();
        settle(device, 'mine');
      } while (device.entries().length > 0);
      device.fates.length = 0;
      await device.goOnline();
    }

    const { can: _can, isMine: _isMine, ...final } = await lena.call(taskRoutes.get, { params: task });
    for (const device of devices) await waitFor(() => expect(device.shown(task)).toMatchObject(final), { interval: 5 });
    const timeline = (await lena.call(taskRoutes.timeline, { params: task, query: ALL })).items.reverse();
    const changesOf = (wanted) => timeline.flatMap(({ changes }) => changes).filter(({ field }) => field === wanted);
    const textsOf = (wanted) => typed.filter(({ deed }) => deed === wanted);
    const sorted = (items, key) =>
      items
        .map((item) => item[key])
        .filter(Boolean)
        .sort();
    expect(sorted(timeline, 'body')).toEqual(sorted(textsOf('comment'), 'text'));
    expect(sorted(final.checklist, 'text')).toEqual(sorted([...task.checklist, ...textsOf('step')], 'text'));
    for (const field of ['title', 'description', 'status']) {
      const changes = changesOf(field);
      expect([...changes.map(({ from }) => from ?? ''), final[field]]).toEqual([
        task[field],
        ...changes.map(({ to }) => to),
      ]);
    }
    for (const field of ['title', 'description']) {
      const [texts, changes] = [textsOf(field), changesOf(field)];
      expect(new Set(sorted(changes, 'to')).size).toBe(changes.length);
      for (const { from, to } of changes) {
        const { device, saw } = texts.find(({ text }) => text === to);
        expect([
          ...saw,
          ...sorted(
            texts.filter((it) => it.device === device),
            'text',
          ),
        ]).toContain(from ?? '');
      }
      for (const device of devices) {
        const last = texts.findLast((it) => it.device === device);
        if (last) expect(sorted(changes, 'to').includes(last.text)).toBe(!last.isGivenUp);
      }
    }
    for (const { text, done } of final.checklist) {
      expect(changesOf('tick').findLast(({ from, to }) => (from ?? to) === text)?.to === text).toBe(done);
    }
  }

  const property = fc.asyncProperty(fc.array(randomMove, { minLength: 30, maxLength: 45 }), run);
  await fc
    .assert(property, {
      seed: Number(process.env.SEED ?? 5),
      numRuns: Number(process.env.RUNS ?? 12),
      endOnFailure: true,
    })
    .finally(() => devices.forEach((device) => device.close()));
});

test.each([
  [
    'Order gloves Friday 3pm @ana !high',
    { title: 'Order gloves', due: { day: '2027-01-08', time: '15:00' }, name: 'ana', priority: 'high' },
  ],
  ['Send the rota by tomorrow', { title: 'Send the rota', due: { day: '2027-01-07', time: null } }],
  [
    'Mail sam@example.test about the May figures!',
    { title: 'Mail sam@example.test about the May figures!', name: undefined },
  ],
  [
    'Fire drill every Monday 9am',
    { title: 'Fire drill', due: { day: '2027-01-11', time: '09:00' }, repeat: { every: 'week' } },
  ],
  [
    'Lock up every weekday at 18:00',
    { title: 'Lock up', due: { day: '2027-01-06', time: '18:00' }, repeat: { weekdays: [1, 2, 3, 4, 5] } },
  ],
  ['Read the meter every month', { title: 'Read the meter', due: { day: '2027-01-06' }, repeat: { every: 'month' } }],
  ['Check every monitor', { title: 'Check every monitor' }],
  ['Morning checks in bay 3', { title: 'Morning checks in bay 3' }],
])('quick add reads “%s”', async (text, expected) => {
  expect(understand(text, { readDates: await loadDateReader(), now: new Date(2027, 0, 6, 10) })).toMatchObject(
    expected,
  );
});
