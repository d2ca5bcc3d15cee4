import { type Account } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { saveAccount } from '@/services/directory/saveAccount';

export const useSetAccountStatus = (id: string) =>
  useAction((status: Account['status']) => saveAccount(id, { status }));
