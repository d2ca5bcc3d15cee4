import { directoryRoutes, MIN_SEARCH_LENGTH, type Person, type PersonRef } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { chatTitle } from '@/services/chat/chatCache';
import { personRefOf, recentAssignees, type Assignee } from '@/services/tasks/draft';
import { foldedWords, startsWords } from '@/utils/names';
import { joinDetails } from '@/utils/text';
import { useMyGroups } from './useMyGroups';

const MAX_CANDIDATES = 5;

/**
 * Who "@name" may mean. Among thousands of namesakes, someone recently assigned to is meant. A second word must be
 * the whole of one in their name, or "@ana do the rota" would find Ana Dobson.
 */
export function useCandidates(isUrgent: boolean, name = '') {
  const settled = useDebounced(name);
  const q = (isUrgent ? name : settled).slice(0, 100);
  const enabled = q.length >= MIN_SEARCH_LENGTH;
  const found = useApiQuery(directoryRoutes.search, { query: { q, size: MAX_CANDIDATES } }, { enabled });
  const groups = useMyGroups().items;
  if (!name) return { candidates: [], isSearching: false };

  const [first = '', second = ''] = name.split(' ');
  const hasSecond = (other: string) => foldedWords(second).every((word) => !word || foldedWords(other).includes(word));
  const fits = (other: string) => hasSecond(other) && startsWords(first, other);
  const recent = (recentAssignees.read() ?? []).filter((person) => fits(person.name));
  const people: (PersonRef & Partial<Person>)[] = recent.length > 0 ? recent : (q === name && found.data?.items) || [];
  const candidates: { label: string; assignee: Assignee }[] = [
    ...groups
      .map((group) => ({ id: group.id, name: chatTitle(group), mode: 'anyone' as const }))
      .filter((group) => fits(group.name))
      .map((group) => ({ label: group.name, assignee: { group } })),
    ...people
      .filter((person) => hasSecond(person.name))
      .map((person) => ({
        label: joinDetails(person.name, person.isExternal && 'External', person.department),
        assignee: { person: personRefOf(person) },
      })),
  ];
  const isSearching = recent.length === 0 && (q !== name.slice(0, 100) || found.isFetching);
  return { candidates: candidates.slice(0, MAX_CANDIDATES), isSearching };
}
