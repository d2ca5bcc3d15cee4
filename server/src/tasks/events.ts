import { conversationStream, personStream, SECOND, type Removed, type Task } from '@muster/contract';
import { rolesIn } from '../groups';
import { publish, publishPerViewer, schedule } from '../platform';
import type { Feature, Feed, Job, Scope, Tx, UserActor } from '../platform';
import { loadTask, loadTasks, lockTask, maySee, viewerOf } from './access';
import { loadDetails, presentFor, presentProgress, presentTasks } from './presenters';
import { partsOf } from './queries/parts';
import { followingCreator } from './rows';
import type { TaskRow } from './tables';

const PROGRESS_INTERVAL_MS = 2 * SECOND;

/** These reach everyone who sees, or saw, any of these versions of a task. */
async function streamsOfTask(tx: Tx, ...versions: TaskRow[]): Promise<string[]> {
  const personIds = versions.flatMap((task) => [
    ...followingCreator(task),
    ...(task.assigneeUserId && !task.assigneeGroupId ? [task.assigneeUserId] : []),
  ]);
  if (versions.some((task) => !task.assigneeGroupId && !task.assigneeUserId)) {
    const parts = await partsOf(tx, versions[0]!.id).select('assigneeId').where('removedAt', 'is', null).execute();
    personIds.push(...parts.map((part) => part.assigneeId));
  }
  const groupIds = versions.flatMap((task) => task.assigneeGroupId ?? []);
  return [...new Set([...personIds.map(personStream), ...groupIds.map(conversationStream)])].sort();
}

export async function publishTask(tx: Tx, ...versions: TaskRow[]): Promise<void> {
  for (const stream of await streamsOfTask(tx, ...versions))
    publishPerViewer(tx, stream, 'task:update', versions[0]!.id);
}

export const publishTaskTo = (tx: Tx, userId: string, task: TaskRow) =>
  publishPerViewer(tx, personStream(userId), 'task:update', task.id);

export async function publishProgress(tx: Tx, task: TaskRow): Promise<void> {
  for (const stream of await streamsOfTask(tx, task)) publish(tx, stream, 'task:progress', presentProgress(task));
}

export const progressJob: Job<string> = {
  kind: 'taskProgress',
  label: "Updating a task's progress",
  run: async (tx, taskId) => publishProgress(tx, await lockTask(tx, taskId)),
};

/** Sends the task's counts once, however many members work on it in the next moments. */
export const publishProgressSoon = (tx: Tx, { id }: TaskRow) =>
  schedule(tx, progressJob, { key: id, payload: id, runAt: tx.now() + PROGRESS_INTERVAL_MS, keepEarlier: true });

export function publishToEach(tx: Tx, event: 'task:refresh' | 'task:toCheck', userIds: string[]): void {
  for (const id of new Set(userIds)) publish(tx, personStream(id), event, { id });
}

const visibleAmong = async (scope: Scope, actor: UserActor, ids: string[]) =>
  presentTasks(scope, actor, await loadTasks(scope, ids));

const taskFeed: Feed<Task | Removed> = {
  async load(scope, actor, ids) {
    const found = new Map((await visibleAmong(scope, actor, ids)).map((task) => [task.id, task]));
    return ids.map((id) => found.get(id) ?? { id, removed: true });
  },
  async loadForEach(scope, id, actors) {
    const row = await loadTask(scope, id);
    const payloads = new Map<string, Task | Removed>();
    // Members with the same role and reminder share a payload, which is then encoded once.
    const shared = new Map<string, Task>();
    const userIds = [...new Set(actors.map((actor) => actor.id))];
    const [details, roles] = await Promise.all([
      loadDetails(scope, [row], userIds),
      rolesIn(scope, row.assigneeGroupId, userIds),
    ]);
    for (const actor of actors) {
      const { id: userId, sessionId } = actor;
      const viewer = viewerOf(userId, roles.get(userId), details.part(row, userId), details.oversight(row, actor));
      if (!maySee(row, viewer)) {
        payloads.set(sessionId, { id, removed: true });
        continue;
      }
      const isNamed =
        viewer.part || viewer.oversight || [row.creatorId, row.assigneeUserId, row.completedBy].includes(userId);
      const key = isNamed ? sessionId : `${viewer.role} ${details.remindAt(row, userId)}`;
      if (!shared.has(key)) shared.set(key, presentFor(row, viewer, details));
      payloads.set(sessionId, shared.get(key)!);
    }
    return ({ sessionId }) => payloads.get(sessionId);
  },
};

const idsOnly: Feed<{ id: string }> = { load: async (_scope, _actor, ids) => ids.map((id) => ({ id })) };

export const taskFeeds: Feature['feeds'] = {
  'task:update': taskFeed,
  'task:progress': {
    load: async (scope, actor, ids) =>
      (await visibleAmong(scope, actor, ids)).map(({ id, version, progress }) => ({ id, version, progress })),
  },
  'task:recount': idsOnly,
  'task:refresh': idsOnly,
  'task:toCheck': idsOnly,
};
