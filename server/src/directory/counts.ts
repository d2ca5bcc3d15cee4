import { batchesOf, flag, type Db, type Scope, type Tables } from '../platform';
import type { UserRow } from './tables';

/** Replaces people as they were with people as they are, in the stored counts. */
export async function recountPeople(db: Db, before: UserRow[], after: UserRow[]): Promise<void> {
  const changes = new Map<string, Tables['peopleCounts']>();
  function count({ department, status, isExternal, lastSignInAt }: UserRow, step: number) {
    const hasSignedIn = flag(lastSignInAt !== null);
    const key = `${status} ${isExternal} ${hasSignedIn} ${department}`;
    const change = changes.get(key);
    if (change) change.size += step;
    else changes.set(key, { department, status, isExternal, hasSignedIn, size: step });
  }
  for (const user of before) count(user, -1);
  for (const user of after) count(user, 1);
  // In order of key, so that two transactions take the rows in the same order.
  const inOrder = [...changes.keys()].sort().map((key) => changes.get(key)!);
  for (const counts of batchesOf(inOrder.filter(({ size }) => size !== 0))) {
    await db
      .insertInto('peopleCounts')
      .values(counts)
      .onConflict((stored) =>
        stored
          .columns(['status', 'department', 'isExternal', 'hasSignedIn'])
          .doUpdateSet((row) => ({ size: row('peopleCounts.size', '+', row.ref('excluded.size')) })),
      )
      .execute();
  }
}

/** How many people have these values, without reading them. */
export async function countPeople({ db }: Scope, having: Partial<Omit<Tables['peopleCounts'], 'size'>>) {
  const { total } = await db
    .selectFrom('peopleCounts')
    .select((row) => row.fn.sum<number | null>('size').as('total'))
    .where((row) => row.and(having))
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

export const listDepartments = ({ db }: Scope) =>
  db
    .selectFrom('peopleCounts')
    .select((row) => ['department as name', row.fn.sum<number>('size').as('size')])
    .where('department', '!=', '')
    .where('status', '=', 'active')
    .groupBy('department')
    .having((row) => row.fn.sum('size'), '>', 0)
    .orderBy('department')
    .execute();
