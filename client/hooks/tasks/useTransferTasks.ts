import { trackingRoutes, type PersonRef } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

export const useTransferTasks = (person: PersonRef) =>
  useAction(async (successor: PersonRef) => {
    const question = {
      title: `Transfer to ${successor.name}?`,
      message: `${successor.name} will see and manage the unfinished tasks that ${person.name} created. The audit log records this.`,
      action: 'Transfer',
    };
    if (!(await askToConfirm(question))) return;
    const { transferred } = await api(
      trackingRoutes.transfer,
      { params: { id: person.id }, body: { successorId: successor.id } },
      { timeout: 0 },
    );
    toast.done(`${countOf(transferred, 'task')} transferred to ${successor.name}`);
    await refetch(trackingRoutes.leavers);
  });
