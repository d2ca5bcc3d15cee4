import { consoleRoutes, type PeopleFilter } from '@muster/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

const NOBODY: ReadonlySet<string> = new Set();

/** The people ticked in the admin's table. Another filter starts again, so that nobody is selected unseen. */
export function usePeopleSelection(filter: PeopleFilter) {
  const listed = JSON.stringify(filter);
  const [selection, setSelection] = useState({ listed, ids: NOBODY });
  if (selection.listed !== listed) setSelection({ listed, ids: NOBODY });
  const { ids } = selection;
  const select = (next: Iterable<string>) => setSelection({ listed, ids: new Set(next) });
  const selectAll = useAction(async () => select((await api(consoleRoutes.peopleIds, { query: filter })).ids));
  return {
    ids,
    toggle: (id: string) => select(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id]),
    selectAll: () => selectAll.run(),
    clear: () => select([]),
  };
}
