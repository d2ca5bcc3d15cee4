import type { Feature } from '../platform';

export const taskTracking: Feature = {};
