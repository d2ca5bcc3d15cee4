import type { PersonRef } from '@muster/contract';
import { Text } from '@/components/ui';

export function LeadNames({ leads }: { leads: PersonRef[] }) {
  return (
    <Text size="detail" tone={leads.length > 0 ? 'muted' : 'danger'} numberOfLines={1}>
      {leads.length > 0 ? `Led by ${leads.map(({ name }) => name).join(', ')}` : 'No lead'}
    </Text>
  );
}
