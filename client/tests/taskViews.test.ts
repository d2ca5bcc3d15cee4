import {
  chatRoutes,
  DAY,
  fitsView,
  HOUR,
  orderOf,
  sectionsAt,
  shiftDay,
  TASK_SECTIONS,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import fc from 'fast-check';
import { dayOf, deviceTimeZone } from '@/utils/dates';
import { realServer } from './support/realServer';

const server = realServer({ MUSTER_RATE_FACTOR: '100' });
const seed = Number(process.env.SEED ?? 3);
const STATUSES = ['open', 'inProgress', 'done', 'cancelled'];
const timeZone = deviceTimeZone();
const oneOf = (values) => fc.constantFrom(...values);
const maybe = (values) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, oneOf(values));

test('the device puts a task in the same views, order and sections as the server does', async () => {
  const people = [
    await server.person('Ana Ribeiro'),
    await server.person('Wei Chen'),
    await server.person('Sam Idowu'),
  ];
  const ids = people.map(({ id }) => id);
  const group = (name, memberIds) => people[0].call(chatRoutes.create, { body: { kind: 'group', name, memberIds } });
  const groupIds = [(await group('Depot', ids.slice(1))).id, (await group('Yard', [ids[1]])).id];
  const days = [-9, -1, 0, 1, 7, 8].map((offset) => shiftDay(dayOf(Date.now()), offset));
  const times = [-DAY, -HOUR, HOUR, 3 * DAY].map((offset) => new Date(Date.now() + offset).toISOString());

  const plans = fc.record({
    creator: oneOf(people.slice(0, 2)),
    title: oneOf(['apples', 'Bins', 'Écrous', 'zips', '10 pallets']),
    priority: oneOf(['low', 'normal', 'high']),
    due: oneOf([{}, ...days.map((dueDate) => ({ dueDate })), ...times.map((dueAt) => ({ dueAt }))]),
    assignee: oneOf([
      ...ids.map((assigneeUserId) => ({ assigneeUserId })),
      ...groupIds.flatMap((assigneeGroupId) => [
        { assigneeGroupId },
        { assigneeGroupId, assigneeUserId: ids[1] },
        { assigneeGroupId, groupMode: 'everyone' },
        { assigneeGroupId, groupMode: 'everyone' },
      ]),
    ]),
    moves: fc.array(fc.record({ by: oneOf(people), status: oneOf(STATUSES), scope: oneOf(['mine', 'mine', 'task']) }), {
      maxLength: 4,
    }),
  });
  const orRefused = (request) => request.catch((error) => (error.status < 500 ? undefined : Promise.reject(error)));
  const visible = new Map(people.map((person) => [person, []]));
  for (const { creator, due, assignee, moves, ...fields } of fc.sample(plans, { seed, numRuns: 60 })) {
    const params = await creator.call(taskRoutes.create, { body: { ...fields, ...due, ...assignee, timeZone } });
    for (const { by, ...body } of moves) await orRefused(by.call(taskRoutes.setStatus, { params, body }));
    for (const person of people) {
      const task = await orRefused(person.call(taskRoutes.get, { params }));
      if (task) visible.get(person).push(task);
    }
  }

  const views = fc.record({
    filter: oneOf(['assigned', 'created', 'team']),
    status: oneOf([undefined, undefined, ...STATUSES]),
    priority: maybe(['low', 'high']),
    groupId: maybe([groupIds[0]]),
    personId: maybe([...ids, 'nobody']),
    due: maybe(['overdue', 'none', undefined]),
    dueFrom: maybe([...days.slice(0, 3), undefined]),
    dueTo: maybe([...days.slice(2), undefined]),
    timing: maybe(['onTime', 'late', undefined, undefined]),
    sort: maybe(['due', 'priority', 'title', 'newest']),
  });
  let listedInAll = 0;
  async function agrees(viewer, view) {
    const query = { ...view, timeZone };
    const { items } = await viewer.call(trackingRoutes.list, { query: { ...query, limit: 100 } });
    const fits = (task) => fitsView(task, view, { viewerId: viewer.id, now: Date.now(), dayOf });
    const decided = visible.get(viewer).filter((task) => fits(task) !== undefined);
    const idsOf = (tasks) => tasks.map(({ id }) => id);
    const listed = idsOf(items).filter((id) => idsOf(decided).includes(id));
    expect(idsOf(decided.filter(fits).sort(orderOf(view)))).toEqual(listed);
    const { sections } = await viewer.call(trackingRoutes.counts, { query });
    const drawn = items.map(sectionsAt({ now: Date.now(), dayOf }));
    for (const name of TASK_SECTIONS) expect(drawn.filter((section) => section === name)).toHaveLength(sections[name]);
    listedInAll += listed.length;
  }
  await fc.assert(fc.asyncProperty(oneOf(people), views, agrees), { seed, numRuns: Number(process.env.RUNS ?? 300) });
  expect(listedInAll).toBeGreaterThan(300);
});
