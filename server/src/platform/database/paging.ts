import type { Page, PageQuery } from '@muster/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { invalid } from '../errors';

const cursorPart = { number: z.int(), text: z.string().regex(/^[^\0]*$/) };

export interface Ordering {
  /** Columns, none null and together unique, each selected under its own name. */
  by: Record<string, keyof typeof cursorPart>;
  direction?: 'asc' | 'desc';
}

function readCursor(cursor: string, types: (keyof typeof cursorPart)[]) {
  try {
    const values: unknown[] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return types.map((type, at) => {
      const value = cursorPart[type].parse(values[at]);
      return type === 'number' ? sql`cast(${value} as bigint)` : sql`${value}`;
    });
  } catch {
    throw invalid('This cursor does not belong to this list.', 'cursor');
  }
}

/** One page by keyset, so that a late page costs the same as the first. */
export async function fetchPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { by, direction = 'asc' }: Ordering,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = Object.keys(by);
  let paged = columns.reduce((ordered, column) => ordered.orderBy(sql.ref(column), direction), query);
  if (cursor) {
    const after = readCursor(cursor, Object.values(by));
    const key = sql.join(columns.map((column) => sql.ref(column)));
    paged = paged.where(sql<SqlBool>`(${key}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(after)})`);
  }
  const rows = (await paged.limit(sql.lit(limit + 1)).execute()) as Row[];
  if (rows.length <= limit) return { items: rows, next: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const values = columns.map((column) => last[column.slice(column.indexOf('.') + 1)]);
  return { items: rows.slice(0, limit), next: Buffer.from(JSON.stringify(values)).toString('base64url') };
}
