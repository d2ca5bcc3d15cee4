import { accountAdminRoutes, authRoutes, DAY, siteAdminRoutes, ssoRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createPeople } from '../server/src/directory';
import { login, NEW_PASSWORD, serverWithMail, tokenIn } from '../server/tests/accounts/support';
import { createGroup } from '../server/tests/support/groups';
import { startIdentityProvider } from '../server/tests/workCredentials/support/identityProvider';
import {
  enterCredentials,
  field,
  goTo,
  openPage,
  press,
  see,
  seeNo,
  signedInPage,
  snapshot,
  webServer,
} from './support/browser';

/** The next such request reaches the server, and its answer is lost. */
const loseAnswer = (page, path) =>
  page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('choosing a password survives a lost answer, and a reset link asks before it signs someone out', async () => {
  const { server, mailTo } = await serverWithMail(webServer);
  const maya = await server.admin();
  const body = { name: 'Bartholomew Featherstonehaugh', email: 'bf@example.test' };
  const { user, temporaryPassword } = await maya.call(accountAdminRoutes.create, { body });
  const group = await createGroup(maya, [user]);
  const page = await openPage(server, 'phone', '/setup#token=used');
  await see(page, 'Muster is already set up');
  await press(page, 'Go to sign in');
  await enterCredentials(page, body.email, `${temporaryPassword} `);
  await field(page, 'New password').fill(body.name);
  await see(page, /too close to your name/);
  await field(page, 'New password').fill(temporaryPassword);
  await see(page, /other than the temporary one/);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await loseAnswer(page, authRoutes.continue.path);
  await press(page, 'Save and continue');
  await see(page, /may already be saved/);
  await press(page, 'Save and continue');
  await press(page, new RegExp(group.name));
  await field(page, /^Message/).fill('Half a thought');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Half a thought');

  const forgot = () => server.anonymous.call(authRoutes.forgot, { body: { email: maya.email } });
  await forgot();
  await page.goto(`/app/reset#token=${tokenIn((await mailTo(maya.email)).at(-1))}`);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Save and sign in');
  await see(page, `Sign ${body.name} out?`);
  await press(page, 'Cancel');
  expect((await login(server, maya.email)).status).toBe(200);
  await press(page, 'Save and sign in');
  await press(page, 'Sign out anyway');
  await page.waitForURL('**/chats');

  await forgot().then(forgot);
  const other = await openPage(server, 'phone', `/forgot#email=${maya.email}`);
  await press(other, 'Send link');
  await see(other, /^Nothing was sent/);
  await snapshot(other, 'signin-forgot-limit');
});

test('an admin is asked before losing passwords or locking people out, and told when access is shortened', async () => {
  const server = await webServer();
  const maya = await server.admin();
  for (const [name, site] of Object.entries({ Ana: 'York', Ben: 'Leeds' })) {
    const { id: siteId } = await maya.call(siteAdminRoutes.create, { body: { name: site } });
    await server.ctx.write((tx) => createPeople(tx, [{ name, siteId, username: `${name}1` }]));
  }
  const sam = await server.person('Sam Idowu', { isExternal: true, expiresAt: server.now() + 60 * DAY });
  await server.person('Wei Chen', { signInMethod: 'oidc' });
  const provider = await startIdentityProvider(server.url, {}, onTestFinished);
  await maya.call(ssoRoutes.save, { body: provider.settings });

  const page = await signedInPage(server, maya, 'desktop', `/admin/people/${sam.id}`);
  await press(page, 'Extend');
  await press(page, /^New end date/);
  await press(page, 'In 7 days');
  await press(page, 'End access earlier');
  await see(page, /^Access now ends earlier/);

  await page.goto('/app/chats');
  await goTo(page, 'Admin');
  await press(page, /^People/);
  for (const name of ['Ana', 'Ben']) await press(page, `Select ${name}`, 'checkbox');
  await press(page, 'Actions');
  await press(page, 'Invite or issue passwords', 'menuitem');
  await press(page, 'Issue passwords');
  await see(page, 'Print 2 slips');
  const dialog = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await dialog).dismiss();
  await page.evaluate(() => history.back());
  await see(page, 'Close without printing?');
  await press(page, 'Cancel');
  await press(page, 'Done');
  await see(page, 'Close without printing?');
  await press(page, 'Cancel');
  await page.context().addInitScript(() => (window.print = () => (window.top.printed = document.body.innerText)));
  await press(page, 'Print 2 slips');
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toMatch(/^Leeds: 1 slip[^]+Username: Ben1[^]+York: 1 slip[^]+Username: Ana1/);
  await press(page, 'Done');
  await seeNo(page, /selected$/);

  await page.goto('/app/admin/work-credentials-sso');
  await press(page, /^Offer single sign-on/, 'switch');
  await press(page, 'Save');
  await see(page, '1 person will not be able to sign in');
  await snapshot(page, 'signin-lockout');
  await press(page, 'Cancel');
  expect(await server.anonymous.call(ssoRoutes.offer)).toEqual({ label: provider.settings.label });
});
