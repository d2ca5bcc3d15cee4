import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { ListCell } from './ListCell';
import { Loaded, Placeholder, Spinner, type Fetched, type PlaceholderProps } from './Placeholder';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: Fetched<unknown> & {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
  items: Item[];
  empty: PlaceholderProps;
}

/** A list with its loading, empty and error states, which fetches the next page as the end comes near. */
export function PagedList<Item>({ query, items, empty, ...list }: Props<Item>) {
  return (
    <Loaded query={query}>
      {() =>
        items.length === 0 && !list.ListHeaderComponent ? (
          <Placeholder {...empty} />
        ) : (
          <FlashList
            data={items}
            CellRendererComponent={ListCell}
            keyboardShouldPersistTaps="handled"
            // Holding the position would hide rows that arrive at the top.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
            ListEmptyComponent={<Placeholder {...empty} />}
            ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
            {...list}
          />
        )
      }
    </Loaded>
  );
}
