import { TASK_SECTIONS, trackingRoutes, type Task, type TaskSection, type TaskView } from '@muster/contract';
import { useEffect } from 'react';
import { usePendingTasks, useWaitingChanges } from '@/hooks/tasks/usePendingTasks';
import { useAnswer, usePages } from '@/hooks/useAnswer';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { cachedTask } from '@/services/tasks/taskCache';
import { fitsView, placed, sectionOf } from '@/services/taskTracking/viewRules';
import { zoned } from '@/services/taskTracking/viewStore';

export type ViewTasks = ReturnType<typeof useViewTasks>;

function tally(tasks: Task[], now: number): Record<TaskSection, number> {
  const counts = { overdue: 0, today: 0, week: 0, later: 0, none: 0 };
  for (const task of tasks) counts[sectionOf(task, now)]++;
  return counts;
}

/** A view's loaded tasks with unsent changes drawn over them, and true counts however few pages are loaded. */
export function useViewTasks(view: TaskView) {
  const [now, me] = [useNow(), useMe()];
  const input = { query: zoned(view) };
  const keep = !view.q;
  const query = usePages(trackingRoutes.list, input, { keep });
  const { data: stored, refetch: recount } = useAnswer(trackingRoutes.counts, input, {
    keep,
    enabled: query.hasNextPage,
  });
  const hasLapsed = query.hasNextPage && !!stored && Date.parse(stored.validUntil) < now;
  useEffect(() => {
    if (hasLapsed) void recount();
  }, [hasLapsed, now, recount]);

  const loaded = new Set(query.items);
  const pending = usePendingTasks(query.items);
  // A waiting change can also bring a task here from another list, as from one column of the board to the next.
  const elsewhere = [...useWaitingChanges().keys()].filter((id) => !query.items.some((task) => task.id === id));
  const arriving = usePendingTasks(elsewhere.flatMap((id) => cachedTask(id) ?? [])).tasks;
  const tasks = [...pending.tasks.filter((task) => !loaded.has(task)), ...pending.created, ...arriving].reduce(
    (list, task) => placed(list, task, fitsView(task, view, me.id, now), view, !query.hasNextPage),
    pending.tasks,
  );

  const counts = tally(tasks, now);
  if (query.hasNextPage && stored) {
    const sent = tally(query.items, now);
    for (const section of TASK_SECTIONS) counts[section] += Math.max(0, stored.sections[section] - sent[section]);
  }
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  // Tasks made offline show even if the list itself was never loaded.
  return { query: tasks.length > 0 ? { ...query, data: tasks } : query, tasks, counts, total, now };
}
