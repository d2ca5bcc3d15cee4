import type { MemberRole } from '@muster/contract';
import type { Generated } from 'kysely';
import type { Flag } from '../platform';

/** A direct chat is stored as a group of two whose members never change. */
export interface GroupRow {
  id: string;
  kind: 'direct' | 'group';
  name: string | null;
  /** For a direct chat, its two people's ids in order. Being unique, it keeps each pair to one chat. */
  pair: string | null;
  createdBy: string;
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
}

/** A group with one member's membership. */
export type JoinedGroup = GroupRow & Pick<MembershipRow, 'userId' | 'role' | 'joinedAt'> & { muted: Flag };

declare module '../platform/database/store' {
  interface Tables {
    conversations: GroupRow;
    memberships: MembershipRow;
  }
}
