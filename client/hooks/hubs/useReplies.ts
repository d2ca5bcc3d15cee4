import { postRoutes } from '@muster/contract';
import { useEffect } from 'react';
import { useApiPages } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';

/** How many replies are fetched to reach a linked one. */
const MOST_TO_LOAD = 500;

/** A post's replies, newest first. It loads earlier pages until it has `linkedId`. */
export function useReplies(postId: string, linkedId?: string) {
  const query = useRenewedWhileWatched(
    useApiPages(postRoutes.replies, { params: { id: postId }, query: {} }, { keep: true, alwaysFresh: true }),
  );
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isMissing = !!linkedId && items.length < MOST_TO_LOAD && !items.some(({ id }) => id === linkedId);
  useEffect(() => {
    if (isMissing && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isMissing, items, hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}
