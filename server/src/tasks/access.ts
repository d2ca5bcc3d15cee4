import { taskAbilities, type Task, type TaskStanding } from '@muster/contract';
import { inBatches, notFound, type Actor, type Scope } from '../platform';
import type { TaskPartRow, TaskRow } from './tables';

export const groupsOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('memberships').select('conversationId').where('userId', '=', userId);

/** A task is seen by its creator, its assignee and the members of its group. */
export const visibleTasks = (scope: Scope, userId: string) =>
  scope.db
    .selectFrom('tasks')
    .selectAll('tasks')
    .where('tasks.shelf', '!=', 'deleted')
    .where((task) =>
      task.or([
        task('creatorId', '=', userId),
        task('assigneeUserId', '=', userId).and('assigneeGroupId', 'is', null),
        task('assigneeGroupId', 'in', groupsOf(scope, userId)),
      ]),
    );

export const activeMembersOf = ({ db }: Scope, groupId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('conversationId', '=', groupId)
    .where('users.status', '=', 'active');

/** The role of each of these people who is an active member of the group. */
export async function rolesIn(scope: Scope, groupId: string | null, userIds: string[]) {
  const members = await inBatches(groupId ? userIds : [], (ids) =>
    activeMembersOf(scope, groupId!).select(['userId', 'role']).where('userId', 'in', ids).execute(),
  );
  return new Map(members.map(({ userId, role }) => [userId, role]));
}

export const maySee = (task: TaskRow, userId: string, isMember: boolean) =>
  task.shelf !== 'deleted' &&
  (task.creatorId === userId || (task.assigneeGroupId ? isMember : task.assigneeUserId === userId));

export async function viewersAmong(scope: Scope, task: TaskRow, userIds: string[]): Promise<string[]> {
  const roles = await rolesIn(scope, task.assigneeGroupId, userIds);
  return userIds.filter((userId) => maySee(task, userId, roles.has(userId)));
}

export const findPart = ({ db }: Scope, taskId: string, holderId: string) =>
  db
    .selectFrom('taskParts')
    .selectAll()
    .where((part) => part.and({ taskId, holderId }))
    .executeTakeFirst();

export const standingOf = (userId: string, role?: TaskStanding['role'], part?: TaskPartRow): TaskStanding => ({
  userId,
  role: role ?? null,
  hasPart: part?.standing === 'counted',
});

/** Loads a task, deleted or not, with no check of who asks. */
export async function lockTask(scope: Scope, id: string): Promise<TaskRow> {
  await scope.lock(`task:${id}`);
  const task = await scope.db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirst();
  if (!task) throw notFound('task');
  return task;
}

/** A task with what the actor may do to it, and their part if it is for everyone. */
export type SeenTask = TaskRow & { can: Task['can']; part?: TaskPartRow };

export async function accessTask(scope: Scope, actor: Actor, id: string): Promise<SeenTask> {
  const task = await lockTask(scope, id);
  const role = (await rolesIn(scope, task.assigneeGroupId, [actor.id])).get(actor.id);
  if (!maySee(task, actor.id, role !== undefined)) throw notFound('task');
  const part = task.groupMode === 'everyone' ? await findPart(scope, id, actor.id) : undefined;
  return { ...task, part, can: taskAbilities(task, standingOf(actor.id, role, part)) };
}
