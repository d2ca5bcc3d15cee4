import { randomUUID } from 'node:crypto';
import { HOUR, mergeSteps, taskRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { create, depot, edit, move, read } from './support';

const originOf = (deviceId = randomUUID(), at = new Date().toISOString(), lastContactAt = at) => ({
  changeId: randomUUID(),
  deviceId,
  at,
  lastContactAt,
});
const refusal = (call) =>
  call.then(
    () => undefined,
    (error) => error.body,
  );

test('different fields and steps merge, and the same one clashes with both values at hand', async () => {
  const { ana, wei } = await depot();
  const task = await create(ana, { assigneeUserId: wei.id, checklist: [{ text: 'One' }, { text: 'Two' }] });
  const [one, two] = task.checklist;
  const steps = (...checklist) => ({ checklist, baseChecklist: task.checklist });
  await edit(ana, task, { title: 'First', ...steps({ ...one, text: 'Uno' }, two) });
  await move(wei, task, 'done', { baseVersion: task.version });
  expect(await edit(ana, task, { priority: 'high', ...steps(two, one, { text: 'Three' }) })).toMatchObject({
    title: 'First',
    status: 'done',
    checklist: [{ text: 'Two' }, { text: 'Uno' }, { text: 'Three' }],
  });
  expect(await refusal(edit(ana, task, { title: 'Second', description: 'Kept back', ...steps(two) }))).toMatchObject({
    code: 'editConflict',
    conflicts: ['title', 'checklist'],
    task: { title: 'First', description: '' },
  });
  expect(await refusal(move(ana, task, 'cancelled', { baseVersion: task.version }))).toMatchObject({
    conflicts: ['status'],
  });
});

test.each([
  ['as the device says', { at: '10:00', lastContactAt: '09:00' }, '10:00'],
  ['not before its last contact', { at: '08:30', lastContactAt: '09:00' }, '09:00'],
  ['not before the task existed', { at: '06:00', lastContactAt: '05:00' }, '08:00'],
  ['not after receipt', { at: '20:00', lastContactAt: '09:00' }, '14:00'],
  ['allowing for a slow clock', { at: '07:00', lastContactAt: '06:00', sentAt: '11:00' }, '10:00'],
])('work finished offline counts %s', async (_, times, expected) => {
  const { server, ana } = await depot({ startAt: '2027-01-04T08:00:00Z' });
  const task = await create(ana);
  await server.advance(6 * HOUR);
  const stamps = Object.entries(times).map(([name, time]) => [name, `2027-01-04T${time}:00Z`]);
  const { completedAt } = await move(ana, task, 'done', { origin: { ...originOf(), ...Object.fromEntries(stamps) } });
  expect(completedAt.slice(11, 16)).toBe(expected);
});

/** Queues changes against what it last saw, and sends them in order, as the app does. */
function deviceOf(person, task, acknowledged) {
  const deviceId = randomUUID();
  const params = { id: task.id };
  const queue = [];
  const sent = [];
  let seen = task;
  let steps = task.checklist;

  function change(kind, value) {
    const origin = originOf(deviceId);
    const base = { baseVersion: seen.version, origin };
    const text = origin.changeId;
    const item = task.checklist[value % 2];
    const requests = {
      title: () => [taskRoutes.update, { ...base, title: text }],
      description: () => [taskRoutes.update, { ...base, description: text }],
      status: () => [taskRoutes.setStatus, { ...base, status: ['open', 'inProgress', 'done'][value % 3] }],
      tick: () => [taskRoutes.tick, { origin, done: value > 1 }],
      comment: () => [taskRoutes.comment, { id: text, body: text }],
      step: () => [
        taskRoutes.update,
        { ...base, baseChecklist: steps, checklist: (steps = [...steps, { id: text, text }]) },
      ],
    };
    const [route, body] = requests[kind]();
    queue.push({ kind, text, route, input: { params: { ...params, itemId: item.id }, body } });
  }

  async function send(fate, keepMine) {
    const next = queue[0];
    if (!next || fate === 'requestLost') return;
    const { status, body } = await person.attempt(next.route, next.input);
    const isNews = status === 200 && !next.applied;
    if (isNews) acknowledged.push(Object.assign(next, { applied: true }));
    if (fate === 'answerLost') return;
    expect([200, 409]).toContain(status);
    if (status === 409 && keepMine) return void (next.input.body.baseVersion = body.task.version);
    queue.shift();
    if (status === 200) sent.push(next);
    if (body.version && queue.length === 0) [seen, steps] = [body, body.checklist];
  }

  /** A request that the network delivers again, long after its answer. */
  async function repeat(value) {
    const stored = new Set((await person.all(taskRoutes.timeline, { params })).map(({ id }) => id));
    const old = sent.filter(({ text }) => stored.has(text)).at(-1 - value);
    if (old) await person.call(old.route, old.input);
  }

  return { change, send, repeat, queue };
}

const KINDS = ['title', 'description', 'status', 'tick', 'comment', 'step'];
const randomMove = fc.record({
  device: fc.nat(2),
  deed: fc.constantFrom(...KINDS, 'delivered', 'delivered', 'requestLost', 'answerLost', 'answerLost', 'repeat'),
  value: fc.nat(3),
});

test('random offline edits from three devices end in agreement, with nothing acknowledged lost', async () => {
  const { ana, wei } = await depot();
  const people = [ana, ana, wei];
  const sockets = await Promise.all(people.map((person) => person.connect()));
  const property = fc.asyncProperty(fc.array(randomMove, { minLength: 15, maxLength: 40 }), async (moves) => {
    const task = await create(ana, { assigneeUserId: wei.id, checklist: [{ text: 'One' }, { text: 'Two' }] });
    const acknowledged = [];
    const devices = people.map((person) => deviceOf(person, task, acknowledged));
    for (const { device, deed, value } of moves) {
      const mayDo = people[device] === ana || ['status', 'tick', 'comment'].includes(deed);
      if (KINDS.includes(deed)) devices[device].change(mayDo ? deed : 'status', value);
      else if (deed === 'repeat') await devices[device].repeat(value);
      else await devices[device].send(deed, value > 1);
    }
    for (const device of devices) while (device.queue.length > 0) await device.send('delivered', true);

    const final = await read(ana, task);
    const texts = (kind) => acknowledged.filter((it) => it.kind === kind).map(({ text }) => text);
    expect(final.title).toBe(texts('title').at(-1) ?? task.title);
    expect(final.description).toBe(texts('description').at(-1) ?? '');
    expect(final.checklist.map(({ text }) => text).sort()).toEqual(['One', 'Two', ...texts('step')].sort());
    expect((await ana.all(taskRoutes.comments, { params: task })).map(({ body }) => body).reverse()).toEqual(
      texts('comment'),
    );

    // Each change of status or tick starts from the one before, and the last is the task as it stands.
    const history = (await ana.all(taskRoutes.timeline, { params: task })).reverse().flatMap(({ changes }) => changes);
    const statuses = history.filter(({ field }) => field === 'status');
    expect([...statuses.map(({ from }) => from), final.status]).toEqual(['open', ...statuses.map(({ to }) => to)]);
    for (const { text, done } of final.checklist) {
      expect(history.findLast(({ field, from, to }) => field === 'tick' && (from ?? to) === text)?.to === text).toBe(
        done,
      );
    }
    for (const socket of sockets) {
      const latest = () =>
        socket
          .records('task:update')
          .filter(({ id }) => id === task.id)
          .sort((a, b) => a.version - b.version)
          .at(-1);
      await expect.poll(latest).toEqual({ ...final, can: expect.anything(), isMine: expect.anything() });
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('merging steps keeps what either side added, and takes a one-sided change as it is', () => {
  const steps = fc.uniqueArray(fc.record({ id: fc.constantFrom(...'abcdef'), text: fc.constantFrom('x', 'y') }), {
    selector: ({ id }) => id,
  });
  const property = fc.property(steps, steps, steps, (base, mine, theirs) => {
    const texts = (list) => list.map(({ id, text }) => id + text);
    expect(texts(mergeSteps(base, mine, base).steps)).toEqual(texts(mine));
    expect(texts(mergeSteps(base, base, theirs).steps)).toEqual(texts(theirs));
    const added = [...mine, ...theirs].map(({ id }) => id).filter((id) => !base.some((step) => step.id === id));
    expect(mergeSteps(base, mine, theirs).steps.map(({ id }) => id)).toEqual(expect.arrayContaining(added));
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});
