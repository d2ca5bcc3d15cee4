import type { FieldChange, StepDefinition, TaskAspect } from '@muster/contract';
import { isoTime, type Tx } from '../../platform';
import { loadNames } from '../presenters';
import { stepsOf } from '../rows';
import { NO_DUE, type TaskRow } from '../tables';

const MAX_QUOTED_LENGTH = 500;

/** Such as "Fridge 1 (number, 0 to 5 °C, required)". A plain tick is its text alone. */
function spellStep({ text, kind, required, unit, min, max }: StepDefinition): string {
  const range = [min !== null && (max === null ? `from ${min}` : min), max !== null && `to ${max}`, unit ?? false];
  const settings = [kind !== 'tick' && kind, range.filter((word) => word !== false).join(' '), required && 'required'];
  return settings.some(Boolean) ? `${text} (${settings.filter(Boolean).join(', ')})` : text;
}

function stepChanges(before: TaskRow, after: TaskRow): FieldChange[] {
  const textsOf = (task: TaskRow) => new Map(stepsOf(task).map((step) => [step.id, spellStep(step)]));
  const [was, is] = [textsOf(before), textsOf(after)];
  const edits = [...new Set([...was.keys(), ...is.keys()])]
    .map((id): FieldChange => ({ field: 'step', from: was.get(id) ?? null, to: is.get(id) ?? null }))
    .filter(({ from, to }) => from !== to);
  return edits.length > 0 ? edits : [{ field: 'stepOrder', from: null, to: null }];
}

/** What the timeline says about a save. People and groups are recorded by the names that they had then. */
export async function describeChanges(tx: Tx, before: TaskRow, after: TaskRow, aspects: TaskAspect[]) {
  const transferred = before.creatorId !== after.creatorId;
  const names = await loadNames(tx, transferred || aspects.includes('assignee') ? [before, after] : []);
  const wording: Record<Exclude<TaskAspect, 'checklist'> | 'creator', (task: TaskRow) => string | null> = {
    title: (task) => task.title,
    description: (task) => [...task.description].slice(0, MAX_QUOTED_LENGTH).join('') || null,
    creator: (task) => names.person(task.creatorId).name,
    assignee: ({ assigneeUserId, assigneeGroupId, groupMode }) => {
      const group = names.group(assigneeGroupId);
      if (!assigneeUserId) return `${groupMode} in ${group}`;
      return names.person(assigneeUserId).name + (group ? ` (${group})` : '');
    },
    due: (task) => task.dueDate ?? (task.dueAt === NO_DUE ? null : isoTime(task.dueAt)),
    priority: (task) => task.priority,
    repeat: (task) => task.repeat,
    reminder: (task) => task.reminderMinutes?.toString() ?? null,
    checkedBy: (task) => task.checkedBy,
    status: (task) => task.status,
  };
  const cause = after.cause && { cause: after.cause };
  return [...aspects, ...(transferred ? (['creator'] as const) : [])].flatMap((field): FieldChange[] =>
    field === 'checklist'
      ? stepChanges(before, after)
      : [{ field, from: wording[field](before), to: wording[field](after), ...(field === 'status' && cause) }],
  );
}
