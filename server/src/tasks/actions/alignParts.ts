import { isUnfinished } from '@muster/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { activeMemberIds } from '../../groups';
import { flag, type Tx } from '../../platform';
import { countMembersOf, deferPartsIfLarge, partsProgress } from '../jobs/parts';
import { partsOf } from '../queries/parts';
import { assignmentKey, COUNTED_STATES, isClosed, listStateOf, soleAssigneeOf } from '../rows';
import type { TaskRow, WorkColumns } from '../tables';
import { assignCheckers, checkersKey } from './checkers';
import {
  addAssignees,
  addSolePart,
  catchUpWithGroup,
  endAssignment,
  mirrorToSolePart,
  refreshParts,
  resetMissedParts,
} from './parts';

export interface PartsChange {
  /** Someone gives the task to another assignee, so what the former one finished stays on record. */
  keepsWork?: boolean;
  /** For a new `everyone` task: its people, if they are not all the members of its group. */
  assigneeIds?: string[];
  /** Those who can check its finished work may have changed. */
  rechecks?: boolean;
  /** The job for a large task has just written the last of its parts. */
  endsPartsJob?: boolean;
}

/** Those who are expected to do it, and those who were when they finished. */
export const isCountedPart = sql<SqlBool>`"excusedAt" is null and ("removedAt" is null or "taskParts".status in ('done', 'cancelled'))`;

/** An `everyone` task shows the first of these that any of its parts is in. */
const REVIEWS_BY_WEIGHT = ['waiting', 'sentBack', 'accepted'] as const;

/** An `everyone` task that has not been closed is over when nobody has it to do, and done only if all have done it. */
async function withCounts(tx: Tx, task: TaskRow, change: PartsChange): Promise<TaskRow> {
  const inFigures = sql`"listState" in (${sql.join(COUNTED_STATES.map((state) => sql.lit(state)))})`;
  const count = (condition: RawBuilder<SqlBool>) => tx.db.fn.countAll<number>().filterWhere(condition);
  const { partsTotal, partsDone, pending, completedAt, ...reviews } = await partsOf(tx, task.id)
    .select(({ fn }) => [
      fn.countAll<number>().as('partsTotal'),
      count(sql`status = 'done'`).as('partsDone'),
      count(sql`"completedAt" is null`).as('pending'),
      fn.max('completedAt').as('completedAt'),
      ...REVIEWS_BY_WEIGHT.map((review) => count(sql`review = ${sql.lit(review)} and ${inFigures}`).as(review)),
    ])
    .where(isCountedPart)
    .executeTakeFirstOrThrow();
  const review = REVIEWS_BY_WEIGHT.find((state) => reviews[state] > 0) ?? null;
  const counted = { ...task, partsDone, partsTotal, review };

  const isAllDone = partsTotal > 0 && partsDone === partsTotal;
  // Parts that were finished offline can show that a task was not missed after all.
  if (task.listState === 'deleted' || (isClosed(task) && !(task.cause === 'missed' && isAllDone))) return counted;
  const seemsOver = task.listState === 'unfinished' && partsTotal > 0 && pending === 0;
  if (seemsOver && !change.endsPartsJob && (await partsProgress(tx, task))) return counted;
  const work: Partial<WorkColumns> =
    partsTotal === 0 || pending > 0
      ? { status: isUnfinished(task.status) ? task.status : 'open', cause: null, completedAt: null }
      : { status: isAllDone ? 'done' : 'cancelled', cause: isAllDone ? null : 'couldNot', completedAt };
  const derived = { ...counted, ...work };
  return { ...derived, listState: listStateOf(derived) };
}

/** All that the derived columns of its parts depend on. */
const layoutOf = (task: TaskRow) =>
  [
    assignmentKey(task),
    task.dueAt,
    task.dueDate,
    isClosed(task) && task.listState,
    task.listState === 'deleted',
  ].join();

async function beginAssignment(tx: Tx, task: TaskRow, assigneeIds?: string[]): Promise<TaskRow> {
  if (task.groupMode !== 'everyone') {
    await addSolePart(tx, task);
    return task;
  }
  await addAssignees(tx, task, assigneeIds ?? (await activeMemberIds(tx, task.assigneeGroupId!)));
  return { ...task, hasPeople: 1 };
}

/** Brings a task's parts in line with it, and returns the task with what follows from them. */
export async function alignParts(tx: Tx, before: TaskRow | null, wanted: TaskRow, change: PartsChange) {
  let task = wanted;
  const isForEveryone = task.groupMode === 'everyone';
  const isReassigned = before !== null && assignmentKey(before) !== assignmentKey(task);
  const isNewAssignment = !before || isReassigned;
  const touchesAllParts = before ? layoutOf(before) !== layoutOf(task) : !change.assigneeIds;
  const isDeferred =
    touchesAllParts && (isForEveryone || task.hasPeople === 1) && (await deferPartsIfLarge(tx, task, isNewAssignment));

  const isNoLongerMissed = before?.groupMode === 'everyone' && before.cause === 'missed' && task.cause !== 'missed';
  if (isNoLongerMissed && !isDeferred) await resetMissedParts(tx, task);
  if (isReassigned) task = { ...task, hasPeople: flag(await endAssignment(tx, before, change.keepsWork ?? false)) };
  if (!before || isReassigned) task = await beginAssignment(tx, task, isDeferred ? [] : change.assigneeIds);
  else if (!isForEveryone) await mirrorToSolePart(tx, before, task);
  if (before && task.hasPeople && touchesAllParts && !isDeferred) await refreshParts(tx, task);

  if (before && (before.checkedBy || task.checkedBy)) {
    const rechecks = change.rechecks || checkersKey(before) !== checkersKey(task);
    const uncheckedIds = await assignCheckers(tx, task, rechecks);
    if (uncheckedIds.includes(soleAssigneeOf(task)!)) task = { ...task, review: null };
  }
  if (!isForEveryone) return task;

  task = await withCounts(tx, task, change);
  if (isDeferred) return isNewAssignment ? { ...task, partsTotal: await countMembersOf(tx, task) } : task;
  const isReopened = !isNewAssignment && before.listState !== 'unfinished' && task.listState === 'unfinished';
  if (!isReopened || (await deferPartsIfLarge(tx, task, false))) return task;
  await catchUpWithGroup(tx, task);
  return withCounts(tx, task, change);
}
