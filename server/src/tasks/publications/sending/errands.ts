import { NO_PLACE } from '@muster/contract';
import { batchesOf, type Tx } from '../../../platform';
import { lockTask } from '../../access';
import { saveStatus } from '../../actions/status';
import { notifyAssignees } from '../../notices/assignees';
import { partsOf } from '../../queries/parts';
import { HAS_NO_SITE, type Place } from '../places';
import type { CopyRow } from '../tables';
import { loadCopy } from '../tallies';
import { closeAsMissed, copiesOf, createCopy, reopenIfDropped, updateContent } from './copies';
import type { Plan } from './plan';
import { PEOPLE_PER_LOOSE_COPY, placePeople } from './recipients';

/** A place to give its open occurrence, people to ask, or a copy to bring in line. Each reads the present state. */
export type Errand = { placeId: string } | { userIds: string[]; slot?: string } | { taskId: string; isPlaced?: true };

/** Those whom a place may have to ask, where each person does it. */
export function peopleAt({ db }: Tx, plan: Plan, { id }: Place) {
  const people = db.selectFrom('users').select('id').where(plan.isEligible);
  if (id === NO_PLACE) return people.where(HAS_NO_SITE).where(plan.isChosen);
  if (!plan.groupIds.includes(id)) return people.where('siteId', '=', id).where(plan.isChosen);
  const members = db.selectFrom('memberships').select('userId').where('conversationId', '=', id);
  return people.where((user) => user('siteId', '=', id).or('id', 'in', members));
}

async function servePlace(tx: Tx, plan: Plan, place?: Place): Promise<void> {
  const slot = await plan.slotFor(place);
  if (!place || slot === null) return;
  if (plan.publication.groupMode === 'everyone') {
    const people = await peopleAt(tx, plan, place).execute();
    return placePeople(
      tx,
      plan,
      people.map(({ id }) => id),
    );
  }
  const copies = copiesOf(tx, plan.publication.id).select('taskId');
  const copy = await copies.where((row) => row.and({ slot, placeId: place.id })).executeTakeFirst();
  if (!copy) return void (await createCopy(tx, plan, { place, slot, hasGroup: true }));
  const task = await lockTask(tx, copy.taskId);
  if (task.listState === 'cancelled') await notifyAssignees(tx, plan.editor, await reopenIfDropped(tx, plan, task));
}

export const isOver = (tx: Tx, plan: Plan, copy: CopyRow, zone: string) =>
  tx.now() >= plan.closesAt(copy.slot, zone, copy.reopenedAt);

/** Those who have a copy to do, and those who were taken off it and may have to come back. */
async function peopleToPlace(tx: Tx, taskId: string, { unfinished = true, removed = true } = {}): Promise<string[]> {
  const parts = await partsOf(tx, taskId)
    .select('assigneeId')
    .where((part) =>
      part.or([
        ...(unfinished ? [part('listState', '=', 'unfinished')] : []),
        ...(removed ? [part('removedAt', 'is not', null)] : []),
      ]),
    )
    .execute();
  return parts.map((part) => part.assigneeId);
}

/** What brings one copy in line. The people of a large one go first, a few hundred at a time. */
export async function errandsForCopy(tx: Tx, taskId: string): Promise<Errand[]> {
  const people = await peopleToPlace(tx, taskId);
  if (people.length <= PEOPLE_PER_LOOSE_COPY) return [{ taskId }];
  const { slot } = await loadCopy(tx, taskId);
  return [
    ...batchesOf(people, PEOPLE_PER_LOOSE_COPY).map((userIds) => ({ userIds, slot })),
    { taskId, isPlaced: true },
  ];
}

async function alignCopy(tx: Tx, plan: Plan, taskId: string, isPlaced = false): Promise<void> {
  let task = await lockTask(tx, taskId);
  const copy = await loadCopy(tx, taskId);
  const place = plan.places.get(copy.placeId);
  if (task.listState === 'unfinished' && isOver(tx, plan, copy, place ? plan.zoneOf(place) : task.timeZone)) {
    task = await closeAsMissed(tx, task);
  }
  // At a place that was dropped, someone may have reopened their part since its people were placed.
  if (task.groupMode === 'everyone' && !(isPlaced && place)) {
    // The parts of a large copy that was missed look unfinished until its job has closed them.
    const people = await peopleToPlace(tx, taskId, { unfinished: task.cause !== 'missed', removed: !isPlaced });
    await placePeople(tx, plan, people, copy.slot);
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

export async function runErrands(tx: Tx, plan: Plan, errands: Errand[]): Promise<void> {
  for (const errand of errands) {
    if ('taskId' in errand) await alignCopy(tx, plan, errand.taskId, errand.isPlaced);
    else if ('userIds' in errand) await placePeople(tx, plan, errand.userIds, errand.slot);
    else await servePlace(tx, plan, plan.places.get(errand.placeId));
  }
}
