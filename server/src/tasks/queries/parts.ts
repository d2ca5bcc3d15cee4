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

/** The active people who still have this task to do, or a page of them. */
export async function pendingAssignees(scope: Scope, task: TaskRow, page?: { after: string; size: number }) {
  if (task.listState !== 'unfinished') return [];
  const groupId = task.assigneeGroupId;
  const withParts = partsOf(scope, task.id)
    .innerJoin('users as assignee', 'assignee.id', 'taskParts.assigneeId')
    .select('assigneeId as userId')
    .where('listState', '=', 'unfinished')
    .where('assignee.status', '=', 'active')
    // A leaver's part may not have been removed yet.
    .$if(groupId !== null, (parts) =>
      parts.where(({ exists }) =>
        exists(activeMembers(scope, groupId!).select('userId').where('userId', '=', sql.ref<string>('assigneeId'))),
      ),
    );
  const isUnclaimed = task.groupMode === 'anyone' && !task.assigneeUserId;
  const people = isUnclaimed ? activeMembers(scope, groupId!).select('userId').as('people') : withParts.as('people');
  const rows = await scope.db
    .selectFrom(people)
    .select('userId')
    .$if(page !== undefined, (all) => all.where('userId', '>', page!.after).orderBy('userId').limit(page!.size))
    .execute();
  return rows.map((row) => row.userId);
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
