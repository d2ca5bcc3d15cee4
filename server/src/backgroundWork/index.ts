import type { Feature } from '../platform';
import { resolveFailuresJob } from './jobs';
import { routes } from './routes';

/** Shows admins the mail and other stored work that has failed or is waiting. */
export const backgroundWork: Feature = { routes, jobs: [resolveFailuresJob] };
