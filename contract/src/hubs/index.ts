import * as z from 'zod';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { personRefSchema } from '../directory';
import { optionListSchema } from '../forms/fields';
import { defineRoutes } from '../route';

export const MIN_SURVEY_OPTIONS = 2;
export const MAX_SURVEY_OPTIONS = 10;
export const MAX_REPLY_LENGTH = 4000;
const MODERATORS_ONLY = ['moderator'] as const;

const hubSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  moderatorIds: z.array(idSchema),
  followerCount: z.number(),
  following: z.boolean(),
});
export type Hub = z.output<typeof hubSchema>;

const postTypeSchema = z.enum(['question', 'survey', 'content']);

const postSchema = z.object({
  id: idSchema,
  hubId: idSchema,
  authorId: idSchema,
  author: personRefSchema,
  type: postTypeSchema,
  body: z.string(),
  options: z.array(z.string()).nullable(),
  closesAt: instantSchema.nullable(),
  /** A count per option, withheld until the caller has voted. */
  results: z.array(z.number()).nullable(),
  myVote: z.number().nullable(),
  voteCount: z.number(),
  replyCount: z.number(),
  pinned: z.boolean(),
  createdAt: instantSchema,
  can: z.object({ pin: z.boolean(), remove: z.boolean() }),
});
export type Post = z.output<typeof postSchema>;

const postReplySchema = z.object({
  id: idSchema,
  postId: idSchema,
  authorId: idSchema,
  author: personRefSchema,
  body: z.string(),
  createdAt: instantSchema,
  can: z.object({ remove: z.boolean() }),
});
export type PostReply = z.output<typeof postReplySchema>;

const newPostSchema = z
  .object({
    id: idSchema.optional(),
    type: postTypeSchema,
    body: textSchema(1, 10_000),
    options: optionListSchema(MIN_SURVEY_OPTIONS, MAX_SURVEY_OPTIONS).nullish(),
    closesAt: instantSchema.nullish(),
  })
  .refine(({ type, options }) => (type === 'survey') === !!options, {
    path: ['options'],
    message: 'A survey needs options, and no other post takes them',
  })
  .refine(({ type, closesAt }) => type === 'survey' || !closesAt, {
    path: ['closesAt'],
    message: 'Only a survey closes',
  });
export type NewPost = z.output<typeof newPostSchema>;

const onHub = { params: idParams, response: hubSchema };
const onPost = { params: idParams, response: postSchema };

export const hubRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/hubs',
    summary: 'All hubs, or those that the caller follows, by name',
    query: pageQuery.extend({ filter: z.enum(['all', 'followed']).default('all') }),
    response: pageOf(hubSchema),
  },
  get: { method: 'GET', path: '/hubs/:id', summary: 'One hub', ...onHub },
  create: {
    method: 'POST',
    path: '/hubs',
    summary: 'Creates a hub, which its creator then follows',
    access: MODERATORS_ONLY,
    body: z.object({ id: idSchema.optional(), name: textSchema(1, 80), description: textSchema(0, 500).default('') }),
    response: hubSchema,
  },
  follow: { method: 'PUT', path: '/hubs/:id/follow', summary: 'Follows a hub', ...onHub },
  unfollow: { method: 'DELETE', path: '/hubs/:id/follow', summary: 'Stops following a hub', ...onHub },
});

export const postRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/hubs/:id/posts',
    summary: "A hub's posts: pinned ones, then the rest, each newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(postSchema),
  },
  create: { method: 'POST', path: '/hubs/:id/posts', summary: 'Posts in a hub', body: newPostSchema, ...onPost },
  get: { method: 'GET', path: '/posts/:id', summary: 'One post', ...onPost },
  remove: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Removes a post, for a moderator or its author',
    params: idParams,
  },
  pin: { method: 'PUT', path: '/posts/:id/pin', summary: 'Pins a post', access: MODERATORS_ONLY, ...onPost },
  unpin: { method: 'DELETE', path: '/posts/:id/pin', summary: 'Unpins a post', access: MODERATORS_ONLY, ...onPost },
  vote: {
    method: 'PUT',
    path: '/posts/:id/vote',
    summary: "Casts or changes the caller's vote in an open survey",
    body: z.object({ optionIndex: z.int().min(0) }),
    ...onPost,
  },
  replies: {
    method: 'GET',
    path: '/posts/:id/replies',
    summary: "A post's replies, newest first",
    params: idParams,
    query: pageQuery,
    response: pageOf(postReplySchema),
  },
  reply: {
    method: 'POST',
    path: '/posts/:id/replies',
    summary: "Replies to a post, and notifies the post's author",
    params: idParams,
    body: z.object({ id: idSchema.optional(), body: textSchema(1, MAX_REPLY_LENGTH) }),
    response: postReplySchema,
  },
  removeReply: {
    method: 'DELETE',
    path: '/replies/:id',
    summary: 'Removes a reply, for a moderator or its author',
    params: idParams,
  },
});
