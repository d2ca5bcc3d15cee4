import { announcementRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { cachedItems } from '@/services/offline/cache';

export function useAnnouncement(id: string) {
  // An announcement never changes, so the feed's copy serves, offline too.
  const inFeed = cachedItems(announcementRoutes.list).find((announcement) => announcement.id === id);
  const query = useApiQuery(announcementRoutes.get, { params: { id } }, { keep: true, enabled: !inFeed });
  return { ...query, data: inFeed ?? query.data };
}
