import {
  chatRoutes,
  fileRoutes,
  HOUR,
  publicationRoutes,
  rollUpRoutes,
  SECOND,
  siteRoutes,
  taskRoutes,
  trackingRoutes,
} from '@muster/contract';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { createGroup } from '../../support/groups';
import {
  answer,
  cannotDo,
  finish,
  namesOf,
  noticesOf,
  organisation,
  STEPS,
  taskOf,
  tasksOf,
  uploadPhoto,
} from './support';

const EACH = { groupMode: 'everyone' };
const statusOf = async (person, route, input) => (await person.attempt(route, input)).status;
const csvOf = async (person, publication, query = {}) =>
  Papa.parse(await person.call(rollUpRoutes.exportCsv, { params: publication, query }), {
    header: true,
    skipEmptyLines: true,
  }).data;

test('a publisher, a region lead, a site lead, a manager and a worker each see and do exactly their share', async () => {
  const { server, maya, priya, iris, ana, mo, omar, tomas, wei, publish, get } = await organisation();
  const otherPublisher = await server.person('Pia', { roles: ['publisher'], department: 'Board' });
  const policy = await publish({ ...EACH, checklist: STEPS, audience: { regions: ['North', 'US East'] } });
  const photos = new Map();
  for (const person of [omar, tomas, wei]) {
    photos.set(person, await uploadPhoto(person));
    await answer(person, 1, { fileIds: [photos.get(person).fileId] });
  }
  const everyone = [ana, iris, mo, omar, tomas, wei];
  for (const [caller, seen, sight] of [
    [priya, everyone, 'all'],
    [iris, [ana, iris, omar, tomas], 'sites'],
    [ana, [ana, omar, tomas], 'sites'],
    [mo, [omar], 'reports'],
    [omar, []],
    [maya, []],
    [otherPublisher, []],
  ]) {
    const on = { params: policy };
    for (const [person, photo] of photos) {
      const expected = seen.includes(person) || person === caller;
      const part = { params: { id: (await taskOf(person)).id, userId: person.id } };
      expect((await statusOf(caller, taskRoutes.part, part)) === 200, `${caller.name} ${person.name}`).toBe(expected);
      expect((await statusOf(caller, fileRoutes.download, { params: photo })) === 200).toBe(expected);
    }
    expect(await caller.all(publicationRoutes.list), caller.name).toHaveLength(sight ? 1 : 0);
    if (!sight) {
      for (const route of [publicationRoutes.get, publicationRoutes.withdraw, ...Object.values(rollUpRoutes)]) {
        expect(await statusOf(caller, route, on)).toBe(404);
      }
      continue;
    }
    const total = (rows) => rows.reduce((sum, row) => sum + row.totals.total, 0);
    expect(await get(policy, caller)).toMatchObject({ sight, totals: { total: seen.length } });
    expect(total((await caller.call(rollUpRoutes.regions, on)).items)).toBe(seen.length);
    expect(total(await caller.all(rollUpRoutes.groups, on))).toBe(seen.length);
    expect(namesOf(await caller.all(rollUpRoutes.people, on))).toEqual(namesOf(seen));
    expect((await csvOf(caller, policy)).map((row) => row.Name).sort()).toEqual(namesOf(seen));
    const photographers = (await caller.all(rollUpRoutes.photos, on)).map((row) => row.answeredBy.name);
    expect(photographers.sort()).toEqual(namesOf(seen.filter((person) => photos.has(person))));
    if (caller === priya) continue;
    expect(await statusOf(caller, publicationRoutes.update, { ...on, body: { title: 'Mine', baseVersion: 1 } })).toBe(
      403,
    );
    expect(await statusOf(caller, publicationRoutes.withdraw, on)).toBe(403);
    expect(await statusOf(caller, publicationRoutes.handOver, { ...on, body: { userId: caller.id } })).toBe(403);
    expect(
      await statusOf(caller, publicationRoutes.share, {
        params: { ...policy, userId: caller.id },
        body: { shared: true },
      }),
    ).toBe(403);
  }
  expect(await statusOf(mo, rollUpRoutes.remind, { params: policy })).toBe(403);
  expect(await tasksOf(tomas, { filter: 'team', personId: omar.id })).toEqual([]);
  expect(await tasksOf(ana, { filter: 'team', personId: omar.id })).toHaveLength(1);
  expect(await statusOf(tomas, trackingRoutes.parts, { params: await taskOf(tomas) })).toBe(403);
});

