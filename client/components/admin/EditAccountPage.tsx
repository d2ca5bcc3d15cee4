import { accountAdminRoutes } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { Loaded, PageHeader, Screen } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { goBack } from '@/hooks/useOpen';
import { AccountEditor } from './AccountEditor';

export function EditAccountPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const back = `/admin/people/${id}`;
  const leave = useCallback(() => goBack(back), [back]);
  return (
    <Screen header={<PageHeader title="Edit profile and roles" back={back} />}>
      <Loaded query={useApiQuery(accountAdminRoutes.get, { params: { id } })}>
        {(account) => <AccountEditor key={account.id} account={account} onSaved={leave} />}
      </Loaded>
    </Screen>
  );
}
