import { DEFAULT_REMINDER_MINUTES } from '@muster/contract';
import { rolesIn } from '../../groups';
import { newId, type Tx, type UserActor } from '../../platform';
import { lockTask } from '../access';
import { showInChat } from '../actions/chatCard';
import { checklistWith } from '../actions/fields';
import { insertTask, saveTask, taskSaved } from '../actions/save';
import { repeatOf, stepsOf } from '../presenters';
import { NO_DUE, type TaskRow } from '../tables';
import { nextDue } from './schedule';

export const blankTask = (id: string, creatorId: string, createdAt: number): TaskRow => ({
  id,
  title: '',
  sortTitle: '',
  description: '',
  creatorId,
  assigneeUserId: creatorId,
  assigneeGroupId: null,
  groupMode: null,
  dueAt: NO_DUE,
  dueDate: null,
  timeZone: 'UTC',
  priority: 'normal',
  status: 'open',
  listState: 'unfinished',
  completedAt: null,
  completedBy: null,
  partsDone: 0,
  partsTotal: 0,
  checklist: '[]',
  attachments: '[]',
  repeat: null,
  seriesId: null,
  reminderMinutes: DEFAULT_REMINDER_MINUTES,
  remindAt: null,
  hasSnoozes: 0,
  source: null,
  commentCount: 0,
  version: 1,
  fieldVersions: '{}',
  createdAt,
  updatedAt: createdAt,
});

const ASSIGNEE = ['assigneeUserId', 'assigneeGroupId', 'groupMode'] as const;
const DUE = ['dueAt', 'dueDate', 'timeZone'] as const;
const CONTENT = ['title', 'description', 'priority', 'checklist', 'reminderMinutes', 'repeat'] as const;
type Column = (typeof ASSIGNEE | typeof DUE | typeof CONTENT)[number];
type Pattern = Pick<TaskRow, Column>;

const pick = (task: Pattern, columns: readonly Column[]): Partial<Pattern> =>
  Object.fromEntries(columns.map((column) => [column, task[column]]));

async function lockSeries(tx: Tx, id: string) {
  await tx.lock(`taskSeries:${id}`);
  const series = await tx.db.selectFrom('taskSeries').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return { ...series, pattern: JSON.parse(series.pattern) as Pattern };
}

type Series = Awaited<ReturnType<typeof lockSeries>>;

const updateSeries = ({ db }: Tx, id: string) => db.updateTable('taskSeries').where('id', '=', id);

/** Makes a task the first occurrence of a new series, and returns the series' id. */
export async function startSeries(tx: Tx, task: TaskRow): Promise<string> {
  const id = newId();
  const pattern = JSON.stringify(pick(task, [...ASSIGNEE, ...DUE, ...CONTENT]));
  await tx.db
    .insertInto('taskSeries')
    .values({ id, pattern, stoppedBy: null, latestTaskId: task.id, latestSlot: task.dueAt })
    .execute();
  return id;
}

/** Changes the occurrence that has followed this one, if there is one and it is still to do. */
async function changeLatest(tx: Tx, actor: UserActor, series: Series, task: TaskRow, changes: Partial<Pattern>) {
  if (series.latestTaskId === task.id || Object.keys(changes).length === 0) return;
  const latest = await lockTask(tx, series.latestTaskId);
  if (latest.listState !== 'unfinished') return;
  const checklist = checklistWith(latest, stepsOf({ ...latest, ...changes }));
  await saveTask(tx, latest, { ...changes, checklist }, { actor });
  if (changes.dueAt) await updateSeries(tx, series.id).set({ latestSlot: changes.dueAt }).execute();
}

export async function stopSeries(tx: Tx, actor: UserActor, deleted: TaskRow): Promise<void> {
  const series = await lockSeries(tx, deleted.seriesId!);
  await updateSeries(tx, series.id).set({ stoppedBy: deleted.id }).execute();
  await changeLatest(tx, actor, series, deleted, { repeat: null });
}

