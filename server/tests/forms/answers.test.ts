import { fileRoutes, submissionRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { DATES, office, WEEK } from './support';

const FIELDS = [
  { key: 'why', label: 'Why', type: 'text', required: true },
  { key: 'cost', label: 'Cost', type: 'number', required: true },
  { key: 'back', label: 'Back on', type: 'date' },
  DATES,
  { key: 'kind', label: 'Kind', type: 'choice', options: ['Annual', 'Sick'] },
  { key: 'files', label: 'Files', type: 'attachment' },
];
const VALID = { why: 'Moving', cost: 0, back: '2028-02-29', dates: { start: WEEK.end, end: WEEK.end }, kind: 'Sick' };
const upload = (person) => person.call(fileRoutes.upload, { file: { name: 'receipt.txt', content: 'Taxi 12.50' } });
const statusOfDownload = async (person, file) => (await person.attempt(fileRoutes.download, { params: file })).status;

test('each kind of field is checked, and the refusal names the field', async () => {
  const { ana, create, submit, trySubmit } = await office();
  const form = await create({ fields: FIELDS });
  for (const [path, message, changes] of [
    ['answers.why', 'Required', { why: undefined }],
    ['answers.why', 'Required', { why: '  ' }],
    ['answers.cost', 'Required', { cost: null }],
    ['answers.dates', 'Required', { dates: {} }],
    ['answers.cost', /Enter a number/, { cost: 'twelve' }],
    ['answers.back', 'Enter a date', { back: '2027-02-29' }],
    ['answers.back', 'Enter a date', { back: '2027-03-01T00:00:00Z' }],
    ['answers.dates.end', /before the start/, { dates: { start: WEEK.end, end: WEEK.start } }],
    ['answers.dates.end', 'Enter a date', { dates: { start: WEEK.start } }],
    ['answers.kind', /one of the options/, { kind: 'Sabbatical' }],
    ['answers.files.0', /Invalid/, { files: ['receipt'] }],
    ['answers', /extra/, { extra: 'x' }],
  ]) {
    const { status, body } = await trySubmit(form, { answers: { ...VALID, ...changes } });
    expect([status, body.fields]).toEqual([400, { [path]: expect.stringMatching(message) }]);
  }
  expect(await ana.all(submissionRoutes.list)).toEqual([]);
  expect((await submit(form, { answers: { ...VALID, files: [] } })).answers).toEqual(VALID);
});

test('a draft may be unfinished, is private, and is checked in full when it is sent', async () => {
  const { ana, wei, create, submit, trySubmit } = await office();
  const form = await create({ fields: FIELDS });
  const answers = { dates: { start: WEEK.start } };
  const draft = await submit(form, { draft: true, answers });
  expect(draft).toMatchObject({ state: 'draft', answers, waitingFor: null });
  expect((await wei.attempt(submissionRoutes.get, { params: draft })).status).toBe(404);
  const taken = await wei.attempt(submissionRoutes.save, {
    body: { id: draft.id, templateId: form.id, answers: VALID },
  });
  expect(taken.status).toBe(409);
  expect((await trySubmit(form, { id: draft.id, answers })).status).toBe(400);
  expect(await submit(form, { id: draft.id, answers: VALID })).toMatchObject({ id: draft.id, state: 'pending' });
  expect((await trySubmit(form, { id: draft.id, draft: true, answers })).body.code).toBe('alreadySent');
  expect(await submit(form, { id: draft.id, draft: true, answers: VALID })).toMatchObject({
    state: 'pending',
    answers: VALID,
  });
  expect((await ana.attempt(submissionRoutes.discard, { params: draft })).status).toBe(409);
});

test('a deleted draft takes its files along, and a late retry does not bring it back', async () => {
  const { ana, create, submit, trySubmit } = await office();
  const form = await create({ fields: FIELDS });
  const [first, second] = [await upload(ana), await upload(ana)];
  const draft = await submit(form, { draft: true, answers: { files: [first.fileId, second.fileId] } });
  const body = { id: draft.id, draft: true, answers: { files: [second.fileId] } };
  expect((await submit(form, body)).attachments).toEqual([second]);
  await ana.call(submissionRoutes.discard, { params: draft });
  expect([await statusOfDownload(ana, first), await statusOfDownload(ana, second)]).toEqual([404, 404]);
  expect((await trySubmit(form, body)).status).toBe(404);
  expect(await ana.all(submissionRoutes.list)).toEqual([]);
});

test('answers and files are seen by the submitter and the approvers, and not by the designer or an admin', async () => {
  const { server, ana, wei, sam, olga, create, submit, trySubmit } = await office();
  const form = await create({ fields: FIELDS });
  expect((await trySubmit(form, { answers: { ...VALID, files: [(await upload(wei)).fileId] } })).status).toBe(400);
  const file = await upload(ana);
  const submission = await submit(form, { answers: { ...VALID, files: [file.fileId] } });
  for (const person of [ana, wei, sam, olga, await server.admin()]) {
    const expected = [ana, wei, sam].includes(person) ? 200 : 404;
    expect((await person.attempt(submissionRoutes.get, { params: submission })).status).toBe(expected);
    expect(await statusOfDownload(person, file)).toBe(expected);
  }
});
