import { authRoutes } from '@muster/contract';
import { Segmented, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { localMoment } from '@/utils/dates';

export type Delivery = 'invitation' | 'password';

export const useCanMail = () => useApiQuery(authRoutes.organisation, {}).data?.canMail ?? false;

/** Access lasts through its last day, on this device's clock. */
export const endOfDay = (day: string) => localMoment(day, '23:59').toISOString();

export function DeliveryChoice({ value, onChange }: { value: Delivery; onChange(delivery: Delivery): void }) {
  const options = { invitation: 'E-mail an invitation', password: 'Temporary password' };
  return useCanMail() ? (
    <Segmented label="First sign-in" options={options} value={value} onChange={onChange} />
  ) : (
    <Text tone="muted">This server sends no mail, so you hand over a temporary password.</Text>
  );
}
