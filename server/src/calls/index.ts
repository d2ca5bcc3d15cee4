import type { Feature } from '../platform';

export const calls: Feature = {};
