import type { PeopleChange, ReviewDecision, EditBase } from '@muster/contract';
import { applyAccountUpdates, organisationSetting, planAccountUpdate, updateAccount } from '../accounts';
import { recordAudit } from '../audit';
import { actOnEach, rolesOf, updatePerson, type UserRow } from '../directory';
import { conflict, mergeEdit, type UserActor, type Context, type Tx } from '../platform';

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

export function changePeople(ctx: Context, actor: UserActor, userIds: string[], change: PeopleChange) {
  const locksOut = change.action === 'disable' || (change.action === 'revoke' && change.role === 'directoryAdmin');
  const items = [...new Set(userIds)].map((userId) => ({ userId }));
  async function plan(tx: Tx, user: UserRow) {
    const changes = changesFor(user, change);
    if (!changes) return false;
    if (locksOut && user.id === actor.id) throw conflict('This is your own account.');
    return planAccountUpdate(tx, actor, user, changes);
  }
  return actOnEach(ctx, items, plan, (tx, updates) => applyAccountUpdates(tx, actor, updates));
}

/** Applies an admin's decision on whether someone on a list owns this account. Returns whether anything changed. */
export async function settleReview(tx: Tx, actor: UserActor, holder: UserRow, review: ReviewDecision) {
  const { decision, email, name, hasLeft } = review;
  if (decision === 'newPerson' && holder.email === null && holder.status === 'disabled') return false;
  if (holder.email !== email) throw conflict(`${holder.name} no longer has this address. Preview the list again.`);
  if (decision === 'samePerson') {
    const employeeId = review.employeeId ?? undefined;
    await updateAccount(tx, actor, holder.id, { name, employeeId, status: hasLeft ? undefined : 'active' });
    return true;
  }
  if (holder.id === actor.id) throw conflict('This is your own account.');
  // Not through `updateAccount`, whose notice of the change would go to the newcomer.
  await updatePerson(tx, await updateAccount(tx, actor, holder.id, { status: 'disabled' }), { email: null });
  const details = { email: null, formerEmail: email };
  await recordAudit(tx, { action: 'account.changed', actor, subjectId: holder.id, details });
  return true;
}

export async function renameOrganisation(
  tx: Tx,
  actor: UserActor,
  edit: { name: string; base?: EditBase },
): Promise<void> {
  await tx.lock('organisation');
  const organisation = await organisationSetting.read(tx);
  const { name } = mergeEdit({ name: organisation?.name }, edit);
  if (name === organisation?.name) return;
  await organisationSetting.write(tx, { ...organisation, name });
  await recordAudit(tx, { action: 'organisation.renamed', actor, details: { name } });
}
