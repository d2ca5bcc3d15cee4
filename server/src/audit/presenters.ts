import type { AuditEvent } from '@muster/contract';
import { isoTime, type Flag } from '../platform';
import type { NamedAuditRow } from './queries';

const presentPerson = (id: string | null, name: string | null, isExternal: Flag | null) =>
  id && name ? { id, name, isExternal: isExternal === 1 } : null;

export const presentEvent = (row: NamedAuditRow): AuditEvent => ({
  id: row.id,
  createdAt: isoTime(row.createdAt),
  action: row.action,
  actor: presentPerson(row.actorId, row.actorName, row.actorIsExternal),
  tokenName: row.tokenName,
  subject: presentPerson(row.subjectId, row.subjectName, row.subjectIsExternal),
  details: JSON.parse(row.details),
});

export const EXPORT_HEADER = ['Time', 'Action', 'By', 'By (e-mail)', 'Account', 'Account (e-mail)', 'Details'];

export const presentExportRow = (row: NamedAuditRow) => [
  isoTime(row.createdAt),
  row.action,
  row.tokenName === null ? row.actorName : `${row.tokenName} (API token)`,
  row.actorEmail,
  row.subjectName,
  row.subjectEmail,
  row.details,
];
