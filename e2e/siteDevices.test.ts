import { accountAdminRoutes, chatRoutes, hubRoutes, MINUTE, pinRoutes } from '@muster/contract';
import { siteAdminRoutes, siteDeviceRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { PASSWORD } from '../server/tests/support/testServer';
import { BOTH_SIZES, checkpoint, control, enterCredentials, field, goTo, openPage, press } from './support/browser';
import { see, seeNo, signedInPage, text, visible, webServer } from './support/browser';
import { fakeCamera } from './support/fakeCamera';
import { takePhoto } from './support/tasks';

const [OMARS_PIN, LENAS_PIN] = ['480731', '73910482'];
const holdUp = fakeCamera();

async function depot() {
  const server = await webServer();
  const maya = await server.admin();
  const site = await maya.call(siteAdminRoutes.create, { body: { name: 'Leeds Depot' } });
  const ana = await server.person('Ana Ribeiro', { siteId: site.id });
  const worker = (name, username) => server.person(name, { siteId: site.id, email: null, username });
  const [omar, lena] = [await worker('Omar Said', '104417'), await worker('Lena Novak', '104418')];
  await maya.call(siteAdminRoutes.update, { params: site, body: { leadIds: [ana.id] } });
  await maya.call(accountAdminRoutes.setPolicy, { body: { leadsCanHelp: true } });
  await lena.call(pinRoutes.set, { body: { pin: LENAS_PIN } });
  const assign = ({ id }, body) => ana.call(taskRoutes.create, { body: { assigneeUserId: id, ...body } });
  await assign(lena, { title: 'Sweep the yard' });
  return { server, maya, site, ana, omar, lena, assign };
}

async function enrol(server, size, code) {
  const page = await openPage(server, size);
  await press(page, 'Set up a site device');
  await field(page, 'Code').fill(code);
  await press(page, 'Enrol this device');
  await see(page, 'Leeds Depot · Bay tablet 2');
  return page;
}

async function tapPin(page, pin) {
  for (const digit of pin) await press(page, digit);
}

async function signIn(page, username, pin) {
  await field(page, 'Username').fill(username);
  await press(page, 'Next');
  await tapPin(page, pin);
}

async function choosePin(page, pin) {
  for (const label of ['New PIN', 'New PIN again']) await visible(page.getByLabel(label, { exact: true })).fill(pin);
}

async function switchPerson(page) {
  await press(page, /^Switch person/);
  await see(page, 'Who is working?');
}

test.each(BOTH_SIZES)('a lead enrols a tablet, and its people use slips, badges and PINs (%s)', async (size) => {
  const { server, maya, ana, omar, lena, assign } = await depot();
  await assign(omar, { title: 'Count radios' });
  const lead = await signedInPage(server, ana, size, '/settings');
  await press(lead, /^Sites you lead/);
  await press(lead, 'Help someone sign in');
  await press(lead, /Omar Said/);
  await press(lead, 'New slip');
  await press(lead, 'Issue');
  const slip = await lead.getByTestId('temporary-password').textContent();
  await checkpoint(lead, 'site-help');
  await lead.context().grantPermissions(['clipboard-write']);
  await press(lead, 'Copy');
  await press(lead, 'New badge');
  await lead.waitForTimeout(300);
  await press(lead, 'Issue badge');
  const badge = control(lead, 'Badge of Omar Said', 'img');
  await badge.locator('path[d^="M"]').waitFor();
  await holdUp(await badge.screenshot());
  await checkpoint(lead, 'site-badge');

  await lead.goto('/app/settings/sites');
  await press(lead, 'Site devices');
  await press(lead, 'Add a device');
  await field(lead, 'Name').fill('Bay tablet 2');
  await press(lead, 'Get a code');
  const code = await lead.getByTestId('enrolment-code').textContent();
  await checkpoint(lead, 'site-code');
  const tablet = await enrol(server, size, code);
  const hosts = new Set();
  tablet.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await checkpoint(tablet, 'site-who');

  await press(tablet, 'First time? Use your slip');
  await field(tablet, 'Username').fill('104417');
  await field(tablet, 'Temporary password').fill(slip);
  await choosePin(tablet, '123456');
  await press(tablet, 'Save PIN and sign in');
  await see(tablet, /too easy to guess/);
  await checkpoint(tablet, 'site-first-pin');
  await choosePin(tablet, OMARS_PIN);
  await press(tablet, 'Save PIN and sign in');
  await see(tablet, 'Count radios');
  await checkpoint(tablet, 'site-signed-in');
  await switchPerson(tablet);

  // A scanner types, and presses Enter.
  const { items } = await maya.call(pinRoutes.issueBadges, { body: { userIds: [lena.id] } });
  await tablet.keyboard.type(`${items[0].badge}\n`);
  await control(tablet, '0 of 8 digits entered', 'img').waitFor();
  await tablet.waitForTimeout(150);
  await tablet.keyboard.type(LENAS_PIN);
  await see(tablet, 'Sweep the yard');
  await seeNo(tablet, 'Count radios');
  await switchPerson(tablet);

  await signIn(tablet, '104417', '480732');
  await see(tablet, /^Wrong PIN/);
  await tapPin(tablet, '4807');
  await checkpoint(tablet, 'site-pin');
  await press(tablet, 'Scan a badge');
  await see(tablet, /^Badge scanned/);
  await tapPin(tablet, OMARS_PIN);
  await see(tablet, 'Count radios');
  expect([...hosts]).toEqual([server.url]);
  await switchPerson(tablet);

  // A lead sets a PIN here with her password, and has none of her powers with it.
  await tablet.waitForTimeout(300);
  await press(tablet, 'Use a password');
  await enterCredentials(tablet, ana.email);
  await goTo(tablet, 'Settings');
  await press(tablet, /^Security/);
  await press(tablet, 'Set a PIN');
  await choosePin(tablet, '590218');
  await press(tablet, 'Save PIN');
  await see(tablet, 'Change PIN');
  await checkpoint(tablet, 'site-own-pin');
  await tablet.goto('/app/tasks');
  await switchPerson(tablet);
  await signIn(tablet, ana.email, '590218');
  await goTo(tablet, 'Settings');
  await press(tablet, /^Sites you lead/);
  await press(tablet, 'Site devices');
  await see(tablet, /A PIN does not allow this/);

  await press(lead, 'Done');
  await see(lead, /^Last used/);
  await checkpoint(lead, 'site-devices');
  await press(lead, 'Remove Bay tablet 2');
  await press(lead, 'Remove');
  await see(tablet, /no longer enrolled/);
  await control(tablet, 'Set up a site device').waitFor();
});

/** All that scripts can find in the browser's storage. */
const storedText = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

test.each(BOTH_SIZES)('offline, idling locks, and a switch seals work that outlasts a restart (%s)', async (size) => {
  const { server, site, ana, omar, assign } = await depot();
  await omar.call(pinRoutes.set, { body: { pin: OMARS_PIN } });
  const checklist = [{ text: 'Bay is clear', kind: 'photo', required: true }];
  const task = await assign(omar, { title: 'Closing checks', checklist });
  const { code } = await ana.call(siteDeviceRoutes.create, { params: site, body: { name: 'Bay tablet 2' } });
  let tablet = await enrol(server, size, code);
  const browser = tablet.context();
  let ahead = 0;
  const idle = () => browser.clock.setSystemTime(Date.now() + (ahead += 6 * MINUTE));

  await signIn(tablet, '104417', OMARS_PIN);
  await text(tablet, 'Closing checks').click();
  await see(tablet, 'Bay is clear');
  await browser.setOffline(true);
  await see(tablet, /^Offline/);
  await takePhoto(tablet);
  await press(tablet, 'Finish');
  await press(tablet, 'Add a comment');
  await field(tablet, 'Add a comment').fill('The shutter sticks');

  await idle();
  await see(tablet, 'Locked');
  await seeNo(tablet, 'Closing checks');
  await checkpoint(tablet, 'site-locked');
  await tapPin(tablet, OMARS_PIN);
  await see(tablet, 'Closing checks');
  await idle();
  await see(tablet, 'Locked');
  await switchPerson(tablet);

  await expect.poll(() => storedText(tablet)).not.toMatch(/Omar|104417|Closing|shutter|sealKey|session:/);
  expect(await storedText(tablet)).toContain('device:left:');
  const cookies = await browser.cookies();
  expect(cookies.map(({ name }) => name)).toEqual(['muster_refresh']);
  const asNextPerson = await fetch(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { cookie: `muster_refresh=${cookies[0].value}` },
  });
  expect(asNextPerson.status).toBe(401);
  expect((await ana.call(taskRoutes.get, { params: task })).status).toBe('open');

  await tablet.close();
  await browser.setOffline(false);
  tablet = await browser.newPage();
  await tablet.goto('/app');
  await signIn(tablet, '104418', LENAS_PIN);
  await see(tablet, 'Sweep the yard');
  await expect
    .poll(() => ana.call(taskRoutes.get, { params: task }), { timeout: 20_000 })
    .toMatchObject({ status: 'done', checklist: [{ attachments: [{ mime: 'image/jpeg' }] }] });
  const [entry] = (await ana.call(taskRoutes.timeline, { params: task })).items;
  expect(entry.actor.id).toBe(omar.id);
  await expect.poll(() => storedText(tablet)).not.toMatch(/device:left:|shutter/);

  await idle();
  await tablet.reload();
  await see(tablet, 'Who is working?');
  await signIn(tablet, '104417', OMARS_PIN);
  await expect.poll(() => storedText(tablet), { timeout: 20_000 }).toContain('shutter');
  await tablet.goto(`/app/tasks/${task.id}`);
  await press(tablet, 'Add a comment');
  expect(await field(tablet, 'Add a comment').inputValue()).toBe('The shutter sticks');
});

