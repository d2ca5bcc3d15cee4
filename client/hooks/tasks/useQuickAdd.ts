import { chatRoutes, directoryRoutes, MIN_SEARCH_LENGTH } from '@muster/contract';
import { useEffect, useState } from 'react';
import { useAnswer, usePages } from '@/hooks/useAnswer';
import { useDebounced } from '@/hooks/useDebounced';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { chatTitle } from '@/services/chat/chatCache';
import { BLANK_DRAFT, recentAssignees, type Assignee, type TaskDraft } from '@/services/tasks/draft';
import { loadDateReader, understand, type DateReader } from '@/services/tasks/quickAdd';

import { useConnection } from '@/stores/connection';

const MAX_CANDIDATES = 5;

const hasWordStarting = (name: string, start: string) =>
  name
    .split(/\s+/)
    .some((word) => word.slice(0, start.length).localeCompare(start, 'en', { sensitivity: 'base' }) === 0);

/** Who "@name" may mean. Among thousands of namesakes, someone recently assigned to is meant. */
function useCandidates(name = '') {
  const q = useDebounced(name).slice(0, 100);
  const enabled = q.length >= MIN_SEARCH_LENGTH;
  const found = useAnswer(directoryRoutes.search, { query: { q, size: MAX_CANDIDATES } }, { enabled });
  const groups = usePages(chatRoutes.list, { query: { kind: 'group' } }, { keep: true }).items;
  const recent = name ? (recentAssignees.read() ?? []).filter((person) => hasWordStarting(person.name, name)) : [];
  const people = recent.length > 0 ? recent : (q === name && found.data?.items) || [];
  const candidates: Assignee[] = [
    ...people.map(({ id, name, photoUrl, isExternal }) => ({ person: { id, name, photoUrl, isExternal } })),
    ...groups
      .filter((group) => name && hasWordStarting(chatTitle(group), name))
      .map((group) => ({ group: { id: group.id, name: chatTitle(group), mode: 'anyone' as const } })),
  ];
  const isSearching = name !== '' && recent.length === 0 && (q !== name || found.isFetching);
  return { candidates: candidates.slice(0, MAX_CANDIDATES), isSearching };
}

/** The typed line, what was understood from it, and the corrections made to that. */
export function useQuickAdd() {
  const [text, setText] = useDraft('quickAdd');
  const [corrections, setCorrections] = useState<Partial<TaskDraft>>({});
  const [notADate, setNotADate] = useState<string>();
  const [reader, setReader] = useState<{ read?: DateReader }>();
  const isOnline = useConnection(({ state }) => state === 'online');
  const canRead = reader?.read !== undefined;
  // Loaded ahead of need, since a browser cannot fetch it once the connection is gone.
  useEffect(() => {
    if (!canRead)
      void loadDateReader().then(
        (read) => setReader({ read }),
        () => setReader({}),
      );
  }, [canRead, isOnline]);

  const { title, due, dueText, name, priority } = understand(text, reader?.read, new Date(useNow()), notADate);
  const { candidates, isSearching } = useCandidates(name);
  const assignee = corrections.assignee ?? (candidates.length === 1 && !isSearching ? candidates[0] : undefined);
  const draft: TaskDraft = {
    ...BLANK_DRAFT,
    title,
    due: due ?? BLANK_DRAFT.due,
    priority: priority ?? BLANK_DRAFT.priority,
    assignee: assignee ?? {},
    ...corrections,
  };

  function type(next: string) {
    setText(next);
    if (next) return;
    setCorrections({});
    setNotADate(undefined);
  }

  return {
    text,
    type,
    draft,
    candidates,
    /** Set while "@name" has not come down to one person or group. */
    unsettledName: assignee ? undefined : name,
    isWorking: !reader || (!assignee && isSearching),
    correct(changes: Partial<TaskDraft>) {
      if (changes.due?.day === null) setNotADate(dueText);
      setCorrections({ ...corrections, ...changes });
    },
  };
}
