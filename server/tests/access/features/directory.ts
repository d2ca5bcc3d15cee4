import { on } from '../world';

export const OPEN = 'GET /directory, GET /people/:id, GET /departments';

export const privateCalls = ({ owner }) => ({
  // People are visible to all, so the answer is "not allowed" rather than "not found".
  'PUT /people/:id/photo': { ...on(owner, { fileId: null }), outsiderGets: 403 },
});
