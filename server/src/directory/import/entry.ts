import { emailSchema, employeeIdSchema, messagesByField, profileFields, STAFF_FIELDS } from '@muster/contract';
import { textSchema, usernameSchema } from '@muster/contract';
import { z } from 'zod';
import type { ActorRef } from '../../platform';
import type { PersonChanges } from '../actions';
import type { UserRow } from '../tables';

const fieldsSchema = z
  .object({
    ...profileFields.shape,
    email: emailSchema,
    employeeId: employeeIdSchema,
    username: usernameSchema,
    site: textSchema(1, 120),
    region: textSchema(1, 120),
    timeZone: textSchema(1, 120),
    /** An employee ID, address, username, distinguished name or name. Empty means that they have none. */
    manager: textSchema(0, 2000),
    dn: textSchema(1, 2000),
  })
  .partial();
type StaffFields = z.output<typeof fieldsSchema>;

/** A person as an outside list has them, already valid. A field left undefined stays as it is. */
export interface StaffEntry extends StaffFields {
  /** The account, where the caller knows it by a stable id of its own. */
  userId?: string;
  status?: UserRow['status'];
  /** Their last day as `YYYY-MM-DD`, or the moment at which they leave, or null for none. */
  leaves?: string | number | null;
  /** These two count only for a new account. */
  isExternal?: boolean;
  signInMethod?: UserRow['signInMethod'];
  /** What was passed over while it was read. */
  notes?: string[];
}

export interface StaffSource {
  source: 'import' | 'sync' | 'scim';
  /** An admin who asks for it is never disabled by it. */
  actor: ActorRef;
}

export interface AcceptedOutcome {
  kind: 'created' | 'updated' | 'unchanged';
  id: string;
  entry: StaffEntry;
  /** Absent for a new person. */
  before?: UserRow;
  fields: PersonChanges;
  /** The name of the site that they are put at, if that changes. It may not exist yet. */
  site?: string;
  /** The name of `fields.managerId`. */
  managerName?: string;
  notes: string[];
}
export type RejectedOutcome =
  /** `isIncomplete` if the entry lacks something, rather than clashing with another person. */
  | { kind: 'problem'; message: string; isIncomplete?: boolean }
  | { kind: 'review'; message: string; candidates: UserRow[] };
export type StaffOutcome = AcceptedOutcome | RejectedOutcome;

export const isAccepted = (outcome: StaffOutcome): outcome is AcceptedOutcome => !('message' in outcome);
export const isLeaving = ({ before, fields }: AcceptedOutcome) => !!before && fields.status === 'disabled';
export const isMoving = (outcome: AcceptedOutcome) =>
  !!outcome.site && !!outcome.before?.siteId && (outcome.fields.status ?? outcome.before.status) === 'active';

export const quoted = (text: string) => `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;

const oneLine = (text: string) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Empty text clears these. For the others it counts as not given. */
const CLEARABLE = ['name', 'title', 'department', 'manager'];

/** Another system's text as the fields of an entry, or a sentence that says what is wrong with it. */
export function parseStaffFields(given: StaffFields): StaffFields | string {
  const written: Record<string, string | undefined> = {};
  for (const field of Object.keys(fieldsSchema.shape) as (keyof StaffFields)[]) {
    const text = given[field] && oneLine(given[field]);
    written[field] = CLEARABLE.includes(field) ? text : text || undefined;
  }
  const { data, error } = fieldsSchema.safeParse(written);
  if (data) return data;
  const faults = Object.entries(messagesByField(error)) as [keyof StaffFields, string][];
  return faults
    .reverse()
    .map(
      ([field, fault]) =>
        `${STAFF_FIELDS[field]} ${written[field] ? `${quoted(written[field])}: ${fault}` : 'is empty'}.`,
    )
    .join(' ');
}

/** Outlook copies an address as `Ana <ana@example.com>`, Exchange as `SMTP:ana@…`, and Word curls its apostrophe. */
export const addressIn = (cell: string) =>
  (/<([^<>]*)>$/.exec(cell)?.[1] ?? cell)
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/^(mailto|smtp):|[.;]$/gi, '');
