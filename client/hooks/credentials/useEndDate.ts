import { useAction } from '@/hooks/useAction';
import { saveAccount } from '@/services/directory/saveAccount';

export function useEndDate(id: string, onDone: () => void) {
  const save = (body: { expiresAt: string | null }) => saveAccount(id, body).then(onDone);
  return { save, remove: useAction(() => save({ expiresAt: null })) };
}
