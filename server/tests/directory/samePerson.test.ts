import { auditRoutes, authRoutes, consoleRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { applyStaffRecord, saveSites } from '../../src/directory';
import { isSameName } from '../../src/directory/names';
import { withAdmin } from './support';

test.each([
  ['Zoë Müller', 'ZOE MULLER', true],
  ['Ana Ribeiro', 'Ribeiro Ana', true],
  ['Ribeiro, Ana Maria', 'Ana Ribeiro', true],
  ['John A. Smith', 'John Andrew Smith', true],
  ["Seán O'Brien", 'Sean OBrien', true],
  ['田中 太郎', '田中太郎', true],
  ['John Andrew Smith', 'John Brian Smith', false],
  ['John Smith', 'John Smith Jr', false],
  ['J. Smith', 'John Smith', false],
  ['Ana', 'Ana Ribeiro', false],
  ['Ana Ribeiro', 'Ana Costa', false],
  ['?', '!', false],
])('%s and %s are the same name: %s', (a, b, isSame) => {
  expect([isSameName(a, b), isSameName(b, a)]).toEqual([isSame, isSame]);
});

const decide = (maya, decision, reviews) =>
  maya.call(consoleRoutes.settleReviews, {
    body: { reviews: reviews.map((it) => ({ ...it, decision, userId: it.holder.id, email: it.holder.email })) },
  });

test("another name at someone's address goes to review, and in a whole list they are absent", async () => {
  const { server, load, preview, stored } = await withAdmin();
  const otto = await server.person('Otto Walker');
  await otto.token();
  const lines = [`${otto.email},Otto Walker`, `${otto.email},Constance Riley`];
  for (const both of [lines, lines.toReversed()]) {
    expect(await preview(['email,name', ...both], { wholeList: true })).toMatchObject({
      ...{ unchanged: 1, absent: 0 },
      ...{ reviews: [], problems: [{ line: both.indexOf(lines[1]) + 2 }] },
    });
  }
  const file = ['email,name', lines[1]];
  expect((await preview(file)).reviews).toMatchObject([{ line: 2, name: 'Constance Riley', holder: { id: otto.id } }]);
  expect(await load(file, { wholeList: true, confirmAbsent: 1 })).toMatchObject({ created: 0, updated: 0, absent: 1 });
  expect(await stored(otto.email)).toMatchObject({ name: 'Otto Walker', status: 'disabled' });
  expect((await otto.attempt(authRoutes.me)).status).toBe(403);
});

test('many reviews are settled at once, and the audit log keeps the former name', async () => {
  const { maya, load, preview, stored } = await withAdmin();
  const file = (...names) => ['email,name', ...names.map((name, at) => `p${at}@example.test,${name}`)];
  await load(file('Ana Ribeiro', 'Bea Lind', 'Cy Old', 'Di Old'));
  const renamed = file('Ana Costa', 'Bea Berg', 'Eve New', 'Flo New');
  const { reviews } = await preview(renamed);
  expect(await decide(maya, 'samePerson', reviews.slice(0, 2))).toEqual({ changed: 2, skipped: [] });
  for (const changed of [2, 0])
    expect(await decide(maya, 'newPerson', reviews.slice(2))).toEqual({ changed, skipped: [] });
  expect((await decide(maya, 'samePerson', reviews.slice(3))).skipped).toMatchObject([{ name: 'Di Old' }]);
  expect(await load(renamed)).toEqual({ created: 2, updated: 0, unchanged: 2, problems: [] });
  expect((await stored('p0@example.test')).id).toBe(reviews[0].holder.id);
  await load(file('Ana Maria Costa'));
  const trail = await maya.all(auditRoutes.list, { query: { personId: reviews[0].holder.id } });
  expect(trail.map(({ details }) => details.formerName)).toEqual(['Ana Costa', 'Ana Ribeiro']);
});

test('an ID matches without its leading zeros; between twins the exact one wins, and another goes to review', async () => {
  const { server, maya, load, preview, stored } = await withAdmin();
  const ana = await server.person('Ana Ribeiro', { employeeId: '00777' });
  const header = 'employee id,email,name';
  expect(await load([header, '777,new@example.test,Ana Ribeiro', '0777,b@example.test,Bo'])).toMatchObject({
    ...{ created: 0, updated: 1 },
    problems: [{ line: 3, message: 'The employee ID 0777 is already on line 2.' }],
  });
  expect(await stored('new@example.test')).toMatchObject({ id: ana.id, employeeId: '00777' });

  const twin = await server.person('Cy Twin', { employeeId: '777' });
  expect(await load([header, '777,,Cy Twin', '00777,,Ana Ribeiro'])).toMatchObject({ unchanged: 2, problems: [] });
  const unsure = [header, '0777,,Cy Twin'];
  const { reviews, absent } = await preview(unsure, { wholeList: true });
  expect([absent, reviews.map(({ holdsAddress }) => holdsAddress)]).toEqual([0, [false, false]]);
  await decide(
    maya,
    'samePerson',
    reviews.filter(({ holder }) => holder.id === twin.id),
  );
  expect(await load(unsure)).toMatchObject({ unchanged: 1, problems: [] });
});

test("a username never decides who someone is, and is never another person's", async () => {
  const { maya, load, search } = await withAdmin();
  const header = 'employee id,username,name,email';
  await load([header, '1,ana,Ana Ribeiro']);
  const report = await load([header, '2,ANA,Ann Other', `3,${maya.email},Cy Three`, ',solo,No Id', 'ana,,Di Four']);
  expect(report).toMatchObject({
    created: 2,
    notes: [{ line: 2 }, { line: 3 }],
    problems: [
      { line: 4, message: 'An e-mail address or an employee ID is needed.' },
      { line: 5, message: expect.stringMatching(/someone else's username/) },
    ],
  });
  expect((await search({})).items.map(({ username }) => username)).toEqual(['ana', '2', '3', null]);
  expect((await search({ q: '03' })).items).toMatchObject([{ name: 'Cy Three' }]);
});

test("a list cannot change a lead's address, username or employee ID", async () => {
  const { server, load, stored } = await withAdmin();
  const lead = await server.person('Iris Lund', { employeeId: '101' });
  const bare = await server.person('Dee Okoro', { roles: ['announcer'] });
  await server.ctx.write(async (tx) => {
    const [site] = (await saveSites(tx, [{ name: 'Leeds' }])).values();
    await tx.db.insertInto('siteLeads').values({ siteId: site.id, userId: lead.id }).execute();
  });
  expect((await load(['employee id,email', '101,other@example.test'])).problems[0].message).toMatch(/is a lead/);
  expect(await load(['employee id,username', '101,other'])).toMatchObject({ unchanged: 1, notes: [{ line: 2 }] });
  const from = { source: 'scim', actor: { kind: 'token', id: crypto.randomUUID(), name: 'Entra' } };
  const record = { email: bare.email, username: 'dee', employeeId: '105', title: 'Manager' };
  expect(await server.ctx.write((tx) => applyStaffRecord(tx, record, from))).toMatchObject({
    notes: { length: 2 },
    user: { id: bare.id, title: 'Manager', username: null, employeeId: null },
  });
  expect(await stored(lead.email)).toMatchObject({ username: '101' });
});

test('someone with only a username is not absent from a whole list that has their line', async () => {
  const { maya, add, preview } = await withAdmin();
  await add({ name: 'Cal Brandt', username: 'cal' });
  const exported = await maya.call(consoleRoutes.exportPeople);
  expect(await preview(exported, { wholeList: true })).toMatchObject({ absent: 0, problems: [{ line: 2 }] });
});
