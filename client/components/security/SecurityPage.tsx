import { useState } from 'react';
import { Button, Card, Loaded, Notice, PageHeader, Screen, ScrollBody, SectionLabel, Text } from '@/components/ui';
import { useOwnDevices, useSignOutDevice } from '@/hooks/security/useOwnDevices';
import { useSecuritySummary } from '@/hooks/security/useSecuritySummary';
import { dayOf, formatDate } from '@/utils/dates';
import { AppLockSwitch } from './AppLock';
import { DeviceList } from './DeviceList';
import { PasskeysCard } from './PasskeysCard';
import { ChangePasswordSheet } from './passwordSheets';
import { SecondFactorCard } from './SecondFactorCard';

function OwnDevices() {
  const [devices, signOut] = [useOwnDevices(), useSignOutDevice()];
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
      <Loaded query={useSecuritySummary()}>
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
            <SectionLabel>Passkeys</SectionLabel>
            <PasskeysCard signsInAlone={signInMethod === 'password'} />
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
