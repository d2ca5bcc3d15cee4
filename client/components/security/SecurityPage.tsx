import { securityRoutes } from '@muster/contract';
import { useState } from 'react';
import { Button, Card, Loaded, Notice, PageHeader, Screen, ScrollBody, SectionLabel, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { dayOf, formatDate } from '@/utils/dates';
import { AppLockSwitch } from './AppLock';
import { DeviceList } from './DeviceList';
import { ChangePasswordSheet } from './passwordSheets';
import { SecondFactorCard } from './SecondFactorCard';

function OwnDevices() {
  const devices = useApiQuery(securityRoutes.devices, {}, { alwaysFresh: true });
  const signOut = useAction(async (id: string | null) => {
    await (id ? api(securityRoutes.signOutDevice, { params: { id } }) : api(securityRoutes.signOutOthers, {})).finally(
      () => refetch(securityRoutes.devices),
    );
  });
  return (
    <Loaded query={devices}>
      {({ items }) => (
        <>
          <DeviceList devices={items} onSignOut={signOut.run} />
          {items.length > 1 && (
            <Button
              variant="dangerOutline"
              label="Sign out all other devices"
              loading={signOut.isPending}
              onPress={() => signOut.run(null)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

export function SecurityPage() {
  const [isChanging, setChanging] = useState(false);
  return (
    <Screen header={<PageHeader title="Security" back="/settings" />}>
      <Loaded query={useApiQuery(securityRoutes.summary, {}, { alwaysFresh: true })}>
        {({ signInMethod, expiresAt, secondFactor }) => (
          <ScrollBody>
            <Notice variant="info" text={expiresAt && `Your access ends on ${formatDate(dayOf(expiresAt))}.`} />
            <SectionLabel>Password</SectionLabel>
            <Card>
              <Text tone="muted">
                {signInMethod === 'password'
                  ? 'Changing your password signs out your other devices.'
                  : 'You sign in with your work account. Change its password where you usually do.'}
              </Text>
              {signInMethod === 'password' && (
                <Button
                  variant="secondary"
                  label="Change password"
                  className="self-start"
                  onPress={() => setChanging(true)}
                />
              )}
            </Card>
            <SectionLabel>Second factor</SectionLabel>
            <SecondFactorCard {...secondFactor} />
            <AppLockSwitch />
            <SectionLabel>Devices</SectionLabel>
            <OwnDevices />
          </ScrollBody>
        )}
      </Loaded>
      {isChanging && <ChangePasswordSheet onClose={() => setChanging(false)} />}
    </Screen>
  );
}
