import { DAY } from '@muster/contract';
import { sql } from 'kysely';
import { NEVER, schedule, unschedule, type Job, type Tx } from '../../../platform';
import { lockPublication } from '../access';
import { publishChangeSoon } from '../events';
import { withAbleAuthor } from '../owners';
import { sendSummaries } from '../summary';
import { ONLY_SLOT } from '../tables';
import { loadLiveCopies, startFanOut } from './fanOut';
import { loadPlan } from './plan';

/** Sends what is due by now, and sets the timer for the next moment at which anything is. */
export async function alignPublication(tx: Tx, id: string): Promise<void> {
  const plan = await loadPlan(tx, await withAbleAuthor(tx, await lockPublication(tx, id)));
  const { publication } = plan;
  await startFanOut(tx, plan, await loadLiveCopies(tx, plan));
  await publishChangeSoon(tx, id);
  if (publication.withdrawnAt !== null) return unschedule(tx, publicationTimerJob, id);

  const placeZones = [...plan.places.values()].map(plan.zoneOf);
  const zones = [...new Set(placeZones.length > 0 ? placeZones : [plan.zoneOf()])];
  const times = [await sendSummaries(tx, plan, zones), ...zones.map(plan.nextOpeningAt)];
  let isOpen = false;
  for (const zone of zones) {
    const slot = await plan.openSlot(zone);
    if (slot === null) continue;
    times.push(plan.closesAt(slot, zone), plan.due(slot, zone).dueAt + 1);
    isOpen ||= slot !== ONLY_SLOT || plan.due(slot, zone).dueAt >= tx.now();
  }
  // What is overdue stays open to joiners for as long as anyone has it to do, which is looked at daily.
  const hasWork = (await loadLiveCopies(tx, plan)).some((copy) => copy.unfinished > 0);
  const awaitsRights = isOpen && [...plan.places.values()].some((place) => !place.isAllowed);
  if (hasWork || awaitsRights || publication.updatedAt > tx.now() - DAY) times.push(tx.now() + DAY);
  const runAt = Math.min(NEVER, ...times.filter((time) => time > tx.now()));
  if (runAt < NEVER) await schedule(tx, publicationTimerJob, { key: id, payload: id, runAt });
  const endedAt = runAt < NEVER || isOpen ? null : tx.now();
  await tx.db.updateTable('publications').set({ endedAt }).where('id', '=', id).execute();
}

export const publicationTimerJob: Job<string> = {
  kind: 'publicationTimer',
  label: 'Starting or closing a published task',
  run: alignPublication,
};

/** Sends whatever these publications still owe, after this transaction. */
export async function alignSoon(tx: Tx, ids: string[]): Promise<void> {
  for (const id of ids) await schedule(tx, publicationTimerJob, { key: id, payload: id });
}

/** Has every copy of these publications looked at again, after this transaction. */
export async function reviseSoon(tx: Tx, ids: string[]): Promise<void> {
  for (const id of ids) {
    await tx.db
      .updateTable('publications')
      .set({ revision: sql`revision + 1` })
      .where('id', '=', id)
      .execute();
  }
  await alignSoon(tx, ids);
}
