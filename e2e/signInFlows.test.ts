import { accountAdminRoutes, DAY, MINUTE } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../server/src/directory';
import {
  codeFor,
  enrolled,
  login,
  NEW_PASSWORD,
  onDevice,
  serverWithMail,
  statusOf,
} from '../server/tests/accounts/support';
import { createGroup } from '../server/tests/support/groups';
import { PASSWORD } from '../server/tests/support/testServer';
import { checkpoint, enterCredentials, field, openPage, press, see, seeNo } from './support/browser';
import { goTo, signedInPage, snapshot, visible, webServer } from './support/browser';
import { storedOnDevice, write } from './support/chat';

const NO_CHATS = 'No chats yet — find a colleague in Directory.';
const shown = (page, id) => visible(page.getByTestId(id)).textContent();
const linkIn = ({ text }) => /\/app(\/reset\S+)/.exec(text)[1];
/** What a password manager goes by. */
const fieldsOfForm = (page) =>
  visible(page.locator('form input')).evaluateAll((inputs) => inputs.map((it) => `${it.type} ${it.autocomplete}`));

async function enrol(server, page, stop = checkpoint) {
  const secret = (await shown(page, 'authenticator-key')).replaceAll(' ', '');
  await stop(page, 'signin-enrol');
  await field(page, 'Code').fill(await codeFor(server, secret));
  await press(page, 'Turn on');
  const codes = (await shown(page, 'recovery-codes')).split('\n');
  await stop(page, 'signin-recovery-codes');
  await press(page, 'I have saved them');
  return { secret, codes };
}

test('a contractor gets in with a slip, enrols, and later resets a forgotten password', async () => {
  const { server, mailTo } = await serverWithMail(webServer);
  const admin = await signedInPage(server, await server.admin(), 'desktop', '/admin/people/new');
  await field(admin, 'Name').fill('Sam <b>Idowu');
  await field(admin, 'E-mail').fill('sam+r&d@partner.test');
  await press(admin, /^External/, 'switch');
  await field(admin, 'Company').fill('Idowu Cooling');
  await press(admin, 'Temporary password', 'tab');
  await checkpoint(admin, 'signin-new-external');
  await press(admin, 'Create and issue password');
  const temporary = await shown(admin, 'temporary-password');
  await admin.context().addInitScript(() => (window.print = () => (window.top.printed = document.body.innerText)));
  await press(admin, 'Print slip');
  await expect.poll(() => admin.evaluate(() => window.printed)).toMatch(new RegExp(`Sam <b>Idowu[^]+${temporary}`));
  await admin.goto('/app/admin/sign-in-policy');
  await press(admin, 'Everyone', 'tab');
  await press(admin, 'Save policy');
  await see(admin, 'Policy saved');
  await checkpoint(admin, 'signin-policy');

  const sam = await openPage(server, 'phone', '/sign-in#email=sam%2Br%26d%40partner.test');
  await field(sam, 'Password').fill(temporary);
  await checkpoint(sam, 'signin-slip');
  expect(await fieldsOfForm(sam)).toEqual(['text username webauthn', 'password current-password']);
  await press(sam, 'Sign in');
  await field(sam, 'New password').fill(PASSWORD);
  await server.advance(16 * MINUTE);
  await press(sam, 'Save and continue');
  await see(sam, 'That step took too long. Sign in again.');
  await field(sam, 'Password').fill(temporary);
  await press(sam, 'Sign in');
  await field(sam, 'New password').fill('password12345678');
  await see(sam, /commonly used/);
  await checkpoint(sam, 'signin-choose');
  expect(await fieldsOfForm(sam)).toEqual(['text username', 'password new-password']);
  await press(sam, 'Show password');
  expect(await fieldsOfForm(sam)).toContain('text new-password');
  await field(sam, 'New password').fill(PASSWORD);
  await see(sam, 'This is a good password.');
  await press(sam, 'Save and continue');
  const [recoveryCode] = (await enrol(server, sam)).codes;
  await see(sam, NO_CHATS);

  const later = await openPage(server, 'phone');
  await field(later, 'E-mail or username').fill('sam+r&d@partner.test');
  await press(later, 'Forgot password');
  await press(later, 'Send link');
  await see(later, /a message is on its way/);
  const mail = (await mailTo('sam+r&d@partner.test')).find(({ subject }) => subject.startsWith('Reset'));
  await later.goto(`/app${linkIn(mail)}`);
  await field(later, 'New password').fill(NEW_PASSWORD);
  await press(later, 'Save and sign in');
  await press(later, 'Use a recovery code');
  await field(later, 'Recovery code').fill(recoveryCode);
  await snapshot(later, 'signin-code');
  await field(later, 'Recovery code').press('Enter');
  await see(later, NO_CHATS);
  await see(sam, 'You were signed out. Sign in again.');
  await sam.goto(`/app${linkIn(mail)}`);
  await see(sam, 'This link no longer works');
});

