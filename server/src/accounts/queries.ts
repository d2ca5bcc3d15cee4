import { DAY, END_NOTICE_DAYS, type CredentialState, type Role } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { holdsRole } from '../directory';
import type { Scope } from '../platform';

const noticeHorizon = (scope: Scope) => sql.lit(scope.now() + END_NOTICE_DAYS * DAY);

/** One expression over `users` serves the filter, the counts and each record, so the three always agree. */
export function credentialState(scope: Scope) {
  const now = sql.lit(scope.now());
  const issuedUntil = sql`coalesce(
    (select max("expiresAt") from "passwordLinks" where "userId" = users.id and "isInvitation" = 1),
    (select "temporaryUntil" from passwords where "userId" = users.id))`;
  return sql<CredentialState>`case
    when users.status = 'disabled' then case when users."disabledBy" = 'expiry' then 'expired' else 'disabled' end
    when users."expiresAt" <= ${now} then 'expired'
    when users.id in (select "userId" from "signInFailures" where "waitUntil" > ${now}) then 'locked'
    when users."signInMethod" = 'password'
      and not exists (select 1 from passwords where "userId" = users.id and "temporaryUntil" is null)
      and not exists (select 1 from pins where "userId" = users.id)
      then case when ${issuedUntil} is null then 'none' when ${issuedUntil} > ${now} then 'invited' else 'expired' end
    when users."expiresAt" <= ${noticeHorizon(scope)} then 'expiring'
    else 'active' end`;
}

/** Conditions that an index serves and that everyone in a rare state meets, so that finding them reads few people. */
function candidatesFor(scope: Scope, state: CredentialState) {
  const now = sql.lit(scope.now());
  if (state === 'locked') return sql`users.id in (select "userId" from "signInFailures" where "waitUntil" > ${now})`;
  if (state === 'expiring') return sql`users."expiresAt" between ${now} and ${noticeHorizon(scope)}`;
  if (state !== 'invited') return sql`true`;
  return sql`users.id in (select "userId" from "passwordLinks" where "isInvitation" = 1 and "expiresAt" > ${now}
    union all select "userId" from passwords where "temporaryUntil" > ${now})`;
}

export const hasCredentialState = (scope: Scope, state: CredentialState) =>
  sql<SqlBool>`(${candidatesFor(scope, state)} and ${credentialState(scope)} = ${state})`;

export const hasResetRequest = sql<SqlBool>`users.id in (select "userId" from "resetRequests")`;

export const hasLostSponsor = sql<SqlBool>`(users."sponsorId" is not null and users.status = 'active' and exists (
  select 1 from users as sponsor where sponsor.id = users."sponsorId" and sponsor.status = 'disabled'))`;

export const activeWithRole = ({ db }: Scope, role: Role) =>
  db.selectFrom('users').select(['id', 'email']).where('status', '=', 'active').where(holdsRole(role)).execute();
