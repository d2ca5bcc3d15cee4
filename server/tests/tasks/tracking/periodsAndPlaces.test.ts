import { DAY, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { withSites } from '../../sites/support';
import { create, depot, finish } from './support';

const finishes = (spans) => spans.map(({ day, onTime, late }) => [day, onTime, late]);

test('a period counts what ended on its days, on the clock of whoever asks', async () => {
  // A Sunday evening in New York, and Monday in UTC.
  const { server, maya, ana } = await depot({ startAt: '2030-01-07T02:00:00Z' });
  const doOne = async (dueDate) => finish(ana, await create(maya, 'Sweep', { assigneeUserId: ana.id, dueDate }));
  await doOne('2030-02-01');
  await server.advance(2 * DAY);
  await doOne('2030-01-01');
  await server.advance(30 * DAY);
  await doOne('2030-03-01');
  await create(maya, 'Still open', { assigneeUserId: ana.id });

  const query = { from: '2030-01-06', to: '2030-01-08', timeZone: 'America/New_York' };
  const figures = await maya.call(trackingRoutes.figures, { query });
  expect(finishes(figures.days)).toEqual([
    ['2030-01-06', 1, 0],
    ['2030-01-07', 0, 0],
    ['2030-01-08', 0, 1],
  ]);
  expect(finishes(figures.weeks)).toEqual([
    ['2030-01-06', 1, 0],
    ['2030-01-07', 0, 1],
  ]);
  expect(figures).toMatchObject({ open: 1, until: '2030-01-09T05:00:00.000Z' });
  expect(await maya.all(trackingRoutes.workloads, { query })).toMatchObject([{ open: 1, onTime: 1, late: 1 }]);

  const inUtc = await maya.call(trackingRoutes.figures, { query: { ...query, timeZone: 'UTC' } });
  expect(finishes(inUtc.weeks)).toEqual([
    ['2030-01-06', 0, 0],
    ['2030-01-07', 1, 0],
  ]);
  const quarter = await maya.call(trackingRoutes.figures, { query: { from: '2030-01-01' } });
  expect([quarter.days, quarter.weeks.map(({ onTime, late }) => onTime + late)]).toEqual([[], [0, 2, 0, 0, 0, 1]]);

  for (const from of ['2030-01-09', '2029-01-07'])
    expect((await maya.attempt(trackingRoutes.figures, { query: { ...query, from } })).status).toBe(400);
});

test('the figures are grouped by site and region, narrowed to reports or a name, and exported', async () => {
  const { server, addSite, leeds, boston, staff } = await withSites();
  const york = await addSite('York Store', 'North');
  const lead = await staff('Iris Holm', leeds);
  const people = [
    await staff('Ana Ribeiro', leeds, { managerId: lead.id }),
    await staff('Omar Said', york),
    await staff('Wei Chen', boston, { managerId: lead.id }),
    await server.person('Sam Idowu'),
  ];
  for (const { id } of people) await create(lead, 'Count the till', { assigneeUserId: id });
  await create(lead, 'Grit the yard', { assigneeGroupId: leeds.groupId, dueDate: '2020-01-01' });
  await create(people[0], 'Private errand');

  async function open(query) {
    const loads = await lead.all(trackingRoutes.workloads, { query: { limit: 2, ...query } });
    return Object.fromEntries(loads.map((load) => [(load.person ?? load.place)?.name ?? 'Unclaimed', load.open]));
  }
  expect(await open({ by: 'region' })).toEqual({ North: 3, 'US East': 1, 'No region': 1 });
  expect(await open({ by: 'site', regionId: leeds.regionId })).toEqual({ 'Leeds Depot': 2, 'York Store': 1 });
  expect(await open({ siteId: leeds.id })).toEqual({ Unclaimed: 1, 'Ana Ribeiro': 1 });
  expect(await open({ siteId: 'none' })).toEqual({ 'Sam Idowu': 1 });
  expect(await open({ reports: 'true' })).toEqual({ 'Ana Ribeiro': 1, 'Wei Chen': 1 });
  expect(await open({ reports: 'true', by: 'site' })).toEqual({ 'Leeds Depot': 1, 'Boston Store': 1 });
  expect(await open({ q: 'sai' })).toEqual({ 'Omar Said': 1 });

  const query = { by: 'site', siteId: leeds.id, from: '2020-01-01', to: '2020-03-31' };
  expect(
    String(await lead.call(trackingRoutes.exportFigures, { query }))
      .trim()
      .split('\r\n'),
  ).toEqual([
    "Site,From,To,Open,Overdue,Done on time,Done late,Couldn't do it,Missed,Accepted,Waiting for a check,Sent back",
    'Leeds Depot,2020-01-01,2020-03-31,2,1,0,0,0,0,0,0,0',
  ]);
});
