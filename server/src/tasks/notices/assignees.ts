import { MINUTE } from '@muster/contract';
import { newId, schedule, SYSTEM, type Job, type Tx } from '../../platform';
import { lockTask, viewersAmong, type NamedActor } from '../access';
import { isCountedPart } from '../actions/alignParts';
import { MAX_PARTS_AT_ONCE, partsProgress } from '../jobs/parts';
import { partsOf, pendingAssignees } from '../queries/parts';
import { assignmentKey } from '../rows';
import type { ListState, TaskRow } from '../tables';
import { currentDigestId, inDigest, lockDigest } from './digest';
import { notifyAboutTask, notifyOfAssignment } from './notify';

/** Adding to a digest costs less, and what is added after the first batch may miss the digest's notice. */
const batchSizeIn = (tx: Tx) => (currentDigestId(tx) ? MAX_PARTS_AT_ONCE : 250);

interface News {
  title: string;
  mailIfUnseen?: boolean;
  /** Others who are told too, and people who are not. */
  alsoIds?: string[];
  exceptIds?: string[];
  /** It is for all whose part is not done and who can see the task, rather than those who have it to do now. */
  isForAllNotDone?: boolean;
}

async function nextAssignees(tx: Tx, task: TaskRow, news: News | undefined, after: string) {
  const size = batchSizeIn(tx);
  if (!news?.isForAllNotDone) return pendingAssignees(tx, task, after, size);
  const notDone = partsOf(tx, task.id).select('assigneeId').where(isCountedPart).where('status', '!=', 'done');
  const parts = await notDone.where('assigneeId', '>', after).orderBy('assigneeId').limit(size).execute();
  return { userIds: parts.map((part) => part.assigneeId), next: parts[size - 1]?.assigneeId };
}

async function tellNews(tx: Tx, actor: NamedActor, task: TaskRow, news: News, assigneeIds: string[], isFirst: boolean) {
  const { title, mailIfUnseen, alsoIds = [], exceptIds = [] } = news;
  const people = [...(isFirst ? alsoIds : []), ...assigneeIds.filter((id) => !alsoIds.includes(id))];
  const userIds = people.filter((id) => !exceptIds.includes(id));
  const recipients = news.isForAllNotDone ? await viewersAmong(tx, task, userIds) : userIds;
  await notifyAboutTask(tx, actor, recipients, task, title, { mailIfUnseen });
}

/**
 * Tells a task's assignees some news or, without any, that it is theirs. A large group is told in batches, which stop
 * if the task is ended or taken from it meanwhile.
 */
export async function notifyAssignees(tx: Tx, actor: NamedActor, task: TaskRow, news?: News, after = '') {
  if (!news && task.listState !== 'unfinished') return;
  if (!news && task.assigneeUserId) return notifyOfAssignment(tx, actor, task, [task.assigneeUserId]);
  function goOnAfter(userId: string, runAt?: number) {
    const by = actor.id === null ? null : { id: actor.id, name: actor.name };
    const about = { taskId: task.id, holders: assignmentKey(task), listState: task.listState };
    const payload = { ...about, actor: by, news, after: userId, digestId: currentDigestId(tx) };
    return schedule(tx, assigneesJob, { key: news ? newId() : task.id, payload, runAt });
  }

  // Nobody is told of a change before their list shows it.
  const mayBeLarge = task.partsTotal > MAX_PARTS_AT_ONCE || (!news && !task.publicationId);
  const writing = !after && task.groupMode === 'everyone' && mayBeLarge && (await partsProgress(tx, task));
  if (writing) return goOnAfter(after, tx.now() + (writing.hasFailed ? MINUTE : 0));

  const { userIds, next } = await nextAssignees(tx, task, news, after);
  await (news ? tellNews(tx, actor, task, news, userIds, !after) : notifyOfAssignment(tx, actor, task, userIds));
  if (next) await goOnAfter(next);
}

export const assigneesJob: Job<{
  taskId: string;
  /** The task's `assignmentKey`, under the name that release 0.1.0 stored. */
  holders: string;
  listState?: ListState;
  actor: { id: string; name: string } | null;
  news?: News;
  after: string;
  digestId?: string;
}> = {
  kind: 'taskAssignment',
  label: 'Notifying a group of its task',
  priority: 'bulk',
  async run(tx, { taskId, holders, listState = 'unfinished', actor, news, after, digestId }) {
    const task = await lockTask(tx, taskId);
    if (assignmentKey(task) !== holders || task.listState !== listState) return;
    const notifyNext = () => notifyAssignees(tx, actor ? { kind: 'user', ...actor } : SYSTEM, task, news, after);
    if (!digestId) return notifyNext();
    await lockDigest(tx, digestId);
    await inDigest(tx, digestId, notifyNext);
  },
};
