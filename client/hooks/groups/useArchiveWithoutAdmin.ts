import { groupRoutes, siteAdminRoutes, type GroupSummary } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';

/** Archives a group that has no active admin, or restores it. */
export const useArchiveWithoutAdmin = () =>
  useAction(async ({ id, archived }: GroupSummary) => {
    await api(groupRoutes.archiveWithoutAdmin, { params: { id }, body: { archived: !archived } });
    await Promise.all([refetch(groupRoutes.withoutAdmin), refetch(siteAdminRoutes.counts)]);
  });
