import { HOUR, isUnfinished, SECOND, type PageQuery, type PartFilter, type TaskPart } from '@muster/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchesName } from '../../directory';
import { rolesIn } from '../../groups';
import { conflict, fetchPage, forbidden, invalid, optionalIsoTime, tooMany } from '../../platform';
import type { Scope, Tx, UserActor } from '../../platform';
import { accessTask, maySeePeople, maySeeWorkOf, viewTask, type AccessedTask } from '../access';
import { notifyAssignees } from '../notices/assignees';
import { loadNames, presentReason } from '../presenters';
import { partsOf } from '../queries/parts';
import { reasonOf } from '../rows';
import type { TaskRow, WorkColumns } from '../tables';

export const NUDGE_INTERVAL = HOUR;

export async function viewPeople(scope: Scope, actor: UserActor, id: string): Promise<AccessedTask> {
  const task = await viewTask(scope, actor, id);
  if (!task.hasPeople) throw invalid('This task is not for everyone in a group.');
  if (!maySeePeople(task, task.viewer))
    throw forbidden("Only its publishers and the site's leads can see who has done it.");
  return task;
}

const STATE = sql<TaskPart['state']>`case when "excusedAt" is not null then 'excused'
  when "earlierWork" is not null then 'done' else "taskParts".status end`;

const STATE_FILTERS: Record<NonNullable<PartFilter['state']>, RawBuilder<SqlBool>> = {
  done: sql`${STATE} = 'done'`,
  notDone: sql`${STATE} not in ('done', 'excused')`,
  excused: sql`${STATE} = 'excused'`,
  couldNot: sql`${STATE} = 'cancelled' and cause = 'couldNot'`,
  waiting: sql`review = 'waiting'`,
};

/** Those who count or are excused and, once a task has gone to one assignee, all who ever had a part in it. */
export async function pageOfParts(scope: Scope, task: TaskRow, { state, q, ...page }: PartFilter & PageQuery) {
  const rank = sql<number>`case ${STATE} when 'open' then 0 when 'inProgress' then 1 when 'cancelled' then 2
    when 'done' then 3 else 4 end`;
  const parts = partsOf(scope, task.id)
    .innerJoin('users', 'users.id', 'taskParts.assigneeId')
    .select(['users.id', 'users.name', 'users.email', 'users.department', 'users.sortName', 'removedAt', 'earlierWork'])
    .select(['taskParts.status', 'completedAt', 'completedBy', 'cause', 'review', 'reason'])
    .select([STATE.as('state'), rank.as('rank')])
    .$if(task.groupMode === 'everyone', (all) => all.where('listState', '!=', 'deleted'))
    .$if(!!state, (all) => all.where(STATE_FILTERS[state!]))
    .$if(!!q, (all) => all.where(matchesName(q!)));
  const { items, next } = await fetchPage(
    scope.db.selectFrom(parts.as('parts')).selectAll(),
    { by: { rank: 'number', sortName: 'text', id: 'text' } },
    page,
  );
  // Someone who was given the whole task after finishing their part is listed with that finish.
  const withRecord = items.map((part) => ({
    ...part,
    ...(JSON.parse(part.earlierWork ?? '{}') as Partial<WorkColumns>),
  }));
  return { items: withRecord, next };
}

export async function listParts(scope: Scope, task: AccessedTask, query: PartFilter & PageQuery) {
  const { items, next } = await pageOfParts(scope, task, query);
  const ids = items.map(({ id }) => id);
  const { person } = await loadNames(scope, [task], '', [...ids, ...items.map((part) => reasonOf(part)?.byId ?? null)]);
  const members =
    task.groupMode === 'everyone' && task.assigneeGroupId && (await rolesIn(scope, task.assigneeGroupId, ids));
  const parts = items.map((part): TaskPart => ({
    id: part.id,
    person: person(part.id),
    state: part.state,
    completedAt: optionalIsoTime(part.completedAt),
    cause: part.cause,
    review: part.review,
    reason: maySeeWorkOf(task, task.viewer, part.id) ? presentReason(part, person) : null,
    hasLeft: members ? !members.has(part.id) : part.removedAt !== null,
  }));
  return { items: parts, next };
}

export async function nextNudgeAt(scope: Scope, task: TaskRow): Promise<number | null> {
  const last = await scope.db
    .selectFrom('taskNudges')
    .select('sentAt')
    .where('taskId', '=', task.id)
    .executeTakeFirst();
  return last && last.sentAt + NUDGE_INTERVAL > scope.now() ? last.sentAt + NUDGE_INTERVAL : null;
}

export async function nudge(tx: Tx, actor: UserActor, id: string): Promise<{ reminded: number }> {
  const task = await accessTask(tx, actor, id);
  if (task.groupMode !== 'everyone') throw invalid('This task is not for everyone in a group.');
  if (!task.can.manage) throw forbidden("Only the task's creator and the group's admins can send a reminder.");
  if (!isUnfinished(task.status)) throw conflict('This task is finished.');
  const next = await nextNudgeAt(tx, task);
  if (next) throw tooMany('They were reminded less than an hour ago.', Math.ceil((next - tx.now()) / SECOND));
  const sentAt = tx.now();
  await tx.db
    .insertInto('taskNudges')
    .values({ taskId: id, sentAt })
    .onConflict((stored) => stored.column('taskId').doUpdateSet({ sentAt }))
    .execute();
  await notifyAssignees(tx, actor, task, { title: `${actor.name} reminds you of a task` });
  return partsOf(tx, id)
    .select(({ fn }) => fn.countAll<number>().as('reminded'))
    .where('listState', '=', 'unfinished')
    .where('assigneeId', '!=', actor.id)
    .executeTakeFirstOrThrow();
}
