import type { Feature } from '../platform';

export const announcements: Feature = {};
