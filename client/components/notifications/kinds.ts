import type { NotificationKind } from '@muster/contract';
import type { IconName } from '@/components/ui';

export const KINDS: Record<NotificationKind, { label: string; icon: IconName }> = {
  mention: { label: 'Mentions', icon: 'alternate-email' },
  reply: { label: 'Replies', icon: 'reply' },
  task: { label: 'Tasks', icon: 'check-circle-outline' },
  approval: { label: 'Approvals', icon: 'description' },
  alert: { label: 'Alerts', icon: 'campaign' },
  account: { label: 'Accounts and security', icon: 'shield' },
  call: { label: 'Missed calls', icon: 'phone-missed' },
};
