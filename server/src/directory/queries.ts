import type { Role } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { inBatches, precompile, type Db, type Scope } from '../platform';
import type { UserRow } from './tables';

export const rolesOf = (row: Pick<UserRow, 'roles'>): Role[] => JSON.parse(row.roles);

/** A condition on `users`. Its first half lets the index of role holders serve it. */
export const holdsRole = (role: Role) => sql<SqlBool>`(users.roles != '[]' and users.roles like ${`%"${role}"%`})`;

export const peopleBy = ({ db }: Scope, column: 'id' | 'email' | 'employeeId', wanted: (string | null | undefined)[]) =>
  inBatches(
    wanted.filter((value): value is string => !!value),
    (values) => db.selectFrom('users').selectAll().where(column, 'in', values).execute(),
  );

const REFS_PER_QUERY = 128;

/** Precompiled, because every message that is sent and every list of tasks names people. */
const refsWithIds = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(['id', 'name', 'photoFileId', 'isExternal', 'status']).where('id', 'in', ids),
);

export const findPeopleByIds = (db: Db, ids: string[]) =>
  inBatches(ids, (batch) => refsWithIds(db, { ids: batch }), REFS_PER_QUERY);
