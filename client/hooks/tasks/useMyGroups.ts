import { chatRoutes, foldText } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useConnection } from '@/stores/connection';

export const useMyGroups = () => useApiPages(chatRoutes.list, { query: { kind: 'group' } }, { keep: true });

/** Offline, it looks through the groups that are saved on the device. */
export function useGroupSearch(typed: string) {
  const q = useDebounced(typed.trim());
  const mine = useMyGroups();
  const needsServer = useConnection(({ state }) => state !== 'offline') && q !== '' && mine.hasNextPage;
  const found = useApiPages(
    chatRoutes.list,
    { query: { kind: 'group', q } },
    { enabled: needsServer, holdPrevious: true },
  );
  if (needsServer) return found;
  return { ...mine, items: mine.items.filter(({ name }) => foldText(name ?? '').includes(foldText(typed.trim()))) };
}
