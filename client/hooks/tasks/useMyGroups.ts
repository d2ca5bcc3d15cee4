import { chatRoutes, foldText } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useConnection } from '@/stores/connection';

const useMyGroups = () => useApiPages(chatRoutes.list, { query: { kind: 'group' } }, { keep: true });

/** Offline, it looks through the groups that are saved on the device. An archived group takes no new work. */
export function useGroupSearch(typed: string, { withArchived = false } = {}) {
  const q = useDebounced(typed.trim());
  const mine = useMyGroups();
  const needsServer = useConnection(({ state }) => state !== 'offline') && q !== '' && mine.hasNextPage;
  const found = useApiPages(
    chatRoutes.list,
    { query: { kind: 'group', q } },
    { enabled: needsServer, holdPrevious: true },
  );
  const matches = needsServer
    ? found.items
    : mine.items.filter(({ name }) => foldText(name ?? '').includes(foldText(typed.trim())));
  return { ...(needsServer ? found : mine), items: matches.filter(({ archived }) => withArchived || !archived) };
}
