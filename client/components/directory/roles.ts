import type { Role } from '@muster/contract';

export const ROLE_WORDING: Record<Role, { label: string; detail: string }> = {
  announcer: { label: 'Announcer', detail: 'Publishes announcements and alerts' },
  publisher: { label: 'Publisher', detail: 'Publishes tasks to sites, regions and departments' },
  moderator: { label: 'Moderator', detail: 'Creates hubs, and pins or removes posts' },
  helpdesk: { label: 'Helpdesk', detail: 'Unlocks accounts and issues new passwords' },
  directoryAdmin: { label: 'Directory admin', detail: 'Manages people, roles and sign-in' },
};

export const describeRoles = (roles: Role[]) => roles.map((role) => ROLE_WORDING[role].label).join(', ');
