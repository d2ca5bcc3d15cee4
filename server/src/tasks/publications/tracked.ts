import { DAY, shiftDay } from '@muster/contract';
import { sql } from 'kysely';
import { requireFullSignIn } from '../../accounts';
import { yieldingBatches, type Scope, type UserActor } from '../../platform';
import { partRunsOf, type PartRun, type SizedTask } from '../tracking/partRuns';
import type { Period } from '../tracking/period';
import { authorise, publicationsKnownTo, type AccessedPublication } from './access';
import { reportIdsOf } from './oversight';
import { loadRights } from './rights';
import { partsOfReports, wholeCopies } from './rollUp/copies';

/** A repeat at every site has hundreds of copies a day, so they are read this much at a time. */
const SPAN_PER_READ = 7 * DAY;

const AS_TASK = ['copy.taskId as id', 'copy.total as partsTotal', 'copy.placeId as assigneeGroupId'] as const;

/** The copies that the viewer sees whole, and that are pending or may have been finished in the period. */
async function trackedCopies(scope: Scope, publication: AccessedPublication, { since, to }: Period) {
  if (publication.sight === 'reports') return [];
  const copies = wholeCopies(scope, publication).select(AS_TASK);
  const found: SizedTask[] = await copies.where('copy.isPending', '=', sql.lit(1)).execute();
  const span = publication.repeat ? SPAN_PER_READ : scope.now() + 1;
  const starts: number[] = [];
  for (let start = Math.max(since, publication.createdAt); start <= scope.now(); start += span) starts.push(start);
  for await (const [start] of yieldingBatches(starts, 1)) {
    const changed = copies.where('copy.changedAt', '>=', start!).where('copy.changedAt', '<', start! + span);
    // A site's day can be up to two ahead of the viewer's.
    found.push(...(await changed.where('copy.slot', '<=', shiftDay(to, 2)).execute()));
  }
  return [...new Map(found.map((copy) => [copy.id, copy])).values()];
}

const copiesOfReports = (scope: Scope, publication: AccessedPublication, { since }: Period) =>
  partsOfReports(scope, publication)
    .select(AS_TASK)
    .distinct()
    .where((copy) => copy('copy.isPending', '=', 1).or('copy.changedAt', '>=', since))
    .execute();

/** All the published work that the viewer's roll-ups show, for the tracking page. */
export async function* publishedParts(scope: Scope, actor: UserActor, period: Period): AsyncGenerator<PartRun> {
  requireFullSignIn(actor);
  const rights = await loadRights(scope, actor.id);
  for await (const [row] of yieldingBatches(await publicationsKnownTo(scope, actor.id).execute(), 1)) {
    const seen = authorise(row!, rights);
    if (!seen) continue;
    const publication = { id: seen.id, name: seen.title };
    for await (const run of partRunsOf(scope, await trackedCopies(scope, seen, period))) yield { ...run, publication };
    if (!seen.reachesReports) continue;
    for await (const { parts, tasks } of partRunsOf(scope, await copiesOfReports(scope, seen, period)))
      yield { parts: sql`${parts} and "assigneeId" in ${reportIdsOf(actor.id)}`, tasks, publication };
  }
}