export async function resumeSeries(tx: Tx, actor: UserActor, restored: TaskRow): Promise<void> {
  const series = await lockSeries(tx, restored.seriesId!);
  if (series.stoppedBy !== restored.id) return;
  await updateSeries(tx, series.id).set({ stoppedBy: null }).execute();
  await changeLatest(tx, actor, series, restored, { repeat: series.pattern.repeat });
}

/** Carries an edit over to the occurrences to come. A change of the repeat itself always concerns them. */
export async function editSeries(tx: Tx, actor: UserActor, before: TaskRow, after: TaskRow, wholeSeries: boolean) {
  const series = await lockSeries(tx, after.seriesId!);
  const differs = (column: Column) => before[column] !== after[column];
  const shared = pick(after, [
    ...CONTENT.filter((column) => differs(column) && (wholeSeries || column === 'repeat')),
    ...(wholeSeries && ASSIGNEE.some(differs) ? ASSIGNEE : []),
  ]);
  const [was, is] = [repeatOf(before), repeatOf(after)];
  const newRhythm = is && (was?.every !== is.every || (was.interval ?? 1) !== (is.interval ?? 1));
  const anchor = is && (newRhythm || (wholeSeries && DUE.some(differs))) ? pick(after, DUE) : undefined;
  const pattern = { ...series.pattern, ...shared, ...anchor };
  await updateSeries(tx, series.id)
    .set({
      pattern: JSON.stringify(pattern),
      latestSlot: anchor && series.latestTaskId === after.id ? after.dueAt : series.latestSlot,
      stoppedBy: differs('repeat') ? null : series.stoppedBy,
    })
    .execute();
  const moved = is && (anchor || differs('repeat')) ? nextDue(pattern, is, Math.max(after.dueAt, tx.now())) : null;
  await changeLatest(tx, actor, series, after, { ...shared, ...moved });
}

/** Whoever the series names, unless they have gone: then its group, whoever took over the last one, or its creator. */
async function nextAssignee(tx: Tx, pattern: Pattern, last: TaskRow): Promise<string | null> {
  const { assigneeUserId, assigneeGroupId } = pattern;
  if (!assigneeUserId) return null;
  if (assigneeGroupId) return (await rolesIn(tx, assigneeGroupId, [assigneeUserId])).size > 0 ? assigneeUserId : null;
  const candidates = [assigneeUserId, last.assigneeUserId ?? last.creatorId];
  const active = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', candidates)
    .where('status', '=', 'active')
    .execute();
  return candidates.find((id) => active.some((user) => user.id === id)) ?? last.creatorId;
}

/** Creates the occurrence after this one, unless it exists. Those missed in the meantime are skipped. */
export async function advanceSeries(tx: Tx, task: TaskRow): Promise<void> {
  if (!task.seriesId) return;
  const { id: seriesId, pattern, stoppedBy, latestTaskId, latestSlot } = await lockSeries(tx, task.seriesId);
  const repeat = repeatOf(pattern);
  if (stoppedBy || !repeat || latestTaskId !== task.id) return;
  const due = nextDue(pattern, repeat, Math.max(latestSlot, tx.now()));
  if (!due) return;
  const id = newId();
  await updateSeries(tx, seriesId).set({ latestTaskId: id, latestSlot: due.dueAt }).execute();
  const next = await insertTask(tx, null, {
    ...blankTask(id, task.creatorId, tx.now()),
    ...pattern,
    ...due,
    seriesId,
    assigneeUserId: await nextAssignee(tx, pattern, task),
    checklist: JSON.stringify(stepsOf(pattern).map((step) => ({ ...step, done: false }))),
  });
  // The card is a message of the creator's, who may have left the group.
  if ((await rolesIn(tx, next.assigneeGroupId, [next.creatorId])).size > 0) await showInChat(tx, next.creatorId, next);
}

export const advanceWhenFinished = taskSaved.listen(async (tx, { before, after }) => {
  if (!before || after.listState === 'unfinished') return;
  if (before.listState === 'unfinished' || before.repeat !== after.repeat) await advanceSeries(tx, after);
});
