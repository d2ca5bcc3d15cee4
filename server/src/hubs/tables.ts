import type { Post } from '@muster/contract';
import type { Flag } from '../platform';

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
  /** A marker, as for a post. */
  removed: Flag;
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
