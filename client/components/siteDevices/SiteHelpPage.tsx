import type { HelpedPerson } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BadgeSheet } from '@/components/credentials/BadgeSheet';
import { TemporaryPasswordCard } from '@/components/credentials/TemporaryPasswordCard';
import {
  Avatar,
  Button,
  ColumnBody,
  Notice,
  PagedList,
  PageHeader,
  Row,
  Screen,
  SearchField,
  Sheet,
  Text,
  View,
} from '@/components/ui';
import {
  issueBadgeAtSite,
  useIssueSlipAtSite,
  usePeopleToHelp,
  useUnlockAtSite,
} from '@/hooks/siteDevices/useSiteHelp';
import { joinDetails } from '@/utils/text';

const describe = ({ username, isLocked, hasPin, askedAt }: HelpedPerson) =>
  joinDetails(username, isLocked ? 'Locked' : hasPin ? 'Has a PIN' : 'No PIN yet', askedAt && 'Asked for help');

function HelpSheet({ siteId, person, onClose }: { siteId: string; person: HelpedPerson; onClose(): void }) {
  const [password, setPassword] = useState<string>();
  const [wantsBadge, setWantsBadge] = useState(false);
  const unlock = useUnlockAtSite(siteId, person);
  const slip = useIssueSlipAtSite(siteId, person, setPassword);
  if (wantsBadge) {
    return (
      <BadgeSheet
        title={`Badge for ${person.name}`}
        userIds={[person.id]}
        issueTo={async () => ({ items: [await issueBadgeAtSite(siteId, person)], leftOut: [] })}
        onClose={() => setWantsBadge(false)}
      />
    );
  }
  return (
    <Sheet title={person.name} onClose={onClose}>
      <Text tone="muted">{describe(person)}</Text>
      <Notice variant="info" text="Help only someone whom you can see. They are told, and it goes on record." />
      {password ? (
        <TemporaryPasswordCard person={{ ...person, email: null }} password={password} />
      ) : (
        <>
          {person.isLocked && (
            <Button icon="lock-open" label="Unlock" loading={unlock.isPending} onPress={unlock.run} />
          )}
          <Button variant="secondary" icon="key" label="New slip" loading={slip.isPending} onPress={slip.run} />
        </>
      )}
      <Button variant="secondary" icon="qr-code" label="New badge" onPress={() => setWantsBadge(true)} />
    </Sheet>
  );
}

function PeopleToHelp({ siteId, linked }: { siteId: string; linked: string }) {
  const [typed, setTyped] = useState(linked);
  const people = usePeopleToHelp(siteId, typed);
  const [chosen, setChosen] = useState<HelpedPerson>();
  const person = people.items.find(({ id }) => id === chosen?.id) ?? chosen;
  const header = (
    <PageHeader title="Help someone sign in" subtitle={people.data?.pages[0]?.siteName} back="/settings" />
  );
  return (
    <Screen header={header}>
      <ColumnBody>
        <View className="px-4 pb-2">
          <SearchField placeholder="Name or username" value={typed} onChangeText={setTyped} />
        </View>
        <PagedList
          query={people}
          items={people.items}
          empty={{
            icon: 'person-search',
            title: 'Nobody to show',
            message:
              'Leads, managers, and people with an address, a work account or a second factor go to the helpdesk.',
          }}
          renderItem={({ item }) => (
            <Row
              title={item.name}
              subtitle={describe(item)}
              leading={<Avatar of={item} />}
              onPress={() => setChosen(item)}
            />
          )}
        />
        {person && <HelpSheet siteId={siteId} person={person} onClose={() => setChosen(undefined)} />}
      </ColumnBody>
    </Screen>
  );
}

export function SiteHelpPage() {
  const { id, q = '' } = useLocalSearchParams<{ id: string; q?: string }>();
  return <PeopleToHelp key={id + q} siteId={id} linked={q} />;
}
