import { MINUTE, taskRoutes, type Removed, type Task, type TaskStatus } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { api, ApiError } from '@/services/api';
import { editItems } from '@/services/offline/cache';
import { outboxKind, useOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';
import type { EditOptions, Fields, TaskAction, TaskChange } from './pending';
import { storeTask } from './taskCache';

const storedDeviceId = storedValue<string>('device:taskOrigin');
const lastContact = storedValue<string>('device:lastContact');
const timeNow = () => new Date().toISOString();

let contactTimer: ReturnType<typeof setInterval> | undefined;
useConnection.subscribe(({ state }, previous) => {
  clearInterval(contactTimer);
  if (state === 'online' || previous.state === 'online') lastContact.write(timeNow());
  if (state === 'online') contactTimer = setInterval(() => lastContact.write(timeNow()), MINUTE);
});

async function sendComment({ taskId, origin, body, mentioned }: TaskChange & { type: 'comment' }) {
  const params = { id: taskId };
  const mentions = mentioned.map(({ id }) => id);
  const comment = await api(taskRoutes.comment, { params, body: { id: origin.changeId, body, mentions } });
  const { attachments, createdAt } = comment;
  const entry = { id: comment.id, actor: comment.author, body, mentioned, changes: [], attachments, createdAt };
  editItems(taskRoutes.timeline, { params }, (entries) =>
    entries.some(({ id }) => id === entry.id) ? entries : [entry, ...entries],
  );
}

async function request(change: TaskChange): Promise<Task | Removed | void> {
  const params = { id: change.taskId };
  const origin = { ...change.origin, sentAt: timeNow() };
  switch (change.type) {
    case 'create': {
      const { fields, attachments, messageId } = change;
      const fileIds = attachments?.map(({ fileId }) => fileId);
      return api(taskRoutes.create, { body: { ...fields, ...params, fileIds, messageId, origin } });
    }
    case 'edit': {
      const { fields, baseVersion, baseChecklist, scope } = change;
      return api(taskRoutes.update, { params, body: { ...fields, baseVersion, baseChecklist, scope, origin } });
    }
    case 'status': {
      const { status, scope, baseVersion } = change;
      return api(taskRoutes.setStatus, { params, body: { status, scope, baseVersion, origin } });
    }
    case 'tick':
      return api(taskRoutes.tick, {
        params: { ...params, itemId: change.itemId },
        body: { done: change.done, origin },
      });
    case 'comment':
      return sendComment(change);
    case 'restore':
      return api(taskRoutes.restore, { params });
    case 'delete':
      await api(taskRoutes.remove, { params, query: { scope: change.scope } }).catch((error) => {
        if (!(error instanceof ApiError && error.code === 'notFound')) throw error;
      });
      return { ...params, removed: true };
  }
}

/** If creating the task failed, that error has been shown, and "does not exist" would only hide it. */
const followsRefusedCreation = ({ taskId }: TaskChange): boolean =>
  taskOutbox
    .among(useOutbox.getState().entries)
    .some(({ payload, problem }) => problem && payload.type === 'create' && payload.taskId === taskId);

export const taskOutbox = outboxKind<TaskChange>('task', async (change) => {
  try {
    const answer = await request(change);
    if (answer) storeTask(answer);
  } catch (error) {
    if (error instanceof ApiError && !error.isTemporary && !followsRefusedCreation(change))
      toast.problem(`“${change.title}”: ${error.message}`);
    throw error;
  }
});

/** The changes that are still on their way, by task. */
export function waitingChanges(entries: OutboxEntry[]): Map<string, TaskChange[]> {
  const byTask = new Map<string, TaskChange[]>();
  for (const { payload, problem } of taskOutbox.among(entries)) {
    if (!problem) byTask.set(payload.taskId, [...(byTask.get(payload.taskId) ?? []), payload]);
  }
  return byTask;
}

export function queueChange({ id, title }: Pick<Task, 'id' | 'title'>, action: TaskAction): void {
  const deviceId = storedDeviceId.read() ?? randomUUID();
  storedDeviceId.write(deviceId);
  const at = timeNow();
  const origin = { changeId: randomUUID(), deviceId, at, lastContactAt: lastContact.read() ?? at };
  taskOutbox.enqueue({ ...action, taskId: id, title, origin });
}

export const queueStatus = (task: Task, status: TaskStatus, scope: 'mine' | 'task' = 'mine') =>
  queueChange(task, { type: 'status', status, scope, baseVersion: task.version });

export const queueEdit = (task: Task, fields: Fields, options: EditOptions = {}) =>
  queueChange(task, { type: 'edit', fields, baseVersion: task.version, ...options });

export function queueDelete(task: Task, scope?: 'task' | 'series'): void {
  queueChange(task, { type: 'delete', scope });
  toast.done('Task deleted', { label: 'Undo', onPress: () => queueChange(task, { type: 'restore' }) });
}
