import type { Person } from '@muster/contract';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { PagedList, SearchField } from '@/components/ui';
import { usePeopleSearch } from '@/hooks/directory/usePeopleSearch';
import { PersonRow } from './PersonRow';

interface Props {
  /** What pressing a person's row does, and how it looks. */
  rowFor(person: Person): Omit<ComponentProps<typeof PersonRow>, 'person'>;
  autoFocus?: boolean;
  /** Between the search field and the results. */
  children?: ReactNode;
}

/** The directory's search field and results, for the Directory itself and for every place that picks people. */
export function PeopleSearch({ rowFor, autoFocus, children }: Props) {
  const [typed, setTyped] = useState('');
  const search = usePeopleSearch(typed);
  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField
          placeholder="Search by name"
          autoFocus={autoFocus}
          maxLength={100}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {children}
      <PagedList
        query={search}
        items={search.items}
        keyExtractor={(person) => person.id}
        renderItem={({ item }) => <PersonRow person={item} {...rowFor(item)} />}
        empty={{
          icon: 'person-search',
          title: `Nobody matches “${search.q}”`,
          message: 'Try the start of a first or last name.',
        }}
      />
    </View>
  );
}
