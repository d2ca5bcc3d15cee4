import type { GroupSummary, Member } from '@muster/contract';
import { presentPerson, type UserRow } from '../directory';
import { isoTime } from '../platform';
import type { GroupRow, JoinedGroup } from './tables';

export const presentMember = (
  group: GroupRow,
  row: UserRow & Pick<JoinedGroup, 'role' | 'joinedAt' | 'isSiteStaff'>,
): Member => ({
  conversationId: group.id,
  userId: row.id,
  person: presentPerson(row),
  role: row.role,
  isGuest: group.isSite === 1 && !row.isSiteStaff,
  joinedAt: isoTime(row.joinedAt),
});

export const presentGroupSummary = ({ id, name, archived, activeAt }: GroupRow): GroupSummary => ({
  id,
  name: name!,
  archived: archived === 1,
  activeAt: isoTime(activeAt),
});
