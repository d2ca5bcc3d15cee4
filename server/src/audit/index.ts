import type { Feature } from '../platform';
import { migrations } from './tables';

export { recordAudit } from './actions';

export const audit: Feature = { migrations };
