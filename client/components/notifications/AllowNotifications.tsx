import { Button } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

/** Asks for the system's permission. Once that is given, it draws nothing. */
export function AllowNotifications({ className }: { className?: string }) {
  const { isAllowed, allow } = useNotificationPermission();
  if (isAllowed !== false) return null;
  return (
    <Button
      variant="secondary"
      icon="notifications-none"
      label="Show notifications on this device"
      className={className}
      onPress={allow.run}
    />
  );
}
