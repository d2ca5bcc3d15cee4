import type { PeopleChange, consoleRoutes, RouteAnswer, RouteRequest } from '@muster/contract';
import { organisationSetting, updateAccount } from '../accounts';
import { recordAudit } from '../audit';
import { accessPerson, rolesOf, updatePerson, type UserRow } from '../directory';
import { batchesOf, conflict, invalid, ApiError, type UserActor, type Context, type Tx } from '../platform';

const PEOPLE_PER_TRANSACTION = 25;

type Outcome = RouteAnswer<typeof consoleRoutes.changePeople>;

/** Nothing if the person is already as wanted. */
function changesFor(user: UserRow, change: PeopleChange): Parameters<typeof updateAccount>[3] | false {
  const roles = rolesOf(user);
  switch (change.action) {
    case 'enable':
      return user.status !== 'active' && { status: 'active' };
    case 'disable':
      return user.disabledBy !== 'admin' && { status: 'disabled' };
    case 'move':
      return user.department !== change.department && { department: change.department };
    case 'grant':
      return !roles.includes(change.role) && { roles: [...roles, change.role] };
    case 'revoke':
      return roles.includes(change.role) && { roles: roles.filter((role) => role !== change.role) };
  }
}

async function changeBatch(tx: Tx, actor: UserActor, userIds: string[], change: PeopleChange): Promise<Outcome> {
  await tx.lock('admins');
  const outcome: Outcome = { changed: 0, skipped: [] };
  const locksOut = change.action === 'disable' || (change.action === 'revoke' && change.role === 'directoryAdmin');
  for (const id of userIds) {
    const user = await accessPerson(tx, id);
    const changes = changesFor(user, change);
    const skip = (message: string) => outcome.skipped.push({ name: user.name, message });
    if (!changes) continue;
    if (locksOut && id === actor.id) {
      skip('This is your own account.');
      continue;
    }
    try {
      await updateAccount(tx, actor, id, changes);
      outcome.changed++;
    } catch (error) {
      // A change that is invalid for one person is refused before anything is written.
      if (!(error instanceof ApiError && error.status === 400)) throw error;
      skip(error.message);
    }
  }
  return outcome;
}

export async function changePeople(
  ctx: Context,
  actor: UserActor,
  userIds: string[],
  change: PeopleChange,
): Promise<Outcome> {
  const wanted = [...new Set(userIds)];
  const known = await ctx.db.selectFrom('users').select('id').where('id', 'in', wanted).execute();
  if (known.length < wanted.length) throw invalid('One of these people is not in the directory.', 'userIds');
  const outcomes: Outcome[] = [];
  for (const batch of batchesOf(wanted, PEOPLE_PER_TRANSACTION)) {
    outcomes.push(await ctx.write((tx) => changeBatch(tx, actor, batch, change)));
  }
  return {
    changed: outcomes.reduce((sum, { changed }) => sum + changed, 0),
    skipped: outcomes.flatMap(({ skipped }) => skipped),
  };
}

type Review = RouteRequest<typeof consoleRoutes.reviewAddress>['body'];

export async function reviewAddress(
  tx: Tx,
  actor: UserActor,
  holderId: string,
  { decision, email, employeeId }: Review,
) {
  await tx.lock('admins');
  const holder = await accessPerson(tx, holderId);
  // RFC 2606 reserves `.invalid`, so no mail can reach anyone there.
  const formerAddress = `${holder.id}@former.invalid`;
  if (decision === 'newPerson' && holder.email === formerAddress) return;
  if (holder.email !== email) throw conflict(`${holder.name} no longer has this address. Preview the list again.`);
  if (decision === 'samePerson') {
    await updateAccount(tx, actor, holder.id, { status: 'active', employeeId: employeeId ?? undefined });
    return;
  }
  if (holder.id === actor.id) throw conflict('This is your own account.');
  // Not through `updateAccount`, whose notice of the new address would go to the newcomer.
  await updatePerson(tx, await updateAccount(tx, actor, holder.id, { status: 'disabled' }), { email: formerAddress });
  const details = { email: formerAddress, releasedAddress: email };
  await recordAudit(tx, { action: 'account.changed', actor, subjectId: holder.id, details });
}

export async function renameOrganisation(tx: Tx, actor: UserActor, name: string): Promise<void> {
  await organisationSetting.write(tx, { ...(await organisationSetting.read(tx)), name });
  await recordAudit(tx, { action: 'organisation.renamed', actor, details: { name } });
}
