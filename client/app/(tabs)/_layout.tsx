import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, useState } from 'react';
import { AppLock } from '@/components/security/AppLock';
import { PasswordPrompt } from '@/components/security/passwordSheets';
import { SignedInTabs } from '@/components/shell/SignedInTabs';
import { watchActivity } from '@/services/session/activity';
import { useIntendedPath } from '@/stores/intendedPath';
import { useSession } from '@/stores/session';

export default function AfterSignIn() {
  const userId = useSession((state) => state.user?.id);
  const href = useUnstableGlobalHref();
  // Only a link followed while signed out is kept: the next person must not land where the last one left off.
  const [arrival] = useState(userId ? null : href);
  useEffect(() => useIntendedPath.setState({ path: arrival }), [arrival]);
  useEffect(() => (userId ? watchActivity() : undefined), [userId]);
  if (!userId) return <Redirect href="/sign-in" />;
  return (
    <Fragment key={userId}>
      <SignedInTabs />
      <PasswordPrompt />
      <AppLock />
    </Fragment>
  );
}
