import type { Feature } from '../platform';
import { routes } from './routes';

export { recordAudit } from './actions';

export const audit: Feature = { routes };
