import { chatRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { chatTitle } from '@/services/chat/chatCache';
import { useConnection } from '@/stores/connection';

const folded = (text: string) => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** The chats whose name matches. Offline, the ones on the device are searched. */
export function useChatSearch(q: string) {
  const searchesDevice = useConnection(({ state }) => state === 'offline' && q !== '');
  const query = q && !searchesDevice ? { q } : {};
  const chats = useApiPages(chatRoutes.list, { query }, { keep: !query.q, holdPrevious: true });
  if (!searchesDevice) return chats;
  const items = chats.items.filter((chat) => folded(chatTitle(chat)).includes(folded(q)));
  return { ...chats, items, hasNextPage: false };
}
