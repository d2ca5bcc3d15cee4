import { rollUpRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRenewedWhileWatched } from '@/hooks/useRenewedWhileWatched';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { RENEW_MS } from './usePublications';
import type { Slice } from './useRollUp';

/** Reminds those who have not done it. `describe` words a number of them. */
export function useRemind(
  { publication, filter: { day, regionId, groupId } }: Slice,
  describe: (count: number) => string,
) {
  const input = { params: { id: publication.id }, query: { day, regionId, groupId } };
  const query = useApiQuery(rollUpRoutes.nextReminder, input, { alwaysFresh: true });
  const { count = 0, at = null } = useRenewedWhileWatched(query, RENEW_MS).data ?? {};
  const remind = useAction(async () => {
    const message = 'It reaches only those who have not done it, and each at most once an hour.';
    if (!(await askToConfirm({ title: `Remind ${describe(count)}?`, message, action: 'Remind' }))) return;
    const { reminded } = await api(rollUpRoutes.remind, input).finally(() =>
      refetch(rollUpRoutes.nextReminder, { params: input.params }),
    );
    toast.done(`Reminded ${describe(reminded)}`);
  });
  return { ...remind, count, nextAt: at };
}
