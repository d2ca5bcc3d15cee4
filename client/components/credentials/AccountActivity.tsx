import type { Account } from '@muster/contract';
import { router } from 'expo-router';
import { AuditEntry } from '@/components/security/AuditEntry';
import { DeviceList } from '@/components/security/DeviceList';
import { Button, Card, Loaded, SectionLabel, Text } from '@/components/ui';
import { useAccountDevices, useSignOutAccount } from '@/hooks/credentials/useAccountDevices';
import { useAuditLog } from '@/hooks/security/useAuditLog';

/** Someone's devices and latest audit entries, for admins. */
export function AccountActivity({ account: { id, name } }: { account: Account }) {
  const [devices, signOut] = [useAccountDevices(id), useSignOutAccount(id)];
  const trail = useAuditLog({ personId: id, limit: 5 });
  const openLog = () => router.push({ pathname: '/admin/audit', params: { personId: id, name } });
  return (
    <>
      <SectionLabel>Devices</SectionLabel>
      <Loaded query={devices}>
        {({ items }) => (
          <>
            <DeviceList devices={items} onSignOut={signOut.run} />
            {items.length > 1 && (
              <Button variant="dangerOutline" label="Sign out everywhere" onPress={() => signOut.run(undefined)} />
            )}
          </>
        )}
      </Loaded>
      <SectionLabel>Audit trail</SectionLabel>
      <Loaded query={trail}>
        {() => (
          <Card>
            {trail.items.length === 0 && <Text tone="muted">Nothing yet.</Text>}
            {trail.items.map((event) => (
              <AuditEntry key={event.id} event={event} />
            ))}
            {trail.hasNextPage && <Button variant="ghost" label="Show all" onPress={openLog} />}
          </Card>
        )}
      </Loaded>
    </>
  );
}
