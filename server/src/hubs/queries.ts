import type { Hub, PageQuery, Post, PostReply } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { fetchPage, inBatches, isoTime, optionalIsoTime, type UserActor, type Scope } from '../platform';
import { abilitiesOn, standingPosts } from './access';
import type { HubRow, PostReplyRow, PostRow } from './tables';

const followsOf = ({ db }: Scope, actor: UserActor) =>
  db.selectFrom('hubFollows').select('hubId').where('userId', '=', actor.id);

const loadAuthors = (scope: Scope, rows: { authorId: string }[]) =>
  loadPersonRefs(
    scope,
    rows.map((row) => row.authorId),
  );

export async function presentHubs(scope: Scope, actor: UserActor, rows: HubRow[]): Promise<Hub[]> {
  const ids = rows.map((row) => row.id);
  const follows = await inBatches(ids, (batch) => followsOf(scope, actor).where('hubId', 'in', batch).execute());
  const followed = new Set(follows.map(({ hubId }) => hubId));
  return rows.map(({ sortName, creatorId, ...hub }) => ({
    ...hub,
    moderatorIds: [creatorId],
    following: followed.has(hub.id),
  }));
}

export async function listHubs(scope: Scope, actor: UserActor, query: PageQuery & { filter: 'all' | 'followed' }) {
  const hubs = scope.db
    .selectFrom('hubs')
    .selectAll()
    .$if(query.filter === 'followed', (all) => all.where('id', 'in', followsOf(scope, actor)));
  const page = await fetchPage(hubs, { by: { sortName: 'text', id: 'text' } }, query);
  return { ...page, items: await presentHubs(scope, actor, page.items) };
}

export async function presentPosts(scope: Scope, actor: UserActor, rows: PostRow[]): Promise<Post[]> {
  const author = await loadAuthors(scope, rows);
  const surveyIds = rows.filter((row) => row.type === 'survey').map((row) => row.id);
  const votes = await inBatches(surveyIds, (ids) =>
    scope.db.selectFrom('votes').selectAll().where('postId', 'in', ids).where('userId', '=', actor.id).execute(),
  );
  const myVotes = new Map(votes.map((vote) => [vote.postId, vote.optionIndex]));
  return rows.map((row) => {
    const { tally, removed, ...post } = row;
    const counts: number[] = tally ? JSON.parse(tally) : [];
    return {
      ...post,
      author: author(post.authorId),
      options: post.options && JSON.parse(post.options),
      closesAt: optionalIsoTime(post.closesAt),
      results: myVotes.has(post.id) ? counts : null,
      myVote: myVotes.get(post.id) ?? null,
      voteCount: counts.reduce((sum, count) => sum + count, 0),
      pinned: post.pinned === 1,
      createdAt: isoTime(post.createdAt),
      can: abilitiesOn(row, actor),
    };
  });
}

export async function listPosts(scope: Scope, actor: UserActor, hub: HubRow, query: PageQuery) {
  const page = await fetchPage(
    standingPosts(scope).where('hubId', '=', hub.id),
    { by: { pinned: 'number', createdAt: 'number', id: 'text' }, direction: 'desc' },
    query,
  );
  return { ...page, items: await presentPosts(scope, actor, page.items) };
}

export async function presentReplies(scope: Scope, rows: PostReplyRow[]): Promise<PostReply[]> {
  const author = await loadAuthors(scope, rows);
  return rows.map((row) => ({ ...row, author: author(row.authorId), createdAt: isoTime(row.createdAt) }));
}

export async function listReplies(scope: Scope, post: PostRow, query: PageQuery) {
  const replies = scope.db.selectFrom('postReplies').selectAll().where('postId', '=', post.id);
  const page = await fetchPage(replies, { by: { createdAt: 'number', id: 'text' }, direction: 'desc' }, query);
  return { ...page, items: await presentReplies(scope, page.items) };
}
