import { DAY, HOUR, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../../support/groups';
import { cannotDo, finish, organisation, tasksOf } from './support';

const query = { filter: 'published', timeZone: 'Europe/London' };
const FIGURES = ['open', 'overdue', 'onTime', 'late', 'couldNot', 'missed'];

/** Each line as its name and its figures above zero. */
async function linesOf(person, narrowing) {
  const lines = await person.all(trackingRoutes.workloads, { query: { ...query, ...narrowing } });
  return Object.fromEntries(
    lines.map((line) => [
      (line.person ?? line.place)?.name ?? 'Unclaimed',
      Object.fromEntries(FIGURES.flatMap((figure) => (line[figure] ? [[figure, line[figure]]] : []))),
    ]),
  );
}

test('tracking counts the published work that each person’s roll-ups show, at the site that was asked', async () => {
  const { server, priya, iris, ana, mo, omar, tomas, wei, leeds, boston, publish, change } = await organisation();
  const daily = { repeat: { every: 'day' }, dueDate: '2027-03-08', dueTime: '11:00' };
  await publish({ title: 'Checks', ...daily });
  await finish(tomas);
  await cannotDo(wei, 'Power cut');
  await server.advance(DAY + 2 * HOUR);
  await publish({ title: 'Policy', groupMode: 'everyone', audience: { regions: ['North'] } });
  await finish(tomas, {}, (await tasksOf(tomas, { q: 'policy' }))[0]);
  await change(tomas, { siteId: boston.id });
  const union = await createGroup(omar, [wei], 'Union');
  await publish({ title: 'Ballot', groupMode: 'everyone', audience: { groupIds: [union.id] } }, omar);

  const atLeeds = { open: 3, overdue: 1, onTime: 2 };
  const atYork = { open: 2, overdue: 1, missed: 1 };
  expect(await linesOf(priya, { by: 'region' })).toEqual({
    North: { open: 5, overdue: 2, onTime: 2, missed: 1 },
    'US East': { open: 1, couldNot: 1 },
  });
  expect(await linesOf(iris, { by: 'site' })).toEqual({ 'Leeds Depot': atLeeds, 'York Store': atYork });
  expect(await linesOf(ana, { by: 'site' })).toEqual({ 'Leeds Depot': atLeeds });
  expect(await linesOf(mo, { reports: true })).toEqual({ 'Omar Said': { open: 1 } });
  expect(await linesOf(mo, { by: 'publication' })).toEqual({ Policy: { open: 1 } });
  expect(await linesOf(omar, { by: 'publication' })).toEqual({ Ballot: { open: 2 } });
  expect(await linesOf(wei, {})).toEqual({});
  expect(await linesOf(priya, { by: 'publication', personId: tomas.id })).toEqual({
    Checks: { onTime: 1 },
    Policy: { onTime: 1 },
  });
  expect(await linesOf(priya, { by: 'publication', personId: 'nobody', siteId: leeds.id })).toEqual({
    Checks: { open: 1, overdue: 1 },
  });

  const figuresOf = (person, period) => person.call(trackingRoutes.figures, { query: { ...query, ...period } });
  const all = await figuresOf(priya, { from: '2027-03-08' });
  expect(all).toMatchObject({ open: 6, overdue: 2, couldNot: 1, missed: 1, days: [{ onTime: 1 }, { onTime: 1 }] });
  expect(await figuresOf(priya, { from: '2027-03-09' })).toMatchObject({ couldNot: 0, days: [{ onTime: 1 }] });
  expect(await figuresOf(mo)).toMatchObject({ open: 1, missed: 0 });
  await server.advance(30 * DAY);
  expect(await linesOf(priya, { by: 'publication', from: '2027-03-08', to: '2027-03-08' })).toMatchObject({
    Checks: { onTime: 1, couldNot: 1 },
  });
  const ofTeam = { query: { filter: 'team', by: 'publication' } };
  expect((await priya.attempt(trackingRoutes.workloads, ofTeam)).status).toBe(400);
});
