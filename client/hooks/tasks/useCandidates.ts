import { directoryRoutes, MIN_SEARCH_LENGTH, type Person, type PersonRef } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { personRefOf, recentAssignees, type Assignee } from '@/services/tasks/draft';
import { foldedWords, startsWords } from '@/utils/names';
import { joinDetails } from '@/utils/text';
import { useGroupSearch } from './useMyGroups';

const MAX_CANDIDATES = 5;
const MAX_NAME_LENGTH = 100;

interface Candidate {
  label: string;
  assignee: Assignee;
  /** How many of the typed words are its name. */
  nameLength: number;
}

/** How many typed words in a row are whole words of the name. "@ana do the rota" must not find Ana Dobson. */
function wholeWordsIn(name: string, typed: string[]): number {
  const words = foldedWords(name);
  const firstOther = typed.findIndex((word) => !foldedWords(word).every((part) => words.includes(part)));
  return firstOther < 0 ? typed.length : firstOther;
}

function usePeopleNamed(words: string[], length: number, isUrgent: boolean) {
  const name = words.length < length ? '' : words.slice(0, length).join(' ').slice(0, MAX_NAME_LENGTH);
  const settled = useDebounced(name);
  const q = isUrgent ? name : settled;
  const found = useApiQuery(directoryRoutes.search, { query: { q } }, { enabled: q.length >= MIN_SEARCH_LENGTH });
  return { items: (q === name && found.data?.items) || [], isSearching: q !== name || found.isFetching };
}

/** Who the words after "@" may mean: those whose names hold the most of them whole, or else start with the first. */
export function useCandidates(isUrgent: boolean, afterAt = ''): { candidates: Candidate[]; isSearching: boolean } {
  const words = afterAt.split(' ').filter(Boolean);
  const searches = [usePeopleNamed(words, 2, isUrgent), usePeopleNamed(words, 1, isUrgent)];
  const groupSearch = useGroupSearch(words[0] ?? '');
  if (words.length === 0) return { candidates: [], isSearching: false };

  const asCandidate = (person: PersonRef & Partial<Person>) => ({
    label: joinDetails(person.name, person.isExternal && 'External', person.title, person.department),
    assignee: { person: personRefOf(person) },
    nameLength: wholeWordsIn(person.name, words),
  });
  // Among thousands of namesakes, one who was recently assigned to is meant.
  const recent = (recentAssignees.read() ?? []).map(asCandidate).filter(({ nameLength }) => nameLength > 0);
  const longestRecent = Math.max(-1, ...recent.map(({ nameLength }) => nameLength));
  const found = new Map(searches.flatMap(({ items }) => items.map((person) => [person.id, asCandidate(person)])));
  const groups = groupSearch.items
    .map(({ id, name }) => ({ id, name: name! }))
    .filter(({ name }) => startsWords(words[0]!, name));
  const all = [
    ...groups.map(({ id, name }) => ({
      label: name,
      assignee: { group: { id, name, mode: 'anyone' as const } },
      nameLength: wholeWordsIn(name, words),
    })),
    ...recent,
    ...[...found.values()].filter(({ nameLength }) => nameLength > longestRecent),
  ];
  const longest = Math.max(0, ...all.map(({ nameLength }) => nameLength));
  return {
    candidates: all.filter(({ nameLength }) => nameLength === longest).slice(0, MAX_CANDIDATES),
    isSearching: groupSearch.isFetching || searches.some(({ isSearching }) => isSearching),
  };
}
