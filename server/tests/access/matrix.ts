import { readdirSync } from 'node:fs';

/**
 * Each file in features/ places that feature's routes and events, by exporting any of:
 * - PUBLIC: anyone may call these, signed in or not.
 * - BY_ROLE: these need a role, although their path is not under /admin.
 * - OPEN: any signed-in person may call these. They reach only the caller's own records, or what is open to all.
 * - privateCalls(world): makes private records, and gives a call of every other route and event. Made in order, each by
 *   the owner or by its `by`, all must succeed. An outsider gets 404, or the call's `outsiderGets`.
 */
const features = await Promise.all(
  readdirSync(`${import.meta.dirname}/features`)
    .sort()
    .map((file) => import(`${import.meta.dirname}/features/${file}`)),
);

const listed = (name) => features.flatMap((feature) => feature[name]?.trim().split(/\s*[,\n]\s*/) ?? []);
export const [PUBLIC, BY_ROLE, OPEN] = ['PUBLIC', 'BY_ROLE', 'OPEN'].map(listed);

export async function privateCalls(world) {
  const calls = {};
  for (const feature of features) Object.assign(calls, await feature.privateCalls?.(world));
  return calls;
}

export const nameOf = (definition) => definition.event ?? `${definition.method} ${definition.path}`;
