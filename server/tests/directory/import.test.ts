import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountAdminRoutes, authRoutes, consoleRoutes, DAY, HOUR, MINUTE } from '@muster/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../../src/context';
import { applyStaffChanges, countPeople, planStaff, updatePerson } from '../../src/directory';
import { IMPORT_PACE } from '../../src/directory/import/queue';
import { SYSTEM } from '../../src/platform';
import { readConfig } from '../../src/platform/config';
import { muster } from '../support/cli';
import { end } from '../support/processes';
import { scratchFolder } from '../support/testServer';
import { withAdmin } from './support';

const twoBatches = ({ ctx }) => IMPORT_PACE[ctx.store.engine].batchWeight + 5;
const manyPeople = (count) => [
  'email,name',
  ...Array.from({ length: count }, (_, at) => `p${at}@example.test,Person ${at}`),
];

test('bad lines are named, the rest loads, and a repeat changes nothing', async () => {
  const { load, stored } = await withAdmin();
  const file = [
    'First name;Surname;E-Mail;Status;Roles;Password',
    'Ana;Ribeiro;ana@example.test;;directoryAdmin;lantern orbit pickle meadow',
    'Ann;Other;ANA@example.test',
    'No;Address;nowhere',
    ';;nameless@example.test',
    'Odd;Status;odd@example.test;maybe',
  ];
  const problems = [/ana@example.test is already on line 2/, /E-mail "nowhere"/, /name is empty/, /Status "maybe"/].map(
    (cause, at) => ({ line: at + 3, message: expect.stringMatching(cause) }),
  );
  expect(await load(file, { dryRun: true })).toEqual({ created: 1, updated: 0, unchanged: 0, problems });
  expect(await stored('ana@example.test')).toBeUndefined();
  expect(await load(file)).toEqual({ created: 1, updated: 0, unchanged: 0, problems });
  expect(await load(file)).toEqual({ created: 0, updated: 0, unchanged: 1, problems });
  expect(await stored('ana@example.test')).toMatchObject({ name: 'Ana Ribeiro', roles: '[]' });
});

test('a missing column leaves its field, an empty cell clears it, and the person hears at once', async () => {
  const { server, load, preview } = await withAdmin();
  const ana = await server.person('Ana Ribeiro', { title: 'Lead', department: 'Operations' });
  const socket = await ana.connect();
  const file = ['email,department', `${ana.email},`];
  expect((await preview(file)).lines.updated).toMatchObject([{ line: 2, notes: ['Department: Operations → none'] }]);
  await load(file);
  const changed = { name: 'Ana Ribeiro', title: 'Lead', department: '' };
  await expect.poll(() => socket.records('me:update')).toMatchObject([changed]);
});

test('an employee id keeps the account through a new address, which frees the old one in any order', async () => {
  const { load, stored } = await withAdmin();
  await load(['id,employee id,email,name', ',007,a@example.test,Ana', ',008,b@example.test,Bo']);
  const [ana, bo] = [await stored('a@example.test'), await stored('b@example.test')];
  const file = ['employee id,email,name', '009,a@example.test,Al', '007,b@example.test,Ana', '008,c@example.test,Bo'];
  expect(await load(file)).toEqual({ created: 1, updated: 2, unchanged: 0, problems: [] });
  expect([(await stored('b@example.test')).id, (await stored('c@example.test')).id]).toEqual([ana.id, bo.id]);
  expect(await load(file.map((line) => line.replace(/^00/, '')))).toMatchObject({ unchanged: 3, problems: [] });
});

test.each([0, 50])('lines find their accounts among %i other people', async (others) => {
  const { load, preview } = await withAdmin();
  const header = 'email,name,employee id';
  await load([
    header,
    'ana@example.test,Ana,1',
    'wei@example.test,Wei,2',
    'sam@example.test,Sam,3',
    ...manyPeople(others).slice(1),
  ]);
  const lines = [
    'costa@example.test,Ana,1',
    'wei@example.test,Wei,',
    'sam@example.test,Sam,4',
    'new@example.test,New,5',
  ];
  expect(await preview([header, ...lines])).toMatchObject({
    updated: 1,
    unchanged: 1,
    reviews: [{ line: 4 }],
    created: 1,
  });
});

