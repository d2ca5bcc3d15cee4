import { countUnread, type Chat } from '@muster/contract';
import { useEffect, useState } from 'react';
import { useIsWatched } from '@/hooks/useIsWatched';
import { readMarkOf } from '@/services/chat/chatCache';
import type { ChatHistory } from './useChatHistory';

/** How many messages are fetched to reach the first unread one. */
const MOST_TO_LOAD = 500;

/**
 * Where the "New" line is, and the row that a topic opens at. Both stay put while the topic is read, and move on when
 * messages arrive while it is out of sight. With `seeks`, earlier pages are loaded to reach that row. If it
 * lies too far back, the line is at the opening row and `hasMoreAbove` is set.
 */
export function useFirstUnread(chat: Chat, topicId: string | null, history: ChatHistory, seeks: boolean) {
  const { rows, items, hasNextPage, isFetching, isError, fetchNextPage } = history;
  const mark = readMarkOf(chat, topicId);
  const firstUnread = countUnread([mark]) > 0 ? mark.readSeq + 1 : undefined;
  const [{ from, startKey }, setPlace] = useState<{ from?: number; startKey?: string }>({ from: firstUnread });
  const isWatched = useIsWatched();

  const isBeyond = from !== undefined && hasNextPage && (items.at(-1)?.seq ?? 0) > from;
  const isSeeking = seeks && !startKey && isBeyond && items.length < MOST_TO_LOAD && !isError;
  const row =
    from === undefined ? undefined : rows.find(({ message }) => (message?.seq ?? 0) >= from && !message?.deleted);
  if (!isWatched && firstUnread !== undefined && firstUnread !== from) setPlace({ from: firstUnread });
  else if (seeks && !startKey && row && !isSeeking) setPlace({ from, startKey: row.key });

  useEffect(() => {
    if (isSeeking && !isFetching) void fetchNextPage();
  }, [isSeeking, items, isFetching, fetchNextPage]);
  return { newKey: isBeyond ? startKey : row?.key, hasMoreAbove: isBeyond && !!startKey, startKey, isSeeking };
}
