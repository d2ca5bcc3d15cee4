import { chatRoutes } from '@muster/contract';
import { useAnswer } from '@/hooks/useAnswer';
import { cachedItems } from '@/services/offline/cache';

/** One chat. Its row in the list stands in until its own answer arrives, so it opens at once and offline. */
export function useChat(id: string) {
  const query = useAnswer(chatRoutes.get, { params: { id } }, { keep: true });
  return { ...query, data: query.data ?? cachedItems(chatRoutes.list).find((chat) => chat.id === id) };
}
