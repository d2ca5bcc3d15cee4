import { router, type Href } from 'expo-router';
import { Icon, Row, View, type IconName } from '@/components/ui';
import { useSponsoredPeople } from '@/hooks/credentials/useSponsored';
import { useLedSites } from '@/hooks/sites/useLedSites';

function Link({ path, icon, ...text }: { path: Href; icon: IconName; title: string; subtitle: string }) {
  return (
    <Row
      {...text}
      leading={<Icon name={icon} />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => router.push(path)}
    />
  );
}

export function AccountLinks() {
  const sponsors = useSponsoredPeople().items.length > 0;
  const leads = useLedSites().items.length > 0;
  return (
    <View className="overflow-hidden rounded-xl bg-card">
      <Link path="/settings/security" icon="shield" title="Security" subtitle="Password, passkeys, devices" />
      {leads && (
        <Link path="/settings/sites" icon="place" title="Sites you lead" subtitle="Site devices, slips and badges" />
      )}
      {sponsors && (
        <Link path="/settings/sponsored" icon="badge" title="People you sponsor" subtitle="End dates and extensions" />
      )}
    </View>
  );
}
