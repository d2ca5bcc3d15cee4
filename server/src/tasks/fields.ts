import type { ChecklistItem, TaskFields } from '@muster/contract';
import { DateTime } from 'luxon';
import { accessConversation } from '../chat';
import { requireActivePeople } from '../directory';
import { invalid, newId, type Actor, type Tx } from '../platform';
import { NO_DUE, type TaskRow } from './tables';

type Changes = Partial<TaskFields>;

async function assigneeColumns(tx: Tx, actor: Actor, { assigneeUserId, assigneeGroupId }: Changes) {
  if (assigneeUserId === undefined && assigneeGroupId === undefined) return {};
  if (assigneeUserId && assigneeGroupId) throw invalid('Choose a person or a group, not both.', 'assigneeUserId');
  if (!assigneeGroupId) {
    await requireActivePeople(tx, [assigneeUserId ?? actor.id], 'assigneeUserId');
    return { assigneeUserId: assigneeUserId ?? actor.id, assigneeGroupId: null };
  }
  const { kind } = await accessConversation(tx, actor, assigneeGroupId);
  if (kind !== 'group') throw invalid('This chat is not a group.', 'assigneeGroupId');
  return { assigneeUserId: null, assigneeGroupId };
}

function dueColumns(task: TaskRow, { dueAt, dueDate, timeZone = task.timeZone }: Changes) {
  if (dueAt && dueDate) throw invalid('Give a due day or a due time, not both.', 'dueDate');
  if (dueDate)
    return { timeZone, dueDate, dueAt: DateTime.fromISO(dueDate, { zone: timeZone }).endOf('day').toMillis() };
  if (dueAt === undefined && dueDate === undefined) return {};
  return { timeZone, dueDate: null, dueAt: dueAt ? Date.parse(dueAt) : NO_DUE };
}

/** Steps that keep their id keep their tick. */
function checklistColumn(task: TaskRow, { checklist }: Changes) {
  if (!checklist) return {};
  const ticked = new Set(
    (JSON.parse(task.checklist) as ChecklistItem[]).filter((item) => item.done).map((item) => item.id),
  );
  const items = checklist.map(({ id = newId(), text }) => ({ id, text, done: ticked.has(id) }));
  if (new Set(items.map((item) => item.id)).size < items.length)
    throw invalid('Two steps have the same id.', 'checklist');
  return { checklist: JSON.stringify(items) };
}

export async function withFields(tx: Tx, actor: Actor, task: TaskRow, changes: Changes): Promise<TaskRow> {
  return {
    ...task,
    title: changes.title ?? task.title,
    description: changes.description ?? task.description,
    ...(await assigneeColumns(tx, actor, changes)),
    ...dueColumns(task, changes),
    ...checklistColumn(task, changes),
  };
}
