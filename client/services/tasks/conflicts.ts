import { mergeSteps, TASK_ASPECTS, WAITS_FOR_ANSWER } from '@muster/contract';
import type { ChecklistItem, Task, TaskAspect, TaskConflict } from '@muster/contract';
import { discardEntry, retryEntry, type OutboxEntry } from '@/services/offline/outbox';
import { followsRefused, taskOutbox } from './changes';
import type { Fields, TaskChange } from './taskChange';

export const conflictIn = ({ problem }: OutboxEntry) =>
  problem?.code === 'editConflict' ? (problem as typeof problem & TaskConflict) : undefined;

function fieldsWithout(fields: Fields, aspects: TaskAspect[]): Fields {
  const lost: string[] = aspects.flatMap((aspect) => TASK_ASPECTS[aspect]);
  return Object.fromEntries(Object.entries(fields).filter(([field]) => !lost.includes(field)));
}

/** Resolves a conflict. Whichever side is kept, the rest of the change is still sent. */
export function resolveConflict(entry: OutboxEntry<TaskChange>, keep: 'mine' | 'theirs'): void {
  const { task, conflicts } = conflictIn(entry)!;
  const change = { ...entry.payload, baseVersion: task.version };
  if (keep === 'mine') return retryEntry({ ...entry, payload: change });
  if (change.type !== 'edit') return discardEntry(entry);
  const fields = fieldsWithout(change.fields, conflicts);
  if (change.fields.checklist && change.baseChecklist) {
    fields.checklist = mergeSteps(change.baseChecklist, task.checklist, change.fields.checklist).steps;
  }
  retryEntry({ ...entry, payload: { ...change, fields, baseChecklist: task.checklist } });
}

function replaces(later: TaskChange, earlier: TaskChange, aspect: TaskAspect): boolean {
  if (later.taskId !== earlier.taskId) return false;
  if (later.type === 'status') return earlier.type === 'status' && later.scope === earlier.scope;
  // An edit of the checklist holds only the steps that it changed, so it builds on the one before.
  if (later.type !== 'edit' || earlier.type !== 'edit' || aspect === 'checklist') return false;
  const reachesAsFar = later.scope === 'series' || earlier.scope !== 'series';
  return reachesAsFar && TASK_ASPECTS[aspect].some((field) => field in later.fields);
}

/** Someone who changed a field twice is asked once, about their last value. */
export function dropOutdatedConflict(all: OutboxEntry[]): void {
  const entries = taskOutbox.among(all);
  for (const [at, entry] of entries.entries()) {
    const change = entry.payload;
    const outdated = conflictIn(entry)?.conflicts.filter((aspect) =>
      entries.slice(at + 1).some((later) => replaces(later.payload, change, aspect)),
    );
    if (!outdated?.length) continue;
    if (change.type !== 'edit') return discardEntry(entry);
    return retryEntry({ ...entry, payload: { ...change, fields: fieldsWithout(change.fields, outdated) } });
  }
}

/** The step as it reads now, if an answer was refused because the step had been reworded. */
export function rewordedStepIn({ problem, payload }: OutboxEntry<TaskChange>): ChecklistItem | undefined {
  if (problem?.code !== 'stepChanged' || payload.type !== 'tick') return undefined;
  return (problem as typeof problem & { task: Task }).task.checklist.find(({ id }) => id === payload.itemId);
}

/** Saves an answer to a reworded step. The record keeps the wording that the person saw. */
export const keepAnswer = (entry: OutboxEntry<TaskChange>) =>
  entry.payload.type === 'tick' && retryEntry({ ...entry, payload: { ...entry.payload, despiteChange: true } });

/** Sends a finish that was held back, once the answers before it have been retried or discarded. */
export function releaseHeldFinish(all: OutboxEntry[]): void {
  const entry = taskOutbox
    .among(all)
    .find(({ problem, payload }) => problem?.code === WAITS_FOR_ANSWER && !followsRefused('tick', payload));
  if (entry) retryEntry(entry);
}
