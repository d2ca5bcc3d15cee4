import { accountAdminRoutes } from '@muster/contract';
import { test } from 'vitest';
import { BOTH_SIZES, checkpoint, enterCredentials, goTo, openPage, press, see, webServer } from './support/browser';

test.each(BOTH_SIZES)('acceptance 1: signing in lands on Chats with the empty state (%s)', async (size) => {
  const server = await webServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro')];
  const page = await openPage(server, size);
  await enterCredentials(page, ana.email, 'not the password');
  await see(page, 'Wrong e-mail or password.');
  await checkpoint(page, 'sign-in');
  await page.context().setOffline(true);
  await enterCredentials(page, ana.email);
  await see(page, 'No connection');
  await page.context().setOffline(false);
  await press(page, 'Sign in');
  await see(page, 'No chats yet — find a colleague in Directory.');
  await page.reload();
  await see(page, 'No chats yet — find a colleague in Directory.');
  await checkpoint(page, 'no-chats');
  await goTo(page, 'Settings');
  await see(page, 'Mentions');
  await checkpoint(page, 'settings');
  await maya.call(accountAdminRoutes.update, { params: ana, body: { status: 'disabled' } });
  await see(page, 'This account is disabled. Ask your administrator.');
});
