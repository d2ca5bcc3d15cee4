import { SITE_STATES } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { GroupsWithoutAdmin } from '@/components/groups/GroupsWithoutAdmin';
import { ColumnBody, IconButton, PageHeader, Screen, Segmented, View } from '@/components/ui';
import { RegionList } from './RegionList';
import { SiteList } from './SiteList';

const TABS = { sites: 'Sites', regions: 'Regions', groups: 'Groups' };

export function SitesPage() {
  // Both are in the address, so that the overview can link to them.
  const params = useLocalSearchParams<{ tab?: string; state?: string }>();
  const tab = params.tab === 'regions' || params.tab === 'groups' ? params.tab : 'sites';
  const state = SITE_STATES.find((name) => name === params.state) ?? 'open';
  return (
    <Screen
      header={
        <PageHeader title="Sites and groups" back="/admin" besideList>
          <IconButton name="add" label="Add site" onPress={() => router.push('/admin/sites/new')} />
        </PageHeader>
      }
    >
      <ColumnBody>
        <View className="px-4 pb-3">
          <Segmented label="Show" options={TABS} value={tab} onChange={(tab) => router.setParams({ tab })} />
        </View>
        {tab === 'sites' && <SiteList state={state} onStateChange={(state) => router.setParams({ state })} />}
        {tab === 'regions' && <RegionList />}
        {tab === 'groups' && <GroupsWithoutAdmin />}
      </ColumnBody>
    </Screen>
  );
}
