import { shiftDay, type AuditFilter } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { PersonField } from '@/components/directory/SponsorField';
import { Button, Chip, DateField, PagedList, PageHeader, Screen, View } from '@/components/ui';
import { useAuditLog, useExportAuditLog } from '@/hooks/security/useAuditLog';
import { useWide } from '@/hooks/useWide';
import { localMoment } from '@/utils/dates';
import { AuditEntry } from './AuditEntry';

const AREAS = {
  All: undefined,
  'Sign-ins': 'signIn',
  Failures: 'signIn.failed',
  Credentials: 'credentials',
  Passwords: 'password',
  'Second factor': 'secondFactor',
  Accounts: 'account',
  Leavers: 'account.disabled',
  'API tokens': 'apiToken',
  Imports: 'directory',
  Roles: 'role',
  Policy: 'policy',
  Settings: 'settings',
  Sync: 'sync',
};
const PAST_DAYS = { Today: 0, Yesterday: -1, 'A week ago': -7 };

export function AuditLog() {
  const { personId, name = 'One person' } = useLocalSearchParams<{ personId?: string; name?: string }>();
  const [action, setAction] = useState<string>();
  const [from, setFrom] = useState<string | null>(null);
  const [until, setUntil] = useState<string | null>(null);
  const margin = useWide() ? 'px-6' : 'px-4';
  const query: AuditFilter = {
    action,
    personId: personId || undefined,
    from: from ? localMoment(from).toISOString() : undefined,
    before: until ? localMoment(shiftDay(until, 1)).toISOString() : undefined,
  };
  const [events, download] = [useAuditLog(query), useExportAuditLog(query)];
  const header = (
    <PageHeader title="Audit log" back="/admin" besideList>
      <Button variant="ghost" icon="download" label="Export CSV" loading={download.isPending} onPress={download.run} />
    </PageHeader>
  );
  return (
    <Screen header={header}>
      <View className={`flex-row flex-wrap gap-x-3 gap-y-1 ${margin}`}>
        <View className="min-w-[240px] flex-[2]">
          <PersonField
            label="Person"
            placeholder="Anyone"
            withDisabled
            value={personId ? { name } : null}
            onChange={({ id, name }) => router.setParams({ personId: id, name })}
            onClear={() => router.setParams({ personId: undefined, name: undefined })}
          />
        </View>
        <View className="min-w-[150px] flex-1">
          <DateField label="From" placeholder="Any day" shortcuts={PAST_DAYS} value={from} onChange={setFrom} />
        </View>
        <View className="min-w-[150px] flex-1">
          <DateField label="Until" placeholder="Any day" shortcuts={PAST_DAYS} value={until} onChange={setUntil} />
        </View>
      </View>
      <ScrollView horizontal className="shrink-0 grow-0" contentContainerClassName={`gap-2 py-1 ${margin}`}>
        {Object.entries(AREAS).map(([label, area]) => (
          <Chip key={label} label={label} selected={area === action} onPress={() => setAction(area)} />
        ))}
      </ScrollView>
      <PagedList
        query={events}
        items={events.items}
        tabIndex={0}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AuditEntry event={item} className={`py-2.5 ${margin}`} />}
        empty={{ icon: 'history', title: 'Nothing matches', message: 'Try other dates or fewer filters.' }}
      />
    </Screen>
  );
}
