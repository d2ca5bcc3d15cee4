import { accountAdminRoutes, type Account } from '@muster/contract';
import { useForm } from '@/hooks/useForm';
import { saveAccount } from '@/services/directory/saveAccount';
import { profileInputOf, profileValuesOf } from './profileValues';

export function useEditAccount(account: Account) {
  const { company, isExternal, roles, sponsor } = account;
  return useForm({
    initial: { ...profileValuesOf(account), company, isExternal, roles, sponsor },
    schema: accountAdminRoutes.update.body,
    toInput: ({ sponsor, ...values }) => ({ ...values, ...profileInputOf(values), sponsorId: sponsor?.id }),
    onSubmit(body, { base }) {
      // Only what was edited is sent, so that the rest can follow from it, as a sponsor does from being external.
      const edited = Object.entries(body).filter(
        ([field, value]) => JSON.stringify(value) !== JSON.stringify(base[field]),
      );
      return saveAccount(account.id, { ...Object.fromEntries(edited), base });
    },
  });
}
