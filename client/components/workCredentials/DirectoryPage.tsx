import type { LdapSettings } from '@muster/contract';
import { useState } from 'react';
import { Loaded, PageHeader, Screen, ScrollBody, Segmented, View } from '@/components/ui';
import { useLdapSettings } from '@/hooks/workCredentials/useLdapSettings';
import { DirectoryForm } from './DirectoryForm';
import { SyncPanel } from './SyncPanel';

function DirectoryTabs({ settings }: { settings: LdapSettings | null }) {
  const [tab, setTab] = useState<'sync' | 'connection'>(settings?.enabled ? 'sync' : 'connection');
  return (
    <ScrollBody>
      <Segmented label="Section" options={{ connection: 'Connection', sync: 'Sync' }} value={tab} onChange={setTab} />
      {/* Hidden rather than removed, so that a look at the other tab loses nothing typed. */}
      <View className="gap-4" style={{ display: tab === 'connection' ? 'flex' : 'none' }}>
        <DirectoryForm settings={settings} onTurnedOn={() => setTab('sync')} />
      </View>
      {tab === 'sync' && <SyncPanel onSetUp={() => setTab('connection')} />}
    </ScrollBody>
  );
}

export function DirectoryPage() {
  const query = useLdapSettings();
  return (
    <Screen header={<PageHeader title="LDAP directory" back="/admin" besideList />}>
      <Loaded query={query}>{({ settings }) => <DirectoryTabs settings={settings} />}</Loaded>
    </Screen>
  );
}
