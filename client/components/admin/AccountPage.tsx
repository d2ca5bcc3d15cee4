import { type Account } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { AccountAccess } from '@/components/credentials/AccountAccess';
import { PersonSummary } from '@/components/directory/PersonSummary';
import { PhotoButtons } from '@/components/directory/PhotoButtons';
import { describeRoles } from '@/components/directory/roles';
import { TransferForms } from '@/components/forms/TransferForms';
import { TransferTasks } from '@/components/tasks/tracking/TransferTasks';
import { Button, Loaded, Notice, PageHeader, Screen, ScrollBody, View } from '@/components/ui';
import { UnconfirmedAddressCard } from '@/components/admin/apiTokens/UnconfirmedAddressCard';
import { WorkLinksCard } from '@/components/workCredentials/WorkLinksCard';
import { useAccount } from '@/hooks/admin/useAccount';
import { useRoomy } from '@/hooks/admin/useRoomy';
import { useSetAccountStatus } from '@/hooks/admin/useSetAccountStatus';
import { useNow } from '@/hooks/useNow';
import { askToConfirm } from '@/stores/prompts';
import { formatMoment } from '@/utils/dates';
import { PersonBackgroundWork } from './backgroundWork/BackgroundWork';

const DISABLED_BECAUSE: Record<NonNullable<Account['disabledBy']>, string> = {
  admin: 'An admin disabled this account. No import or sync will enable it.',
  import: 'An import disabled this account. A later one can enable it.',
  sync: 'A sync disabled this account. A later one can enable it.',
  scim: 'Your identity provider disabled this account, and can enable it.',
  expiry: 'This account has passed its end date.',
};

function StatusButton({ account }: { account: Account }) {
  const setStatus = useSetAccountStatus(account.id);
  async function askToDisable() {
    const message = 'They are signed out everywhere and leave the directory. Their messages and tasks stay.';
    if (await askToConfirm({ title: `Disable ${account.name}?`, message, action: 'Disable', destructive: true }))
      setStatus.run('disabled');
  }
  return account.status === 'active' ? (
    <Button
      variant="dangerOutline"
      label="Disable account"
      loading={setStatus.isPending}
      onPress={() => void askToDisable()}
    />
  ) : (
    <Button
      variant="secondary"
      label="Enable account"
      loading={setStatus.isPending}
      onPress={() => setStatus.run('active')}
    />
  );
}

function AccountDetails({ account }: { account: Account }) {
  const [hasColumns, now] = [useRoomy(), useNow()];
  const { can, disabledBy } = account;
  const moreFields = {
    'Employee ID': account.employeeId ?? '',
    'Access ends': account.leavesAt ? formatMoment(account.leavesAt, now) : '',
    Company: account.company,
    Sponsor: account.sponsor?.name ?? '',
    Roles: describeRoles(account.roles),
  };
  return (
    <ScrollBody full={hasColumns}>
      <View className={hasColumns ? 'flex-row items-start gap-6' : 'gap-4'}>
        <View className={`gap-4 ${hasColumns ? 'w-[340px]' : ''}`}>
          <PersonSummary
            person={account}
            moreFields={moreFields}
            onOpenManager={(id) => router.push(`/admin/people/${id}`)}
          >
            {can.manage && <PhotoButtons person={account} />}
          </PersonSummary>
          {can.manage && (
            <View className="gap-2">
              <Button
                variant="secondary"
                icon="edit"
                label="Edit profile and roles"
                onPress={() => router.push(`/admin/people/${account.id}/edit`)}
              />
              <StatusButton account={account} />
            </View>
          )}
        </View>
        <View className={`gap-4 ${hasColumns ? 'max-w-[720px] flex-1' : ''}`}>
          <Notice variant="info" text={disabledBy && DISABLED_BECAUSE[disabledBy]} />
          <PersonBackgroundWork personId={account.id} />
          <TransferTasks person={account} />
          {can.manage && account.status === 'disabled' && <TransferForms leaver={account} />}
          {can.manage && <UnconfirmedAddressCard userId={account.id} />}
          {can.manage && <WorkLinksCard userId={account.id} />}
          <AccountAccess account={account} />
        </View>
      </View>
    </ScrollBody>
  );
}

export function AccountPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<PageHeader title="Account" back="/admin/people" />}>
      <Loaded query={useAccount(id)}>{(account) => <AccountDetails key={account.id} account={account} />}</Loaded>
    </Screen>
  );
}
