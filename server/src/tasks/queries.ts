import { isUnfinished } from '@muster/contract';
import type { PageQuery, Removed, RouteRequest, Task, TaskComment, taskRoutes, TaskStatus } from '@muster/contract';
import { activeMemberIds } from '../chat';
import { loadPersonRefs } from '../directory';
import { fetchPage, inBatches, isoTime, type Actor, type Feed, type Scope } from '../platform';
import { abilitiesOn, groupsOf, visibleTasks } from './access';
import { NO_DUE, type TaskCommentRow, type TaskRow } from './tables';

export const shelfFor = (status: TaskStatus) => (isUnfinished(status) ? 'unfinished' : status);

export async function presentTasks(scope: Scope, viewerId: string, rows: TaskRow[]): Promise<Task[]> {
  const person = await loadPersonRefs(
    scope,
    rows.flatMap((row) => [row.creatorId, row.assigneeUserId]),
  );
  const groups = await inBatches([...new Set(rows.flatMap((row) => row.assigneeGroupId ?? []))], (ids) =>
    scope.db.selectFrom('conversations').select(['id', 'name']).where('id', 'in', ids).execute(),
  );
  const groupNames = new Map<string | null, string | null>(groups.map((group) => [group.id, group.name]));
  return rows.map((row) => {
    const { shelf: _, ...fields } = row;
    return {
      ...fields,
      creator: person(row.creatorId),
      assignee: row.assigneeUserId ? person(row.assigneeUserId) : null,
      groupName: groupNames.get(row.assigneeGroupId) ?? null,
      dueAt: row.dueAt === NO_DUE ? null : isoTime(row.dueAt),
      checklist: JSON.parse(row.checklist),
      updatedAt: isoTime(row.updatedAt),
      can: abilitiesOn(row, viewerId),
    };
  });
}

export async function listTasks(scope: Scope, actor: Actor, query: RouteRequest<typeof taskRoutes.list>['query']) {
  const { filter, status } = query;
  let tasks = scope.db
    .selectFrom('tasks')
    .selectAll()
    .where('shelf', '=', shelfFor(status ?? 'open'));
  if (status) tasks = tasks.where('status', '=', status);
  if (filter === 'team') tasks = tasks.where('assigneeGroupId', 'in', groupsOf(scope, actor.id));
  else tasks = tasks.where(filter === 'created' ? 'creatorId' : 'assigneeUserId', '=', actor.id);
  const page = await fetchPage(tasks, { by: { dueAt: 'number', id: 'text' } }, query);
  return { ...page, items: await presentTasks(scope, actor.id, page.items) };
}

export async function presentComments(scope: Scope, rows: TaskCommentRow[]): Promise<TaskComment[]> {
  const person = await loadPersonRefs(
    scope,
    rows.map((row) => row.authorId),
  );
  return rows.map(({ authorId, ...row }) => ({ ...row, author: person(authorId), createdAt: isoTime(row.createdAt) }));
}

export async function listComments(scope: Scope, task: TaskRow, query: PageQuery) {
  const comments = scope.db.selectFrom('taskComments').selectAll().where('taskId', '=', task.id);
  const page = await fetchPage(comments, { by: { createdAt: 'number', id: 'text' }, direction: 'desc' }, query);
  return { ...page, items: await presentComments(scope, page.items) };
}

export const assigneesOf = async (scope: Scope, task: TaskRow): Promise<string[]> =>
  task.assigneeGroupId ? activeMemberIds(scope, task.assigneeGroupId) : [task.assigneeUserId!];

export const taskFeed: Feed<Task | Removed> = {
  async load(scope, actor, ids) {
    const rows = await inBatches(ids, (batch) => visibleTasks(scope, actor.id).where('id', 'in', batch).execute());
    const found = new Map((await presentTasks(scope, actor.id, rows)).map((task) => [task.id, task]));
    return ids.map((id) => found.get(id) ?? { id, removed: true });
  },
  async loadForEach(scope, id, userIds) {
    const row = await scope.db.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    const viewers = new Set(row.shelf === 'deleted' ? [] : [row.creatorId, ...(await assigneesOf(scope, row))]);
    const task = (await presentTasks(scope, row.creatorId, [row]))[0]!;
    return new Map(
      userIds.map((userId) => [
        userId,
        viewers.has(userId) ? { ...task, can: abilitiesOn(row, userId) } : { id, removed: true },
      ]),
    );
  },
};
