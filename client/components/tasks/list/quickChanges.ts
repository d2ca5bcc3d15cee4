import { viewerStatus, type Task, type TaskStatus } from '@muster/contract';
import { STATUS_LABELS } from '@/components/tasks/wording';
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

export const canTick = (task: Task) => task.can.changeStatus && viewerStatus(task) !== 'cancelled';

export const toggleDone = (task: Task) => moveTask(task, viewerStatus(task) === 'done' ? 'open' : 'done');
