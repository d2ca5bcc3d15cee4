import { sql, type SqlBool } from 'kysely';
import { holdsRole } from '../directory';
import { notFound, type Scope } from '../platform';
import { filterCondition } from './filter';

export const MAX_RESULTS = 200;

/** Everyone whom a provider can see: not external users, local admins, or those whom it has deleted. */
const visiblePeople = ({ db }: Scope) =>
  db
    .selectFrom('users')
    .leftJoin('scimUsers', 'scimUsers.userId', 'users.id')
    .where('isExternal', '=', 0)
    .where('deletedAt', 'is', null)
    .where(sql<SqlBool>`not ("signInMethod" = 'password' and ${holdsRole('directoryAdmin')})`);

const COLUMNS = ['scimUsers.attributes', 'scimUsers.externalId', 'scimUsers.updatedAt'] as const;

export async function accessScimPerson(scope: Scope, id: string) {
  const people = visiblePeople(scope).selectAll('users').select(COLUMNS);
  const person = await people.where('users.id', '=', id.replaceAll('\0', '')).executeTakeFirst();
  if (!person) throw notFound('user');
  return person;
}
export type ScimPerson = Awaited<ReturnType<typeof accessScimPerson>>;

export async function findScimPeople(scope: Scope, filter: string | undefined, offset: number, limit: number) {
  const matching = filter ? visiblePeople(scope).where(filterCondition(filter)) : visiblePeople(scope);
  const people = await matching
    .selectAll('users')
    .select(COLUMNS)
    .orderBy('users.id')
    .limit(limit)
    .offset(offset)
    .execute();
  if (offset === 0 && people.length < limit) return { people, total: people.length };
  const { total } = await matching.select(({ fn }) => fn.countAll().as('total')).executeTakeFirstOrThrow();
  return { people, total: Number(total) };
}
