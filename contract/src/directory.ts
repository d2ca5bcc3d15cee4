import { z } from 'zod';
import { emailSchema, idParams, idSchema, textSchema } from './common';
import { defineRoutes } from './route';

export const ROLES = ['announcer', 'moderator', 'helpdesk', 'directoryAdmin'] as const;
export type Role = (typeof ROLES)[number];
export const ADMINS_ONLY = ['directoryAdmin'] as const;

export const MIN_SEARCH_LENGTH = 2;
export const DIRECTORY_PAGE_SIZE = 30;

/** Enough of a person to draw their name and avatar inside another record. */
export const personRefSchema = z.object({
  id: idSchema,
  name: z.string(),
  photoUrl: z.string().nullable(),
  isExternal: z.boolean(),
});
export type PersonRef = z.output<typeof personRefSchema>;

export const personSchema = personRefSchema.extend({
  email: z.string(),
  title: z.string(),
  department: z.string(),
  status: z.enum(['active', 'disabled']),
});
export type Person = z.output<typeof personSchema>;

export const userSchema = personSchema.extend({ authUid: z.string(), roles: z.array(z.enum(ROLES)) });
export type User = z.output<typeof userSchema>;

export const profileFields = z.object({
  email: emailSchema,
  name: textSchema(1, 120),
  title: textSchema(0, 160).optional(),
  department: textSchema(0, 120).optional(),
});

export const importReportSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(z.object({ line: z.number(), message: z.string() })),
});
export type ImportReport = z.output<typeof importReportSchema>;

export const directoryRoutes = defineRoutes({
  search: {
    method: 'GET',
    path: '/directory',
    summary: 'Finds active people by the start of any part of their name; without q, lists everyone',
    query: z.object({
      q: textSchema(0, 100).default(''),
      page: z.coerce.number<number>().int().min(1).max(100_000).default(1),
      size: z.coerce.number<number>().int().min(1).max(100).default(DIRECTORY_PAGE_SIZE),
    }),
    response: z.object({ items: z.array(personSchema), total: z.number() }),
  },
  person: { method: 'GET', path: '/people/:id', summary: 'One person', params: idParams, response: personSchema },
  departments: {
    method: 'GET',
    path: '/departments',
    summary: 'Departments with their number of active people',
    response: z.object({ items: z.array(z.object({ name: z.string(), size: z.number() })) }),
  },
  importStaff: {
    method: 'POST',
    path: '/admin/imports',
    summary: 'Loads a staff list',
    access: ADMINS_ONLY,
    upload: true,
    query: z.object({ dryRun: z.stringbool().default(false) }),
    response: importReportSchema,
  },
});
