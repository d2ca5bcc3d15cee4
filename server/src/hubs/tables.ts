import type { Post } from '@muster/contract';
import { createIndex, createTable, type Flag, type Migrations } from '../platform';

export interface HubRow {
  id: string;
  name: string;
  sortName: string;
  description: string;
  creatorId: string;
  followerCount: number;
}

export interface PostRow {
  id: string;
  hubId: string;
  authorId: string;
  type: Post['type'];
  body: string;
  /** For a survey, JSON lists: its options, and the votes for each. */
  options: string | null;
  tally: string | null;
  closesAt: number | null;
  replyCount: number;
  pinned: Flag;
  /** A removed post stays as an empty marker, so that a late retry cannot bring it back. */
  removed: Flag;
  createdAt: number;
}

export interface PostReplyRow {
  id: string;
  postId: string;
  authorId: string;
  body: string;
  createdAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    hubs: HubRow;
    hubFollows: { userId: string; hubId: string };
    posts: PostRow;
    postReplies: PostReplyRow;
    votes: { postId: string; userId: string; optionIndex: number };
  }
}

export const migrations: Migrations = {
  async 'hubs/1'(db) {
    await createTable(db, 'hubs', {
      id: 'ctext not null',
      name: 'ctext not null',
      sortName: 'ctext not null',
      description: 'ctext not null',
      creatorId: 'ctext not null',
      followerCount: 'integer not null',
    });
    await createIndex(db, 'hubs', ['sortName', 'id']);
    const hubId = 'ctext not null references hubs (id)';
    await createTable(db, 'hubFollows', { userId: 'ctext not null', hubId }, ['userId', 'hubId']);
    await createTable(db, 'posts', {
      id: 'ctext not null',
      hubId,
      authorId: 'ctext not null',
      type: 'ctext not null',
      body: 'ctext not null',
      options: 'ctext',
      tally: 'ctext',
      closesAt: 'bigint',
      replyCount: 'integer not null',
      pinned: 'integer not null',
      removed: 'integer not null',
      createdAt: 'bigint not null',
    });
    await createIndex(db, 'posts', ['hubId', 'removed', 'pinned', 'createdAt', 'id']);
    const postId = 'ctext not null references posts (id)';
    await createTable(db, 'postReplies', {
      id: 'ctext not null',
      postId,
      authorId: 'ctext not null',
      body: 'ctext not null',
      createdAt: 'bigint not null',
    });
    await createIndex(db, 'postReplies', ['postId', 'createdAt', 'id']);
    await createTable(db, 'votes', { postId, userId: 'ctext not null', optionIndex: 'integer not null' }, [
      'postId',
      'userId',
    ]);
  },
};
