import { endSessions, setSignInMethod } from '../accounts';
import { recordAudit } from '../audit';
import { accessPerson, rolesOf, type UserRow } from '../directory';
import { conflict, isoTime, type ActorRef, type UserActor, type Scope, type Tx } from '../platform';
import type { WorkLinkRow } from './tables';

type Authority = Pick<WorkLinkRow, 'provider' | 'authority'>;

/** External users have no work credentials, and a local admin is the way in when those fail. */
export const staysLocal = (user: Pick<UserRow, 'signInMethod' | 'isExternal' | 'roles'>) =>
  user.signInMethod === 'password' && (!!user.isExternal || rolesOf(user).includes('directoryAdmin'));

export const findLink = ({ db }: Scope, which: Authority & ({ userId: string } | { subject: string })) =>
  db
    .selectFrom('workLinks')
    .selectAll()
    .where((link) => link.and(which))
    .executeTakeFirst();

/** Replaces these accounts' links to the provider, and hands their sign-in to `method`, which erases any password. */
export async function linkAccounts(
  tx: Tx,
  { provider, authority, method, actor }: Authority & { method: 'ldap' | 'oidc'; actor: ActorRef },
  links: Pick<WorkLinkRow, 'userId' | 'subject'>[],
): Promise<void> {
  if (links.length === 0) return;
  const userIds = links.map(({ userId }) => userId);
  await tx.db
    .insertInto('workLinks')
    .values(links.map((link) => ({ ...link, provider, authority, linkedAt: tx.now() })))
    .onConflict((stored) =>
      stored
        .columns(['userId', 'provider'])
        .doUpdateSet((row) => ({ authority, subject: row.ref('excluded.subject'), linkedAt: tx.now() })),
    )
    .execute();
  await setSignInMethod(tx, userIds, method);
  await recordAudit(
    tx,
    userIds.map((subjectId) => ({ action: 'credentials.linked', actor, subjectId, details: { provider } })),
  );
}

export async function listLinks(scope: Scope, userId: string) {
  await accessPerson(scope, userId);
  const links = await scope.db
    .selectFrom('workLinks')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('provider')
    .execute();
  return links.map(({ provider, linkedAt }) => ({ provider, linkedAt: isoTime(linkedAt) }));
}

export async function unlinkAccount(tx: Tx, actor: UserActor, userId: string): Promise<void> {
  await accessPerson(tx, userId);
  if (userId === actor.id) throw conflict('Ask another admin to unlink your own account.');
  const removed = await tx.db.deleteFrom('workLinks').where('userId', '=', userId).returning('provider').execute();
  if (removed.length === 0) return;
  await endSessions(tx, { userId });
  await setSignInMethod(tx, [userId], 'password');
  await recordAudit(tx, { action: 'credentials.unlinked', actor, subjectId: userId });
}
