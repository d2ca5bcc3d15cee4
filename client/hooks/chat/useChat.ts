import { chatRoutes } from '@muster/contract';
import { useApiQuery } from '@/hooks/useApiQuery';
import { cachedChat } from '@/services/chat/chatCache';

/** One chat. Its row in the list stands in until its own answer arrives, so it opens at once and offline. */
export function useChat(id: string) {
  const query = useApiQuery(chatRoutes.get, { params: { id } }, { keep: true });
  return { ...query, data: query.data ?? cachedChat(id) };
}
