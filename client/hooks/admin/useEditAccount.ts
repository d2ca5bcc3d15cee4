import { accountAdminRoutes, type Account } from '@muster/contract';
import { useState } from 'react';
import { useForm } from '@/hooks/useForm';
import { saveAccount } from '@/services/directory/saveAccount';

export function useEditAccount(account: Account) {
  const { name, email, title, department, company, isExternal, roles, sponsor } = account;
  const [initial] = useState({
    name,
    email,
    title,
    department,
    company,
    isExternal,
    roles,
    sponsor,
    employeeId: account.employeeId ?? '',
  });
  return useForm({
    initial,
    schema: accountAdminRoutes.update.body,
    // Only what was edited is sent, so that another admin's change to the rest stands.
    toInput: (values) => ({
      ...Object.fromEntries(
        Object.entries(values).filter(([field, value]) => value !== initial[field as keyof typeof initial]),
      ),
      sponsorId: values.sponsor === initial.sponsor ? undefined : values.sponsor?.id,
    }),
    onSubmit: (changes) => saveAccount(account.id, changes),
  });
}
