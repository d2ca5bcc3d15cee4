import { sql } from 'kysely';
import { OperatorError } from '../errors';
import { isSqlite } from './kyselyOver';
import { explainMigrationError } from './postgresErrors';
import type { Db, Store } from './store';

/** Migrations by name. They run in the order written, and a released one is never edited. */
export type Migrations = Record<string, (db: Db) => Promise<void>>;

declare module './store' {
  interface Tables {
    migrations: { name: string };
  }
}

const columnList = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

/**
 * Columns use the types `ctext`, `integer` and `bigint`. `ctext` is text that sorts by its bytes on both engines,
 * so an index gives the same order, and serves prefix ranges, whatever the database's locale.
 */
export async function createTable(db: Db, name: string, columns: Record<string, string>, primaryKey = ['id']) {
  const definitions = Object.entries(columns).map(([column, type]) => sql`${sql.id(column)} ${sql.raw(type)}`);
  // Rows with a compound key are small and read in ranges, so SQLite can keep them in the key's own tree.
  const layout = sql.raw(isSqlite(db) && primaryKey.length > 1 ? 'without rowid' : '');
  const key = sql`primary key (${columnList(primaryKey)})`;
  await sql`create table ${sql.id(name)} (${sql.join(definitions)}, ${key}) ${layout}`.execute(db);
}

export async function createIndex(
  db: Db,
  table: string,
  columns: string[],
  {
    unique = false,
    where,
    name = `${table}_${columns.join('_')}`,
  }: { unique?: boolean; where?: string; name?: string } = {},
) {
  await sql`create ${sql.raw(unique ? 'unique' : '')} index ${sql.id(name)} on ${sql.id(table)} (${columnList(columns)})
    ${sql.raw(where ? `where ${where}` : '')}`.execute(db);
}

async function appliedMigrations(db: Db, migrations: Migrations): Promise<Set<string>> {
  const applied = new Set((await db.selectFrom('migrations').select('name').execute()).map((row) => row.name));
  if ([...applied].some((name) => !(name in migrations))) {
    throw new OperatorError('This store was written by a newer release of Muster. Run that release or a later one.');
  }
  return applied;
}

/** Refuses a store that is empty or of a newer release, and changes nothing. */
export async function requireKnownStore(store: Store, migrations: Migrations): Promise<void> {
  const tables = await store.snapshot(async (snapshot) => snapshot.tables);
  if (!tables.includes('migrations'))
    throw new OperatorError('This database holds no Muster store. Check MUSTER_DATABASE_URL.');
  await appliedMigrations(store.db, migrations);
}

/** Applies those that are missing, inside the caller's transaction. */
export async function applyMigrations(store: Store, db: Db, migrations: Migrations): Promise<void> {
  await store.lock(db, 'migrations');
  await sql`create table if not exists migrations (name text primary key)`.execute(db);
  const applied = await appliedMigrations(db, migrations);
  const missing = Object.entries(migrations).filter(([name]) => !applied.has(name));
  if (applied.size > 0 && missing.length > 0) await store.keepCopy(`before-migration-${applied.size + 1}`);
  if (applied.size === 0 && store.engine === 'postgres') await sql`create domain ctext as text collate "C"`.execute(db);
  for (const [name, apply] of missing) {
    await apply(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/** One transaction, so a failure leaves the store as it was, and servers that start together migrate once. */
export const migrate = (store: Store, migrations: Migrations) =>
  store
    .transact((db) => applyMigrations(store, db, migrations))
    .catch((error) => Promise.reject(explainMigrationError(error)));
