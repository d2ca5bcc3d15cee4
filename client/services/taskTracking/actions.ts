import { MAX_BULK_TASKS, trackingRoutes, viewerStatus } from '@muster/contract';
import type { BulkChange, Task, TaskStatus } from '@muster/contract';
import { STATUS_LABELS } from '@/components/tasks/wording';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { queueStatus } from '@/services/tasks/changes';
import { toast } from '@/services/toast';

/** Works offline, and offers Undo. */
export function moveTask(task: Task, status: TaskStatus, scope: 'mine' | 'task' = 'mine'): void {
  const before = scope === 'task' ? task.status : viewerStatus(task);
  queueStatus(task, status, scope);
  toast.done(`${STATUS_LABELS[status]}: ${task.title}`, {
    label: 'Undo',
    onPress: () => queueStatus(task, before, scope),
  });
}

export const toggleDone = (task: Task) => moveTask(task, viewerStatus(task) === 'done' ? 'open' : 'done');

export interface RefusedTask {
  task: Task;
  message: string;
}

export async function changeTasks(tasks: Task[], change: BulkChange): Promise<RefusedTask[]> {
  const messages = new Map<string, string>();
  for (let at = 0; at < tasks.length; at += MAX_BULK_TASKS) {
    const ids = tasks.slice(at, at + MAX_BULK_TASKS).map(({ id }) => id);
    const { refused } = await api(trackingRoutes.changeMany, { body: { ids, change } }, { timeout: 0 });
    for (const { id, message } of refused) messages.set(id, message);
  }
  await refetch(trackingRoutes.list);
  return tasks.flatMap((task) => (messages.has(task.id) ? { task, message: messages.get(task.id)! } : []));
}
