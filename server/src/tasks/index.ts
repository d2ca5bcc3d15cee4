import type { Feature } from '../platform';
import { taskFeed } from './queries';
import { routes } from './routes';
import { migrations } from './tables';

export { createTask, setStatus } from './actions';

export const tasks: Feature = { migrations, routes, feeds: { 'task:update': taskFeed } };
