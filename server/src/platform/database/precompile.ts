import type { Compilable } from 'kysely';
import { runnerOf, type Runner, type Statement } from './kyselyOver';
import type { Db } from './store';

type Value = string | number | null;
export type Bindings = Record<string, Value | readonly Value[]>;

class Slot {
  constructor(
    readonly name: string,
    readonly index?: number,
  ) {}

  /** A short list is padded with its first value, which changes nothing in `in (…)`. */
  read(values: Bindings) {
    const value = values[this.name];
    return Array.isArray(value) ? (this.index! < value.length ? value[this.index!] : value[0]) : value;
  }
}

const paddedLength = ({ length }: readonly unknown[]) => 2 ** Math.ceil(Math.log2(length));

interface Compiled extends Statement {
  hasAnswer: boolean;
}

/**
 * Builds a hot query's SQL once instead of on every call. The builder gets placeholders, not values, so it may only
 * pass them on to be bound: single ones anywhere, and lists, never empty, to `in`.
 * A write that returns no rows is not waited for, which saves a round trip.
 */
export function precompile<Values extends Bindings, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const variants = new Map<Runner['dialect'], Map<string, Compiled>>();
  let listNames: string[] | undefined;

  function compile(db: Db, values: Values): Compiled {
    const slotFor = (_: Values, name: string) => {
      const value = values[name];
      return Array.isArray(value)
        ? Array.from({ length: paddedLength(value) }, (_, index) => new Slot(name, index))
        : new Slot(name);
    };
    const { sql, parameters, query } = build(db, new Proxy({} as Values, { get: slotFor })).compile();
    const isWrite = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'].includes(query.kind);
    return { sql, parameters, hasAnswer: !isWrite || Boolean('returning' in query && query.returning) };
  }

  function bind(db: Db, { dialect }: Runner, values: Values): Compiled {
    listNames ??= Object.keys(values).filter((name) => Array.isArray(values[name]));
    const shape = listNames.map((name) => paddedLength(values[name] as Value[])).join();
    const byShape = variants.get(dialect) ?? variants.set(dialect, new Map()).get(dialect)!;
    const { sql, parameters, hasAnswer } = byShape.get(shape) ?? byShape.set(shape, compile(db, values)).get(shape)!;
    const bound = parameters.map((value) => (value instanceof Slot ? value.read(values) : value));
    return { sql, parameters: bound, hasAnswer, isHot: true };
  }

  async function run(db: Db, values: Values): Promise<Row[]> {
    const runner = runnerOf(db);
    const statement = bind(db, runner, values);
    if (statement.hasAnswer) return (await runner.run(statement)).rows as Row[];
    runner.runAhead(statement);
    return [];
  }

  /** For a write whose rows are needed only once the transaction has committed. */
  run.ahead = (db: Db, values: Values, onRows: (rows: Row[]) => void): void => {
    const runner = runnerOf(db);
    runner.runAhead(bind(db, runner, values), onRows as (rows: unknown[]) => void);
  };
  return run;
}
