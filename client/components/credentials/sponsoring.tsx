import { END_NOTICE_DAYS, sponsorRoutes, type Sponsored } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Loaded, Notice, PagedList, PageHeader, Row, Screen, ScrollBody, View } from '@/components/ui';
import { useApiQuery, useApiPages } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { api } from '@/services/api';
import { refetch, storeAnswer } from '@/services/offline/cache';
import { dayOf, formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { ExtensionForm } from './ExtensionForm';

function SponsoredRow({ person, onPress }: { person: Sponsored; onPress?(): void }) {
  const now = useNow();
  const { expiresAt, isRevoked } = person;
  const term = expiresAt && `${Date.parse(expiresAt) > now ? 'Ends' : 'Ended'} ${formatDate(dayOf(expiresAt))}`;
  return (
    <Row
      title={person.name}
      titleExtra={<ExternalBadge person={person} />}
      subtitle={joinDetails(isRevoked ? 'Revoked' : term, person.company)}
      leading={<Avatar of={person} />}
      onPress={onPress}
    />
  );
}

export function SponsoredList() {
  const people = useApiPages(sponsorRoutes.list, { query: {} }, { alwaysFresh: true });
  return (
    <Screen header={<PageHeader title="People you sponsor" back="/settings" />}>
      <PagedList
        query={people}
        items={people.items}
        renderItem={({ item }) => (
          <SponsoredRow person={item} onPress={() => router.push(`/settings/sponsored/${item.id}`)} />
        )}
        empty={{
          icon: 'badge',
          title: 'You sponsor nobody',
          message: 'An admin names a sponsor for each external user.',
        }}
      />
    </Screen>
  );
}

export function SponsoredPage() {
  const input = { params: { id: useLocalSearchParams<{ id: string }>().id } };
  async function extend(body: { expiresAt: string }) {
    storeAnswer(sponsorRoutes.get, input, await api(sponsorRoutes.extend, { ...input, body }));
    await refetch(sponsorRoutes.list);
  }
  return (
    <Screen header={<PageHeader title="Sponsored access" back="/settings/sponsored" />}>
      <Loaded query={useApiQuery(sponsorRoutes.get, input, { alwaysFresh: true })}>
        {(person) => (
          <ScrollBody>
            <View className="rounded-xl bg-card">
              <SponsoredRow person={person} />
            </View>
            {person.canExtendTo ? (
              <ExtensionForm
                key={person.id}
                expiresAt={person.expiresAt}
                latest={person.canExtendTo}
                onExtend={extend}
              />
            ) : (
              <Notice
                variant="info"
                text={
                  person.isRevoked
                    ? 'This access was revoked. Only a directory admin can restore it.'
                    : `You are told ${END_NOTICE_DAYS} days before an end date, and can extend it from then on.`
                }
              />
            )}
          </ScrollBody>
        )}
      </Loaded>
    </Screen>
  );
}
