import type { ReactNode } from 'react';
import { Button, Loaded, Text, View } from '@/components/ui';
import type { Fetched } from '@/components/ui/Placeholder';

interface Props<Item> {
  query: Fetched<unknown> & {
    items: Item[];
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage(): unknown;
  };
  /** Without it, an empty list draws nothing. */
  empty?: string;
  className?: string;
  children(item: Item): ReactNode;
}

export const Nothing = ({ text }: { text: string }) => (
  <Text tone="muted" className="px-2 py-6 text-center">
    {text}
  </Text>
);

/** A paged list within a page that scrolls. */
export function Rows<Item>({ query, empty, className, children }: Props<Item>) {
  return (
    <Loaded query={query}>
      {() => (
        <View>
          {query.items.length === 0 && !!empty && <Nothing text={empty} />}
          <View className={className}>{query.items.map(children)}</View>
          {query.hasNextPage && (
            <Button
              variant="ghost"
              label="Show more"
              loading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </View>
      )}
    </Loaded>
  );
}
