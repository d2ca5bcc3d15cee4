import { DAY, personShownIn, showsFinished, type ZonedView } from '@muster/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { DateTime } from 'luxon';
import { COUNTED_STATES } from '../rows';
import { NO_DUE, type ListState } from '../tables';
import { isAmong, matchesWords } from './search';

/** An all-day task ends in its own zone, which is less than this from the viewer's. */
const ZONE_SPREAD = 2 * DAY;

/** PostgreSQL cannot infer the type of a bound number in every position. */
export const moment = (time: number) => sql<number>`cast(${time} as bigint)`;
export const countWhere = (condition: RawBuilder<unknown>) => sql<number>`count(*) filter (where ${condition})`;

const myGroups = (userId: string) => sql`select "conversationId" from memberships where "userId" = ${userId}`;

/** A person and their groups: those to whom a task of theirs can be assigned. */
export const ownAudiences = (userId: string) => sql<string>`(${myGroups(userId)} union all select ${userId})`;

/** Whose tasks the view is drawn from. */
function ownersOf(viewerId: string, { filter, groupId }: Pick<ZonedView, 'filter' | 'groupId'>) {
  if (filter === 'created') return sql`(${viewerId})`;
  if (filter === 'assigned') return ownAudiences(viewerId);
  return groupId ? sql`(${myGroups(viewerId)} and "conversationId" = ${groupId})` : sql`(${myGroups(viewerId)})`;
}

/** A condition on `tasks`, named `task`: those of the viewer's groups, or those that they created and did not publish. */
export function inScope(viewerId: string, scope: Pick<ZonedView, 'filter' | 'groupId'>) {
  const owners = ownersOf(viewerId, scope);
  // Of a published task that each person does, only a group's admins see more than their own part.
  const isForMembers = sql`(task."groupMode" != 'everyone' or task."publicationId" is null
    or task."assigneeGroupId" || '' in (${myGroups(viewerId)} and role = 'admin'))`;
  if (scope.filter === 'team')
    return sql<SqlBool>`task."assigneeGroupId" is not null and task."assigneeGroupId" in ${owners} and ${isForMembers}`;
  // `|| ''` keeps the planner on the creator's index.
  const inGroup = scope.groupId ? sql`and task."assigneeGroupId" || '' = ${scope.groupId}` : sql``;
  return sql<SqlBool>`task."creatorId" in ${owners} and task."publicationId" is null ${inGroup}`;
}

export const stateList = (states: ListState[]) => sql`(${sql.join(states.map((state) => sql.lit(state)))})`;

function listStatesOf({ status, cause, review }: ZonedView): ListState[] {
  if (cause) return [cause];
  if (status === 'cancelled') return ['cancelled', 'couldNot', 'missed'];
  return status === 'done' ? ['done'] : review && !status ? COUNTED_STATES : ['unfinished'];
}

const HAS_NO_ACTIVE_ASSIGNEE = sql`(
  exists (select 1 from users where users.id = task."assigneeUserId" and users.status = 'disabled')
  or exists (select 1 from conversations where conversations.id = task."assigneeGroupId" and "memberCount" = 0))`;

/**
 * The tasks of a view, with nothing selected yet. `item` names what carries the status and the times: one person's
 * part where the view is about a person, and otherwise the task. `fact` names what is the same for everyone. Most views
 * are answered from one index, since a person's tasks lie scattered through the table.
 */
export function queryView(viewerId: string, view: ZonedView, now: number) {
  const { filter, personId, status, timeZone } = view;
  const shownId = personShownIn(view, viewerId);
  const byPart = shownId !== undefined;
  const item = (column: string) => sql.ref<number>(`${byPart ? 'part' : 'task'}.${column}`);
  const id = sql.ref<string>(byPart ? 'part.taskId' : 'task.id');
  const fact = (column: 'sortTitle' | 'priority' | 'createdAt') =>
    byPart ? sql`coalesce(${item(column)}, (select ${sql.id(column)} from tasks where id = ${id}))` : item(column);
  const owners = ownersOf(viewerId, view);
  const states = listStatesOf(view);
  const [dueAt, dueDate, completedAt] = [item('dueAt'), item('dueDate'), item('completedAt')];

  function dueBound(day: string, side: '>=' | '<=') {
    const start = DateTime.fromISO(day, { zone: timeZone });
    const [edge, slack] = side === '>=' ? [start, -ZONE_SPREAD] : [start.endOf('day'), ZONE_SPREAD];
    return sql`${dueAt} ${sql.raw(side)} ${edge.toMillis() + slack} and ${dueAt} < ${sql.lit(NO_DUE)}
      and coalesce(${dueDate} ${sql.raw(side)} ${day}, ${dueAt} ${sql.raw(side)} ${edge.toMillis()})`;
  }

  const scope = filter !== 'assigned' && inScope(viewerId, view);
  // Unfinished tasks are few enough to collect from the scope's index. Finished ones pile up, so each is looked up.
  const collectsScope = byPart && states.join() === 'unfinished';
  const onTask = [
    !collectsScope && scope,
    filter === 'assigned' && personId && sql`task."creatorId" || '' = ${personId}`,
    filter !== 'assigned' &&
      personId === 'nobody' &&
      sql`task."groupMode" = 'anyone' and task."assigneeUserId" is null`,
    filter !== 'assigned' && personId === 'departed' && HAS_NO_ACTIVE_ASSIGNEE,
  ].filter(Boolean);
  const onItem = [
    byPart && sql`part."assigneeId" in ${filter === 'assigned' ? owners : sql`(${shownId})`}`,
    filter === 'assigned' && sql`part."audienceId" in ${owners}`,
    filter === 'assigned' && view.groupId && sql`part."audienceId" = ${view.groupId}`,
    sql`${item('listState')} in ${stateList(states)}`,
    view.review && sql`${item('review')} is not null and ${item('review')} = ${view.review}`,
    status && !showsFinished(view) && sql`${item('status')} = ${status}`,
    view.priority && sql`${fact('priority')} = ${view.priority}`,
    view.due === 'overdue' && sql`${dueAt} < ${now}`,
    view.due === 'none' && sql`${dueAt} = ${sql.lit(NO_DUE)}`,
    view.dueFrom && dueBound(view.dueFrom, '>='),
    view.dueTo && dueBound(view.dueTo, '<='),
    view.finishedFrom && sql`${completedAt} >= ${Date.parse(view.finishedFrom)}`,
    view.finishedBefore && sql`${completedAt} < ${Date.parse(view.finishedBefore)}`,
    view.timing && sql`${completedAt} ${sql.raw(view.timing === 'late' ? '>' : '<=')} ${dueAt}`,
    collectsScope &&
      scope &&
      isAmong(id, sql`select id from tasks as task where ${scope} and task."listState" = 'unfinished'`),
    view.q && matchesWords(id, owners, view.q),
  ].filter(Boolean);

  // SQLite reads a cross join in the order written.
  const joined = byPart && onTask.length > 0;
  const source = byPart
    ? sql`"taskParts" as part ${joined ? sql`cross join tasks as task` : sql``}`
    : sql`tasks as task`;
  const conditions = [...(joined ? [sql`task.id = part."taskId"`] : []), ...onItem, ...onTask];
  return { id, item, fact, from: sql`from ${source} where ${sql.join(conditions, sql` and `)}` };
}
