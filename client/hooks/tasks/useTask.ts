import { taskRoutes } from '@muster/contract';
import { useAnswer } from '@/hooks/useAnswer';
import { useMe } from '@/hooks/useMe';
import { cachedTask } from '@/services/tasks/taskCache';
import { drawChanges } from '@/services/tasks/pending';
import { useWaitingChanges } from './usePendingTasks';

/** One task with its waiting changes drawn. `isUnsent` says that the server does not have it yet. */
export function useTask(id: string) {
  const me = useMe();
  const changes = useWaitingChanges().get(id) ?? [];
  const isUnsent = changes.some(({ type }) => type === 'create');
  const { data, error, refetch } = useAnswer(taskRoutes.get, { params: { id } }, { keep: true, enabled: !isUnsent });
  return { data: drawChanges(data ?? cachedTask(id), changes, me), error, refetch, changes, isUnsent };
}
