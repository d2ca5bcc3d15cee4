import { accountAdminRoutes, authRoutes, directoryRoutes, siteAdminRoutes, ssoRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { testServer } from '../support/testServer';
import { startIdentityProvider, visitProvider } from '../workCredentials/support/identityProvider';
import { ENTERPRISE, issueToken, OFFICE, scimClient, USER } from './support';

async function setting() {
  const server = await testServer();
  const maya = await server.admin();
  const stored = ({ id }) => server.ctx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  return { server, maya, stored, ...(await scimClient(server, maya)) };
}

const work = (value) => [{ primary: true, type: 'work', value }];
const person = (userName, displayName, more = {}) => ({ userName, displayName, ...more });

test("Entra's sequence: look up, create, patch in its spellings, disable and delete", async () => {
  const { send, create, patch, find, stored } = await setting();
  expect(await find('userName eq "Tove@example.test"')).toMatchObject({ totalResults: 0, Resources: [] });
  const boss = (await create(person('iris@example.test', 'Iris Cole'))).body;
  const {
    status,
    headers,
    body: tove,
  } = await create({
    externalId: 'object-1',
    userName: 'Tove@example.test',
    active: true,
    emails: work('tove.berg@example.test'),
    meta: { resourceType: 'User' },
    name: { formatted: 'Tove Berg', familyName: 'Berg', givenName: 'Tove' },
    phoneNumbers: [{ type: 'mobile', value: '0100' }],
    title: null,
    roles: [{ value: 'directoryAdmin' }],
  });
  expect([status, headers.get('content-type'), headers.get('location')]).toEqual([
    201,
    'application/scim+json; charset=utf-8',
    tove.meta.location,
  ]);
  expect(tove).toMatchObject({
    userName: 'Tove@example.test',
    externalId: 'object-1',
    phoneNumbers: [{ value: '0100' }],
  });
  for (const filter of [
    'userName eq "tove@EXAMPLE.test"',
    'externalId eq "object-1"',
    'emails[type eq "work"].value eq "tove.berg@example.test"',
  ])
    expect((await find(filter)).Resources, filter).toEqual([tove]);

  const changed = await patch(
    tove,
    { op: 'Replace', path: 'emails[type eq "work"].value', value: 'tove.lind@example.test' },
    { op: 'Replace', path: 'name.familyName', value: 'Lind' },
    { op: 'Add', path: OFFICE, value: 'Leeds Depot' },
    { op: 'Add', path: `${ENTERPRISE}:manager`, value: boss.id },
    { op: 'Add', path: `${USER}:Title`, value: 'Picker' },
    { op: 'replace', value: { [`${ENTERPRISE}:employeeNumber`]: '00417', [ENTERPRISE]: { department: 'Yard' } } },
  );
  expect(changed.body).toMatchObject({ name: { familyName: 'Lind' }, [ENTERPRISE]: { manager: { value: boss.id } } });
  expect(await stored(tove)).toMatchObject({
    name: 'Tove Lind',
    email: 'tove.lind@example.test',
    siteName: 'Leeds Depot',
    managerId: boss.id,
    title: 'Picker',
    department: 'Yard',
    employeeId: '00417',
    roles: '[]',
  });
  await patch(tove, { op: 'Remove', path: 'manager' });
  expect((await patch(tove, { op: 'Replace', path: 'active', value: 'False' })).body.active).toBe(false);
  expect(await stored(tove)).toMatchObject({ status: 'disabled', managerId: null, name: 'Tove Lind' });
  expect((await patch(tove, { op: 'Replace', path: 'active', value: 'True' })).body.active).toBe(true);

  expect((await send('DELETE', `Users/${tove.id}`)).status).toBe(204);
  expect((await send('GET', `Users/${tove.id}`)).body).toMatchObject({
    status: '404',
    schemas: [expect.stringMatching(/Error$/)],
  });
  expect((await stored(tove)).status).toBe('disabled');
  const back = await create(person('tove@example.test', 'Tove Lind', { [ENTERPRISE]: { employeeNumber: 417 } }));
  expect(back.body).toMatchObject({ id: tove.id, active: true });
});

test("Okta's sequence: page, create with a password, refuse a twin, replace and deactivate", async () => {
  const { server, send, create, patch, find, stored } = await setting();
  const sent = {
    userName: 'noor@example.test',
    name: { givenName: 'Noor', familyName: 'Aziz' },
    emails: work('noor@example.test'),
    active: true,
    groups: [],
  };
  const noor = (await create({ ...sent, password: 'not for keeping' })).body;
  expect(JSON.stringify([noor, await server.ctx.db.selectFrom('scimUsers').selectAll().execute()])).not.toContain(
    'keeping',
  );
  expect((await create(sent)).body).toMatchObject({ status: '409', scimType: 'uniqueness' });
  await send('PUT', `Users/${noor.id}`, { ...noor, name: { givenName: 'Noor', familyName: 'Haddad' } });
  expect((await stored(noor)).name).toBe('Noor Haddad');
  expect((await patch(noor, { op: 'replace', value: { active: false } })).body.active).toBe(false);

  await create(person('4417', 'Omar 100% Said', { [ENTERPRISE]: { employeeNumber: '4417' } }));
  const page = async (query) => (await send('GET', `Users?${query}`)).body;
  expect(await page('startIndex=2&count=1')).toMatchObject({
    totalResults: 2,
    startIndex: 2,
    itemsPerPage: 1,
    Resources: [{ userName: '4417' }],
  });
  expect(await page('count=0')).toMatchObject({ totalResults: 2, Resources: [] });
  expect(Object.keys((await page('attributes=userName')).Resources[0])).toEqual(['schemas', 'id', 'userName']);
  const totals = [];
  for (const filter of [
    'displayName co "0%"',
    'displayName sw "%"',
    'active eq false or userName sw "44"',
    'not (emails pr)',
  ])
    totals.push((await find(filter)).totalResults);
  expect(totals).toEqual([1, 0, 2, 1]);
});

test('bad requests get the errors of RFC 7644 and change nothing, and the service describes itself', async () => {
  const { send, create, patch, find, stored } = await setting();
  const noor = (await create(person('noor@example.test', 'Noor Aziz'))).body;
  const errors = [
    await find('userName eq'),
    await find('shoeSize eq "9"'),
    (await create({ displayName: 'No Name' })).body,
    (await create(person('x@example.test', 'X', { emails: work('not an address') }))).body,
    (await patch(noor, { op: 'remove' })).body,
    (await patch(noor, { op: 'add', path: 'title', value: 'Lead' }, { op: 'add', path: 'active', value: 'perhaps' }))
      .body,
  ];
  expect(errors.map(({ status, scimType }) => `${status} ${scimType}`)).toEqual(
    ['invalidFilter', 'invalidFilter', 'invalidValue', 'invalidValue', 'noTarget', 'invalidValue'].map(
      (type) => `400 ${type}`,
    ),
  );
  expect((await patch(noor, { op: 'add', path: '__proto__.polluted', value: 1 })).status).toBe(400);
  expect((await stored(noor)).title).toBe('');
  expect((await send('GET', 'ServiceProviderConfig')).body.patch).toEqual({ supported: true });
  expect((await send('GET', 'ResourceTypes/User')).body.endpoint).toBe('/Users');
  expect((await send('GET', 'Schemas')).body.Resources.map(({ id }) => id)).toEqual([USER, ENTERPRISE]);
});

test("SCIM takes on someone who is here, but never hands over another's account", async () => {
  const { server, maya, send, create, patch, find, stored } = await setting();
  const [ana, otto] = [await server.person('Ana Ribeiro'), await server.person('Otto Walker', { employeeId: '9' })];
  const [hal, con] = [
    await server.person('Hal Desk', { roles: ['helpdesk'] }),
    await server.person('Con Tractor', { isExternal: true }),
  ];
  expect((await create(person(ana.email, 'Ana Ribeiro'))).body.id).toBe(ana.id);
  await patch(ana, { op: 'replace', path: 'active', value: false });
  expect((await ana.attempt(authRoutes.me)).body.code).toBe('disabled');

  expect((await find(`userName eq "${otto.email}"`)).Resources).toMatchObject([{ id: otto.id }]);
  const refused = [
    await create(person(otto.email, 'Constance Riley')),
    await patch(otto, { op: 'replace', path: 'displayName', value: 'Constance Riley' }),
    await patch(otto, { op: 'replace', path: 'employeeNumber', value: '10' }),
    await patch(hal, { op: 'replace', path: 'emails[type eq "work"].value', value: 'mine@example.test' }),
    await create(person(maya.email, 'Maya Okafor')),
    await create(person(con.email, 'Con Tractor')),
    await send('DELETE', `Users/${maya.id}`),
    await send('GET', `Users/${con.id}`),
  ];
  expect(refused.map(({ status }) => status)).toEqual([409, 409, 409, 409, 409, 409, 404, 404]);
  expect([(await stored(otto)).name, (await stored(hal)).email]).toEqual(['Otto Walker', hal.email]);
  expect((await patch(hal, { op: 'add', path: 'externalId', value: 'chosen' })).body.externalId).toBeUndefined();
  expect((await maya.call(directoryRoutes.search, { query: { q: 'con' } })).total).toBe(1);
});

test('single sign-on finds a person by the external id that SCIM gave', async () => {
  const { server, maya, create } = await setting();
  const provider = await startIdentityProvider(server.url, { 'subject-7': {} }, onTestFinished);
  await maya.call(ssoRoutes.save, { body: provider.settings });
  const noor = (await create(person('noor@example.test', 'Noor Aziz', { externalId: 'subject-7' }))).body;
  const { url, attempt } = await server.anonymous.call(ssoRoutes.start, { body: {} });
  const answer = new URLSearchParams((await visitProvider(url, { account: 'subject-7' })).split('#')[1]).get('sso');
  expect((await server.anonymous.call(ssoRoutes.finish, { body: { attempt, answer } })).user.id).toBe(noor.id);
});

test("Okta's read, change and PUT never gives a newcomer the account that had their address", async () => {
  const { server, maya, send, create, patch, find, stored } = await setting();
  const constance = { name: { givenName: 'Constance', familyName: 'Riley' }, externalId: 'okta-constance' };
  const put = async ({ id }, changes) =>
    (await send('PUT', `Users/${id}`, { ...(await send('GET', `Users/${id}`)).body, ...changes })).status;

  const otto = await server.person('Otto Walker', { employeeId: '9' });
  expect((await patch(otto, { op: 'replace', value: { active: true } })).status).toBe(200);
  expect([await put(otto, constance), await put(otto, { displayName: 'Constance Riley' })]).toEqual([409, 409]);
  expect(await put(otto, { name: { givenName: 'Otto', familyName: 'Walker' }, externalId: 'okta-otto' })).toBe(200);
  expect(await put(otto, constance)).toBe(409);
  expect(await put(otto, { name: { givenName: 'Otto', familyName: 'Berg' } })).toBe(200);
  await patch(otto, { op: 'replace', value: { active: false } });
  expect(await put(otto, { name: constance.name, active: true })).toBe(409);
  expect(await stored(otto)).toMatchObject({ name: 'Otto Berg', status: 'disabled' });

  await maya.call(accountAdminRoutes.update, { params: otto, body: { email: 'otto.left@example.test' } });
  expect((await find(`userName eq "${otto.email}"`)).totalResults).toBe(0);
  const made = await create({ ...constance, userName: otto.email });
  expect([made.status, made.body.id === otto.id]).toEqual([201, false]);
});

test("Entra's published changes to several attributes apply, with and without its compliance flag", async () => {
  const { create, patch, find, stored } = await setting();
  const boss = (await create(person('iris@example.test', 'Iris Cole'))).body;
  const tove = (await create(person('tove', 'Tove Berg', { externalId: 'one', emails: work('tove@example.test') })))
    .body;
  const replace = (values) => Object.entries(values).map(([path, value]) => ({ op: 'Replace', path, value }));
  const values = (family, number) => ({
    displayName: `Tove ${family}`,
    'name.givenName': 'Tove',
    'name.familyName': family,
    [`${ENTERPRISE}:employeeNumber`]: number,
  });
  const address = { 'emails[type eq "work"].value': 'tove.lind@example.test' };
  const answers = [
    await patch(tove, ...replace({ ...values('Lind', '1'), ...address, externalId: 'two' })),
    await patch(tove, { op: 'replace', value: values('Dahl', '2') }),
    await patch(tove, ...replace({ userName: 'tove.dahl@example.test' })),
    await patch(tove, { op: 'Add', path: 'nickName', value: 'Tovs' }),
    await patch(tove, ...replace({ 'phoneNumbers[type eq "mobile"].value': '0100' })),
    await patch(tove, { op: 'Remove', path: 'addresses[type eq "work"].postalCode' }),
    await patch(tove, { op: 'Add', path: 'roles[primary eq "True"].value', value: 'directoryAdmin' }),
    await patch(tove, { op: 'Add', path: 'manager', value: [{ $ref: boss.meta.location, value: boss.id }] }),
  ];
  expect(answers.map(({ status, body }) => body.detail ?? status)).toEqual(answers.map(() => 200));
  expect(await stored(tove)).toMatchObject({ name: 'Tove Dahl', employeeId: '2', roles: '[]' });
  expect((await find(`id eq "${tove.id}" and manager eq "${boss.id}"`)).totalResults).toBe(1);
});

test('a leaver is disabled even if the rest of the change is refused', async () => {
  const { create, patch, stored } = await setting();
  await create(person('iris@example.test', 'Iris Cole', { externalId: 'taken' }));
  const refused = [{ externalId: 'taken' }, { 'emails[type eq "work"].value': 'not an address' }];
  for (const [at, value] of refused.entries()) {
    const leaver = (await create(person(`leaver${at}@example.test`, 'Lee Ver'))).body;
    expect((await patch(leaver, { op: 'replace', value })).status).toBeGreaterThanOrEqual(400);
    await patch(leaver, { op: 'replace', value: { ...value, active: false } });
    expect((await stored(leaver)).status).toBe('disabled');
  }
});

test("no token changes a lead's address, username, employee ID or link", async () => {
  const { server, maya, create, patch, stored } = await setting();
  const site = await maya.call(siteAdminRoutes.create, { body: { name: 'Leeds Depot' } });
  const ana = (await create(person('ana@example.test', 'Ana Ribeiro', { [ENTERPRISE]: { employeeNumber: 'A1' } })))
    .body;
  await maya.call(siteAdminRoutes.update, { params: site, body: { leadIds: [ana.id] } });
  const before = await stored(ana);
  const changes = [
    { 'emails[type eq "work"].value': 'mine@example.test' },
    { userName: 'mine' },
    { employeeNumber: 'B2' },
    { externalId: 'mine' },
  ];
  for (const value of changes) expect((await patch(ana, { op: 'replace', value })).body.externalId).toBeUndefined();
  const feed = server.withToken((await issueToken(maya, ['staffImport'])).token);
  for (const content of ['Employee ID,Email\nA1,mine@example.test', 'Employee ID,Username\nA1,mine'])
    await feed.call(directoryRoutes.importStaff, { file: { name: 'staff.csv', content } });
  expect(await stored(ana)).toEqual(before);
});
