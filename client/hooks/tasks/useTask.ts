import { taskRoutes, type ChecklistItem, type Task } from '@muster/contract';
import { useShallow } from 'zustand/react/shallow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { hasCode } from '@/services/api';
import { useOutbox } from '@/services/offline/outbox';
import { waitingChanges } from '@/services/tasks/changes';
import { applyChanges } from '@/services/tasks/pending';
import { cachedTask } from '@/services/tasks/taskCache';
import type { TaskChange } from '@/services/tasks/taskChange';

/** Those of a task's waiting changes that the caller draws. Others do not make it render again. */
export const useChangesTo = (id: string, isDrawn: (change: TaskChange) => boolean) =>
  useOutbox(useShallow(({ entries }) => waitingChanges(entries).get(id)?.filter(isDrawn) ?? []));

/**
 * One task with its waiting changes applied, except answers, which `useSteps` applies. With `userId` it shows that
 * person's part. `isUnsent` says that the server does not have the task yet.
 */
export function useTask(id: string, userId = '') {
  const me = useMe();
  const changes = useChangesTo(id, ({ type }) => type !== 'tick');
  const isUnsent = changes.some(({ type }) => type === 'create');
  const isOthers = !!userId && userId !== me.id;
  const own = useApiQuery(taskRoutes.get, { params: { id } }, { keep: true, enabled: !isUnsent && !isOthers });
  const theirs = useApiQuery(taskRoutes.part, { params: { id, userId } }, { enabled: isOthers, alwaysFresh: true });
  const { data, error, refetch } = isOthers ? theirs : own;
  const isGone = !isUnsent && hasCode(error, 'notFound');
  const task = isGone ? undefined : applyChanges(isOthers ? data : cachedTask(id, data), changes, me);
  return { data: task, error: isUnsent ? null : error, refetch, changes, isUnsent, isGone };
}

/** A task's steps with the answers that wait to be sent. Answering renders only what uses this. */
export function useSteps(task: Task): ChecklistItem[] {
  const answers = useChangesTo(task.id, ({ type }) => type === 'tick');
  return applyChanges(task, answers, useMe())!.checklist;
}
