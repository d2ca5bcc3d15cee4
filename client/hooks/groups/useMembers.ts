import { groupRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';

/** A group's members whose names match `search`. */
export const useMembers = (id: string, search: string) =>
  useApiPages(groupRoutes.members, { params: { id }, query: { q: useDebounced(search) } }, { holdPrevious: true });
