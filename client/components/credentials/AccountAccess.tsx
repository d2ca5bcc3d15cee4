import { accountAdminRoutes as routes, type Account, type CredentialState } from '@muster/contract';
import { useState, type ComponentProps } from 'react';
import { TemporaryPasswordCard } from '@/components/admin/TemporaryPasswordCard';
import { Button, Card, Notice, SectionLabel, Text, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';
import { askToConfirm, type Question } from '@/stores/prompts';
import { dayOf, formatDate, formatMoment } from '@/utils/dates';
import { AccountActivity } from './AccountActivity';
import { EndDateSheet, NewSponsorChoice, ResetSecondFactorSheet } from './accountChanges';
import { CredentialTag } from './credentialStates';
import { useCanMail } from './shared';

const METHODS = { password: 'a Muster password', ldap: 'their work password', oidc: 'single sign-on' };

function explain({ credentialState, expiresAt, signInMethod, hasSecondFactor, can }: Account): string {
  const end = expiresAt && formatDate(dayOf(expiresAt));
  const term = end ? ` Access ends on ${end}.` : '';
  const usual = `Signs in with ${METHODS[signInMethod]}${hasSecondFactor ? ' and a code' : ''}.${term}`;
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

type ChangeProps = Omit<ComponentProps<typeof Button>, 'onPress'> & {
  question?: Question;
  perform(): Promise<unknown>;
  done?: string;
};

function Change({ question, perform, done, ...button }: ChangeProps) {
  const change = useAction(async () => {
    if (question && !(await askToConfirm(question))) return;
    await perform();
    if (done) toast.done(done);
    refetchPeople();
  });
  return <Button variant="secondary" {...button} loading={change.isPending} onPress={change.run} />;
}

function Credentials({ account }: { account: Account }) {
  const { id, name, email, can, resetRequestedAt, expiresAt } = account;
  const input = { params: { id } };
  const [password, setPassword] = useState<string>();
  const [sheet, setSheet] = useState<'endDate' | 'secondFactor'>();
  const closeSheet = () => setSheet(undefined);
  const [now, canMail, isOwn] = [useNow(), useCanMail(), useMe().id === id];
  const issues = can.issue && !isOwn;
  const manages = can.manage && !isOwn && account.credentialState !== 'disabled';
  const ask = (title: string, effect: string, action: string, destructive = false) => ({
    title,
    message: `${name} is signed out everywhere, and ${effect}.`,
    action,
    destructive,
  });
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
          {can.unlock && account.credentialState === 'locked' && (
            <Change
              variant="primary"
              icon="lock-open"
              label="Unlock"
              done="Unlocked"
              perform={() => api(routes.unlock, input)}
            />
          )}
          {issues && canMail && (
            <Change
              icon="mail-outline"
              label="Send invitation"
              done={`Invitation sent to ${email}`}
              perform={() => api(routes.invite, input)}
            />
          )}
          {issues && (
            <Change
              icon="key"
              label="Issue temporary password"
              question={ask('Issue a temporary password?', 'any earlier password stops working', 'Issue')}
              perform={async () => setPassword((await api(routes.issueCredentials, input)).temporaryPassword)}
            />
          )}
          {issues && !!resetRequestedAt && (
            <Change label="Dismiss request" perform={() => api(routes.dismissResetRequest, input)} />
          )}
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
            <Change
              variant="dangerOutline"
              label="Revoke credentials"
              done="Credentials revoked"
              question={ask('Revoke credentials?', 'the account is disabled and its password erased', 'Revoke', true)}
              perform={() => api(routes.revoke, input).then(() => setPassword(undefined))}
            />
          )}
        </View>
      </Card>
      <Notice
        variant="info"
        text={can.unlock || isOwn ? null : 'Only a directory admin can help someone who has a role.'}
      />
      {!!password && <TemporaryPasswordCard name={name} email={email} password={password} />}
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
