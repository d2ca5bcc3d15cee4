import { taskAbilities, type Task, type TaskViewer } from '@muster/contract';
import { loadGroups, lockGroups, requireOpenGroup, rolesIn } from '../groups';
import { ApiError, forbidden, inBatches, invalid, notFound, precompile } from '../platform';
import type { ActorRef, Scope, TokenActor, Tx, UserActor } from '../platform';
import { loadOversight, type Onlooker, type Oversight } from './publications/oversight';
import { findPart, loadParts } from './queries/parts';
import { SHARED, type TaskPartRow, type TaskRow } from './tables';

/** Whoever asks for something to be done to a task. */
export type Caller = UserActor | TokenActor;

/** Whoever a change is put down to. A job can act for a person who is not signed in. */
export type NamedActor = ActorRef & { name: string };

/** Someone's relation to one task. `part` is loaded only where the task has a list of people. */
export interface Viewer extends TaskViewer {
  part?: TaskPartRow;
  /** Only on a copy of a published task. */
  oversight?: Oversight;
  /** Set for offline work that arrives after its author left the group. They count as the member that they then were. */
  hasMoved?: boolean;
}

export const viewerOf = (
  userId: string,
  role?: TaskViewer['role'],
  part?: TaskPartRow,
  oversight?: Oversight,
): Viewer => ({
  userId,
  role: role ?? null,
  part,
  oversight,
  hasPart: !!part && part.excusedAt === null && part.listState !== 'deleted' && (!!role || part.audienceId === userId),
});

/** Where each person does a published task, a member who was not asked does not see it. */
function isSentCopy(task: TaskRow, { role, part }: Viewer): boolean {
  if (!task.assigneeGroupId) return part?.removedAt === null;
  return (
    role === 'admin' || (role !== null && (task.groupMode !== 'everyone' || (!!part && part.listState !== 'deleted')))
  );
}

/** They may open a published task only for their reports' parts, so its comments are not theirs to read. */
export const seesOnlyReports = (task: TaskRow, viewer: Viewer) =>
  viewer.oversight?.seesAll === false && !isSentCopy(task, viewer);

/**
 * The one rule of who sees a task: its creator, and the members of its group or else its assignees. For a published
 * task, those who oversee it take the creator's place.
 */
export function maySee(task: TaskRow, viewer: Viewer): boolean {
  const { userId, role, part } = viewer;
  if (task.listState === 'deleted') return false;
  if (task.publicationId) return !!viewer.oversight || isSentCopy(task, viewer);
  if (task.creatorId === userId) return true;
  return task.assigneeGroupId ? role !== null : task.assigneeUserId === userId || part?.removedAt === null;
}

/** Answers and reasons on a part are for its person and for those who manage or check the task. */
export function maySeeWorkOf(task: TaskRow, { userId, role, oversight }: Viewer, personId: string): boolean {
  if (personId === userId || role === 'admin') return true;
  return task.publicationId
    ? !!oversight && (oversight.seesAll || oversight.reportIds.includes(personId))
    : task.creatorId === userId;
}

/** On a published task, only those who manage it see who has done it. */
export const maySeePeople = (task: TaskRow, viewer: Viewer) =>
  !task.publicationId || maySeeWorkOf(task, viewer, SHARED);

/** The creator may always check, and the group's admins where it is left to them. */
export const isCheckerOf = (task: TaskRow, { userId, role, oversight }: Viewer, part: TaskPartRow) =>
  (task.publicationId ? !!oversight?.isOwner : task.creatorId === userId) ||
  (role === 'admin' && (task.checkedBy === 'groupAdmins' || part.checkerId === task.assigneeGroupId));

export const isOwnWork = (part: TaskPartRow, userId: string) =>
  part.assigneeId === userId || part.completedBy === userId;

export async function viewersAmong(scope: Scope, task: TaskRow, userIds: string[]): Promise<string[]> {
  const roles = await rolesIn(scope, task.assigneeGroupId, userIds);
  const oversightOf = await loadOversight(scope, [task], userIds);
  const parts =
    task.hasPeople && (task.publicationId || !task.assigneeGroupId) ? await loadParts(scope, [task.id], userIds) : [];
  const partOf = new Map(parts.map((part) => [part.assigneeId, part]));
  return userIds.filter((userId) =>
    maySee(task, viewerOf(userId, roles.get(userId), partOf.get(userId), oversightOf(task, { id: userId }))),
  );
}

/** A person gives a task or a template only to a group that they are in. An API token has its own list. */
export async function requireOwnGroup(scope: Scope, actor: Caller, groupId: string, field: string): Promise<void> {
  await lockGroups(scope, groupId);
  const group = (await loadGroups(scope, [groupId], actor.id)).get(groupId);
  if (actor.kind === 'token' && !actor.groupIds.includes(groupId))
    throw new ApiError(404, 'notFound', 'This group is not named on the API token.');
  if (!group || (actor.kind === 'user' && !group.role))
    throw new ApiError(404, 'notFound', 'You are not a member of this group.');
  if (group.name === null) throw invalid('This chat is not a group.', field);
  requireOpenGroup(group);
}

const selectTasks = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('tasks').selectAll().where('id', 'in', ids),
);

/** Deleted or not, with no check of who asks. */
export const loadTasks = ({ db }: Scope, ids: string[]) => inBatches(ids, (batch) => selectTasks(db, { ids: batch }));

export async function loadTask(scope: Scope, id: string): Promise<TaskRow> {
  const [task] = await loadTasks(scope, [id]);
  if (!task) throw notFound('task');
  return task;
}

/** Locks a task's group, then its series, then the task. `otherGroupId` is a group that it may be moved to. */
export async function lockTask(tx: Tx, id: string, otherGroupId?: string | null): Promise<TaskRow> {
  const unlocked = await loadTask(tx, id);
  const groupIds = [unlocked.assigneeGroupId, otherGroupId].flatMap((groupId) => groupId ?? []).sort();
  await lockGroups(tx, ...groupIds);
  await tx.lock(...(unlocked.seriesId ? [`taskSeries:${unlocked.seriesId}`] : []), `task:${id}`);
  const task = await loadTask(tx, id);
  if (task.assigneeGroupId && !groupIds.includes(task.assigneeGroupId)) await lockGroups(tx, task.assigneeGroupId);
  return task;
}

/** A task with the caller's relation to it and what they may do. */
export type AccessedTask = TaskRow & { viewer: Viewer; can: Task['can'] };

async function authorise(scope: Scope, actor: Onlooker, task: TaskRow): Promise<AccessedTask> {
  const role = (await rolesIn(scope, task.assigneeGroupId, [actor.id])).get(actor.id);
  const part = task.hasPeople ? await findPart(scope, task.id, actor.id) : undefined;
  const viewer = viewerOf(actor.id, role, part, (await loadOversight(scope, [task], [actor.id]))(task, actor));
  if (!maySee(task, viewer)) throw notFound('task');
  return { ...task, viewer, can: taskAbilities(task, viewer) };
}

/** For reading. */
export const viewTask = async (scope: Scope, actor: Onlooker, id: string) =>
  authorise(scope, actor, await loadTask(scope, id));

/** For changing: the task, and the members of its group, stay as loaded until commit. */
export const accessTask = async (tx: Tx, actor: Caller, id: string, otherGroupId?: string | null) =>
  authorise(tx, actor, await lockTask(tx, id, otherGroupId));

export function requireWorkOf(task: AccessedTask, personId: string): void {
  if (!maySeeWorkOf(task, task.viewer, personId)) {
    throw forbidden("Only a task's creator and its group's admins can see other people's answers.");
  }
}
