import type { Feature } from '../platform';
import { routes } from './routes';

export { authenticateApiToken } from './access';

export const apiTokens: Feature = { routes };
