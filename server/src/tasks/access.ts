import { taskAbilities, type Task, type TaskViewer } from '@muster/contract';
import { accessConversation } from '../chat';
import { ApiError, inBatches, invalid, notFound, precompile, type Scope, type UserActor } from '../platform';
import type { TaskPartRow, TaskRow } from './tables';

export const groupsOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('memberships').select('conversationId').where('userId', '=', userId);

export const activeMembersOf = ({ db }: Pick<Scope, 'db'>, groupId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .where('conversationId', '=', groupId)
    .where('users.status', '=', 'active');

const selectRoles = precompile((db, { groupId, userIds }: { groupId: string; userIds: string[] }) =>
  activeMembersOf({ db }, groupId).select(['userId', 'role']).where('userId', 'in', userIds),
);

/** Past this many people, reading a whole group's rows is quicker than naming them. */
export const MAX_NAMED_MEMBERS = 500;

/** The role of each of these people who is an active member of the group. It may hold other members too. */
export async function rolesIn({ db }: Scope, groupId: string | null, userIds: string[]) {
  const members =
    !groupId || userIds.length === 0
      ? []
      : userIds.length > MAX_NAMED_MEMBERS
        ? await activeMembersOf({ db }, groupId).select(['userId', 'role']).execute()
        : await selectRoles(db, { groupId, userIds });
  return new Map(members.map(({ userId, role }) => [userId, role]));
}

/** Only a member gives a group a task or a template. */
export async function requireOwnGroup(scope: Scope, actor: UserActor, groupId: string, field: string): Promise<void> {
  const chat = await accessConversation(scope, actor, groupId).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
    throw new ApiError(404, 'notFound', 'You are not a member of this group.');
  });
  if (chat.kind !== 'group') throw invalid('This chat is not a group.', field);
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

/** Loads a task, deleted or not, with no check of who asks. */
export async function lockTask(scope: Scope, id: string): Promise<TaskRow> {
  await scope.lock(`task:${id}`);
  const [task] = await loadTasks(scope, [id]);
  if (!task) throw notFound('task');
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
