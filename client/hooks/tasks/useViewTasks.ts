import { fitsView, sectionsAt, TASK_SECTIONS, trackingRoutes } from '@muster/contract';
import type { Task, TaskSection, TaskView, ZonedView } from '@muster/contract';
import { useEffect, useMemo } from 'react';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { savedTasksIn } from '@/services/tasks/savedTasks';
import { cachedTask, withTaskPlaced } from '@/services/tasks/taskCache';
import { withTimeZone } from '@/services/tasks/viewStore';
import { useConnection } from '@/stores/connection';
import { dayOf } from '@/utils/dates';
import { usePendingTasks, useWaitingChanges } from './usePendingTasks';

export type ViewTasks = ReturnType<typeof useViewTasks>;

function tally(tasks: Task[], now: number): Record<TaskSection, number> {
  const counts = { overdue: 0, today: 0, week: 0, later: 0, none: 0 };
  const sectionOf = sectionsAt({ now, dayOf });
  for (const task of tasks) counts[sectionOf(task)]++;
  return counts;
}

/** The server's counts, which only a list with further pages needs. They lapse when a task falls due or the day ends. */
function useServerCounts(view: ZonedView, enabled: boolean, now: number) {
  const { data, refetch } = useApiQuery(trackingRoutes.counts, { query: view }, { keep: !view.q, enabled });
  const hasLapsed = enabled && !!data && Date.parse(data.validUntil) < now;
  useEffect(() => {
    if (hasLapsed) void refetch();
  }, [hasLapsed, now, refetch]);
  return enabled ? data?.sections : undefined;
}

function useWithWaitingChanges(stored: Task[], view: TaskView, complete: boolean, now: number): Task[] {
  const viewerId = useMe().id;
  const waiting = useWaitingChanges();
  // A waiting change can also bring a task here from another list, as from one column of the board to the next.
  const touched = useMemo(() => {
    const here = new Map(stored.filter(({ id }) => waiting.has(id)).map((task) => [task.id, task]));
    return [...waiting.keys()].flatMap((id) => here.get(id) ?? cachedTask(id) ?? []);
  }, [waiting, stored]);
  const pending = usePendingTasks(touched);
  return useMemo(() => {
    const staying = [...pending.tasks, ...pending.created]
      .map((task) => ({ task, fits: fitsView(task, view, { viewerId, now, dayOf }) }))
      .filter(({ fits }) => fits !== false);
    const stayingIds = new Set(staying.map(({ task }) => task.id));
    return staying.reduce(
      (list, { task, fits }) => withTaskPlaced(list, task, fits, view, complete),
      stored.filter(({ id }) => !waiting.has(id) || stayingIds.has(id)),
    );
  }, [stored, pending, waiting, view, viewerId, now, complete]);
}

/** A view's loaded tasks with unsent changes drawn over them, and true counts however few pages are loaded. */
export function useViewTasks(view: TaskView) {
  const [now, viewerId] = [useNow(), useMe().id];
  const zonedView = useMemo(() => withTimeZone(view), [view]);
  const query = useApiPages(trackingRoutes.list, { query: zonedView }, { keep: !view.q });
  const { items, hasNextPage, refetch } = query;
  // Tasks become overdue without any event.
  const hasLapsed = view.due === 'overdue' && !!query.data && query.dataUpdatedAt < now;
  useEffect(() => {
    if (hasLapsed) void refetch({ cancelRefetch: false });
  }, [hasLapsed, now, refetch]);
  const isPartial = useConnection(({ state }) => state === 'offline' && !query.data);
  const stored = useMemo(
    () => (isPartial ? savedTasksIn(view, viewerId, now) : items),
    [isPartial, view, viewerId, now, items],
  );
  const tasks = useWithWaitingChanges(stored, view, !hasNextPage, now);

  const counts = tally(tasks, now);
  const serverCounts = useServerCounts(zonedView, hasNextPage, now);
  if (serverCounts) {
    const loaded = tally(items, now);
    for (const section of TASK_SECTIONS) counts[section] += Math.max(0, serverCounts[section] - loaded[section]);
  }
  const total = Object.values(counts).reduce((sum, count) => sum + count);
  const shown = tasks.length > 0 ? { ...query, data: tasks } : query;
  return { view, query: shown, tasks, counts, total, now, isPartial };
}
