import { useQuery } from '@tanstack/react-query';
import { useAction } from '@/hooks/useAction';
import { tray } from '@/services/push/tray';
import { toast } from '@/services/toast';

export function useNotificationPermission() {
  const permission = useQuery({ queryKey: ['trayPermission'], queryFn: tray.isAllowed, staleTime: 0 });
  const allow = useAction(async () => {
    if (!(await tray.askPermission()))
      toast.problem('Notifications are blocked. Allow them in your browser’s or phone’s settings.');
    await permission.refetch();
  });
  return { isAllowed: permission.data, allow };
}
