import { Redirect, Stack, usePathname } from 'expo-router';
import { useIntendedPath } from '@/stores/intendedPath';
import { useSession } from '@/stores/session';
import { useIsSiteDevice } from '@/stores/siteDevice';

export default function BeforeSignIn() {
  const isSignedIn = useSession((state) => state.user !== null);
  const intended = useIntendedPath((state) => state.path);
  // A site device's history is full of other people's addresses.
  const start = useIsSiteDevice() ? '/tasks' : (intended ?? '/chats');
  // A mailed link must work in a browser where someone is signed in.
  const followsMailedLink = usePathname() === '/reset';
  return isSignedIn && !followsMailedLink ? (
    <Redirect href={start} withAnchor />
  ) : (
    <Stack screenOptions={{ headerShown: false }} />
  );
}
