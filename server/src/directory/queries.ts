import type { Person, PersonRef, Role, User } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { fileUrl } from '../files';
import { inBatches, precompile, type Db, type Scope } from '../platform';
import type { UserRow } from './tables';

export const rolesOf = (row: Pick<UserRow, 'roles'>): Role[] => JSON.parse(row.roles);

/** A condition on `users`. Its first half lets the index of role holders serve it. */
export const holdsRole = (role: Role) => sql<SqlBool>`(users.roles != '[]' and users.roles like ${`%"${role}"%`})`;

export const presentPersonRef = (row: Pick<UserRow, 'id' | 'name' | 'photoFileId' | 'isExternal'>): PersonRef => ({
  id: row.id,
  name: row.name,
  photoUrl: row.photoFileId && fileUrl(row.photoFileId),
  isExternal: row.isExternal === 1,
});

export const PERSON_COLUMNS = [
  'id',
  'name',
  'photoFileId',
  'isExternal',
  'email',
  'title',
  'department',
  'status',
] as const;

export const presentPerson = (row: Pick<UserRow, Exclude<keyof Person, 'photoUrl'> | 'photoFileId'>): Person => {
  const { id, name, photoUrl, isExternal } = presentPersonRef(row);
  const { email, title, department, status } = row;
  return { id, name, photoUrl, isExternal, email, title, department, status };
};

export const presentUser = (row: UserRow): User =>
  Object.assign(presentPerson(row), { authUid: row.id, roles: rolesOf(row) });

const VALUES_PER_QUERY = 512;
const findBy = (column: 'id' | 'email' | 'employeeId') =>
  precompile((db, { values }: { values: string[] }) => db.selectFrom('users').selectAll().where(column, 'in', values));
const FINDERS = { id: findBy('id'), email: findBy('email'), employeeId: findBy('employeeId') };

export const peopleBy = ({ db }: Scope, column: keyof typeof FINDERS, wanted: (string | null | undefined)[]) =>
  inBatches(
    wanted.filter((value): value is string => !!value),
    (values) => FINDERS[column](db, { values }),
    VALUES_PER_QUERY,
  );

const REFS_PER_QUERY = 128;

const refsWithIds = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(['id', 'name', 'photoFileId', 'isExternal', 'status']).where('id', 'in', ids),
);

export const findPeopleByIds = (db: Db, ids: string[]) =>
  inBatches(ids, (batch) => refsWithIds(db, { ids: batch }), REFS_PER_QUERY);

/** Loads the people that a page of records names, and returns a look-up by id. People are never deleted. */
export async function loadPersonRefs({ db }: Scope, ids: (string | null)[]): Promise<(id: string) => PersonRef> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const refs = new Map((await findPeopleByIds(db, wanted)).map((row) => [row.id, presentPersonRef(row)]));
  return (id) => refs.get(id)!;
}
