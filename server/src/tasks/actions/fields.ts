import { MAX_CHECKLIST_ITEMS, mergeSteps, type Step, type TaskFields } from '@muster/contract';
import { requireActivePeople } from '../../directory';
import { rolesIn } from '../../groups';
import { invalid, newId, type Tx, type UserActor } from '../../platform';
import { requireOwnGroup } from '../access';
import { repeatOf, stepsOf } from '../presenters';
import { endOfDay, lastMomentOf } from '../series/schedule';
import { NO_DUE, type TaskRow } from '../tables';

export type FieldChanges = Partial<TaskFields> & { baseChecklist?: Step[] };

async function personColumns(tx: Tx, actor: UserActor, userId: string) {
  if (userId !== actor.id) await requireActivePeople(tx, [userId], 'assigneeUserId');
  return { assigneeUserId: userId, assigneeGroupId: null, groupMode: null };
}

/** Naming only a person keeps a task in its group if they are a member, and otherwise takes it out. */
async function assigneeColumns(tx: Tx, actor: UserActor, task: TaskRow, changes: FieldChanges) {
  const { assigneeUserId: userId, assigneeGroupId: namedGroupId, groupMode: namedMode } = changes;
  if (userId === undefined && namedGroupId === undefined && namedMode === undefined) return {};
  const groupId = namedGroupId === undefined ? task.assigneeGroupId : namedGroupId;
  if (!groupId) {
    if (namedMode === 'everyone') throw invalid('Choose a group for a task that everyone does.', 'assigneeGroupId');
    return personColumns(tx, actor, (userId === undefined ? task.assigneeUserId : userId) ?? actor.id);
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
  return personColumns(tx, actor, userId);
}

function dueColumns(task: TaskRow, changes: FieldChanges) {
  const { dueAt, timeZone = task.timeZone } = changes;
  const dueDate = dueAt === undefined && changes.dueDate === undefined ? task.dueDate : changes.dueDate;
  if (dueAt && dueDate) throw invalid('Give a due day or a due time, not both.', 'dueDate');
  if (dueDate) return { timeZone, dueDate, dueAt: endOfDay(dueDate, timeZone) };
  if (dueAt === undefined && changes.dueDate === undefined) return { timeZone };
  return { timeZone, dueDate: null, dueAt: dueAt ? Date.parse(dueAt) : NO_DUE };
}

/** The steps that a request leads to. One without an id takes that of a step with the same text, and so its tick. */
export function wantedSteps(task: TaskRow, { checklist = [], baseChecklist }: FieldChanges) {
  const current = stepsOf(task);
  const unnamed = current.filter(({ id }) => !checklist.some((step) => step.id === id));
  const mine = checklist.map(({ id, text }) => {
    const twin = id ? -1 : unnamed.findIndex((step) => step.text === text);
    return { id: id ?? (twin < 0 ? newId() : unnamed.splice(twin, 1)[0]!.id), text };
  });
  if (new Set(mine.map(({ id }) => id)).size < mine.length) throw invalid('Two steps have the same id.', 'checklist');
  return mergeSteps(baseChecklist ?? current, mine, current);
}

/** These steps as a task's checklist, each with the tick that it has there. */
export function checklistWith(task: TaskRow, steps: Step[]): string {
  const ticked = new Set(stepsOf(task).flatMap((step) => (step.done ? step.id : [])));
  return JSON.stringify(steps.map((step) => ({ ...step, done: ticked.has(step.id) })));
}

function checklistColumn(task: TaskRow, changes: FieldChanges) {
  if (!changes.checklist) return {};
  const { steps } = wantedSteps(task, changes);
  if (steps.length > MAX_CHECKLIST_ITEMS) throw invalid(`Use at most ${MAX_CHECKLIST_ITEMS} steps.`, 'checklist');
  return { checklist: checklistWith(task, steps) };
}

function checkRepeat(task: TaskRow, { repeat: named }: FieldChanges): void {
  if (repeatOf(task) && task.dueAt === NO_DUE) throw invalid('A repeating task needs a due date.', 'repeat');
  if (!named) return;
  if (named.weekdays?.length && named.every !== 'week') throw invalid('Weekdays go with a weekly repeat.', 'repeat');
  if (lastMomentOf(named, task.timeZone) < task.dueAt)
    throw invalid('The repeat ends before the task is due.', 'repeat');
}

export async function withFields(tx: Tx, actor: UserActor, task: TaskRow, changes: FieldChanges): Promise<TaskRow> {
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
    ...checklistColumn(task, changes),
  };
  checkRepeat(changed, changes);
  return changed;
}
