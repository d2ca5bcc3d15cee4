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

test('a number keeps the decimals that it was typed with, also when two devices save the draft', async () => {
  const { create, submit } = await office();
  const form = await create({ fields: ['amount', 'hours'].map((key) => ({ key, label: key, type: 'number' })) });
  const { id, answers: base } = await submit(form, { draft: true, answers: {} });
  await submit(form, { id, base, draft: true, answers: { amount: 86.5 }, decimals: { amount: 2 } });
  const sent = await submit(form, { id, base, answers: { hours: 1.5 }, decimals: { hours: 1, amount: 0, other: 3 } });
  expect([sent.answers, sent.decimals]).toEqual([
    { amount: 86.5, hours: 1.5 },
    { amount: 2, hours: 1 },
  ]);
});

test('nothing is submitted to a disabled approver, and a new draft takes the answers and files that still fit', async () => {
  const { server, ana, wei, sam, create, edit, submit, trySubmit } = await office();
  const kept = [DATES, { key: 'proof', label: 'Proof', type: 'attachment' }];
  const choice = (...options) => ({ key: 'kind', label: 'Kind', type: 'choice', options });
  const form = await create({ fields: [...kept, NOTE, choice('Annual', 'Sick')] });
  const { fileId } = await ana.call(fileRoutes.upload, { file: { name: 'note.txt', content: 'Doctor' } });
  const draft = { id: randomUUID(), answers: { dates: WEEK, proof: [fileId], note: 'Flu', kind: 'Sick' } };
  const saved = await submit(form, { ...draft, draft: true });
  await disable(await server.admin(), sam);
  expect(await trySubmit(form)).toMatchObject(refusal('approverDisabled', { hasNewerVersion: false }));
  await edit(form, { fields: [...kept, choice('Annual')], steps: [wei.id] });
  expect(await trySubmit(form, draft)).toMatchObject(refusal('approverDisabled', { hasNewerVersion: true }));

  const copy = await ana.call(submissionRoutes.copy, { params: draft, body: {} });
  expect(copy).toMatchObject({ state: 'draft', templateVersion: 2, attachments: [{ name: 'note.txt' }] });
  expect(copy.answers).toEqual({ dates: WEEK, proof: [copy.attachments[0].fileId] });
  expect(await ana.call(submissionRoutes.get, { params: draft })).toEqual(saved);
  await ana.call(submissionRoutes.discard, { params: draft });

  const sent = await submit(form, { id: copy.id, answers: copy.answers });
  expect(sent).toMatchObject({ approvers: [{ id: wei.id }], attachments: copy.attachments });
  expect((await wei.attempt(submissionRoutes.copy, { params: sent, body: {} })).status).toBe(409);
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
