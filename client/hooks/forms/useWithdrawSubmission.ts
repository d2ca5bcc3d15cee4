import { submissionRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeSubmission } from '@/services/forms/live';
import { askToConfirm } from '@/stores/prompts';

export const useWithdrawSubmission = (id: string) =>
  useAction(async () => {
    const message = 'Nobody will be able to approve it afterwards.';
    if (await askToConfirm({ title: 'Withdraw this submission?', message, action: 'Withdraw', destructive: true }))
      storeSubmission(await api(submissionRoutes.withdraw, { params: { id } }));
  });
