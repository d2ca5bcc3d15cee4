import { formRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

export const useFormTemplates = () =>
  useRenewedWhileWatched(useApiPages(formRoutes.list, { query: {} }, { keep: true, alwaysFresh: true }));
