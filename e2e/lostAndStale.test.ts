import { accountAdminRoutes, announcementRoutes, formRoutes, hubRoutes, submissionRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { checkpoint, control, field, press, see, seeNo, signedInPage } from './support/browser';
import { depot } from './support/chat';

const FIRST_WENT = /^Your first attempt was saved after all/;

/** The next POST to this path reaches the server, and its answer is lost. */
async function loseNextAnswer(page, path) {
  let isLost = false;
  await page.route(path, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a correction after a lost answer is explained, and a reopened form is not submitted twice', async () => {
  const { server, ana, wei } = await depot();
  const page = await signedInPage(server, ana, 'phone', '/announcements/new');
  async function publish() {
    await press(page, 'Publish');
    await press(page, 'Send');
  }
  await loseNextAnswer(page, '**/announcements');
  await field(page, 'Title').fill('Gate 3 closed');
  await field(page, 'Body').fill('Ice');
  await publish();
  await see(page, 'No connection');
  await field(page, 'Title').fill('Gate 4 closed');
  await press(page, 'Alert', 'tab');
  await publish();
  await see(page, FIRST_WENT);
  await checkpoint(page, 'already-sent');
  await publish();
  await seeNo(page, 'Publish');
  expect(await wei.all(announcementRoutes.list)).toMatchObject([{ priority: 'alert' }, { title: 'Gate 3 closed' }]);

  const fields = [
    { key: 'amount', label: 'Amount', type: 'number', required: true },
    { key: 'hours', label: 'Hours', type: 'number', required: true },
  ];
  const form = await ana.call(formRoutes.create, { body: { title: 'Claim', fields, steps: [wei.id] } });
  await page.goto(`/app/forms/${form.id}`);
  await loseNextAnswer(page, '**/submissions');
  await field(page, 'Amount').fill('86.50');
  await field(page, 'Hours').fill('1.5');
  await press(page, 'Submit');
  await see(page, /needs a connection/);
  await page.reload();
  await press(page, 'Submit');
  await see(page, 'Pending');
  await see(page, '86.50');
  await see(page, '1.5');
  expect(await ana.all(submissionRoutes.list)).toHaveLength(1);

  const hub = await (
    await server.person('Lena Park', { roles: ['moderator'] })
  ).call(hubRoutes.create, { body: { name: 'Yard' } });
  await page.goto(`/app/hubs/${hub.id}/new`);
  await loseNextAnswer(page, '**/posts');
  await field(page, 'Your question').fill('Five?');
  await press(page, 'Post');
  await see(page, 'No connection');
  await field(page, 'Your question').fill('Six?');
  await press(page, 'Post');
  await see(page, FIRST_WENT);
});

test('forms survive a stale editor, a second device, a disabled approver and a leaver', async () => {
  const { server, ana, wei, sam } = await depot();
  const admin = await server.admin();
  const disable = (params) => admin.call(accountAdminRoutes.update, { params, body: { status: 'disabled' } });
  const fields = ['From', 'To'].map((label) => ({ key: label, label, type: 'text' }));
  const design = { title: 'Trip', fields, steps: [wei.id], sharedWith: ['all'] };
  const form = await ana.call(formRoutes.create, { body: design });
  const saveDraft = (body) => ana.call(submissionRoutes.save, { body: { templateId: form.id, draft: true, ...body } });
  const { id } = await saveDraft({ answers: {} });

  const page = await signedInPage(server, ana, 'desktop', `/forms/${form.id}`);
  await press(page, 'Edit form');
  await field(page, 'Title').fill('Travel');
  await ana.call(formRoutes.update, { params: form, body: { ...design, title: 'Journey', steps: [sam.id] } });
  await press(page, 'Save');
  await see(page, /^This was changed after you opened it/);
  await checkpoint(page, 'stale-edit');
  await press(page, 'Save');
  await see(page, 'Goes to Sam Idowu for approval.');
  expect(await ana.call(formRoutes.get, { params: form })).toMatchObject({ title: 'Travel', steps: [sam.id] });

  await page.goto(`/app/forms/submissions/${id}`);
  await field(page, /^From/).fill('Leeds');
  await saveDraft({ id, answers: { To: 'York' } });
  await expect.poll(() => field(page, /^To/).inputValue()).toBe('York');
  expect(await field(page, /^From/).inputValue()).toBe('Leeds');
  await disable(wei);
  await press(page, 'Submit');
  await control(page, 'Copy my answers to a new draft').waitFor();
  await checkpoint(page, 'approver-disabled');
  await loseNextAnswer(page, '**/copy');
  await press(page, 'Copy my answers to a new draft');
  await see(page, /needs a connection/);
  await press(page, 'Copy my answers to a new draft');
  await see(page, 'Goes to Sam Idowu for approval.');
  await press(page, 'Submit');
  await see(page, 'Pending');
  const answers = { From: 'Leeds', To: 'York' };
  expect(await ana.all(submissionRoutes.list)).toMatchObject([
    { state: 'pending', answers },
    { id, state: 'draft', answers },
  ]);

  await disable(ana);
  const admins = await signedInPage(server, admin, 'desktop', `/admin/people/${ana.id}`);
  await press(admins, 'Transfer forms');
  await press(admins, /^Sam Idowu/);
  await press(admins, 'Transfer');
  await see(admins, '1 form transferred to Sam Idowu');
  await sam.call(formRoutes.update, { params: form, body: { ...design, steps: [sam.id], active: false } });
  await admins.goto(`/app/forms/${form.id}`);
  await see(admins, 'This form is closed');
});
