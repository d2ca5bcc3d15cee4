import { taskRoutes, type Removed, type Task } from '@muster/contract';
import { editItems, forget, keyOf, queryClient, refetch, storeAnswer } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';

export function storeTask(task: Task | Removed): void {
  const input = { params: { id: task.id } };
  if ('removed' in task) {
    editItems(taskRoutes.list, {}, (tasks) => tasks.filter(({ id }) => id !== task.id));
    forget(taskRoutes.get, input);
    return forget(taskRoutes.comments, input);
  }
  const known = queryClient.getQueryData<Task>(keyOf(taskRoutes.get, input));
  if (known && known.version >= task.version) return;
  storeAnswer(taskRoutes.get, input, task);
  editItems(taskRoutes.list, {}, (tasks) => tasks.map((other) => (other.id === task.id ? task : other)));
  void refetch(taskRoutes.list);
  if (known?.commentCount !== task.commentCount) void refetch(taskRoutes.comments, input);
}

onServerEvent('task:update', storeTask);

onServerEvent('conversation:update', (chat) => {
  if ('removed' in chat) forget(taskRoutes.list, { query: { filter: 'team' } });
});
