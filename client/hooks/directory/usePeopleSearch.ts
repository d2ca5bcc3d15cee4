import { DIRECTORY_PAGE_SIZE, directoryRoutes, MIN_SEARCH_LENGTH } from '@muster/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { api } from '@/services/api';
import { keyOf } from '@/services/offline/cache';

/** Searches once two characters have been typed. Until then it lists everyone. */
export function usePeopleSearch(
  typed: string,
  filter: { department?: string; siteId?: string; withDisabled?: string } = {},
) {
  const settled = useDebounced(typed.trim());
  const q = settled.length >= MIN_SEARCH_LENGTH ? settled : '';
  const query = useInfiniteQuery({
    queryKey: keyOf(directoryRoutes.search, { query: { q, ...filter } }),
    queryFn: ({ pageParam: page }) => api(directoryRoutes.search, { query: { q, ...filter, page } }),
    initialPageParam: 1,
    getNextPageParam: ({ total }, _, page) => (page * DIRECTORY_PAGE_SIZE < total ? page + 1 : null),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
  return {
    ...query,
    q,
    // Someone added between two pages pushes a person from one onto the next.
    items: [...new Map(query.data?.pages.flatMap((page) => page.items.map((it) => [it.id, it] as const))).values()],
    total: query.data?.pages[0]?.total,
  };
}
