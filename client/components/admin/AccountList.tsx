import { consoleRoutes, type PeopleFilter } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button, IconButton, PagedList, PageHeader, Screen, SearchField, Text, View } from '@/components/ui';
import { useAccounts } from '@/hooks/admin/useAccounts';
import { useExportAccounts } from '@/hooks/admin/useExportAccounts';
import { usePeopleSelection } from '@/hooks/admin/usePeopleSelection';
import { useRoomy } from '@/hooks/admin/useRoomy';
import { useDebounced } from '@/hooks/useDebounced';
import { useHasRole } from '@/hooks/useMe';
import { useWide } from '@/hooks/useWide';
import { countOf } from '@/utils/text';
import { AccountRow, ColumnHeadings, TickBox } from './AccountRow';
import { BulkActions } from './BulkActions';
import { PeopleFilters } from './PeopleFilters';

function HeaderButtons({ filter }: { filter: PeopleFilter }) {
  const add = () => router.push('/admin/people/new');
  const download = useExportAccounts(filter);
  return useWide() ? (
    <View className="flex-row gap-2 pr-4">
      <Button variant="secondary" label="Export CSV" loading={download.isPending} onPress={download.run} />
      <Button icon="add" label="Add person" onPress={add} />
    </View>
  ) : (
    <>
      <IconButton name="download" label="Export CSV" disabled={download.isPending} onPress={download.run} />
      <IconButton name="add" label="Add person" onPress={add} />
    </>
  );
}

/** A change can take selected people out of the filter, so more may be selected than are listed. */
function describeList(selected: number, listed = 0): string {
  if (selected === 0) return listed > 0 ? countOf(listed, 'person', 'people') : '';
  return `${selected.toLocaleString()}${selected <= listed ? ` of ${listed.toLocaleString()}` : ''} selected`;
}

export function AccountList() {
  const [wide, isAdmin] = [useWide(), useHasRole('directoryAdmin')];
  const hasColumns = useRoomy();
  const [typed, setTyped] = useState('');
  // The filters are in the address, so that the overview can link to them.
  const { q: _, ...chosen } = consoleRoutes.countPeople.query.safeParse(useLocalSearchParams()).data ?? {};
  const filter: PeopleFilter = { ...chosen, q: useDebounced(typed.trim()) };
  const { accounts, total } = useAccounts(filter);
  const selection = usePeopleSelection(filter);
  const count = selection.ids.size;

  function clearFilters() {
    setTyped('');
    router.setParams(Object.fromEntries(Object.keys(chosen).map((name) => [name, undefined])));
  }

  return (
    <Screen
      header={
        <PageHeader title="People" back="/admin" besideList>
          {isAdmin && <HeaderButtons filter={filter} />}
        </PageHeader>
      }
    >
      <View className={wide ? 'px-6' : 'px-4'}>
        <SearchField placeholder="Name, address or employee ID" maxLength={254} value={typed} onChangeText={setTyped} />
      </View>
      <PeopleFilters filter={filter} onChange={(changes) => router.setParams(changes)} />
      <View
        className={`min-h-14 flex-row items-center ${wide ? 'pr-6' : 'pr-4'} ${isAdmin ? (hasColumns ? 'pl-4' : 'pl-1.5') : wide ? 'pl-6' : 'pl-4'}`}
      >
        {isAdmin && (!!total || count > 0) && (
          <TickBox
            label="Select everyone listed"
            checked={count > 0 && (count >= (total ?? 0) || 'mixed')}
            onChange={count > 0 ? selection.clear : selection.selectAll}
          />
        )}
        <Text role="status" tone="muted" className="flex-1">
          {describeList(count, total)}
        </Text>
        {count > 0 && <BulkActions userIds={[...selection.ids]} onDone={selection.clear} />}
      </View>
      {hasColumns && accounts.items.length > 0 && <ColumnHeadings indented={isAdmin} />}
      <PagedList
        key={JSON.stringify(filter)}
        query={accounts}
        items={accounts.items}
        keyExtractor={(account) => account.id}
        renderItem={({ item }) => (
          <AccountRow
            account={item}
            hasColumns={hasColumns}
            selection={
              isAdmin ? { checked: selection.ids.has(item.id), onChange: () => selection.toggle(item.id) } : undefined
            }
            onPress={() => router.push(`/admin/people/${item.id}`)}
          />
        )}
        empty={{
          icon: 'person-search',
          title: 'Nobody matches',
          message: 'Try the start of a name or an address, or fewer filters.',
          action: { label: 'Show everyone', onPress: clearFilters },
        }}
      />
    </Screen>
  );
}
