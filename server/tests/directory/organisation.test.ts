import { consoleRoutes, DAY, HOUR, MAX_SITES } from '@muster/contract';
import { expect, test } from 'vitest';
import { importStaff } from '../../src/directory';
import { statusNamedBy, wordOf } from '../../src/directory/import/staffWords';
import { SYSTEM } from '../../src/platform';
import { withAdmin } from './support';

async function withPeople(options) {
  const tools = await withAdmin(options);
  /** One field of everyone but the admin, by first name. A manager is given by first name too. */
  async function each(field) {
    const people = await tools.maya.all(consoleRoutes.people);
    const first = (person) => person?.name.split(' ')[0] ?? null;
    const others = people.filter(({ id }) => id !== tools.maya.id);
    return Object.fromEntries(others.map((it) => [first(it), field === 'manager' ? first(it.manager) : it[field]]));
  }
  return { ...tools, each };
}

test('an HR export in which most have no address gives people, sites and managers, and repeats as nothing', async () => {
  const { maya, load, preview, each } = await withPeople();
  const file = [
    'Staff Number,Forename,Surname,Work Email,Region,Work Location,Time Zone,Supervisor ID,Worker Status,Termination Date',
    '0042,Kai,Novak,,West,Cork Yard,europe/dublin,7,Leave of Absence,',
    '0007,Lea,Marsh,lea@example.test,West,corkyard ,Europe/Dublin,,Active,9999-12-31',
    '0043,Noor,Aziz,,East,Shop 01,(GMT-05:00) America/New_York,0007,Active,N/A',
    '0044,Ola,Berg,,East,Shop 01,America/New_York,43,Voluntarily Terminated,2020-06-30',
    '0045,Pat,Gone,,East,Old Mill,,,Retired,2019-01-31',
  ];
  expect((await preview(file)).sites).toEqual([
    { name: 'Cork Yard', isNew: true, notes: ['West', 'Europe/Dublin'] },
    { name: 'Shop 01', isNew: true, notes: ['East', 'America/New_York'] },
  ]);
  expect(await load(file)).toEqual({ created: 5, updated: 0, unchanged: 0, problems: [] });
  expect(await each('siteName')).toEqual({
    Kai: 'Cork Yard',
    Lea: 'Cork Yard',
    Noor: 'Shop 01',
    Ola: 'Shop 01',
    Pat: null,
  });
  expect(await each('manager')).toEqual({ Kai: 'Lea', Lea: null, Noor: 'Lea', Ola: 'Noor', Pat: null });
  expect(await each('status')).toMatchObject({ Kai: 'active', Lea: 'active', Ola: 'disabled' });
  expect(await each('username')).toMatchObject({ Kai: '0042' });
  for (const again of [file, await maya.call(consoleRoutes.exportPeople)]) {
    expect(await preview(again)).toMatchObject({ created: 0, updated: 0, problems: [], sites: [] });
  }
});

test('the preview lists who moves and what changes at a site; an empty cell and one odd line change nothing', async () => {
  const { load, preview, each } = await withPeople();
  const header = 'employee id,name,site,region,time zone';
  await load([header, '1,Ana,Leeds,North,Europe/London', '2,Bo,York,North,', '3,Cy,York,North,', '4,Di,Hull,,']);
  const file = [
    header,
    '1,Ana,YORK,South,Europe/Paris',
    '2,Bo,York,East,EST',
    '3,Cy,York,east,Europe/Paris',
    '4,Di,,,',
  ];
  expect(await preview([...file, '5,Ed,Leeds,,EST'])).toMatchObject({
    moved: 1,
    lines: { moved: [{ line: 2, notes: ['Site: Leeds → York'] }] },
    sites: [{ name: 'York', isNew: false, notes: ['Region: North → East', 'Time zone: none → Europe/Paris'] }],
    notes: [{ line: 2 }, { line: 3 }, { line: 6, message: expect.stringMatching(/"EST" is unknown/) }],
  });
  await load(file);
  expect(await each('siteName')).toEqual({ Ana: 'York', Bo: 'York', Cy: 'York', Di: 'Hull' });
  expect((await preview(file)).sites).toEqual([]);
});

test('a column of room numbers is refused with the cause, and can be left unread', async () => {
  const { attempt } = await withAdmin();
  const file = [
    'employee id,name,Office',
    ...Array.from({ length: MAX_SITES + 1 }, (_, at) => `${at + 1},P,Room ${at}`),
  ];
  expect((await attempt(file, { dryRun: true })).body).toMatchObject({
    message: expect.stringMatching(/"Office".*5,001 new sites, such as "Room 0"/),
    layout: { columns: { site: 2 } },
  });
  expect((await attempt(file, { dryRun: true, columns: '{"site":null}' })).body.created).toBe(MAX_SITES + 1);
});

