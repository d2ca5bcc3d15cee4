import { sql, type SqlBool } from 'kysely';
import { isSqlite } from './kyselyOver';
import type { Db } from './store';

/** `in (…)` for a list of text of any length, which is bound as one value. */
export function isInList(db: Db, column: string, values: string[]) {
  const list = JSON.stringify(values);
  const rows = isSqlite(db) ? sql`json_each(${list})` : sql`json_array_elements_text(${list})`;
  return sql<SqlBool>`${sql.ref(column)} in (select value from ${rows})`;
}
