import { taskAbilities, type Task, type TaskViewer } from '@muster/contract';
import { findJoinedGroup, lockGroups, rolesIn } from '../groups';
import { ApiError, inBatches, invalid, notFound, precompile, type Scope, type UserActor } from '../platform';
import type { TaskPartRow, TaskRow } from './tables';

/** Only a member gives a group a task or a template. */
export async function requireOwnGroup(scope: Scope, actor: UserActor, groupId: string, field: string): Promise<void> {
  await lockGroups(scope, groupId);
  const group = await findJoinedGroup(scope, actor.id, groupId);
  if (!group) throw new ApiError(404, 'notFound', 'You are not a member of this group.');
  if (group.kind !== 'group') throw invalid('This chat is not a group.', field);
}

/** The one rule of who sees a task: its creator, and its assignee or the members of its group. */
export const maySee = (task: TaskRow, userId: string, isMember: boolean) =>
  task.listState !== 'deleted' &&
  (task.creatorId === userId || (task.assigneeGroupId ? isMember : task.assigneeUserId === userId));

export async function viewersAmong(scope: Scope, task: TaskRow, userIds: string[]): Promise<string[]> {
  const roles = await rolesIn(scope, task.assigneeGroupId, userIds);
  return userIds.filter((userId) => maySee(task, userId, roles.has(userId)));
}

export const selectParts = precompile((db, { taskIds, userIds }: { taskIds: string[]; userIds: string[] }) =>
  db.selectFrom('taskParts').selectAll().where('taskId', 'in', taskIds).where('assigneeId', 'in', userIds),
);

export const findPart = async ({ db }: Scope, taskId: string, assigneeId: string): Promise<TaskPartRow | undefined> =>
  (await selectParts(db, { taskIds: [taskId], userIds: [assigneeId] }))[0];

export const viewerOf = (userId: string, role?: TaskViewer['role'], part?: TaskPartRow): TaskViewer => ({
  userId,
  role: role ?? null,
  hasPart: part?.participation === 'counted',
});

export const loadTasks = ({ db }: Scope, ids: string[]) =>
  inBatches(ids, (batch) => db.selectFrom('tasks').selectAll().where('id', 'in', batch).execute());

/** Locks a task's group and then the task, and loads it, deleted or not, with no check of who asks. */
export async function lockTask(scope: Scope, id: string): Promise<TaskRow> {
  const [unlocked] = await loadTasks(scope, [id]);
  if (!unlocked) throw notFound('task');
  if (unlocked.assigneeGroupId) await lockGroups(scope, unlocked.assigneeGroupId);
  await scope.lock(`task:${id}`);
  const task = (await loadTasks(scope, [id]))[0]!;
  if (task.assigneeGroupId && task.assigneeGroupId !== unlocked.assigneeGroupId)
    await lockGroups(scope, task.assigneeGroupId);
  return task;
}

/** A task with what the actor may do to it, and their part if it is for everyone. */
export type AccessedTask = TaskRow & { can: Task['can']; part?: TaskPartRow };

export async function accessTask(scope: Scope, actor: UserActor, id: string): Promise<AccessedTask> {
  const task = await lockTask(scope, id);
  const role = (await rolesIn(scope, task.assigneeGroupId, [actor.id])).get(actor.id);
  if (!maySee(task, actor.id, role !== undefined)) throw notFound('task');
  const part = task.groupMode === 'everyone' ? await findPart(scope, id, actor.id) : undefined;
  return { ...task, part, can: taskAbilities(task, viewerOf(actor.id, role, part)) };
}
