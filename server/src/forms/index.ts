import type { Feature } from '../platform';
import { findSubmission } from './access';
import { routes } from './routes';

export { createForm } from './actions/forms';
export { decideSubmission } from './actions/approvals';
export { saveSubmission } from './actions/submissions';

export const forms: Feature = {
  routes,
  feeds: { 'submission:update': { load: async (_scope, _actor, ids) => ids.map((id) => ({ id })) } },
  fileHolders: { submission: async (scope, actor, id) => (await findSubmission(scope, actor, id)) !== undefined },
};
