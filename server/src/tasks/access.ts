import type { Task } from '@muster/contract';
import { notFound, type Actor, type Scope } from '../platform';
import type { TaskRow } from './tables';

export const groupsOf = ({ db }: Scope, userId: string) =>
  db.selectFrom('memberships').select('conversationId').where('userId', '=', userId);

/** A task is seen by its creator, its assignee and the members of its group. */
export const visibleTasks = (scope: Scope, userId: string) =>
  scope.db
    .selectFrom('tasks')
    .selectAll()
    .where('shelf', '!=', 'deleted')
    .where((task) =>
      task.or([
        task('creatorId', '=', userId),
        task('assigneeUserId', '=', userId),
        task('assigneeGroupId', 'in', groupsOf(scope, userId)),
      ]),
    );

/** For someone who can see the task, and so is its creator or an assignee. */
export function abilitiesOn(task: TaskRow, userId: string): Task['can'] {
  const isCreator = task.creatorId === userId;
  return { edit: isCreator, delete: isCreator, changeStatus: true };
}

export async function accessTask(scope: Scope, actor: Actor, id: string): Promise<TaskRow> {
  await scope.lock(`task:${id}`);
  const task = await visibleTasks(scope, actor.id).where('id', '=', id).executeTakeFirst();
  if (!task) throw notFound('task');
  return task;
}
