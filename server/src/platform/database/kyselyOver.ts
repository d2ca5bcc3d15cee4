import { Kysely, type DatabaseConnection, type Dialect, type Driver } from 'kysely';
import type { Db, Tables } from './store';

function unsupported(): never {
  throw new Error('Use Store.transact, and page instead of streaming');
}

/** Kysely as a query builder only. Each engine runs the queries, and its transactions, in its own faster way. */
export function kyselyOver(
  dialect: Omit<Dialect, 'createDriver'>,
  executeQuery: DatabaseConnection['executeQuery'],
): Db {
  const connection: DatabaseConnection = { executeQuery, streamQuery: unsupported };
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    destroy: async () => {},
    beginTransaction: unsupported,
    commitTransaction: unsupported,
    rollbackTransaction: unsupported,
  };
  return new Kysely<Tables>({ dialect: { ...dialect, createDriver: () => driver } });
}
