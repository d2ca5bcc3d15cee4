import { END_NOTICE_DAYS, type Sponsored } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Loaded, Notice, PagedList, PageHeader, Row, Screen, ScrollBody, View } from '@/components/ui';
import { useExtendSponsored, useSponsoredPeople, useSponsoredPerson } from '@/hooks/credentials/useSponsored';
import { useNow } from '@/hooks/useNow';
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
  const people = useSponsoredPeople({ alwaysFresh: true });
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
  const { id } = useLocalSearchParams<{ id: string }>();
  const extend = useExtendSponsored(id);
  return (
    <Screen header={<PageHeader title="Sponsored access" back="/settings/sponsored" />}>
      <Loaded query={useSponsoredPerson(id)}>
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
