import { useState } from 'react';
import { useMarkSeen } from './useMarkSeen';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotifications } from './useNotifications';

/** The newest unread alert, on a device whose tray cannot show it. An alert must not depend on a permission that many never give. */
export function useUnreadAlert() {
  const { isAllowed } = useNotificationPermission();
  const { items } = useNotifications();
  // Offline, the server learns of these later.
  const [handled, setHandled] = useState<string[]>([]);
  useMarkSeen(handled);
  const alert = items.find(({ kind, read, targetId }) => kind === 'alert' && !read && !handled.includes(targetId));
  if (isAllowed !== false || !alert) return undefined;
  return { ...alert, dismiss: () => setHandled([...handled, alert.targetId]) };
}
