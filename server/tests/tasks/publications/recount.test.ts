import { randomUUID } from 'node:crypto';
import {
  accountAdminRoutes,
  HOUR,
  publicationRoutes,
  rollUpRoutes,
  siteAdminRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { seededRandom } from '../../../src/demo/random';
import { organisation, STEPS, tasksOf } from './support';

const ROUNDS = 12;
const CHANGES_PER_ROUND = 7;
/** With these, sending takes more than one batch, so a restart can fall inside it. */
const EMPTY_SITES = 14;
const FIGURES = [
  'total',
  'done',
  'toDo',
  'overdue',
  'couldNot',
  'missed',
  'late',
  'waiting',
  'outOfRange',
  'attention',
];

const sum = (works) =>
  Object.fromEntries(FIGURES.map((figure) => [figure, works.filter((work) => work[figure]).length]));

/** Every site's or person's work, counted from the tasks themselves and with none of the roll-up's tables or code. */
async function recount({ db, now }, publication) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const [tasks, parts, answers] = [await all('tasks'), await all('taskParts'), await all('taskAnswers')];
  return tasks.flatMap((task) => {
    if (task.publicationId !== publication.id) return [];
    const isByPerson = task.groupMode === 'everyone';
    const isFinished = (work) => work.status === 'done' || work.cause !== null;
    const works = isByPerson
      ? parts.filter((part) => part.taskId === task.id && !part.excusedAt && (isFinished(part) || !part.removedAt))
      : [task].filter(() => task.status !== 'cancelled' || task.cause);
    return works.map((work) => {
      const [done, isOpen] = [work.status === 'done', !isFinished(work)];
      const own = answers.filter((it) => it.taskId === task.id && it.ownerId === (isByPerson ? work.assigneeId : ''));
      const troubles = {
        overdue: isOpen && task.dueAt < now(),
        couldNot: work.cause === 'couldNot',
        missed: work.cause === 'missed',
        waiting: done && work.review === 'waiting',
        outOfRange: own.some((it) => task.checklist.includes(it.stepId) && JSON.parse(it.value) > 5),
      };
      return {
        ...{
          task,
          userId: work.assigneeId,
          siteId: task.assigneeGroupId,
          day: task.slot ?? undefined,
          isOpen,
          ...troubles,
        },
        ...{ total: true, done, toDo: isOpen && !troubles.overdue, late: done && work.completedAt > task.dueAt },
        attention: Object.values(troubles).includes(true),
      };
    });
  });
}

