import { taskRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useTimeline = (id: string, only: 'comments' | undefined, enabled: boolean) =>
  useApiPages(taskRoutes.timeline, { params: { id }, query: { only } }, { keep: true, enabled });
