import { formRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

export const useFormTemplate = (id: string) =>
  useApiQuery(formRoutes.get, { params: { id } }, { keep: true, alwaysFresh: true });
