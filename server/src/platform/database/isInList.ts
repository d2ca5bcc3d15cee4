import { sql, type SqlBool } from 'kysely';
import { isSqlite } from './kyselyOver';
import type { Db } from './store';

/** `in (…)` for a list of text of any length, which is bound as one value. */
export const isInList = (db: Db, column: string, values: string[]) =>
  isSqlite(db)
    ? sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`
    : // PostgreSQL looks up an array in an index even while its statistics say that the table is empty.
      sql<SqlBool>`${sql.ref(column)} = any(${values})`;
