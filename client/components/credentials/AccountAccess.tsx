import type { Account, CredentialState } from '@muster/contract';
import { useState, type ComponentProps } from 'react';
import { TemporaryPasswordCard } from './TemporaryPasswordCard';
import { Button, Card, Notice, SectionLabel, Text, View } from '@/components/ui';
import {
  useDismissResetRequest,
  useIssuePassword,
  useRevokeCredentials,
  useSendInvitation,
  useUnlockAccount,
} from '@/hooks/credentials/useCredentialActions';
import { useCanMail } from '@/hooks/security/useOrganisation';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { dayOf, formatDate, formatMoment } from '@/utils/dates';
import { AccountActivity } from './AccountActivity';
import { EndDateSheet, NewSponsorChoice, ResetSecondFactorSheet } from './accountChanges';
import { BadgeSheet } from './BadgeSheet';
import { CredentialTag } from './credentialStates';

const METHODS = { password: 'a Muster password', ldap: 'their work password', oidc: 'single sign-on' };

function explain({ credentialState, expiresAt, signInMethod, hasSecondFactor, siteId, can }: Account): string {
  const end = expiresAt && formatDate(dayOf(expiresAt));
  const term = end ? ` Access ends on ${end}.` : '';
  const method = signInMethod === 'password' && siteId ? 'a Muster password or PIN' : METHODS[signInMethod];
  const usual = `Signs in with ${method}${hasSecondFactor ? ' and a second factor' : ''}.${term}`;
  const byState: Record<CredentialState, string> = {
    none: 'Has no way to sign in yet.',
    invited: `Has not chosen a password yet.${term}`,
    active: usual,
    expiring: usual,
    expired: can.issue || !end ? 'The invitation or temporary password ran out unused.' : `Access ended on ${end}.`,
    locked: 'Locked out after too many failed sign-ins.',
    disabled: 'Cannot sign in.',
  };
  return byState[credentialState];
}

type ActionProps = Omit<ComponentProps<typeof Button>, 'onPress'> & { action: { run(): void; isPending: boolean } };

function ActionButton({ action, ...button }: ActionProps) {
  return <Button variant="secondary" {...button} loading={action.isPending} onPress={() => action.run()} />;
}

function Credentials({ account }: { account: Account }) {
  const { id, can, resetRequestedAt, expiresAt } = account;
  const [password, setPassword] = useState<string>();
  const [sheet, setSheet] = useState<'endDate' | 'secondFactor' | 'badge'>();
  const closeSheet = () => setSheet(undefined);
  const [now, canMail, isOwn] = [useNow(), useCanMail(), useMe().id === id];
  const issues = can.issue && !isOwn;
  const manages = can.manage && !isOwn && account.credentialState !== 'disabled';
  const unlock = useUnlockAccount(account);
  const invite = useSendInvitation(account);
  const issue = useIssuePassword(account, setPassword);
  const dismiss = useDismissResetRequest(account);
  const revoke = useRevokeCredentials(account, () => setPassword(undefined));
  return (
    <>
      <SectionLabel>Sign-in</SectionLabel>
      <Notice
        variant="info"
        text={
          resetRequestedAt &&
          `Asked for a new password: ${formatMoment(resetRequestedAt, now)}. Check that it was them.`
        }
      />
      {manages && account.sponsorHasLeft && <NewSponsorChoice account={account} />}
      <Card>
        <View className="flex-row items-center gap-2">
          <CredentialTag state={account.credentialState} />
          <Text tone="muted" className="flex-1">
            {explain(account)}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-3 web:empty:hidden">
          {can.unlock && !isOwn && ['locked', 'active', 'expiring', 'invited'].includes(account.credentialState) && (
            <ActionButton
              variant={account.credentialState === 'locked' ? 'primary' : 'secondary'}
              icon="lock-open"
              label="Unlock"
              action={unlock}
            />
          )}
          {issues && canMail && !!account.email && (
            <ActionButton icon="mail-outline" label="Send invitation" action={invite} />
          )}
          {issues && <ActionButton icon="key" label="Issue temporary password" action={issue} />}
          {can.unlock && !!account.siteId && account.credentialState !== 'disabled' && (
            <Button variant="secondary" icon="qr-code" label="New badge" onPress={() => setSheet('badge')} />
          )}
          {can.unlock && !!resetRequestedAt && <ActionButton label="Dismiss request" action={dismiss} />}
          {manages && (!!expiresAt || account.isExternal) && (
            <Button
              variant="secondary"
              icon="event"
              label={expiresAt ? 'Extend' : 'Set end date'}
              onPress={() => setSheet('endDate')}
            />
          )}
          {manages && account.hasSecondFactor && (
            <Button
              variant="secondary"
              icon="phonelink-erase"
              label="Reset second factor"
              onPress={() => setSheet('secondFactor')}
            />
          )}
          {manages && account.signInMethod === 'password' && (
            <ActionButton variant="dangerOutline" label="Revoke credentials" action={revoke} />
          )}
        </View>
      </Card>
      <Notice
        variant="info"
        text={can.unlock || isOwn ? null : 'Only a directory admin can help a lead, or someone who has a role.'}
      />
      {!!password && <TemporaryPasswordCard person={account} password={password} />}
      {sheet === 'badge' && <BadgeSheet title={`Badge for ${account.name}`} userIds={[id]} onClose={closeSheet} />}
      {sheet === 'endDate' && <EndDateSheet account={account} onClose={closeSheet} />}
      {sheet === 'secondFactor' && <ResetSecondFactorSheet account={account} onClose={closeSheet} />}
    </>
  );
}

export function AccountAccess({ account }: { account: Account }) {
  return (
    <View key={account.id} className="gap-4">
      <Credentials account={account} />
      {account.can.manage && <AccountActivity account={account} />}
    </View>
  );
}
