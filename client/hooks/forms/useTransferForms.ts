import { formRoutes, type PersonRef } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';

/** How many forms a leaver owns, and giving them to a successor. */
export function useTransferForms(leaver: PersonRef) {
  const params = { id: leaver.id };
  const owned = useApiQuery(formRoutes.ownedBy, { params }, { alwaysFresh: true });
  const transfer = useAction(async (successor: PersonRef) => {
    const message = `${successor.name} will be able to edit and close the forms of ${leaver.name}. The audit log records this.`;
    if (!(await askToConfirm({ title: `Transfer to ${successor.name}?`, message, action: 'Transfer' }))) return;
    const { transferred } = await api(formRoutes.transfer, { params, body: { successorId: successor.id } });
    toast.done(`${countOf(transferred, 'form')} transferred to ${successor.name}`);
    await owned.refetch();
  });
  return { count: owned.data?.count ?? 0, transfer };
}
