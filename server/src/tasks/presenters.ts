import { isAssignee, taskAbilities, unanswered, viewerStatus } from '@muster/contract';
import type { ChecklistItem, Removed, ServerEvents, Task, TaskStatus, TaskViewer } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { loadGroups, rolesIn } from '../groups';
import { inBatches, isoTime, optionalIsoTime, type Db, type Feed, type Scope, type UserActor } from '../platform';
import { loadTasks, lockTask, maySee, selectParts, viewerOf } from './access';
import { NO_DUE, type TaskPartRow, type TaskRow } from './tables';

export const stepsOf = (task: Pick<TaskRow, 'checklist'>): ChecklistItem[] => JSON.parse(task.checklist);
export const attachmentsOn = (task: TaskRow): Task['attachments'] => JSON.parse(task.attachments);
export const repeatOf = (task: Pick<TaskRow, 'repeat'>): Task['repeat'] => JSON.parse(task.repeat ?? 'null');

interface Viewer {
  userId: string;
  role?: TaskViewer['role'];
  part?: TaskPartRow;
  snoozedUntil?: number;
}

/** The people and groups that these tasks name, and one viewer's role in each group. */
export async function loadNames(scope: Scope, rows: TaskRow[], userId = '') {
  const personIds = rows.flatMap((row) => [row.creatorId, row.assigneeUserId]);
  const groupIds = rows.flatMap((row) => row.assigneeGroupId ?? []);
  const [person, groups] = await Promise.all([loadPersonRefs(scope, personIds), loadGroups(scope, groupIds, userId)]);
  return {
    person,
    group: (id: string | null) => groups.get(id ?? '')?.name ?? null,
    roleIn: (id: string | null) => groups.get(id ?? '')?.role,
  };
}

function partStatus(part?: TaskPartRow): TaskStatus | null {
  if (!part || part.participation === 'left') return null;
  return part.participation === 'excused' ? 'cancelled' : part.status;
}

const progressOf = (row: TaskRow) =>
  row.groupMode === 'everyone' ? { done: row.partsDone, total: row.partsTotal } : null;

export const presentProgress = (row: TaskRow) => ({ id: row.id, version: row.version, progress: progressOf(row) });

/** What is the same for every viewer, and so is worked out once for a whole group. */
const common = (row: TaskRow, names: Awaited<ReturnType<typeof loadNames>>) => ({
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
  progress: progressOf(row),
  checklist: stepsOf(row).map((step) => ({ ...unanswered(step), done: step.done })),
  cause: null,
  review: null,
  reason: null,
  opensAt: null,
  checkedBy: null,
  publicationId: null,
  hasPeople: row.groupMode === 'everyone',
  attachments: attachmentsOn(row),
  repeat: repeatOf(row),
  seriesId: row.seriesId,
  reminderMinutes: row.reminderMinutes,
  remindAt: optionalIsoTime(row.remindAt),
  source: row.source ? (JSON.parse(row.source) as Task['source']) : null,
  commentCount: row.commentCount,
  version: row.version,
  createdAt: isoTime(row.createdAt),
  updatedAt: isoTime(row.updatedAt),
});

/** Turns `task`, which it changes, into what this viewer sees. */
function forViewer(task: ReturnType<typeof common>, row: TaskRow, { userId, role, part, snoozedUntil }: Viewer): Task {
  const viewer = viewerOf(userId, role, part);
  const isMine = isAssignee(row, viewer);
  if (row.groupMode === 'everyone') {
    const ticks: string[] = JSON.parse(part?.ticks ?? '[]');
    task.checklist = task.checklist.map((step) => ({ ...step, done: ticks.includes(step.id) }));
  }
  if (!isMine || (part ?? row).listState !== 'unfinished') task.remindAt = null;
  else if (snoozedUntil) task.remindAt = isoTime(snoozedUntil);
  const myStatus = partStatus(part);
  const work = {
    userId,
    completedAt: optionalIsoTime(part?.completedAt ?? null),
    cause: null,
    review: null,
    reason: null,
  };
  return Object.assign(task, {
    myStatus,
    part: myStatus && { ...work, status: viewerStatus({ ...task, myStatus }) },
    isMine,
    can: taskAbilities(row, viewer),
  });
}

