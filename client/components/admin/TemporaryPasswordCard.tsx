import { setStringAsync } from 'expo-clipboard';
import { Button, Card, Text } from '@/components/ui';
import { toast } from '@/services/toast';

export function TemporaryPasswordCard({ email, password }: { email: string; password: string }) {
  return (
    <Card>
      <Text tone="muted">Temporary password for {email}. It is shown only now, and lasts 7 days.</Text>
      <Text testID="temporary-password" selectable size="title">
        {password}
      </Text>
      <Button
        kind="secondary"
        icon="content-copy"
        label="Copy"
        className="self-start"
        onPress={() => setStringAsync(password).then(() => toast.done('Copied'))}
      />
    </Card>
  );
}
