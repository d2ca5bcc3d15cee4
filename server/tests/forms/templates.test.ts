import { randomUUID } from 'node:crypto';
import { formRoutes, submissionRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { DATES, office, WEEK } from './support';

const titlesFor = async (person) => (await person.all(formRoutes.list, { query: { limit: 2 } })).map((it) => it.title);

test('a form is listed once, by title, for its owner and whoever it is shared with', async () => {
  const { ana, wei, olga, create, trySubmit } = await office();
  await create({ title: 'Everyone' });
  await create({ title: 'department', sharedWith: ['Finance'] });
  await create({ title: 'Both', sharedWith: ['Finance', ana.id] });
  await create({ title: 'Ána alone', sharedWith: [ana.id.toUpperCase()] });
  const hidden = await create({ title: 'Wei alone', sharedWith: [wei.id] });
  expect(await titlesFor(ana)).toEqual(['Ána alone', 'Both', 'department', 'Everyone']);
  expect(await titlesFor(wei)).toEqual(['Everyone', 'Wei alone']);
  expect(await titlesFor(olga)).toHaveLength(5);
  expect((await ana.attempt(formRoutes.get, { params: hidden })).status).toBe(404);
  expect((await trySubmit(hidden)).status).toBe(404);
});

test('a form that is switched off is seen only by its owner, and takes no submission, not even a draft', async () => {
  const { ana, olga, create, edit, submit, trySubmit } = await office();
  const form = await create();
  const draft = await submit(form, { draft: true });
  await edit(form, { active: false });
  expect(await edit(form, { title: 'Old form' })).toMatchObject({ active: false, version: 3 });
  expect([await titlesFor(ana), await titlesFor(olga)]).toEqual([[], ['Old form']]);
  expect(await trySubmit(form, { id: draft.id })).toMatchObject({ status: 409, body: { code: 'formClosed' } });
  expect(await ana.attempt(formRoutes.get, { params: form })).toMatchObject({
    status: 403,
    body: { code: 'formClosed' },
  });
  const own = await olga.attempt(submissionRoutes.save, { body: { templateId: form.id, answers: { dates: WEEK } } });
  expect(own.status).toBe(409);
});

test('editing makes a new version, and a submission keeps the fields and approvers that it started with', async () => {
  const { ana, wei, sam, olga, design, create, edit, submit, trySubmit } = await office();
  const form = await create();
  const [sent, draft] = [await submit(form), await submit(form, { draft: true })];
  expect((await ana.attempt(formRoutes.update, { params: form, body: design })).status).toBe(403);
  const fields = [{ key: 'why', label: 'Why', type: 'text', required: true }];
  expect(await edit(form, { title: 'Absence', fields, steps: [olga.id] })).toMatchObject({ version: 2 });
  const original = {
    templateVersion: 1,
    title: 'Leave request',
    fields: [DATES],
    approvers: [{ id: wei.id }, { id: sam.id }],
  };
  expect(await ana.call(submissionRoutes.get, { params: sent })).toMatchObject(original);
  expect(await submit(form, { id: draft.id })).toMatchObject({ ...original, state: 'pending' });
  expect((await olga.attempt(submissionRoutes.get, { params: sent })).status).toBe(404);
  expect((await trySubmit(form, { templateVersion: 1 })).body.code).toBe('formChanged');
  expect(await submit(form, { answers: { why: 'Moving' } })).toMatchObject({
    templateVersion: 2,
    waitingFor: { id: olga.id },
  });
});

test('edits at the same moment each get a version, and a repeated create makes one form', async () => {
  const { olga, create, edit } = await office();
  const id = randomUUID();
  const [form] = await Promise.all([create({ id }), create({ id })]);
  const edits = await Promise.all([1, 2, 3].map(() => edit(form, {})));
  expect(edits.map((it) => it.version).sort()).toEqual([2, 3, 4]);
  expect(await titlesFor(olga)).toHaveLength(1);
});

test('a design that could not be filled in or approved is refused at the part that is wrong', async () => {
  const { server, wei, olga, design } = await office();
  const gone = await server.person('Gone Away', { status: 'disabled' });
  for (const [field, changes] of [
    ['title', { title: ' ' }],
    ['fields', { fields: [] }],
    ['fields', { fields: [DATES, DATES] }],
    ['fields.0.key', { fields: [{ ...DATES, key: 'constructor' }] }],
    ['fields.0.options', { fields: [{ ...DATES, type: 'choice' }] }],
    ['fields.0.options', { fields: [{ ...DATES, type: 'choice', options: ['A', 'A '] }] }],
    ['steps', { steps: [] }],
    ['steps', { steps: [wei.id, wei.id] }],
    ['steps', { steps: [gone.id] }],
    ['sharedWith', { sharedWith: [randomUUID()] }],
  ]) {
    const { status, body } = await olga.attempt(formRoutes.create, { body: { ...design, ...changes } });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
});
