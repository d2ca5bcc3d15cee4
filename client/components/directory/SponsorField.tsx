import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { PickerField, Sheet } from '@/components/ui';

interface Props<Chosen> {
  value: Chosen | null;
  onChange(person: PersonRef): void;
  error?: string;
}

export function PersonField({
  value,
  onChange,
  withDisabled,
  ...field
}: Props<{ name: string }> & {
  label: string;
  placeholder: string;
  hint?: string;
  withDisabled?: boolean;
  onClear?(): void;
}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField {...field} value={value?.name} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet tall title={field.label} onClose={() => setOpen(false)}>
          <PeopleSearch
            autoFocus
            withDisabled={withDisabled}
            rowFor={(person) => ({ onPress: () => (onChange(person), setOpen(false)) })}
          />
        </Sheet>
      )}
    </>
  );
}

export function SponsorField(props: Props<PersonRef>) {
  return (
    <PersonField
      label="Sponsor"
      placeholder="Choose a member of staff"
      hint="They are told before the end date, and can extend it."
      {...props}
    />
  );
}
