import type { Account, Passkey } from '@muster/contract';
import { loadPersonRefs, presentUser, protectedAmong, type UserRow } from '../directory';
import { inBatches, isoTime, optionalIsoTime, type Scope, type UserActor } from '../platform';
import { isActive, isAdmin } from './access';
import { passkeyDomain } from './methods/passkey/relyingParty';
import { credentialState } from './queries';
import type { PasskeyRow } from './tables';

export async function presentAccounts(scope: Scope, actor: UserActor, users: UserRow[]): Promise<Account[]> {
  const rows = await inBatches(users, (batch) =>
    scope.db
      .selectFrom('users')
      .leftJoin('secondFactors as factor', 'factor.userId', 'users.id')
      .leftJoin('resetRequests as request', 'request.userId', 'users.id')
      .leftJoin('users as sponsor', 'sponsor.id', 'users.sponsorId')
      .select('sponsor.status as sponsorStatus')
      .select(({ exists, selectFrom }) =>
        exists(selectFrom('passkeys').select('passkeys.id').whereRef('passkeys.userId', '=', 'users.id')).as(
          'hasPasskey',
        ),
      )
      .select(['users.id', credentialState(scope).as('state'), 'factor.lastPeriod', 'request.createdAt as requestedAt'])
      .where(
        'users.id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute(),
  );
  const states = new Map(rows.map((row) => [row.id, row]));
  const personRef = await loadPersonRefs(
    scope,
    users.flatMap(({ sponsorId, managerId }) => [sponsorId, managerId]),
  );
  const beyondActor = isAdmin(actor) ? new Set() : await protectedAmong(scope, users);
  return users.map((user) => {
    const { state, lastPeriod, hasPasskey, requestedAt, sponsorStatus } = states.get(user.id)!;
    const assists = !beyondActor.has(user.id);
    return {
      ...presentUser(user),
      expiresAt: optionalIsoTime(user.expiresAt),
      manager: (user.managerId && personRef(user.managerId)) || null,
      leavesAt: optionalIsoTime(user.leavesAt),
      company: user.company,
      sponsor: user.sponsorId ? personRef(user.sponsorId) : null,
      sponsorHasLeft: sponsorStatus === 'disabled',
      signInMethod: user.signInMethod,
      lastSignInAt: optionalIsoTime(user.lastSignInAt),
      employeeId: user.employeeId,
      disabledBy: user.disabledBy,
      credentialState: state,
      hasSecondFactor: lastPeriod !== null || !!hasPasskey,
      resetRequestedAt: optionalIsoTime(requestedAt),
      can: {
        issue: assists && user.signInMethod === 'password' && isActive(scope, user),
        unlock: assists,
        manage: isAdmin(actor),
      },
    };
  });
}

export const presentPasskey = (scope: Scope, { id, name, domain, createdAt, lastUsedAt }: PasskeyRow): Passkey => ({
  id,
  name,
  createdAt: isoTime(createdAt),
  lastUsedAt: optionalIsoTime(lastUsedAt),
  formerDomain: domain === passkeyDomain(scope) ? null : domain,
});
