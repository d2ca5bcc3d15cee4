import { HOUR, isUnfinished, SECOND, type PageQuery, type PartFilter, type TaskPart } from '@muster/contract';
import { sql } from 'kysely';
import { loadPersonRefs, matchesName } from '../../directory';
import { conflict, fetchPage, forbidden, invalid, optionalIsoTime, tooMany } from '../../platform';
import type { Scope, Tx, UserActor } from '../../platform';
import { accessTask } from '../access';
import { pendingAssignees } from '../actions/parts';
import { notifyAboutTask } from '../notices/changes';
import type { TaskRow } from '../tables';

const NUDGE_INTERVAL = HOUR;

export async function accessEveryoneTask(scope: Scope, actor: UserActor, id: string) {
  const task = await accessTask(scope, actor, id);
  if (task.groupMode !== 'everyone') throw invalid('This task is not for everyone in a group.');
  return task;
}

export function pageOfParts({ db }: Scope, task: TaskRow, { state, q, ...page }: PartFilter & PageQuery) {
  let parts = db
    .selectFrom('taskParts as part')
    .innerJoin('users', 'users.id', 'part.assigneeId')
    .select(['users.id', 'users.name', 'users.email', 'users.department', 'users.sortName', 'part.completedAt'])
    .select(sql<TaskPart['state']>`case when participation = 'excused' then 'excused' else part.status end`.as('state'))
    .select(
      sql<number>`case when participation = 'excused' then 3 when part.status = 'done' then 2
        when part.status = 'inProgress' then 1 else 0 end`.as('rank'),
    )
    .where('part.taskId', '=', task.id)
    .where('participation', 'in', !state ? ['counted', 'excused'] : [state === 'excused' ? state : 'counted']);
  if (state === 'done' || state === 'notDone')
    parts = parts.where('part.status', state === 'done' ? '=' : '!=', 'done');
  if (q) parts = parts.where(matchesName(q));
  return fetchPage(
    db.selectFrom(parts.as('parts')).selectAll(),
    { by: { rank: 'number', sortName: 'text', id: 'text' } },
    page,
  );
}

export async function listParts(scope: Scope, task: TaskRow, query: PartFilter & PageQuery) {
  const { items, next } = await pageOfParts(scope, task, query);
  const person = await loadPersonRefs(
    scope,
    items.map(({ id }) => id),
  );
  const parts = items.map(({ id, state, completedAt }): TaskPart => ({
    id,
    person: person(id),
    cause: null,
    review: null,
    reason: null,
    hasLeft: false,
    state,
    completedAt: state === 'done' ? optionalIsoTime(completedAt) : null,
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
  const task = await accessEveryoneTask(tx, actor, id);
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
  const people = (await pendingAssignees(tx, task)).filter((userId) => userId !== actor.id);
  await notifyAboutTask(tx, actor, people, task, `${actor.name} reminds you of a task`);
  return { reminded: people.length };
}
