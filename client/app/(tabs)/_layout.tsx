import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { SignedInTabs } from '@/components/shell/SignedInTabs';
import { useIntendedPath } from '@/stores/intendedPath';
import { useSession } from '@/stores/session';

export default function AfterSignIn() {
  const userId = useSession((state) => state.user?.id);
  const href = useUnstableGlobalHref();
  // Only a link followed while signed out is kept: the next person must not land where the last one left off.
  const [arrival] = useState(userId ? null : href);
  useEffect(() => useIntendedPath.setState({ path: arrival }), [arrival]);
  return userId ? <SignedInTabs key={userId} /> : <Redirect href="/sign-in" />;
}
