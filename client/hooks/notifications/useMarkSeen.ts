import { notificationRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useReportSeen } from '@/hooks/useReportSeen';
import { api } from '@/services/api';

const markRead = (ids: string[]) => api(notificationRoutes.markRead, { body: { ids } });

/** The target of a reply in a hub is its post, and only the link names the reply. */
const subjectOf = ({ targetId, link }: { targetId: string; link: string }) =>
  /\?replyId=(.+)/.exec(link)?.[1] ?? targetId;

/** Marks the notifications about these records read, so that they are not e-mailed. Pass only what is on screen. */
export function useMarkSeen(recordIds: string[]): void {
  const unread = useApiQuery(notificationRoutes.unread, {}, { keep: true }).data?.items ?? [];
  useReportSeen(
    unread.filter((notification) => recordIds.includes(subjectOf(notification))).map(({ id }) => id),
    markRead,
  );
}
