import { SITE_STATES, type AdminSite, type SiteState } from '@muster/contract';
import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { Avatar, Button, Chip, PagedList, Row, SearchField, Text, View, type Placeholder } from '@/components/ui';
import { useAdminSites } from '@/hooks/sites/useAdminSites';
import { useSiteCounts } from '@/hooks/sites/useSiteCounts';
import { countOf, joinDetails } from '@/utils/text';
import { LeadNames } from './LeadNames';

const STATE_LABELS: Record<SiteState, string> = { open: 'Open', withoutLead: 'Without a lead', closed: 'Closed' };

const EMPTY: Record<SiteState, ComponentProps<typeof Placeholder>> = {
  open: {
    icon: 'storefront',
    title: 'No sites yet',
    message: 'Import a staff list with a Site column, and each site gets a group of its staff.',
    action: { label: 'Import staff', onPress: () => router.navigate('/admin/import') },
  },
  withoutLead: { icon: 'check-circle-outline', title: 'Every site has a lead' },
  closed: { icon: 'storefront', title: 'No site has been closed' },
};

function SiteRow({ site }: { site: AdminSite }) {
  return (
    <Row
      title={site.name}
      leading={<Avatar group of={site} />}
      subtitle={
        <>
          <Text tone="muted" numberOfLines={1}>
            {joinDetails(countOf(site.memberCount, 'person', 'people'), site.region, site.timeZone)}
          </Text>
          {!site.closed && <LeadNames leads={site.leads} />}
        </>
      }
      onPress={() => router.push(`/admin/sites/${site.id}`)}
    />
  );
}

export function SiteList({ state, onStateChange }: { state: SiteState; onStateChange(state: SiteState): void }) {
  const [typed, setTyped] = useState('');
  const sites = useAdminSites(typed, state);
  const withoutLead = useSiteCounts().data?.withoutLead ?? 0;
  return (
    <>
      <View className="gap-1 px-4 pb-1">
        <SearchField placeholder="Search by site or region" maxLength={120} value={typed} onChangeText={setTyped} />
        <View className="flex-row flex-wrap gap-x-2">
          {SITE_STATES.map((name) => (
            <Chip key={name} label={STATE_LABELS[name]} selected={name === state} onPress={() => onStateChange(name)} />
          ))}
        </View>
        {withoutLead > 0 && state !== 'closed' && (
          <View className="flex-row items-center gap-2 rounded-xl bg-card py-1 pl-4 pr-1">
            <Text className="flex-1">{countOf(withoutLead, 'site has', 'sites have')} no lead</Text>
            <Button variant="ghost" label="Suggest leads" onPress={() => router.push('/admin/sites/leads')} />
          </View>
        )}
      </View>
      <PagedList
        key={state}
        query={sites}
        items={sites.items}
        keyExtractor={(site) => site.id}
        renderItem={({ item }) => <SiteRow site={item} />}
        empty={
          typed.trim()
            ? {
                icon: 'search-off',
                title: 'No site matches',
                action: { label: 'Clear search', onPress: () => setTyped('') },
              }
            : EMPTY[state]
        }
      />
    </>
  );
}
