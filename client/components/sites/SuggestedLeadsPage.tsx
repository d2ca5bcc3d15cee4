import type { SuggestedLead } from '@muster/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Button, ColumnBody, Icon, PagedList, PageHeader, Row, Screen, Text, View } from '@/components/ui';
import { useAcceptLeads } from '@/hooks/sites/useAcceptLeads';
import { useSuggestedLeads } from '@/hooks/sites/useSuggestedLeads';
import { countOf, joinDetails } from '@/utils/text';

const ONE_PAGE = { hasNextPage: false, isFetchingNextPage: false, fetchNextPage() {} };

function SuggestionRow({
  suggestion,
  checked,
  onPress,
}: {
  suggestion: SuggestedLead;
  checked: boolean;
  onPress(): void;
}) {
  const { person, siteName, reportCount } = suggestion;
  return (
    <Row
      role="checkbox"
      aria-checked={checked}
      title={person.name}
      subtitle={joinDetails(siteName, person.title, countOf(reportCount, 'report'))}
      leading={<Avatar of={person} />}
      trailing={<Icon name={checked ? 'check-circle' : 'radio-button-unchecked'} color={checked ? 'link' : 'muted'} />}
      onPress={onPress}
    />
  );
}

export function SuggestedLeadsPage() {
  const { bottom } = useSafeAreaInsets();
  const query = useSuggestedLeads();
  const accept = useAcceptLeads();
  const [skippedSiteIds, setSkipped] = useState<string[]>([]);
  const suggestions = query.data?.items ?? [];
  const chosen = suggestions.filter(({ siteId }) => !skippedSiteIds.includes(siteId));
  const toggle = (siteId: string) =>
    setSkipped((ids) => (ids.includes(siteId) ? ids.filter((id) => id !== siteId) : [...ids, siteId]));

  return (
    <Screen header={<PageHeader title="Suggested leads" back="/admin/sites" />}>
      <ColumnBody>
        {suggestions.length > 0 && (
          <Text tone="muted" className="px-4 pb-2">
            These are the most senior managers at the sites that have no lead. A lead has power over other people’s
            work, so untick anyone who should not be one.
          </Text>
        )}
        <PagedList
          query={{ ...query, ...ONE_PAGE }}
          items={suggestions}
          extraData={skippedSiteIds}
          keyExtractor={({ siteId }) => siteId}
          renderItem={({ item }) => (
            <SuggestionRow
              suggestion={item}
              checked={!skippedSiteIds.includes(item.siteId)}
              onPress={() => toggle(item.siteId)}
            />
          )}
          empty={{
            icon: 'supervisor-account',
            title: 'Nobody left to suggest',
            message:
              'Suggestions come from the Manager column of your staff list. Choose other leads on each site’s page.',
            action: {
              label: 'Show sites without a lead',
              onPress: () => router.dismissTo('/admin/sites?state=withoutLead'),
            },
          }}
        />
        {suggestions.length > 0 && (
          <View className="p-4" style={{ paddingBottom: 16 + bottom }}>
            <Button
              label={`Appoint ${countOf(chosen.length, 'lead')}`}
              disabled={chosen.length === 0}
              loading={accept.isPending}
              onPress={() => accept.run(chosen)}
            />
          </View>
        )}
      </ColumnBody>
    </Screen>
  );
}
