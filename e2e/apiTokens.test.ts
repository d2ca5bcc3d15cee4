import { directoryRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createGroup } from '../server/tests/support/groups';
import { BOTH_SIZES, checkpoint, control, field, press, see, seeNo, signedInPage, webServer } from './support/browser';

test.each(BOTH_SIZES)('an admin makes a token, confirms an address that it set, and revokes it (%s)', async (size) => {
  const server = await webServer();
  const [maya, ana] = [await server.admin(), await server.person('Ana Ribeiro', { employeeId: 'A1' })];
  await createGroup(maya, [ana], 'Night shift');
  const page = await signedInPage(server, maya, size, '/admin/api-tokens', { permissions: ['clipboard-write'] });
  await press(page, 'New token');
  await field(page, 'Name').fill('HR feed');
  await press(page, /^Staff import/, 'checkbox');
  await press(page, /^Tasks/, 'checkbox');
  await page.getByPlaceholder('Add a site or one of your groups').fill('night');
  await press(page, /^Night shift/);
  await checkpoint(page, 'api-token-new');
  await press(page, 'Create token');
  const feed = server.withToken(await page.getByTestId('api-token').innerText());
  await checkpoint(page, 'api-token-secret');
  await press(page, 'Copy');

  const file = { name: 'staff.csv', content: 'Employee ID,Name,Email\nA1,Ana Ribeiro,ana@elsewhere.test' };
  expect((await feed.call(directoryRoutes.importStaff, { file })).updated).toBe(1);
  await page.goto(`/app/admin/people/${ana.id}`);
  await control(page, 'Confirm address').waitFor();
  await checkpoint(page, 'api-token-address');
  await press(page, 'Confirm address');
  await seeNo(page, /really theirs/);

  await page.goto('/app/admin/api-tokens');
  await see(page, /Staff import · Tasks · Night shift/);
  await see(page, /^Last used: Today/);
  await field(page, 'Attribute that names the site').fill('addresses[type eq "work"].locality');
  await press(page, 'Save');
  await see(page, 'Saved');
  await checkpoint(page, 'api-tokens');
  await press(page, 'Revoke');
  await see(page, 'Revoke HR feed?');
  await press(page, 'Revoke');
  await see(page, 'HR feed revoked');
  expect((await feed.attempt(directoryRoutes.importStaff, { file })).status).toBe(401);
});
