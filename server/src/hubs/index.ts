import type { Feature } from '../platform';
import { routes } from './routes';
import { migrations } from './tables';

export { createHub, setFollowing } from './hubActions';
export { castVote, createPost, replyToPost, setPinned } from './postActions';

export const hubs: Feature = { migrations, routes };
