import { useEffect, useState } from 'react';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { BLANK_DRAFT, reassigned, type TaskDraft } from '@/services/tasks/draft';
import { loadDateReader, understand, type DateReader } from '@/services/tasks/quickAdd';
import { useConnection } from '@/stores/connection';
import { useCandidates } from './useCandidates';

const MAX_NAME_WORDS = 8;

type Corrections = Partial<Pick<TaskDraft, 'due' | 'repeat' | 'assignee' | 'priority'>>;

/** Loaded ahead of need, since a browser cannot fetch it once the connection is gone. Undefined while loading. */
function useDateReader() {
  const [reader, setReader] = useState<{ read?: DateReader }>();
  const isOnline = useConnection(({ state }) => state === 'online');
  const canRead = reader?.read !== undefined;
  useEffect(() => {
    if (!canRead)
      void loadDateReader().then(
        (read) => setReader({ read }),
        () => setReader({}),
      );
  }, [canRead, isOnline]);
  return reader;
}

/** The typed line, what was understood from it, and the corrections made to that. */
export function useQuickAdd(isSubmitted: boolean) {
  const [text, setText] = useDraft('quickAdd');
  const [corrections, setCorrections] = useState<Corrections>({});
  const [notADate, setNotADate] = useState<string>();
  const reader = useDateReader();
  const reading = { readDates: reader?.read, now: new Date(useNow()), notADate };

  const { candidates, isSearching } = useCandidates(
    isSubmitted,
    understand(text, { ...reading, nameLength: MAX_NAME_WORDS }).name,
  );
  const understood = understand(text, { ...reading, nameLength: candidates[0]?.nameLength || 1 });
  const assignee =
    corrections.assignee ?? (candidates.length === 1 && !isSearching ? candidates[0]!.assignee : undefined);
  const { due = understood.due ?? BLANK_DRAFT.due, repeat = understood.repeat ?? null } = corrections;
  const unassigned: TaskDraft = {
    ...BLANK_DRAFT,
    title: understood.title,
    due,
    repeat: due.day ? repeat : null,
    priority: corrections.priority ?? understood.priority ?? BLANK_DRAFT.priority,
  };
  const draft = { ...unassigned, ...reassigned(unassigned, assignee ?? {}, true) };

  /** A correction lasts until the words that it corrected are changed. */
  function type(next: string) {
    setText(next);
    if (!next) setNotADate(undefined);
    const [typed, retyped] = [understand(text, reading), understand(next, reading)];
    const keeps = (part: 'dueText' | 'name' | 'priority') => next !== '' && retyped[part] === typed[part];
    setCorrections({
      due: keeps('dueText') ? corrections.due : undefined,
      repeat: keeps('dueText') ? corrections.repeat : undefined,
      assignee: keeps('name') ? corrections.assignee : undefined,
      priority: keeps('priority') ? corrections.priority : undefined,
    });
  }

  return {
    text,
    type,
    draft,
    candidates,
    /** Set while "@name" has not come down to one person or group. */
    unsettledName: assignee ? undefined : understood.name,
    isWorking: !reader || (!corrections.assignee && isSearching),
    correct(changes: Corrections) {
      if (changes.due?.day === null) setNotADate(understood.dueText ?? notADate);
      setCorrections({ ...corrections, ...changes });
    },
  };
}
