import type { Feature } from '../platform';
import { routes } from './routes';

export { createHub, setFollowing } from './hubActions';
export { castVote, createPost, replyToPost, setPinned } from './postActions';

export const hubs: Feature = { routes };
