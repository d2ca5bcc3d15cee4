import { DAY, HOUR, isUnfinished, MINUTE, viewerStatus } from '@muster/contract';
import { sql } from 'kysely';
import { conflict, groupBy, invalid, isoTime, schedule, SYSTEM, unschedule } from '../../platform';
import type { Job, Scope, Tx, UserActor } from '../../platform';
import { accessTask, lockTask } from '../access';
import { taskSaved } from '../actions/save';
import { reminderTime } from '../dueTimes';
import { publishTaskTo } from '../events';
import { notifyAssignees } from '../notices/assignees';
import { notifyAboutTask } from '../notices/notify';
import { presentTasks } from '../presenters';
import { pendingAssignees } from '../queries/parts';
import { loadTimeZones, remindsByMorning } from '../queries/timeZones';
import { assignmentKey, followingCreator } from '../rows';
import { NO_DUE, type TaskRow } from '../tables';
import { ownAudiences } from '../tracking/views';

const MAX_SNOOZE_MS = 30 * DAY;
/** iOS keeps 64 scheduled notifications for an app, and Android 50 of Notifee's. */
const MAX_DEVICE_REMINDERS = 40;
/** A morning elsewhere is never this much earlier than in the task's own zone. */
const ZONE_SPREAD_MS = 26 * HOUR;
/** Every zone's offset is a multiple of this, so a morning starts only at these moments. */
const ZONE_STEP_MS = 15 * MINUTE;
const PEOPLE_PER_RUN = 1000;

const remind = (tx: Tx, task: TaskRow, userIds: string[], title: string) =>
  notifyAboutTask(tx, SYSTEM, userIds, task, title, { targetType: 'taskReminder' });

/** Reminds those whose time came between `after` and `upTo`, and returns when the next person's comes. */
async function sendDueReminders(
  tx: Tx,
  task: TaskRow,
  pendingIds: string[],
  after: number,
  upTo: number,
): Promise<number> {
  const snoozes = task.hasSnoozes
    ? await tx.db.selectFrom('taskSnoozes').select('userId').where('taskId', '=', task.id).execute()
    : [];
  const snoozed = new Set(snoozes.map((snooze) => snooze.userId));
  const zones = await loadTimeZones(tx, remindsByMorning(task) ? pendingIds : []);
  let next = task.dueAt + 1;
  for (const [zone, userIds] of groupBy(pendingIds, (userId) => zones.get(userId))) {
    const time = reminderTime(task, zone);
    if (time === null || time <= after) continue;
    const awakeIds = userIds.filter((userId) => !snoozed.has(userId));
    if (time > upTo) next = Math.min(next, time);
    else await remind(tx, task, awakeIds, 'A task is due soon');
  }
  return next;
}

/** How far a reminder has got through a large group, and the earliest later one that it has come across. */
interface Pass {
  upTo: number;
  afterUserId: string;
  nextAt: number;
}

/** One stored run for each task: first its reminders, then the moment that it falls due. */
export const timerJob: Job<{ taskId: string; remindedUpTo?: number; pass?: Pass }> = {
  kind: 'taskTimer',
  label: 'Sending a task reminder',
  async run(tx, { taskId, remindedUpTo = 0, pass }) {
    const task = await lockTask(tx, taskId);
    if (task.listState !== 'unfinished' || task.dueAt === NO_DUE) return;
    if (tx.now() > task.dueAt) {
      const news = { title: 'A task is overdue', mailIfUnseen: true, alsoIds: followingCreator(task) };
      return notifyAssignees(tx, SYSTEM, task, news);
    }
    const { upTo, afterUserId, nextAt: earliest } = pass ?? { upTo: tx.now(), afterUserId: '', nextAt: Infinity };
    const { userIds, next } = await pendingAssignees(tx, task, afterUserId, PEOPLE_PER_RUN);
    const nextAt = Math.min(earliest, await sendDueReminders(tx, task, userIds, remindedUpTo, upTo));
    if (!next) return schedule(tx, timerJob, { key: taskId, runAt: nextAt, payload: { taskId, remindedUpTo: upTo } });
    const payload = { taskId, remindedUpTo, pass: { upTo, afterUserId: next, nextAt } };
    await schedule(tx, timerJob, { key: taskId, payload });
  },
};