test('the Security screen asks for the password again, and a sponsor extends from the notification', async () => {
  const server = await webServer();
  const ana = await server.person('Ana Ribeiro');
  const phone = (await login(server, ana.email, PASSWORD, onDevice('Muster on iPhone'))).body;
  await server.person('Sam Idowu', { isExternal: true, sponsorId: ana.id, expiresAt: server.now() + 3 * DAY });
  const page = await signedInPage(server, ana, 'phone', '/settings');
  await see(page, 'People you sponsor');
  await press(page, /^Security/);
  await see(page, 'This device');
  await checkpoint(page, 'signin-security');
  await server.advance(16 * MINUTE);
  await press(page, 'Sign out Muster on iPhone');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Confirm');
  await seeNo(page, 'Muster on iPhone');
  expect(await statusOf(server, phone)).toBe(401);
  await press(page, 'Set up authenticator');
  const { secret, codes } = await enrol(server, page, snapshot);
  await see(page, 'Authenticator app is on');
  await press(page, 'Change password');
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await press(page, 'Use a recovery code');
  await field(page, 'Recovery code').fill(codes[0]);
  await snapshot(page, 'signin-change');
  await press(page, 'Save password');
  await see(page, /^Password changed/);
  await server.advance(16 * MINUTE);
  await press(page, 'New recovery codes');
  await press(page, 'Replace');
  await field(page, 'Password').fill(NEW_PASSWORD);
  await field(page, 'Code').waitFor();
  await checkpoint(page, 'signin-confirm');
  await field(page, 'Code').fill(await codeFor(server, secret));
  await press(page, 'Confirm');
  expect(await shown(page, 'recovery-codes')).not.toContain(codes[1]);
  await press(page, 'Close');
  await see(page, 'Leave without saving your recovery codes?');
  await press(page, 'Cancel');
  await press(page, 'I have saved them');
  await see(page, '10 recovery codes left.');
  await snapshot(page, 'signin-security-on');
  await press(page, 'Turn off');
  await see(page, 'Turn off the authenticator app?');
  await press(page, 'Turn off');
  await see(page, 'Authenticator app is off');
  await page.goto('/app/notifications');
  await press(page, /Access for Sam Idowu ends soon/);
  await see(page, 'New end date');
  await checkpoint(page, 'signin-sponsor');
  await press(page, 'Extend access');
  await see(page, 'Access extended');
});

test('an admin unlocks, invites, extends and revokes, and finds it all in the audit log', async () => {
  const { server, mailTo } = await serverWithMail(webServer);
  const maya = await server.admin();
  const body = { name: 'Sam Idowu', email: 'sam@partner.test', isExternal: true, company: 'Idowu Cooling' };
  const { user } = await maya.call(accountAdminRoutes.create, { body });
  for (let times = 0; times < 5; times++) await login(server, user.email, 'wrong');
  await server.advance(30_000).then(() => login(server, user.email, 'wrong'));
  const page = await signedInPage(server, maya, 'desktop', `/admin/people/${user.id}`);
  await press(page, 'Unlock');
  await press(page, 'Send invitation');
  await see(page, /^Invitation sent to/);
  const invitation = (await mailTo(user.email)).find(({ subject }) => subject.startsWith('Your invitation'));
  const sam = await openPage(server, 'desktop', linkIn(invitation));
  await field(sam, 'New password').fill(PASSWORD);
  await press(sam, 'Save and sign in');
  await see(sam, NO_CHATS);
  await press(page, 'Extend');
  await press(page, 'Extend access');
  await see(page, 'Chrome on Linux');
  await checkpoint(page, 'signin-account');
  await press(page, 'Revoke credentials');
  await press(page, 'Revoke');
  await see(sam, /^Your access has ended/);
  await press(page, 'Show all');
  await see(page, 'Account unlocked');
  await checkpoint(page, 'signin-audit');
  await press(page, 'Failures');
  await seeNo(page, 'Account unlocked');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect((await (await download.createReadStream()).toArray()).join('').match(/signIn\.failed/g)).toHaveLength(6);
});

