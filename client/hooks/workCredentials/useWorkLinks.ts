import { workCredentialRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { askToConfirm } from '@/stores/prompts';

export const useWorkLinks = (id: string) =>
  useApiQuery(workCredentialRoutes.links, { params: { id } }, { alwaysFresh: true });

export const useUnlinkAccount = (id: string) =>
  useAction(async () => {
    const message =
      'They are signed out, and need a new password from you. If the account still matches, the next sync or work sign-in links it again.';
    if (!(await askToConfirm({ title: 'Unlink this account?', message, action: 'Unlink', destructive: true }))) return;
    await api(workCredentialRoutes.unlink, { params: { id } });
    refetchPeople();
  });
