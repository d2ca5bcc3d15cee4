import { MAX_CHECKLIST_ITEMS, mergeSteps } from '@muster/contract';
import type { RouteRequest, Step, TaskFields, taskRoutes } from '@muster/contract';
import { requireActivePeople } from '../../directory';
import { rolesIn } from '../../groups';
import { invalid, newId, type Tx } from '../../platform';
import { requireOwnGroup, type Caller } from '../access';
import { endOfDay } from '../dueTimes';
import { stepsOf, type StoredStep } from '../rows';
import { requireValidRepeat } from '../series/schedule';
import { NO_DUE, type TaskRow } from '../tables';
import type { ChangeBasis } from './origin';

export type FieldChanges = Partial<TaskFields> & { baseChecklist?: Step[] };

export type NewTask = RouteRequest<typeof taskRoutes.create>['body'];
export type SeriesScope = 'task' | 'series';
export type TaskEdit = FieldChanges & ChangeBasis & { scope?: SeriesScope };

async function personColumns(tx: Tx, actor: Caller, task: TaskRow, userId: string) {
  // Whoever has the task already may keep it, even if the actor can no longer find them in the directory.
  const seeker = actor.kind === 'user' && userId !== task.assigneeUserId ? actor : undefined;
  if (userId !== actor.id || actor.kind === 'token') await requireActivePeople(tx, [userId], 'assigneeUserId', seeker);
  return { assigneeUserId: userId, assigneeGroupId: null, groupMode: null };
}

/** Naming only a person keeps a task in its group if they are a member, and otherwise takes it out. */
async function assigneeColumns(tx: Tx, actor: Caller, task: TaskRow, changes: FieldChanges) {
  const { assigneeUserId: userId, assigneeGroupId: namedGroupId, groupMode: namedMode } = changes;
  if (userId === undefined && namedGroupId === undefined && namedMode === undefined) return {};
  const groupId = namedGroupId === undefined ? task.assigneeGroupId : namedGroupId;
  if (!groupId) {
    if (namedMode === 'everyone') throw invalid('Choose a group for a task that everyone does.', 'assigneeGroupId');
    return personColumns(tx, actor, task, (userId === undefined ? task.assigneeUserId : userId) ?? actor.id);
  }

  const staysInGroup = groupId === task.assigneeGroupId;
  if (!staysInGroup) await requireOwnGroup(tx, actor, groupId, 'assigneeGroupId');
  const groupMode = namedMode ?? (staysInGroup && !userId ? task.groupMode : 'anyone');
  if (!userId) {
    const keepsAssignee = userId === undefined && staysInGroup && groupMode === 'anyone';
    return { assigneeUserId: keepsAssignee ? task.assigneeUserId : null, assigneeGroupId: groupId, groupMode };
  }
  if (groupMode === 'everyone') throw invalid('A task for everyone cannot be given to one person.', 'assigneeUserId');
  if ((await rolesIn(tx, groupId, [userId])).has(userId)) {
    return { assigneeUserId: userId, assigneeGroupId: groupId, groupMode };
  }
  if (namedGroupId) throw invalid('This person is not a member of the group.', 'assigneeUserId');
  return personColumns(tx, actor, task, userId);
}

function dueColumns(task: TaskRow, changes: FieldChanges) {
  const { dueAt, timeZone = task.timeZone } = changes;
  const dueDate = dueAt === undefined && changes.dueDate === undefined ? task.dueDate : changes.dueDate;
  if (dueAt && dueDate) throw invalid('Give a due day or a due time, not both.', 'dueDate');
  if (dueDate) return { timeZone, dueDate, dueAt: endOfDay(dueDate, timeZone) };
  if (dueAt === undefined && changes.dueDate === undefined) return { timeZone };
  return { timeZone, dueDate: null, dueAt: dueAt ? Date.parse(dueAt) : NO_DUE };
}

/** The steps that a request leads to. One without an id takes that of a step with the same text, and so its answer. */
export function wantedSteps(task: TaskRow, { checklist = [], baseChecklist }: FieldChanges) {
  const current = stepsOf(task);
  const base = (baseChecklist ?? current).map((step) => ({ ...current.find(({ id }) => id === step.id), ...step }));
  const unnamed = current.filter(({ id }) => !checklist.some((step) => step.id === id));
  const mine = checklist.map((step) => {
    const twin = step.id ? -1 : unnamed.findIndex(({ text }) => text === step.text);
    const id = step.id ?? (twin < 0 ? newId() : unnamed.splice(twin, 1)[0]!.id);
    return { ...[...base, ...current].find((known) => known.id === id), ...step, id };
  });
  if (new Set(mine.map(({ id }) => id)).size < mine.length) throw invalid('Two steps have the same id.', 'checklist');
  return mergeSteps(base, mine, current);
}

function checklistColumn(tx: Tx, task: TaskRow, changes: FieldChanges) {
  if (!changes.checklist) return {};
  const { steps } = wantedSteps(task, changes);
  if (steps.length > MAX_CHECKLIST_ITEMS) throw invalid(`Use at most ${MAX_CHECKLIST_ITEMS} steps.`, 'checklist');
  if (steps.some(({ min, max }) => min !== null && max !== null && min > max)) {
    throw invalid('The highest value of a step is below its lowest.', 'checklist');
  }
  const formerly = new Map(stepsOf(task).map((step) => [step.id, step]));
  const stored = steps.map((step): StoredStep => {
    const former = formerly.get(step.id);
    return { ...step, rewordedAt: former && former.text !== step.text ? tx.now() : former?.rewordedAt };
  });
  return { checklist: JSON.stringify(stored) };
}

/** A task that leaves its group leaves its checking to the creator. */
function checkedByColumn(task: TaskRow, { checkedBy: named }: FieldChanges) {
  const checkedBy = named === undefined ? task.checkedBy : named;
  if (checkedBy !== 'groupAdmins' || task.assigneeGroupId) return checkedBy;
  if (named) throw invalid("Only a group's task can be checked by its admins.", 'checkedBy');
  return 'creator';
}

export async function withFields(tx: Tx, actor: Caller, task: TaskRow, changes: FieldChanges): Promise<TaskRow> {
  const { repeat, reminderMinutes = task.reminderMinutes } = changes;
  const changed = {
    ...task,
    title: changes.title ?? task.title,
    description: changes.description ?? task.description,
    priority: changes.priority ?? task.priority,
    repeat: repeat === undefined ? task.repeat : repeat && JSON.stringify(repeat),
    reminderMinutes,
    ...(await assigneeColumns(tx, actor, task, changes)),
    ...dueColumns(task, changes),
    ...checklistColumn(tx, task, changes),
  };
  if (changed.repeat && changed.dueAt === NO_DUE) throw invalid('A repeating task needs a due date.', 'repeat');
  if (repeat) requireValidRepeat(repeat, changed);
  return { ...changed, checkedBy: checkedByColumn(changed, changes) };
}
