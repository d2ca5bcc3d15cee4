import type { Feature } from '../platform';
import { routes } from './routes';

export { createHub, setFollowing } from './actions/hubs';
export { castVote, createPost, replyToPost, setPinned } from './actions/posts';

export const hubs: Feature = { routes };
