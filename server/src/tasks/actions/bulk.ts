import { taskFieldsSchema, type BulkChange, type TaskStatus } from '@muster/contract';
import { DateTime } from 'luxon';
import { ApiError, parseInput, type Context, type Tx, type UserActor } from '../../platform';
import { accessTask, type AccessedTask } from '../access';
import { withDigest } from '../notices/digest';
import { NO_DUE, type TaskRow } from '../tables';
import { updateTask } from './editing';
import { setStatus } from './working';

const dueSchema = taskFieldsSchema.pick({ dueAt: true, dueDate: true, timeZone: true });

/** A task that is due at 19:00 on the caller's clock is due at 19:00 on its new day. */
function movedTo(task: TaskRow, dueDate: string | null, timeZone: string) {
  if (!dueDate) return { dueDate: null, dueAt: null };
  if (task.dueDate || task.dueAt === NO_DUE) return { dueDate, timeZone };
  const { hour, minute } = DateTime.fromMillis(task.dueAt, { zone: timeZone });
  return { dueAt: DateTime.fromISO(dueDate, { zone: timeZone }).set({ hour, minute }).toISO(), timeZone };
}

/** On an `everyone` task its creator means the whole, where the change could not be about their own part. */
const statusScope = ({ can, completedBy }: AccessedTask, status: TaskStatus) =>
  can.close && (status === 'cancelled' || !can.changeStatus || completedBy !== null) ? 'task' : 'mine';

async function changeOne(tx: Tx, actor: UserActor, id: string, change: BulkChange) {
  const task = await accessTask(tx, actor, id);
  if ('status' in change) return setStatus(tx, actor, id, change.status, { scope: statusScope(task, change.status) });
  if ('dueDate' in change)
    return updateTask(tx, actor, id, parseInput(dueSchema, movedTo(task, change.dueDate, change.timeZone)));
  const scope = task.seriesId ? change.scope : undefined;
  return updateTask(tx, actor, id, { assigneeUserId: null, ...change, scope });
}

/** Each task has a transaction of its own, so that one refusal leaves the others changed. */
export async function changeMany(ctx: Context, actor: UserActor, ids: string[], change: BulkChange) {
  const refused: { id: string; message: string }[] = [];
  await withDigest(ctx, async (write) => {
    for (const id of new Set(ids)) {
      try {
        await write((tx) => changeOne(tx, actor, id, change));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        refused.push({ id, message: error.message });
      }
    }
  });
  return { refused };
}
