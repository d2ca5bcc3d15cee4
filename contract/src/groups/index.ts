import { z } from 'zod';
import { idSchema, instantSchema } from '../common';
import { personSchema } from '../directory';

export const MAX_GROUP_SIZE = 5000;

/** Carries a group's messages and tasks to its members. */
export const conversationStream = (groupId: string) => `conversation:${groupId}`;

export const memberRoleSchema = z.enum(['member', 'admin']);
export type MemberRole = z.output<typeof memberRoleSchema>;

export const memberSchema = z.object({
  conversationId: idSchema,
  userId: idSchema,
  person: personSchema,
  role: memberRoleSchema,
  joinedAt: instantSchema,
});
export type Member = z.output<typeof memberSchema>;

export const memberIdsSchema = z.array(idSchema).max(MAX_GROUP_SIZE, 'A group can have up to 5,000 members');
