import * as z from 'zod';
import { baseSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { ADMINS_ONLY, personSchema } from '../directory';
import { defineRoutes } from '../route';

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
  /** In a site's group without being one of its staff. */
  isGuest: z.boolean(),
  joinedAt: instantSchema,
});
export type Member = z.output<typeof memberSchema>;

const groupNameSchema = textSchema(1, 80);

/** All that a directory admin sees of a group. */
const groupSummarySchema = z.object({ id: idSchema, name: z.string(), archived: z.boolean(), activeAt: instantSchema });
export type GroupSummary = z.output<typeof groupSummarySchema>;

export interface MemberCount {
  /** The group's. */
  id: string;
  memberCount: number;
}

declare module '../events' {
  interface ServerEvents {
    /** A group's members or their roles have changed. */
    'members:update': MemberCount;
  }
}

export const memberIdsSchema = z.array(idSchema).max(MAX_GROUP_SIZE, 'A group can have up to 5,000 members');
const memberParams = idParams.extend({ userId: idSchema });

export const groupRoutes = defineRoutes({
  members: {
    method: 'GET',
    path: '/conversations/:id/members',
    summary: 'Members, longest-standing first',
    params: idParams,
    query: pageQuery.extend({ q: textSchema(0, 100).default('') }),
    response: pageOf(memberSchema),
  },
  addMembers: {
    method: 'POST',
    path: '/conversations/:id/members',
    summary: 'Adds people by id, department or address',
    params: idParams,
    body: z.object({
      userIds: memberIdsSchema.default([]),
      departments: z.array(textSchema(1, 120)).max(100).default([]),
      emails: z.array(textSchema(1, 254).toLowerCase()).max(MAX_GROUP_SIZE).default([]),
    }),
    response: z.object({ added: z.number(), unknownEmails: z.array(z.string()) }),
  },
  setRole: {
    method: 'PATCH',
    path: '/conversations/:id/members/:userId',
    summary: 'Makes a member an admin, or an admin a member',
    params: memberParams,
    body: z.object({ role: memberRoleSchema }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/conversations/:id/members/:userId',
    summary: 'Removes a member, or leaves',
    params: memberParams,
  },
  edit: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Renames, archives or restores a group, for its admins',
    params: idParams,
    body: z.object({ name: groupNameSchema.optional(), archived: z.boolean().optional(), base: baseSchema }),
  },
  withoutAdmin: {
    method: 'GET',
    path: '/admin/groups',
    summary: 'Groups that have no active admin, archived ones last',
    access: ADMINS_ONLY,
    query: pageQuery,
    response: pageOf(groupSummarySchema),
  },
  archiveWithoutAdmin: {
    method: 'PATCH',
    path: '/admin/groups/:id',
    summary: 'Archives or restores a group that has no active admin',
    access: ADMINS_ONLY,
    params: idParams,
    body: z.object({ archived: z.boolean() }),
  },
});
