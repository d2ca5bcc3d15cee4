import { taskRoutes, type Task } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';
import { toast } from '@/services/toast';
import { formatMoment } from '@/utils/dates';

export const useSnoozeTask = ({ id }: Task) =>
  useAction(async (time: number) => {
    const until = new Date(time).toISOString();
    storeTask(await api(taskRoutes.snooze, { params: { id }, body: { until } }));
    toast.done(`Next reminder: ${formatMoment(until, Date.now())}`);
  });
