import type { Page, PageQuery, WorkToCheck } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { isPinSignIn } from '../../accounts';
import { groupIdsOf } from '../../groups';
import { fetchPage, isoTime, type Scope, type UserActor } from '../../platform';
import { loadTasks } from '../access';
import { loadNames, presentParts } from '../presenters';

/** Published work comes to a person by name only because they oversee it, which a PIN sign-in does not. */
const needsNoOversight = (userId: string) => sql<SqlBool>`("taskParts"."checkerId" != ${userId}
  or not exists (select 1 from tasks where tasks.id = "taskParts"."taskId" and tasks."publicationId" is not null))`;

function waitingFor(scope: Scope, actor: UserActor) {
  const userId = actor.id;
  const managedGroups = groupIdsOf(scope, userId).where('role', '=', 'admin');
  return scope.db
    .selectFrom('taskParts')
    .where('checkerId', 'is not', null)
    .where('checkerId', 'in', sql<string>`(select * from ${managedGroups} as managed union all select ${userId})`)
    .where('listState', '=', 'done')
    .where('assigneeId', '!=', userId)
    .where('completedBy', '!=', userId)
    .$if(isPinSignIn(actor), (parts) => parts.where(needsNoOversight(userId)));
}

export const countToCheck = (scope: Scope, actor: UserActor) =>
  waitingFor(scope, actor)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();

export async function listToCheck(scope: Scope, actor: UserActor, query: PageQuery): Promise<Page<WorkToCheck>> {
  const { items, next } = await fetchPage(
    waitingFor(scope, actor).select(['taskId', 'assigneeId', 'completedBy', 'completedAt']),
    { by: { completedAt: 'number', taskId: 'text', assigneeId: 'text' } },
    query,
  );
  const rows = await loadTasks(scope, [...new Set(items.map((part) => part.taskId))]);
  const rowOf = new Map(rows.map((row) => [row.id, row]));
  const shown = items.map((part) => ({ row: rowOf.get(part.taskId)!, personId: part.assigneeId }));
  const tasks = await presentParts(scope, actor, shown);
  const taskOf = new Map(tasks.map((task) => [task.id + (task.part?.userId ?? ''), task]));
  const { person } = await loadNames(
    scope,
    rows,
    actor.id,
    items.map((part) => part.completedBy),
  );
  const work = items.flatMap(({ taskId, assigneeId, completedBy, completedAt }) => {
    const task = taskOf.get(taskId + assigneeId) ?? taskOf.get(taskId);
    if (!task) return [];
    return { id: `${taskId}/${assigneeId}`, task, person: person(completedBy!), finishedAt: isoTime(completedAt!) };
  });
  return { items: work, next };
}
