import { trackingRoutes, type Task } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';

/** Reminds those who have not done an `everyone` task. `nextAt` is when that is allowed again. */
export function useRemindMembers({ id }: Task) {
  const input = { params: { id } };
  const nextAt = useApiQuery(trackingRoutes.nextNudge, input, { alwaysFresh: true }).data?.at;
  const remind = useAction(async () => {
    const { reminded } = await api(trackingRoutes.nudge, input).finally(() => refetch(trackingRoutes.nextNudge, input));
    toast.done(`Reminded ${countOf(reminded, 'person', 'people')}`);
  });
  return { ...remind, nextAt };
}
