import type { Page, Route, RouteAnswer, RouteInput } from '@muster/contract';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retries and connectivity are handled by `request` and the socket.
    queries: {
      retry: false,
      networkMode: 'always',
      staleTime: 60_000,
      gcTime: 24 * 60 * 60_000,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** For what is saved on the device. An answer that expired from memory would be erased there too. */
export const NEVER_EXPIRES = { gcTime: Infinity };

export type PagedRoute = Route & { response: { _output: Page<unknown> } };
export type ItemOf<R extends PagedRoute> = R['response']['_output']['items'][number];
/** Part of a route's input. It selects every cached answer whose input contains it. */
type Selector<R extends Route> = { [Part in keyof RouteInput<R>]?: Partial<RouteInput<R>[Part]> };

export const keyOf = <R extends Route>(route: R, input: Selector<R> = {}) => [route.path, input] as const;

/** Fetches again what is on screen, and marks the rest to be fetched when it is next shown. */
export async function refetch<R extends Route>(route: R, input?: Selector<R>): Promise<void> {
  const queryKey = keyOf(route, input);
  // A first fetch that is under way may have been answered before the change, and invalidating alone would keep it.
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** Drops cached answers from memory and from the device. */
export function forget<R extends Route>(route: R, input?: Selector<R>): void {
  const queryKey = keyOf(route, input);
  queryClient.removeQueries({ queryKey, type: 'inactive' });
  void queryClient.resetQueries({ queryKey });
}

function edit<Data>(queryKey: readonly unknown[], change: (data: Data, input: never) => Data) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated, fetchStatus } = query.state;
    if (data !== undefined) {
      queryClient.setQueryData(query.queryKey, change(data as Data, query.queryKey[1] as never), {
        updatedAt: dataUpdatedAt,
      });
      if (isInvalidated) query.invalidate();
    }
    // The answer on its way may be older than this edit, and would overwrite it.
    if (fetchStatus === 'fetching') {
      const again = () =>
        queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
      void query.promise?.then(again, () => {});
    }
  }
}

export function editAnswer<R extends Route>(
  route: R,
  input: Selector<R>,
  change: (answer: RouteAnswer<R>) => RouteAnswer<R>,
) {
  edit(keyOf(route, input), change);
}

export function storeAnswer<R extends Route>(route: R, input: RouteInput<R>, answer: RouteAnswer<R>): void {
  editAnswer(route, input, () => answer);
  queryClient.setQueryData<unknown>(keyOf(route, input), answer);
}

/** Edits the loaded items of a paged list as one array. `complete` says that there are no further pages. */
export function editItems<R extends PagedRoute>(
  route: R,
  input: Selector<R>,
  change: (items: ItemOf<R>[], list: { input: RouteInput<R>; complete: boolean }) => ItemOf<R>[],
): void {
  edit<InfiniteData<Page<ItemOf<R>>>>(keyOf(route, input), ({ pages, pageParams }, listInput) => {
    const items = change(
      pages.flatMap((page) => page.items),
      { input: listInput, complete: pages.at(-1)?.next === null },
    );
    // Later pages keep their size, so each cursor stays near the end of its page; the first takes the difference.
    let end = items.length;
    const refilled = [...pages].reverse().map((page, at) => {
      const start = at === pages.length - 1 ? 0 : Math.max(0, end - page.items.length);
      const slice = items.slice(start, end);
      end = start;
      return { ...page, items: slice };
    });
    return { pages: refilled.reverse(), pageParams };
  });
}

export const cachedItems = <R extends PagedRoute>(route: R, input?: Selector<R>): ItemOf<R>[] =>
  queryClient
    .getQueriesData<InfiniteData<Page<ItemOf<R>>>>({ queryKey: keyOf(route, input) })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
