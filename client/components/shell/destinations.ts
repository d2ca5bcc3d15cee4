import type { Role } from '@muster/contract';
import type { IconName } from '@/components/ui';
import { useMe } from '@/hooks/useMe';

export interface Destination {
  /** The folder under `app/(tabs)`. */
  name:
    'chats' | 'tasks' | 'forms' | 'hubs' | 'directory' | 'announcements' | 'admin' | 'profile' | 'settings' | 'more';
  label: string;
  icon: IconName;
  activeIcon?: IconName;
  /** On a phone: a tab of its own, or a row under More. */
  place: 'tab' | 'more';
  roles?: Role[];
}

export const MORE: Destination = { name: 'more', label: 'More', icon: 'more-horiz', place: 'tab' };

const DESTINATIONS: Destination[] = [
  { name: 'chats', label: 'Chats', icon: 'chat-bubble-outline', activeIcon: 'chat-bubble', place: 'tab' },
  { name: 'tasks', label: 'Tasks', icon: 'check-circle-outline', activeIcon: 'check-circle', place: 'tab' },
  { name: 'forms', label: 'Forms', icon: 'description', place: 'tab' },
  { name: 'hubs', label: 'Hubs', icon: 'groups', place: 'tab' },
  { name: 'directory', label: 'Directory', icon: 'contacts', place: 'more' },
  { name: 'announcements', label: 'Announcements', icon: 'campaign', place: 'more' },
  { name: 'admin', label: 'Admin', icon: 'admin-panel-settings', place: 'more', roles: ['directoryAdmin', 'helpdesk'] },
  { name: 'profile', label: 'Profile', icon: 'person-outline', activeIcon: 'person', place: 'more' },
  { name: 'settings', label: 'Settings', icon: 'settings', place: 'more' },
];

export function useDestinations(): Destination[] {
  const me = useMe();
  return DESTINATIONS.filter(({ roles }) => !roles || roles.some((role) => me.roles.includes(role)));
}
