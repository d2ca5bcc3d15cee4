import { isUnfinished, type ChangeOrigin, type FieldChange, type TaskStatus } from '@muster/contract';
import type { Tx } from '../../platform';
import type { AccessedTask, Caller } from '../access';
import { isClosed, workOf } from '../rows';
import type { TaskRow, WorkColumns } from '../tables';
import { withFieldVersions } from './origin';
import { storePart } from './parts';
import { savePartChange, saveTask } from './save';

type ReopenedWork = WorkColumns & Partial<Pick<TaskRow, 'assigneeUserId'>>;

/** The timeline entry of a change of status, if it reopens a task or a part. */
export function reopeningEntry(before: ReopenedWork, status: TaskStatus) {
  if (isUnfinished(before.status) || !isUnfinished(status)) return undefined;
  const work: ReopenedWork = { ...workOf(before), assigneeUserId: before.assigneeUserId };
  return { reopenedWork: JSON.stringify(work) };
}

/** Nothing is found once the work has been touched, since what was accepted may no longer be what it holds. */
async function findReopening({ db }: Tx, actor: Caller, task: TaskRow, changeId: string) {
  const entries = db.selectFrom('taskEntries').where('taskId', '=', task.id);
  const entry = await entries
    .select(['version', 'subjectId', 'reopenedWork'])
    .where((row) => row.and({ id: changeId, actorId: actor.id }))
    .executeTakeFirst();
  if (!entry?.reopenedWork) return undefined;
  const later = await entries
    .select('id')
    .where('version', '>', entry.version)
    .where('kind', '!=', 'comment')
    .$if(entry.subjectId !== null, (all) =>
      all.where((row) => row('subjectId', '=', actor.id).or('subjectId', 'is', null)),
    )
    .limit(1)
    .executeTakeFirst();
  return later
    ? undefined
    : { isOfPart: entry.subjectId !== null, work: JSON.parse(entry.reopenedWork) as ReopenedWork };
}

/** Brings back who finished it and when, and how it was checked. Undefined means that it is too late for that. */
export async function undoReopening(
  tx: Tx,
  actor: Caller,
  task: AccessedTask,
  changeId: string,
  origin?: ChangeOrigin,
) {
  const reopening = await findReopening(tx, actor, task, changeId);
  if (!reopening) return undefined;
  const notes: FieldChange[] = [{ field: 'undo', from: null, to: reopening.work.status }];
  const change = { actor, origin, notes, quiet: true };
  if (!reopening.isOfPart) return saveTask(tx, task, reopening.work, change);
  if (!task.viewer.hasPart || isClosed(task)) return undefined;
  const fieldVersions = withFieldVersions(task.viewer.part!.fieldVersions, ['status'], task.version + 1, origin);
  await storePart(tx, task, actor.id, { ...reopening.work, fieldVersions });
  return savePartChange(tx, task, actor.id, change);
}
