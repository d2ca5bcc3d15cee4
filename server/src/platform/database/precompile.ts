import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './store';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * Builds a hot query's SQL once instead of on every call. The builder gets placeholders, not values,
 * so it may only pass them on as single bound values.
 */
export function precompile<Values extends Record<string, string | number | null>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const compiledByDialect = new Map<unknown, CompiledQuery<Row>>();
  const slots = new Proxy({} as Values, { get: (_, name: string) => new Slot(name) });
  return async (db, values) => {
    const dialect = db.getExecutor().adapter.constructor;
    let compiled = compiledByDialect.get(dialect);
    if (!compiled) compiledByDialect.set(dialect, (compiled = build(db, slots).compile()));
    const parameters = compiled.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
