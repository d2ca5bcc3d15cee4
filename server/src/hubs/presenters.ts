import type { Hub, Post, PostReply } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { inBatches, isoTime, optionalIsoTime, type UserActor, type Scope } from '../platform';
import { followedHubIds, postPermissions } from './access';
import type { HubRow, PostReplyRow, PostRow } from './tables';

const loadAuthors = (scope: Scope, rows: { authorId: string }[]) =>
  loadPersonRefs(
    scope,
    rows.map((row) => row.authorId),
  );

export async function presentHubs(scope: Scope, actor: UserActor, rows: HubRow[]): Promise<Hub[]> {
  const ids = rows.map((row) => row.id);
  const follows = await inBatches(ids, (batch) => followedHubIds(scope, actor).where('hubId', 'in', batch).execute());
  const followed = new Set(follows.map(({ hubId }) => hubId));
  return rows.map(({ sortName, creatorId, ...hub }) => ({
    ...hub,
    moderatorIds: [creatorId],
    following: followed.has(hub.id),
  }));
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
      can: postPermissions(row, actor),
    };
  });
}

export async function presentReplies(scope: Scope, actor: UserActor, rows: PostReplyRow[]): Promise<PostReply[]> {
  const author = await loadAuthors(scope, rows);
  return rows.map(({ removed, ...row }) => ({
    ...row,
    author: author(row.authorId),
    createdAt: isoTime(row.createdAt),
    can: { remove: postPermissions(row, actor).remove },
  }));
}

export const presentHub = async (scope: Scope, actor: UserActor, row: HubRow) =>
  (await presentHubs(scope, actor, [row]))[0]!;

export const presentPost = async (scope: Scope, actor: UserActor, row: PostRow) =>
  (await presentPosts(scope, actor, [row]))[0]!;
