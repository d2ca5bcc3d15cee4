import { taskRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

/** With `userId`, it includes what that person answered. */
export const useTimeline = (id: string, query: { only?: 'comments'; userId?: string }, enabled: boolean) =>
  useApiPages(taskRoutes.timeline, { params: { id }, query }, { keep: true, enabled });
