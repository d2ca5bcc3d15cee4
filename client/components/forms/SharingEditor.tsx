import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { DepartmentPicker } from '@/components/directory/DepartmentPicker';
import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { Button, Notice, PickerField, SectionLabel, Sheet, SwitchRow, View } from '@/components/ui';

interface Sharing {
  everyone: boolean;
  people: PersonRef[];
  departments: string[];
}

interface Props {
  sharing: Sharing;
  error?: string;
  onChange(sharing: Sharing): void;
}

export function SharingEditor({ sharing, error, onChange }: Props) {
  const { everyone, people, departments } = sharing;
  const [picking, setPicking] = useState<'people' | 'departments'>();
  const change = (changes: Partial<Sharing>) => onChange({ ...sharing, ...changes });
  const close = () => setPicking(undefined);
  return (
    <View className="gap-3">
      <SectionLabel>Shared with</SectionLabel>
      <SwitchRow
        label="Everyone"
        detail={
          !everyone && people.length + departments.length === 0 ? 'So far only you can see this form.' : undefined
        }
        checked={everyone}
        onChange={(on) => change({ everyone: on })}
      />
      {!everyone && (
        <>
          <PickerField
            label="Departments"
            placeholder="None"
            value={departments.join(', ')}
            onPress={() => setPicking('departments')}
            onClear={() => change({ departments: [] })}
          />
          <PickerField
            label="People"
            placeholder="Nobody"
            value={people.map(({ name }) => name).join(', ')}
            onPress={() => setPicking('people')}
            onClear={() => change({ people: [] })}
          />
        </>
      )}
      <Notice text={error} />
      {picking === 'departments' && (
        <Sheet title="Share with departments" onClose={close}>
          <DepartmentPicker chosen={departments} onChange={(chosen) => change({ departments: chosen })} />
          <Button label="Done" onPress={close} />
        </Sheet>
      )}
      {picking === 'people' && (
        <Sheet tall title="Share with people" onClose={close}>
          <PeoplePicker chosen={people} onChange={(chosen) => change({ people: chosen })} />
          <Button label="Done" className="m-4" onPress={close} />
        </Sheet>
      )}
    </View>
  );
}
