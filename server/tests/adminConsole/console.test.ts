import { accountAdminRoutes, authRoutes, consoleRoutes, DAY, directoryRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { withAdmin } from '../directory/support';
import { PASSWORD } from '../support/testServer';

async function organisation() {
  const tools = await withAdmin();
  const { server } = tools;
  const ana = await server.person('Ana Ribeiro', { department: 'Finance', employeeId: 'E7', roles: ['helpdesk'] });
  const wei = await server.person('Wei Chen', { department: 'Finance', status: 'disabled', signInMethod: 'ldap' });
  const sam = await server.person('Sam Idowu', {
    isExternal: true,
    sponsorId: wei.id,
    expiresAt: server.now() + 3 * DAY,
  });
  for (const { email } of [ana, tools.maya])
    await server.anonymous.call(authRoutes.login, { body: { email, password: PASSWORD } });
  return { ...tools, ana, sam, wei };
}

test('each filter narrows the table, its count and its ids alike', async () => {
  const { maya, ana, sam, wei } = await organisation();
  const cases = [
    [{}, [ana, maya, sam, wei]],
    [{ q: 'chen' }, [wei]],
    [{ q: 'SAM.I' }, [sam]],
    [{ q: 'E7' }, [ana]],
    [{ department: 'Finance', status: 'active' }, [ana]],
    [{ kind: 'external' }, [sam]],
    [{ kind: 'staff' }, [ana, maya, wei]],
    [{ role: 'helpdesk' }, [ana]],
    [{ signInMethod: 'ldap' }, [wei]],
    [{ standing: 'neverSignedIn' }, [sam]],
    [{ standing: 'neverSignedIn', status: 'disabled' }, []],
    [{ standing: 'sponsorLeft' }, [sam]],
    [{ standing: 'expiring' }, [sam]],
    [{ standing: 'resetRequested' }, []],
  ];
  for (const [query, people] of cases) {
    const ids = people.map(({ id }) => id);
    const listed = await maya.all(consoleRoutes.people, { query: { ...query, limit: 2 } });
    expect(
      listed.map(({ id }) => id),
      JSON.stringify(query),
    ).toEqual(ids);
    expect(await ana.call(consoleRoutes.countPeople, { query })).toEqual({ total: ids.length });
    expect(await maya.call(consoleRoutes.peopleIds, { query })).toEqual({ ids });
  }
  expect(await maya.call(consoleRoutes.overview)).toEqual({
    counts: {
      ...{ active: 3, external: 1, disabled: 1, neverSignedIn: 1 },
      ...{ resetRequested: 0, invited: 0, expiring: 1, locked: 0, sponsorLeft: 1 },
    },
    lastImport: null,
  });
  for (const route of [consoleRoutes.exportPeople, consoleRoutes.changePeople, directoryRoutes.previewImport]) {
    expect((await ana.attempt(route)).status).toBe(403);
  }
});

test('an export runs no formula, and importing it changes nothing', async () => {
  const { server, maya, load } = await organisation();
  await server.person('Zoë "Z" Müller', { title: '=1+1', department: 'Sales; North, East' });
  const csv = await maya.call(consoleRoutes.exportPeople);
  expect(csv).toContain("'=1+1");
  expect(csv).toMatch(/Sam Idowu,,,,active,yes,,Wei Chen,\d{4}-[^,]+Z,,password,expiring,,,,\r\n/);
  expect(await load(csv, { wholeList: true })).toEqual({
    created: 0,
    updated: 0,
    unchanged: 5,
    absent: 0,
    problems: [],
  });
  expect((await maya.call(consoleRoutes.overview)).lastImport).toMatchObject({ unchanged: 5 });
});

test('a bulk change reaches each person live, spares the caller, and can be repeated', async () => {
  const { server, maya, ana, sam, wei, search } = await organisation();
  const change = (people, change) =>
    maya.call(consoleRoutes.changePeople, { body: { userIds: people.map(({ id }) => id), change } });
  const socket = await ana.connect();
  await change([ana, sam], { action: 'grant', role: 'announcer' });
  await expect.poll(() => socket.records('me:update')).toMatchObject([{ roles: ['helpdesk', 'announcer'] }]);
  await change([ana, sam], { action: 'move', department: 'Sales' });
  expect((await maya.call(directoryRoutes.departments)).items).toEqual([{ name: 'Sales', size: 2 }]);

  const skipped = [{ name: maya.name, message: 'This is your own account.' }];
  expect(await change([maya, ana], { action: 'revoke', role: 'directoryAdmin' })).toEqual({ changed: 0, skipped });
  expect(await change([maya, ana, sam, wei], { action: 'disable' })).toEqual({ changed: 2, skipped });
  expect(await change([ana, sam], { action: 'disable' })).toEqual({ changed: 0, skipped: [] });
  await expect(change([wei, { id: crypto.randomUUID() }], { action: 'enable' })).rejects.toMatchObject({ status: 400 });
  expect((await search({})).total).toBe(1);
  await server.advance(4 * DAY);
  expect(await change([ana, sam], { action: 'enable' })).toMatchObject({ changed: 1, skipped: [{ name: sam.name }] });
});

test('a review gives a newcomer an empty account, or a returner their own', async () => {
  const { maya, load, preview, stored } = await withAdmin();
  const header = 'email,name,employee id,status';
  await load([header, 'a@example.test,Ana Old,1,left', 'b@example.test,Bo Back,2,left']);
  const file = [header, 'a@example.test,Ana New,3,active', 'b@example.test,Bo Back,4,active'];
  const [newcomer, returner] = (await preview(file)).reviews;
  for (const [{ holder, email, employeeId }, decision] of [
    [newcomer, 'newPerson'],
    [newcomer, 'newPerson'],
    [returner, 'samePerson'],
  ]) {
    await maya.call(consoleRoutes.reviewAddress, { params: holder, body: { decision, email, employeeId } });
  }
  expect(await load(file)).toEqual({ created: 1, updated: 0, unchanged: 1, problems: [] });
  expect((await stored('a@example.test')).id).not.toBe(newcomer.holder.id);
  expect(await stored('b@example.test')).toMatchObject({ id: returner.holder.id, status: 'active' });
  expect(await maya.call(accountAdminRoutes.get, { params: newcomer.holder })).toMatchObject({
    name: 'Ana Old',
    status: 'disabled',
  });
});

test('a file cannot move the address of someone who holds a role', async () => {
  const { ana, load, stored } = await organisation();
  expect((await load(['email,employee id', 'other@example.test,E7'])).problems).toMatchObject([
    { message: expect.stringMatching(/role/) },
  ]);
  expect((await stored(ana.email)).id).toBe(ana.id);
});

test("the organisation's name reaches the sign-in screen", async () => {
  const { server, maya } = await withAdmin();
  await maya.call(consoleRoutes.renameOrganisation, { body: { name: ' Northwind ' } });
  expect((await server.anonymous.call(authRoutes.organisation)).name).toBe('Northwind');
});
