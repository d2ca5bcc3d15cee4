import { personStream } from '@muster/contract';
import { audiencesOf } from '../notifications';
import { notFound, type UserActor, type Scope } from '../platform';
import type { AnnouncementRow } from './tables';

export const visibleAnnouncements = ({ db }: Scope, actor: UserActor) =>
  db
    .selectFrom('announcements')
    .selectAll()
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('announcementReaders')
          .select('stream')
          .whereRef('announcementId', '=', 'announcements.id')
          .where('stream', 'in', [personStream(actor.id), ...audiencesOf(actor)]),
      ),
    );

export async function accessAnnouncement(scope: Scope, actor: UserActor, id: string): Promise<AnnouncementRow> {
  const announcement = await visibleAnnouncements(scope, actor).where('id', '=', id).executeTakeFirst();
  if (!announcement) throw notFound('announcement');
  return announcement;
}