test.each([Number(process.env.SEED ?? 1)])(
  'every number of a roll-up equals a recount, whatever happens (seed %i)',
  { timeout: 240_000 },
  async (seed) => {
    const random = seededRandom(seed);
    // The clocks go forward in Boston within the run.
    const world = await organisation('2027-03-12T10:00:00Z');
    const { server, maya, priya, iris, ana, mo, leeds, york, boston } = world;
    const sites = [leeds, york, boston, await world.addSite('Sydney Hub', 'Australia', 'Australia/Sydney')];
    for (let at = 0; at < EMPTY_SITES; at++) await world.addSite(`Kiosk ${at}`, 'US East', 'America/New_York');
    const workers = [world.omar, world.tomas, world.wei];
    const hire = async () =>
      workers.push(
        await server.person(`Worker ${workers.length}`, {
          siteId: random.pick([...sites, {}]).id,
          managerId: random.pick([mo, ana]).id,
        }),
      );
    for (let at = 0; at < 6; at++) await hire();

    const common = { checklist: STEPS, checkedBy: 'creator', dueDate: '2027-03-12', dueTime: '14:00' };
    const publications = [
      await world.publish({ ...common, repeat: { every: 'day' } }),
      await world.publish({ ...common, repeat: { every: 'day' }, groupMode: 'everyone' }),
      await world.publish({ ...common, dueDate: '2027-03-14', groupMode: 'everyone' }),
    ];

    const finished = new Map();
    const keyOf = (task, userId) =>
      task.groupMode === 'everyone' ? `${task.publicationId} ${task.dueAt?.slice(0, 10)} ${userId}` : task.id;
    const disabled = new Set();
    const someWorker = () => random.pick(workers.filter((worker) => !disabled.has(worker)));
    const change = ({ id }, body) => maya.call(accountAdminRoutes.update, { params: { id }, body });
    const edit = (body, params = random.pick(publications)) =>
      priya.call(publicationRoutes.update, { params, body: { ...body, baseVersion: 1000 } });
    async function work(act) {
      const worker = someWorker();
      const tasks = await tasksOf(worker);
      if (tasks.length > 0) await act(worker, random.pick(tasks));
    }
    async function finish(worker, task, origin = undefined) {
      const { status } = await worker.attempt(taskRoutes.setStatus, { params: task, body: { status: 'done', origin } });
      expect(status).toBeLessThan(500);
      if (status === 200)
        finished.set(keyOf(task, worker.id), { taskId: task.id, userId: worker.id, publicationId: task.publicationId });
    }
    const move = (worker) => change(worker, { siteId: random.pick([...sites, { id: null }]).id });

    const CHANGES = [
      ...Array(4).fill(() => work(finish)),
      ...Array(2).fill(() => move(someWorker())),
      () =>
        work((worker, task) =>
          worker.attempt(taskRoutes.setStatus, {
            params: task,
            body: { status: 'cancelled', scope: 'mine', reason: 'No' },
          }),
        ),
      ...Array(2).fill(() =>
        work((worker, { id, checklist }) =>
          worker.attempt(taskRoutes.tick, {
            params: { id, itemId: checklist[0].id },
            body: { value: random.below(12) },
          }),
        ),
      ),
      () =>
        work(async (worker, task) => {
          const at = new Date(server.now()).toISOString();
          await server.advance(HOUR / 6);
          await move(worker);
          await server.advance();
          await finish(worker, task, { changeId: randomUUID(), deviceId: worker.id, at, lastContactAt: at });
        }),
      async () => {
        const [waiting] = await priya.all(taskRoutes.toCheck);
        if (!waiting) return;
        const { task, person } = waiting;
        const body = { decision: random.pick(['accepted', 'sentBack']), reason: 'Again', userId: task.part?.userId };
        const { status } = await priya.attempt(taskRoutes.review, { params: task, body });
        if (status === 200 && body.decision === 'sentBack') {
          for (const [key, it] of finished) if (it.taskId === task.id && it.userId === person.id) finished.delete(key);
        }
      },
      async () => {
        const worker = random.pick(workers.slice(3));
        if (!disabled.delete(worker)) disabled.add(worker);
        await change(worker, { status: disabled.has(worker) ? 'disabled' : 'active' });
      },
      hire,
      () =>
        edit({
          audience: random.pick([
            { all: true },
            { all: true, exceptSiteIds: [leeds.id] },
            { regions: ['North', 'US East'] },
            { siteIds: [leeds.id, sites[3].id] },
          ]),
        }),
      () =>
        edit(
          random.pick([{ dueTime: '02:30' }, { dueTime: '21:00' }, { checklist: [{ ...STEPS[0], id: randomUUID() }] }]),
        ),
      () =>
        maya.call(siteAdminRoutes.update, {
          params: york,
          body: { timeZone: random.pick(['Europe/Dublin', 'Europe/London']) },
        }),
      () => server.restart(random.below(3) * HOUR),
    ];

    /** Everyone in the audience has today's work once, at their own site's time, and nobody else is waited for. */
    function expectAsked(shown, works, users, allSites) {
      const { audience, groupMode, repeat, dueDate, dueTime } = shown;
      const isChosen = (site) =>
        (audience.all || audience.siteIds.includes(site?.id) || audience.regions.includes(site?.region)) &&
        !audience.exceptSiteIds.includes(site?.id);
      const subjects =
        groupMode === 'everyone'
          ? users.filter(({ status }) => status === 'active')
          : allSites.map(({ id }) => ({ siteId: id }));
      for (const { id, siteId } of subjects) {
        const site = allSites.find((it) => it.id === siteId);
        const zone = site?.timeZone ?? 'Europe/London';
        const day = repeat ? DateTime.fromMillis(server.now(), { zone }).toISODate() : undefined;
        const own = works.filter((it) => (id ? it.userId === id : it.siteId === siteId));
        expect(new Set(own.map((it) => it.day)).size).toBe(own.length);
        for (const open of own.filter((it) => it.isOpen)) expect([open.siteId, isChosen(site)]).toEqual([siteId, true]);
        if (!isChosen(site)) continue;
        const [today] = own.filter((it) => it.day === day);
        expect(today, `${id ?? site.name} on ${day}`).toBeDefined();
        if (today.isOpen)
          expect(today.task.dueAt).toBe(DateTime.fromISO(`${day ?? dueDate}T${dueTime}`, { zone }).toMillis());
      }
      expect(
        works.filter((it) => it.isOpen && users.some(({ id, status }) => id === it.userId && status !== 'active')),
      ).toEqual([]);
    }

    const seen = sum([]);
    for (let round = 0; round < ROUNDS; round++) {
      for (let at = 0; at < CHANGES_PER_ROUND; at++) await random.pick(CHANGES)();
      if (round % 4 === 3) await edit({ title: `Round ${round}` }, publications[0]).then(() => server.restart());
      // It stops at a quarter past the hour, so that nothing falls due between the recount and the roll-up.
      await server.advance((1 + random.below(12)) * HOUR - (server.now() % HOUR) + HOUR / 4);
      const users = await server.ctx.db.selectFrom('users').selectAll().execute();
      const allSites = await maya.all(siteAdminRoutes.list);
      const managerOf = (work) => users.find(({ id }) => id === work.userId)?.managerId;

      for (const params of publications) {
        const works = await recount(server.ctx, params);
        expectAsked(await world.get(params), works, users, allSites);
        for (const { taskId, userId, publicationId } of finished.values()) {
          if (publicationId !== params.id) continue;
          const day = works.find((it) => it.task.id === taskId)?.day;
          const isIt = (it) => (it.userId ? it.userId === userId && (!day || it.day === day) : it.task.id === taskId);
          expect(
            works.some((it) => it.done && isIt(it)),
            'finished work stays on record',
          ).toBe(true);
        }

        const [viewer, sees] = random.pick([
          [iris, (it) => [leeds.id, york.id].includes(it.siteId)],
          [ana, (it) => it.siteId === leeds.id || managerOf(it) === ana.id],
          [mo, (it) => managerOf(it) === mo.id],
        ]);
        for (const [person, visible] of [
          [priya, works],
          [viewer, works.filter(sees)],
        ]) {
          const query = { filter: 'published', by: 'publication', timeZone: 'UTC' };
          const line = (await person.all(trackingRoutes.workloads, { query })).find((it) => it.place.id === params.id);
          const { toDo, overdue, done, late, couldNot, missed, waiting } = sum(visible);
          const tracked = { open: toDo + overdue, overdue, onTime: done - late, late, couldNot, missed, waiting };
          expect({ line }, 'tracking').toMatchObject({ line: visible.length > 0 ? tracked : undefined });
          if (visible.length === 0) continue;
          const { day } = random.pick(visible);
          const ofDay = visible.filter((it) => it.day === day);
          const at = (siteId) => (it) => it.siteId === siteId;
          expect(await world.totals(params, person, { day })).toEqual(sum(ofDay));
          const rows = await world.rows(params, { day, days: 7 }, person);
          expect(rows).toHaveLength(new Set(ofDay.map((it) => it.siteId)).size);
          for (const row of rows) {
            expect(row.totals).toEqual(sum(ofDay.filter(at(row.groupId))));
            for (const cell of row.days)
              expect(sum(visible.filter(at(row.groupId)).filter((it) => it.day === cell.day))).toMatchObject({
                done: cell.done,
                total: cell.total,
              });
          }
          for (const region of (await person.call(rollUpRoutes.regions, { params, query: { day } })).items) {
            const regionOf = (it) => allSites.find(({ id }) => id === it.siteId)?.region ?? null;
            expect(region.totals).toEqual(sum(ofDay.filter((it) => regionOf(it) === region.name)));
          }
          const show = random.pick(FIGURES);
          const opened = await (params.groupMode === 'everyone' ? world.people : world.rows)(
            params,
            { day, show, limit: 7 },
            person,
          );
          expect(opened, show).toHaveLength(sum(ofDay)[show]);
        }
        for (const figure of FIGURES) seen[figure] += sum(works)[figure];
      }
    }
    expect(
      FIGURES.filter((figure) => seen[figure] === 0),
      'figures that the run never reached',
    ).toEqual([]);
  },
);
