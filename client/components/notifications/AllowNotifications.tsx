import { useQuery } from '@tanstack/react-query';
import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { tray } from '@/services/push/tray';
import { toast } from '@/services/toast';

/** Asks for the system's permission. Once that is given, it draws nothing. */
export function AllowNotifications({ className }: { className?: string }) {
  const permission = useQuery({ queryKey: ['trayPermission'], queryFn: tray.isAllowed, staleTime: 0 });
  const allow = useAction(async () => {
    if (!(await tray.askPermission()))
      toast.problem('Notifications are blocked. Allow them in your browser’s or phone’s settings.');
    await permission.refetch();
  });
  if (permission.data !== false) return null;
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
