import { MAX_BULK_TASKS, MAX_PAGE_SIZE, trackingRoutes } from '@muster/contract';
import type { BulkChange, Task, TaskView } from '@muster/contract';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { withTimeZone } from './viewStore';

export interface RefusedTask {
  task: Task;
  message: string;
}

export async function fetchWholeView(view: TaskView): Promise<Task[]> {
  const tasks: Task[] = [];
  let cursor: string | undefined;
  do {
    const { items, next } = await api(trackingRoutes.list, {
      query: withTimeZone({ ...view, cursor, limit: MAX_PAGE_SIZE }),
    });
    tasks.push(...items);
    cursor = next ?? undefined;
  } while (cursor);
  return tasks;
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
