import type { NotificationKind, NotificationSwitch } from '@muster/contract';
import type { IconName } from '@/components/ui';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  mention: 'alternate-email',
  reply: 'reply',
  task: 'check-circle-outline',
  approval: 'description',
  alert: 'campaign',
  account: 'shield',
  call: 'phone-missed',
};

export const SWITCH_WORDING: Record<NotificationSwitch, { label: string; detail?: string }> = {
  mention: { label: 'Mentions' },
  reply: { label: 'Replies' },
  task: { label: 'Tasks' },
  approval: { label: 'Approvals' },
  alert: { label: 'Alerts' },
  call: { label: 'Missed calls' },
  mail: {
    label: 'E-mail what I miss',
    detail: 'Assignments, mentions, overdue notices and alerts still unseen after 10 minutes',
  },
};
