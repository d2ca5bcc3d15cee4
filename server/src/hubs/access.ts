import type { Post } from '@muster/contract';
import { notFound, type UserActor, type Scope } from '../platform';
import type { HubRow, PostReplyRow, PostRow } from './tables';

/** Hubs are open to everyone who is signed in. They are never deleted, so no lock is needed. */
export async function accessHub({ db }: Scope, id: string): Promise<HubRow> {
  const hub = await db.selectFrom('hubs').selectAll().where('id', '=', id).executeTakeFirst();
  if (!hub) throw notFound('hub');
  return hub;
}

export const followedHubIds = ({ db }: Scope, actor: UserActor) =>
  db.selectFrom('hubFollows').select('hubId').where('userId', '=', actor.id);

export const visiblePosts = ({ db }: Scope) => db.selectFrom('posts').selectAll().where('removed', '=', 0);

export async function accessPost(scope: Scope, id: string): Promise<PostRow> {
  await scope.lock(`post:${id}`);
  const post = await visiblePosts(scope).where('id', '=', id).executeTakeFirst();
  if (!post) throw notFound('post');
  return post;
}

/** Takes the lock of the reply's post. A reply that has been removed is found too. */
export async function accessReply(scope: Scope, id: string): Promise<{ reply: PostReplyRow; post: PostRow }> {
  const stored = scope.db.selectFrom('postReplies').selectAll().where('id', '=', id);
  const unlocked = await stored.executeTakeFirst();
  if (!unlocked) throw notFound('reply');
  const post = await accessPost(scope, unlocked.postId);
  return { post, reply: await stored.executeTakeFirstOrThrow() };
}

/** A moderator moderates every hub, so a hub still has one after its creator leaves. */
export function postPermissions(post: { authorId: string }, actor: UserActor): Post['can'] {
  const isModerator = actor.roles.includes('moderator');
  return { pin: isModerator, remove: isModerator || post.authorId === actor.id };
}
