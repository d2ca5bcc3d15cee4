import * as z from 'zod';
import { idSchema } from '../common';
import { columnsParameter, dateOrderSchema, lineProblemSchema, sheetLayoutSchema } from '../files/sheets';

/** What a staff list can hold, with the label of each on screen. */
export const STAFF_FIELDS = {
  email: 'E-mail',
  employeeId: 'Employee ID',
  username: 'Username',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  title: 'Job title',
  department: 'Department',
  site: 'Site',
  region: 'Region',
  timeZone: 'Time zone',
  manager: 'Manager',
  status: 'Status',
  leavingDate: 'Leaving date',
  suspended: 'Suspended',
  external: 'External',
  dn: 'Distinguished name',
} as const;
export type StaffField = keyof typeof STAFF_FIELDS;

/** How many lines of each kind a preview spells out. It names every leaver. */
export const PREVIEWED_LINES = 100;
export const MAX_REVIEWS = 500;
export const MAX_SITES = 5000;
/** A run that nobody watches waits for an admin if it would disable, or move, a larger share of people. */
export const MAX_UNATTENDED_PERCENT = 10;

export const staffListQuery = z.object({
  columns: columnsParameter,
  /** Staff who are absent from the file are disabled. */
  wholeList: z.stringbool().default(false),
  /** Answers the error `ambiguousDates`. */
  dateOrder: dateOrderSchema.optional(),
});

export const importCountsSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** Only for a whole list: how many staff are disabled for being absent from it. */
  absent: z.number().optional(),
  /** How many of those updated are disabled by their status or leaving date, if any are. */
  disabledByStatus: z.number().optional(),
});
export type ImportCounts = z.output<typeof importCountsSchema>;

export const importReportSchema = importCountsSchema.extend({
  problems: z.array(lineProblemSchema),
  /** What was passed over in lines that loaded, such as an unknown manager, if anything was. */
  notes: z.array(lineProblemSchema).optional(),
});
export type ImportReport = z.output<typeof importReportSchema>;

const identitySchema = z.object({ name: z.string(), email: z.string().nullable(), employeeId: z.string().nullable() });
const previewedLineSchema = identitySchema.extend({ line: z.number().nullable(), notes: z.array(z.string()) });
export type PreviewedLine = z.output<typeof previewedLineSchema>;

/** A person on a list, and an account that may be theirs. */
export const identityReviewSchema = identitySchema.extend({
  holder: identitySchema.extend({ id: idSchema, isActive: z.boolean() }),
  /** The account has the listed address. Otherwise the employee ID fits it, and "someone new" is no answer. */
  holdsAddress: z.boolean(),
  /** The list says that this person has left. */
  hasLeft: z.boolean(),
});
export type IdentityReview = z.output<typeof identityReviewSchema>;

export const siteChangeSchema = z.object({ name: z.string(), isNew: z.boolean(), notes: z.array(z.string()) });
export type SiteChange = z.output<typeof siteChangeSchema>;

export const importPreviewSchema = importReportSchema.extend({
  layout: sheetLayoutSchema,
  disabledByStatus: z.number(),
  /** How many of those updated go from one site to another. */
  moved: z.number(),
  lines: z.record(
    z.enum(['created', 'updated', 'unchanged', 'moved', 'disabledByStatus', 'absent']),
    z.array(previewedLineSchema),
  ),
  sites: z.array(siteChangeSchema),
  /** These lines are among the problems too. */
  reviews: z.array(identityReviewSchema.extend({ line: z.number() })),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

declare module '../events' {
  interface ServerEvents {
    /** Sent to the sign-in that started an import, while it loads. */
    'import:progress': { done: number; total: number };
  }
}
