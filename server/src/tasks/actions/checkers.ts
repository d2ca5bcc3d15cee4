import { groupBy, isInList, type Tx } from '../../platform';
import { publishToEach } from '../events';
import { ownerIdsOf } from '../publications/access';
import { loadOversight } from '../publications/oversight';
import { adminIdsOf, isActivePerson, partsOf } from '../queries/parts';
import { followingCreator } from '../rows';
import type { TaskRow } from '../tables';
import { updateParts } from './parts';

export const checkersKey = (task: TaskRow) => `${task.checkedBy} ${task.creatorId} ${task.assigneeGroupId}`;

/** Of a publication's owners, those who can still see this copy, its author first. */
async function ableOwnerIds(tx: Tx, task: TaskRow): Promise<string[]> {
  const ownerIds = [...new Set([task.creatorId, ...(await ownerIdsOf(tx, task.publicationId!))])];
  const oversightOf = await loadOversight(tx, [task], ownerIds);
  const ableIds: string[] = [];
  for (const id of ownerIds) if (oversightOf(task, { id })?.isOwner && (await isActivePerson(tx, id))) ableIds.push(id);
  return ableIds;
}

/**
 * Returns who is to check the work that these people did: the creator, the group for its admins, or nobody. Each of the
 * two stands in for the other. Where only a creator who has left can do it, the work waits for their successor, unless
 * it was published: that goes to another of its owners, and with none it needs no check.
 */
async function loadCheckerChoice(tx: Tx, task: TaskRow) {
  const adminIds = await adminIdsOf(tx, task.assigneeGroupId);
  const ownerIds = task.publicationId ? await ableOwnerIds(tx, task) : [task.creatorId];
  const isOwnerHere = ownerIds.length > 0 && (await isActivePerson(tx, ownerIds[0]!));
  return (doerIds: (string | null)[]): string | null => {
    const owner = ownerIds.find((id) => !doerIds.includes(id)) ?? null;
    const admins = adminIds.some((id) => !doerIds.includes(id)) ? task.assigneeGroupId : null;
    if (task.checkedBy === 'groupAdmins') return admins ?? owner;
    if (!task.checkedBy || doerIds.includes(task.creatorId)) return null;
    return isOwnerHere ? owner : (admins ?? owner);
  };
}

/** Gives a checker to the waiting parts that have none, or to all. Returns those that now need no check. */
export async function assignCheckers(tx: Tx, task: TaskRow, rechecksAll: boolean): Promise<string[]> {
  const waiting = await partsOf(tx, task.id)
    .select(['assigneeId', 'completedBy'])
    .where('review', '=', 'waiting')
    .$if(!rechecksAll, (parts) => parts.where('checkerId', 'is', null))
    .execute();
  if (waiting.length === 0) return [];
  const checkerOf = await loadCheckerChoice(tx, task);
  const byChecker = groupBy(waiting, (part) => checkerOf([part.assigneeId, part.completedBy]));
  const idsFor = (checkerId: string | null) => (byChecker.get(checkerId) ?? []).map((part) => part.assigneeId);
  for (const checkerId of byChecker.keys()) {
    await updateParts(tx, task.id)
      .set({ checkerId, review: checkerId ? 'waiting' : null })
      .where(isInList(tx.db, 'assigneeId', idsFor(checkerId)))
      .execute();
  }
  return idsFor(null);
}

/** The people who have some of this task's work to check. */
export async function checkerIdsOf(tx: Tx, task: TaskRow): Promise<string[]> {
  const rows = await partsOf(tx, task.id).select('checkerId').distinct().where('checkerId', 'is not', null).execute();
  const ids = rows.map((row) => row.checkerId!);
  const adminIds = ids.includes(task.assigneeGroupId!) ? await adminIdsOf(tx, task.assigneeGroupId) : [];
  return [...(ids.includes(task.creatorId) && !task.creatorName ? [task.creatorId] : []), ...adminIds];
}

/** A task's own `review` does not show the work of its former assignees. */
export const mayAwaitCheck = (task: TaskRow) =>
  task.review === 'waiting' || (task.checkedBy !== null && task.hasPeople === 1 && task.groupMode !== 'everyone');

export async function publishToCheckers(tx: Tx, task: TaskRow): Promise<void> {
  const ownerIds = task.publicationId ? await ownerIdsOf(tx, task.publicationId) : followingCreator(task);
  publishToEach(tx, 'task:toCheck', [...ownerIds, ...(await adminIdsOf(tx, task.assigneeGroupId))]);
}
