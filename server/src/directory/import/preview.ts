import { MAX_REVIEWS, PREVIEWED_LINES, STAFF_FIELDS } from '@muster/contract';
import type { IdentityReview, ImportPreview, PreviewedLine } from '@muster/contract';
import { DateTime } from 'luxon';
import type { UserRow } from '../tables';
import { isAccepted, isLeaving, isMoving, type AcceptedOutcome, type StaffEntry } from './entry';
import type { StaffPlan } from './plan';
import type { StaffFile } from './staffFile';

const SHOWN_FIELDS = ['name', 'email', 'username', 'title', 'department', 'employeeId'] as const;
const DISABLERS = { admin: 'an admin', import: 'an import', sync: 'a sync', scim: 'SCIM', expiry: 'their end date' };

function describeLeaving({ entry: { leaves }, fields }: AcceptedOutcome) {
  if (fields.leavesAt === undefined) return undefined;
  const day = typeof leaves === 'number' ? DateTime.fromMillis(leaves, { zone: 'UTC' }).toISODate() : leaves;
  return `Leaving date: ${day ?? 'none'}`;
}

function describeStatus({ entry, before, fields }: AcceptedOutcome) {
  if (fields.status) return fields.status === 'active' ? 'Enabled again' : 'Disabled';
  if (!before || !entry.status || entry.status === before.status) return undefined;
  if (before.status === 'active') return 'Stays active, as an admin';
  if (before.leavesAt && before.disabledBy === before.leavingSource) return 'Stays disabled, since they have left';
  return `Stays disabled, since ${DISABLERS[before.disabledBy!]} disabled them`;
}

/** What an entry does to its account, in a few phrases. */
export function describeOutcome(outcome: AcceptedOutcome): string[] {
  const { entry, before, fields, site, managerName } = outcome;
  const profile = before
    ? SHOWN_FIELDS.filter((field) => fields[field] !== undefined && fields[field] !== before[field]).map(
        (field) => `${STAFF_FIELDS[field]}: ${before[field] || 'none'} → ${fields[field] || 'none'}`,
      )
    : [entry.title, entry.department, entry.isExternal && 'External'];
  return [
    ...profile,
    site && (before ? `Site: ${before.siteName ?? 'none'} → ${site}` : site),
    fields.managerId !== undefined && `Reports to ${managerName ?? 'nobody'}`,
    describeLeaving(outcome),
    describeStatus(outcome),
  ].filter((phrase): phrase is string => !!phrase);
}

const identityOf = (entry: StaffEntry, storedName = '') => ({
  name: entry.name ?? storedName,
  email: entry.email ?? null,
  employeeId: entry.employeeId ?? null,
});

/** One for each account that may be this entry's. */
export const presentReviews = (entry: StaffEntry, candidates: UserRow[]): IdentityReview[] =>
  candidates.map(({ id, name, email, employeeId, status }) => ({
    ...identityOf(entry, name),
    holder: { id, name, email, employeeId, isActive: status === 'active' },
    holdsAddress: candidates.length === 1 && email === entry.email,
    hasLeft: entry.status === 'disabled',
  }));

/** The first lines of each kind, and every leaver, with what would happen to them. */
export function presentPreview(file: StaffFile, plan: StaffPlan) {
  const absent = plan.absent.map(({ name, email, employeeId }) => ({ line: null, name, email, employeeId, notes: [] }));
  const lines: ImportPreview['lines'] = {
    created: [],
    updated: [],
    unchanged: [],
    moved: [],
    disabledByStatus: [],
    absent,
  };
  const reviews: ImportPreview['reviews'] = [];
  plan.outcomes.forEach((outcome, at) => {
    const [entry, line] = [file.entries[at]!, file.lines[at]!];
    if (outcome.kind === 'review' && reviews.length + outcome.candidates.length <= MAX_REVIEWS) {
      reviews.push(...presentReviews(entry, outcome.candidates).map((review) => ({ line, ...review })));
    }
    if (!isAccepted(outcome)) return;
    const previewed = (): PreviewedLine => ({
      line,
      ...identityOf(entry, outcome.before?.name),
      notes: describeOutcome(outcome),
    });
    if (isLeaving(outcome)) lines.disabledByStatus.push(previewed());
    else if (lines[outcome.kind].length < PREVIEWED_LINES) lines[outcome.kind].push(previewed());
    if (isMoving(outcome) && lines.moved.length < PREVIEWED_LINES) lines.moved.push(previewed());
  });
  const counts = { disabledByStatus: plan.leaving.length, moved: plan.moving.length };
  return { layout: file.layout, lines, reviews, sites: plan.sites, ...counts };
}
