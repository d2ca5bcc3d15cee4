import { securityRoutes } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';

export const useTurnOffAuthenticator = () =>
  useAction(async () => {
    const question = {
      title: 'Turn off the authenticator app?',
      message: 'Unless you have a passkey, your password alone will then open your account.',
    };
    if (!(await askToConfirm({ ...question, action: 'Turn off', destructive: true }))) return;
    await api(securityRoutes.turnOffSecondFactor, {});
    toast.done('Authenticator app turned off');
    await refetch(securityRoutes.summary);
  });
