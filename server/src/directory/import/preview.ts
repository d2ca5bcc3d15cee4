import { PREVIEWED_LINES, STAFF_FIELDS, type ImportPreview } from '@muster/contract';
import type { PersonChanges } from '../actions';
import type { StaffList } from './staffFile';
import type { planStaff, StaffEntry, StaffOutcome } from './plan';
import type { UserRow } from '../tables';

const SHOWN_FIELDS = ['name', 'email', 'title', 'department', 'employeeId'] as const;

export const describeEdits = (before: UserRow, fields: PersonChanges) =>
  SHOWN_FIELDS.filter((field) => fields[field] !== undefined).map(
    (field) => `${STAFF_FIELDS[field]}: ${before[field] || 'none'} → ${fields[field] || 'none'}`,
  );

function notesOn(entry: StaffEntry, outcome: Extract<StaffOutcome, { id: string }>): string[] {
  if (outcome.kind === 'created') {
    const marks = [entry.isExternal && 'External', entry.status === 'disabled' && 'Disabled'];
    return [entry.title, entry.department, ...marks].filter((note): note is string => !!note);
  }
  const { before, fields } = outcome;
  const notes = describeEdits(before, fields);
  if (fields.status) return [...notes, fields.status === 'active' ? 'Enabled again' : 'Disabled'];
  if (!entry.status || entry.status === before.status) return notes;
  return [
    ...notes,
    before.status === 'active' ? 'Stays active, as an admin' : 'Stays disabled until an admin enables them',
  ];
}

/** The first lines of each kind, with what would happen to them. */
export function presentPreview(list: StaffList, plan: Awaited<ReturnType<typeof planStaff>>) {
  const absent = plan.absent
    .slice(0, PREVIEWED_LINES)
    .map(({ name, email }) => ({ line: null, name, email: email ?? '', notes: [] }));
  const lines: ImportPreview['lines'] = { created: [], updated: [], unchanged: [], absent };
  const reviews: ImportPreview['reviews'] = [];
  let disabledByStatus = 0;
  plan.outcomes.forEach((outcome, at) => {
    const [entry, line] = [list.entries[at]!, list.lines[at]!];
    if (outcome.kind === 'problem') return;
    if (outcome.kind === 'updated' && outcome.fields.status === 'disabled') disabledByStatus++;
    if (outcome.kind === 'review') {
      const { id, name, employeeId, status } = outcome.holder;
      const { email } = entry;
      const holder = { id, name, email, employeeId, isActive: status === 'active' };
      if (reviews.length < PREVIEWED_LINES) {
        reviews.push({ line, name: entry.name ?? name, email, employeeId: entry.employeeId ?? null, holder });
      }
    } else if (lines[outcome.kind].length < PREVIEWED_LINES) {
      const name = entry.name ?? ('before' in outcome ? outcome.before.name : '');
      lines[outcome.kind].push({ line, name, email: entry.email, notes: notesOn(entry, outcome) });
    }
  });
  return { layout: list.layout, lines, reviews, disabledByStatus };
}
