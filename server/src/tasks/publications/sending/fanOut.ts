import { NO_PLACE } from '@muster/contract';
import { activeMemberIds, loadGroups } from '../../../groups';
import { batchesOf, defineListJob, type Tx } from '../../../platform';
import { lockTask } from '../../access';
import { saveStatus } from '../../actions/status';
import { groupBy } from '../../groupBy';
import { notifyAssignees } from '../../notices/notify';
import { partsOf } from '../../queries/parts';
import { lockPublication } from '../access';
import { publishChangeSoon } from '../events';
import { HAS_NO_SITE, type Place } from '../places';
import type { CopyRow } from '../tables';
import { loadCopy } from '../tallies';
import { closeAsMissed, copiesOf, createCopy, reopenIfDropped, updateContent } from './copies';
import { loadPlan, type Plan } from './plan';
import { PEOPLE_PER_LOOSE_COPY, placePeople } from './recipients';

/** A batch reaches about this many people, and each site or copy in it costs as much as `COST_OF_COPY` more. */
const PEOPLE_PER_BATCH = 400;
const COST_OF_COPY = 25;

/** A place to give its open occurrence, people to ask, or a copy to bring in line. Each reads the present state. */
export type Errand = { placeId: string } | { userIds: string[] } | { taskId: string };

async function servePlace(tx: Tx, plan: Plan, place?: Place): Promise<void> {
  const slot = await plan.slotFor(place);
  if (!place || slot === null) return;
  if (plan.publication.groupMode === 'everyone') {
    const staff = await tx.db.selectFrom('users').select('id').where('siteId', '=', place.id).execute();
    const memberIds = plan.groupIds.includes(place.id) ? await activeMemberIds(tx, place.id) : [];
    return placePeople(tx, plan, [...staff.map(({ id }) => id), ...memberIds]);
  }
  const copies = copiesOf(tx, plan.publication.id).select('taskId');
  const copy = await copies.where((row) => row.and({ slot, placeId: place.id })).executeTakeFirst();
  if (!copy) return void (await createCopy(tx, plan, { place, slot, hasGroup: true }));
  const task = await lockTask(tx, copy.taskId);
  if (task.listState === 'cancelled') await notifyAssignees(tx, plan.editor, await reopenIfDropped(tx, plan, task));
}

const isOver = (tx: Tx, plan: Plan, copy: CopyRow, zone: string) =>
  tx.now() >= plan.closesAt(copy.slot, zone, copy.reopenedAt);

async function alignCopy(tx: Tx, plan: Plan, taskId: string): Promise<void> {
  let task = await lockTask(tx, taskId);
  const copy = await loadCopy(tx, taskId);
  const place = plan.places.get(copy.placeId);
  if (task.listState === 'unfinished' && isOver(tx, plan, copy, place ? plan.zoneOf(place) : task.timeZone)) {
    task = await closeAsMissed(tx, task);
  }
  if (task.groupMode === 'everyone') {
    const parts = await partsOf(tx, taskId)
      .select('assigneeId')
      .where((part) => part('listState', '=', 'unfinished').or('removedAt', 'is not', null))
      .execute();
    await placePeople(
      tx,
      plan,
      parts.map((part) => part.assigneeId),
      copy.slot,
    );
    task = await lockTask(tx, taskId);
  }
  // Where each person does it, those who had not finished have just been removed, and the others' work still counts.
  if (!place && task.listState === 'unfinished' && task.partsDone === 0) {
    task = await saveStatus(tx, task, 'cancelled', { actor: plan.editor });
  }
  await updateContent(tx, plan, copy, task);
  const { revision } = plan.publication;
  await tx.db.updateTable('publicationCopies').set({ revision }).where('taskId', '=', taskId).execute();
}

export async function runErrands(tx: Tx, publicationId: string, errands: Errand[]): Promise<void> {
  const plan = await loadPlan(tx, await lockPublication(tx, publicationId));
  for (const errand of errands) {
    if ('taskId' in errand) await alignCopy(tx, plan, errand.taskId);
    else if ('userIds' in errand) await placePeople(tx, plan, errand.userIds);
    else await servePlace(tx, plan, plan.places.get(errand.placeId));
  }
}

/** Each item is a whole batch, since sites differ in size. */
export const fanOutJob = defineListJob<Errand[], string>({
  kind: 'publicationFanOut',
  label: 'Sending a published task',
  batchSize: 1,
  runBatch: (tx, batches, publicationId) => runErrands(tx, publicationId, batches.flat()),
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
async function peopleWithoutSite({ db }: Tx, plan: Plan, slot: string, isStale: boolean): Promise<string[]> {
  const people = db.selectFrom('users').select('id').where(HAS_NO_SITE).where(plan.isEligible).where(plan.isChosen);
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
    if (place.id === NO_PLACE) {
      const people = await peopleWithoutSite(tx, plan, slot, isStale);
      for (const userIds of batchesOf(people, PEOPLE_PER_LOOSE_COPY)) add({ userIds }, userIds.length);
    } else if (isStale || present.length === 0) add({ placeId: place.id }, groups.get(place.id)!.memberCount);
  }
  // Copies come last: while one is stale, starting again serves its place again.
  for (const copy of copies) {
    const isUnfinished = copy.unfinished > 0 || (copy.isPending && copy.waiting === 0);
    const isMissed = isUnfinished && isOver(tx, plan, copy, plan.zoneOf(plan.places.get(copy.placeId)));
    if (isMissed || copy.revision !== revision)
      add({ taskId: copy.taskId }, Math.max(copy.total, groups.get(copy.placeId)?.memberCount ?? 0));
  }
  if (batches.length > 0) await fanOutJob.start(tx, { key: id, items: batches, payload: id });
}
