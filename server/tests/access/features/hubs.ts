import { hubRoutes, postRoutes } from '@muster/contract';
import { on } from '../world';

export const BY_ROLE = 'POST /hubs, PUT /posts/:id/pin, DELETE /posts/:id/pin';

export const OPEN = `
  GET /hubs, GET /hubs/:id, PUT /hubs/:id/follow, DELETE /hubs/:id/follow, GET /hubs/:id/posts, POST /hubs/:id/posts
  GET /posts/:id, PUT /posts/:id/vote, GET /posts/:id/replies, POST /posts/:id/replies
`;

export async function privateCalls({ owner }) {
  const hub = await owner.call(hubRoutes.create, { body: { name: 'Open to all', description: '' } });
  const post = await owner.call(postRoutes.create, on(hub, { type: 'survey', body: 'Tea?', options: ['Yes', 'No'] }));
  const reply = await owner.call(postRoutes.reply, on(post, { body: 'Coffee' }));
  // Posts are visible to all, so the answer is "not allowed" rather than "not found".
  return {
    'DELETE /replies/:id': { ...on(reply), outsiderGets: 403 },
    'DELETE /posts/:id': { ...on(post), outsiderGets: 403 },
  };
}
