import { audienceStream, conversationStream } from '@muster/contract';
import type { Query } from '@tanstack/react-query';
import { queryClient } from '@/services/offline/cache';

const FED_BY_AUDIENCES = /^\/(announcements|notifications)/;
/** Named by what they leave alone, so that a new route is fetched again unless it is added here. */
const NOT_FED_BY_GROUPS =
  /^\/(admin|announcements|auth|departments|directory|forms|hubs|notifications|posts|submissions)/;

/** Whether the events of this stream keep a cached answer current. */
function isFedBy(stream: string, { queryKey }: Query): boolean {
  const [path, input] = queryKey as [string, { params?: { id?: string } }?];
  if (stream.startsWith(audienceStream())) return FED_BY_AUDIENCES.test(path);
  if (!stream.startsWith(conversationStream(''))) return true;
  const chatId = path.startsWith('/conversations/:id') && input?.params?.id;
  return chatId ? stream === conversationStream(chatId) : !NOT_FED_BY_GROUPS.test(path);
}

/**
 * Fetches again what the streams that were reset feed, and what had failed. A screen that is opened meanwhile fetches
 * at once; those already open wait for the moment that the server gave this client.
 */
export function refetchAfterCatchUp(reset: string[], waitMs: number): void {
  void queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  const affected = new Set(
    queryClient.getQueryCache().findAll({ predicate: (query) => reset.some((stream) => isFedBy(stream, query)) }),
  );
  if (affected.size === 0) return;
  const predicate = (query: Query) => affected.has(query);
  void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  setTimeout(() => void queryClient.invalidateQueries({ predicate }), waitMs);
}
