import { taskRoutes, type Task } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';

export const useClaimTask = ({ id }: Task) =>
  useAction(async (action: 'claim' | 'release') => storeTask(await api(taskRoutes[action], { params: { id } })));