test('publishing opens nothing else, private groups stay private, and comments stay where they were written', async () => {
  const { server, maya, priya, iris, ana, mo, omar, tomas, wei, leeds, publish } = await organisation();
  const own = await ana.call(taskRoutes.create, { body: { title: 'Rota', assigneeGroupId: leeds.id } });
  const drivers = await publish({ ...EACH, audience: { departments: ['Drivers'] } });
  const copy = (await tasksOf(omar)).find((task) => task.publicationId === drivers.id);
  expect(await statusOf(tomas, taskRoutes.get, { params: copy })).toBe(404);
  for (const outsider of [priya, iris, mo]) {
    expect(await statusOf(outsider, taskRoutes.get, { params: own })).toBe(404);
    expect(await statusOf(outsider, chatRoutes.messages, { params: leeds })).toBe(404);
  }
  await omar.call(taskRoutes.comment, { params: copy, body: { body: 'Which lot?' } });
  await priya.call(taskRoutes.comment, { params: copy, body: { body: '2291' } });
  expect(await noticesOf(priya)).toMatchObject([{ body: 'Which lot?' }]);
  expect(await iris.all(taskRoutes.comments, { params: copy })).toHaveLength(2);
  expect(await mo.all(taskRoutes.timeline, { params: copy, query: { userId: omar.id } })).toEqual([]);
  expect(await statusOf(mo, taskRoutes.comment, { params: copy, body: { body: 'Hello' } })).toBe(403);
  expect(await statusOf(wei, taskRoutes.comments, { params: copy })).toBe(404);

  const union = await createGroup(tomas, [omar], 'Union');
  const secret = await publish({ ...EACH, audience: { groupIds: [union.id, leeds.id] } }, tomas);
  for (const outsider of [priya, iris, ana, mo])
    expect(await statusOf(outsider, publicationRoutes.get, { params: secret })).toBe(404);

  const remote = await server.person('Rae Mote');
  await publish(EACH);
  const loose = await taskOf(remote);
  await remote.call(taskRoutes.comment, { params: loose, body: { body: 'I am on sick leave' } });
  expect((await taskOf(maya)).id).toBe(loose.id);
  expect(await maya.all(taskRoutes.comments, { params: loose })).toEqual([]);
  expect(await priya.all(taskRoutes.comments, { params: loose })).toHaveLength(1);
});

test('the roll-up puts trouble first, opens what each number counts, and exports every answer in local time', async () => {
  const { server, priya, iris, omar, wei, leeds, publish, totals, rows } = await organisation();
  const recall = await publish({ title: '=Recall', checklist: STEPS, checkedBy: 'creator', dueTime: '17:00' });
  const [mine, theirs] = [await priya.connect(), await iris.connect()];
  const photo = await uploadPhoto(omar);
  await answer(omar, 0, { value: 7.5 });
  await answer(omar, 1, { fileIds: [photo.fileId] });
  await finish(omar);
  await cannotDo(wei, 'Power cut');
  await server.advance(2 * SECOND);
  for (const socket of [mine, theirs])
    await vi.waitFor(() => expect(socket.records('publication:update')).toContainEqual({ id: recall.id }));

  const figures = await totals(recall);
  expect(figures).toEqual({
    total: 3,
    done: 1,
    toDo: 1,
    overdue: 0,
    couldNot: 1,
    missed: 0,
    late: 0,
    waiting: 1,
    outOfRange: 1,
    attention: 2,
  });
  for (const [show, count] of Object.entries(figures)) expect(await rows(recall, { show }), show).toHaveLength(count);
  expect(await rows(recall, { limit: 1 })).toMatchObject([
    { name: 'Boston Store', work: { reason: { text: 'Power cut' }, by: { name: 'Wei Chen' } } },
    { name: 'Leeds Depot', work: { outOfRange: true, review: 'waiting' } },
    { name: 'York Store' },
  ]);
  expect(namesOf(await rows(recall, { q: 'NORTH' }))).toEqual(
    namesOf(await rows(recall, { regionId: leeds.regionId })),
  );
  expect(await priya.all(rollUpRoutes.photos, { params: recall })).toMatchObject([
    { groupName: 'Leeds Depot', attachments: [photo] },
  ]);
  expect(await csvOf(priya, recall)).toMatchObject([
    {
      Task: "'=Recall",
      Region: 'US East',
      State: "Couldn't do it",
      Reason: 'Power cut',
      Due: '2027-03-08 17:00',
      Finished: '2027-03-08 05:00',
    },
    {
      Site: 'Leeds Depot',
      By: 'Omar Said',
      Finished: '2027-03-08 10:00',
      'Step: Fridge 1 (°C)': '7.5',
      'Out of range': 'Fridge 1',
      'Step: Shelf': expect.stringContaining(photo.fileId),
    },
    { Site: 'York Store', State: 'To do' },
  ]);
  expect(await priya.all(taskRoutes.toCheck)).toMatchObject([{ task: { can: { review: true } } }]);
});

