import { sql } from 'kysely';
import type { Db, Store } from '../platform';

/** Checks foreign keys after `load` rather than during it, since a row may come before the one that it refers to. */
export async function withForeignKeysDeferred(store: Store, db: Db, load: () => Promise<void>): Promise<void> {
  if (store.engine === 'sqlite') {
    await sql`pragma defer_foreign_keys = on`.execute(db);
    return load();
  }
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  for (const { owner, name } of keys)
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(db);
  await load();
  for (const { owner, name, definition } of keys)
    await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(db);
}
