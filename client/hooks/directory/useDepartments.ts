import { directoryRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useDepartments = () => useApiQuery(directoryRoutes.departments, {});
