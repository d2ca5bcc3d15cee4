import { requireFullSignIn } from '../accounts';
import { conflict, forbidden, notFound, type Scope, type UserActor } from '../platform';
import { findJoinedGroup } from './queries';
import type { GroupRow, JoinedGroup } from './tables';

/** Holds membership still until commit. To avoid deadlocks, lock groups before tasks and calls. */
export const lockGroups = (scope: Scope, ...ids: string[]) => scope.lock(...ids.map((id) => `conversation:${id}`));

export const groupAbilities = ({ kind, role, isSite, isSiteStaff }: JoinedGroup) => ({
  manage: kind === 'group' && role === 'admin',
  edit: kind === 'group' && role === 'admin' && !isSite,
  leave: kind === 'group' && !isSiteStaff,
});

/** An archived group can be read, but takes nothing new. */
export function requireOpenGroup({ archived }: Pick<GroupRow, 'archived'>): void {
  if (archived) throw conflict('This group has been archived.', 'groupArchived');
}

/** Only members see a group. */
export async function accessGroup(scope: Scope, actor: UserActor, id: string): Promise<JoinedGroup> {
  await lockGroups(scope, id);
  const group = await findJoinedGroup(scope, actor.id, id);
  if (!group) throw notFound('chat');
  return group;
}

export async function accessManagedGroup(scope: Scope, actor: UserActor, id: string): Promise<JoinedGroup> {
  const group = await accessGroup(scope, actor, id);
  if (!groupAbilities(group).manage) throw forbidden("Only a group's admins can do this.");
  return group;
}

/** Who is in a site's group, and who manages it, is a lead's power, which a PIN does not carry. */
export async function accessToChangeMembers(scope: Scope, actor: UserActor, id: string): Promise<JoinedGroup> {
  const group = await accessManagedGroup(scope, actor, id);
  if (group.isSite) requireFullSignIn(actor);
  return group;
}
