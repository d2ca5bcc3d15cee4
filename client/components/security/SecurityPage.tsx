import { useState } from 'react';
import {
  Button,
  Card,
  Loaded,
  Notice,
  PageHeader,
  Placeholder,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
} from '@/components/ui';
import { useOwnDevices, useSignOutDevice } from '@/hooks/security/useOwnDevices';
import { useSecuritySummary } from '@/hooks/security/useSecuritySummary';
import { useMe } from '@/hooks/useMe';
import { storedSiteSignIn } from '@/stores/siteDevice';
import { dayOf, formatDate } from '@/utils/dates';
import { AppLockSwitch } from './AppLock';
import { DeviceList } from './DeviceList';
import { PasskeysCard } from './PasskeysCard';
import { ChangePasswordSheet } from './passwordSheets';
import { PinCard } from './PinCard';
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

function WaysIn() {
  const [isChanging, setChanging] = useState(false);
  const { siteName } = useMe();
  return (
    <>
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
            {!!siteName && (
              <>
                <SectionLabel>PIN</SectionLabel>
                <PinCard siteName={siteName} />
              </>
            )}
            <SectionLabel>Passkeys</SectionLabel>
            <PasskeysCard signsInAlone={signInMethod === 'password'} />
            <SectionLabel>Second factor</SectionLabel>
            <SecondFactorCard {...secondFactor} />
            {!storedSiteSignIn.read() && <AppLockSwitch />}
            <SectionLabel>Devices</SectionLabel>
            <OwnDevices />
          </ScrollBody>
        )}
      </Loaded>
      {isChanging && <ChangePasswordSheet onClose={() => setChanging(false)} />}
    </>
  );
}

export function SecurityPage() {
  return (
    <Screen header={<PageHeader title="Security" back="/settings" />}>
      {storedSiteSignIn.read()?.withPin ? (
        <Placeholder
          icon="pin"
          title="You signed in with a PIN"
          message="To change how you sign in, use your password. If you have none, ask your site lead or the helpdesk for a new slip."
        />
      ) : (
        <WaysIn />
      )}
    </Screen>
  );
}
