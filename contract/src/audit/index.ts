import * as z from 'zod';
import { idSchema, instantSchema, pageOf, pageQuery } from '../common';
import { ADMINS_ONLY, personRefSchema } from '../directory';
import { defineRoutes } from '../route';

const partySchema = personRefSchema.omit({ photoUrl: true }).nullable();
const auditEventSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  action: z.string(),
  actor: partySchema,
  /** The name of the API token that did it, in which case `actor` is null. */
  tokenName: z.string().nullable(),
  subject: partySchema,
  details: z.record(z.string(), z.unknown()),
});
export type AuditEvent = z.output<typeof auditEventSchema>;

const auditFilterSchema = z.object({
  /** A whole action such as `signIn.failed`, or its first part. */
  action: z
    .string()
    .regex(/^[\w.]{1,60}$/)
    .optional(),
  /** Done by or to this person. */
  personId: idSchema.optional(),
  from: instantSchema.optional(),
  before: instantSchema.optional(),
});
export type AuditFilter = z.output<typeof auditFilterSchema>;

export const auditRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/audit',
    summary: 'The audit log, newest first',
    access: ADMINS_ONLY,
    query: pageQuery.extend(auditFilterSchema.shape),
    response: pageOf(auditEventSchema),
  },
  export: {
    method: 'GET',
    path: '/admin/audit/export.csv',
    summary: 'The same as CSV',
    access: ADMINS_ONLY,
    query: auditFilterSchema,
  },
});
