import type { Kysely } from 'kysely';

/** Every table, by name. Each feature's `tables.ts` adds its own. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}

/** Builds and runs queries. Transactions come from `Store.transact`. */
export type Db = Omit<Kysely<Tables>, 'transaction' | 'startTransaction' | 'connection'>;

/** Both engines store a boolean as 0 or 1, a time as milliseconds since 1970, and JSON as text. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);
export const isoTime = (time: number) => new Date(time).toISOString();
export const optionalIsoTime = (time: number | null) => (time === null ? null : isoTime(time));

/** The whole store as of one moment. Tables come in the order created, so rows come after those that they refer to. */
export interface Snapshot {
  tables: string[];
  rowsOf(table: string): AsyncIterable<Record<string, unknown>[]>;
}
export const SNAPSHOT_BATCH_SIZE = 1000;

export interface WriteOptions {
  /** Marks one batch of long work, so that no request has to wait for more than one such batch. */
  isBulk?: boolean;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Store {
  engine: 'sqlite' | 'postgres';
  /** Reads committed data. */
  db: Db;
  /** Resolves once the work is durable. The work may run more than once, so it must only touch the database. */
  transact<Result>(work: (db: Db) => Promise<Result>, options?: WriteOptions): Promise<Result>;
  /** Makes other transactions that lock any of these names wait until this one ends. They are taken in order. */
  lock(db: Db, ...names: string[]): Promise<void>;
  snapshot<Result>(read: (snapshot: Snapshot) => Promise<Result>): Promise<Result>;
  /** Keeps a copy of the embedded store beside it. PostgreSQL's copies are its operator's to make. */
  keepCopy(label: string): Promise<void>;
  close(): Promise<void>;
}

/** Splits rows or ids into batches that stay far below either engine's limit on bound values. */
export function batchesOf<Item>(items: readonly Item[], size = 500): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** Runs a query for each batch and joins the rows. An empty list runs nothing, since `in ()` is not valid SQL. */
export async function inBatches<Item, Row>(
  items: readonly Item[],
  query: (batch: Item[]) => Promise<Row[]>,
  size?: number,
): Promise<Row[]> {
  const rows: Row[][] = [];
  for (const batch of batchesOf(items, size)) rows.push(await query(batch));
  return rows.flat();
}
