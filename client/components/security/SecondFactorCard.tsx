import { securityRoutes, type RouteAnswer } from '@muster/contract';
import { Button, Card, Sheet, Text, View } from '@/components/ui';
import { useAuthenticatorSetup } from '@/hooks/security/useAuthenticatorSetup';
import { useTurnOffAuthenticator } from '@/hooks/security/useTurnOffAuthenticator';
import { countOf } from '@/utils/text';
import { EnrolmentForm, RecoveryCodesSheet } from './enrolment';

type Props = RouteAnswer<typeof securityRoutes.summary>['secondFactor'];

export function SecondFactorCard({ isOn, hasApp, accepts, isRequired, recoveryCodesLeft }: Props) {
  const { shown, close, begin, enrol, renew } = useAuthenticatorSetup();
  const turnOff = useTurnOffAuthenticator();
  return (
    <Card>
      <Text weight="medium" tone={hasApp ? 'success' : 'ink'}>
        {hasApp ? 'Authenticator app is on' : 'Authenticator app is off'}
      </Text>
      <Text tone="muted">
        {isOn
          ? `${countOf(recoveryCodesLeft, 'recovery code')} left.`
          : 'With a code from an app, a stolen password is not enough.'}
        {isRequired && ' Your organisation requires a second factor.'}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant={isOn ? 'secondary' : 'primary'}
          label={hasApp ? 'Move to another app' : 'Set up authenticator'}
          loading={begin.isPending}
          onPress={begin.run}
        />
        {isOn && (
          <Button variant="secondary" label="New recovery codes" loading={renew.isPending} onPress={renew.run} />
        )}
        {hasApp && (!isRequired || accepts.passkey) && (
          <Button variant="dangerOutline" label="Turn off" loading={turnOff.isPending} onPress={turnOff.run} />
        )}
      </View>
      {shown && 'ticket' in shown && (
        <Sheet title="Set up authenticator" onClose={close}>
          <EnrolmentForm enrolment={shown} onSubmit={({ code }) => enrol(shown.ticket, code)} />
        </Sheet>
      )}
      {shown && 'recoveryCodes' in shown && <RecoveryCodesSheet codes={shown.recoveryCodes} onClose={close} />}
    </Card>
  );
}
