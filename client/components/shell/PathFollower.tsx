import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useUnreadChatCount } from '@/hooks/chat/useUnreadChatCount';
import { usePath } from '@/stores/path';
import { joinDetails } from '@/utils/text';
import { useDestinations } from './destinations';

const PRODUCT = 'Muster';

/** Copies the router's path to its store, and names the browser's tab after it and the unread chats. */
export function PathFollower() {
  const path = usePathname();
  useLayoutEffect(() => usePath.setState({ path }), [path]);

  // `withAnchor` leaves this behind in the address, which people copy.
  const { initial } = useGlobalSearchParams();
  useEffect(() => {
    if (initial !== undefined && Platform.OS === 'web') router.setParams({ initial: undefined });
  }, [initial, path]);

  const unread = useUnreadChatCount();
  const place = useDestinations().find(({ name }) => name === path.split('/')[1])?.label;
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.title = (unread > 0 ? `(${unread}) ` : '') + joinDetails(place, PRODUCT);
    return () => void (document.title = PRODUCT);
  }, [place, unread]);
  return null;
}
