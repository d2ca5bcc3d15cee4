import { DAY, definitionOf, type ChangeOrigin, type TaskAspect, type TaskConflict } from '@muster/contract';
import { ApiError, isRetry, type Tx } from '../../platform';
import type { Caller } from '../access';
import { presentTask } from '../presenters';
import { assignmentKey, stepsOf } from '../rows';
import type { TaskRow } from '../tables';

const MAX_TIME_OFFLINE_MS = 30 * DAY;

/** When a change was made: the device's time, but not before its last contact and not after receipt. */
export function timeOfChange(tx: Tx, origin: ChangeOrigin | undefined, notBefore = 0): number {
  if (!origin) return tx.now();
  const lag = origin.sentAt ? tx.now() - Date.parse(origin.sentAt) : 0;
  const earliest = Math.max(Date.parse(origin.lastContactAt) + lag, notBefore, tx.now() - MAX_TIME_OFFLINE_MS);
  return Math.min(tx.now(), Math.max(earliest, Date.parse(origin.at) + lag));
}

/** A change's id is that of its line in the timeline. */
export async function wasApplied({ db }: Tx, actor: Caller, origin?: ChangeOrigin): Promise<boolean> {
  if (!origin) return false;
  const entry = await db
    .selectFrom('taskEntries')
    .select('actorId')
    .where('id', '=', origin.changeId)
    .executeTakeFirst();
  return isRetry(actor, entry?.actorId);
}

const VALUE_OF: Record<TaskAspect, (task: TaskRow) => unknown> = {
  title: (task) => task.title,
  description: (task) => task.description,
  assignee: assignmentKey,
  due: (task) => `${task.dueAt} ${task.dueDate}`,
  priority: (task) => task.priority,
  repeat: (task) => task.repeat,
  reminder: (task) => task.reminderMinutes,
  checklist: (task) => JSON.stringify(stepsOf(task).map((step) => [step.id, definitionOf(step)])),
  checkedBy: (task) => task.checkedBy,
  status: (task) => `${task.status} ${task.cause}`,
};

export const changedAspects = (before: TaskRow, after: TaskRow) =>
  (Object.keys(VALUE_OF) as TaskAspect[]).filter((aspect) => VALUE_OF[aspect](before) !== VALUE_OF[aspect](after));

type FieldVersions = Partial<Record<TaskAspect, { version: number; deviceId?: string }>>;

export function withFieldVersions(
  fieldVersions: string,
  aspects: TaskAspect[],
  version: number,
  origin?: ChangeOrigin,
): string {
  const added = aspects.map((aspect) => [aspect, { version, deviceId: origin?.deviceId }]);
  return JSON.stringify({ ...JSON.parse(fieldVersions), ...Object.fromEntries(added) });
}

export function changedTogether(task: TaskRow, one: TaskAspect, other: TaskAspect): boolean {
  const fieldVersions: FieldVersions = JSON.parse(task.fieldVersions);
  return fieldVersions[one]?.version === fieldVersions[other]?.version;
}

export interface ChangeBasis {
  baseVersion?: number;
  origin?: ChangeOrigin;
}

/** Whether someone changed this aspect in a version that the sender had not seen. */
export function changedSinceBase(
  record: { fieldVersions: string },
  aspect: TaskAspect,
  { baseVersion, origin }: ChangeBasis,
) {
  const last = (JSON.parse(record.fieldVersions) as FieldVersions)[aspect];
  if (!last || baseVersion === undefined || last.version <= baseVersion) return false;
  return !origin || last.deviceId !== origin.deviceId;
}

export async function editConflict(tx: Tx, actor: Caller, task: TaskRow, conflicts: TaskAspect[]) {
  const details: TaskConflict = { task: await presentTask(tx, actor, task), conflicts };
  const names = conflicts.map((aspect) =>
    aspect === 'due' ? 'due date' : aspect === 'checkedBy' ? 'checking' : aspect,
  );
  return new ApiError(409, 'editConflict', `Someone else has changed the ${names.join(' and ')}.`, { details });
}
