import { ISSUED_CREDENTIAL_DAYS } from '@muster/contract';
import { printSlips, type Slip } from '@/components/credentials/slips';
import { CopyButton } from '@/components/security/enrolment';
import { Button, Card, Text, View } from '@/components/ui';

export function TemporaryPasswordCard({ email, password, name = email }: Omit<Slip, 'name'> & { name?: string }) {
  return (
    <Card className="border border-accent">
      <Text tone="muted">
        Temporary password for {email}. It is shown only now, and lasts {ISSUED_CREDENTIAL_DAYS} days.
      </Text>
      <Text testID="temporary-password" selectable size="title">
        {password}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <CopyButton text={password} />
        <Button
          variant="secondary"
          icon="print"
          label="Print slip"
          className="grow"
          onPress={() => printSlips([{ name, email, password }])}
        />
      </View>
    </Card>
  );
}
