import type { Feature } from '../platform';

export const forms: Feature = {};