test('a reminder reaches only those not done, and each at most once an hour whoever sends it', async () => {
  const { server, priya, ana, omar, tomas, wei, publish } = await organisation();
  const policy = await publish({ ...EACH, audience: { regions: ['North', 'US East'] } });
  const on = { params: policy };
  const reminders = async (person) => (await noticesOf(person)).filter(({ title }) => title.includes('reminds')).length;
  await finish(omar);
  expect(await ana.call(rollUpRoutes.remind, on)).toEqual({ reminded: 2 });
  expect(await priya.call(rollUpRoutes.nextReminder, on)).toEqual({ count: 3, at: null });
  expect(await priya.call(rollUpRoutes.remind, on)).toEqual({ reminded: 3 });
  expect(await statusOf(priya, rollUpRoutes.remind, on)).toBe(429);
  await server.advance(HOUR);
  expect(await Promise.all([omar, tomas, wei].map(reminders))).toEqual([0, 1, 1]);
  expect(await priya.call(rollUpRoutes.remind, on)).toEqual({ reminded: 5 });
});

test('an author who keeps only their own site no longer decides for the rest, and a leaver’s manager gets no private group', async () => {
  const { server, priya, ana, mo, omar, tomas, wei, publish, change } = await organisation();
  await change(ana, { roles: ['publisher'] });
  const recall = await publish(
    { audience: { siteIds: [(await ana.all(siteRoutes.list, { query: { led: true } }))[0].id], regions: ['US East'] } },
    ana,
  );
  await ana.call(publicationRoutes.share, { params: { id: recall.id, userId: priya.id }, body: { shared: true } });
  await change(ana, { roles: [] });
  expect(await statusOf(ana, publicationRoutes.withdraw, { params: recall })).toBe(403);
  expect(await statusOf(ana, taskRoutes.get, { params: await taskOf(wei) })).toBe(404);

  const union = await createGroup(omar, [tomas, mo], 'Union');
  const ballot = await publish({ ...EACH, audience: { groupIds: [union.id] } }, omar);
  await change(omar, { status: 'disabled' });
  await server.advance();
  expect(await statusOf(mo, publicationRoutes.get, { params: ballot })).toBe(404);
});

test('a manager gets a report’s part and what was published, and nothing that the site has made of it', async () => {
  const { priya, ana, mo, omar, tomas, publish } = await organisation();
  const [poster, own, inComment] = [await uploadPhoto(priya), await uploadPhoto(tomas), await uploadPhoto(tomas)];
  await publish({ ...EACH, checkedBy: 'creator', fileIds: [poster.fileId] });
  const copy = await taskOf(tomas);
  await tomas.call(taskRoutes.attach, { params: copy, body: { fileIds: [own.fileId] } });
  await tomas.call(taskRoutes.comment, { params: copy, body: { body: 'See this', fileIds: [inComment.fileId] } });
  await finish(tomas);

  const bare = { progress: null, commentCount: 0, review: null, attachments: [{ fileId: poster.fileId }] };
  expect(await mo.call(taskRoutes.get, { params: copy })).toMatchObject(bare);
  expect(await mo.call(taskRoutes.part, { params: { id: copy.id, userId: omar.id } })).toMatchObject({
    ...bare,
    part: { userId: omar.id, status: 'open' },
  });
  const opens = (person) =>
    Promise.all([poster, own, inComment].map((params) => statusOf(person, fileRoutes.download, { params })));
  expect(await opens(mo)).toEqual([200, 404, 404]);
  expect(await opens(ana)).toEqual([200, 200, 200]);
});
