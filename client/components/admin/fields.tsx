import type { ComponentProps } from 'react';
import { SiteField } from '@/components/directory/SiteChoice';
import { PersonField } from '@/components/directory/SponsorField';
import { EmailField } from '@/components/security/fields';
import { Chip, TextField, View } from '@/components/ui';
import { type ProfileValues } from '@/hooks/admin/profileValues';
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

interface ProfileForm {
  values: ProfileValues;
  errors: Record<string, string | undefined>;
  set(changes: Partial<ProfileValues>): void;
  field(name: keyof ProfileValues): Props;
}

/** The fields that adding and editing a person share. */
export function ProfileFields({ form, isStaff }: { form: ProfileForm; isStaff: boolean }) {
  const { values, errors, set, field } = form;
  return (
    <>
      <TextField label="Name" {...field('name')} />
      <EmailField autoComplete="off" hint="Leave it empty for someone who has none." {...field('email')} />
      {isStaff && (
        <TextField
          label="Employee ID"
          hint="Imports and work sign-in find the person by this, even if their address changes."
          autoCapitalize="none"
          {...field('employeeId')}
        />
      )}
      <TextField
        label="Username"
        hint="They can sign in with this in place of an address. A new employee ID fills it in."
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        {...field('username')}
      />
      <TextField label="Job title" {...field('title')} />
      <DepartmentField {...field('department')} />
      {isStaff && <SiteField value={values.siteId} error={errors.siteId} onChange={(siteId) => set({ siteId })} />}
      <PersonField
        label="Manager"
        placeholder="Nobody"
        value={values.managerId}
        error={errors.managerId}
        onChange={(managerId) => set({ managerId })}
        onClear={() => set({ managerId: null })}
      />
    </>
  );
}
