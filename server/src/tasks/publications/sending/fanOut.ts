import { NO_PLACE } from '@muster/contract';
import { loadGroups } from '../../../groups';
import { batchesOf, defineListJob, groupBy, type Tx } from '../../../platform';
import { lockPublication } from '../access';
import { publishChangeSoon } from '../events';
import type { Place } from '../places';
import type { CopyRow } from '../tables';
import { copiesOf } from './copies';
import { errandsForCopy, isOver, peopleAt, runErrands, type Errand } from './errands';
import { loadPlan, type Plan } from './plan';
import { PEOPLE_PER_LOOSE_COPY } from './recipients';

/** A batch reaches about this many people, and each site or copy in it costs as much as `COST_OF_COPY` more. */
const PEOPLE_PER_BATCH = 400;
const COST_OF_COPY = 25;
/** An import makes its sites first, so one that is empty now may be full by the time its batch runs. */
const SIZE_OF_NEW_SITE = 75;

/** Each item is a whole batch, since sites differ in size. */
export const fanOutJob = defineListJob<Errand[], string>({
  kind: 'publicationFanOut',
  label: 'Sending a published task',
  batchSize: 1,
  runBatch: async (tx, batches, id) =>
    runErrands(tx, await loadPlan(tx, await lockPublication(tx, id)), batches.flat()),
  finish: (tx, publicationId) => publishChangeSoon(tx, publicationId),
});

/** The copies that can still change: those that are pending, and those of an occurrence that is open somewhere. */
export async function loadLiveCopies(tx: Tx, plan: Plan): Promise<CopyRow[]> {
  const zones = new Set([plan.zoneOf(), ...[...plan.places.values()].map(plan.zoneOf)]);
  const slots = new Set<string | null>();
  for (const zone of zones) slots.add(await plan.openSlot(zone));
  const copies = copiesOf(tx, plan.publication.id).selectAll();
  const found = await copies.where(({ lit, eb }) => eb('isPending', '=', lit(1))).execute();
  for (const slot of slots) {
    if (slot !== null) found.push(...(await copies.where((copy) => copy.and({ slot, isPending: 0 })).execute()));
  }
  return found;
}

/** Unless `isStale`, only those who have not had this occurrence, since sending may have stopped halfway. */
async function peopleToAsk(tx: Tx, plan: Plan, place: Place, slot: string, isStale: boolean): Promise<string[]> {
  const people = peopleAt(tx, plan, place);
  const notYetAsked = people.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('publicationRecipients')
          .select('userId')
          .where((row) => row.and({ publicationId: plan.publication.id, slot }))
          .whereRef('userId', '=', 'users.id'),
      ),
    ),
  );
  return (await (isStale ? people : notYetAsked).orderBy('id').execute()).map(({ id }) => id);
}

/** Starts whatever is needed to bring the copies in line with the plan, in place of anything still under way. */
export async function startFanOut(tx: Tx, plan: Plan, copies: CopyRow[]): Promise<void> {
  const { id, revision } = plan.publication;
  const groups = await loadGroups(tx, [...plan.places.keys()]);
  const copiesAt = groupBy(copies, (copy) => `${copy.slot} ${copy.placeId}`);
  const batches: Errand[][] = [];
  let room = 0;
  function add(errand: Errand, people: number) {
    if (people + COST_OF_COPY > room) {
      batches.push([]);
      room = PEOPLE_PER_BATCH;
    }
    batches.at(-1)!.push(errand);
    room -= people + COST_OF_COPY;
  }

  for (const place of plan.places.values()) {
    const slot = await plan.slotFor(place);
    if (slot === null) continue;
    const present = copiesAt.get(`${slot} ${place.id}`) ?? [];
    const isStale = present.some((copy) => copy.revision !== revision);
    const size = place.id === NO_PLACE ? Infinity : groups.get(place.id)!.memberCount;
    if (plan.publication.groupMode === 'everyone' && size > PEOPLE_PER_BATCH) {
      const people = await peopleToAsk(tx, plan, place, slot, isStale);
      for (const userIds of batchesOf(people, PEOPLE_PER_LOOSE_COPY)) add({ userIds }, userIds.length);
    } else if (isStale || present.length === 0) add({ placeId: place.id }, size || SIZE_OF_NEW_SITE);
  }
  // Copies are updated last, because a restart finds the places that are left by their stale copies.
  for (const copy of copies) {
    const isUnfinished = copy.unfinished > 0 || (copy.isPending && copy.waiting === 0);
    const isMissed = isUnfinished && isOver(tx, plan, copy, plan.zoneOf(plan.places.get(copy.placeId)));
    if (!isMissed && copy.revision === revision) continue;
    const size = Math.max(copy.total, groups.get(copy.placeId)?.memberCount ?? 0);
    const isSplit = plan.publication.groupMode === 'everyone' && size > PEOPLE_PER_BATCH && !isMissed;
    for (const errand of isSplit ? await errandsForCopy(tx, copy.taskId) : [{ taskId: copy.taskId }])
      add(errand, 'userIds' in errand ? errand.userIds.length : size);
  }
  if (batches.length > 0) await fanOutJob.start(tx, { key: id, items: batches, payload: id });
}
