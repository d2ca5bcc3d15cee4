import type { Person } from '@muster/contract';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { PagedList, SearchField, SectionLabel, Text, View } from '@/components/ui';
import { useLikelyPeople } from '@/hooks/directory/useLikelyPeople';
import { usePeopleSearch } from '@/hooks/directory/usePeopleSearch';
import { rememberPerson } from '@/services/directory/recentPeople';
import { startsWords } from '@/utils/names';
import { countOf } from '@/utils/text';
import { DepartmentFilter } from './DepartmentFilter';
import { PersonRow } from './PersonRow';
import { SiteFilter, type ChosenSite } from './SiteChoice';

interface Props {
  /** What pressing a person's row does, and how it looks. */
  rowFor(person: Person): Omit<ComponentProps<typeof PersonRow>, 'person'>;
  autoFocus?: boolean;
  /** Adds the site and department filters and the number of people found. */
  filters?: boolean;
  /** For admins: finds people who have left too. */
  withDisabled?: boolean;
  /** Between the search field and the results. */
  children?: ReactNode;
  /** Before the first row, until something is typed. */
  header?: ReactElement;
}

/** Headings and people. The likely people come first, also among the matches of a search, and need no connection. */
function linesOf(likely: ReturnType<typeof useLikelyPeople>, found: Person[], q: string): (string | Person)[] {
  const first = likely.flatMap(({ people }) => people).filter(({ name }) => !q || startsWords(q, name));
  const others = found.filter(({ id }) => !first.some((person) => person.id === id));
  if (q || first.length === 0) return [...first, ...others];
  return [
    ...likely.flatMap(({ heading, people }) => [heading, ...people]),
    ...(others.length > 0 ? ['Everyone else'] : []),
    ...others,
  ];
}

/** The directory's search field and results, for the Directory itself and for every place that picks people. */
export function PeopleSearch({ rowFor, autoFocus, filters, withDisabled, header, children }: Props) {
  const [typed, setTyped] = useState('');
  const [department, setDepartment] = useState<string>();
  const [site, setSite] = useState<ChosenSite | null>(null);
  const showAll = () => (setDepartment(undefined), setSite(null));
  const search = usePeopleSearch(typed, {
    department,
    siteId: site?.id,
    withDisabled: withDisabled ? 'true' : undefined,
  });
  const isPicker = !filters && !withDisabled;
  const likely = useLikelyPeople(isPicker);
  const lines = linesOf(likely, search.items, search.q);
  function rowOf(person: Person) {
    const row = rowFor(person);
    return isPicker ? { ...row, onPress: () => (rememberPerson(person), row.onPress?.()) } : row;
  }
  return (
    <View className="flex-1">
      <View className={`px-4 ${filters ? '' : 'pb-2'}`}>
        <SearchField
          placeholder="Search by name"
          autoFocus={autoFocus}
          maxLength={100}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {filters && (
        <View className="flex-row items-center justify-between gap-3 px-4 py-1">
          <View className="shrink flex-row flex-wrap gap-x-2">
            <SiteFilter value={site} onChange={setSite} />
            <DepartmentFilter value={department} onChange={setDepartment} />
          </View>
          <Text role="status" size="detail" tone="muted">
            {search.total !== undefined && countOf(search.total, 'person', 'people')}
          </Text>
        </View>
      )}
      {children}
      <PagedList
        // A new search starts at the top.
        key={`${search.q}/${department}/${site?.id}`}
        query={lines.length > 0 ? { ...search, data: lines } : search}
        items={lines}
        ListHeaderComponent={search.q ? undefined : header}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
        getItemType={(line) => typeof line}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel className="px-4 pb-1 pt-3">{item}</SectionLabel>
          ) : (
            <PersonRow person={item} {...rowOf(item)} />
          )
        }
        empty={{
          icon: 'person-search',
          title: search.q ? `Nobody matches “${search.q}”` : 'Nobody is here',
          message: 'Try the start of a first or last name.',
          action: department || site ? { label: 'Search everyone', onPress: showAll } : undefined,
        }}
      />
    </View>
  );
}
