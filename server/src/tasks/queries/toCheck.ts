import type { Page, PageQuery, WorkToCheck } from '@muster/contract';
import { sql } from 'kysely';
import { groupIdsOf } from '../../groups';
import { fetchPage, isoTime, type Scope } from '../../platform';
import { loadTasks } from '../access';
import { loadNames, presentParts } from '../presenters';

function waitingFor(scope: Scope, userId: string) {
  const managedGroups = groupIdsOf(scope, userId).where('role', '=', 'admin');
  return scope.db
    .selectFrom('taskParts')
    .where('checkerId', 'is not', null)
    .where('checkerId', 'in', sql<string>`(select * from ${managedGroups} as managed union all select ${userId})`)
    .where('listState', '=', 'done')
    .where('assigneeId', '!=', userId)
    .where('completedBy', '!=', userId);
}

export const countToCheck = (scope: Scope, userId: string) =>
  waitingFor(scope, userId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();

export async function listToCheck(scope: Scope, userId: string, query: PageQuery): Promise<Page<WorkToCheck>> {
  const { items, next } = await fetchPage(
    waitingFor(scope, userId).select(['taskId', 'assigneeId', 'completedBy', 'completedAt']),
    { by: { completedAt: 'number', taskId: 'text', assigneeId: 'text' } },
    query,
  );
  const rows = await loadTasks(scope, [...new Set(items.map((part) => part.taskId))]);
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  const shown = items.map((part) => ({ row: rowOf.get(part.taskId)!, personId: part.assigneeId }));
  const tasks = await presentParts(scope, userId, shown);
  const taskOf = new Map(tasks.map((task) => [task.id + (task.part?.userId ?? ''), task]));
  const { person } = await loadNames(
    scope,
    rows,
    userId,
    items.map((part) => part.completedBy),
  );
  const work = items.flatMap(({ taskId, assigneeId, completedBy, completedAt }) => {
    const task = taskOf.get(taskId + assigneeId) ?? taskOf.get(taskId);
    if (!task) return [];
    return { id: `${taskId}/${assigneeId}`, task, person: person(completedBy!), finishedAt: isoTime(completedAt!) };
  });
  return { items: work, next };
}
