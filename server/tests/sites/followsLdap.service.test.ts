import { ldapRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { dnOf, startOpenLdap } from '../workCredentials/support/openLdap';
import { line, organisation, PEOPLE, play, STEPS } from './randomStaff';

const WORKERS = Array.from({ length: PEOPLE }, (_, at) => ({ cn: `Worker ${at}`, employeeNumber: `E${at}` }));

test("random LDAP syncs among files, SCIM calls and edits leave each site's group equal to its active staff plus guests", async () => {
  const [world, ldap] = [await organisation(), await startOpenLdap(WORKERS, onTestFinished)];
  await world.maya.call(ldapRoutes.save, { body: ldap.settings });
  const done = { moves: 0, leavers: 0 };

  /** An entry with no employee number falls outside the filter, as a leaver's does. */
  async function sync({ maya }, lines) {
    for (const [at, { site, manager, isListed }] of lines.entries()) {
      const { cn, employeeNumber } = WORKERS[at];
      const values = { l: site || [], manager: dnOf(WORKERS[manager].cn), mail: [] };
      await ldap.change(dnOf(cn), { ...values, employeeNumber: isListed || at === 0 ? employeeNumber : [] });
    }
    const { ticket } = await maya.call(ldapRoutes.preview);
    const { outcome, counts } = await maya.call(ldapRoutes.sync, { body: { ticket, confirmed: true } });
    expect(outcome).toBe('done');
    for (const kind in done) done[kind] += counts[kind];
    return { status: 200 };
  }

  const steps = { ...STEPS, sync: [fc.array(line, { minLength: PEOPLE, maxLength: PEOPLE }), sync] };
  await play(world, steps, { seed: 1, numRuns: 60 });
  expect(Math.min(done.moves, done.leavers)).toBeGreaterThan(5);
});
