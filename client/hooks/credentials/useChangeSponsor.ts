import { useAction } from '@/hooks/useAction';
import { saveAccount } from '@/services/directory/saveAccount';
import { toast } from '@/services/toast';

export const useChangeSponsor = (id: string) =>
  useAction((sponsorId: string) => saveAccount(id, { sponsorId }).then(() => toast.done('Sponsor changed')));
