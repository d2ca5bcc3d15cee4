import {
  accountAdminRoutes,
  auditRoutes,
  chatRoutes,
  groupRoutes,
  siteAdminRoutes,
  siteRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { membersOf, withSites } from './support';

const ledBy = async (person) => (await person.all(siteRoutes.list, { query: { led: true } })).map(({ name }) => name);

test('only active staff can be leads, and a lead who moves or leaves stops being one for good', async () => {
  const { server, maya, leeds, boston, staff, change, editSite, siteNow } = await withSites();
  const [ana, wei, kim] = [await staff('Ana', leeds), await staff('Wei', leeds), await staff('Kim', leeds)];
  const sam = await server.person('Sam', { isExternal: true });
  expect((await editSite(leeds, { leadIds: [ana.id, sam.id] })).body.fields.leadIds).toMatch(/^Sam cannot be a lead/);
  await editSite(leeds, { leadIds: [ana.id, wei.id, wei.id] });
  expect(await membersOf(kim, leeds)).toEqual({ Ana: 'admin', Wei: 'admin', Kim: 'staff' });
  expect(await maya.call(siteAdminRoutes.counts)).toEqual({ open: 2, withoutLead: 1, groupsWithoutAdmin: 0 });

  await change(ana, { siteId: boston.id });
  await change(wei, { status: 'disabled' });
  await change(ana, { siteId: leeds.id });
  await change(wei, { status: 'active' });
  expect((await siteNow(leeds)).leadIds).toEqual([]);
  expect(await membersOf(kim, leeds)).toEqual({ Ana: 'staff', Wei: 'staff', Kim: 'staff' });
  expect(await maya.all(siteAdminRoutes.list, { query: { state: 'withoutLead' } })).toHaveLength(2);
  const log = await maya.all(auditRoutes.list, { query: { action: 'lead', personId: wei.id } });
  expect(log.map(({ action, actor }) => [action, actor?.name])).toEqual([
    ['lead.ended', undefined],
    ['lead.granted', 'Maya Okafor'],
  ]);
});

test('a lead from another site is a guest for only as long as they lead', async () => {
  const { leeds, boston, staff, addSite, change, editSite, siteNow } = await withSites();
  const [ana, dee] = [await staff('Ana', leeds), await staff('Dee', boston)];
  const leave = (who) => who.attempt(groupRoutes.removeMember, { params: { id: leeds.id, userId: dee.id } });
  const york = await addSite('York');
  for (const end of [
    () => editSite(leeds, { leadIds: [ana.id] }),
    () => leave(dee),
    () => change(dee, { siteId: york.id }),
  ]) {
    await editSite(leeds, { leadIds: [ana.id, dee.id] });
    expect([(await leave(ana)).status, await ledBy(dee)]).toEqual([403, ['Leeds Depot']]);
    await end();
    expect([await membersOf(ana, leeds), (await siteNow(leeds)).leadIds]).toEqual([{ Ana: 'admin' }, [ana.id]]);
  }
});

test("a region's lead leads its sites without reading their chats, until they move out of the region", async () => {
  const { maya, leeds, boston, staff, addSite, change } = await withSites();
  const york = await addSite('York Depot', 'north');
  const iris = await staff('Iris', leeds);
  await maya.call(siteAdminRoutes.updateRegion, { params: { id: leeds.regionId }, body: { leadIds: [iris.id] } });
  expect(await iris.all(siteRoutes.regions)).toMatchObject([
    { name: 'North', siteCount: 2, leadIds: [iris.id] },
    { name: 'US East', siteCount: 1, leadIds: [] },
  ]);
  expect((await iris.attempt(chatRoutes.messages, { params: york })).status).toBe(404);
  await change(iris, { siteId: york.id });
  expect(await ledBy(iris)).toEqual(['Leeds Depot', 'York Depot']);
  await change(iris, { siteId: boston.id });
  expect(await ledBy(iris)).toEqual([]);
});

test('the most senior manager of each site is suggested, and only the pairs that still hold are accepted', async () => {
  const { maya, leeds, boston, staff, addSite, change, siteNow } = await withSites();
  await addSite('No Managers');
  const iris = await staff('Iris', leeds);
  const [ana, dee] = [
    await staff('Ana', leeds, { managerId: iris.id }),
    await staff('Dee', boston, { managerId: iris.id }),
  ];
  for (const name of ['Wei', 'Kim', 'Omar']) await staff(name, leeds, { managerId: ana.id });
  await staff('Cal', boston, { managerId: dee.id });
  await staff('Nobody Reports To Me', boston);
  const { items } = await maya.call(siteAdminRoutes.suggestedLeads);
  expect(items.map(({ siteName, person, reportCount }) => [siteName, person.name, reportCount])).toEqual([
    ['Boston Store', 'Dee', 1],
    ['Leeds Depot', 'Iris', 2],
  ]);
  expect((await siteNow(leeds)).leadIds).toEqual([]);

  await change(dee, { siteId: leeds.id });
  const body = { leads: items.map(({ siteId, person }) => ({ siteId, userId: person.id })) };
  for (let attempt = 0; attempt < 2; attempt++) {
    expect(await maya.call(siteAdminRoutes.acceptLeads, { body })).toEqual({ accepted: 1, skipped: 1 });
  }
  expect([(await siteNow(leeds)).leadIds, (await siteNow(boston)).leadIds]).toEqual([[iris.id], []]);
});

test('the helpdesk cannot take over the account of a site lead or a region lead', async () => {
  const { server, maya, leeds, staff, editSite } = await withSites();
  const helpdesk = await server.person('Hal', { roles: ['helpdesk'] });
  const [ana, iris, wei] = [await staff('Ana', leeds), await staff('Iris', leeds), await staff('Wei', leeds)];
  await editSite(leeds, { leadIds: [ana.id] });
  await maya.call(siteAdminRoutes.updateRegion, { params: { id: leeds.regionId }, body: { leadIds: [iris.id] } });
  const statuses = [];
  for (const { id } of [ana, iris, wei]) {
    statuses.push((await helpdesk.attempt(accountAdminRoutes.issueCredentials, { params: { id } })).status);
  }
  expect(statuses).toEqual([403, 403, 200]);
});
