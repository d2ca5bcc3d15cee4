import { securityRoutes, type Enrolment, type RouteAnswer } from '@muster/contract';
import { useState } from 'react';
import { Button, Card, Sheet, Text, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetch } from '@/services/offline/cache';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { EnrolmentForm, RecoveryCodes } from './enrolment';

type Props = RouteAnswer<typeof securityRoutes.summary>['secondFactor'];

export function SecondFactorCard({ isOn, isRequired, recoveryCodesLeft }: Props) {
  const [shown, show] = useState<Enrolment | { recoveryCodes: string[] }>();
  const close = () => (show(undefined), refetch(securityRoutes.summary));
  const begin = useAction(async () => show(await api(securityRoutes.beginEnrolment, {})));
  const renew = useAction(async () => {
    const question = {
      title: 'Replace your recovery codes?',
      message: 'The old ones stop working.',
      action: 'Replace',
    };
    if (await askToConfirm(question)) show(await api(securityRoutes.renewRecoveryCodes, {}));
  });
  const turnOff = useAction(async () => {
    const message = 'Your password alone will then open your account.';
    if (!(await askToConfirm({ title: 'Turn off the second factor?', message, action: 'Turn off', destructive: true })))
      return;
    await api(securityRoutes.turnOffSecondFactor, {});
    toast.done('Second factor turned off');
    await close();
  });
  return (
    <Card>
      <Text weight="medium" tone={isOn ? 'success' : 'ink'}>
        {isOn ? 'Authenticator app is on' : 'Authenticator app is off'}
      </Text>
      <Text tone="muted">
        {isOn
          ? `${countOf(recoveryCodesLeft, 'recovery code')} left.`
          : 'With a code from an app, a stolen password is not enough.'}
        {isRequired && ' Your organisation requires it.'}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant={isOn ? 'secondary' : 'primary'}
          label={isOn ? 'Move to another app' : 'Set up authenticator'}
          loading={begin.isPending}
          onPress={begin.run}
        />
        {isOn && (
          <Button variant="secondary" label="New recovery codes" loading={renew.isPending} onPress={renew.run} />
        )}
        {isOn && !isRequired && (
          <Button variant="dangerOutline" label="Turn off" loading={turnOff.isPending} onPress={turnOff.run} />
        )}
      </View>
      {shown && (
        <Sheet title={'ticket' in shown ? 'Set up authenticator' : 'Save your recovery codes'} onClose={close}>
          {'ticket' in shown ? (
            <EnrolmentForm
              enrolment={shown}
              onSubmit={({ code }) => api(securityRoutes.enrol, { body: { ticket: shown.ticket, code } }).then(show)}
            />
          ) : (
            <RecoveryCodes codes={shown.recoveryCodes} onDone={close} />
          )}
        </Sheet>
      )}
    </Card>
  );
}