test('a password opens the offline lock, and a file that is uploading and a half-written post outlast a switch', async () => {
  const { server, site, ana } = await depot();
  const { code } = await ana.call(siteDeviceRoutes.create, { params: site, body: { name: 'Bay tablet 2' } });
  const tablet = await enrol(server, 'phone', code);
  const browser = tablet.context();
  async function openChat() {
    await goTo(tablet, 'Chats');
    await text(tablet, 'Leeds Depot').click();
  }
  async function signInAsAna() {
    await press(tablet, 'Use a password');
    await enterCredentials(tablet, ana.email);
  }
  await signInAsAna();
  await openChat();
  await tablet.route(`${server.url}/files`, () => {});
  await press(tablet, 'Attach');
  const [chooser] = await Promise.all([tablet.waitForEvent('filechooser'), press(tablet, 'File', 'menuitem')]);
  await chooser.setFiles({ name: 'Rota für Mai.txt', mimeType: 'text/plain', buffer: Buffer.from('Omar: early') });
  await control(tablet, 'Uploading Rota für Mai.txt', 'progressbar').waitFor();

  await browser.setOffline(true);
  await see(tablet, /^Offline/);
  await browser.clock.setSystemTime(Date.now() + 6 * MINUTE);
  await see(tablet, 'Locked');
  await field(tablet, 'Password').fill(PASSWORD);
  await checkpoint(tablet, 'site-locked-password');
  await press(tablet, 'Unlock');
  await see(tablet, 'Rota für Mai.txt');
  await browser.setOffline(false);
  await seeNo(tablet, /^Offline/);
  await browser.clock.setSystemTime(Date.now() + 12 * MINUTE);
  await see(tablet, 'Who is working?');
  await expect.poll(() => storedText(tablet)).not.toMatch(/Rota|device:left:|sealKey/);

  await signInAsAna();
  await see(tablet, /^Rota für Mai.txt was still uploading/);
  await openChat();
  await press(tablet, 'Send');
  const latest = async () => (await ana.call(chatRoutes.messages, { params: site })).items[0];
  await expect.poll(latest).toMatchObject({ attachments: [{ name: 'Rota für Mai.txt', size: 11 }] });

  const moderator = await server.person('Mo Farouk', { roles: ['moderator'] });
  const hub = await moderator.call(hubRoutes.create, { body: { name: 'Drivers', description: 'On the road' } });
  const newPost = `/app/hubs/${hub.id}/new`;
  await tablet.goto(newPost);
  await visible(tablet.getByRole('textbox')).fill('Is the ring road open?');
  await browser.clock.setSystemTime(Date.now() + 18 * MINUTE);
  await see(tablet, 'Who is working?');
  await expect.poll(() => storedText(tablet)).not.toMatch(/ring road|device:left:/);
  await signInAsAna();
  await expect.poll(() => storedText(tablet), { timeout: 20_000 }).toContain('ring road');
  await tablet.goto(newPost);
  expect(await visible(tablet.getByRole('textbox')).inputValue()).toBe('Is the ring road open?');
});
