import { MINUTE, taskRoutes, WAITS_FOR_ANSWER } from '@muster/contract';
import type { Attachment, ChecklistItem, Removed, Task, TaskComment, TaskStatus } from '@muster/contract';
import { randomUUID } from 'expo-crypto';
import { api, ApiError, hasCode } from '@/services/api';
import { uploadedIdOf, uploadHeldFiles, useUploadProgress } from '@/services/files/heldFiles';
import { editItems } from '@/services/offline/cache';
import { discardEntry, outboxKind, useOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';
import { filesOf, requestFor } from './requests';
import { storeTask } from './taskCache';
import type { EditOptions, Fields, StepAnswer, TaskAction, TaskChange } from './taskChange';

const storedDeviceId = storedValue<string>('device:taskOrigin');
const lastContact = storedValue<string>('device:lastContact');
const timeNow = () => new Date().toISOString();

let contactTimer: ReturnType<typeof setInterval> | undefined;
useConnection.subscribe(({ state }, previous) => {
  clearInterval(contactTimer);
  if (state === 'online' || previous.state === 'online') lastContact.write(timeNow());
  if (state === 'online') contactTimer = setInterval(() => lastContact.write(timeNow()), MINUTE);
});

function storeComment(
  { taskId: id, mentioned }: TaskChange & { type: 'comment' },
  { author, ...comment }: TaskComment,
) {
  const entry = { ...comment, actor: author, mentioned, changes: [] };
  editItems(taskRoutes.timeline, { params: { id } }, (entries) =>
    entries.some((other) => other.id === entry.id) ? entries : [entry, ...entries],
  );
}

async function send(change: TaskChange): Promise<void> {
  await uploadHeldFiles(filesOf(change));
  const { route, input } = requestFor(change);
  const answer: unknown = await api(route, input).catch((error) => {
    if (change.type !== 'delete' || !hasCode(error, 'notFound')) throw error;
  });
  if (change.type === 'comment') storeComment(change, answer as TaskComment);
  else storeTask(change.type === 'delete' ? { id: change.taskId, removed: true } : (answer as Task | Removed));
}

/** Whether a change of this type, made earlier to the same task, was refused and waits for the person. */
export function followsRefused(type: TaskChange['type'], { taskId, origin }: TaskChange): boolean {
  const entries = taskOutbox.among(useOutbox.getState().entries);
  const place = entries.findIndex(({ payload }) => payload.origin.changeId === origin.changeId);
  return entries
    .slice(0, place)
    .some(({ payload, problem }) => problem && payload.type === type && payload.taskId === taskId);
}

const isFinish = (change: TaskChange) => change.type === 'status' && change.status === 'done';

async function sendChange(change: TaskChange): Promise<void> {
  if (isFinish(change) && followsRefused('tick', change))
    throw new ApiError({ code: WAITS_FOR_ANSWER, message: 'It waits for an answer that was not saved.' });
  try {
    await send(change);
  } catch (error) {
    // If creating the task failed, that error has been shown, and "does not exist" would only hide it.
    if (error instanceof ApiError && !error.isTemporary && !followsRefused('create', change))
      toast.problem(`“${change.title}”: ${error.message}`);
    throw error;
  }
}

function describe(change: TaskChange) {
  const { route, input } = requestFor(change);
  return {
    call: { name: `${route.method} ${route.path}`, input },
    subject: change.type === 'tick' ? change.taskId : undefined,
    waitsFor: isFinish(change) ? change.taskId : undefined,
  };
}

export const taskOutbox = outboxKind('task', sendChange, describe);

/** The changes that are still on their way, by task. */
export function waitingChanges(entries: OutboxEntry[]): Map<string, TaskChange[]> {
  const byTask = new Map<string, TaskChange[]>();
  for (const { payload, problem } of taskOutbox.among(entries)) {
    if (!problem) byTask.set(payload.taskId, [...(byTask.get(payload.taskId) ?? []), payload]);
  }
  return byTask;
}

/** Returns the change's id. */
export function queueChange({ id, title }: Pick<Task, 'id' | 'title'>, action: TaskAction): string {
  const deviceId = storedDeviceId.read() ?? randomUUID();
  storedDeviceId.write(deviceId);
  const at = timeNow();
  const origin = { changeId: randomUUID(), deviceId, at, lastContactAt: lastContact.read() ?? at };
  taskOutbox.enqueue({ ...action, taskId: id, title, origin });
  return origin.changeId;
}

export const queueStatus = (task: Task, status: TaskStatus, scope: 'mine' | 'task' = 'mine', reason?: string) =>
  queueChange(task, { type: 'status', status, scope, reason, baseVersion: task.version });

export const queueAnswer = (task: Task, step: ChecklistItem, answer: StepAnswer) =>
  queueChange(task, { type: 'tick', itemId: step.id, seenText: step.text, ...answer });

/** A photo that has not begun to leave the device is dropped there, so that it never goes on record. */
export function queuePhotoRemoval(task: Task, step: ChecklistItem, photo: Attachment): void {
  const isUnsent = !uploadedIdOf(photo) && useUploadProgress.getState()[photo.fileId] === undefined;
  const adding = taskOutbox
    .among(useOutbox.getState().entries)
    .find(({ payload }) => filesOf(payload).some(({ fileId }) => fileId === photo.fileId));
  if (isUnsent && adding) discardEntry(adding);
  else queueAnswer(task, step, { removePhotos: [photo] });
}

export const queueEdit = (task: Task, fields: Fields, options: EditOptions = {}) =>
  queueChange(task, { type: 'edit', fields, baseVersion: task.version, ...options });

export function queueDelete(task: Task, scope?: 'task' | 'series'): void {
  queueChange(task, { type: 'delete', scope });
  toast.done('Task deleted', { label: 'Undo', onPress: () => queueChange(task, { type: 'restore' }) });
}
