import { loadGroups, membersAmong } from '../../groups';
import { defineBatchJob, defineHook, type Tx } from '../../platform';
import { lockTask } from '../access';
import { addAssignees, refreshParts, removeAssignees, resetMissedParts, takesNewcomers } from '../actions/parts';
import { memberIdsAfter, partsOf } from '../queries/parts';
import { soleAssigneeOf } from '../rows';
import type { TaskRow } from '../tables';

/** The parts of a task with more people than this are written by a job, not by the change itself. */
export const MAX_PARTS_AT_ONCE = 1000;
const PARTS_PER_BATCH = 500;

/** Fired in the last batch's transaction. */
export const partsWritten = defineHook<TaskRow>();

const openGroupOf = (task: TaskRow) =>
  task.groupMode === 'everyone' && task.listState === 'unfinished' ? task.assigneeGroupId : null;

/** The parts, and the members of an open `everyone` task's group, in the next range of people's ids. */
async function loadRange(tx: Tx, task: TaskRow, after: string) {
  const groupId = openGroupOf(task);
  const nextParts = partsOf(tx, task.id).select('assigneeId as userId').where('assigneeId', '>', after);
  const pages = [
    await nextParts.orderBy('assigneeId').limit(PARTS_PER_BATCH).execute(),
    groupId ? await memberIdsAfter(tx, groupId, after).limit(PARTS_PER_BATCH).execute() : [],
  ].map((rows) => rows.map(({ userId }) => userId));
  const [end] = pages.flatMap((ids) => ids[PARTS_PER_BATCH - 1] ?? []).sort();
  const [partIds, memberIds] = pages.map((ids) => ids.filter((id) => !end || id <= end)) as [string[], string[]];
  return {
    end,
    memberIds: groupId ? await membersAmong(tx, groupId, memberIds) : [],
    partIds: partIds.filter((id) => id !== soleAssigneeOf(task)),
  };
}

/** Brings the parts of a large task in line with the task as it is now. */
export const partsJob = defineBatchJob<{ taskId: string; isNewAssignment: boolean }>({
  kind: 'taskParts',
  label: 'Updating a task for a large group',
  async runBatch(tx, { taskId, isNewAssignment }, cursor) {
    const task = await lockTask(tx, taskId);
    const { end, partIds, memberIds } = await loadRange(tx, task, cursor);
    if (task.groupMode === 'everyone' && task.cause !== 'missed') await resetMissedParts(tx, task, partIds);
    await refreshParts(tx, task, partIds);
    if (openGroupOf(task)) {
      const members = new Set(memberIds);
      const leaverIds = partIds.filter((id) => !members.has(id));
      await removeAssignees(tx, task, leaverIds);
      if (isNewAssignment || (await takesNewcomers(tx, task))) await addAssignees(tx, task, memberIds);
    }
    if (end) return { cursor: end, done: PARTS_PER_BATCH };
    if (!(await isMoreToWrite(tx, taskId, isNewAssignment, cursor))) await partsWritten.fire(tx, task);
    return null;
  },
});

/** A new assignment has a run of its own, so that a later edit does not replace it. */
const keyOf = (taskId: string, isNewAssignment: boolean) => (isNewAssignment ? `${taskId} new` : taskId);

/** At the end of a run: the task's other run is under way, or this one was started anew while its batch waited. */
async function isMoreToWrite(tx: Tx, taskId: string, isNewAssignment: boolean, cursor: string): Promise<boolean> {
  if (await partsJob.progress(tx, keyOf(taskId, !isNewAssignment))) return true;
  return cursor !== '' && (await partsJob.progress(tx, keyOf(taskId, isNewAssignment)))?.done === 0;
}

/** Null once all the task's parts are written. */
export const partsProgress = async (tx: Tx, { id }: TaskRow) =>
  (await partsJob.progress(tx, keyOf(id, true))) ?? partsJob.progress(tx, keyOf(id, false));

export async function countMembersOf(tx: Tx, task: TaskRow): Promise<number> {
  const groupId = openGroupOf(task);
  return groupId ? (await loadGroups(tx, [groupId])).get(groupId)!.memberCount : 0;
}

/** Starts the job if the task has too many people for one transaction, and says whether it did. */
export async function deferPartsIfLarge(tx: Tx, task: TaskRow, isNewAssignment: boolean): Promise<boolean> {
  const partPastLimit = partsOf(tx, task.id).select('assigneeId').limit(1).offset(MAX_PARTS_AT_ONCE);
  const isLarge = (await countMembersOf(tx, task)) > MAX_PARTS_AT_ONCE || !!(await partPastLimit.executeTakeFirst());
  const payload = { taskId: task.id, isNewAssignment };
  if (isLarge) await partsJob.start(tx, { key: keyOf(task.id, isNewAssignment), payload, defer: true });
  return isLarge;
}
