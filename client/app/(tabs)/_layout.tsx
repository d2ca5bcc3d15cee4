import { Redirect, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { CallLayer } from '@/components/calls/CallLayer';
import { AppLock } from '@/components/security/AppLock';
import { PasswordPrompt } from '@/components/security/passwordSheets';
import { SignedInTabs } from '@/components/shell/SignedInTabs';
import { SiteDeviceGuard } from '@/components/siteDevices/SiteDeviceGuard';
import { watchActivity } from '@/services/session/activity';
import { useIntendedPath } from '@/stores/intendedPath';
import { useSession } from '@/stores/session';
import { useIsSiteDevice } from '@/stores/siteDevice';

function ToSignIn({ thenReturn }: { thenReturn: boolean }) {
  const [href] = useState(useUnstableGlobalHref() as Href);
  useEffect(() => useIntendedPath.setState({ path: thenReturn ? href : null }), [thenReturn, href]);
  return <Redirect href={useIsSiteDevice() ? '/pin' : '/sign-in'} />;
}

export default function AfterSignIn() {
  const userId = useSession((state) => state.user?.id);
  // Only a link followed while signed out is kept: the next person must not land where the last one left off.
  const [arrivedSignedOut] = useState(!userId && !useSession.getState().endedBecause);
  useEffect(() => (userId ? watchActivity() : undefined), [userId]);
  if (!userId) return <ToSignIn thenReturn={arrivedSignedOut} />;
  return (
    <SiteDeviceGuard key={userId}>
      <SignedInTabs />
      <CallLayer />
      <PasswordPrompt />
      <AppLock />
    </SiteDeviceGuard>
  );
}
