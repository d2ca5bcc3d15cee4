import { personStream, type Announcement, type PageQuery } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { audiencesOf } from '../notifications';
import { fetchPage, inBatches, isoTime, notFound, type UserActor, type Scope } from '../platform';
import type { AnnouncementRow } from './tables';

const readableBy = ({ db }: Scope, actor: UserActor) =>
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

async function presentAnnouncements(scope: Scope, rows: AnnouncementRow[]): Promise<Announcement[]> {
  const person = await loadPersonRefs(
    scope,
    rows.map((row) => row.authorId),
  );
  return rows.map((row) => ({
    ...row,
    author: person(row.authorId),
    audience: JSON.parse(row.audience),
    publishedAt: isoTime(row.publishedAt),
  }));
}

export async function listAnnouncements(scope: Scope, actor: UserActor, query: PageQuery) {
  const page = await fetchPage(
    readableBy(scope, actor),
    { by: { publishedAt: 'number', id: 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: await presentAnnouncements(scope, page.items) };
}

export const loadAnnouncements = async (scope: Scope, actor: UserActor, ids: string[]) =>
  presentAnnouncements(
    scope,
    await inBatches(ids, (batch) => readableBy(scope, actor).where('id', 'in', batch).execute()),
  );

export async function accessAnnouncement(scope: Scope, actor: UserActor, id: string): Promise<Announcement> {
  const [announcement] = await loadAnnouncements(scope, actor, [id]);
  if (!announcement) throw notFound('announcement');
  return announcement;
}
