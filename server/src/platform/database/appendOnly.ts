import { sql } from 'kysely';
import { isSqlite } from './kyselyOver';
import type { Db } from './store';

/** Makes the store refuse to change or delete a table's rows. A store without people is exempt, since a restore empties it. */
export async function makeAppendOnly(db: Db, table: string): Promise<void> {
  const [name, message] = [sql.id(table), sql.lit(`${table} is append-only`)];
  const hasPeople = sql`exists (select 1 from users)`;
  if (isSqlite(db)) {
    for (const change of ['update', 'delete']) {
      await sql`create trigger ${sql.id(`${table}_no_${change}`)} before ${sql.raw(change)} on ${name} when ${hasPeople}
        begin select raise(abort, ${message}); end`.execute(db);
    }
    return;
  }
  const refuse = sql.id(`${table}_append_only`);
  await sql`create function ${refuse}() returns trigger language plpgsql as
    $$ begin if ${hasPeople} then raise exception ${message}; end if; return null; end $$`.execute(db);
  await sql`create trigger ${refuse} before update or delete or truncate on ${name}
    for each statement execute function ${refuse}()`.execute(db);
}