/** No later than anyone's reminder. The run then works out whose is next. */
function firstRunAt(task: TaskRow, after: number): number {
  if (!remindsByMorning(task)) return task.remindAt !== null && task.remindAt > after ? task.remindAt : task.dueAt + 1;
  const nextMorning = (Math.floor(after / ZONE_STEP_MS) + 1) * ZONE_STEP_MS;
  const halfway = Math.floor((task.remindersFrom + task.dueAt) / 2);
  const soonest = halfway > after ? Math.min(nextMorning, halfway) : nextMorning;
  return Math.max(soonest, reminderTime({ ...task, remindersFrom: 0 })! - ZONE_SPREAD_MS);
}

export const moveTimers = taskSaved.listen(async (tx, { before, after }) => {
  const isTimed = (task: TaskRow | null) => task?.listState === 'unfinished' && task.dueAt !== NO_DUE;
  const timing = (task: TaskRow | null) => isTimed(task) && `${task!.dueAt} ${task!.remindAt}`;
  const isRetimed = timing(before) !== timing(after);
  // A new assignee's morning may come at another time.
  const hasNewMornings = before && remindsByMorning(after) && assignmentKey(before) !== assignmentKey(after);
  if (!isRetimed && !(hasNewMornings && after.dueAt >= tx.now())) return;
  if (isRetimed && after.hasSnoozes) await tx.db.deleteFrom('taskSnoozes').where('taskId', '=', after.id).execute();
  // Whoever gives a task a time in the past knows that it is overdue.
  if (!isTimed(after) || after.dueAt < tx.now())
    return isTimed(before) ? unschedule(tx, timerJob, after.id) : undefined;
  const remindedUpTo = before ? tx.now() : after.remindersFrom;
  const payload = { taskId: after.id, remindedUpTo };
  await schedule(tx, timerJob, { key: after.id, runAt: Math.max(tx.now(), firstRunAt(after, remindedUpTo)), payload });
});

async function isWaitingFor(scope: Scope, task: TaskRow, userId: string): Promise<boolean> {
  const [seen] = await presentTasks(scope, { id: userId }, [task]);
  return !!seen?.isMine && isUnfinished(viewerStatus(seen));
}

export const snoozeJob: Job<{ taskId: string; userId: string }> = {
  kind: 'taskSnooze',
  label: 'Sending a snoozed task reminder',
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
  const own = ownAudiences(actor.id);
  const at = sql<number>`coalesce("taskSnoozes".until, tasks."remindAt")`;
  const rows = await scope.db
    .selectFrom('taskParts')
    .innerJoin('tasks', 'tasks.id', 'taskParts.taskId')
    .leftJoin('taskSnoozes', (join) =>
      join.onRef('taskSnoozes.taskId', '=', 'tasks.id').on('taskSnoozes.userId', '=', actor.id),
    )
    .selectAll('tasks')
    .select('until')
    .where('assigneeId', 'in', own)
    .where('audienceId', 'in', own)
    .where('taskParts.listState', '=', 'unfinished')
    .where(at, '>', scope.now() - ZONE_SPREAD_MS)
    .where((row) => row('tasks.dueAt', '>', scope.now()).or('until', 'is not', null))
    .orderBy(at)
    .limit(5 * MAX_DEVICE_REMINDERS)
    .execute();
  const zone = (await loadTimeZones(scope, [actor.id])).get(actor.id);
  return rows
    .map((task) => ({ taskId: task.id, title: task.title, at: task.until ?? reminderTime(task, zone)! }))
    .filter((reminder) => reminder.at > scope.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_DEVICE_REMINDERS)
    .map((reminder) => ({ ...reminder, at: isoTime(reminder.at) }));
}
