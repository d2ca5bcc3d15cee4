import { taskRoutes, type Task } from '@muster/contract';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { toast } from '@/services/toast';

export const useHandBackTask = (task: Task) => async (reason: string) => {
  await api(taskRoutes.handBack, { params: { id: task.id }, body: { reason } });
  toast.done('Handed back');
  if (!task.assigneeGroupId) goBack('/tasks');
};
