import { accountAdminRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const useSignOutEveryone = () =>
  useAction(async () => {
    const message = 'Every device but this one has to sign in again. Unsent work is kept.';
    if (!(await askToConfirm({ title: 'Sign everyone out?', message, action: 'Sign out', destructive: true }))) return;
    await api(accountAdminRoutes.signOutEveryone, {});
    toast.done('Everyone else is signed out');
  });
