import { DAY, HOUR, isUnfinished, shiftDay, taskRoutes, trackingRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGroup } from '../../support/groups';
import { csvRows, depot, join } from '../support';
import { allTasks, dayOf, newModel, play, stepArbitrary } from './play';

const isCalledOff = (task) => task.status === 'cancelled' && !task.cause;
const idsOf = (tasks) => tasks.map(({ id }) => id).sort();

/** A task's people, and the work in it that counts for each of them. */
async function recordOf(maya, task) {
  const people = task.hasPeople ? await maya.all(trackingRoutes.parts, { params: task }) : [];
  const isPending = ({ state }) => isUnfinished(state) && task.groupMode === 'everyone' && isUnfinished(task.status);
  const parts = people
    .filter(
      (part) =>
        part.id !== task.assigneeUserId &&
        (isPending(part) || part.state === 'done' || part.cause) &&
        part.state !== 'excused',
    )
    .map((part) => ({ ...part, id: task.id, personId: part.id, status: part.state, dueAt: task.dueAt }));
  const sole = task.groupMode === 'everyone' ? [] : [{ ...task, personId: task.assigneeUserId ?? 'nobody' }];
  return { task, people, work: isCalledOff(task) ? [] : [...parts, ...sole] };
}

function checkRecord(model, records) {
  const onRecord = new Map();
  for (const { task, people } of records) {
    for (const part of people) if (part.state === 'done') onRecord.set(`${task.id} ${part.id}`, part.completedAt);
    const key = `${task.id} ${task.assigneeUserId}`;
    if (task.assigneeUserId && task.status === 'done' && !onRecord.has(key)) onRecord.set(key, task.completedAt);
  }
  const ledger = [...model.finishes].flatMap(([key, times]) => (times.length > 0 ? [[key, times[0]]] : []));
  expect(Object.fromEntries(onRecord)).toEqual(Object.fromEntries(ledger));

  for (const { task, people } of records.filter(({ task }) => task.assigneeGroupId)) {
    const members = [...model.members.get(task.assigneeGroupId)].filter((id) => !model.disabled.has(id));
    const counted = people.filter(({ state }) => state !== 'excused');
    const done = counted.filter(({ state }) => state === 'done').length;
    if (task.progress) expect(task.progress).toEqual({ done, total: counted.length });
    if (!isUnfinished(task.status)) continue;
    const pending = task.progress
      ? idsOf(counted.filter(({ state }) => isUnfinished(state)))
      : [task.assigneeUserId ?? []].flat();
    expect(members).toEqual(expect.arrayContaining(pending));
    if (task.progress && !task.seriesId) expect(idsOf(people)).toEqual(expect.arrayContaining(members));
  }
}

/** Each daily series has one task for every day from its first to one that is yet to come. */
function checkSeries(model, tasks, now) {
  for (const [seriesId, skipped] of model.skipped) {
    const occurrences = tasks.filter((task) => task.seriesId === seriesId);
    const days = [...occurrences.map(dayOf), ...skipped].sort();
    expect(days).toEqual(days.map((_, at) => shiftDay(days[0], at)));
    const open = occurrences.filter(({ status }) => isUnfinished(status));
    expect(open.some(({ dueAt }) => Date.parse(dueAt) >= now)).toBe(true);
    // One that someone has reopened since stays until the next slot.
    const stale = open.filter((task) => Date.parse(task.dueAt) < now - DAY && Date.parse(task.updatedAt) < now - DAY);
    if (occurrences[0].repeat.closeMissed) expect(stale).toEqual([]);
  }
}

/** The last eight Mondays, found by walking back over the viewer's calendar an hour at a time. */
function mondaysBefore(now, timeZone) {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, weekday: 'short', hour: '2-digit' });
  const mondays = [];
  for (let hour = now - (now % HOUR); mondays.length < 8; hour -= HOUR)
    if (/^Mon,? 00/.test(clock.format(hour))) mondays.unshift(hour);
  return mondays;
}

/** Each figure: the view that it opens, and a naive test of whether something counts in it. */
function figuresFor(now, from, before) {
  const due = ({ dueAt }) => (dueAt ? Date.parse(dueAt) : Infinity);
  const at = (work) => Date.parse(work.completedAt);
  const lately = (work) => at(work) >= from && at(work) < (before ?? Infinity);
  const period = {
    finishedFrom: new Date(from).toISOString(),
    finishedBefore: before && new Date(before).toISOString(),
  };
  const isDone = (work) => work.status === 'done' && lately(work);
  return {
    open: [{}, (work) => isUnfinished(work.status)],
    overdue: [{ due: 'overdue' }, (work) => isUnfinished(work.status) && due(work) < now],
    onTime: [{ ...period, status: 'done', timing: 'onTime' }, (work) => isDone(work) && at(work) <= due(work)],
    late: [{ ...period, status: 'done', timing: 'late' }, (work) => isDone(work) && at(work) > due(work)],
    couldNot: [{ ...period, cause: 'couldNot' }, (work) => work.cause === 'couldNot' && lately(work)],
    missed: [{ ...period, cause: 'missed' }, (work) => work.cause === 'missed' && lately(work)],
    accepted: [{ ...period, review: 'accepted' }, (work) => work.review === 'accepted' && lately(work)],
    waiting: [{ review: 'waiting' }, (work) => work.review === 'waiting'],
    sentBack: [{ review: 'sentBack' }, (work) => work.review === 'sentBack'],
  };
}

