import { announcementRoutes, audienceStream } from '@muster/contract';
import type { Announcement } from '@muster/contract';
import { editItems, forget } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';

export function storeAnnouncement(announcement: Announcement): void {
  editItems(announcementRoutes.list, {}, (items) =>
    [announcement, ...items.filter(({ id }) => id !== announcement.id)].sort((a, b) =>
      b.publishedAt.localeCompare(a.publishedAt),
    ),
  );
}

onServerEvent('announcement:new', storeAnnouncement);

onServerEvent('stream:lost', ({ stream }) => {
  if (!stream.startsWith(audienceStream())) return;
  forget(announcementRoutes.list);
  forget(announcementRoutes.get);
});
