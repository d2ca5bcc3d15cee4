import type { MemberRole } from '@muster/contract';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../platform';

/** A direct chat is stored as a group of two whose members never change. */
export interface GroupRow {
  id: string;
  kind: 'direct' | 'group';
  name: string | null;
  /** For a direct chat, its two people's ids in order. Being unique, it keeps each pair to one chat. */
  pair: string | null;
  /** Null for a site's group, which Muster makes. */
  createdBy: string | null;
  /** A site's group has the site's id. */
  isSite: Flag;
  createdAt: number;
  archived: Flag;
  /** Counts active members only. */
  memberCount: number;
  /** Chat writes these two, which sort the chat list. */
  lastMessageId: string | null;
  activeAt: number;
}

export interface MembershipRow {
  conversationId: string;
  userId: string;
  role: MemberRole;
  joinedAt: number;
  muted: Generated<Flag>;
  /** In a site's group because they work there, rather than as a guest. */
  isSiteStaff: Generated<Flag>;
}

/** A group with one member's membership. */
export type JoinedGroup = GroupRow & Omit<Selectable<MembershipRow>, 'conversationId'>;

declare module '../platform/database/store' {
  interface Tables {
    conversations: GroupRow;
    memberships: MembershipRow;
    /** When each person last moved away from each site. */
    siteDepartures: { userId: string; conversationId: string; movedAt: number };
  }
}
