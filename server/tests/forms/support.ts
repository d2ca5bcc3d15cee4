import { formRoutes, submissionRoutes } from '@muster/contract';
import { testServer } from '../support/testServer';

export const DATES = { key: 'dates', label: 'Dates', type: 'dateRange', required: true };
export const WEEK = { start: '2027-03-01', end: '2027-03-05' };

/** Ana submits, Wei and Sam approve in turn, and Olga designed the form. */
export async function office() {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro', { department: 'Finance' });
  const [wei, sam, olga] = await Promise.all(['Wei Chen', 'Sam Idowu', 'Olga Novak'].map((it) => server.person(it)));
  const design = { title: 'Leave request', fields: [DATES], steps: [wei.id, sam.id], sharedWith: ['all'] };
  const create = (changes = {}) => olga.call(formRoutes.create, { body: { ...design, ...changes } });
  const edit = (form, changes) => olga.call(formRoutes.update, { params: form, body: { ...design, ...changes } });
  const trySubmit = (form, body = {}) =>
    ana.attempt(submissionRoutes.save, { body: { templateId: form.id, answers: { dates: WEEK }, ...body } });
  const submit = (form, body = {}) =>
    ana.call(submissionRoutes.save, { body: { templateId: form.id, answers: { dates: WEEK }, ...body } });
  return { server, ana, wei, sam, olga, design, create, edit, submit, trySubmit };
}

export const decide = (person, submission, decision = 'approved', comment = undefined) =>
  person.attempt(submissionRoutes.decide, { params: submission, body: { decision, comment } });
