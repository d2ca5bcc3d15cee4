import { DAY, isUnfinished, viewerStatus } from '@muster/contract';
import { groupIdsOf } from '../../groups';
import { conflict, invalid, isoTime, schedule, unschedule } from '../../platform';
import type { Job, Scope, Tx, UserActor } from '../../platform';
import { accessTask, lockTask, viewersAmong } from '../access';
import { pendingAssignees } from '../actions/parts';
import { publishTaskTo, taskSaved } from '../actions/save';
import { presentTask } from '../presenters';
import { advanceSeries } from '../series/actions';
import { NO_DUE, type TaskRow } from '../tables';
import { notifyAboutTask } from './changes';

const MAX_SNOOZE_MS = 30 * DAY;
/** iOS keeps 64 scheduled notifications for an app, and Android 50 of Notifee's. */
const MAX_DEVICE_REMINDERS = 40;

const remind = async (tx: Tx, task: TaskRow, userIds: string[], title: string) =>
  notifyAboutTask(tx, null, await viewersAmong(tx, task, userIds), task, title, { targetType: 'taskReminder' });

/** One stored run for each task: first its reminder, then the moment that it falls due. */
export const timerJob: Job<{ taskId: string; notifyOverdue: boolean }> = {
  kind: 'taskTimer',
  async run(tx, payload) {
    const task = await lockTask(tx, payload.taskId);
    if (task.listState !== 'unfinished' || task.dueAt === NO_DUE) return;
    const pending = await pendingAssignees(tx, task);
    if (tx.now() <= task.dueAt) {
      const snoozes = await tx.db.selectFrom('taskSnoozes').select('userId').where('taskId', '=', task.id).execute();
      const snoozed = new Set(snoozes.map((snooze) => snooze.userId));
      const awake = pending.filter((userId) => !snoozed.has(userId));
      if (task.remindAt !== null && task.remindAt <= tx.now()) await remind(tx, task, awake, 'A task is due soon');
      return schedule(tx, timerJob, { key: task.id, runAt: task.dueAt + 1, payload });
    }
    if (payload.notifyOverdue) {
      const involved = await viewersAmong(tx, task, [task.creatorId, ...pending]);
      await notifyAboutTask(tx, null, involved, task, 'A task is overdue', { mailIfUnseen: true });
    }
    await advanceSeries(tx, task);
  },
};

export const moveTimers = taskSaved.listen(async (tx, { before, after }) => {
  const isTimed = (task: TaskRow | null) => task?.listState === 'unfinished' && task.dueAt !== NO_DUE;
  const timing = (task: TaskRow | null) => isTimed(task) && `${task!.dueAt} ${task!.remindAt}`;
  const isPast = after.dueAt < tx.now();
  const beginsRepeating = isPast && after.repeat !== null && after.repeat !== before?.repeat;
  if (timing(before) === timing(after) && !beginsRepeating) return;
  if (after.hasSnoozes) await tx.db.deleteFrom('taskSnoozes').where('taskId', '=', after.id).execute();
  if (!isTimed(after) || (isPast && !after.repeat)) {
    return isTimed(before) ? unschedule(tx, timerJob, after.id) : undefined;
  }
  const runAt = after.remindAt !== null && after.remindAt > tx.now() ? after.remindAt : after.dueAt + 1;
  // Whoever gives a task a time in the past knows that it is overdue.
  await schedule(tx, timerJob, { key: after.id, runAt, payload: { taskId: after.id, notifyOverdue: !isPast } });
});

async function isWaitingFor(scope: Scope, task: TaskRow, userId: string): Promise<boolean> {
  const seen = await presentTask(scope, userId, task);
  return task.listState === 'unfinished' && seen.isMine && isUnfinished(viewerStatus(seen));
}

export const snoozeJob: Job<{ taskId: string; userId: string }> = {
  kind: 'taskSnooze',
  async run(tx, { taskId, userId }) {
    const task = await lockTask(tx, taskId);
    // With the snooze gone, the task's own reminder still comes if it is yet to.
    const snooze = await tx.db
      .deleteFrom('taskSnoozes')
      .where((row) => row.and({ taskId, userId }))
      .returning('until')
      .executeTakeFirst();
    if (!snooze || !(await isWaitingFor(tx, task, userId))) return;
    await remind(tx, task, [userId], 'Task reminder');
    publishTaskTo(tx, userId, task);
  },
};

export async function snoozeReminder(tx: Tx, actor: UserActor, taskId: string, time: string): Promise<TaskRow> {
  const task = await accessTask(tx, actor, taskId);
  const until = Date.parse(time);
  if (until <= tx.now() || until > tx.now() + MAX_SNOOZE_MS)
    throw invalid('Choose a time in the next 30 days.', 'until');
  if (!(await isWaitingFor(tx, task, actor.id))) throw conflict('This task is not waiting for you.');
  const key = { taskId, userId: actor.id };
  await tx.db
    .insertInto('taskSnoozes')
    .values({ ...key, until })
    .onConflict((stored) => stored.columns(['taskId', 'userId']).doUpdateSet({ until }))
    .execute();
  await tx.db.updateTable('tasks').set({ hasSnoozes: 1 }).where('id', '=', taskId).execute();
  await schedule(tx, snoozeJob, { key: `${taskId} ${actor.id}`, runAt: until, payload: key });
  publishTaskTo(tx, actor.id, task);
  return { ...task, hasSnoozes: 1 };
}

export async function upcomingReminders(scope: Scope, actor: UserActor) {
  const groupIds = (await groupIdsOf(scope, actor.id).execute()).map((group) => group.conversationId);
  const rows = await scope.db
    .selectFrom('taskParts')
    .innerJoin('tasks', 'tasks.id', 'taskParts.taskId')
    .leftJoin('taskSnoozes', (join) =>
      join.onRef('taskSnoozes.taskId', '=', 'tasks.id').on('taskSnoozes.userId', '=', actor.id),
    )
    .select((row) => ['tasks.id as taskId', 'tasks.title', row.fn.coalesce('until', 'remindAt').as('at')])
    .where('assigneeId', 'in', [actor.id, ...groupIds])
    .where('taskParts.listState', '=', 'unfinished')
    .where((row) => row(row.fn.coalesce('until', 'remindAt'), '>', scope.now()))
    .orderBy('at')
    .limit(MAX_DEVICE_REMINDERS)
    .execute();
  return rows.map((row) => ({ ...row, at: isoTime(row.at!) }));
}
