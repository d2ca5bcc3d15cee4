import type { Feature } from '../platform';
import { routes } from './routes';

export const scim: Feature = { routes };
