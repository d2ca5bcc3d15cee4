import { directoryRoutes } from '@muster/contract';
import { queryClient, refetch } from '@/services/offline/cache';

/** After an admin's change to one or many people, which their trails and the overview show too. */
export function refetchPeople(): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith('/admin'),
  });
  for (const route of [directoryRoutes.search, directoryRoutes.person, directoryRoutes.departments])
    void refetch(route);
}
