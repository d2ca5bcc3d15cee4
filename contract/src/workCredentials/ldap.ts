import * as z from 'zod';
import { idSchema, instantSchema, textSchema, baseSchema } from '../common';
import { ADMINS_ONLY, bulkOutcomeSchema, identityReviewSchema, MAX_REVIEWS, siteChangeSchema } from '../directory';
import { defineRoutes } from '../route';

/** How many people of each kind a preview spells out. It names every leaver. */
export const PREVIEWED_ENTRIES = 200;

const attributeSchema = (min: number) =>
  textSchema(min, 64).regex(/^([a-z][a-z\d-]*)?$/i, 'Enter the name of one attribute');

/** An empty attribute leaves that field to admins and imports. */
const attributesSchema = z.object({
  id: attributeSchema(1),
  email: attributeSchema(1),
  name: attributeSchema(1),
  title: attributeSchema(0),
  department: attributeSchema(0),
  employeeId: attributeSchema(0),
  username: attributeSchema(0).optional(),
  site: attributeSchema(0).optional(),
  region: attributeSchema(0).optional(),
  timeZone: attributeSchema(0).optional(),
  manager: attributeSchema(0).optional(),
  leavingDate: attributeSchema(0).optional(),
});
export type LdapAttributes = z.output<typeof attributesSchema>;

const inetOrgPerson = {
  email: 'mail',
  name: 'cn',
  title: 'title',
  employeeId: 'employeeNumber',
  username: 'uid',
  site: 'l',
  manager: 'manager',
};

export const LDAP_PRESETS = {
  activeDirectory: {
    filter: '(&(objectCategory=person)(objectClass=user)(|(mail=*)(employeeID=*)))',
    attributes: {
      id: 'objectGUID',
      email: 'mail',
      name: 'displayName',
      title: 'title',
      department: 'department',
      employeeId: 'employeeID',
      username: 'sAMAccountName',
      site: 'physicalDeliveryOfficeName',
      manager: 'manager',
    },
  },
  openLdap: {
    filter: '(&(objectClass=inetOrgPerson)(|(mail=*)(employeeNumber=*)))',
    attributes: { ...inetOrgPerson, id: 'entryUUID', department: 'ou' },
  },
  freeIpa: {
    filter: '(&(objectClass=inetOrgPerson)(|(mail=*)(employeeNumber=*)))',
    attributes: { ...inetOrgPerson, id: 'ipaUniqueID', department: 'ou' },
  },
} satisfies Record<string, { filter: string; attributes: LdapAttributes }>;

export const workSettingsSchema = z.object({
  enabled: z.boolean(),
  /** What "Forgot password" tells staff whose password Muster does not keep. */
  passwordHelp: textSchema(0, 300).default(''),
});

