import { sql, type Expression, type SqlBool } from 'kysely';
import { isPinSignIn } from '../../accounts';
import { holdsRole } from '../../directory';
import { precompile, type Scope, type UserActor } from '../../platform';
import { forPairs } from '../queries/parts';
import type { TaskRow } from '../tables';

// The rule of who sees published work besides those who do it. Each is a condition on `publicationCopies`, named
// `copy`, and reads roles, leads and managers as they are now.

type Person = string | Expression<string>;

const leads = (userId: Person) => sql<SqlBool>`(copy."isPrivate" = 0 and (
  exists (select 1 from "siteLeads" as led where led."siteId" = copy."placeId" and led."userId" = ${userId})
  or exists (select 1 from sites as site join "regionLeads" as led on led."regionId" = site."regionId"
    where site.id = copy."placeId" and led."userId" = ${userId})))`;

/** The author and those with whom it is shared, wherever they could still publish. */
const owns = (userId: Person) => sql<SqlBool>`(
  exists (select 1 from "publicationOwners" as owned
    where owned."publicationId" = copy."publicationId" and owned."userId" = ${userId})
  and case when copy."isPrivate" = 1
    then exists (select 1 from memberships as joined
      where joined."conversationId" = copy."placeId" and joined."userId" = ${userId})
    else exists (select 1 from users where users.id = ${userId} and ${holdsRole('publisher')}) or ${leads(userId)} end)`;

export const seesWholeCopy = (userId: Person) => sql<SqlBool>`(${owns(userId)} or ${leads(userId)})`;

export const reportIdsOf = (userId: Person) =>
  sql<string>`(select report.id from users as report where report."managerId" = ${userId})`;

/** What someone may see of one copy, apart from what being in its group gives them. */
export interface Oversight {
  isOwner: boolean;
  seesAll: boolean;
  /** Their reports who have a part in it. */
  reportIds: string[];
}

const selectOverseers = precompile((db, { taskIds, userIds }: { taskIds: string[]; userIds: string[] }) => {
  const viewerId = sql.ref<string>('viewer.id');
  const copies = db.selectFrom('publicationCopies as copy').where('copy.taskId', 'in', taskIds);
  const whole = copies
    .crossJoin('users as viewer')
    .select(['copy.taskId', 'viewer.id as userId', sql<string | null>`null`.as('reportId')])
    .select(sql<number>`case when ${owns(viewerId)} then 1 else 0 end`.as('isOwner'))
    .where('viewer.id', 'in', userIds)
    .where(seesWholeCopy(viewerId));
  const ofReports = copies
    .crossJoin('users as report')
    .crossJoin('taskParts as part')
    .select(['copy.taskId', sql<string>`report."managerId"`.as('userId')])
    .select([sql<string | null>`report.id`.as('reportId'), sql<number>`0`.as('isOwner')])
    .where('copy.isPrivate', '=', sql.lit(0))
    .where('report.managerId', 'in', userIds)
    .whereRef('part.taskId', '=', 'copy.taskId')
    .whereRef('part.assigneeId', '=', 'report.id')
    .where('part.listState', '!=', sql.lit('deleted'));
  return whole.unionAll(ofReports);
});

/** Someone who looks at tasks. Only a job, which has no sign-in, gives a bare id. */
export type Onlooker = Pick<UserActor, 'id' | 'signedInWith'>;

/** A PIN sign-in oversees nothing. */
export async function loadOversight({ db }: Scope, tasks: TaskRow[], userIds: string[]) {
  const taskIds = tasks.flatMap((task) => (task.publicationId ? task.id : []));
  const rows = await forPairs(taskIds, userIds, (ids) => selectOverseers(db, ids));
  return (task: TaskRow, onlooker: Onlooker): Oversight | undefined => {
    if (isPinSignIn(onlooker)) return undefined;
    const own = rows.filter((row) => row.taskId === task.id && row.userId === onlooker.id);
    const seesAll = own.some((row) => row.reportId === null);
    const reportIds = task.groupMode === 'everyone' ? own.flatMap((row) => row.reportId ?? []) : [];
    if (!seesAll && reportIds.length === 0) return undefined;
    return { isOwner: own.some((row) => row.isOwner === 1), seesAll, reportIds };
  };
}
