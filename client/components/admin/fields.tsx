import type { ComponentProps } from 'react';
import { Chip, TextField, View } from '@/components/ui';
import { useDepartments } from '@/hooks/directory/useDepartments';

type Props = Omit<ComponentProps<typeof TextField>, 'label'>;

const MAX_SUGGESTED = 4;

/** Offers the departments that exist, since another spelling makes another department. */
export function DepartmentField(props: Props) {
  const names = useDepartments().data?.items.map(({ name }) => name) ?? [];
  const typed = props.value?.trim() ?? '';
  const isUnknown = typed !== '' && !names.includes(typed);
  const similar = isUnknown ? names.filter((name) => name.toLowerCase().includes(typed.toLowerCase())) : [];
  return (
    <View>
      <TextField label="Department" {...props} />
      <View className="flex-row flex-wrap gap-x-2">
        {similar.slice(0, MAX_SUGGESTED).map((name) => (
          <Chip key={name} label={name} onPress={() => props.onChangeText?.(name)} />
        ))}
      </View>
    </View>
  );
}

export const EmployeeIdField = (props: Props) => (
  <TextField
    label="Employee ID"
    hint="Imports and work sign-in find the person by this, even if their address changes."
    autoCapitalize="none"
    {...props}
  />
);
