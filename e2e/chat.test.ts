import { chatRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { say } from '../server/tests/chat/support';
import { createGroup } from '../server/tests/support/groups';
import { depot, write } from './support/chat';
import {
  BOTH_SIZES,
  checkpoint,
  field,
  goTo,
  press,
  see,
  seeNo,
  signedInPage,
  text,
  webServer,
} from './support/browser';

test.each(BOTH_SIZES)('acceptance 2: Message opens a direct chat, and the same one again (%s)', async (size) => {
  const server = await webServer();
  const wei = await server.person('Wei Chen');
  await server.person('Ana Ribeiro', { title: 'Shift Lead', department: 'Operations', isExternal: true });
  const page = await signedInPage(server, wei, size);
  await goTo(page, 'Directory');
  await field(page, 'Search by name').fill('ana');
  await seeNo(page, 'Wei Chen');
  await checkpoint(page, 'directory');
  await press(page, /Ana Ribeiro/);
  await see(page, 'Job title');
  await checkpoint(page, 'person');
  const person = page.url();
  await press(page, 'Message');
  await field(page, /^Message/).waitFor();
  await page.waitForURL(/\/app\/chats\/[\w-]+$/);
  const chat = page.url();
  await page.goto(person);
  await press(page, 'Message');
  await page.waitForURL(chat);
  expect(await wei.all(chatRoutes.list)).toHaveLength(1);
});

test.each(BOTH_SIZES)('acceptance 3: someone added to a group sees its 20 earlier messages (%s)', async (size) => {
  const { server, ana, sam, group, path } = await depot();
  const live = await ana.connect();
  for (let line = 1; line <= 20; line++) await say(live, group, `Line ${line}`);
  const [anas, sams] = await Promise.all([signedInPage(server, ana, size, path), signedInPage(server, sam, size)]);
  await press(anas, 'Members');
  await press(anas, 'Add members');
  await press(anas, /Sam Idowu/, 'checkbox');
  await press(anas, 'Add');
  await press(sams, /North Depot/);
  await see(sams, 'Line 20');
  await sams.mouse.move(sams.viewportSize().width - 100, 400);
  for (let line = 19; line >= 1; line--) {
    await see(sams, `Line ${line}`);
    await sams.mouse.wheel(0, -60);
  }
  await see(sams, 'Today');
});

test.each(BOTH_SIZES)('acceptance 4: a message posted in Launch appears only under Launch (%s)', async (size) => {
  const { server, ana, wei, path } = await depot();
  const [anas, weis] = await Promise.all([
    signedInPage(server, ana, size, path),
    signedInPage(server, wei, size, path),
  ]);
  for (const name of ['Budget', 'Launch']) {
    await press(anas, 'New topic');
    await field(anas, 'Topic name').fill(name);
    await press(anas, 'Create topic');
    await field(anas, `Message ${name}`).waitFor();
  }
  await write(anas, 'We start on Monday');
  await press(weis, 'Budget');
  await field(weis, 'Message Budget').fill('Half a thought');
  await see(weis, 'Write the first one below.');
  await press(weis, 'Launch 1');
  await see(weis, 'We start on Monday');
  await checkpoint(weis, 'topics');
  for (const name of ['General', 'Budget']) {
    await press(weis, name);
    await see(weis, 'Write the first one below.');
    await seeNo(weis, 'We start on Monday');
  }
  expect(await field(weis, 'Message Budget').inputValue()).toBe('Half a thought');

  await press(anas, 'All topics');
  await press(anas, 'Archive Budget');
  await see(weis, /^This topic is archived/);
  await checkpoint(anas, 'all-topics');
});

test.each(BOTH_SIZES)(
  'acceptance 5: a message sent offline shows "sending" and is delivered once (%s)',
  async (size) => {
    const { server, ana, wei, group, path } = await depot();
    const page = await signedInPage(server, ana, size, path);
    await see(page, 'Write the first one below.');
    await page.context().setOffline(true);
    await see(page, 'Offline');
    await write(page, 'Bay 3 is clear');
    await see(page, 'sending');
    await see(page, 'Offline · 1 waiting');
    await checkpoint(page, 'offline');
    await page.context().setOffline(false);
    await seeNo(page, 'sending');
    expect(await wei.all(chatRoutes.messages, { params: group })).toMatchObject([{ body: 'Bay 3 is clear' }]);
  },
);

test('the list keeps its place while a chat is open, and shows what arrived meanwhile', async () => {
  const { server, ana, wei, group } = await depot();
  for (let crew = 1; crew <= 30; crew++) await createGroup(ana, [wei], `Crew ${crew}`);
  const page = await signedInPage(server, ana, 'phone');
  await see(page, 'Crew 30');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  const topOf = async (name) => (await text(page, name).boundingBox()).y;
  await expect.poll(() => topOf('North Depot'), { timeout: 20_000 }).toBeLessThan(740);
  const before = await topOf('Crew 3');
  await press(page, /^Crew 3 /);
  await see(page, 'Write the first one below.');
  await press(page, 'Back');
  await expect.poll(() => topOf('Crew 3'), { timeout: 20_000 }).toBe(before);

  await goTo(page, 'Tasks');
  await say(await wei.connect(), group, 'Gate is open');
  await expect.poll(() => page.title()).toBe('(1) Tasks · Muster');
  await goTo(page, 'Chats');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -5000);
  await see(page, 'Wei: Gate is open');
});

test('an admin creates a group, adds people by address, promotes one and leaves', async () => {
  const server = await webServer();
  const [ana, wei, sam] = [
    await server.person('Ana Ribeiro'),
    await server.person('Wei Chen'),
    await server.person('Sam Idowu'),
  ];
  const page = await signedInPage(server, ana, 'phone');
  await press(page, 'New chat or group');
  await press(page, 'New group', 'menuitem');
  await field(page, 'Group name').fill('North Depot');
  await field(page, 'First topic (optional)').fill('Rota');
  await press(page, /Wei Chen/, 'checkbox');
  await checkpoint(page, 'new-group');
  await press(page, 'Create');
  await see(page, 'Rota');
  await press(page, 'Members');
  await press(page, /^Mute this chat/, 'switch');
  await expect.poll(() => ana.all(chatRoutes.list)).toMatchObject([{ muted: true }]);
  await press(page, 'Add members');
  await press(page, 'Addresses', 'tab');
  await field(page, 'E-mail addresses').fill(`Sam <${sam.email}>;`);
  await checkpoint(page, 'add-members');
  await press(page, 'Add');
  await press(page, 'Manage Sam Idowu');
  await press(page, 'Make admin', 'menuitem');
  await see(page, '3 members');
  await checkpoint(page, 'members');
  await press(page, 'Leave group');
  await press(page, 'Leave');
  await see(page, 'No chats yet — find a colleague in Directory.');
  expect([(await sam.all(chatRoutes.list))[0].can.manage, (await wei.all(chatRoutes.list))[0].can.manage]).toEqual([
    true,
    false,
  ]);
});