const ldapSettingsSchema = workSettingsSchema.extend({
  url: textSchema(1, 300).pipe(
    z
      .url({ protocol: /^ldaps?$/, error: 'Enter an address such as ldaps://dc1.example.com' })
      .regex(/^\w+:\/\/[^/@?#]+\/?$/, 'Enter only the server and its port, such as ldaps://dc1.example.com:636'),
  ),
  caCertificate: textSchema(0, 50_000),
  bindDn: textSchema(1, 1000),
  baseDn: textSchema(1, 1000),
  filter: textSchema(1, 2000),
  attributes: attributesSchema,
  /** Whether an address alone may link an existing account to an entry. */
  trustEmail: z.boolean(),
  /** With `oidc`, the directory supplies the people and its passwords are not accepted. */
  signInMethod: z.enum(['ldap', 'oidc']),
});
export type LdapSettings = z.output<typeof ldapSettingsSchema>;

/** Without `bindPassword` the stored one is kept, unless the server has changed. */
const ldapInputSchema = ldapSettingsSchema.extend({
  bindPassword: z.string().min(1).max(1024).optional(),
  base: baseSchema,
});

/** A test stops at its first failure. */
export const connectionTestSchema = z.object({ passed: z.array(z.string()), failure: z.string().nullable() });
export type ConnectionTest = z.output<typeof connectionTestSchema>;

const syncCountsSchema = z.object({
  found: z.number(),
  joiners: z.number(),
  changes: z.number(),
  leavers: z.number(),
  unchanged: z.number(),
  problems: z.number(),
  /** Those of the changes that go from one site to another. */
  moves: z.number().default(0),
  /** Active in the directory, but disabled here by something that a sync does not undo. */
  stayDisabled: z.number().default(0),
  /** Values that were passed over, such as an unknown manager. */
  notes: z.number().default(0),
});
export type SyncCounts = z.output<typeof syncCountsSchema>;

export const syncRunSchema = z.object({
  at: instantSchema,
  /** `held` changed nothing and waits for an admin. */
  outcome: z.enum(['done', 'held', 'failed']),
  message: z.string().nullable(),
  counts: syncCountsSchema.nullable(),
});
export type SyncRun = z.output<typeof syncRunSchema>;

export const everyHoursSchema = z.literal([0, 1, 6, 24]);

const syncStatusSchema = z.object({
  enabled: z.boolean(),
  /** 0 means on demand only. */
  everyHours: everyHoursSchema,
  /** An admin has previewed and applied a sync with the present settings. */
  canSchedule: z.boolean(),
  last: syncRunSchema.nullable(),
});
export type SyncStatus = z.output<typeof syncStatusSchema>;

const entryIdSchema = z.base64url().min(1).max(400);

const linkSchema = z.object({ entryId: entryIdSchema, userId: idSchema });

const previewedEntrySchema = z.object({
  name: z.string(),
  email: z.string(),
  note: z.string(),
  /** An account that may be this person's, for an admin to judge. */
  review: z
    .object({ entryId: entryIdSchema, userId: idSchema, name: z.string(), holdsAddress: z.boolean() })
    .optional(),
});
export type PreviewedEntry = z.output<typeof previewedEntrySchema>;

const syncPreviewSchema = z.object({
  counts: syncCountsSchema,
  entries: z.record(
    z.enum(['joiners', 'changes', 'moves', 'leavers', 'stayDisabled', 'problems', 'notes']),
    z.array(previewedEntrySchema),
  ),
  sites: z.array(siteChangeSchema),
  reviews: z.array(identityReviewSchema.extend({ entryId: entryIdSchema })),
  /** Why a scheduled sync would stop here. */
  warning: z.string().nullable(),
  /** Applies this preview, while the settings and the leavers stay the same. */
  ticket: z.string(),
});
export type SyncPreview = z.output<typeof syncPreviewSchema>;

const access = ADMINS_ONLY;

export const ldapRoutes = defineRoutes({
  settings: {
    method: 'GET',
    path: '/admin/ldap',
    summary: 'The directory settings, without the password',
    access,
    response: z.object({ settings: ldapSettingsSchema.nullable() }),
  },
  save: {
    method: 'PUT',
    path: '/admin/ldap',
    summary: 'Saves the directory settings',
    access,
    body: ldapInputSchema,
    response: z.object({ settings: ldapSettingsSchema }),
  },
  test: {
    method: 'POST',
    path: '/admin/ldap/test',
    summary: 'Tries directory settings without saving them, and names what is wrong',
    access,
    body: ldapInputSchema,
    response: connectionTestSchema,
  },
  syncStatus: {
    method: 'GET',
    path: '/admin/ldap/sync',
    summary: 'The schedule and the last sync',
    access,
    response: syncStatusSchema,
  },
  preview: {
    method: 'POST',
    path: '/admin/ldap/sync/preview',
    summary: 'Shows what a sync would change',
    access,
    response: syncPreviewSchema,
  },
  sync: {
    method: 'POST',
    path: '/admin/ldap/sync',
    summary: 'Applies a previewed sync; one with a warning needs `confirmed`',
    access,
    body: z.object({ ticket: z.string().max(200), confirmed: z.boolean().default(false) }),
    response: syncRunSchema,
  },
  schedule: {
    method: 'PUT',
    path: '/admin/ldap/sync/schedule',
    summary: 'Sets how often the sync runs by itself',
    access,
    body: z.object({ everyHours: everyHoursSchema }),
    response: syncStatusSchema,
  },
  link: {
    method: 'POST',
    path: '/admin/ldap/links',
    summary: 'Settles a review: this entry and this account are the same person',
    access,
    body: linkSchema,
  },
  linkMany: {
    method: 'POST',
    path: '/admin/ldap/reviews',
    summary: 'Settles many such reviews, and can safely be repeated',
    access,
    body: z.object({ links: z.array(linkSchema).min(1).max(MAX_REVIEWS) }),
    response: bulkOutcomeSchema,
  },
});
