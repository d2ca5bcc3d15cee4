import { MAX_BULK_TASKS, MAX_PAGE_SIZE, trackingRoutes } from '@muster/contract';
import type { BulkChange, Task, TaskView } from '@muster/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { withTimeZone } from '@/services/tasks/viewStore';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import type { Selection } from './useSelection';
import type { ViewTasks } from './useViewTasks';

interface RefusedTask {
  task: Task;
  message: string;
}

async function fetchWholeView(view: TaskView): Promise<Task[]> {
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

async function changeTasks(tasks: Task[], change: BulkChange): Promise<RefusedTask[]> {
  const messages = new Map<string, string>();
  for (let at = 0; at < tasks.length; at += MAX_BULK_TASKS) {
    const ids = tasks.slice(at, at + MAX_BULK_TASKS).map(({ id }) => id);
    const { refused } = await api(trackingRoutes.changeMany, { body: { ids, change } }, { timeout: 0 });
    for (const { id, message } of refused) messages.set(id, message);
  }
  await refetch(trackingRoutes.list);
  return tasks.flatMap((task) => (messages.has(task.id) ? { task, message: messages.get(task.id)! } : []));
}

export interface BulkReport {
  changed: number;
  refused: RefusedTask[];
}

/** Changes the selected tasks together. Those that refuse are reported, and stay selected. */
export function useBulkChange(selection: Selection, list: ViewTasks) {
  const [report, setReport] = useState<BulkReport>();
  const picked = list.tasks.filter(selection.has);
  const unloaded = selection.hasUnloaded ? list.total - list.tasks.length : 0;
  const count = picked.length + unloaded;
  const apply = useAction(async (change: BulkChange) => {
    const question = {
      title: `Change ${countOf(count, 'task')}?`,
      message: 'This includes tasks further down the list, and has no Undo.',
      action: 'Change',
    };
    if (unloaded > 0 && !(await askToConfirm(question))) return;
    const tasks = unloaded > 0 ? (await fetchWholeView(list.view)).filter(selection.has) : picked;
    const refused = await changeTasks(tasks, change);
    if (refused.length === 0) {
      selection.end();
      return toast.done(`${countOf(tasks.length, 'task')} changed`);
    }
    selection.choose(refused.map(({ task }) => task));
    setReport({ changed: tasks.length - refused.length, refused });
  });
  return { count, apply, report, closeReport: () => setReport(undefined) };
}
