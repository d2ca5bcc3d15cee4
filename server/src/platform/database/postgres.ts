import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';
import { SNAPSHOT_BATCH_SIZE, type Store, type Tables } from './store';

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';
const MAX_ATTEMPTS = 5;

const MAX_PREPARED = 600;
/** Queries with more values are batches, whose text differs each time. */
const MAX_PREPARED_VALUES = 40;

/** Kysely sends every query unnamed, so PostgreSQL would parse and plan it each time. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameFor(text: string, values: readonly unknown[]) {
    const isWorthIt = values.length > 0 && values.length <= MAX_PREPARED_VALUES && names.size < MAX_PREPARED;
    if (isWorthIt && !names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  }
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => client.query({ text, values, name: nameFor(text, values) });
      return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
    },
  };
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Store> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'));
  // A connection that drops while in use fails its query; unheard, the same error would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('select 1').catch((error: Error) => {
    throw new OperatorError(`Cannot use the database at MUSTER_DATABASE_URL: ${error.message}.`);
  });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });

  return {
    engine: 'postgres',
    db,
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await db.transaction().execute(work);
        } catch (error) {
          // The loser of a race to create a record runs again and finds the winner's.
          const raced = error instanceof pg.DatabaseError && [DEADLOCK, UNIQUE_VIOLATION].includes(error.code ?? '');
          if (!raced || attempt === MAX_ATTEMPTS) throw error;
        }
      }
    },
    async lock(tx, name) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx);
    },
    snapshot: (read) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (tx) => {
          const tables = await sql<{ relname: string }>`select relname from pg_class
          where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`.execute(tx);
          async function* rowsOf(table: string) {
            await sql`declare dump cursor for select * from ${sql.id(table)}`.execute(tx);
            for (;;) {
              const { rows } = await sql<
                Record<string, unknown>
              >`fetch ${sql.lit(SNAPSHOT_BATCH_SIZE)} from dump`.execute(tx);
              if (rows.length === 0) break;
              yield rows;
            }
            await sql`close dump`.execute(tx);
          }
          return read({ tables: tables.rows.map(({ relname }) => relname), rowsOf });
        }),
    keepCopy: async () => {},
    close: () => db.destroy(),
  };
}
