import pg from 'pg';
import type { Statement } from './kyselyOver';

const MAX_PREPARED = 600;
/** Queries with more values are batches, whose text differs each time. */
const MAX_PREPARED_VALUES = 60;
/** Past this, the database gets on with what there is while the rest is being built. */
const MAX_GATHERED_BYTES = 8192;
const READ_CONNECTIONS = 4;
/** A connection that has not answered for this long is on a slow query, so further reads avoid it. */
const STALLED_MS = 10;

const names = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function nameFor({ sql, parameters: { length }, isHot }: Statement) {
  // Only a plan made for the values hashes a long list. One for any values may compare each row with all of it.
  if (length > MAX_PREPARED_VALUES && sql.startsWith('select')) return undefined;
  const isWorthIt = isHot
    ? names.size < 2 * MAX_PREPARED
    : length > 0 && length <= MAX_PREPARED_VALUES && names.size < MAX_PREPARED;
  if (isWorthIt && !names.has(sql)) names.set(sql, `s${names.size}`);
  return names.get(sql);
}

/** Sends a query without waiting for earlier ones. Those of one turn of the event loop share a system call. */
export function send(client: pg.PoolClient, statement: Statement): Promise<pg.QueryResult> {
  const { stream } = client.connection;
  if (stream.writableCorked === 0) {
    stream.cork();
    setImmediate(() => stream.uncork());
  } else if (stream.writableLength > MAX_GATHERED_BYTES) {
    stream.uncork();
    stream.cork();
  }
  return new Promise((resolve, reject) => {
    // Given a configuration object instead, pg would copy it property by property.
    const query = new pg.Query(statement.sql, statement.parameters as unknown[], (error, result) =>
      error ? reject(error) : resolve(result),
    );
    client.query(Object.assign(query, { name: nameFor(statement) }));
  });
}

interface Lane {
  client?: Promise<pg.PoolClient>;
  waiting: number;
  activeAt: number;
}

/** Reads share as few connections as keep up, since waking a database process costs more than an indexed read. */
export function sharedReads(pool: pg.Pool) {
  const lanes: Lane[] = Array.from({ length: READ_CONNECTIONS }, () => ({ waiting: 0, activeAt: 0 }));

  async function open(lane: Lane) {
    try {
      const client = await pool.connect();
      return client.once('error', () => {
        lane.client = undefined;
        client.release(true);
      });
    } catch (error) {
      lane.client = undefined;
      throw error;
    }
  }

  return {
    async read(statement: Statement): Promise<pg.QueryResult> {
      const now = performance.now();
      const lane =
        lanes.find(({ waiting, activeAt }) => waiting === 0 || now - activeAt < STALLED_MS) ??
        lanes.reduce((best, other) => (other.activeAt > best.activeAt ? other : best));
      if (lane.waiting++ === 0) lane.activeAt = now;
      try {
        return await send(await (lane.client ??= open(lane)), statement);
      } finally {
        lane.waiting--;
        lane.activeAt = performance.now();
      }
    },
    async close() {
      for (const lane of lanes) (await lane.client?.catch(() => undefined))?.release();
    },
  };
}
