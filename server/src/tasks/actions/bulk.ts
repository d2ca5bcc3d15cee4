import { taskFieldsSchema, type BulkChange, type TaskStatus } from '@muster/contract';
import { ApiError, forbidden, isoTime, parseInput, type Context, type Tx, type UserActor } from '../../platform';
import { accessTask, type AccessedTask } from '../access';
import { dueOn } from '../dueTimes';
import { withDigest } from '../notices/digest';
import { isClosed } from '../rows';
import { NO_DUE, type TaskRow } from '../tables';
import { updateTask } from './editing';
import { setStatus } from './status';

type StatusChange = Extract<BulkChange, { status: TaskStatus }>;

const dueSchema = taskFieldsSchema.pick({ dueAt: true, dueDate: true, timeZone: true });

/** A task that is due at 19:00 on the caller's clock is due at 19:00 on its new day. */
function movedTo(task: TaskRow, dueDate: string | null, timeZone: string) {
  if (!dueDate) return { dueDate: null, dueAt: null };
  if (task.dueDate || task.dueAt === NO_DUE) return { dueDate, timeZone };
  return { dueAt: isoTime(dueOn({ ...task, timeZone }, dueDate).dueAt), timeZone };
}

/** Without a scope, the creator's change applies to the whole `everyone` task if it cannot apply to their own part. */
function scopeOf(task: AccessedTask, { status, scope, reason }: StatusChange) {
  if (scope || task.groupMode !== 'everyone') return scope;
  const isCancel = status === 'cancelled' && !reason;
  return task.can.close && (isCancel || !task.can.changeStatus || isClosed(task)) ? 'task' : 'mine';
}

/** Says whether only the caller's own part was changed. */
async function changeStatus(tx: Tx, actor: UserActor, task: AccessedTask, change: StatusChange): Promise<boolean> {
  const { status, personId, reason } = change;
  const isForEveryone = task.groupMode === 'everyone';
  if (personId && (isForEveryone ? actor.id : task.assigneeUserId) !== personId) {
    throw forbidden('Each person changes their own part of this task.');
  }
  const scope = personId && isForEveryone ? 'mine' : scopeOf(task, change);
  await setStatus(tx, actor, task.id, status, { scope, reason });
  return isForEveryone && scope === 'mine';
}

async function changeOne(tx: Tx, actor: UserActor, id: string, change: BulkChange): Promise<boolean> {
  const task = await accessTask(tx, actor, id, 'assigneeGroupId' in change ? change.assigneeGroupId : null);
  if ('status' in change) return changeStatus(tx, actor, task, change);
  const fields =
    'dueDate' in change
      ? parseInput(dueSchema, movedTo(task, change.dueDate, change.timeZone))
      : { assigneeUserId: null, ...change };
  await updateTask(tx, actor, id, { ...fields, scope: change.scope });
  return false;
}

/** Each task has a transaction of its own, so that one refusal leaves the others changed. */
export async function changeMany(ctx: Context, actor: UserActor, ids: string[], change: BulkChange) {
  const refused: { id: string; message: string }[] = [];
  const ownPartOnly: string[] = [];
  await withDigest(ctx, async (write) => {
    for (const id of new Set(ids)) {
      try {
        if (await write((tx) => changeOne(tx, actor, id, change))) ownPartOnly.push(id);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        refused.push({ id, message: error.message });
      }
    }
  });
  return { refused, ...(ownPartOnly.length > 0 && { ownPartOnly }) };
}
