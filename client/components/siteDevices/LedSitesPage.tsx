import { router } from 'expo-router';
import { Button, ColumnBody, PagedList, PageHeader, Screen, Text, View } from '@/components/ui';
import { useLedSites } from '@/hooks/sites/useLedSites';

export function LedSitesPage() {
  const sites = useLedSites();
  return (
    <Screen header={<PageHeader title="Sites you lead" back="/settings" />}>
      <ColumnBody>
        <PagedList
          query={sites}
          items={sites.items}
          empty={{ icon: 'place', title: 'You lead no site' }}
          renderItem={({ item: { id, name } }) => (
            <View role="group" aria-label={name} className="mx-4 mb-3 gap-3 rounded-xl bg-card p-4">
              <Text size="row">{name}</Text>
              <View className="flex-row flex-wrap gap-3">
                <Button
                  variant="secondary"
                  icon="tablet-android"
                  label="Site devices"
                  onPress={() => router.push(`/settings/sites/${id}/devices`)}
                />
                <Button
                  variant="secondary"
                  icon="lock-open"
                  label="Help someone sign in"
                  onPress={() => router.push(`/settings/sites/${id}/help`)}
                />
              </View>
            </View>
          )}
        />
      </ColumnBody>
    </Screen>
  );
}
