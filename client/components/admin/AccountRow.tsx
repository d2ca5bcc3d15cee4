import type { Account } from '@muster/contract';
import { CredentialTag } from '@/components/credentials/credentialStates';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { describeRoles } from '@/components/directory/roles';
import { Avatar, Icon, Tag, Text, Touchable, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { dayOf, formatDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { METHOD_LABELS } from './wording';

const COLUMNS = {
  person: 'flex-[5]',
  department: 'flex-[3]',
  roles: 'flex-[2.5]',
  signIn: 'flex-[2.5]',
  state: 'w-36',
};

export function TickBox({ label, checked, onChange }: { label: string; checked: boolean | 'mixed'; onChange(): void }) {
  const icon = checked === 'mixed' ? 'indeterminate-check-box' : checked ? 'check-box' : 'check-box-outline-blank';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange()}
      className="h-11 w-11 items-center justify-center"
    >
      <Icon name={icon} color={checked ? 'link' : 'muted'} />
    </Touchable>
  );
}

export function ColumnHeadings({ indented }: { indented: boolean }) {
  const labels = {
    person: 'Person',
    department: 'Site and department',
    roles: 'Roles',
    signIn: 'Last sign-in',
    state: 'Status',
  };
  return (
    <View
      aria-hidden
      className={`flex-row gap-4 border-b border-hairline pb-2 pr-6 ${indented ? 'pl-[60px]' : 'pl-6'}`}
    >
      {(Object.keys(labels) as (keyof typeof labels)[]).map((column) => (
        <Text key={column} size="detail" weight="medium" tone="muted" className={COLUMNS[column]}>
          {labels[column]}
        </Text>
      ))}
    </View>
  );
}

function Cell({ top, bottom, className }: { top: string; bottom?: string; className: string }) {
  return (
    <View className={className}>
      <Text numberOfLines={bottom ? 1 : 2}>{top}</Text>
      {!!bottom && (
        <Text size="detail" tone="muted" numberOfLines={1}>
          {bottom}
        </Text>
      )}
    </View>
  );
}

interface Props {
  account: Account;
  hasColumns: boolean;
  /** Omitted where nobody can be selected. */
  selection?: { checked: boolean; onChange(): void };
  onPress(): void;
}

export function AccountRow({ account, hasColumns, selection, onPress }: Props) {
  const now = useNow();
  const state = account.resetRequestedAt ? (
    <Tag label="Asked for a reset" tone="danger" />
  ) : (
    <CredentialTag state={account.credentialState} />
  );
  const lastSignIn = account.lastSignInAt ? formatDay(dayOf(account.lastSignInAt), now) : 'Never';
  const margins = hasColumns
    ? `border-b border-hairline pr-6 ${selection ? 'pl-4' : 'pl-6'}`
    : `pr-4 ${selection ? 'pl-1.5' : 'pl-4'}`;
  return (
    <View className={`flex-row items-center ${margins} ${selection?.checked ? 'bg-card' : 'web:hover:bg-card'}`}>
      {selection && <TickBox label={`Select ${account.name}`} {...selection} />}
      <Touchable
        onPress={() => onPress()}
        className={`min-h-14 flex-1 flex-row items-center py-2 ${hasColumns ? 'gap-4' : 'gap-2'}`}
      >
        <View className={`flex-row items-center gap-3 ${COLUMNS.person}`}>
          <Avatar of={account} size={36} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Text weight="medium" numberOfLines={1} className="shrink">
                {account.name}
              </Text>
              <ExternalBadge person={account} />
            </View>
            <Text size="detail" tone="muted" numberOfLines={1}>
              {account.email ?? account.username}
            </Text>
          </View>
        </View>
        {hasColumns ? (
          <>
            <Cell
              top={joinDetails(account.siteName, account.department)}
              bottom={account.title}
              className={COLUMNS.department}
            />
            <Cell top={describeRoles(account.roles)} className={COLUMNS.roles} />
            <Cell top={lastSignIn} bottom={METHOD_LABELS[account.signInMethod]} className={COLUMNS.signIn} />
            <View className={`items-start ${COLUMNS.state}`}>{state}</View>
          </>
        ) : (
          (account.resetRequestedAt || account.credentialState !== 'active') && state
        )}
      </Touchable>
    </View>
  );
}
