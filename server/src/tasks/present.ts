import { isAssignee, taskAbilities } from '@muster/contract';
import type { ChecklistItem, PersonRef, Removed, Task, TaskStanding, TaskStatus } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { inBatches, isoTime, optionalIsoTime, type Feed, type Scope } from '../platform';
import { maySee, rolesIn, standingOf, visibleTasks } from './access';
import { NO_DUE, type TaskPartRow, type TaskRow } from './tables';

export const stepsOf = (task: Pick<TaskRow, 'checklist'>): ChecklistItem[] => JSON.parse(task.checklist);
export const attachmentsOn = (task: TaskRow): Task['attachments'] => JSON.parse(task.attachments);
export const repeatOf = (task: Pick<TaskRow, 'repeat'>): Task['repeat'] => JSON.parse(task.repeat ?? 'null');

interface Viewer {
  userId: string;
  role?: TaskStanding['role'];
  part?: TaskPartRow;
  snoozedUntil?: number;
}

async function loadGroupNames({ db }: Scope, ids: (string | null)[]) {
  const groups = await inBatches([...new Set(ids.filter((id) => id !== null))], (batch) =>
    db.selectFrom('conversations').select(['id', 'name']).where('id', 'in', batch).execute(),
  );
  const names = new Map<string | null, string | null>(groups.map(({ id, name }) => [id, name]));
  return (id: string | null) => names.get(id) ?? null;
}

export async function loadNames(scope: Scope, rows: TaskRow[]) {
  const people = rows.flatMap((row) => [row.creatorId, row.assigneeUserId]);
  const groups = rows.map((row) => row.assigneeGroupId);
  return { person: await loadPersonRefs(scope, people), group: await loadGroupNames(scope, groups) };
}

function partStatus(part?: TaskPartRow): TaskStatus | null {
  if (!part || part.standing === 'left') return null;
  return part.standing === 'excused' ? 'cancelled' : part.status;
}

function present(
  row: TaskRow,
  names: { person(id: string): PersonRef; group(id: string | null): string | null },
  { userId, role, part, snoozedUntil }: Viewer,
): Task {
  const forEveryone = row.groupMode === 'everyone';
  const standing = standingOf(userId, role, part);
  const isMine = isAssignee(row, standing);
  const ticks: string[] = JSON.parse(part?.ticks ?? '[]');
  const isPending = isMine && (part ?? row).shelf === 'unfinished';
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    creatorId: row.creatorId,
    creator: names.person(row.creatorId),
    assigneeUserId: row.assigneeUserId,
    assignee: row.assigneeUserId ? names.person(row.assigneeUserId) : null,
    assigneeGroupId: row.assigneeGroupId,
    groupName: names.group(row.assigneeGroupId),
    groupMode: row.groupMode,
    dueAt: row.dueAt === NO_DUE ? null : isoTime(row.dueAt),
    dueDate: row.dueDate,
    timeZone: row.timeZone,
    priority: row.priority,
    status: row.status,
    completedAt: optionalIsoTime(row.completedAt),
    progress: forEveryone ? { done: row.partsDone, total: row.partsTotal } : null,
    myStatus: partStatus(part),
    isMine,
    checklist: forEveryone ? stepsOf(row).map((step) => ({ ...step, done: ticks.includes(step.id) })) : stepsOf(row),
    attachments: attachmentsOn(row),
    repeat: repeatOf(row),
    seriesId: row.seriesId,
    reminderMinutes: row.reminderMinutes,
    remindAt: isPending ? optionalIsoTime(snoozedUntil ?? row.remindAt) : null,
    source: JSON.parse(row.source ?? 'null'),
    commentCount: row.commentCount,
    version: row.version,
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
    can: taskAbilities(row, standing),
  };
}

/** Members' parts and snoozes, for one person on many tasks or many people on one. */
async function loadOwnState({ db }: Scope, rows: TaskRow[], userIds: string[]) {
  const each = <Row>(tasks: TaskRow[], query: (taskIds: string[], people: string[]) => Promise<Row[]>) =>
    inBatches(
      tasks.map(({ id }) => id),
      (taskIds) => inBatches(userIds, (people) => query(taskIds, people)),
    );
  const parts = await each(
    rows.filter((row) => row.groupMode === 'everyone'),
    (taskIds, people) =>
      db.selectFrom('taskParts').selectAll().where('taskId', 'in', taskIds).where('holderId', 'in', people).execute(),
  );
  const snoozes = await each(
    rows.filter((row) => row.hasSnoozes),
    (taskIds, people) =>
      db.selectFrom('taskSnoozes').selectAll().where('taskId', 'in', taskIds).where('userId', 'in', people).execute(),
  );
  const partOf = new Map(parts.map((part) => [part.taskId + part.holderId, part]));
  const snoozeOf = new Map(snoozes.map(({ taskId, userId, until }) => [taskId + userId, until]));
  return ({ id }: TaskRow, userId: string) => ({
    userId,
    part: partOf.get(id + userId),
    snoozedUntil: snoozeOf.get(id + userId),
  });
}

/** For rows that the viewer is known to see. */
export async function presentTasks(scope: Scope, viewerId: string, rows: TaskRow[]): Promise<Task[]> {
  const names = await loadNames(scope, rows);
  const ownState = await loadOwnState(scope, rows, [viewerId]);
  const memberships = await inBatches([...new Set(rows.flatMap((row) => row.assigneeGroupId ?? []))], (ids) =>
    scope.db
      .selectFrom('memberships')
      .select(['conversationId', 'role'])
      .where('userId', '=', viewerId)
      .where('conversationId', 'in', ids)
      .execute(),
  );
  const roles = new Map(memberships.map(({ conversationId, role }) => [conversationId, role]));
  return rows.map((row) =>
    present(row, names, { ...ownState(row, viewerId), role: roles.get(row.assigneeGroupId ?? '') }),
  );
}

export const presentTask = async (scope: Scope, viewerId: string, row: TaskRow) =>
  (await presentTasks(scope, viewerId, [row]))[0]!;

export const taskFeed: Feed<Task | Removed> = {
  async load(scope, actor, ids) {
    const rows = await inBatches(ids, (batch) => visibleTasks(scope, actor.id).where('id', 'in', batch).execute());
    const found = new Map((await presentTasks(scope, actor.id, rows)).map((task) => [task.id, task]));
    return ids.map((id) => found.get(id) ?? { id, removed: true });
  },
  async loadForEach(scope, id, userIds) {
    const row = await scope.db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const names = await loadNames(scope, [row]);
    const ownState = await loadOwnState(scope, [row], userIds);
    const roles = await rolesIn(scope, row.assigneeGroupId, userIds);
    return new Map(
      userIds.map((userId) => [
        userId,
        maySee(row, userId, roles.has(userId))
          ? present(row, names, { ...ownState(row, userId), role: roles.get(userId) })
          : { id, removed: true },
      ]),
    );
  },
};