test("an import undoes its own disabling, and never an admin's", async () => {
  const { maya, load, stored } = await withAdmin();
  const file = (status) => ['email,name,status', `a@example.test,Ana,${status}`, `b@example.test,Bo,${status}`];
  await load(file('active'));
  await maya.call(accountAdminRoutes.update, { params: await stored('a@example.test'), body: { status: 'disabled' } });
  expect(await load(file('terminated'))).toMatchObject({ updated: 1, unchanged: 1 });
  expect(await load(file('active'))).toMatchObject({ updated: 1, unchanged: 1 });
  expect([(await stored('a@example.test')).status, (await stored('b@example.test')).status]).toEqual([
    'disabled',
    'active',
  ]);
});

test("a leaver's reused address goes to review", async () => {
  const { server, load, preview, stored } = await withAdmin();
  const header = 'email,name,employee id,status';
  await load([header, 'a@example.test,Ana Old,,left', 'b@example.test,Bo Same,1,left', 'c@example.test,Cy Same,,left']);
  await server.advance(31 * DAY);
  const file = [
    header,
    'a@example.test,Ana New,,active',
    'b@example.test,Bo Same,2,active',
    'c@example.test,Cy Same,,active',
  ];
  expect((await preview(file)).reviews.map(({ holder }) => holder.name)).toEqual(['Ana Old', 'Bo Same', 'Cy Same']);
  expect(await load(file)).toMatchObject({ created: 0, updated: 0, problems: { length: 3 } });
  expect(await stored('a@example.test')).toMatchObject({ name: 'Ana Old', status: 'disabled' });
});

test('the whole list disables absent staff once their number is confirmed', async () => {
  const { server, maya, load, attempt, stored } = await withAdmin();
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.admin('Wei Chen')];
  const [sam, tomas] = [await server.person('Sam Idowu', { isExternal: true }), await server.person('Tomas Lind')];
  await wei.token();
  const file = ['email,name', `${ana.email},Ana Ribeiro`, `${tomas.email},`, 'new@example.test,New Joiner'];
  expect((await attempt(file, { wholeList: true, confirmAbsent: 2 })).body.code).toBe('confirmAbsent');
  expect((await attempt([...file, 'a,b,c'], { wholeList: true, confirmAbsent: 1 })).body.message).toMatch(/^Line 5/);
  expect(await stored('new@example.test')).toBeUndefined();
  expect(await load(file, { wholeList: true, confirmAbsent: 1 })).toMatchObject({ created: 1, absent: 1 });
  const statuses = await Promise.all(
    [maya, ana, sam, tomas, wei].map(async (it) => (await it.attempt(authRoutes.me)).status),
  );
  expect(statuses).toEqual([200, 200, 200, 200, 403]);
  expect(await load([...file, `${wei.email},Wei Chen`], { wholeList: true })).toMatchObject({ updated: 1, absent: 0 });
});

test('a plan that an admin has overtaken leaves their change as it is', async () => {
  const { server, load, stored } = await withAdmin();
  await load(['email,name,status', 'a@example.test,Ana,disabled']);
  const from = { source: 'import', actor: SYSTEM };
  const entries = [
    { email: 'a@example.test', status: 'active' },
    { email: 'b@example.test', name: 'Bo' },
  ];
  const { changes } = await planStaff(server.ctx, entries, {
    ...from,
    trustsAddress: true,
    placeOf: String,
  });
  const ana = await stored('a@example.test');
  await server.ctx.write((tx) => updatePerson(tx, ana, { status: 'disabled' }));
  await server.person('Bo First', { email: 'b@example.test' });
  await server.ctx.write((tx) => applyStaffChanges(tx, changes, from));
  expect([changes.length, (await stored(ana.email)).status, (await stored('b@example.test')).name]).toEqual([
    2,
    'disabled',
    'Bo First',
  ]);
});

