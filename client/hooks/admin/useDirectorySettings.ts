import { directoryRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useDirectorySettings = () => useApiQuery(directoryRoutes.settings, {}, { alwaysFresh: true });
