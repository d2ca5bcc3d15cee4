import { siteAdminRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';

/** A form starts from this, so a cached answer is held back until a fresh one has come. */
export function useAdminSite(id: string) {
  const query = useApiQuery(siteAdminRoutes.get, { params: { id } }, { alwaysFresh: true });
  return { ...query, data: query.isFetchedAfterMount ? query.data : undefined };
}
