import { groupRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

export function useMemberSearch(groupId: string, typed: string) {
  const input = { params: { id: groupId }, query: { q: useDebounced(typed.trim()) } };
  return useApiPages(groupRoutes.members, input, { holdPrevious: true });
}
