import { Redirect, Stack } from 'expo-router';
import { useIntendedPath } from '@/stores/intendedPath';
import { useSession } from '@/stores/session';

export default function BeforeSignIn() {
  const isSignedIn = useSession((state) => state.user !== null);
  const intended = useIntendedPath((state) => state.path);
  return isSignedIn ? (
    <Redirect href={intended ?? '/chats'} withAnchor />
  ) : (
    <Stack screenOptions={{ headerShown: false }} />
  );
}
