import { router } from 'expo-router';
import { Figure, SectionLabel, View } from '@/components/ui';
import { useSiteCounts } from '@/hooks/sites/useSiteCounts';

/** The overview's section on sites. Each count opens the list behind it. */
export function SiteFigures() {
  const counts = useSiteCounts().data;
  if (!counts) return null;
  return (
    <>
      <SectionLabel>Sites and groups</SectionLabel>
      <View className="flex-row flex-wrap gap-3">
        <Figure label="Sites" count={counts.open} onPress={() => router.push('/admin/sites')} />
        <Figure
          warns
          label="Sites without a lead"
          count={counts.withoutLead}
          onPress={() => router.push('/admin/sites?state=withoutLead')}
        />
        <Figure
          label="Groups without an admin"
          count={counts.groupsWithoutAdmin}
          onPress={() => router.push('/admin/sites?tab=groups')}
        />
      </View>
    </>
  );
}
