import { DAY, MAX_PAGE_SIZE, type PageQuery } from '@muster/contract';
import { fetchPage, inBatches, type UserActor, type Scope } from '../platform';
import { visibleAnnouncements } from './access';
import { presentAnnouncements } from './presenters';

const UNREAD_FOR_MS = 30 * DAY;

export async function listAnnouncements(scope: Scope, actor: UserActor, query: PageQuery) {
  const page = await fetchPage(
    visibleAnnouncements(scope, actor),
    { by: { publishedAt: 'number', id: 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: await presentAnnouncements(scope, page.items) };
}

export const loadAnnouncements = async (scope: Scope, actor: UserActor, ids: string[]) =>
  presentAnnouncements(
    scope,
    await inBatches(ids, (batch) => visibleAnnouncements(scope, actor).where('id', 'in', batch).execute()),
  );

/** Only recent ones count, and none from before the person's account, so that the badge can reach zero. */
export async function listUnreadIds(scope: Scope, actor: UserActor): Promise<string[]> {
  const { db } = scope;
  const marks = db.selectFrom('announcementReadMarks').select('announcementId').where('userId', '=', actor.id);
  const rows = await visibleAnnouncements(scope, actor)
    .clearSelect()
    .select('id')
    .where('publishedAt', '>', scope.now() - UNREAD_FOR_MS)
    .where('publishedAt', '>=', db.selectFrom('users').select('createdAt').where('users.id', '=', actor.id))
    .where('authorId', '!=', actor.id)
    .where('id', 'not in', marks)
    .orderBy('publishedAt', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return rows.map(({ id }) => id);
}
