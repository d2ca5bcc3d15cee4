import type { Person } from '@muster/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { PagedList, SearchField, Text, View } from '@/components/ui';
import { usePeopleSearch } from '@/hooks/directory/usePeopleSearch';
import { countOf } from '@/utils/text';
import { DepartmentFilter } from './DepartmentFilter';
import { PersonRow } from './PersonRow';

interface Props {
  /** What pressing a person's row does, and how it looks. */
  rowFor(person: Person): Omit<ComponentProps<typeof PersonRow>, 'person'>;
  autoFocus?: boolean;
  /** Adds the department filter and the number of people found. */
  filters?: boolean;
  /** Between the search field and the results. */
  children?: ReactNode;
}

/** The directory's search field and results, for the Directory itself and for every place that picks people. */
export function PeopleSearch({ rowFor, autoFocus, filters, children }: Props) {
  const [typed, setTyped] = useState('');
  const [department, setDepartment] = useState<string>();
  const search = usePeopleSearch(typed, department);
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
          <View className="shrink">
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
        key={`${search.q}/${department}`}
        query={search}
        items={search.items}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <PersonRow person={item} {...rowFor(item)} />}
        empty={{
          icon: 'person-search',
          title: search.q ? `Nobody matches “${search.q}”` : 'Nobody is in this department',
          message: 'Try the start of a first or last name.',
          action: department ? { label: 'Search all departments', onPress: () => setDepartment(undefined) } : undefined,
        }}
      />
    </View>
  );
}
