import { createHash } from 'node:crypto';
import { PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler, sql, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';
import { kyselyOver, type Statement } from './kyselyOver';
import { precompile } from './precompile';
import { SNAPSHOT_BATCH_SIZE, type Db, type Store } from './store';

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';
const MAX_ATTEMPTS = 5;
const READ_CONNECTIONS = 6;
const WRITE_CONNECTIONS = 10;
const MAX_PREPARED = 1000;
/** A read with more values is planned each time, since only a plan made for the values hashes a long list. */
const MAX_PREPARED_VALUES = 60;

const DIALECT: Omit<Dialect, 'createDriver'> = {
  createAdapter: () => new PostgresAdapter(),
  createQueryCompiler: () => new PostgresQueryCompiler(),
  createIntrospector: (db) => new PostgresIntrospector(db),
};

const lockNames = precompile((db, { names }: { names: string }) =>
  db.selectNoFrom(
    sql`(select count(pg_advisory_xact_lock(hashtextextended(value, 0))) from json_array_elements_text(${names}))`.as(
      'n',
    ),
  ),
);

const hasCode = (error: unknown, codes: string[]) =>
  error instanceof pg.DatabaseError && codes.includes(error.code ?? '');

function createPool(connectionString: string, max: number, log: Logger) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 10_000, keepAlive: true });
  pool.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost'));
  // A connection that drops while in use fails its query; unheard, the same error would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Store> {
  // Separate pools, so that reads go on while every writer waits for a lock.
  const readers = createPool(connectionString, READ_CONNECTIONS, log);
  const writers = createPool(connectionString, WRITE_CONNECTIONS, log);
  await readers.query('select 1').catch((error: Error) => {
    throw new OperatorError(`Cannot use the database at MUSTER_DATABASE_URL: ${error.message}.`);
  });

  const preparedNames = new Map<string, string>();

  /** A named statement is parsed and planned once on each connection. */
  function preparedName({ sql, parameters: { length }, isPrecompiled }: Statement) {
    if (length === 0 || (length > MAX_PREPARED_VALUES && (!isPrecompiled || sql.startsWith('select')))) return;
    if (!preparedNames.has(sql) && preparedNames.size < MAX_PREPARED) {
      preparedNames.set(sql, createHash('sha256').update(sql).digest('base64url'));
    }
    return preparedNames.get(sql);
  }

  async function run(connection: pg.Pool | pg.PoolClient, statement: Statement) {
    const query = { name: preparedName(statement), text: statement.sql, values: statement.parameters as unknown[] };
    const { rows, rowCount } = await connection.query(query);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  async function transaction<Result>(begin: string, work: (db: Db) => Promise<Result>): Promise<Result> {
    const client = await writers.connect();
    try {
      await client.query(begin);
      const result = await work(kyselyOver({ dialect: DIALECT, run: (statement) => run(client, statement) }));
      if ((await client.query('commit')).command !== 'COMMIT') throw new Error('The transaction was rolled back');
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  }

  return {
    engine: 'postgres',
    db: kyselyOver({ dialect: DIALECT, run: (statement) => run(readers, statement) }),
    async transact(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await transaction('begin', work);
        } catch (error) {
          // The loser of a race to create a record runs again and finds the winner's.
          if (!hasCode(error, [DEADLOCK, UNIQUE_VIOLATION]) || attempt === MAX_ATTEMPTS) throw error;
        }
      }
    },
    lock: async (db, ...names) => void (await lockNames(db, { names: JSON.stringify(names) })),
    snapshot: (read) =>
      transaction('begin isolation level repeatable read', async (db) => {
        const tables = await sql<{ relname: string }>`select relname from pg_class
          where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`.execute(db);
        async function* rowsOf(table: string) {
          await sql`declare dump cursor for select * from ${sql.id(table)}`.execute(db);
          const fetchBatch = sql<Record<string, unknown>>`fetch ${sql.lit(SNAPSHOT_BATCH_SIZE)} from dump`;
          for (;;) {
            const { rows } = await fetchBatch.execute(db);
            if (rows.length === 0) break;
            yield rows;
          }
          await sql`close dump`.execute(db);
        }
        return read({ tables: tables.rows.map(({ relname }) => relname), rowsOf });
      }),
    keepCopy: async () => {},
    close: async () => void (await Promise.all([readers.end(), writers.end()])),
  };
}
