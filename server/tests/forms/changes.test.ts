import { randomUUID } from 'node:crypto';
import { accountAdminRoutes, fileRoutes, formRoutes, notificationRoutes, submissionRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { DATES, decide, office, WEEK } from './support';

const NOTE = { key: 'note', label: 'Note', type: 'text' };
const refusal = (code, more = {}) => ({ status: 409, body: { code, ...more } });
const disable = (admin, person) =>
  admin.call(accountAdminRoutes.update, { params: person, body: { status: 'disabled' } });

test('a stale edit of a form keeps newer approvers and sharing, and is refused where both changed', async () => {
  const { olga, sam, design, create, edit } = await office();
  const form = await create();
  const base = { ...design, fields: form.fields };
  await edit(form, { steps: [sam.id], sharedWith: ['Finance'], base });
  const merged = await edit(form, { title: 'Time off', base });
  expect(merged).toMatchObject({ title: 'Time off', steps: [sam.id], sharedWith: ['Finance'] });
  const clash = await olga.attempt(formRoutes.update, { params: form, body: { ...design, title: 'Holiday', base } });
  expect(clash).toMatchObject(refusal('staleEdit', { current: { title: 'Time off' } }));
  expect(await olga.call(formRoutes.get, { params: form })).toEqual(merged);
});

test('two devices save one draft: different answers are merged, and the same one is refused', async () => {
  const { create, submit, trySubmit } = await office();
  const form = await create({ fields: [DATES, NOTE] });
  const { id, answers: base } = await submit(form, { draft: true, answers: { note: 'Moving' } });
  await submit(form, { id, base, draft: true, answers: { note: 'Moving', dates: WEEK } });
  expect((await submit(form, { id, base, draft: true, answers: {} })).answers).toEqual({ dates: WEEK });
  const clash = await trySubmit(form, { id, base, answers: { note: 'Wedding', dates: WEEK } });
  expect(clash).toMatchObject(refusal('staleEdit', { current: { 'answers.note': null } }));
  await submit(form, { id });
  expect(await trySubmit(form, { id, draft: true, answers: { note: 'Late' } })).toMatchObject(refusal('alreadySent'));
});

test('nothing is submitted to a disabled approver, and a draft moves to the current version with its files', async () => {
  const { server, ana, wei, sam, create, edit, submit, trySubmit } = await office();
  const fields = [DATES, { key: 'proof', label: 'Proof', type: 'attachment' }];
  const form = await create({ fields });
  const { fileId } = await ana.call(fileRoutes.upload, { file: { name: 'note.txt', content: 'Doctor' } });
  const draft = { id: randomUUID(), answers: { dates: WEEK, proof: [fileId] } };
  await submit(form, { ...draft, draft: true });
  await disable(await server.admin(), sam);
  expect(await trySubmit(form)).toMatchObject(refusal('approverDisabled', { hasNewerVersion: false }));
  await edit(form, { fields, active: false });
  await edit(form, { fields, steps: [wei.id], active: true });
  expect(await trySubmit(form, draft)).toMatchObject(refusal('approverDisabled', { hasNewerVersion: true }));
  expect(await trySubmit(form, { ...draft, templateVersion: 2 })).toMatchObject(refusal('formChanged'));

  const sent = await submit(form, { ...draft, templateVersion: 3 });
  expect(await ana.call(submissionRoutes.get, { params: sent })).toMatchObject({
    templateVersion: 3,
    approvers: [{ id: wei.id }],
    attachments: [{ fileId }],
  });
  expect(await wei.call(submissionRoutes.approvalCount)).toEqual({ count: 1 });
  await decide(wei, sent);
  expect(await wei.call(submissionRoutes.approvalCount)).toEqual({ count: 0 });
});

test("an admin gives a leaver's forms to a successor, who can edit them", async () => {
  const { server, ana, olga, design, create } = await office();
  const admin = await server.admin();
  const closed = await create({ active: false, sharedWith: [] });
  await create({ title: 'Parking' });
  const transfer = (to) => admin.attempt(formRoutes.transfer, { params: olga, body: { successorId: to.id } });
  expect((await transfer(ana)).status).toBe(409);
  await disable(admin, olga);
  expect(await admin.call(formRoutes.ownedBy, { params: olga })).toEqual({ count: 2 });
  expect((await transfer(olga)).status).toBe(400);
  expect([(await transfer(ana)).body, (await transfer(ana)).body]).toEqual([{ transferred: 2 }, { transferred: 0 }]);

  expect(await ana.all(formRoutes.list)).toMatchObject([{ can: { edit: true } }, { can: { edit: true } }]);
  expect(await ana.call(formRoutes.update, { params: closed, body: design })).toMatchObject({ version: 2 });
  expect(await ana.all(notificationRoutes.list)).toMatchObject([{ title: 'Maya Okafor transferred 2 forms to you' }]);
});
