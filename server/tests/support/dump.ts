import { createHash } from 'node:crypto';

/** A fingerprint of each table's rows, the same on either engine and in any row order. */
export function dump({ store }, except = []) {
  return store.snapshot(async ({ tables, rowsOf }) => {
    const fingerprints = {};
    for (const table of tables.filter((name) => !except.includes(name))) {
      const lines = [];
      for await (const rows of rowsOf(table)) lines.push(...rows.map((row) => JSON.stringify(row)));
      fingerprints[table] = `${lines.length} rows, ${createHash('sha1').update(lines.sort().join('\n')).digest('hex')}`;
    }
    return fingerprints;
  });
}
