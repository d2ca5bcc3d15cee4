import { DAY, type NewPost } from '@muster/contract';
import { notify, withdrawNotifications } from '../../notifications';
import { conflict, flag, forbidden, invalid, isRetry, newId, notFound, type Tx, type UserActor } from '../../platform';
import { accessHub, accessPost, accessReply, postPermissions } from '../access';
import type { PostReplyRow, PostRow } from '../tables';

const LONGEST_SURVEY_MS = 100 * 365 * DAY;

async function updatePost(tx: Tx, post: PostRow, changes: Partial<PostRow>): Promise<PostRow> {
  await tx.db.updateTable('posts').set(changes).where('id', '=', post.id).execute();
  return { ...post, ...changes };
}

function closingTime(tx: Tx, closesAt: string): number {
  const time = Date.parse(closesAt);
  if (time <= tx.now()) throw invalid('Choose a closing date that has not passed.', 'closesAt');
  if (time > tx.now() + LONGEST_SURVEY_MS) throw invalid('Choose a closing date within 100 years.', 'closesAt');
  return time;
}

export async function createPost(tx: Tx, actor: UserActor, hubId: string, input: NewPost): Promise<PostRow> {
  const { id = newId(), type, body, options, closesAt } = input;
  await accessHub(tx, hubId);
  const existing = await tx.db.selectFrom('posts').select('authorId').where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, existing?.authorId)) return accessPost(tx, id);
  const post: PostRow = {
    id,
    hubId,
    authorId: actor.id,
    type,
    body,
    options: options ? JSON.stringify(options) : null,
    tally: options ? JSON.stringify(options.map(() => 0)) : null,
    closesAt: closesAt ? closingTime(tx, closesAt) : null,
    replyCount: 0,
    pinned: 0,
    removed: 0,
    createdAt: tx.now(),
  };
  await tx.db.insertInto('posts').values(post).execute();
  return post;
}

export const setPinned = async (tx: Tx, id: string, pinned: boolean) =>
  updatePost(tx, await accessPost(tx, id), { pinned: flag(pinned) });

export async function removePost(tx: Tx, actor: UserActor, id: string): Promise<void> {
  const post = await accessPost(tx, id);
  if (!postPermissions(post, actor).remove) throw forbidden('Only a moderator or its author can remove a post.');
  await updatePost(tx, post, { removed: 1, body: '', options: null, tally: null });
  await tx.db.deleteFrom('postReplies').where('postId', '=', id).execute();
  await tx.db.deleteFrom('votes').where('postId', '=', id).execute();
  await withdrawNotifications(tx, { targetId: id });
}

export async function castVote(tx: Tx, actor: UserActor, postId: string, optionIndex: number): Promise<PostRow> {
  const post = await accessPost(tx, postId);
  if (post.tally === null) throw invalid('This post is not a survey.');
  const tally: number[] = JSON.parse(post.tally);
  if (optionIndex >= tally.length) throw invalid('This survey has no such option.', 'optionIndex');
  if (post.closesAt !== null && tx.now() >= post.closesAt) throw conflict('This survey has closed.', 'surveyClosed');
  const voter = { postId, userId: actor.id };
  const earlier = await tx.db
    .deleteFrom('votes')
    .where((vote) => vote.and(voter))
    .returning('optionIndex')
    .executeTakeFirst();
  await tx.db
    .insertInto('votes')
    .values({ ...voter, optionIndex })
    .execute();
  if (earlier) tally[earlier.optionIndex]!--;
  tally[optionIndex]!++;
  return updatePost(tx, post, { tally: JSON.stringify(tally) });
}

export async function replyToPost(
  tx: Tx,
  actor: UserActor,
  postId: string,
  { id = newId(), body }: { id?: string; body: string },
): Promise<PostReplyRow> {
  const post = await accessPost(tx, postId);
  const existing = await tx.db.selectFrom('postReplies').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing && isRetry(actor, existing.authorId)) {
    if (existing.removed) throw notFound('reply');
    return existing;
  }
  const reply: PostReplyRow = { id, postId, authorId: actor.id, body, removed: 0, createdAt: tx.now() };
  await tx.db.insertInto('postReplies').values(reply).execute();
  await updatePost(tx, post, { replyCount: post.replyCount + 1 });
  await notify(tx, [post.authorId], {
    kind: 'reply',
    actor,
    targetType: 'post',
    targetId: postId,
    containerId: id,
    title: `${actor.name} replied to your ${post.type === 'content' ? 'post' : post.type}`,
    body,
    link: `/hubs/${post.hubId}/posts/${postId}?replyId=${id}`,
  });
  return reply;
}

export async function removeReply(tx: Tx, actor: UserActor, id: string): Promise<void> {
  const { reply, post } = await accessReply(tx, id);
  if (!postPermissions(reply, actor).remove) throw forbidden('Only a moderator or its author can remove a reply.');
  if (reply.removed) return;
  await tx.db.updateTable('postReplies').set({ removed: 1, body: '' }).where('id', '=', id).execute();
  await updatePost(tx, post, { replyCount: post.replyCount - 1 });
  await withdrawNotifications(tx, { containerId: id, userIds: [post.authorId] });
}
