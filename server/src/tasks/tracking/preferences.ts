import type { DailySummary } from '@muster/contract';
import type { Scope, Tx } from '../../platform';
import type { TaskPreferencesRow } from '../tables';

export const storedPreferences = ({ db }: Scope) =>
  db
    .selectFrom('taskPreferences')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('taskPreferences')
    .select('users.status');

export async function storePreferences({ db }: Tx, userId: string, changes: Partial<TaskPreferencesRow>) {
  await db
    .insertInto('taskPreferences')
    .values({ userId, ...changes })
    .onConflict((stored) => stored.column('userId').doUpdateSet(changes))
    .execute();
}

export async function readPreferences(scope: Scope, userId: string) {
  const row = await storedPreferences(scope).where('userId', '=', userId).executeTakeFirst();
  return {
    summary: row?.summary ? (JSON.parse(row.summary) as DailySummary) : null,
    feedToken: row?.feedSealed ? scope.secrets.unseal(row.feedSealed) : null,
  };
}
