import {
  accountAdminRoutes,
  authRoutes,
  DAY,
  directoryRoutes,
  HOUR,
  ldapRoutes,
  workCredentialRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { mailbox } from '../support/mailbox';
import { PASSWORD } from '../support/testServer';
import { crowd, dnOf, mailOf } from './support/openLdap';
import { withOpenLdap } from './support/organisation';

const ANA = { cn: 'Ana Ribeiro', employeeNumber: 'E1', ou: 'Finance' };
const BEN = { cn: 'Ben Tanaka', employeeNumber: 'E2', ou: 'Depot' };
const [ana, ben] = [mailOf(ANA.cn), mailOf(BEN.cn)];
const NOTHING = { joiners: 0, changes: 0, leavers: 0, problems: 0, moves: 0, stayDisabled: 0, notes: 0 };

test('a sync pages through more entries than one search may return, previews first, and repeats as nothing', async () => {
  const { ldap, preview, sync, login, stored } = await withOpenLdap(crowd(1250));
  const unpaged = ldap.asAdmin(async (client) => {
    await client.bind(ldap.settings.bindDn, ldap.settings.bindPassword);
    await client.search(ldap.settings.baseDn);
  });
  await expect(unpaged).rejects.toMatchObject({ code: 4 });
  expect(await preview()).toMatchObject({
    counts: { found: 1250, joiners: 1250 },
    entries: { joiners: { length: 200 } },
  });
  expect(await stored(mailOf('Worker 1249'))).toBeUndefined();
  expect(await sync()).toMatchObject({ outcome: 'done', counts: { joiners: 1250 } });
  expect((await login(mailOf('Worker 1249'))).status).toBe(200);
  expect((await sync()).counts).toEqual({ ...NOTHING, found: 1250, unchanged: 1250 });
});

test('a changed address is the same account, and a bad entry does not stop the rest', async () => {
  const { ldap, preview, sync, login, stored } = await withOpenLdap([ANA, BEN]);
  await sync();
  const { id } = await stored(ana);
  await ldap.change(dnOf(ANA.cn), { mail: 'Ana.Costa@example.test', cn: 'Ana Çosta', employeeNumber: 'E9', title: [] });
  await ldap.change(dnOf(BEN.cn), { mail: 'not an address' });
  await ldap.add({ cn: 'Copy Cat', mail: 'ana.costa@example.test' });
  const { entries, counts } = await preview();
  expect(counts).toMatchObject({ ...NOTHING, changes: 1, problems: 2 });
  expect(entries.changes[0].note).toContain(`E-mail: ${ana} → ana.costa@example.test`);
  expect(entries.problems.map(({ name }) => name)).toEqual(['Ben Tanaka', 'Copy Cat']);
  await sync();
  expect((await login('ana.costa@example.test')).body.user).toMatchObject({ id, name: 'Ana Çosta', title: '' });
  expect((await stored(ben)).status).toBe('active');
});

test("a leaver's sign-ins and sockets end; the sync undoes its own disabling but not an admin's", async () => {
  const { ldap, server, sync, login, stored, edit } = await withOpenLdap([ANA, BEN]);
  await sync();
  const session = server.withToken((await login(ana)).body.accessToken);
  const { socket } = await session.connect();
  await edit(ben, { status: 'disabled' });
  await ldap.change(dnOf(ANA.cn), { mail: [], employeeNumber: [] });
  expect((await sync()).counts).toMatchObject({ leavers: 1, stayDisabled: 1, unchanged: 0 });
  await expect.poll(() => socket.connected).toBe(false);
  expect((await session.attempt(authRoutes.me)).body.code).toBe('disabled');
  await ldap.change(dnOf(ANA.cn), { mail: ana });
  await sync();
  expect([(await stored(ana)).status, (await stored(ben)).status]).toEqual(['active', 'disabled']);
});

test('local admins, external users and staff outside the directory are untouched', async () => {
  const twins = [{ cn: 'Maya Okafor' }, { cn: 'Eve Partner', employeeNumber: 'X1' }];
  const { server, maya, sync, login } = await withOpenLdap([ANA, ...twins], { trustEmail: true });
  const locals = [maya, await server.person('Eve Partner', { isExternal: true, employeeId: 'X1' })];
  locals.push(await server.person('Lou Local'));
  expect((await sync()).counts).toMatchObject({ ...NOTHING, joiners: 1 });
  for (const { email } of locals) {
    expect((await login(email)).status).toBe(401);
    expect((await login(email, PASSWORD)).body.user).toMatchObject({ email, title: '' });
  }
});

test('linking by employee id erases the password and ends local resets; an address alone needs review', async () => {
  const { server, maya, preview, sync, login } = await withOpenLdap([ANA, BEN]);
  const imported = await server.person('Ana Old', { employeeId: 'E1' });
  const doubtful = await server.person(BEN.cn);
  await imported.call(authRoutes.me);
  expect((await sync()).counts).toMatchObject({ ...NOTHING, changes: 1, problems: 1 });
  expect((await login(ana)).body.user.id).toBe(imported.id);
  expect((await login(ana, PASSWORD)).status).toBe(401);
  expect((await imported.attempt(authRoutes.me)).status).toBe(401);
  expect(await server.ctx.db.selectFrom('passwords').selectAll().where('userId', '=', imported.id).execute()).toEqual(
    [],
  );
  expect((await maya.attempt(accountAdminRoutes.issueCredentials, { params: imported })).status).toBe(409);

  expect((await login(ben)).status).toBe(401);
  const { entryId, userId } = (await preview()).entries.problems[0].review;
  expect((await maya.attempt(ldapRoutes.link, { body: { entryId, userId: imported.id } })).status).toBe(204);
  expect((await maya.attempt(ldapRoutes.link, { body: { entryId, userId } })).status).toBe(409);
  await maya.call(workCredentialRoutes.unlink, { params: imported });
  await maya.call(ldapRoutes.link, { body: { entryId, userId } });
  expect((await login(ben)).body.user.id).toBe(doubtful.id);
  expect((await maya.call(workCredentialRoutes.links, { params: doubtful })).items).toMatchObject([
    { provider: 'ldap' },
  ]);
});

test.each([
  ['address', { cn: ANA.cn }],
  ['employee id', { ...ANA, mail: 'new@example.test' }],
])("a new entry with a leaver's %s does not inherit the account", async (_, newcomer) => {
  const { ldap, preview, sync, login, stored } = await withOpenLdap([ANA, BEN], { trustEmail: true });
  await sync();
  await ldap.remove(dnOf(ANA.cn));
  await ldap.add(newcomer);
  expect((await sync()).counts).toMatchObject({ ...NOTHING, leavers: 1, problems: 1 });
  expect((await login(ana)).status).toBe(401);
  const holdsAddress = !newcomer.mail;
  expect((await preview()).entries.problems[0].review).toMatchObject({ userId: (await stored(ana)).id, holdsAddress });
});

test('the schedule starts after a preview, and stops to ask above 10% or when it finds nobody', async () => {
  const mail = await mailbox();
  const { ldap, server, maya, preview, sync, stored } = await withOpenLdap(crowd(20), {}, { env: mail.env });
  const hourly = () => maya.attempt(ldapRoutes.schedule, { body: { everyHours: 1 } });
  const lastAfter = (ms) => server.advance(ms).then(async () => (await maya.call(ldapRoutes.syncStatus)).last);
  const remove = (...numbers) => Promise.all(numbers.map((at) => ldap.remove(dnOf(`Worker ${at}`))));
  expect((await hourly()).body.code).toBe('previewFirst');
  expect(await lastAfter(DAY)).toBeNull();
  await sync();
  await hourly();
  await remove(0, 1);
  expect(await lastAfter(HOUR)).toMatchObject({ outcome: 'done', counts: { leavers: 2 } });

  await remove(2, 3);
  expect(await lastAfter(HOUR)).toMatchObject({ outcome: 'held', message: expect.stringContaining('2 of 18') });
  expect((await lastAfter(HOUR)).outcome).toBe('held');
  await expect.poll(() => mail.messages.map(({ subject }) => subject)).toEqual([expect.stringContaining('sync')]);
  const { ticket } = await preview();
  expect((await maya.attempt(ldapRoutes.sync, { body: { ticket } })).body.code).toBe('confirmLeavers');
  await remove(...Array.from({ length: 16 }, (_, at) => at + 4));
  expect((await maya.attempt(ldapRoutes.sync, { body: { ticket, confirmed: true } })).body.code).toBe('previewAgain');
  expect((await lastAfter(HOUR)).message).toContain('nobody');
  await expect(sync()).rejects.toMatchObject({ body: { code: 'nobodyFound' } });
  await ldap.halt();
  expect((await lastAfter(HOUR)).outcome).toBe('failed');
  expect((await stored(mailOf('Worker 2'))).status).toBe('active');

  await maya.call(ldapRoutes.save, { body: { ...ldap.settings, filter: '(ou=Depot)' } });
  expect(await maya.call(ldapRoutes.syncStatus)).toMatchObject({ everyHours: 0, canSchedule: false });
});

test('a sync reads usernames, sites and managers, takes people without an address, and holds a mass move', async () => {
  const people = [
    { ...ANA, l: 'Leeds Depot', manager: dnOf(BEN.cn).replaceAll(',', ', ') },
    { ...BEN, l: 'leeds depot', manager: dnOf('Nobody Known') },
  ];
  const { ldap, maya, preview, sync } = await withOpenLdap(people);
  await ldap.change(dnOf(BEN.cn), { mail: [] });
  expect(await preview()).toMatchObject({
    counts: { ...NOTHING, joiners: 2, notes: 1 },
    sites: [{ name: 'Leeds Depot', isNew: true }],
  });
  await sync();
  const [first, second] = (await maya.call(directoryRoutes.search)).items;
  expect([first, second]).toMatchObject([
    { username: 'ana.ribeiro', siteName: 'Leeds Depot', managerId: second.id },
    { username: 'ben.tanaka', siteName: 'Leeds Depot', email: null },
  ]);
  await ldap.change(dnOf(ANA.cn), { l: 'York' });
  expect(await preview()).toMatchObject({ counts: { moves: 1 }, warning: expect.stringContaining('move 1 of 2') });
});

test('a trusted address with another name goes to review, and many reviews are settled at once', async () => {
  const { server, maya, preview, sync } = await withOpenLdap([ANA, BEN], { trustEmail: true });
  const owners = [await server.person('Ana Costa', { email: ana }), await server.person('Bo Other', { email: ben })];
  const { reviews } = await preview();
  expect(reviews.map(({ holder }) => holder.id)).toEqual(owners.map(({ id }) => id));
  const body = { links: reviews.map(({ entryId, holder }) => ({ entryId, userId: holder.id })) };
  for (const changed of [2, 0])
    expect(await maya.call(ldapRoutes.linkMany, { body })).toEqual({ changed, skipped: [] });
  expect((await sync()).counts).toMatchObject({ ...NOTHING, changes: 2 });
});

test('two syncs at once make each account once', async () => {
  const { server, maya, preview } = await withOpenLdap(crowd(450));
  const body = { ticket: (await preview()).ticket };
  const answers = await Promise.all([1, 2].map(() => maya.attempt(ldapRoutes.sync, { body })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, expect.toBeOneOf([200, 409])]);
  expect(await server.ctx.db.selectFrom('workLinks').select('userId').execute()).toHaveLength(450);
  expect((await preview()).counts).toMatchObject(NOTHING);
});
