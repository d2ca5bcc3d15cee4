import { chatRoutes } from '@muster/contract';
import { useApiPages } from '@/hooks/useApiQuery';

export const useMyGroups = () => useApiPages(chatRoutes.list, { query: { kind: 'group' } }, { keep: true });
