import type { Task } from '@muster/contract';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useMe } from '@/hooks/useMe';
import { useOutbox } from '@/services/offline/outbox';
import { taskOutbox, waitingChanges } from '@/services/tasks/changes';
import { applyChanges } from '@/services/tasks/pending';

export function useWaitingChanges() {
  const [entries, setEntries] = useState(useOutbox.getState().entries);
  useEffect(() => {
    function follow() {
      const latest = useOutbox.getState().entries;
      // The step that was ticked is drawn first, and the lists that only count it afterwards.
      if (taskOutbox.among(latest).at(-1)?.payload.type === 'tick') startTransition(() => setEntries(latest));
      else setEntries(latest);
    }
    follow();
    return useOutbox.subscribe(follow);
  }, []);
  return useMemo(() => waitingChanges(entries), [entries]);
}

/** Draws waiting changes over stored tasks. `created` holds those that the server does not have yet. */
export function usePendingTasks(stored: Task[]): { tasks: Task[]; created: Task[] } {
  const me = useMe();
  const waiting = useWaitingChanges();
  return useMemo(() => {
    if (waiting.size === 0) return { tasks: stored, created: [] };
    const storedIds = new Set(stored.map(({ id }) => id));
    return {
      tasks: stored.flatMap((task) => applyChanges(task, waiting.get(task.id) ?? [], me) ?? []),
      created: [...waiting].flatMap(
        ([id, changes]) => (!storedIds.has(id) && applyChanges(undefined, changes, me)) || [],
      ),
    };
  }, [stored, waiting, me]);
}
