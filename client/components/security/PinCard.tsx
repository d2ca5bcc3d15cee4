import { MAX_PIN_DIGITS, MIN_PIN_DIGITS } from '@muster/contract';
import { useState } from 'react';
import { Button, Card, Loaded, Notice, Sheet, Text, TextField, View } from '@/components/ui';
import { usePinStatus, useRemovePin, useSetPin } from '@/hooks/security/usePin';

const AS_PIN = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off', maxLength: MAX_PIN_DIGITS } as const;

export function NewPinFields({ form }: { form: Pick<ReturnType<typeof useSetPin>, 'field' | 'submit'> }) {
  return (
    <>
      <TextField
        label="New PIN"
        hint={`${MIN_PIN_DIGITS} digits or more. Avoid your birthday and your employee number.`}
        {...AS_PIN}
        {...form.field('pin')}
      />
      <TextField label="New PIN again" {...AS_PIN} {...form.field('again')} onSubmitEditing={form.submit} />
    </>
  );
}

function PinSheet({ onClose }: { onClose(): void }) {
  const form = useSetPin(onClose);
  return (
    <Sheet title="Choose your PIN" onClose={onClose}>
      <NewPinFields form={form} />
      <Notice text={form.problem} />
      <Button label="Save PIN" loading={form.isPending} onPress={form.submit} />
    </Sheet>
  );
}

export function PinCard({ siteName }: { siteName: string }) {
  const [isChoosing, setChoosing] = useState(false);
  const remove = useRemovePin();
  return (
    <Card>
      <Loaded query={usePinStatus()}>
        {({ hasPin, isAllowed }) => (
          <>
            <Text tone="muted">
              {isAllowed
                ? `A PIN signs you in on the shared devices of ${siteName}, and nowhere else.`
                : 'Your organisation does not allow PINs for work accounts.'}
            </Text>
            <View className="flex-row flex-wrap gap-3 web:empty:hidden">
              {isAllowed && (
                <Button
                  variant="secondary"
                  label={hasPin ? 'Change PIN' : 'Set a PIN'}
                  onPress={() => setChoosing(true)}
                />
              )}
              {hasPin && (
                <Button variant="dangerOutline" label="Remove PIN" loading={remove.isPending} onPress={remove.run} />
              )}
            </View>
          </>
        )}
      </Loaded>
      {isChoosing && <PinSheet onClose={() => setChoosing(false)} />}
    </Card>
  );
}
