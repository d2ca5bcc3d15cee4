import { DIRECTORY_PAGE_SIZE } from '@muster/contract';
import { sql, type Compilable, type Expression, type SqlBool } from 'kysely';
import { precompile, type Db } from '../platform';

/** `within` is a department, or '' for the whole organisation. */
export type Prefix = { from: string; to: string; length: number; within: string };
export type Slice = { limit: number; offset: number };
/** The prefix of the rarest word, with a pattern for the start of each word (`start0`…) and for all of it (`whole0`…). */
export type Phrase = Prefix &
  Slice & { name: string; wordCount: number; startBits: number } & Record<`${'start' | 'whole'}${number}`, string>;

const storedCount = precompile((db, prefix: Prefix) =>
  db
    .selectFrom('namePartCounts')
    .select((row) => row.fn.sum<number | null>('size').as('total'))
    .where('within', '=', prefix.within)
    .where('part', '>=', prefix.from)
    .where('part', '<', prefix.to)
    .where('overlap', '<', prefix.length),
);
export const countStarting = async (db: Db, prefix: Prefix) => (await storedCount(db, prefix))[0]?.total ?? 0;

/** SQLite prepares a statement again for each new value of a bare `limit ?`. */
export const bound = (value: number) => sql<number>`cast(${value} as integer)`;

/** Hides a value from PostgreSQL's planner, which would otherwise keep making the same plan for each call. */
const unseen = <Value>(value: Value | Expression<Value>) => sql<Value>`(select ${value})`;

/** What the SQL itself depends on. PostgreSQL plans a statement anew on every call if these are left to its values. */
interface Shape {
  wordCount: number;
  isInDepartment: boolean;
  isUsualPage: boolean;
}

function byShape<Values extends Prefix & Slice & { wordCount?: number }, Row>(
  build: (db: Db, values: Values, shape: Shape) => Compilable<Row>,
) {
  const statements = new Map<string, (db: Db, values: Values) => Promise<Row[]>>();
  return (db: Db, values: Values) => {
    const { wordCount = 1, within, limit, offset } = values;
    const [isInDepartment, isUsualPage] = [within !== '', limit === DIRECTORY_PAGE_SIZE && offset === 0];
    const key = `${wordCount} ${isInDepartment} ${isUsualPage}`;
    if (!statements.has(key)) {
      statements.set(
        key,
        precompile((db, slots: Values) => build(db, slots, { wordCount, isInDepartment, isUsualPage })),
      );
    }
    return statements.get(key)!(db, values);
  };
}

/** One page of the active people with a part that starts with the prefix, each once however many of their parts do. */
const partsStarting = (db: Db, values: Prefix & Slice, shape: Shape, ...conditions: SqlCondition[]) =>
  db
    .selectFrom('nameParts')
    .where((row) =>
      row.and([...conditions, row('part', '>=', unseen(values.from)), row('part', '<', unseen(values.to))]),
    )
    .$if(shape.isInDepartment, (parts) => parts.where('department', '=', values.within))
    .where('overlap', '<', unseen(bound(values.length)))
    .where('isActive', '=', sql.lit(1))
    .$call((parts) =>
      shape.isUsualPage
        ? parts.limit(sql.lit(DIRECTORY_PAGE_SIZE))
        : parts.limit(bound(values.limit)).offset(bound(values.offset)),
    );
type SqlCondition = ReturnType<typeof sql<SqlBool>>;

/** The index is in result order: whole words come before longer ones, then names in order. */
export const pageOfWord = byShape((db, values: Prefix & Slice, shape) =>
  partsStarting(db, values, shape).select('userId as id').orderBy('part').orderBy('sortName').orderBy('userId'),
);

/** Walks the people who have the rarest word once, and checks the other words on each. */
export const pageOfPhrase = byShape((db, values: Phrase, shape) => {
  const places = [...Array(shape.wordCount).keys()];
  const mayHaveWords = sql<SqlBool>`("startBits" & ${values.startBits}) = ${values.startBits}`;
  const hasOtherWords = places.slice(1).map((at) => sql<SqlBool>`"allParts" like ${values[`start${at}`]}`);
  const wholeWords = places.map((at) => sql`"allParts" || ' ' like ${values[`whole${at}`]}`);
  const rank = sql`case when "sortName" = ${values.name} then 0 when ${sql.join(wholeWords, sql` and `)} then 1 else 2 end`;
  return partsStarting(db, values, shape, mayHaveWords, ...hasOtherWords)
    .select((row) => ['userId as id', row.fn.countAll<number>().over().as('total')])
    .orderBy(rank)
    .orderBy('sortName')
    .orderBy('userId');
});
