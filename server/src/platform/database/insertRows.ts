import type { Compilable } from 'kysely';
import { precompile } from './precompile';
import type { Db, Tables } from './store';

const MAX_ROWS_PER_STATEMENT = 128;
const FEW_ROWS = 8;

const runLengthFor = (rowsLeft: number) =>
  rowsLeft <= FEW_ROWS ? rowsLeft : Math.min(MAX_ROWS_PER_STATEMENT, 2 ** Math.floor(Math.log2(rowsLeft)));

type Value = string | number | null;
type Flat<Row> = { [Column in keyof Row]: Value };

/**
 * `precompile` for a statement over any number of rows, which must all have the same columns. More than a few rows go
 * in runs whose lengths are powers of two, so not many statements are ever built and prepared.
 */
export function precompileForRows<Row extends Flat<Row>, Result = unknown>(
  build: (db: Db, rows: Row[]) => Compilable<Result>,
) {
  const statements = new Map<number, (db: Db, values: Record<string, Value>) => Promise<Result[]>>();
  let knownColumns: (keyof Row)[] | undefined;

  const statementFor = (columns: (keyof Row)[], length: number) =>
    precompile((db, values: Record<string, Value>) => {
      const rowAt = (at: number) => columns.map((column, place) => [column, values[at * columns.length + place]]);
      return build(
        db,
        Array.from({ length }, (_, at) => Object.fromEntries(rowAt(at))),
      );
    });

  return async (db: Db, rows: readonly Row[]): Promise<Result[]> => {
    const results: Result[] = [];
    for (let at = 0; at < rows.length;) {
      const columns = (knownColumns ??= Object.keys(rows[0]!) as (keyof Row)[]);
      const length = runLengthFor(rows.length - at);
      if (!statements.has(length)) statements.set(length, statementFor(columns, length));
      const values: Value[] = [];
      for (const end = at + length; at < end; at++) for (const column of columns) values.push(rows[at]![column]);
      results.push(...(await statements.get(length)!(db, values as never)));
    }
    return results;
  };
}

/** Makes a fast insert of whole rows. Call it once, at the top of a module. */
export function rowInserter<Table extends keyof Tables>(table: Table) {
  const insert = precompileForRows((db, rows: Record<string, Value>[]) => db.insertInto(table).values(rows as never));
  return async (db: Db, rows: readonly Tables[Table][]): Promise<void> => void (await insert(db, rows as never));
}
