import { employeeKeyOf, signInKeyOf, type Role } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { inBatches, precompile, type Db, type Scope } from '../platform';
import type { UserRow } from './tables';

export const rolesOf = (row: Pick<UserRow, 'roles'>): Role[] => JSON.parse(row.roles);

/** A condition on `users`. Its first half lets the index of role holders serve it. */
export const holdsRole = (role: Role) => sql<SqlBool>`(users.roles != '[]' and users.roles like ${`%"${role}"%`})`;

const LOOK_UPS = {
  id: sql`id`,
  email: sql`email`,
  sortName: sql`"sortName"`,
  usernameKey: sql`"usernameKey"`,
  /** `employeeKeyOf` in SQL, which has an index. */
  employeeKey: sql`lower(ltrim("employeeId", '0'))`,
};

export type PersonKey = keyof typeof LOOK_UPS;

export const peopleBy = ({ db }: Scope, key: PersonKey, wanted: (string | null | undefined)[]) =>
  inBatches(
    wanted.filter((value) => typeof value === 'string'),
    (values) => db.selectFrom('users').selectAll().where(LOOK_UPS[key], 'in', values).execute(),
  );

/** A condition on `users`. A store from 0.1.0 may have several such people, as with 777 and 00777. */
export const hasEmployeeId = (employeeId: string) =>
  sql<SqlBool>`${LOOK_UPS.employeeKey} = ${employeeKeyOf(employeeId)}`;

/** The person with this address or username. */
export function findBySignInName({ db }: Scope, name: string): Promise<UserRow | undefined> {
  const key = signInKeyOf(name);
  return db
    .selectFrom('users')
    .selectAll()
    .where((user) => user.or({ email: key, usernameKey: key }))
    .executeTakeFirst();
}

/** Role holders and leads. Their accounts have power over others, so only an admin may do what could take one over. */
export async function protectedAmong({ db }: Scope, users: Pick<UserRow, 'id' | 'roles'>[]): Promise<Set<string>> {
  const leads = await inBatches(
    users.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('siteLeads')
        .select('userId')
        .where('userId', 'in', ids)
        .unionAll(db.selectFrom('regionLeads').select('userId').where('userId', 'in', ids))
        .execute(),
  );
  const roleHolders = users.filter((user) => rolesOf(user).length > 0);
  return new Set([...leads.map(({ userId }) => userId), ...roleHolders.map(({ id }) => id)]);
}

export const isProtected = async (scope: Scope, user: Pick<UserRow, 'id' | 'roles'>) =>
  (await protectedAmong(scope, [user])).size > 0;

const REFS_PER_QUERY = 128;

/** Precompiled, because every message that is sent and every list of tasks names people. */
const refsWithIds = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(['id', 'name', 'photoFileId', 'isExternal', 'status']).where('id', 'in', ids),
);

export const findPeopleByIds = (db: Db, ids: string[]) =>
  inBatches(ids, (batch) => refsWithIds(db, { ids: batch }), REFS_PER_QUERY);
