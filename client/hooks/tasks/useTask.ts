import { taskRoutes } from '@muster/contract';
import { useShallow } from 'zustand/react/shallow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { ApiError } from '@/services/api';
import { useOutbox } from '@/services/offline/outbox';
import { waitingChanges } from '@/services/tasks/changes';
import { applyChanges, type TaskChange } from '@/services/tasks/pending';
import { cachedTask } from '@/services/tasks/taskCache';

/** Those of a task's waiting changes that the caller draws. Others do not make it draw again. */
export const useChangesTo = (id: string, isDrawn: (change: TaskChange) => boolean) =>
  useOutbox(useShallow(({ entries }) => waitingChanges(entries).get(id)?.filter(isDrawn) ?? []));

/**
 * One task with its waiting changes drawn, except ticks, which the checklist draws by itself.
 * `isUnsent` says that the server does not have the task yet.
 */
export function useTask(id: string) {
  const me = useMe();
  const changes = useChangesTo(id, ({ type }) => type !== 'tick');
  const isUnsent = changes.some(({ type }) => type === 'create');
  const { data, error, refetch } = useApiQuery(taskRoutes.get, { params: { id } }, { keep: true, enabled: !isUnsent });
  const isGone = !isUnsent && error instanceof ApiError && error.code === 'notFound';
  const task = isGone ? undefined : applyChanges(cachedTask(id, data), changes, me);
  return { data: task, error: isUnsent ? null : error, refetch, changes, isUnsent, isGone };
}
