import type { AuditEvent, Role } from '@muster/contract';
import { ROLE_WORDING } from '@/components/directory/roles';
import { Text, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const TITLES: Record<string, string | undefined> = {
  'signIn.succeeded': 'Signed in',
  'signIn.signedOut': 'Signed out',
  'signIn.tokenReplayed': 'Sign-in ended after a replayed token',
  'signIn.ended': 'Devices signed out',
  'signIn.endedByProvider': 'Signed out by the single sign-on provider',
  'signIn.endedForEveryone': 'Everyone signed out',
  'signIn.confirmationFailed': 'Failed to confirm identity',
  'account.addressConfirmed': 'Address confirmed',
  'apiToken.created': 'API token created',
  'apiToken.revoked': 'API token revoked',
  'apiToken.scimChanged': 'SCIM settings changed',
  'credentials.issued': 'Temporary password issued',
  'credentials.badgeIssued': 'Badge issued',
  'credentials.slipSpent': 'Slip spent on a PIN',
  'pin.set': 'PIN set',
  'pin.removed': 'PIN removed',
  'pin.blocked': 'PIN blocked',
  'siteDevice.slowed': 'Site device slowed after many wrong PINs',
  'credentials.invited': 'Invitation sent',
  'credentials.unlocked': 'Account unlocked',
  'credentials.methodChanged': 'Sign-in method changed',
  'secondFactor.passkeyAdded': 'Passkey added',
  'secondFactor.passkeyRemoved': 'Passkey removed',
  'settings.ldap': 'LDAP settings changed',
  'settings.oidc': 'Single sign-on settings changed',
  'role.changed': 'Roles changed',
  'role.adminCreated': 'Admin created on the server',
  'role.adminRecovered': 'Admin recovered on the server',
};

const inWords = (name: string) =>
  name
    .replace(/\.|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace('sign in', 'sign-in');
const titleOf = (action: string) => TITLES[action] ?? inWords(action).replace(/^./, (first) => first.toUpperCase());

function spell(value: unknown, now: number): string {
  if (Array.isArray(value))
    return value.map((item) => ROLE_WORDING[item as Role]?.label ?? spell(item, now)).join(', ') || 'none';
  if (value === null || value === '') return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'object') return JSON.stringify(value);
  return /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(String(value)) ? formatMoment(String(value), now) : String(value);
}

const nameOf = (party: AuditEvent['actor']) => party && `${party.name}${party.isExternal ? ' (External)' : ''}`;

export function AuditEntry({ event, className = '' }: { event: AuditEvent; className?: string }) {
  const now = useNow();
  const { action, actor, tokenName, subject } = event;
  const by = tokenName ? `${tokenName} (API token)` : actor?.id !== subject?.id && nameOf(actor);
  const people = joinDetails(nameOf(subject), by && `by ${by}`);
  const details = Object.entries(event.details).map(([name, value]) => `${inWords(name)}: ${spell(value, now)}`);
  return (
    <View className={className}>
      <View className="flex-row items-baseline gap-3">
        <Text weight="medium" tone={/failed|replayed/i.test(action) ? 'danger' : 'ink'} className="flex-1">
          {titleOf(action)}
        </Text>
        <Text size="detail" tone="muted">
          {formatMoment(event.createdAt, now)}
        </Text>
      </View>
      <Text size="detail" tone="muted">
        {joinDetails(people, ...details)}
      </Text>
    </View>
  );
}
