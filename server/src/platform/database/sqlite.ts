import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, type Dialect } from 'kysely';
import { backgroundCheckpoints } from './checkpoints';
import { kyselyOver } from './kyselyOver';
import { SNAPSHOT_BATCH_SIZE, type Db, type Store, type WriteOptions } from './store';

const STATEMENT_CACHE_SIZE = 1000;
/** Nothing else runs during a commit's writes, so it takes no more of them after this long. */
const MAX_COMMIT_MS = 25;
const CACHE_KIB = 32 * 1024;
const BUSY_RETRY_MS = 10;

const DIALECT: Omit<Dialect, 'createDriver'> = {
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
};

type Prepared = (parameters: readonly unknown[]) => { rows: unknown[]; numAffectedRows?: bigint };

function prepare(database: Database.Database, sql: string): Prepared {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader) return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });

  // Rows are read as lists and named here, which takes about half the time that better-sqlite3 needs.
  statement.raw();
  let names: string[] = [];
  let blank: Record<string, unknown> = {};
  function named(cells: unknown[]) {
    // A `select *` gains columns when a migration adds them.
    if (cells.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let at = 0; at < cells.length; at++) row[names[at]!] = cells[at];
    return row;
  }
  return (values) => ({ rows: statement.all(values).map(named) });
}

/** Kysely's own driver prepares every query anew and queues reads behind an open transaction. */
function over(database: Database.Database): Db {
  const statements = new Map<string, Prepared>();
  return kyselyOver({
    dialect: DIALECT,
    async run({ sql, parameters }) {
      if (statements.size >= STATEMENT_CACHE_SIZE) statements.clear();
      if (!statements.has(sql)) statements.set(sql, prepare(database, sql));
      return statements.get(sql)!(parameters);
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
  // A statement that writes many rows first copies each page that it changes, which is slow through a file.
  writer.pragma('temp_store = MEMORY');
  const reader = new Database(file, { readonly: true });
  for (const connection of [writer, reader]) connection.pragma(`cache_size = -${CACHE_KIB}`);
  // Any commit empties a reader's own cache, whereas mapped pages stay.
  reader.pragma(`mmap_size = ${2 ** 31}`);
  const checkpoints = backgroundCheckpoints(writer);
  const writeDb = over(writer);
  const savepoint = writer.prepare('savepoint one');
  const release = writer.prepare('release one');
  const queue: QueuedWrite[] = [];
  const bulkQueue: QueuedWrite[] = [];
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
  async function commitTogether(first: QueuedWrite) {
    const writes = [first];
    const outcomes: (() => void)[] = [];
    try {
      await begin();
      const deadline = performance.now() + MAX_COMMIT_MS;
      for (const write of writes) {
        // A savepoint copies every page that changes, and the first write has nobody else's work to protect.
        const isFirst = write === first;
        if (!isFirst) savepoint.run();
        try {
          const result = await write.work(writeDb);
          if (!isFirst) release.run();
          outcomes.push(() => write.resolve(result));
        } catch (error) {
          // A full disk rolls back the whole transaction by itself.
          if (isFirst || !writer.inTransaction) throw error;
          writer.exec('rollback to one; release one');
          outcomes.push(() => write.reject(error));
        }
        if (performance.now() < deadline) writes.push(...queue.splice(0, 1));
      }
      writer.exec('commit');
    } catch (error) {
      if (writer.open && writer.inTransaction) writer.exec('rollback');
      return writes.forEach((write) => write.reject(error));
    }
    outcomes.forEach((settle) => settle());
    checkpoints.afterCommit();
  }

  /** The queues take turns, so a request waits for one batch at most, and long work goes on under any load. */
  async function drain() {
    for (let isBulkTurn = false; queue.length + bulkQueue.length > 0;) {
      await setImmediate();
      const takesBulk: boolean = bulkQueue.length > 0 && (isBulkTurn || queue.length === 0);
      await commitTogether((takesBulk ? bulkQueue : queue).shift()!);
      isBulkTurn = !takesBulk;
    }
    draining = undefined;
  }

  return {
    engine: 'sqlite',
    db: over(reader),
    transact: <Result>(work: (db: Db) => Promise<Result>, { isBulk }: WriteOptions = {}) =>
      new Promise<Result>((resolve, reject) => {
        (isBulk ? bulkQueue : queue).push({ work, resolve, reject });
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
      await checkpoints.stop();
      reader.close();
      writer.close();
    },
  };
}
