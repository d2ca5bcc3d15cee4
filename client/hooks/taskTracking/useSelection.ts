import type { Task } from '@muster/contract';
import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** Which of a list's tasks are picked for a change. A task that leaves the list leaves the selection. */
export function useSelection(tasks: Task[], startsActive = false) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(startsActive ? new Set() : null);
  return {
    isActive: ids !== null,
    tasks: ids ? tasks.filter(({ id }) => ids.has(id)) : [],
    has: ({ id }: Task) => ids?.has(id),
    choose: (chosen: Task[]) => setIds(new Set(chosen.map(({ id }) => id))),
    toggle: ({ id }: Task) =>
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    end: () => setIds(null),
  };
}
