// Each test is named after the section of RFC 7644 that it holds the service to.
import { expect, test } from 'vitest';
import { testServer } from '../support/testServer';
import { ENTERPRISE, scimClient, USER } from './support';

const WORK = { type: 'work', value: 'noor@example.test', primary: true };
const HOME = { type: 'home', value: 'noor@home.test' };
const YARD = { type: 'work', locality: 'Leeds', postalCode: 'LS1', primary: true };

async function setting() {
  const server = await testServer();
  const scim = await scimClient(server, await server.admin());
  const { body: noor } = await scim.create({
    id: 'chosen-by-the-client',
    userName: 'noor@example.test',
    name: { givenName: 'Noor', middleName: '', familyName: 'Aziz' },
    title: 'Picker',
    emails: [WORK],
    addresses: [YARD],
    [ENTERPRISE]: { department: 'Yard', costCenter: '41' },
  });
  const changed = async (...operations) => (await scim.patch(noor, ...operations)).body;
  return { server, noor, changed, ...scim };
}
const refusal = ({ status, scimType }) => `${status} ${scimType}`;

test('3.3, 3.5.1 and 3.6: creating, replacing and deleting', async () => {
  const { noor, send, create, changed, find } = await setting();
  expect(noor.id).not.toBe('chosen-by-the-client');
  const refused = [
    await create({ userName: 'NOOR@example.test', displayName: 'Noor Aziz' }),
    await create({ userName: 'kai', displayName: 'Kai Novak' }),
    await create({ userName: 'kai@example.test' }),
    await send('PUT', `Users/${noor.id}`, { displayName: 'Noor Aziz' }),
  ];
  expect(refused.map(({ body }) => refusal(body))).toEqual(['409 uniqueness', ...Array(3).fill('400 invalidValue')]);
  expect((await send('PUT', 'Users/unknown', noor)).status).toBe(404);
  const { body } = await send('PUT', `Users/${noor.id}`, { ...noor, id: 'ignored', title: null, addresses: [] });
  expect([body.id, body.title, body.addresses]).toEqual([noor.id, undefined, []]);

  await send('DELETE', `Users/${noor.id}`);
  expect((await send('DELETE', `Users/${noor.id}`)).status).toBe(404);
  expect((await changed({ op: 'add', path: 'title', value: 'Lead' })).status).toBe('404');
  expect((await find('userName pr')).totalResults).toBe(0);
});

test('3.4.2.2: filters', async () => {
  const { create, find } = await setting();
  await create({ userName: 'kai@example.test', displayName: 'Kai O"Malley', active: false });
  const totals = {
    'USERNAME Eq "Noor@example.test"': 1,
    [`${USER}:userName sw "K"`]: 1,
    [`${ENTERPRISE}:department ne "Yard"`]: 1,
    'userName ew "@example.test"': 2,
    'userName gt "l" and userName le "noor@example.test"': 1,
    'displayName eq "Kai O\\"Malley"': 1,
    'title pr': 1,
    'title eq null': 1,
    'externalId ne null': 0,
    'title pr or active eq false and userName sw "x"': 1,
    '(title pr or active eq false) and not (userName sw "n")': 1,
    'emails[type eq "work" and value co "NOOR@"]': 1,
  };
  for (const [filter, total] of Object.entries(totals)) expect((await find(filter)).totalResults, filter).toBe(total);
  for (const filter of ['active gt true', 'userName regex "n.*"', 'title gt null', '(title pr'])
    expect(refusal(await find(filter)), filter).toBe('400 invalidFilter');
});

test('3.4.2.4 and 3.9: pages, and chosen attributes', async () => {
  const { noor, send } = await setting();
  const list = async (query) => (await send('GET', `Users?${query}`)).body;
  expect(await list('startIndex=-3&unknown=1')).toMatchObject({ startIndex: 1, itemsPerPage: 1 });
  for (const query of ['count=-1', 'startIndex=2'])
    expect(await list(query)).toMatchObject({ totalResults: 1, Resources: [] });

  const read = async (query) => (await send('GET', `Users/${noor.id}?${query}`)).body;
  expect(await read(`attributes=${USER}:name.GIVENNAME,emails.value,${ENTERPRISE}:department`)).toEqual({
    schemas: [USER, ENTERPRISE],
    id: noor.id,
    name: { givenName: 'Noor' },
    emails: [{ value: WORK.value }],
    [ENTERPRISE]: { department: 'Yard' },
  });
  const { title, [ENTERPRISE]: enterprise, ...rest } = noor;
  expect(await read(`excludedAttributes=id,title,name.middleName,${ENTERPRISE}`)).toEqual({
    ...rest,
    schemas: [USER],
    name: { givenName: 'Noor', familyName: 'Aziz' },
  });
});

test('3.5.2: adding, replacing and removing', async () => {
  const { changed } = await setting();
  const addHome = { op: 'add', value: { emails: [HOME], nickname: 'Nunu' } };
  expect(await changed(addHome, addHome)).toMatchObject({ emails: [WORK, HOME], nickname: 'Nunu' });
  expect((await changed({ op: 'replace', path: 'emails[type eq "home"].primary', value: true })).emails).toEqual([
    { ...WORK, primary: false },
    { ...HOME, primary: true },
  ]);
  expect((await changed({ op: 'replace', path: 'emails', value: [HOME, WORK] })).emails).toEqual([HOME, WORK]);
  const removeHome = { op: 'remove', path: 'emails[type eq "home" and value ew "home.test"]' };
  expect((await changed(removeHome)).emails).toEqual([WORK]);

  expect((await changed({ op: 'replace', path: 'name', value: { familyName: 'Haddad' } })).name).toMatchObject({
    givenName: 'Noor',
    familyName: 'Haddad',
  });
  const office = { type: 'work', locality: 'York' };
  expect((await changed({ op: 'replace', path: 'addresses[type eq "work"]', value: office })).addresses).toMatchObject([
    office,
  ]);
  const lowerCase = { op: 'replace', path: `${ENTERPRISE}:department`.toLowerCase(), value: 'Bay' };
  expect((await changed(lowerCase))[ENTERPRISE]).toEqual({ department: 'Bay', costCenter: '41' });
  expect((await changed({ op: 'replace', path: `${USER}:title`.toUpperCase(), value: 'Lead' })).title).toBe('Lead');
  expect(await changed({ op: 'remove', path: 'addresses' })).not.toHaveProperty('addresses');
});

test('3.5.2 and 3.12: a change that fails anywhere changes nothing, and every error has the same form', async () => {
  const { server, noor, changed, send } = await setting();
  const refused = [
    ['400 mutability', { op: 'remove', path: 'userName' }],
    ['400 noTarget', { op: 'replace', path: 'emails[value ew "nowhere.test"].type', value: 'home' }],
    ['400 invalidValue', { op: 'add', path: 'nickName' }],
    ['400 invalidValue', { op: 'move', path: 'title', value: 'x' }],
  ];
  for (const [answer, operation] of refused)
    expect(refusal(await changed({ op: 'replace', path: 'title', value: 'Lead' }, operation)), operation.path).toBe(
      answer,
    );
  expect((await send('GET', `Users/${noor.id}`)).body).toEqual(noor);

  const anonymous = await fetch(`${server.url}/scim/v2/Users`);
  expect([anonymous.status, await anonymous.json()]).toMatchObject([
    401,
    { schemas: ['urn:ietf:params:scim:api:messages:2.0:Error'], status: '401' },
  ]);
});
