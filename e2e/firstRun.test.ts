import { test } from 'vitest';
import { setupLink } from '../server/src/accounts';
import { PASSWORD } from '../server/tests/support/testServer';
import { checkpoint, enterCredentials, field, goTo, openPage, press, see, visible, webServer } from './support/browser';

test('from an empty store to two imported people who chat and finish a task', async () => {
  const server = await webServer();
  const admin = await openPage(server, 'desktop', (await setupLink(server.ctx)).split('/app')[1]);
  for (const [label, value] of Object.entries({
    Organisation: 'Northwind',
    'Your name': 'Maya Okafor',
    'E-mail': 'maya@example.test',
    Password: PASSWORD,
  })) {
    await field(admin, label).fill(value);
  }
  await checkpoint(admin, 'setup');
  await press(admin, 'Create admin');
  await goTo(admin, 'Admin');
  await press(admin, 'Import staff');
  const [chooser] = await Promise.all([admin.waitForEvent('filechooser'), press(admin, 'Choose a file')]);
  const csv =
    'email,name,title,department\nana@example.test,Ana Ribeiro,Shift Lead,Operations\nwei@example.test,Wei Chen,Analyst,Finance';
  await chooser.setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await press(admin, 'Import 2 changes');
  await see(admin, /2 created/);
  await press(admin, 'People');

  async function welcome(name, email, size) {
    await press(admin, new RegExp(name));
    await press(admin, 'Issue temporary password');
    await press(admin, 'Issue');
    const temporary = await visible(admin.getByTestId('temporary-password')).textContent();
    await checkpoint(admin, 'account');
    await press(admin, 'People');
    await see(admin, 'Leave without the password?');
    await press(admin, 'Leave');
    const page = await openPage(server, size);
    await enterCredentials(page, email, temporary);
    await field(page, 'New password').fill(PASSWORD);
    await press(page, 'Save and continue');
    return page;
  }
  const ana = await welcome('Ana Ribeiro', 'ana@example.test', 'desktop');
  const wei = await welcome('Wei Chen', 'wei@example.test', 'phone');

  await goTo(ana, 'Directory');
  await press(ana, /Wei Chen/);
  await press(ana, 'Message');
  await field(ana, /^Message/).fill('Are the figures in?');
  await ana.keyboard.press('Enter');
  await see(wei, 'Are the figures in?');
  await checkpoint(wei, 'chats');
  await press(wei, /Ana Ribeiro/);
  await field(wei, /^Message/).fill('Nearly there');
  await press(wei, 'Send');
  await see(ana, 'Nearly there');
  await checkpoint(ana, 'chat');
  await checkpoint(wei, 'chat');
  await press(wei, 'Back');

  await goTo(ana, 'Tasks');
  await press(ana, 'New task');
  await field(ana, 'Title').fill('Send the figures');
  await press(ana, /^Assign to/);
  await checkpoint(ana, 'assignee');
  await press(ana, /Wei Chen/);
  await press(ana, 'Create task');
  // The other one says that credentials were issued.
  await press(wei, 'Notifications, 2 unread');
  await checkpoint(wei, 'notifications');
  await press(wei, /assigned you a task/);
  await press(wei, 'Finish');
  await see(ana, 'Reopen');
  await checkpoint(ana, 'task');
  await checkpoint(wei, 'task');
});
