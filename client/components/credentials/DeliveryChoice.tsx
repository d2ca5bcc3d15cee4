import { Segmented, Text } from '@/components/ui';
import type { Delivery } from '@/hooks/credentials/useIssueInBulk';
import { useCanMail } from '@/hooks/security/useOrganisation';

export function DeliveryChoice({ value, onChange }: { value: Delivery; onChange(delivery: Delivery): void }) {
  const options = { invitation: 'E-mail an invitation', password: 'Temporary password' };
  return useCanMail() ? (
    <Segmented label="First sign-in" options={options} value={value} onChange={onChange} />
  ) : (
    <Text tone="muted">This server sends no mail, so you hand over a temporary password.</Text>
  );
}