test.each([0, 60])('a manager is found in any form, in the file or among %i other people', async (others) => {
  const { load, each } = await withPeople();
  const forms = ['009', 'BOSS@example.test', 'TheBoss', 'boss, zoe', 'Zoë Boss (9)', 'CN=Boss\\, Zoë,OU=Staff,DC=x'];
  const header = 'employee id;name;manager;email;username;distinguishedName';
  const boss = '9;Zoë Boss;;boss@example.test;theboss;CN=Z1, OU=Staff,DC=x';
  const reports = (prefix, texts) => texts.map((text, at) => `${prefix}${at};${prefix}${at} Report;${text}`);
  const crowd = Array.from({ length: others }, (_, at) => `C${at};Crowd;9`);
  const first = await load([header, ...reports('A', [...forms, 'cn=z1,ou=staff,dc=x']), boss, ...crowd]);
  const second = await load([header, ...reports('B', forms)]);
  expect([first.notes, second.notes]).toEqual([undefined, undefined]);
  const { Zoë, ...rest } = await each('manager');
  expect([Zoë, new Set(Object.values(rest))]).toEqual([null, new Set(['Zoë'])]);
});

test('an unknown manager, a shared name and a loop are noted, and everyone still loads', async () => {
  const { load, each } = await withPeople();
  const header = 'employee id,name,manager';
  const file = [
    header,
    '1,Ana,2',
    '2,Bo,3',
    '3,Cy,1',
    '4,Di,4',
    '5,Ed,404',
    '6,Flo,Sam Lee',
    '7,Sam Lee,',
    '8,Sam Lee,',
  ];
  const notes = [/loop/, /loop/, /not in the directory/, /fits 2 people/].map((cause, at) => ({
    line: at + 4,
    message: expect.stringMatching(cause),
  }));
  expect(await load(file)).toMatchObject({ created: 8, problems: [], notes });
  expect(await load(file)).toMatchObject({ unchanged: 8, notes });
  expect(await load([header, '3,Cy,1'])).toMatchObject({ unchanged: 1, notes: [{ line: 2 }] });
  expect(await each('manager')).toEqual({ Ana: 'Bo', Bo: 'Cy', Cy: null, Di: null, Ed: null, Flo: null, Sam: null });
  expect(await load([header, '3,Cy,1', '1,Ana,'])).toMatchObject({ updated: 2 });
  expect(await each('manager')).toMatchObject({ Ana: null, Bo: 'Cy', Cy: 'Ana' });
});

test.each([
  ['active', ['Leave of Absence', 'Maternity Leave', 'Active - Resigned', 'Pending Termination', 'Future Start', 'L']],
  ['disabled', ['Voluntarily Terminated', 'Terminated for Cause', 'Leaver', 'Resigned', 'Deceased', 'Inactive']],
  [undefined, ['maybe', '']],
])('these words mean %s', (status, words) => {
  expect(words.map((word) => statusNamedBy(wordOf(word)))).toEqual(words.map(() => status));
});

test("a leaving date disables at the end of that day at the person's site, and a later list can undo it", async () => {
  const { server, load, attempt, each } = await withPeople({ startAt: '2030-03-04T12:00:00Z' });
  const file = (day) => ['employee id,name,site,time zone,leaving date', `1,Ana,Boston,America/New_York,${day}`];
  expect((await attempt(file('04/03/2030'))).body.code).toBe('ambiguousDates');
  await load(file('04/03/2030'), { dateOrder: 'dayFirst' });
  await server.advance(16 * HOUR);
  expect(await each('status')).toEqual({ Ana: 'active' });
  await server.advance(2 * HOUR);
  expect(await each('disabledBy')).toEqual({ Ana: 'import' });
  expect(await load(['employee id,status', '1,active'])).toMatchObject({ unchanged: 1 });
  expect(await load(file('soon'))).toMatchObject({ unchanged: 1, notes: [{ line: 2 }] });
  expect(await load(file(''))).toMatchObject({ updated: 1 });
  await server.advance(DAY);
  expect(await each('status')).toEqual({ Ana: 'active' });
  expect(await load(file('2030-01-31'))).toMatchObject({ updated: 1, disabledByStatus: 1 });
});

test('the preview names every leaver, and the report counts both kinds', async () => {
  const { maya, load, preview } = await withAdmin();
  const lines = Array.from({ length: 110 }, (_, at) => `${at + 1},Person,A`);
  await load(['employee id,name,status', ...lines]);
  const file = ['employee id,name,status', '1,Person,A', '2,Person,T', '3,Person,T'];
  expect((await preview(file, { wholeList: true })).lines).toMatchObject({
    absent: { length: 107 },
    disabledByStatus: { length: 2 },
  });
  await load(file, { wholeList: true, confirmAbsent: 107 });
  expect((await maya.call(consoleRoutes.overview)).lastImport).toMatchObject({ absent: 107, disabledByStatus: 2 });
});

test('a run that nobody watches is held if it would disable or move over a tenth', async () => {
  const { server, load } = await withAdmin();
  const file = (moving, size = 19) => [
    'employee id,name,site',
    ...Array.from({ length: size }, (_, at) => `${at + 1},Person,${at < moving ? 'York' : 'Leeds'}`),
  ];
  await load(file(0));
  const options = { actor: SYSTEM, dryRun: false, wholeList: true, holdsLargeChanges: true };
  const run = (lines) => importStaff(server.ctx, Buffer.from(lines.join('\n')), options);
  await expect(run(file(3))).rejects.toThrow(/move 3 of 20/);
  await expect(run(file(0, 16))).rejects.toThrow(/disable 3 of 20/);
  expect(await run(file(2, 17))).toMatchObject({ updated: 2, absent: 2 });
});
