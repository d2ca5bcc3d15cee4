import { taskRoutes } from '@muster/contract';
import { useApiPages, useApiQuery } from '@/hooks/useApiQuery';

export const useToCheckCount = () => useApiQuery(taskRoutes.toCheckCount, {}, { keep: true }).data?.count ?? 0;

export const useToCheck = () => useApiPages(taskRoutes.toCheck, { query: {} }, { keep: true, alwaysFresh: true });
