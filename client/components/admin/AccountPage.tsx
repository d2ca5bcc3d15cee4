import { accountAdminRoutes, consoleRoutes, type Account } from '@muster/contract';
import { useLocalSearchParams } from 'expo-router';
import { PersonSummary } from '@/components/directory/PersonSummary';
import { Button, Loaded, PageHeader, Screen, ScrollBody } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useAnswer } from '@/hooks/useAnswer';
import { api } from '@/services/api';
import { refetch, storeAnswer } from '@/services/offline/cache';
import { askToConfirm } from '@/stores/prompts';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';

function AccountControls({ account }: { account: Account }) {
  const input = { params: { id: account.id } };
  const isActive = account.status === 'active';
  const issue = useAction(async () => {
    const message = `${account.name} is signed out everywhere, and their current password stops working.`;
    if (await askToConfirm({ title: 'Issue a temporary password?', message, action: 'Issue' }))
      return api(accountAdminRoutes.issueCredentials, input);
  });
  const toggle = useAction(async () => {
    const body = { status: isActive ? 'disabled' : 'active' } as const;
    storeAnswer(accountAdminRoutes.get, input, await api(accountAdminRoutes.update, { ...input, body }));
    await refetch(consoleRoutes.people);
  });
  return (
    <ScrollBody>
      <PersonSummary person={account} />
      {issue.result && <TemporaryPasswordCard email={account.email} password={issue.result.temporaryPassword} />}
      {isActive && <Button icon="key" label="Issue temporary password" busy={issue.isPending} onPress={issue.run} />}
      <Button
        kind={isActive ? 'caution' : 'secondary'}
        label={isActive ? 'Disable account' : 'Enable account'}
        busy={toggle.isPending}
        onPress={toggle.run}
      />
    </ScrollBody>
  );
}

export function AccountPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<PageHeader back="/admin/people" />}>
      <Loaded query={useAnswer(accountAdminRoutes.get, { params: { id } })}>
        {(account) => <AccountControls key={account.id} account={account} />}
      </Loaded>
    </Screen>
  );
}
