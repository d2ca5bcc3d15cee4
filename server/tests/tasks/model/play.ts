import { HOUR, MINUTE, taskRoutes, trackingRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { create, edit, forEveryone, join, leave, madeAt, move, read, review, setAccount } from '../support';

const WEIGHTS = {
  create: 7,
  finish: 10,
  finishOffline: 4,
  cannot: 2,
  start: 1,
  reopen: 2,
  claim: 2,
  close: 2,
  excuse: 1,
  check: 3,
  reassign: 3,
  bulk: 3,
  reschedule: 1,
  editSeries: 3,
  remove: 1,
  leave: 2,
  join: 3,
  disable: 1,
  enable: 2,
};

export const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([action, weight]) => Array(weight).fill(action))),
  picks: fc.array(fc.nat(9999), { minLength: 5, maxLength: 5 }),
  waitMinutes: fc.nat(5 * 60),
});

/**
 * The model: who is in which group, and a ledger of finishes. A finish leaves the ledger only when someone takes it
 * back, sends it back or deletes its task. Maya makes every task and stays in every group, so she sees them all.
 */
export function newModel(groups, people) {
  return {
    members: new Map(groups.map(({ id }) => [id, new Set(people.map((person) => person.id))])),
    disabled: new Set(),
    /** By "task person", the times at which they finished it. There are two if they were asked to do it again. */
    finishes: new Map(),
    /** By series, the days that were skipped on purpose. */
    skipped: new Map(),
  };
}

export const dayOf = (task) => task.dueDate ?? task.dueAt.slice(0, 10);

