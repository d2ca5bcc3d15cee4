import { taskRoutes, type Task } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { goBack } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { toast } from '@/services/toast';

export const useHandBackTask = (task: Task, onDone: () => void) =>
  useForm({
    initial: { reason: '' },
    schema: taskRoutes.handBack.body,
    async onSubmit(body) {
      await api(taskRoutes.handBack, { params: { id: task.id }, body });
      toast.done('Handed back');
      onDone();
      if (!task.assigneeGroupId) goBack('/tasks');
    },
  });
