import { publicationRoutes, type Publication } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPublication } from '@/services/publishing/live';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const useWithdrawPublication = ({ id, title }: Publication) =>
  useAction(async () => {
    const message =
      'It leaves the lists of all who have not finished it, for good. Work that was done stays on record.';
    if (!(await askToConfirm({ title: `Withdraw “${title}”?`, message, action: 'Withdraw', destructive: true })))
      return;
    await api(publicationRoutes.withdraw, { params: { id } });
    refetchPublication(id);
    toast.done('Withdrawn');
  });
