import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { restore } from '../../src/backup';
import { openContext } from '../../src/context';
import { readConfig } from '../../src/platform/config';
import { STORES_FOLDER } from '../fixtures/keptStore';
import { emptyStore } from '../support/testServer';

const DEFINITIONS = {
  sqlite: sql`select name, sql as definition from sqlite_schema order by name`,
  postgres: sql`
    select table_name || '.' || column_name as name,
      concat_ws(' ', ordinal_position, data_type, is_nullable, column_default) as definition
    from information_schema.columns where table_schema = current_schema()
    union all select indexname, indexdef from pg_indexes where schemaname = current_schema()
    union all select conname, pg_get_constraintdef(oid) from pg_constraint where connamespace = current_schema()::regnamespace
    union all select tgname, pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    order by 1, 2`,
};

async function schemaOf(env) {
  const { store, db } = await openContext(readConfig(env));
  return (await DEFINITIONS[store.engine].execute(db).finally(store.close)).rows;
}

test('a store upgraded from 0.1.0 has the tables, indexes and triggers of a fresh one', async () => {
  const upgraded = await emptyStore();
  await restore(readConfig(upgraded), join(STORES_FOLDER, '0.1.0.muster'));
  const fresh = await schemaOf(await emptyStore());
  expect(fresh.length).toBeGreaterThan(50);
  expect(await schemaOf(upgraded)).toEqual(fresh);
});
