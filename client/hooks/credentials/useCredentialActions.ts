import { accountAdminRoutes, type Account } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';
import { askToConfirm, type Question } from '@/stores/prompts';

function useAccountAction<Result>(perform: () => Promise<Result>, done?: string, question?: Question) {
  return useAction(async () => {
    if (question && !(await askToConfirm(question))) return undefined;
    const result = await perform();
    if (done) toast.done(done);
    refetchPeople();
    return result;
  });
}

export const useUnlockAccount = ({ id }: Account) =>
  useAccountAction(() => api(accountAdminRoutes.unlock, { params: { id } }), 'Unlocked');

export const useSendInvitation = ({ id, email }: Account) =>
  useAccountAction(() => api(accountAdminRoutes.invite, { params: { id } }), `Invitation sent to ${email}`);

export const useDismissResetRequest = ({ id }: Account) =>
  useAccountAction(() => api(accountAdminRoutes.dismissResetRequest, { params: { id } }));

export const useIssuePassword = ({ id, name }: Account, onIssued: (password: string) => void) =>
  useAccountAction(
    async () => onIssued((await api(accountAdminRoutes.issueCredentials, { params: { id } })).temporaryPassword),
    undefined,
    {
      title: 'Issue a temporary password?',
      message: `${name} is signed out everywhere, and any earlier password, PIN or badge stops working.`,
      action: 'Issue',
    },
  );

export const useRevokeCredentials = ({ id, name }: Account, onRevoked: () => void) =>
  useAccountAction(() => api(accountAdminRoutes.revoke, { params: { id } }).then(onRevoked), 'Credentials revoked', {
    title: 'Revoke credentials?',
    message: `${name} is signed out everywhere, and the account is disabled and its password erased.`,
    action: 'Revoke',
    destructive: true,
  });
