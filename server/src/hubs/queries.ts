import type { PageQuery } from '@muster/contract';
import { fetchPage, type UserActor, type Scope } from '../platform';
import { followedHubIds, visiblePosts } from './access';
import { presentHubs, presentPosts, presentReplies } from './presenters';
import type { HubRow, PostRow } from './tables';

export async function listHubs(scope: Scope, actor: UserActor, query: PageQuery & { filter: 'all' | 'followed' }) {
  const hubs = scope.db
    .selectFrom('hubs')
    .selectAll()
    .$if(query.filter === 'followed', (all) => all.where('id', 'in', followedHubIds(scope, actor)));
  const page = await fetchPage(hubs, { by: { sortName: 'text', id: 'text' } }, query);
  return { ...page, items: await presentHubs(scope, actor, page.items) };
}

export async function listPosts(scope: Scope, actor: UserActor, hub: HubRow, query: PageQuery) {
  const page = await fetchPage(
    visiblePosts(scope).where('hubId', '=', hub.id),
    { by: { pinned: 'number', createdAt: 'number', id: 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: await presentPosts(scope, actor, page.items) };
}

export async function listReplies(scope: Scope, actor: UserActor, post: PostRow, query: PageQuery) {
  const replies = scope.db.selectFrom('postReplies').selectAll().where('postId', '=', post.id).where('removed', '=', 0);
  const page = await fetchPage(replies, { by: { createdAt: 'number', id: 'text' }, direction: 'desc' }, query);
  return { ...page, items: await presentReplies(scope, actor, page.items) };
}
