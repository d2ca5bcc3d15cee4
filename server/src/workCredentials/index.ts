import type { Feature } from '../platform';

export const workCredentials: Feature = {};
