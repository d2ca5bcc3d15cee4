import type { Task, TaskView } from '@muster/contract';
import { useMemo, useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

interface Picked {
  view: TaskView;
  /** Every task of the view, loaded or not. `ids` are then those left out. */
  all: boolean;
  ids: ReadonlySet<string>;
}

/** Which of a view's tasks are picked for a change. Showing another view ends it. */
export function useSelection(view: TaskView) {
  const [state, setState] = useState<Picked>();
  const picked = state?.view === view ? state : undefined;
  const actions = useMemo(
    () => ({
      choose: (tasks: Task[]) => setState({ view, all: false, ids: new Set(tasks.map(({ id }) => id)) }),
      chooseAll: () => setState({ view, all: true, ids: new Set() }),
      toggle: ({ id }: Task) =>
        setState((before) => {
          const current = before?.view === view ? before : undefined;
          const ids = new Set(current?.ids);
          if (!ids.delete(id)) ids.add(id);
          return { view, all: !!current?.all, ids };
        }),
      end: () => setState(undefined),
    }),
    [view],
  );
  return {
    ...actions,
    isActive: !!picked,
    hasUnloaded: !!picked?.all,
    /** Undefined unless tasks are being selected. */
    has: ({ id }: Task) => picked && picked.all !== picked.ids.has(id),
  };
}
