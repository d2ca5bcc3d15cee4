import { test } from 'vitest';
import { organisation, play, STEPS } from './randomStaff';

test.each([1, 2, 3])(
  "random files, SCIM calls and edits leave each site's group equal to its active staff plus guests (seed %i)",
  async (seed) => play(await organisation(), STEPS, { seed, numRuns: 60 }),
);