export async function allTasks(maya) {
  const lists = [undefined, 'done', 'cancelled'].map((status) =>
    maya.all(trackingRoutes.list, { query: { filter: 'created', status, limit: 100 } }),
  );
  return (await Promise.all(lists)).flat().sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Many steps are refused, which is part of the mix. */
const accepted = (call) =>
  call.then(
    (answer) => answer ?? true,
    (error) => void expect(error.status, error.message).toBeLessThan(500),
  );

function noteStatus({ finishes }, person, before, after) {
  const isPart = before.groupMode === 'everyone';
  const key = (task) => `${task.id} ${isPart ? person.id : task.assigneeUserId}`;
  const isDone = (task) => (isPart ? task.myStatus : task.status) === 'done';
  if (isDone(before) && !isDone(after)) finishes.get(key(before)).pop();
  if (isDone(before) || !isDone(after)) return;
  finishes.set(key(after), [...(finishes.get(key(after)) ?? []), (isPart ? after.part : after).completedAt]);
}

/** Once the task has moved on, the record holds a person's latest finish. */
function noteReassignment({ finishes }, before, after) {
  const times = finishes.get(`${before.id} ${before.assigneeUserId}`);
  if (times && after.assigneeUserId !== before.assigneeUserId) times.splice(0, times.length - 1);
}

export async function play(world, model, { action, picks: [a, b, c, d, e], waitMinutes }) {
  const { server, maya, workers, groups } = world;
  await server.advance(waitMinutes * MINUTE);
  const tasks = await allTasks(maya);
  const latest = (list, pick) => list.at(-1 - (pick % Math.min(10, list.length)));
  const [task, group, other] = [latest(tasks, a), groups[b % groups.length], workers[c % workers.length]];
  const active = workers.filter(({ id }) => !model.disabled.has(id));
  const worker = active.find(({ id }) => id === task?.assigneeUserId) ?? active[c % active.length] ?? maya;
  const assignee = [
    { assigneeUserId: other.id },
    { assigneeGroupId: group.id },
    forEveryone(group),
    forEveryone(group),
  ][d % 4];
  const inHours = (hours) => new Date(server.now() + hours * HOUR).toISOString();

  async function setStatus(person, status, rest) {
    const before = await accepted(read(person, task));
    const after = before && (await accepted(move(person, task, status, rest)));
    if (after) noteStatus(model, person, before, after);
  }
  async function changeMany(person, chosen, change, note) {
    const before = await Promise.all(chosen.map((it) => accepted(read(person, it))));
    await person.call(trackingRoutes.changeMany, { body: { ids: chosen.map(({ id }) => id), change } });
    for (const was of before.filter(Boolean)) {
      const is = await accepted(read(person, was));
      if (is) note(was, is);
    }
  }

  const actions = {
    create() {
      const dueAt = inHours(1 + (e % 20));
      const due = [{}, { dueAt: inHours((e % 90) - 20) }, { dueDate: dueAt.slice(0, 10), timeZone: 'Asia/Tokyo' }];
      const repeats = a % 3 === 0 && model.skipped.size < 2;
      const when = repeats ? { dueAt, repeat: { every: 'day', closeMissed: model.skipped.size === 0 } } : due[a % 3];
      const checkedBy = e % 2 ? 'creator' : null;
      return create(maya, { ...assignee, ...when, checkedBy }).then(
        ({ seriesId }) => seriesId && model.skipped.set(seriesId, new Set()),
      );
    },
    finish: () => setStatus(worker, 'done'),
    finishOffline: () => setStatus(worker, 'done', madeAt(server.now() - (e % 40) * HOUR)),
    cannot: () => setStatus(worker, 'cancelled', { reason: 'No stock' }),
    start: () => setStatus(worker, 'inProgress'),
    reopen: () => setStatus(worker, 'open'),
    claim: () => worker.call(e % 3 ? taskRoutes.claim : taskRoutes.release, { params: task }),
    close: () =>
      task.groupMode === 'everyone'
        ? move(maya, task, ['done', 'cancelled', 'open'][e % 3], { scope: 'task' })
        : setStatus(maya, e % 2 ? 'cancelled' : 'open'),
    excuse: () =>
      maya.call(taskRoutes.excuse, { params: { id: task.id, userId: other.id }, body: { excused: e % 3 > 0 } }),
    async check() {
      const work = latest(await maya.all(taskRoutes.toCheck), a);
      if (!work) return;
      const decision = e % 2 ? 'accepted' : 'sentBack';
      await review(maya, work.task, decision, { reason: 'Look again', userId: work.task.part?.userId });
      if (decision === 'sentBack') model.finishes.get(`${work.task.id} ${work.person.id}`).pop();
    },
    reassign: async () => noteReassignment(model, task, await edit(maya, task, { assigneeUserId: null, ...assignee })),
    bulk() {
      const chosen = [...new Set([task, latest(tasks, e), latest(tasks, b)])];
      if (e % 2) return changeMany(maya, chosen, assignee, (was, is) => noteReassignment(model, was, is));
      return changeMany(worker, chosen, { status: 'done', scope: 'mine' }, (was, is) =>
        noteStatus(model, worker, was, is),
      );
    },
    reschedule: () => !task.seriesId && edit(maya, task, { dueAt: inHours((e % 60) - 10) }),
    async editSeries() {
      const occurrence = latest(
        tasks.filter(({ repeat }) => repeat),
        a,
      );
      if (!occurrence) return;
      const { repeat } = occurrence;
      if (e % 3 === 0) return edit(maya, await edit(maya, occurrence, { repeat: null }), { repeat });
      const until = `2099-01-${10 + (b % 10)}`;
      await edit(
        maya,
        occurrence,
        e % 3 === 1 ? { repeat: { ...repeat, until } } : { title: `Task ${b}`, scope: 'series' },
      );
    },
    async remove() {
      await maya.call(taskRoutes.remove, { params: task });
      if (e % 2) return maya.call(taskRoutes.restore, { params: task });
      model.skipped.get(task.seriesId)?.add(dayOf(task));
      for (const key of model.finishes.keys()) if (key.startsWith(task.id)) model.finishes.delete(key);
    },
    leave: () => leave(worker, group).then(() => model.members.get(group.id).delete(worker.id)),
    join: () => join(maya, group, other).then(() => model.members.get(group.id).add(other.id)),
    disable: () => active.length > 2 && setAccount(maya, other, 'disabled').then(() => model.disabled.add(other.id)),
    enable: () => setAccount(maya, other, 'active').then(() => model.disabled.delete(other.id)),
  };
  await accepted(Promise.resolve(actions[task ? action : 'create']()));
  // Disabling ends a sign-in, and a test's client takes a new one after five minutes.
  if (action === 'disable' || action === 'enable') await server.advance(6 * MINUTE);
}
