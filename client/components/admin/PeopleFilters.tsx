import { ROLES, type PeopleFilter, type Role } from '@muster/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView } from 'react-native';
import { DepartmentFilter } from '@/components/directory/DepartmentFilter';
import { ROLE_WORDING } from '@/components/directory/roles';
import { SiteFilter } from '@/components/directory/SiteChoice';
import { useWide } from '@/hooks/useWide';
import { ChoiceChip } from './ChoiceChip';
import { METHOD_LABELS, CREDENTIAL_FILTER_LABELS } from './wording';
import { View } from '@/components/ui';

const ROLE_LABELS = Object.fromEntries(ROLES.map((role) => [role, ROLE_WORDING[role].label])) as Record<Role, string>;

export function PeopleFilters({
  filter,
  onChange,
}: {
  filter: PeopleFilter;
  onChange(changes: Partial<PeopleFilter>): void;
}) {
  const { siteName = 'One site' } = useLocalSearchParams<{ siteName?: string }>();
  const bind = <Name extends keyof PeopleFilter>(name: Name) => ({
    value: filter[name],
    onChange: (value: PeopleFilter[Name]) => onChange({ [name]: value }),
  });
  const chips = (
    <>
      <ChoiceChip label="Credentials" options={CREDENTIAL_FILTER_LABELS} {...bind('standing')} />
      <SiteFilter
        value={filter.siteId ? { id: filter.siteId, name: siteName } : null}
        onChange={(site) => router.setParams({ siteId: site?.id, siteName: site?.name })}
      />
      <DepartmentFilter {...bind('department')} />
      <ChoiceChip label="Status" options={{ active: 'Active', disabled: 'Disabled' }} {...bind('status')} />
      <ChoiceChip label="Staff or external" options={{ staff: 'Staff', external: 'External' }} {...bind('kind')} />
      <ChoiceChip label="Role" options={ROLE_LABELS} {...bind('role')} />
      <ChoiceChip label="Sign-in method" options={METHOD_LABELS} {...bind('signInMethod')} />
    </>
  );
  if (useWide()) return <View className="flex-row flex-wrap gap-x-2 px-6 pt-1">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 pt-1"
    >
      {chips}
    </ScrollView>
  );
}
