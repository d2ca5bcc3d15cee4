import { chatRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../server/tests/support/groups';
import { BOTH_SIZES, checkpoint, field, goTo, press, see, seeNo, signedInPage, webServer } from './support/browser';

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
  const chat = page.url();
  await page.goto(person);
  await press(page, 'Message');
  await page.waitForURL(chat);
  expect(await wei.all(chatRoutes.list)).toHaveLength(1);
});

test.each(BOTH_SIZES)(
  'acceptance 5: a message sent offline shows "sending" and is delivered once (%s)',
  async (size) => {
    const server = await webServer();
    const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
    const group = await createGroup(ana, [wei]);
    const page = await signedInPage(server, ana, size, `/chats/${group.id}`);
    await see(page, 'Write the first one below.');
    await page.context().setOffline(true);
    await see(page, 'Offline');
    await field(page, /^Message/).fill('Bay 3 is clear');
    await press(page, 'Send');
    await see(page, 'sending');
    await see(page, 'Offline · 1 waiting');
    await checkpoint(page, 'offline');
    await page.context().setOffline(false);
    await seeNo(page, 'sending');
    expect(await wei.all(chatRoutes.messages, { params: group })).toMatchObject([{ body: 'Bay 3 is clear' }]);
  },
);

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
  await press(page, /Wei Chen/, 'checkbox');
  await checkpoint(page, 'new-group');
  await press(page, 'Create');
  await press(page, 'Members');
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
