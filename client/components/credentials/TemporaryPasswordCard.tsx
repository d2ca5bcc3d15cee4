import { ISSUED_CREDENTIAL_DAYS, signInNameOf } from '@muster/contract';
import { useState } from 'react';
import { printSlips, type Slip } from '@/components/credentials/slips';
import { CopyButton } from '@/components/security/enrolment';
import { Button, Card, Text, View } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const UNKEPT = {
  title: 'Leave without the password?',
  message: 'It was not printed or copied, and cannot be shown again.',
  action: 'Leave',
};

export function TemporaryPasswordCard({ person, password }: { person: Omit<Slip, 'password'>; password: string }) {
  const [kept, setKept] = useState<string>();
  useLeaveGuard(kept !== password, UNKEPT);
  return (
    <Card className="border border-accent">
      <Text tone="muted">
        Temporary password for {signInNameOf(person)}. It is shown only now, and lasts {ISSUED_CREDENTIAL_DAYS} days.
      </Text>
      <Text testID="temporary-password" selectable size="title">
        {password}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <CopyButton text={password} onCopied={() => setKept(password)} />
        <Button
          variant="secondary"
          icon="print"
          label="Print slip"
          className="grow"
          onPress={() => (setKept(password), printSlips([{ ...person, password }]))}
        />
      </View>
    </Card>
  );
}