/** Makes the store refuse one address, as a full disk or a lost connection would refuse any write. */
async function breakStoreFor({ ctx }, email) {
  const [rule, undo] =
    ctx.store.engine === 'sqlite'
      ? [
          `create trigger broken before insert on users when new.email = '${email}' begin select raise(abort, 'no'); end`,
          'drop trigger broken',
        ]
      : [
          `alter table users add constraint broken check (email != '${email}')`,
          'alter table users drop constraint broken',
        ];
  const run = (statement) => ctx.write((tx) => sql.raw(statement).execute(tx.db));
  await run(rule);
  return () => run(undo);
}

test('a failure up to the first batch loads nobody', async () => {
  const { server, maya, attempt, search } = await withAdmin({ env: { MUSTER_LOG_LEVEL: 'silent' } });
  const mend = await breakStoreFor(server, 'p0@example.test');
  expect((await attempt(manyPeople(twoBatches(server)))).status).toBe(500);
  await mend();
  await server.restart(DAY);
  await server.advance();
  expect((await search({ q: 'person' })).total).toBe(0);
  expect((await maya.call(consoleRoutes.overview)).lastImport).toBeNull();
});

test('a later batch that fails is reported, and tried again for as long as it takes', async () => {
  const { server, maya, attempt, search } = await withAdmin({ env: { MUSTER_LOG_LEVEL: 'silent' } });
  const isComplete = async () => (await maya.call(consoleRoutes.overview)).lastImport.isComplete;
  const mend = await breakStoreFor(server, `p${twoBatches(server) - 1}@example.test`);
  expect((await attempt(manyPeople(twoBatches(server)))).body.code).toBe('importIncomplete');
  expect((await attempt(manyPeople(1), { dryRun: true })).body.code).toBe('importIncomplete');
  for (let failures = 0; failures < 15; failures++) await server.advance(HOUR);
  expect(await isComplete()).toBe(false);
  await mend();
  await server.advance(MINUTE);
  expect([await isComplete(), (await search({ q: 'person' })).total]).toEqual([true, twoBatches(server)]);
});

test('an import that is killed halfway is complete before the server serves again', async () => {
  const { server, search } = await withAdmin();
  const path = join(scratchFolder(), 'staff.csv');
  writeFileSync(path, manyPeople(4000).join('\n'));
  await server.stop();
  const ctx = await openContext(readConfig(server.settings));
  onTestFinished(() => ctx.store.close());
  const loaded = async () => (await countPeople(ctx, {})) - 1;
  const env = { PATH: process.env.PATH, ...server.settings };
  const command = spawn(process.execPath, ['dist/server/muster.js', 'import', path], { env, stdio: 'inherit' });
  onTestFinished(() => end(command));
  await expect.poll(loaded, { interval: 1, timeout: 50_000 }).toBeGreaterThan(0);
  await end(command);
  await server.restart();
  expect((await search({ q: 'person' })).total).toBe(4000);
});

test('two imports at once create each person once, and the admin sees progress', async () => {
  const { server, maya, load } = await withAdmin();
  const socket = await maya.connect();
  const reports = await Promise.all([load(manyPeople(twoBatches(server))), load(manyPeople(twoBatches(server)))]);
  expect(reports.map(({ created }) => created).sort()).toEqual([0, twoBatches(server)]);
  await expect.poll(() => socket.records('import:progress')[0]).toEqual({ done: 2, total: 2 });
});

test('the command line imports beside a running server, and cannot disable the last admin', async () => {
  const { server, maya, search } = await withAdmin();
  const path = join(scratchFolder(), 'staff.csv');
  writeFileSync(path, `email,name,status\n${maya.email},${maya.name},disabled\nana@example.test,Ana Ribeiro,active`);
  const { stdout } = await muster(['import', path, '--json'], server.settings);
  expect(JSON.parse(stdout)).toEqual({ created: 1, updated: 0, unchanged: 1, problems: [] });
  expect((await search({})).total).toBe(2);
});
