import type { AdminRegion } from '@muster/contract';
import { useState } from 'react';
import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { Button, Icon, Notice, PagedList, Row, Sheet, Text, View } from '@/components/ui';
import { useAdminRegions } from '@/hooks/sites/useAdminRegions';
import { useRegionLeadsForm } from '@/hooks/sites/useRegionLeadsForm';
import { countOf } from '@/utils/text';
import { LeadNames } from './LeadNames';

function RegionLeadsSheet({ region, onClose }: { region: AdminRegion; onClose(): void }) {
  const form = useRegionLeadsForm(region, onClose);
  return (
    <Sheet tall title={`Leads of ${region.name}`} onClose={onClose}>
      <PeoplePicker chosen={form.values.leadIds} onChange={(leadIds) => form.set({ leadIds })} />
      <View className="gap-3 p-4">
        <Notice text={form.errors.leadIds ?? form.problem} />
        <Button label="Save" loading={form.isPending} onPress={form.submit} />
      </View>
    </Sheet>
  );
}

export function RegionList() {
  const regions = useAdminRegions();
  const [edited, setEdited] = useState<AdminRegion>();
  return (
    <>
      <PagedList
        query={regions}
        items={regions.items}
        keyExtractor={(region) => region.id}
        empty={{
          icon: 'map',
          title: 'No regions yet',
          message: 'Give a site a region, or import a staff list with a Region column.',
        }}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            leading={<Icon name="map" color="link" />}
            subtitle={<LeadNames leads={item.leads} />}
            trailing={<Text tone="muted">{countOf(item.siteCount, 'site')}</Text>}
            onPress={() => setEdited(item)}
          />
        )}
      />
      {edited && <RegionLeadsSheet region={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
