// Whoever controls an account's address can reset its password, so a leaked API token must not be enough to set one.
import { recordAudit } from '../../audit';
import { accessPerson, staffListApplied, type UserRow } from '../../directory';
import { conflict, type Scope, type Tx, type UserActor } from '../../platform';
import { requireRecentAuth } from '../access';

export const noteAddressesFromTokens = staffListApplied.listen(async (tx, { actor, updates }) => {
  const readdressed = updates.filter(({ before, after }) => after.email && after.email !== before.email);
  if (actor.kind !== 'token' || readdressed.length === 0) return;
  await tx.db
    .insertInto('unconfirmedAddresses')
    .values(readdressed.map(({ after }) => ({ userId: after.id, email: after.email!, tokenName: actor.name })))
    .onConflict((stored) =>
      stored.column('userId').doUpdateSet((row) => ({ email: row.ref('excluded.email'), tokenName: actor.name })),
    )
    .execute();
});

/** Null once an admin has confirmed or changed the address, and for someone who gets no password links anyway. */
export async function unconfirmedAddressOf({ db }: Scope, user: Pick<UserRow, 'id' | 'email' | 'signInMethod'>) {
  if (!user.email || user.signInMethod !== 'password') return null;
  const query = db.selectFrom('unconfirmedAddresses').select(['email', 'tokenName']);
  return (await query.where('userId', '=', user.id).where('email', '=', user.email).executeTakeFirst()) ?? null;
}

/** `email` is the address that the admin saw. */
export async function confirmAddress(tx: Tx, actor: UserActor, userId: string, email: string): Promise<void> {
  await requireRecentAuth(tx, actor);
  const user = await accessPerson(tx, userId);
  if (user.email !== email) throw conflict('The address has changed since this page was opened.', 'staleEdit');
  if (!(await unconfirmedAddressOf(tx, user))) return;
  await tx.db.deleteFrom('unconfirmedAddresses').where('userId', '=', userId).execute();
  await recordAudit(tx, { action: 'account.addressConfirmed', actor, subjectId: userId, details: { email } });
}
