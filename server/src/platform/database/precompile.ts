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

/**
 * Builds a hot query's SQL once instead of on every call. The builder gets placeholders, not values, so it may only
 * pass them on to be bound: single ones anywhere, and lists, never empty, to `in`.
 * Use it only on the paths that docs/architecture.md lists.
 */
export function precompile<Values extends Bindings, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const variants = new Map<Runner['dialect'], Map<string, Statement>>();
  let listNames: string[] | undefined;

  function compile(db: Db, values: Values): Statement {
    const slotFor = (_: Values, name: string) => {
      const value = values[name];
      return Array.isArray(value)
        ? Array.from({ length: paddedLength(value) }, (_, index) => new Slot(name, index))
        : new Slot(name);
    };
    return build(db, new Proxy({} as Values, { get: slotFor })).compile();
  }

  function bind(db: Db, { dialect }: Runner, values: Values): Statement {
    listNames ??= Object.keys(values).filter((name) => Array.isArray(values[name]));
    const shape = listNames.map((name) => paddedLength(values[name] as Value[])).join();
    const byShape = variants.get(dialect) ?? variants.set(dialect, new Map()).get(dialect)!;
    const { sql, parameters } = byShape.get(shape) ?? byShape.set(shape, compile(db, values)).get(shape)!;
    const bound = parameters.map((value) => (value instanceof Slot ? value.read(values) : value));
    return { sql, parameters: bound, isPrecompiled: true };
  }

  return async (db: Db, values: Values): Promise<Row[]> => {
    const runner = runnerOf(db);
    return (await runner.run(bind(db, runner, values))).rows as Row[];
  };
}
