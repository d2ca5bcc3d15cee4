import { accountAdminRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { mailbox, smtpError } from '../server/tests/support/mailbox';
import { checkpoint, control, press, see, seeNo, signedInPage, SIZES, webServer } from './support/browser';

test('an admin sees why invitations failed, tests the relay, retries one and dismisses the other', async () => {
  const box = await mailbox();
  const server = await webServer({ env: { ...box.env, MUSTER_LOG_LEVEL: 'silent' } });
  const [maya, ana, wei] = [await server.admin(), await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  box.screen = () => smtpError(550, 'Relaying denied');
  for (const params of [ana, wei]) await maya.call(accountAdminRoutes.invite, { params });
  await server.advance();

  const page = await signedInPage(server, maya, 'desktop', '/admin/overview');
  await see(page, '2 failed');
  await press(page, 'Send a test mail');
  await see(page, /It was not sent.*550 Relaying denied/);
  await checkpoint(page, 'background-work');
  box.screen = () => null;
  await press(page, 'Send a test mail');
  await see(page, `The relay accepted a mail for ${maya.email}.`);

  await page.setViewportSize(SIZES.phone);
  await control(page, 'Retry').scrollIntoViewIfNeeded();
  await checkpoint(page, 'background-work');
  await press(page, /^Ana Ribeiro/, 'link');
  await see(page, ana.email);
  await control(page, 'Retry').scrollIntoViewIfNeeded();
  await checkpoint(page, 'background-work-person');
  await press(page, 'Retry');
  await seeNo(page, /failed|waiting/);
  await expect.poll(() => box.messages.map(({ to }) => to)).toEqual([maya.email, ana.email]);

  await page.goBack();
  await see(page, '1 failed');
  await press(page, 'Dismiss');
  await see(page, 'Dismiss failed work?');
  await press(page, 'Dismiss');
  await see(page, 'Nothing has failed, and nothing is waiting.');
});