const selectSnoozes = (db: Db, { taskIds, userIds }: { taskIds: string[]; userIds: string[] }) =>
  db.selectFrom('taskSnoozes').selectAll().where('taskId', 'in', taskIds).where('userId', 'in', userIds).execute();

/** Members' parts and snoozes, for one person on many tasks or many people on one. */
async function loadOwnState(scope: Scope, rows: TaskRow[], userIds: string[]) {
  const each = <Row>(
    select: (db: Db, ids: { taskIds: string[]; userIds: string[] }) => Promise<Row[]>,
    tasks: TaskRow[],
  ) =>
    inBatches(
      tasks.map(({ id }) => id),
      (taskIds) => inBatches(userIds, (some) => select(scope.db, { taskIds, userIds: some })),
    );
  const forEveryone = rows.filter((row) => row.groupMode === 'everyone');
  const [parts, snoozes] = await Promise.all([
    each(selectParts, forEveryone),
    each(
      selectSnoozes,
      rows.filter((row) => row.hasSnoozes),
    ),
  ]);
  const partOf = new Map(parts.map((part) => [part.taskId + part.assigneeId, part]));
  const snoozeOf = new Map(snoozes.map(({ taskId, userId, until }) => [taskId + userId, until]));
  return ({ id }: TaskRow, userId: string, role: Viewer['role']): Viewer => ({
    userId,
    role,
    part: partOf.get(id + userId),
    snoozedUntil: snoozeOf.get(id + userId),
  });
}

/** Leaves out any that the viewer may not see. */
export async function presentTasks(scope: Scope, viewerId: string, rows: TaskRow[]): Promise<Task[]> {
  const [names, ownState] = await Promise.all([
    loadNames(scope, rows, viewerId),
    loadOwnState(scope, rows, [viewerId]),
  ]);
  return rows
    .filter((row) => maySee(row, viewerId, Boolean(names.roleIn(row.assigneeGroupId))))
    .map((row) => forViewer(common(row, names), row, ownState(row, viewerId, names.roleIn(row.assigneeGroupId))));
}

export const presentTask = async (scope: Scope, viewerId: string, row: TaskRow) =>
  (await presentTasks(scope, viewerId, [row]))[0]!;

const visibleAmong = async (scope: Scope, actor: UserActor, ids: string[]) =>
  presentTasks(scope, actor.id, await loadTasks(scope, ids));

export const progressFeed: Feed<ServerEvents['task:progress']> = {
  load: async (scope, actor, ids) =>
    (await visibleAmong(scope, actor, ids)).map(({ id, version, progress }) => ({ id, version, progress })),
};

/** Viewers with the same key share a payload. Creator and assignee have their own permissions, so each gets their own. */
const payloadKey = (row: TaskRow, { userId, role, part, snoozedUntil }: Viewer) =>
  userId === row.creatorId || userId === row.assigneeUserId
    ? userId
    : `${role} ${snoozedUntil} ${part?.participation} ${part?.status} ${part?.listState} ${part?.ticks}`;

export const taskFeed: Feed<Task | Removed> = {
  async load(scope, actor, ids) {
    const found = new Map((await visibleAmong(scope, actor, ids)).map((task) => [task.id, task]));
    return ids.map((id) => found.get(id) ?? { id, removed: true });
  },
  async loadForEach(scope, id, userIds) {
    const row = await lockTask(scope, id);
    const [names, ownState, roles] = await Promise.all([
      loadNames(scope, [row]),
      loadOwnState(scope, [row], userIds),
      rolesIn(scope, row.assigneeGroupId, userIds),
    ]);
    const task = common(row, names);
    const shared = new Map<string, Task>();
    function seenBy(userId: string): Task | Removed {
      if (!maySee(row, userId, roles.has(userId))) return { id, removed: true };
      const viewer = ownState(row, userId, roles.get(userId));
      const key = payloadKey(row, viewer);
      return shared.get(key) ?? shared.set(key, forViewer({ ...task }, row, viewer)).get(key)!;
    }
    return new Map(userIds.map((userId) => [userId, seenBy(userId)]));
  },
};
