import type { Feature } from '../platform';
import { releaseLeaversNames } from './actions';
import { routes } from './routes';

export const scim: Feature = { routes, listeners: [releaseLeaversNames] };
