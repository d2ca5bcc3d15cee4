import type { Member } from '@muster/contract';
import { presentPerson, type UserRow } from '../directory';
import { isoTime } from '../platform';
import type { MembershipRow } from './tables';

export const presentMember = (row: UserRow & Omit<MembershipRow, 'muted'>): Member => ({
  conversationId: row.conversationId,
  userId: row.userId,
  person: presentPerson(row),
  role: row.role,
  joinedAt: isoTime(row.joinedAt),
});
