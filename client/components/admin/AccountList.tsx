import { consoleRoutes } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { PersonRow } from '@/components/directory/PersonRow';
import { Button, PagedList, PageHeader, Screen, SearchField, Tag } from '@/components/ui';
import { usePages } from '@/hooks/useAnswer';
import { useDebounced } from '@/hooks/useDebounced';

export function AccountList() {
  const [typed, setTyped] = useState('');
  const accounts = usePages(consoleRoutes.people, { query: { q: useDebounced(typed) } }, { holdPrevious: true });
  const header = (
    <PageHeader title="People" back="/admin" besideList>
      <Button kind="plain" icon="add" label="Add person" onPress={() => router.push('/admin/people/new')} />
    </PageHeader>
  );
  return (
    <Screen header={header}>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search by name or address" value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={accounts}
        items={accounts.items}
        keyExtractor={(account) => account.id}
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            subtitle={item.email}
            trailing={item.status === 'disabled' && <Tag label="Disabled" tone="danger" />}
            onPress={() => router.push(`/admin/people/${item.id}`)}
          />
        )}
        empty={{ icon: 'person-search', title: 'Nobody matches', message: 'Try the start of a name or an address.' }}
      />
    </Screen>
  );
}
