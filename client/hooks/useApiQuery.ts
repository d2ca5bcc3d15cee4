import type { Route, RouteInput } from '@muster/contract';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '@/services/api';
import { keyOf, NEVER_EXPIRES, type ItemOf, type PagedRoute } from '@/services/offline/cache';

interface FetchOptions {
  /** Saves the answer on the device, to be read offline. */
  keep?: boolean;
  enabled?: boolean;
  /** Shows the last input's answer while the next one loads, as a search should. */
  holdPrevious?: boolean;
  /** For data without live events: fetch it each time that it comes on screen. */
  alwaysFresh?: boolean;
}

const queryOptions = ({ keep, enabled, holdPrevious, alwaysFresh }: FetchOptions) => ({
  enabled,
  meta: { keep },
  ...(keep && NEVER_EXPIRES),
  ...(holdPrevious && { placeholderData: keepPreviousData }),
  ...(alwaysFresh && { staleTime: 0 }),
});

/** The cached answer of a GET route. */
export function useApiQuery<R extends Route>(route: R, input: RouteInput<R>, options: FetchOptions = {}) {
  return useQuery({ queryKey: keyOf(route, input), queryFn: () => api(route, input), ...queryOptions(options) });
}

/** The loaded pages of a list route, with their items joined. */
export function useApiPages<R extends PagedRoute>(route: R, input: RouteInput<R>, options: FetchOptions = {}) {
  const query = useInfiniteQuery({
    queryKey: keyOf(route, input),
    async queryFn({ pageParam: cursor }) {
      const { query } = input as { query?: object };
      return (await api(route, { ...input, query: { ...query, cursor } })) as R['response']['_output'];
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    ...queryOptions(options),
  });
  const items = useMemo(
    () => withoutRepeats<ItemOf<R>>(query.data?.pages.flatMap((page) => page.items) ?? []),
    [query.data],
  );
  return { ...query, items };
}

/** A live event can put a record on an earlier page than the one that the server later sends it on. */
function withoutRepeats<Item>(items: Item[]): Item[] {
  const seen = new Set<unknown>();
  return items.filter((item) => {
    const { id = item } = item as { id?: string };
    return !seen.has(id) && seen.add(id);
  });
}
