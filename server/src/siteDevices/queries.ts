import { signInKeyOf, type PageQuery } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { hasCredentialState } from '../accounts';
import { matchesName } from '../directory';
import { fetchPage, type Scope } from '../platform';

/** Those that are enrolled, or whose code still works. */
export const devicesOfSite = ({ db, now }: Scope, siteId: string) =>
  db
    .selectFrom('siteDevices')
    .where('siteId', '=', siteId)
    .where('removedAt', 'is', null)
    .where((device) => device('enrolledAt', 'is not', null).or('codeExpiresAt', '>', now()));

export const listDevices = (scope: Scope, siteId: string, page: PageQuery) =>
  fetchPage(devicesOfSite(scope, siteId).selectAll(), { by: { name: 'text', id: 'text' } }, page);

/** The only rule of whom a lead may help: people who have no other way back in, and no power to take over. */
export const peopleLeadsMayHelp = ({ db, now }: Scope, siteId: string) =>
  db
    .selectFrom('users')
    .selectAll('users')
    .where((user) => user.and({ siteId, status: 'active', signInMethod: 'password', roles: '[]' }))
    // The concatenation keeps SQLite off the unique index, through which it would read everyone who has no address.
    .where(sql`email || ''`, 'is', null)
    .where((user) => user('expiresAt', 'is', null).or('expiresAt', '>', now()))
    .where((user) => user('isExternal', '=', 0).or('sponsorId', 'is not', null)).where(sql<SqlBool>`
      not exists (select 1 from "secondFactors" where "userId" = users.id)
      and not exists (select 1 from passkeys where "userId" = users.id)
      and not exists (select 1 from "siteLeads" where "userId" = users.id)
      and not exists (select 1 from "regionLeads" where "userId" = users.id)
      and not exists (select 1 from users as report where report."managerId" = users.id and report.status = 'active')`);

export function listPeopleToHelp(scope: Scope, siteId: string, { q, ...page }: PageQuery & { q: string }) {
  const people = peopleLeadsMayHelp(scope, siteId)
    .select([
      sql<number>`case when ${hasCredentialState(scope, 'locked')} then 1 else 0 end`.as('isLocked'),
      sql<number | null>`(select digits from pins where "userId" = users.id)`.as('pinDigits'),
      sql<number | null>`(select "createdAt" from "resetRequests" where "userId" = users.id)`.as('askedAt'),
    ])
    .$if(q !== '', (all) => all.where((user) => user('usernameKey', '=', signInKeyOf(q)).or(matchesName(q))));
  return fetchPage(people, { by: { sortName: 'text', id: 'text' } }, page);
}
