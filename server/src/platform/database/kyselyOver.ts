import { Kysely, SqliteAdapter, type DatabaseConnection, type Dialect, type Driver } from 'kysely';
import type { Db, Tables } from './store';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
  /** Its text is known to come again, so it is worth preparing whatever its size. */
  isPrecompiled?: boolean;
}

/** How an engine runs statements. Kysely's own drivers would prepare each one anew. */
export interface Runner {
  dialect: Omit<Dialect, 'createDriver'>;
  run(statement: Statement): Promise<{ rows: unknown[]; numAffectedRows?: bigint }>;
}

const runners = new WeakMap<Db, Runner>();
export const runnerOf = (db: Db) => runners.get(db)!;
export const isSqlite = (db: Db) => db.getExecutor().adapter instanceof SqliteAdapter;

function unsupported(): never {
  throw new Error('Use Store.transact, and page instead of streaming');
}

/** Kysely as a query builder only. */
export function kyselyOver(runner: Runner): Db {
  const connection = { executeQuery: runner.run, streamQuery: unsupported } as DatabaseConnection;
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    destroy: async () => {},
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
  };
  const db = new Kysely<Tables>({ dialect: { ...runner.dialect, createDriver: () => driver } });
  runners.set(db, runner);
  return db;
}