async function checkFigures({ server, maya, workers }, records, scope) {
  const inScope = records.filter(({ task }) =>
    scope.filter === 'created' ? true : scope.groupId ? task.assigneeGroupId === scope.groupId : task.assigneeGroupId,
  );
  const mondays = mondaysBefore(server.now(), scope.timeZone);
  async function check(shown, names, work, narrowing, from = mondays[0], before = undefined) {
    const figures = figuresFor(server.now(), from, before);
    for (const name of names ?? Object.keys(figures)) {
      const [view, counts] = figures[name];
      const listed = await maya.all(trackingRoutes.list, { query: { ...scope, ...narrowing, ...view } });
      const expected = idsOf(work.filter(counts));
      expect([shown?.[name] ?? 0, idsOf(listed)], `${name} ${JSON.stringify(narrowing)}`).toEqual([
        expected.length,
        expected,
      ]);
    }
  }

  const tasks = inScope.map(({ task }) => task);
  const { weeks, days, until, ...totals } = await maya.call(trackingRoutes.figures, { query: scope });
  expect(weeks.map(({ from }) => Date.parse(from))).toEqual(mondays);
  expect([days, Date.parse(until) >= server.now()]).toEqual([[], true]);
  await check(totals, Object.keys(totals), tasks, {});
  for (const [at, week] of weeks.entries())
    await check(week, ['onTime', 'late'], tasks, {}, mondays[at], mondays[at + 1]);

  const loads = await maya.all(trackingRoutes.workloads, { query: { ...scope, limit: 2 } });
  for (const personId of [maya.id, ...workers.map(({ id }) => id), 'nobody']) {
    const work = inScope.flatMap((record) => record.work).filter((it) => it.personId === personId);
    await check(
      loads.find(({ person }) => (person?.id ?? 'nobody') === personId),
      undefined,
      work,
      { personId },
    );
  }
}

async function checkListsAndExports({ maya, workers }, model, records) {
  const minute = (time) => time.slice(0, 16).replace('T', ' ');
  for (const worker of workers) {
    const done = records.flatMap(({ work }) => work).filter((it) => it.personId === worker.id && it.status === 'done');
    const query = { filter: 'created', personId: worker.id, status: 'done' };
    const rows = csvRows(await maya.call(trackingRoutes.exportView, { query }));
    expect(rows.map((row) => `${row.Link.split('/').at(-1)} ${row.Status} ${row.Finished}`).sort()).toEqual(
      done.map((work) => `${work.id} Done ${minute(work.completedAt)}`).sort(),
    );
    if (model.disabled.has(worker.id)) continue;
    const isTheirs = ({ task, work }) =>
      work.some(
        ({ personId, status }) =>
          isUnfinished(status) &&
          (personId === worker.id || (personId === 'nobody' && model.members.get(task.assigneeGroupId).has(worker.id))),
      );
    expect(idsOf(await worker.all(trackingRoutes.list))).toEqual(
      idsOf(records.filter(isTheirs).map(({ task }) => task)),
    );
  }
  for (const { task, people } of records.filter(({ task }) => task.hasPeople)) {
    const rows = csvRows(await maya.call(trackingRoutes.exportParts, { params: task }));
    expect(rows.map((row) => [row.Name, row.Finished])).toEqual(
      people.map((part) => [part.person.name, part.state === 'done' ? minute(part.completedAt) : '']),
    );
  }
  const waiting = records.flatMap(({ work }) => work).filter(({ review }) => review === 'waiting');
  expect(await maya.call(taskRoutes.toCheckCount)).toEqual({ count: waiting.length });
}

test(
  'whatever happens, every finish is on record, each slot has one task, and all that counts agrees',
  { timeout: 600_000 },
  async () => {
    const zones = fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'Europe/London');
    const steps = fc.array(fc.noBias(stepArbitrary), { minLength: 130, maxLength: 130 });
    const property = fc.asyncProperty(steps, zones, async (steps, timeZone) => {
      const { server, maya, ana, wei, sam, group } = await depot({ startAt: '2030-01-09T12:00:00Z' });
      const workers = [ana, wei, sam, await server.person('Kim Lee')];
      await join(maya, group, ...workers);
      const world = { server, maya, workers, groups: [group, await createGroup(maya, workers, 'South Depot')] };
      const model = newModel(world.groups, [maya, ...workers]);
      let records;
      for (const [at, step] of steps.entries()) {
        await play(world, model, step);
        if (at % 26 < 25) continue;
        await server.advance();
        const tasks = await allTasks(maya);
        records = await Promise.all(tasks.map((task) => recordOf(maya, task)));
        checkRecord(model, records);
        checkSeries(model, tasks, server.now());
      }
      expect(model.finishes.size).toBeGreaterThan(10);
      for (const scope of [{ filter: 'created' }, { filter: 'team' }, { filter: 'team', groupId: group.id }]) {
        await checkFigures(world, records, { ...scope, timeZone });
      }
      await checkListsAndExports(world, model, records);
    });
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 6),
      numRuns: Number(process.env.RUNS ?? 2),
      endOnFailure: true,
    });
  },
);
