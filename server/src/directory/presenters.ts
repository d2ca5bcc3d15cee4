import type { Person, PersonRef, User } from '@muster/contract';
import { fileUrl } from '../files';
import type { Scope, UserActor } from '../platform';
import { browsableAmong } from './access';
import { findPeopleByIds, rolesOf } from './queries';
import type { UserRow } from './tables';

export const presentPersonRef = (row: Pick<UserRow, 'id' | 'name' | 'photoFileId' | 'isExternal'>): PersonRef => ({
  id: row.id,
  name: row.name,
  photoUrl: row.photoFileId && fileUrl(row.photoFileId),
  isExternal: row.isExternal === 1,
});

export function presentPerson(row: Pick<UserRow, Exclude<keyof Person, 'photoUrl'> | 'photoFileId'>): Person {
  const { email, username, title, department, siteId, siteName, managerId, status } = row;
  return Object.assign(presentPersonRef(row), {
    email,
    username,
    title,
    department,
    siteId,
    siteName,
    managerId,
    status,
  });
}

export const presentUser = (row: UserRow): User =>
  Object.assign(presentPerson(row), { authUid: row.id, roles: rolesOf(row) });

/** Loads the people that a page of records names, and returns a look-up by id. People are never deleted. */
export async function loadPersonRefs({ db }: Scope, ids: (string | null)[]): Promise<(id: string) => PersonRef> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const refs = new Map((await findPeopleByIds(db, wanted)).map((row) => [row.id, presentPersonRef(row)]));
  return (id) => refs.get(id)!;
}

export async function presentProfile(scope: Scope, actor: UserActor, user: UserRow) {
  const [managerId] = await browsableAmong(scope, actor, user.managerId ? [user.managerId] : []);
  const personRef = await loadPersonRefs(scope, [managerId ?? null]);
  // While an import runs, the manager may be in a later batch.
  return { ...presentPerson(user), manager: (managerId && personRef(managerId)) || null };
}
