import { sql } from 'kysely';
import { activeMembers } from '../../groups';
import { inBatches, precompile, type Scope } from '../../platform';
import type { TaskPartRow, TaskRow } from '../tables';

export const partsOf = ({ db }: Scope, taskId: string) => db.selectFrom('taskParts').where('taskId', '=', taskId);

const selectParts = precompile((db, { taskIds, userIds }: { taskIds: string[]; userIds: string[] }) =>
  db.selectFrom('taskParts').selectAll().where('taskId', 'in', taskIds).where('assigneeId', 'in', userIds),
);

/** Runs a query for a few people on many tasks, or many people on a few. */
export const forPairs = <Row>(
  allTaskIds: string[],
  allUserIds: string[],
  select: (ids: { taskIds: string[]; userIds: string[] }) => Promise<Row[]>,
) => inBatches(allTaskIds, (taskIds) => inBatches(allUserIds, (userIds) => select({ taskIds, userIds })));

export const loadParts = ({ db }: Scope, taskIds: string[], userIds: string[]) =>
  forPairs(taskIds, userIds, (ids) => selectParts(db, ids));

export const findPart = async (scope: Scope, taskId: string, assigneeId: string): Promise<TaskPartRow | undefined> =>
  (await loadParts(scope, [taskId], [assigneeId]))[0];

/** The ids of a group's next members. The concatenation keeps the planner from walking every group's members in order. */
export function memberIdsAfter({ db }: Scope, groupId: string, after: string) {
  const id = sql<string>`"userId" || ''`;
  return db
    .selectFrom('memberships')
    .select('userId')
    .where('conversationId', '=', groupId)
    .where(id, '>', after)
    .orderBy(id);
}

/** A page of the active people who still have this task to do. `next` is where the page after it starts. */
export async function pendingAssignees(scope: Scope, task: TaskRow, after: string, size: number) {
  if (task.listState !== 'unfinished') return { userIds: [], next: null };
  const groupId = task.assigneeGroupId;
  const withParts = partsOf(scope, task.id)
    .select('assigneeId as userId')
    .where('assigneeId', '>', after)
    .where(sql<string>`"listState" || ''`, '=', 'unfinished')
    .where('removedAt', 'is', null)
    .orderBy('assigneeId');
  const isUnclaimed = task.groupMode === 'anyone' && !task.assigneeUserId;
  const page = isUnclaimed
    ? memberIdsAfter(scope, groupId!, after).limit(size).as('page')
    : withParts.limit(size).as('page');
  // A leaver's part may not have been removed yet.
  const isMember = sql`and exists (select 1 from memberships where "userId" = users.id and "conversationId" = ${groupId})`;
  const activeId = sql<string | null>`(select id from users where id = page."userId" and status = 'active'
    ${groupId && !isUnclaimed ? isMember : sql``})`;
  const rows = await scope.db
    .selectFrom(page)
    .select(['userId', activeId.as('activeId')])
    .orderBy('userId')
    .execute();
  return { userIds: rows.flatMap((row) => row.activeId ?? []), next: rows[size - 1]?.userId ?? null };
}

export async function adminIdsOf(scope: Scope, groupId: string | null): Promise<string[]> {
  if (!groupId) return [];
  const admins = await activeMembers(scope, groupId).select('userId').where('role', '=', 'admin').execute();
  return admins.map((admin) => admin.userId);
}

export async function isActivePerson({ db }: Scope, userId: string): Promise<boolean> {
  const user = await db.selectFrom('users').select('status').where('id', '=', userId).executeTakeFirst();
  return user?.status === 'active';
}
