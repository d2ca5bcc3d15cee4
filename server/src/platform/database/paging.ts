import { setImmediate } from 'node:timers/promises';
import type { Page, PageQuery } from '@muster/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { invalid } from '../errors';
import { precompile, type Bindings } from './precompile';
import type { Db } from './store';

const cursorPart = { number: z.int(), text: z.string().regex(/^[^\0]*$/) };

interface Ordering {
  /** Columns, none null and together unique, each selected under its own name. */
  by: Record<string, keyof typeof cursorPart>;
  direction?: 'asc' | 'desc';
}

/** The ordering's values in the last row of the page before, by column. */
function readCursor(cursor: string, { by }: Ordering): Bindings {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Object.fromEntries(
      Object.entries(by).map(([column, type], at) => [`after ${column}`, cursorPart[type].parse(values[at])]),
    );
  } catch {
    throw invalid('This cursor does not belong to this list.', 'cursor');
  }
}

function narrowToPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { by, direction = 'asc' }: Ordering,
  limit: number,
  after?: Bindings,
) {
  const columns = Object.keys(by).map((column) => sql.ref(column));
  const first = columns
    .reduce((ordered, column) => ordered.orderBy(column, direction), query)
    .limit(sql.lit(limit + 1));
  if (!after) return first;
  const values = Object.entries(by).map(([column, type]) =>
    type === 'number' ? sql`cast(${after[`after ${column}`]} as bigint)` : sql`${after[`after ${column}`]}`,
  );
  return first.where(
    sql<SqlBool>`(${sql.join(columns)}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(values)})`,
  );
}

function asPage<Row>(rows: Row[], { by }: Ordering, limit: number): Page<Row> {
  if (rows.length <= limit) return { items: rows, next: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const values = Object.keys(by).map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items: rows.slice(0, limit), next: Buffer.from(JSON.stringify(values)).toString('base64url') };
}

/** One page by keyset, so that a late page costs the same as the first. */
export async function fetchPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  ordering: Ordering,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const after = cursor ? readCursor(cursor, ordering) : undefined;
  return asPage((await narrowToPage(query, ordering, limit, after).execute()) as Row[], ordering, limit);
}

/** `fetchPage` for a hot list, with a builder as `precompile` takes. */
export function precompilePage<Values extends Bindings, Schema, From extends keyof Schema, Row>(
  build: (db: Db, values: Values) => SelectQueryBuilder<Schema, From, Row>,
  ordering: Ordering,
) {
  const variants = new Map<string, (db: Db, values: Values) => Promise<unknown[]>>();
  return async (db: Db, values: Values, { cursor, limit }: PageQuery): Promise<Page<Row>> => {
    const variant = `${limit} ${Boolean(cursor)}`;
    if (!variants.has(variant)) {
      const paged = (db: Db, slots: Values) =>
        narrowToPage(build(db, slots), ordering, limit, cursor ? slots : undefined);
      variants.set(variant, precompile(paged));
    }
    const rows = await variants.get(variant)!(db, cursor ? { ...values, ...readCursor(cursor, ordering) } : values);
    return asPage(rows as Row[], ordering, limit);
  };
}

/** Every item of a paged query, a page at a time, letting other requests run between pages. */
export async function* eachItem<Item>(pageAt: (cursor?: string) => Promise<{ items: Item[]; next: string | null }>) {
  for (let cursor: string | null | undefined; cursor !== null; await setImmediate()) {
    const page: Awaited<ReturnType<typeof pageAt>> = await pageAt(cursor);
    for (const item of page.items) yield item;
    cursor = page.next;
  }
}

/** Every row of a query that selects `id`, `limit` at a time. */
export const eachRow = <Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  limit: number,
) => eachItem((cursor) => fetchPage(query, { by: { id: 'text' } }, { cursor, limit }));
