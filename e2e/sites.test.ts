import { accountAdminRoutes, siteAdminRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../server/tests/support/groups';
import { BOTH_SIZES, checkpoint, control, field, press, see, seeNo, signedInPage, webServer } from './support/browser';
import { write } from './support/chat';

async function twoSites() {
  const server = await webServer();
  const maya = await server.admin();
  const addSite = (name, region, timeZone) => maya.call(siteAdminRoutes.create, { body: { name, region, timeZone } });
  const leeds = await addSite('Leeds Depot', 'North', 'Europe/London');
  const boston = await addSite('Boston Store', 'US East', 'America/New_York');
  const ana = await server.person('Ana Ribeiro', { title: 'Site Manager', siteId: leeds.id });
  const wei = await server.person('Wei Chen', { title: 'Picker', siteId: leeds.id, managerId: ana.id });
  const dee = await server.person('Dee Okoro', { title: 'Store Manager', siteId: boston.id });
  await server.person('Cal Brandt', { title: 'Picker', siteId: boston.id, managerId: dee.id });
  return { server, maya, leeds, boston, ana, wei, dee };
}

test.each(BOTH_SIZES)(
  'an admin appoints leads, renames and closes a site, and tidies a deserted group (%s)',
  async (size) => {
    const { server, maya, dee } = await twoSites();
    const leaver = await server.person('Eli Voss');
    await createGroup(leaver, [], 'Christmas Party');
    await maya.call(accountAdminRoutes.update, { params: leaver, body: { status: 'disabled' } });
    const page = await signedInPage(server, maya, size, '/admin/overview');
    await press(page, 'Sites without a lead: 2');
    await see(page, 'No lead');
    await checkpoint(page, 'sites-without-lead');
    await press(page, 'Suggest leads');
    await press(page, /Dee Okoro/, 'checkbox');
    await checkpoint(page, 'sites-suggested');
    await press(page, 'Appoint 1 lead');
    await see(page, '1 lead appointed');
    await press(page, 'Back');
    await press(page, 'Open');
    await see(page, 'Led by Ana Ribeiro');

    await field(page, 'Search by site or region').fill('us east');
    await seeNo(page, 'Leeds Depot');
    await press(page, /Boston Store/);
    await field(page, 'Name').fill('leeds depot');
    await press(page, 'Add lead');
    await field(page, 'Search by name').fill('dee');
    await press(page, /Dee Okoro/, 'checkbox');
    await press(page, 'Done');
    await press(page, 'Save');
    await see(page, 'Another site has this name.');
    await checkpoint(page, 'sites-site');
    await field(page, 'Name').fill('Boston Harbor');
    await press(page, 'Save');
    await see(page, 'Led by Dee Okoro');
    expect(await maya.all(siteAdminRoutes.list)).toMatchObject([{ name: 'Boston Harbor', leadIds: [dee.id] }, {}]);

    await press(page, /Boston Harbor/);
    await press(page, 'Close site');
    await see(page, 'Close Boston Harbor?');
    await press(page, 'Close site');
    await control(page, 'Reopen site').waitFor();
    await press(page, 'Back');
    await press(page, 'Regions', 'tab');
    await press(page, /North/);
    await field(page, 'Search by name').fill('wei');
    await press(page, /Wei Chen/, 'checkbox');
    await press(page, 'Save');
    await see(page, 'Led by Wei Chen');
    await checkpoint(page, 'sites-regions');
    await press(page, 'Groups', 'tab');
    await press(page, 'Archive');
    await see(page, 'Archived');
    await checkpoint(page, 'sites-groups');

    await press(page, 'Add site');
    await field(page, 'Name').fill('York Hub');
    await press(page, 'North');
    await press(page, 'Add site');
    await see(page, 'York Hub added');
    await page.waitForURL((url) => url.pathname === '/app/admin/sites');
  },
);

test.each(BOTH_SIZES)(
  "a lead adds a guest, a group's admin archives it, and a mover's list follows (%s)",
  async (size) => {
    const { server, maya, leeds, boston, ana, wei } = await twoSites();
    await server.person('Sam Idowu', { isExternal: true });
    await maya.call(siteAdminRoutes.update, { params: leeds, body: { leadIds: [ana.id] } });
    const group = await createGroup(ana, [wei], 'Spring Launch');
    const page = await signedInPage(server, ana, size, `/chats/${leeds.id}`);
    await write(page, 'Welcome to Leeds');
    await press(page, 'Members');
    await press(page, 'Add guests');
    await field(page, 'Search by name').fill('sam');
    await press(page, /Sam Idowu/, 'checkbox');
    await press(page, 'Add');
    await see(page, '3 members');
    await see(page, 'Guest');
    for (const name of ['Leave group', 'Manage Wei Chen', 'Group settings'])
      expect(await control(page, name).count()).toBe(0);
    await checkpoint(page, 'sites-members');

    await page.goto(`/app/chats/${group.id}/members`);
    await press(page, 'Group settings');
    await press(page, 'Rename group', 'menuitem');
    await field(page, 'Group name').fill('Summer Launch');
    await press(page, 'Save');
    await see(page, 'Summer Launch');
    await press(page, 'Group settings');
    await press(page, 'Archive group', 'menuitem');
    await press(page, 'Archive');
    await see(page, /^This group is archived/);
    await page.goto(`/app/chats/${group.id}`);
    await see(page, /^This group is archived/);
    await checkpoint(page, 'sites-archived');

    await page.goto('/app/chats');
    await see(page, 'Leeds Depot');
    await maya.call(accountAdminRoutes.update, { params: ana, body: { siteId: boston.id } });
    await see(page, 'Boston Store');
    await seeNo(page, 'Leeds Depot');
  },
);