test('an admin resets a second factor, replaces a sponsor, invites in bulk and signs everyone out', async () => {
  const { server, box } = await serverWithMail(webServer);
  const [maya, ana, wei] = [await server.admin(), await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const sam = await server.person('Sam Idowu', {
    isExternal: true,
    sponsorId: ana.id,
    expiresAt: server.now() + 30 * DAY,
  });
  const newcomers = Array.from({ length: 51 }, (_, at) => ({ name: `Starter ${at}`, email: `new${at}@example.test` }));
  await server.ctx.write((tx) => createPeople(tx, newcomers));
  await enrolled(server, sam);
  await maya.call(accountAdminRoutes.update, { params: ana, body: { status: 'disabled' } });

  const page = await signedInPage(server, maya, 'desktop', '/notifications');
  await press(page, /Sponsor Ana Ribeiro has left/);
  await see(page, 'Their sponsor, Ana Ribeiro, has left.');
  await snapshot(page, 'signin-sponsor-left');
  await press(page, /^Sponsor: /);
  await page.keyboard.type('wei');
  await press(page, /Wei Chen/);
  await see(page, 'Sponsor changed');
  await seeNo(page, /has left\.$/);
  await press(page, 'Reset second factor');
  await press(page, 'Reset');
  await see(page, 'Say how you checked who is asking');
  await press(page, /^In person/, 'radio');
  await checkpoint(page, 'signin-reset-factor');
  await press(page, 'Reset');
  await see(page, /identity checked: In person/);
  expect((await login(server, sam.email)).body.step).toBeUndefined();

  await page.goto('/app/admin/people');
  await press(page, 'Select everyone listed', 'checkbox');
  await see(page, '55 of 55 selected');
  await press(page, 'Actions');
  await press(page, 'Invite or issue passwords', 'menuitem');
  await press(page, 'Send invitations');
  await see(page, 'Invited 51 people.');
  await snapshot(page, 'signin-bulk-invited');
  await press(page, 'Done');
  await server.advance();
  const invited = box.messages.filter(({ text }) => text.includes('#token=')).map(({ to }) => to);
  expect(invited.sort()).toEqual(newcomers.map(({ email }) => email).sort());

  const elsewhere = (await login(server, wei.email)).body;
  await page.goto('/app/admin/sign-in-policy');
  await press(page, 'Sign everyone out');
  await press(page.getByRole('dialog'), 'Sign out');
  await see(page, 'Everyone else is signed out');
  expect(await statusOf(server, elsewhere)).toBe(401);
});

test('unsent work outlasts an expired sign-in, is warned of at sign-out, and the next person sees none of it', async () => {
  const server = await webServer();
  const [maya, ana, wei] = [await server.admin(), await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const group = await createGroup(ana, [maya]);
  const page = await signedInPage(server, ana, 'desktop', `/chats/${group.id}`);
  await field(page, /^Message/).waitFor();
  await page.context().setOffline(true);
  await write(page, 'Written before expiry');
  await maya.call(accountAdminRoutes.signOutEveryone);
  await page.context().setOffline(false);
  await see(page, 'Your sign-in has expired. Sign in again.');
  await enterCredentials(page, ana.email);
  await see(page, /Written before expiry/);
  await press(page, new RegExp(group.name));
  await field(page, /^Message/).waitFor();

  await page.context().setOffline(true);
  await write(page, 'Never sent');
  await press(page.getByRole('navigation'), 'Sign out');
  await see(page, '1 unsent item on this device will be lost.');
  await snapshot(page, 'signin-unsent');
  await press(page, 'Sign out anyway');
  await expect.poll(() => storedOnDevice(page)).not.toMatch(/Ana|Never sent|expiry|device:key/);
  await page.context().setOffline(false);
  await enterCredentials(page, wei.email);
  await see(page, NO_CHATS);
});

test('without SMTP a request reaches the helpdesk, who can do little else, and an admin prints slips in bulk', async () => {
  const server = await webServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const desk = await server.person('Hal Desk', { roles: ['helpdesk'] });
  const page = await openPage(server, 'phone', '/forgot');
  await field(page, 'E-mail or username').fill(ana.email);
  await press(page, 'Send request');
  await see(page, /the helpdesk for your temporary password/);
  await snapshot(page, 'signin-forgot');
  await server.advance();
  await press(page, 'Back to sign in');
  await enterCredentials(page, desk.email);
  await goTo(page, 'Admin');
  await snapshot(page, 'signin-helpdesk-home');
  await press(page, /^People/);
  await press(page, /Ana Ribeiro/);
  await see(page, /^Asked for a new password/);
  await checkpoint(page, 'signin-helpdesk');
  await seeNo(page, /Revoke|Disable|Edit profile|Audit/);
  await press(page, 'Dismiss request');
  await seeNo(page, /^Asked for a new password/);
  await press(page, 'Issue temporary password');
  await press(page, 'Issue');
  expect((await login(server, ana.email, await shown(page, 'temporary-password'))).body.step).toBe('newPassword');
  await snapshot(page, 'signin-helpdesk-issued');
  await press(page, 'Back');
  await press(page, 'Leave');
  await press(page, /Maya Okafor/);
  await see(page, /^Only a directory admin can/);
  await seeNo(page, 'Issue temporary password');

  const admin = await signedInPage(server, maya, 'desktop', '/admin/people');
  await press(admin, 'Select Hal Desk', 'checkbox');
  await press(admin, 'Actions');
  await press(admin, 'Invite or issue passwords', 'menuitem');
  await press(admin, /^Include people/, 'checkbox');
  await press(admin, 'Issue passwords');
  await see(admin, 'Print 1 slip');
  await checkpoint(admin, 'signin-bulk');
  const password = await visible(admin.getByText(/^(\w{4}-){3}\w{4}$/)).textContent();
  expect((await login(server, desk.email, password)).body.step).toBe('newPassword');
});
