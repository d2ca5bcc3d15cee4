import { directoryRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const usePerson = (id: string) => useApiQuery(directoryRoutes.person, { params: { id } });
