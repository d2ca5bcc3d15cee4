import { inBatches, precompile, type Scope } from '../../platform';
import type { TaskRow } from '../tables';

const selectZones = precompile((db, { userIds }: { userIds: string[] }) =>
  db
    .selectFrom('users')
    .leftJoin('taskPreferences', 'taskPreferences.userId', 'users.id')
    .leftJoin('sites', 'sites.id', 'users.siteId')
    .select(({ fn }) => ['users.id', fn.coalesce('taskPreferences.timeZone', 'sites.timeZone').as('timeZone')])
    .where('users.id', 'in', userIds),
);

/** Where each of these people is: where their device last said, or else at their site. */
export async function loadTimeZones({ db }: Scope, ids: string[]): Promise<Map<string, string | undefined>> {
  const rows = await inBatches(ids, (userIds) => selectZones(db, { userIds }));
  return new Map(rows.map(({ id, timeZone }) => [id, timeZone ?? undefined]));
}

/** Whether its reminder depends on where the assignee is. */
export const remindsByMorning = (task: TaskRow) =>
  task.dueDate !== null && task.reminderMinutes !== null && task.listState === 'unfinished';
