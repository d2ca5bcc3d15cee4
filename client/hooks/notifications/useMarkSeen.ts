import { notificationRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useReportSeen } from '@/hooks/useReportSeen';
import { api } from '@/services/api';

const markRead = (ids: string[]) => api(notificationRoutes.markRead, { body: { ids } });

/** Marks the notifications about these records read, so that they are not e-mailed. Pass only what is on screen. */
export function useMarkSeen(targetIds: string[]): void {
  const unread = useApiQuery(notificationRoutes.unread, {}, { keep: true }).data?.items ?? [];
  useReportSeen(
    unread.filter(({ targetId }) => targetIds.includes(targetId)).map(({ id }) => id),
    markRead,
  );
}
