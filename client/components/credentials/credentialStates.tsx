import type { CredentialState } from '@muster/contract';
import { Tag, type Tone } from '@/components/ui';

export const STATE_LABELS: Record<CredentialState, string> = {
  none: 'Not invited',
  invited: 'Invited',
  active: 'Active',
  expiring: 'Expiring',
  expired: 'Expired',
  locked: 'Locked',
  disabled: 'Disabled',
};

const TONES: Partial<Record<CredentialState, Tone>> = {
  invited: 'link',
  active: 'success',
  expiring: 'ink',
  expired: 'danger',
  locked: 'danger',
};

export function CredentialTag({ state }: { state: CredentialState }) {
  return <Tag label={STATE_LABELS[state]} tone={TONES[state]} />;
}
