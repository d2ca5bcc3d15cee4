import { fitsView, foldText, orderOf, type Task, type TaskView } from '@muster/contract';
import { dayOf } from '@/utils/dates';
import { listedTasks } from './taskCache';

/** What the lists on this device hold of a view, for one that cannot be fetched. */
export function savedTasksIn({ q = '', ...view }: TaskView, viewerId: string, now: number): Task[] {
  const oldestFirst = listedTasks().sort((a, b) => a.version - b.version);
  const words = foldText(q).split(/\s+/);
  function hasWords({ title, description }: Task) {
    const text = foldText(`${title} ${description}`);
    return words.every((word) => text.includes(word));
  }
  return [...new Map(oldestFirst.map((task) => [task.id, task])).values()]
    .filter((task) => fitsView(task, view, { viewerId, now, dayOf }) && (!q || hasWords(task)))
    .sort(orderOf(view));
}
