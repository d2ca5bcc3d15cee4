import { DAY, publicationRoutes, siteAdminRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { finish, noticesOf, organisation, tasksOf } from './support';

const CHECKED = { checkedBy: 'creator' };

/** The names of those whose work waits for this person, which the badge must agree with. */
async function toCheck(person) {
  const names = (await person.all(taskRoutes.toCheck)).map((work) => work.person.name);
  expect(await person.call(taskRoutes.toCheckCount)).toEqual({ count: names.length });
  return names.sort();
}

test('work that waits for an author who loses the role goes to a sharer, then to the site’s leads, then needs no check', async () => {
  const { server, priya, iris, ana, omar, wei, publish, change, totals } = await organisation();
  const pia = await server.person('Pia', { roles: ['publisher'] });
  const recall = await publish(CHECKED);
  await priya.call(publicationRoutes.share, { params: { id: recall.id, userId: pia.id }, body: { shared: true } });
  await finish(omar);
  await finish(wei);
  expect(await toCheck(priya)).toEqual(['Omar Said', 'Wei Chen']);

  await change(priya, { roles: [] });
  expect([await toCheck(priya), await toCheck(pia)]).toEqual([[], ['Omar Said', 'Wei Chen']]);
  await change(pia, { roles: [] });
  expect([await toCheck(pia), await toCheck(ana)]).toEqual([[], ['Omar Said']]);
  expect(await totals(recall, iris)).toMatchObject({ done: 1, waiting: 1 });
  expect(await tasksOf(wei, { status: 'done' })).toMatchObject([{ review: null }]);
});

test('work does not wait for a lead whose region has gone, or for a leaver whose publication has ended', async () => {
  const { server, maya, priya, iris, ana, omar, tomas, leeds, publish, change, editSite } = await organisation();
  const toLeeds = { ...CHECKED, audience: { siteIds: [leeds.id] } };
  await publish(toLeeds, iris);
  await finish(omar);
  await editSite(leeds, { region: 'US East' });
  expect([await toCheck(iris), await toCheck(ana)]).toEqual([[], ['Omar Said']]);

  await editSite(leeds, { region: 'North' });
  await publish(toLeeds, iris);
  await finish(tomas);
  await maya.call(siteAdminRoutes.updateRegion, { params: { id: leeds.regionId }, body: { leadIds: [] } });
  await server.advance();
  expect([await toCheck(iris), await toCheck(ana)]).toEqual([[], ['Omar Said', 'Tomas Lind']]);

  const pia = await server.person('Pia', { roles: ['publisher'] });
  const ended = await publish({ ...toLeeds, dueDate: '2027-03-08' });
  await priya.call(publicationRoutes.share, { params: { id: ended.id, userId: pia.id }, body: { shared: true } });
  await finish(omar);
  await server.advance(3 * DAY);
  await change(priya, { status: 'disabled' });
  expect(await toCheck(pia)).toEqual(['Omar Said']);
});

test('an external user’s work does not wait for a lead whose region has lost the site', async () => {
  const { iris, leeds, staff, publish, editSite } = await organisation();
  const fitter = await staff('Femi Idowu', leeds, { isExternal: 1 });
  await publish({ ...CHECKED, groupMode: 'everyone', audience: { siteIds: [leeds.id], includeExternal: true } }, iris);
  await finish(fitter);
  expect(await toCheck(iris)).toEqual(['Femi Idowu']);
  await editSite(leeds, { region: 'US East' });
  expect(await toCheck(iris)).toEqual([]);
});

test('a part that is sent back after its occurrence has closed goes on record as missed, with the reason', async () => {
  const { server, priya, omar, publish, totals, people } = await organisation();
  const day = '2027-03-08';
  const log = await publish({ ...CHECKED, groupMode: 'everyone', repeat: { every: 'day' }, dueDate: day });
  const done = await finish(omar);
  await server.advance(DAY);
  const sendBack = { params: done, body: { decision: 'sentBack', reason: 'Blurred', userId: omar.id } };
  await priya.call(taskRoutes.review, sendBack);
  await priya.call(taskRoutes.review, sendBack);
  await server.advance(DAY);

  expect(await totals(log, priya, { day })).toMatchObject({ done: 0, waiting: 0, missed: 8 });
  expect(await people(log, { day, q: 'omar' })).toMatchObject([
    { work: { state: 'missed', reason: { text: 'Blurred' } } },
  ]);
  const refusals = (await noticesOf(omar)).filter(({ title }) => title === 'Priya Nair did not accept your work');
  expect(refusals).toMatchObject([{ body: 'Recall: Blurred' }]);
  expect(await toCheck(priya)).toEqual([]);
});

test('the manager who takes over a leaver’s publication gets the work that waited for them', async () => {
  const { server, priya, wei, publish, change } = await organisation();
  const pia = await server.person('Pia', { roles: ['publisher'] });
  await change(priya, { managerId: pia.id });
  await publish(CHECKED);
  await finish(wei);
  await change(priya, { status: 'disabled' });
  expect(await toCheck(pia)).toEqual(['Wei Chen']);
});
