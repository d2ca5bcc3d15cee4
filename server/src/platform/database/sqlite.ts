import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, type Dialect } from 'kysely';
import { kyselyOver, type Statement } from './kyselyOver';
import { SNAPSHOT_BATCH_SIZE, type Db, type Store } from './store';

const STATEMENT_CACHE_SIZE = 1000;
const MAX_WRITES_PER_COMMIT = 200;
const CACHE_KIB = 32 * 1024;
const BUSY_RETRY_MS = 10;

const DIALECT: Omit<Dialect, 'createDriver'> = {
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
};

type Prepared = (parameters: readonly unknown[]) => { rows: unknown[]; numAffectedRows?: bigint };

/** Rows come as lists and are named here, which takes half the time that better-sqlite3 needs to make objects. */
function reading(statement: Database.Statement<unknown[], unknown[]>): Prepared {
  let names: string[] = [];
  let blank: Record<string, unknown>;
  function named(values: unknown[]) {
    // SQLite prepares a `select *` again by itself when a migration has added a column.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let at = 0; at < values.length; at++) row[names[at]!] = values[at];
    return row;
  }
  statement.raw();
  return (parameters) => ({ rows: statement.all(parameters).map(named) });
}

function prepare(database: Database.Database, sql: string): Prepared {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  if (statement.reader) return reading(statement);
  return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
}

/** Kysely's own driver prepares every query anew and queues reads behind an open transaction. */
function over(database: Database.Database): Db {
  const statements = new Map<string, Prepared>();
  function runNow({ sql, parameters }: Statement) {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= STATEMENT_CACHE_SIZE) statements.clear();
      statements.set(sql, (statement = prepare(database, sql)));
    }
    return statement(parameters);
  }
  return kyselyOver({
    dialect: DIALECT,
    run: async (statement) => runNow(statement),
    runAhead(statement, onRows) {
      const { rows } = runNow(statement);
      onRows?.(rows);
    },
  });
}

interface QueuedWrite {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export function openSqlite(file: string): Store {
  const writer = new Database(file);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // Waiting inside SQLite for another process, such as `muster import`, would block the event loop.
  writer.pragma('busy_timeout = 0');
  writer.pragma('wal_autocheckpoint = 4000');
  const reader = new Database(file, { readonly: true });
  for (const connection of [writer, reader]) {
    connection.pragma(`cache_size = -${CACHE_KIB}`);
    connection.pragma('temp_store = MEMORY');
  }
  // Any commit empties a reader's own cache, whereas mapped pages stay.
  reader.pragma(`mmap_size = ${2 ** 31}`);
  const writeDb = over(writer);
  const savepoint = writer.prepare('savepoint one');
  const release = writer.prepare('release one');
  const queue: QueuedWrite[] = [];
  let draining: Promise<void> | undefined;

  async function begin() {
    for (;;) {
      try {
        return writer.exec('begin immediate');
      } catch (error) {
        if (!(error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
        await sleep(BUSY_RETRY_MS);
      }
    }
  }

  /** Concurrent writes share one fsync; a savepoint keeps each one's failure to itself. */
  async function commitTogether(writes: QueuedWrite[]) {
    const outcomes: (() => void)[] = [];
    try {
      await begin();
      for (const write of writes) {
        savepoint.run();
        try {
          const result = await write.work(writeDb);
          release.run();
          outcomes.push(() => write.resolve(result));
        } catch (error) {
          // A full disk rolls back the whole transaction by itself.
          if (!writer.inTransaction) throw error;
          writer.exec('rollback to one; release one');
          outcomes.push(() => write.reject(error));
        }
      }
      writer.exec('commit');
    } catch (error) {
      if (writer.open && writer.inTransaction) writer.exec('rollback');
      return writes.forEach((write) => write.reject(error));
    }
    outcomes.forEach((settle) => settle());
  }

  async function drain() {
    while (queue.length > 0) {
      await nextTurn();
      await commitTogether(queue.splice(0, MAX_WRITES_PER_COMMIT));
    }
    draining = undefined;
  }

  return {
    engine: 'sqlite',
    db: over(reader),
    transact: <Result>(work: (db: Db) => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        queue.push({ work, resolve, reject });
        draining ??= drain();
      }),
    // There is only ever one writer.
    lock: async () => {},
    async snapshot(read) {
      const source = new Database(file, { readonly: true });
      try {
        source.exec('begin');
        const tables = source
          .prepare<[], string>(
            `select name from sqlite_schema where type = 'table' and name not like 'sqlite%' order by rowid`,
          )
          .pluck()
          .all();
        async function* rowsOf(table: string) {
          let batch: Record<string, unknown>[] = [];
          for (const row of source.prepare<[], Record<string, unknown>>(`select * from "${table}"`).iterate()) {
            if (batch.push(row) < SNAPSHOT_BATCH_SIZE) continue;
            yield batch;
            batch = [];
          }
          if (batch.length > 0) yield batch;
        }
        return await read({ tables, rowsOf });
      } finally {
        source.close();
      }
    },
    keepCopy: async (label) => void (await reader.backup(`${file}.${label}`)),
    async close() {
      await draining;
      reader.close();
      writer.close();
    },
  };
}
