import { announcementRoutes, audienceStream } from '@muster/contract';
import type { Announcement } from '@muster/contract';
import { editAnswer, editItems, forget } from '@/services/offline/cache';
import { onServerEvent } from '@/services/realtime/events';
import { useSession } from '@/stores/session';

export function storeAnnouncement(announcement: Announcement): void {
  editItems(announcementRoutes.list, {}, (items) =>
    [announcement, ...items.filter(({ id }) => id !== announcement.id)].sort((a, b) =>
      b.publishedAt.localeCompare(a.publishedAt),
    ),
  );
}

function setUnread(id: string, isUnread: boolean) {
  editAnswer(announcementRoutes.unread, {}, ({ ids }) => ({
    ids: [...(isUnread ? [id] : []), ...ids.filter((other) => other !== id)],
  }));
}

onServerEvent('announcement:new', (announcement) => {
  storeAnnouncement(announcement);
  if (announcement.authorId !== useSession.getState().user?.id) setUnread(announcement.id, true);
});
onServerEvent('announcement:read', ({ id }) => setUnread(id, false));

onServerEvent('stream:lost', ({ stream }) => {
  if (!stream.startsWith(audienceStream())) return;
  forget(announcementRoutes.list);
  forget(announcementRoutes.get);
  forget(announcementRoutes.unread);
});
