import type { AuditEvent, AuditFilter, PageQuery } from '@muster/contract';
import { eachItem, fetchPage, isoTime, type Flag, type Scope } from '../platform';

const EXPORT_PAGE_SIZE = 1000;

function fetchEvents({ db }: Scope, { action, personId, from, before, ...page }: AuditFilter & PageQuery) {
  let events = db
    .selectFrom('auditEvents')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .leftJoin('users as subject', 'subject.id', 'subjectId')
    .selectAll('auditEvents')
    .select(['actor.name as actorName', 'actor.email as actorEmail', 'actor.isExternal as actorIsExternal'])
    .select([
      'subject.name as subjectName',
      'subject.email as subjectEmail',
      'subject.isExternal as subjectIsExternal',
    ]);
  if (action) events = events.where(action.includes('.') ? 'action' : 'area', '=', action);
  if (personId) events = events.where((event) => event.or({ actorId: personId, subjectId: personId }));
  if (from) events = events.where('auditEvents.createdAt', '>=', Date.parse(from));
  if (before) events = events.where('auditEvents.createdAt', '<', Date.parse(before));
  return fetchPage(
    events,
    { by: { 'auditEvents.createdAt': 'number', 'auditEvents.id': 'text' }, direction: 'desc' },
    page,
  );
}

const named = (id: string | null, name: string | null, isExternal: Flag | null) =>
  id && name ? { id, name, isExternal: isExternal === 1 } : null;

export async function listEvents(scope: Scope, query: AuditFilter & PageQuery) {
  const { items, next } = await fetchEvents(scope, query);
  return {
    next,
    items: items.map((row): AuditEvent => ({
      id: row.id,
      createdAt: isoTime(row.createdAt),
      action: row.action,
      actor: named(row.actorId, row.actorName, row.actorIsExternal),
      subject: named(row.subjectId, row.subjectName, row.subjectIsExternal),
      details: JSON.parse(row.details),
    })),
  };
}

export const EXPORT_HEADER = ['Time', 'Action', 'By', 'By (e-mail)', 'Account', 'Account (e-mail)', 'Details'];

export async function* exportRows(scope: Scope, filter: AuditFilter) {
  for await (const row of eachItem((cursor) => fetchEvents(scope, { ...filter, cursor, limit: EXPORT_PAGE_SIZE }))) {
    const { action, actorName, actorEmail, subjectName, subjectEmail, details } = row;
    yield [isoTime(row.createdAt), action, actorName, actorEmail, subjectName, subjectEmail, details];
  }
}
