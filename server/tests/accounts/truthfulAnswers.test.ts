import { accountAdminRoutes, authRoutes, DAY, MINUTE, notificationRoutes, securityRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { withSites } from '../sites/support';
import { PASSWORD, testServer } from '../support/testServer';
import { login, NEW_PASSWORD, onDevice, proceed, serverWithMail, titlesFor, tokenIn } from './support';

const forgot = (server, email) => server.anonymous.call(authRoutes.forgot, { body: { email } });
const verdict = async (server, body) => (await server.anonymous.call(authRoutes.ratePassword, { body })).problem;

test('without mail, a request from linked staff reaches the helpdesk, and one from an admin the admins', async () => {
  const server = await testServer();
  const [maya, hal] = [await server.admin(), await server.person('Hal Desk', { roles: ['helpdesk'] })];
  const wei = await server.person('Wei Chen', { signInMethod: 'ldap' });
  for (const { email } of [wei, wei, hal]) await forgot(server, email).then(() => server.advance());
  expect((await hal.call(accountAdminRoutes.get, { params: wei })).resetRequestedAt).toEqual(expect.any(String));
  expect([await titlesFor(hal), await titlesFor(maya)]).toEqual([
    ['Wei Chen cannot sign in'],
    ['Hal Desk cannot sign in'],
  ]);
});

test('a fourth request says that nothing was sent, alike for an unknown address', async () => {
  const { server, mailTo } = await serverWithMail();
  const ana = await server.person('Ana Ribeiro');
  for (const email of [ana.email, 'nobody@example.test']) {
    const waits = [];
    for (let times = 0; times < 4; times++) {
      waits.push((await forgot(server, email)).retryInMinutes);
      await server.advance();
    }
    expect(waits).toEqual([null, null, null, 30]);
  }
  expect(await mailTo(ana.email)).toHaveLength(3);
  await server.advance(30 * MINUTE);
  expect(await forgot(server, ana.email)).toEqual({ retryInMinutes: null });
});

test('a pasted temporary password works, the check agrees with Save, and a repeat says that it was saved', async () => {
  const server = await testServer();
  const body = { name: 'Bartholomew Featherstonehaugh', email: 'bf@example.test' };
  const { temporaryPassword } = await (await server.admin()).call(accountAdminRoutes.create, { body });
  const step = (await login(server, body.email, ` ${temporaryPassword.toUpperCase()}\u00a0`)).body;
  for (const password of [body.name, temporaryPassword, `${temporaryPassword} `]) {
    const refused = await proceed(server, step, { newPassword: password });
    expect([refused.status, await verdict(server, { password, ticket: step.ticket })]).toEqual([
      400,
      refused.body.message,
    ]);
  }
  expect((await proceed(server, step, { newPassword: NEW_PASSWORD })).status).toBe(200);
  expect((await proceed(server, step, { newPassword: PASSWORD })).body.isSaved).toBe(true);
  expect((await login(server, body.email, ` ${NEW_PASSWORD}`)).status).toBe(401);
});

test('the current password is refused as the new one, and a repeated change or reset says that it was saved', async () => {
  const { server, mailTo } = await serverWithMail();
  const ana = await server.person('Ana Ribeiro');
  const attempt = crypto.randomUUID();
  const change = (newPassword) =>
    ana.attempt(securityRoutes.changePassword, { body: { attempt, currentPassword: PASSWORD, newPassword } });
  expect((await change(PASSWORD)).body.message).toMatch(/other than your current/);
  expect([(await change(NEW_PASSWORD)).status, (await change(NEW_PASSWORD)).body.code]).toEqual([204, 'passwordSaved']);

  await forgot(server, ana.email);
  const token = tokenIn((await mailTo(ana.email)).find(({ subject }) => subject.startsWith('Reset')));
  const reset = (newPassword) => server.anonymous.attempt(authRoutes.reset, { body: { token, newPassword } });
  expect(await verdict(server, { password: NEW_PASSWORD, token })).toMatch(/other than your current/);
  expect((await reset(NEW_PASSWORD)).body.message).toMatch(/other than your current/);
  expect([(await reset(PASSWORD)).status, (await reset(PASSWORD)).body.isSaved]).toEqual([204, true]);
});

test("an end date is given in the reader's time zone, and past it the contractor is sent to the sponsor", async () => {
  const { server, mailTo } = await serverWithMail((options) =>
    testServer({ ...options, startAt: '2031-01-01T12:00Z' }),
  );
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const expiresAt = Date.parse('2031-01-15T07:59Z');
  const sam = await server.person('Sam Idowu', { isExternal: true, sponsorId: ana.id, expiresAt });
  await login(server, ana.email, PASSWORD, onDevice('Laptop', { zone: 'America/Los_Angeles' }));
  await server.advance(8 * DAY);
  for (const reader of [ana, sam]) {
    expect((await reader.call(notificationRoutes.list)).items[0].body).toMatch(/14 January 2031 at 23:59/);
  }
  await server.advance(7 * DAY);
  expect((await login(server, sam.email)).body.message).toMatch(/Ask your sponsor, Ana Ribeiro/);
  await forgot(server, sam.email);
  expect((await mailTo(sam.email)).at(-1).text).toMatch(/access has ended.+Ana Ribeiro/);
  await maya.call(accountAdminRoutes.update, { params: sam, body: { status: 'disabled' } });
  expect((await login(server, sam.email)).body.message).toMatch(/Ask your administrator/);
});

test('someone without an address signs in by username, and their "Forgot password" reaches the helpdesk', async () => {
  const { server, box } = await serverWithMail();
  const [maya, hal] = [await server.admin(), await server.person('Hal Desk', { roles: ['helpdesk'] })];
  const { temporaryPassword } = await maya.call(accountAdminRoutes.create, {
    body: { name: 'Rosa Diaz', employeeId: '00777' },
  });
  const attempt = (username, password) => server.anonymous.attempt(authRoutes.login, { body: { username, password } });
  expect((await attempt('777', temporaryPassword)).body.step).toBe('newPassword');
  expect((await attempt('00777', 'wrong')).body).toEqual((await attempt('00778', 'wrong')).body);
  await server.anonymous.call(authRoutes.forgot, { body: { username: '00777' } });
  await server.advance();
  expect([await titlesFor(hal), box.messages]).toEqual([['Rosa Diaz cannot sign in'], []]);

  // Two names give no more guesses than one.
  const ana = await server.person('Ana Ribeiro', { username: 'ana' });
  for (const name of ['ana', 'ANA', ana.email, 'Ana', ana.email]) await attempt(name, 'wrong');
  expect((await attempt('ana', PASSWORD)).status).toBe(429);
});

test('the helpdesk is not offered, and is refused, a password for a site lead', async () => {
  const { server, leeds } = await withSites();
  const [hal, lead] = [
    await server.person('Hal Desk', { roles: ['helpdesk'] }),
    await server.person('Lea Lead', { siteId: leeds.id }),
  ];
  const mayIssue = async () => (await hal.call(accountAdminRoutes.get, { params: lead })).can.issue;
  expect(await mayIssue()).toBe(true);
  await server.ctx.write(({ db }) =>
    db.insertInto('siteLeads').values({ siteId: leeds.id, userId: lead.id }).execute(),
  );
  expect([await mayIssue(), (await hal.attempt(accountAdminRoutes.issueCredentials, { params: lead })).status]).toEqual(
    [false, 403],
  );
});
