import { consoleRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useOverview = () => useApiQuery(consoleRoutes.overview, {}, { alwaysFresh: true });
