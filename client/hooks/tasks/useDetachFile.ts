import { taskRoutes, type Attachment, type Task } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';
import { askToConfirm } from '@/stores/prompts';

export const useDetachFile = ({ id }: Task) =>
  useAction(async ({ fileId, name }: Attachment) => {
    const question = { title: `Remove ${name}?`, message: 'It is deleted for everyone.', action: 'Remove' };
    if (await askToConfirm({ ...question, destructive: true }))
      storeTask(await api(taskRoutes.detach, { params: { id, fileId } }));
  });
