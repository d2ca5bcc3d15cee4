import { directoryRoutes, groupRoutes, type Person, type PersonRef } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe } from '@/hooks/useMe';
import { startsWords } from '@/utils/names';

const MAX_SUGGESTIONS = 5;

/** Who can be mentioned: a group's members, a fixed list or, with neither, the whole directory. */
export interface Mentionable {
  groupId?: string | null;
  people?: PersonRef[];
}

/** People whose name fits what was typed after "@". Without `typed` there are none, and nothing is fetched. */
export function useMentionSuggestions(
  typed: string | undefined,
  { groupId, people }: Mentionable,
): (PersonRef & Partial<Person>)[] {
  const me = useMe();
  const q = useDebounced(typed?.trim() ?? '', 150);
  const asks = typed !== undefined && !people;
  // One more than is shown, since the writer is left out.
  const limit = MAX_SUGGESTIONS + 1;
  const members = useApiQuery(
    groupRoutes.members,
    { params: { id: groupId ?? '' }, query: { q, limit } },
    { enabled: asks && !!groupId, holdPrevious: true },
  );
  const directory = useApiQuery(
    directoryRoutes.search,
    { query: { q, size: limit } },
    { enabled: asks && !groupId, holdPrevious: true },
  );
  if (typed === undefined) return [];
  const found = people ?? (groupId ? members.data?.items.map(({ person }) => person) : directory.data?.items) ?? [];
  // The server's matching is the richer, but its answer may be to earlier letters.
  const answer = groupId ? members : directory;
  const isAnswered = asks && q === typed.trim() && !answer.isPlaceholderData;
  return found
    .filter((person) => person.id !== me.id && (isAnswered || startsWords(typed, person.name)))
    .slice(0, MAX_SUGGESTIONS);
}
