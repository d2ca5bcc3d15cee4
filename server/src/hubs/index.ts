import type { Feature } from '../platform';

export const hubs: Feature = {};
