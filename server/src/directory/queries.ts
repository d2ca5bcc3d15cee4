import type { Person, PersonRef, Role, User } from '@muster/contract';
import { fileUrl } from '../files';
import { inBatches, type Scope } from '../platform';
import { matchesName } from './nameSearch';
import type { UserRow } from './tables';

export const rolesOf = (row: Pick<UserRow, 'roles'>): Role[] => JSON.parse(row.roles);

const presentPersonRef = (row: Pick<UserRow, 'id' | 'name' | 'photoFileId' | 'isExternal'>): PersonRef => ({
  id: row.id,
  name: row.name,
  photoUrl: row.photoFileId && fileUrl(row.photoFileId),
  isExternal: row.isExternal === 1,
});

export const presentPerson = (row: UserRow): Person => ({
  ...presentPersonRef(row),
  email: row.email,
  title: row.title,
  department: row.department,
  status: row.status,
});

export const presentUser = (row: UserRow): User => ({ ...presentPerson(row), authUid: row.id, roles: rolesOf(row) });

/** Loads the people that a page of records names, and returns a look-up by id. People are never deleted. */
export async function loadPersonRefs({ db }: Scope, ids: (string | null)[]): Promise<(id: string) => PersonRef> {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const rows = await inBatches(wanted, (batch) =>
    db.selectFrom('users').select(['id', 'name', 'photoFileId', 'isExternal']).where('id', 'in', batch).execute(),
  );
  const refs = new Map(rows.map((row) => [row.id, presentPersonRef(row)]));
  return (id) => refs.get(id)!;
}

export async function searchDirectory({ db }: Scope, { q, page, size }: { q: string; page: number; size: number }) {
  const matching = db
    .selectFrom('users')
    .where('status', '=', 'active')
    .$if(q !== '', (query) => query.where(matchesName(q)));
  const rows = await matching
    .selectAll()
    .orderBy('sortName')
    .orderBy('id')
    .limit(size)
    .offset((page - 1) * size)
    .execute();
  const { total } =
    page === 1 && rows.length < size
      ? { total: rows.length }
      : await matching.select((row) => row.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  return { items: rows.map(presentPerson), total };
}

export const listDepartments = ({ db }: Scope) =>
  db
    .selectFrom('users')
    .select((row) => ['department as name', row.fn.countAll<number>().as('size')])
    .where('status', '=', 'active')
    .where('department', '!=', '')
    .groupBy('department')
    .orderBy('department')
    .execute();
