import { Button, Card, Text } from '@/components/ui';
import { useConfirmAddress, useUnconfirmedAddress } from '@/hooks/admin/useUnconfirmedAddress';

export function UnconfirmedAddressCard({ userId }: { userId: string }) {
  const [unconfirmed, confirm] = [useUnconfirmedAddress(userId), useConfirmAddress(userId)];
  if (!unconfirmed) return null;
  return (
    <Card className="border border-amber">
      <Text weight="medium">Is {unconfirmed.email} really theirs?</Text>
      <Text tone="muted">
        The API token {unconfirmed.tokenName} set this address. It gets no password links until you confirm it.
      </Text>
      <Button
        label="Confirm address"
        className="self-start"
        loading={confirm.isPending}
        onPress={() => confirm.run(unconfirmed.email)}
      />
    </Card>
  );
}
