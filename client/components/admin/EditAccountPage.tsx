import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { Loaded, PageHeader, Screen } from '@/components/ui';
import { useAccount } from '@/hooks/admin/useAccount';
import { goBack } from '@/hooks/useOpen';
import { AccountEditor } from './AccountEditor';

export function EditAccountPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const back = `/admin/people/${id}` as const;
  const leave = useCallback(() => goBack(back), [back]);
  return (
    <Screen header={<PageHeader title="Edit profile and roles" back={back} />}>
      <Loaded query={useAccount(id)}>
        {(account) => <AccountEditor key={account.id} account={account} onSaved={leave} />}
      </Loaded>
    </Screen>
  );
}
