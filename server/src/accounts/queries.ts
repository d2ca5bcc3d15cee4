import { CREDENTIAL_STATES, DAY, END_NOTICE_DAYS, type Account, type CredentialState } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { loadPersonRefs, presentUser, type UserRow } from '../directory';
import { inBatches, optionalIsoTime, type Actor, type Scope } from '../platform';
import { isActive, isAdmin, mayAssist } from './access';

/** One expression over `users` serves the filter, the counts and each record, so the three always agree. */
function credentialState(scope: Scope) {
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
      then case when ${issuedUntil} is null then 'none' when ${issuedUntil} > ${now} then 'invited' else 'expired' end
    when users."expiresAt" <= ${sql.lit(scope.now() + END_NOTICE_DAYS * DAY)} then 'expiring'
    else 'active' end`;
}

export const hasCredentialState = (scope: Scope, state: CredentialState) =>
  sql<SqlBool>`${credentialState(scope)} = ${state}`;

export const hasResetRequest = sql<SqlBool>`users.id in (select "userId" from "resetRequests")`;

export async function countCredentials(scope: Scope): Promise<Record<CredentialState | 'resetRequests', number>> {
  const count = sql<number>`count(*)`.as('count');
  const rows = await scope.db
    .selectFrom('users')
    .select([credentialState(scope).as('state'), count])
    .groupBy('state')
    .execute();
  const requests = await scope.db.selectFrom('resetRequests').select(count).executeTakeFirstOrThrow();
  const counts = CREDENTIAL_STATES.map((state) => [state, rows.find((row) => row.state === state)?.count ?? 0]);
  return { ...Object.fromEntries(counts), resetRequests: requests.count };
}

export async function presentAccounts(scope: Scope, actor: Actor, users: UserRow[]): Promise<Account[]> {
  const rows = await inBatches(users, (batch) =>
    scope.db
      .selectFrom('users')
      .leftJoin('secondFactors as factor', 'factor.userId', 'users.id')
      .leftJoin('resetRequests as request', 'request.userId', 'users.id')
      .select(['users.id', credentialState(scope).as('state'), 'factor.lastPeriod', 'request.createdAt as requestedAt'])
      .where(
        'users.id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute(),
  );
  const standings = new Map(rows.map((row) => [row.id, row]));
  const personRef = await loadPersonRefs(
    scope,
    users.map(({ sponsorId }) => sponsorId),
  );
  return users.map((user) => {
    const { state, lastPeriod, requestedAt } = standings.get(user.id)!;
    const assists = mayAssist(actor, user);
    return {
      ...presentUser(user),
      expiresAt: optionalIsoTime(user.expiresAt),
      company: user.company,
      sponsor: user.sponsorId ? personRef(user.sponsorId) : null,
      signInMethod: user.signInMethod,
      lastSignInAt: optionalIsoTime(user.lastSignInAt),
      employeeId: user.employeeId,
      disabledBy: user.disabledBy,
      credentialState: state,
      hasSecondFactor: lastPeriod !== null,
      resetRequestedAt: optionalIsoTime(requestedAt),
      can: {
        issue: assists && user.signInMethod === 'password' && isActive(scope, user),
        unlock: assists,
        manage: isAdmin(actor),
      },
    };
  });
}
