import type { PageQuery } from '@muster/contract';
import { fetchPage, inBatches, type UserActor, type Scope } from '../platform';
import { visibleAnnouncements } from './access';
import { presentAnnouncements } from './presenters';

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
