import { formRoutes, notificationRoutes, STARTER_FORMS, submissionRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { BOTH_SIZES, checkpoint, control, field, press, see, signedInPage, webServer } from './support/browser';

async function pickDay(page, label, shortcut) {
  await press(page, new RegExp(`^${label}:`));
  await press(page, shortcut);
}

test.each(BOTH_SIZES)('acceptance 9: a leave form is built, corrected, approved and rejected (%s)', async (size) => {
  const server = await webServer();
  const [ana, wei, sam] = await Promise.all(['Ana Ribeiro', 'Wei Chen', 'Sam Idowu'].map((it) => server.person(it)));
  const page = await signedInPage(server, ana, size, '/forms');
  await see(page, 'No forms shared with you.');
  await press(page, 'Build a form');
  await field(page, 'Title').click();
  await field(page, 'Title').fill('Leave');
  await checkpoint(page, 'form-new');
  await press(page, 'Add a field');
  await press(page, 'Date range', 'menuitem');
  await field(page, 'Label').fill('Dates');
  await press(page, 'Required', 'switch');
  for (const { name } of [sam, wei]) {
    await press(page, 'Add an approver');
    await field(page, 'Search by name').fill(name);
    await press(page, new RegExp(`^${name}`));
  }
  await press(page, 'Move Wei Chen up');
  await press(page, /^Everyone/, 'switch');
  await checkpoint(page, 'form-builder');
  await press(page, 'Create form');

  await see(page, 'Goes to Wei Chen, then Sam Idowu for approval.');
  await pickDay(page, 'Dates, start', 'Tomorrow');
  await pickDay(page, 'Dates, end', 'Today');
  await press(page, 'Submit');
  await see(page, 'The end cannot be before the start');
  await checkpoint(page, 'form-error');
  await pickDay(page, 'Dates, end', 'Tomorrow');
  await press(page, 'Submit');
  await see(page, 'Deciding now');

  async function openRequest(approver) {
    const theirs = await signedInPage(server, approver, size, '/forms');
    await press(theirs, 'To approve', 'tab');
    await press(theirs, /^Leave.*Ana Ribeiro/);
    return theirs;
  }
  await press(await openRequest(wei), 'Approve');
  const second = await openRequest(sam);
  await press(second, 'Reject');
  await see(second, 'Say why you are rejecting this');
  await field(second, 'Comment').click();
  await checkpoint(second, 'form-approve');
  await field(second, 'Comment').fill('That is stocktake week.');
  await press(second, 'Reject');

  for (const shown of ['Rejected', /^Approved · Today/, /^Rejected · Today/, 'That is stocktake week.'])
    await see(page, shown);
  await checkpoint(page, 'form-rejected');
});

test('a claim survives going offline, a reload and a draft, and reads the same in another time zone', async () => {
  const server = await webServer();
  const [ana, wei] = [await server.person('Ana Ribeiro'), await server.person('Wei Chen')];
  const { title, fields } = STARTER_FORMS[1];
  const paidOn = { key: 'paid', label: 'Paid on', type: 'date', required: true };
  const form = await wei.call(formRoutes.create, {
    body: { title, fields: [...fields, paidOn], steps: [wei.id], sharedWith: [ana.id] },
  });
  const auckland = { locale: 'de-DE', timezoneId: 'Pacific/Auckland' };
  const page = await signedInPage(server, ana, 'phone', `/forms/${form.id}`, auckland);
  await field(page, 'Purpose of the trip').fill('Audit in Hamburg');
  await field(page, 'Amount').fill('1.250');
  await pickDay(page, 'Travel dates, start', / 15\. /);
  await pickDay(page, 'Travel dates, end', / 16\. /);
  await pickDay(page, 'Paid on', / 17\. /);
  await press(page, 'Attach a file');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'File', 'menuitem');
  await (await chooser).setFiles({ name: 'taxi.txt', mimeType: 'text/plain', buffer: Buffer.from('Taxi') });
  await see(page, 'taxi.txt');
  await press(page, 'Submit');
  await see(page, /^Enter a number/);
  await field(page, 'Amount').fill('1250,50');

  await page.context().setOffline(true);
  await press(page, 'Submit');
  await see(page, /needs a connection/);
  await checkpoint(page, 'form-offline');
  await page.context().setOffline(false);
  await page.reload();
  await press(page, 'Save draft');
  await control(page, 'Delete draft').waitFor();
  expect(await field(page, 'Amount').inputValue()).toBe('1250,50');
  await press(page, 'Submit');
  await see(page, 'Deciding now');

  const [{ id, answers }] = await wei.all(submissionRoutes.list, { query: { filter: 'toApprove' } });
  expect(answers).toMatchObject({ amount: 1250.5, dates: { start: expect.stringMatching(/-15$/) } });
  const west = await signedInPage(server, wei, 'desktop', `/forms/submissions/${id}`, {
    timezoneId: 'America/Vancouver',
  });
  await see(west, /^15 \w+ \d+ – 16 /);
  await see(west, /^17 \w+ \d+$/);
  await control(west, 'Download taxi.txt').waitFor();
  await press(west, 'To approve', 'tab');
  await checkpoint(west, 'form-claim');
  await expect.poll(async () => (await wei.call(notificationRoutes.unread)).count).toBe(0);

  await press(page, 'Withdraw submission');
  await press(page, 'Withdraw');
  await see(west, 'Nothing to approve');
  await press(page, 'Back');
  await press(page, 'My submissions', 'tab');
  await control(page, /^Travel reimbursement.*Withdrawn/).waitFor();
  await checkpoint(page, 'form-mine');
});
