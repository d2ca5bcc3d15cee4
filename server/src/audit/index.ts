import type { Feature } from '../platform';
import { routes } from './routes';
import { migrations } from './tables';

export { recordAudit } from './actions';

export const audit: Feature = { migrations, routes };
