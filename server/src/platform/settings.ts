import type { z } from 'zod';
import type { Scope, Tx } from './context';
import { precompile } from './database/precompile';

// Precompiled because creating a task and searching for people read a setting.
const selectValue = precompile((db, { name }: { name: string }) =>
  db.selectFrom('settings').select('value').where('name', '=', name),
);

/** A value that admins change while the server runs. The schema's defaults apply until then. */
export function defineSetting<Schema extends z.ZodObject>(name: string, schema: Schema) {
  return {
    async read({ db }: Scope): Promise<z.output<Schema>> {
      const [row] = await selectValue(db, { name });
      return schema.parse(row ? JSON.parse(row.value) : {});
    },
    async write({ db }: Tx, setting: z.output<Schema>): Promise<void> {
      const value = JSON.stringify(setting);
      await db
        .insertInto('settings')
        .values({ name, value })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
        .execute();
    },
  };
}
