import * as z from 'zod';
import { emailSchema, idParams, idSchema, textSchema } from '../common';
import { importPreviewSchema, importReportSchema, staffListQuery } from './import';
import { defineRoutes } from '../route';

export * from './identifiers';
export * from './import';

export const ROLES = ['announcer', 'publisher', 'moderator', 'helpdesk', 'directoryAdmin'] as const;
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
  email: z.string().nullable(),
  username: z.string().nullable(),
  title: z.string(),
  department: z.string(),
  siteId: idSchema.nullable(),
  siteName: z.string().nullable(),
  managerId: idSchema.nullable(),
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

/** The result of an admin's action on many people. */
export const bulkOutcomeSchema = z.object({
  changed: z.number(),
  skipped: z.array(z.object({ name: z.string(), message: z.string() })),
});
export type BulkOutcome = z.output<typeof bulkOutcomeSchema>;

declare module '../events' {
  interface ServerEvents {
    /** The receiver's own profile or roles have changed. */
    'me:update': User;
  }
}

/** With `contacts`, an external user finds only their sponsor and the people with whom they share a group or a chat. */
export const directorySettingsSchema = z.object({ externalsSee: z.enum(['everyone', 'contacts']).default('everyone') });
export type DirectorySettings = z.output<typeof directorySettingsSchema>;

export const directoryRoutes = defineRoutes({
  search: {
    method: 'GET',
    path: '/directory',
    summary: 'Finds active people by the start of any part of their name, or by address; without q, lists everyone',
    query: z.object({
      q: textSchema(0, 100).default(''),
      department: profileFields.shape.department,
      siteId: idSchema.optional(),
      managerId: idSchema.optional(),
      /** For directory admins only. */
      withDisabled: z.stringbool().default(false),
      page: z.coerce.number<number>().int().min(1).max(100_000).default(1),
      size: z.coerce.number<number>().int().min(1).max(100).default(DIRECTORY_PAGE_SIZE),
    }),
    response: z.object({ items: z.array(personSchema), total: z.number() }),
  },
  person: {
    method: 'GET',
    path: '/people/:id',
    summary: 'One person',
    params: idParams,
    response: personSchema.extend({ manager: personRefSchema.nullable() }),
  },
  departments: {
    method: 'GET',
    path: '/departments',
    summary: 'Departments with their number of active people',
    response: z.object({ items: z.array(z.object({ name: z.string(), size: z.number() })) }),
  },
  setPhoto: {
    method: 'PUT',
    path: '/people/:id/photo',
    summary: "Makes an upload one's own photo, or anyone's for an admin; null removes it",
    params: idParams,
    body: z.object({ fileId: idSchema.nullable() }),
    response: personSchema,
  },
  settings: {
    method: 'GET',
    path: '/admin/directory-settings',
    summary: 'Whom external users may browse',
    access: ADMINS_ONLY,
    response: directorySettingsSchema,
  },
  setSettings: {
    method: 'PUT',
    path: '/admin/directory-settings',
    summary: 'Sets whom external users may browse',
    access: ADMINS_ONLY,
    body: directorySettingsSchema,
    response: directorySettingsSchema,
  },
  previewImport: {
    method: 'POST',
    path: '/admin/imports/preview',
    summary: 'Shows how a staff list is read and what it would change, line by line',
    access: ADMINS_ONLY,
    upload: true,
    query: staffListQuery,
    response: importPreviewSchema,
  },
  importStaff: {
    method: 'POST',
    path: '/admin/imports',
    tokenScope: 'staffImport',
    summary: 'Loads a staff list',
    access: ADMINS_ONLY,
    upload: true,
    query: staffListQuery.extend({
      dryRun: z.stringbool().default(false),
      /** With `wholeList`: the number of absent staff, as a preview gave it. */
      confirmAbsent: z.coerce.number<number>().int().min(0).optional(),
    }),
    response: importReportSchema,
  },
});
