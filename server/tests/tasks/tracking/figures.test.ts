import { groupRoutes, HOUR, isUnfinished, taskRoutes, trackingRoutes, viewerStatus } from '@muster/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGroup } from '../../support/groups';
import { create, depot } from './support';

const step = fc.record({
  action: fc.constantFrom(
    'create',
    'create',
    'done',
    'done',
    'done',
    'open',
    'inProgress',
    'cancelled',
    'claim',
    'close',
    'excuse',
    'delete',
  ),
  who: fc.nat(3),
  pick: fc.nat(1000),
  dueInHours: fc.option(fc.integer({ min: -48, max: 400 }), { freq: 6 }),
  allDay: fc.boolean(),
  waitHours: fc.nat(44),
});

/** Plays the steps. Many are refused, which is part of the mix. */
async function play({ server, people, groups }, steps) {
  const made = [];
  for (const { action, who, pick, dueInHours, allDay, waitHours } of steps) {
    await server.advance(waitHours * HOUR);
    const [person, other, params] = [people[who], people[pick % 4], made.at(-1 - (pick % Math.min(8, made.length)))];
    if (action === 'create' || !params) {
      const due = dueInHours === null ? undefined : new Date(server.now() + dueInHours * HOUR).toISOString();
      const assigneeGroupId = groups[pick % 2].id;
      const assignee = [{ assigneeUserId: other.id }, { assigneeGroupId }, { assigneeGroupId, groupMode: 'everyone' }][
        pick % 3
      ];
      const when = allDay ? { dueDate: due?.slice(0, 10), timeZone: 'Asia/Tokyo' } : { dueAt: due };
      await create(person, 'Task', { ...assignee, ...when }).then(
        (task) => made.push(task),
        (error) => expect(error.status).toBe(404),
      );
      continue;
    }
    const [route, input] = {
      claim: [taskRoutes.claim, { params }],
      delete: [taskRoutes.remove, { params }],
      close: [taskRoutes.setStatus, { params, body: { status: 'done', scope: 'task' } }],
      excuse: [taskRoutes.excuse, { params: { ...params, userId: other.id }, body: { excused: true } }],
    }[action] ?? [taskRoutes.setStatus, { params, body: { status: action } }];
    expect((await person.attempt(route, input)).status).toBeLessThan(500);
  }
  return made;
}

/** The last eight Mondays, found by walking back over the viewer's calendar an hour at a time. */
function mondaysBefore(now, timeZone) {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone, weekday: 'short', hour: '2-digit' });
  const mondays = [];
  for (let hour = now - (now % HOUR); mondays.length < 8; hour -= HOUR)
    if (/^Mon,? 00/.test(clock.format(hour))) mondays.unshift(hour);
  return mondays;
}

function recount(items, now, from, before = Infinity) {
  const due = ({ dueAt }) => (dueAt ? Date.parse(dueAt) : Infinity);
  const open = items.filter(({ status }) => isUnfinished(status));
  const done = items.filter(
    ({ status, completedAt }) =>
      status === 'done' && Date.parse(completedAt) >= from && Date.parse(completedAt) < before,
  );
  const late = done.filter((item) => Date.parse(item.completedAt) > due(item)).length;
  return {
    open: open.length,
    overdue: open.filter((item) => due(item) < now).length,
    onTime: done.length - late,
    late,
  };
}

async function partsOf(viewer, task) {
  if (task.groupMode !== 'everyone') return [{ ...task, holder: task.assigneeUserId ?? 'nobody' }];
  const parts = await viewer.all(trackingRoutes.parts, { params: task });
  return parts
    .filter(({ state }) => state !== 'excused')
    .map(({ id, state, completedAt }) => ({
      holder: id,
      dueAt: task.dueAt,
      completedAt,
      status: viewerStatus({ ...task, myStatus: state }),
    }));
}

test('every figure equals a naive recount, and opens that many tasks', { timeout: 240_000 }, async () => {
  const zones = fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'Europe/London');
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 100, maxLength: 100 }),
    zones,
    async (steps, timeZone) => {
      const { server, maya, ana, wei, sam, group } = await depot();
      const groups = [group, await createGroup(sam, [maya], 'South Depot')];
      const made = await play({ server, people: [maya, ana, wei, sam], groups }, steps);
      await wei.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
      await server.advance(HOUR / 2);
      const mondays = mondaysBefore(server.now(), timeZone);

      for (const [viewer, scope] of [
        [maya, { filter: 'created' }],
        [maya, { filter: 'team' }],
        [maya, { filter: 'team', groupId: group.id }],
        [sam, { filter: 'team' }],
      ]) {
        const answers = await Promise.all(made.map((params) => viewer.attempt(taskRoutes.get, { params })));
        const tasks = answers
          .flatMap(({ status, body }) => (status === 200 ? body : []))
          .filter((task) => (scope.filter === 'created' ? task.creatorId === viewer.id : task.assigneeGroupId))
          .filter((task) => !scope.groupId || task.assigneeGroupId === scope.groupId);
        const query = { ...scope, timeZone };
        const listed = async (narrowing) =>
          (await viewer.all(trackingRoutes.list, { query: { ...query, ...narrowing } })).length;
        async function behind(narrowing, from, before) {
          const done = {
            ...narrowing,
            status: 'done',
            finishedFrom: new Date(from).toISOString(),
            finishedBefore: before && new Date(before).toISOString(),
          };
          const lists = [
            narrowing,
            { ...narrowing, due: 'overdue' },
            { ...done, timing: 'onTime' },
            { ...done, timing: 'late' },
          ];
          const [open, overdue, onTime, late] = await Promise.all(lists.map(listed));
          return { open, overdue, onTime, late };
        }

        const { weeks, open, overdue } = await viewer.call(trackingRoutes.figures, { query });
        const current = { open, overdue };
        expect(weeks.map(({ from }) => Date.parse(from))).toEqual(mondays);
        for (const [at, { onTime, late }] of weeks.entries()) {
          expect({ ...current, onTime, late }).toEqual(recount(tasks, server.now(), mondays[at], mondays[at + 1]));
          expect({ ...current, onTime, late }).toEqual(await behind({}, mondays[at], mondays[at + 1]));
        }

        const parts = (await Promise.all(tasks.map((task) => partsOf(viewer, task)))).flat();
        const loads = await viewer.all(trackingRoutes.workloads, { query: { ...query, limit: 2 } });
        for (const personId of [maya.id, ana.id, wei.id, sam.id, 'nobody']) {
          const {
            open = 0,
            overdue = 0,
            onTime = 0,
            late = 0,
          } = loads.find(({ person }) => (person?.id ?? 'nobody') === personId) ?? {};
          expect({ open, overdue, onTime, late }).toEqual(
            recount(
              parts.filter(({ holder }) => holder === personId),
              server.now(),
              mondays[0],
            ),
          );
          expect({ open, overdue, onTime, late }).toEqual(await behind({ personId }, mondays[0]));
        }
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 3, endOnFailure: true });
});
