import type { AuditFilter, PageQuery } from '@muster/contract';
import { eachItem, fetchPage, type Scope } from '../platform';
import { presentEvent, presentExportRow } from './presenters';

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

export type NamedAuditRow = Awaited<ReturnType<typeof fetchEvents>>['items'][number];

export async function listEvents(scope: Scope, query: AuditFilter & PageQuery) {
  const { items, next } = await fetchEvents(scope, query);
  return { items: items.map(presentEvent), next };
}

export async function* exportRows(scope: Scope, filter: AuditFilter) {
  for await (const row of eachItem((cursor) => fetchEvents(scope, { ...filter, cursor, limit: EXPORT_PAGE_SIZE }))) {
    yield presentExportRow(row);
  }
}
