import { flag, type Scope, type Tables } from '../platform';
import { storedCount } from './storedCounts';
import type { UserRow } from './tables';

export const recountPeople = storedCount(
  'peopleCounts',
  ({ department, status, isExternal, lastSignInAt }: UserRow) => [
    { department, status, isExternal, hasSignedIn: flag(lastSignInAt !== null) },
  ],
);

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
