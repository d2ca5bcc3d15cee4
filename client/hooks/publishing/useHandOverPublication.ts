import { publicationRoutes, type PersonRef, type Publication } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPublication } from '@/services/publishing/live';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const useHandOverPublication = ({ id }: Publication) =>
  useAction(async ({ id: userId, name }: PersonRef) => {
    const message = 'They become its author, and get its comments and summaries. It stays shared with you.';
    if (!(await askToConfirm({ title: `Hand this over to ${name}?`, message, action: 'Hand over' }))) return;
    await api(publicationRoutes.handOver, { params: { id }, body: { userId } });
    refetchPublication(id);
    toast.done(`Handed over to ${name}`);
  });
