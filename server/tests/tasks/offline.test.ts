import { randomUUID } from 'node:crypto';
import { HOUR, mergeSteps, taskRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { create, depot, edit, move, refusal } from './support';

const originOf = (deviceId = randomUUID(), at = new Date().toISOString(), lastContactAt = at) => ({
  changeId: randomUUID(),
  deviceId,
  at,
  lastContactAt,
});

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

test('a change that the network delivers again, long after its answer, does not undo what came since', async () => {
  const { ana } = await depot();
  const task = await create(ana, { checklist: [{ text: 'One' }] });
  const deviceId = randomUUID();
  const params = { id: task.id, itemId: task.checklist[0].id };
  const changesTo = (title, status, done) => {
    const [first, second, third] = [1, 2, 3].map(() => ({ origin: originOf(deviceId) }));
    return async () => {
      await edit(ana, task, { title, ...first });
      await move(ana, task, status, second);
      return ana.call(taskRoutes.tick, { params, body: { done, ...third } });
    };
  };
  const [early, late] = [changesTo('Early', 'done', true), changesTo('Late', 'open', false)];
  await early();
  expect(await late()).toEqual(await early());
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
