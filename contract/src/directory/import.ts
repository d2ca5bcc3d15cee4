import { z } from 'zod';
import { idSchema } from '../common';
import { columnsParameter, lineProblemSchema, sheetLayoutSchema } from '../files/sheets';

/** What a staff list can hold, with the label of each on screen. */
export const STAFF_FIELDS = {
  email: 'E-mail',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  title: 'Job title',
  department: 'Department',
  employeeId: 'Employee ID',
  status: 'Status',
  suspended: 'Suspended',
  external: 'External',
} as const;
export type StaffField = keyof typeof STAFF_FIELDS;

/** How many lines of each kind a preview spells out. */
export const PREVIEWED_LINES = 100;

export const staffListQuery = z.object({
  columns: columnsParameter,
  /** Staff who are absent from the file are disabled. */
  wholeList: z.stringbool().default(false),
});

export const importReportSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(lineProblemSchema),
  /** Only for a whole list: how many staff are disabled for being absent from it. */
  absent: z.number().optional(),
});
export type ImportReport = z.output<typeof importReportSchema>;

const namedSchema = z.object({ name: z.string(), email: z.string() });
const previewedLineSchema = namedSchema.extend({ line: z.number().nullable(), notes: z.array(z.string()) });

/** A line whose address belongs to an account that may be someone else's. It is among the problems too. */
const addressReviewSchema = namedSchema.extend({
  line: z.number(),
  employeeId: z.string().nullable(),
  holder: namedSchema.extend({ id: idSchema, employeeId: z.string().nullable(), isActive: z.boolean() }),
});
export type AddressReview = z.output<typeof addressReviewSchema>;

export const importPreviewSchema = importReportSchema.extend({
  layout: sheetLayoutSchema,
  /** People whom the file's own status column disables. They count as updated. */
  disabledByStatus: z.number(),
  lines: z.record(z.enum(['created', 'updated', 'unchanged', 'absent']), z.array(previewedLineSchema)),
  reviews: z.array(addressReviewSchema),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

declare module '../events' {
  interface ServerEvents {
    /** Sent to the sign-in that started an import, while it loads. */
    'import:progress': { done: number; total: number };
  }
}
