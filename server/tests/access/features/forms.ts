import { formRoutes, submissionRoutes } from '@muster/contract';
import { on } from '../world';

export const OPEN = 'GET /forms, POST /forms, GET /submissions, GET /submissions/to-approve/count';

export async function privateCalls({ owner, colleague }) {
  const form = {
    title: 'Private',
    fields: [{ key: 'why', label: 'Why', type: 'text' }],
    steps: [colleague.id],
    sharedWith: [colleague.id],
  };
  const template = await owner.call(formRoutes.create, { body: form });
  const submit = (draft) =>
    owner.call(submissionRoutes.save, { body: { templateId: template.id, answers: { why: 'Private' }, draft } });
  const submission = await submit(false);
  return {
    'GET /forms/:id': on(template),
    'POST /submissions': { body: { templateId: template.id, answers: {} } },
    'PUT /forms/:id': on(template, form),
    'GET /submissions/:id': on(submission),
    'POST /submissions/:id/decision': { ...on(submission, { decision: 'approved' }), by: colleague },
    'POST /submissions/:id/withdraw': on(await submit(false)),
    'POST /submissions/:id/copy': on(await submit(true), {}),
    'DELETE /submissions/:id': on(await submit(true)),
  };
}
