import { useState } from 'react';
import { Checkbox, Loaded, SearchField, Text, View } from '@/components/ui';
import { useDepartments } from '@/hooks/directory/useDepartments';
import { countOf } from '@/utils/text';

const MAX_SHOWN = 30;

export function DepartmentPicker({ chosen, onChange }: { chosen: string[]; onChange(departments: string[]): void }) {
  const departments = useDepartments();
  const [typed, setTyped] = useState('');
  const matches = (name: string) => chosen.includes(name) || name.toLowerCase().includes(typed.trim().toLowerCase());
  return (
    <Loaded query={departments}>
      {({ items }) => (
        <View>
          {items.length === 0 && <Text tone="muted">Nobody in the directory has a department yet.</Text>}
          {items.length > MAX_SHOWN && (
            <SearchField placeholder="Search departments" value={typed} onChangeText={setTyped} />
          )}
          {items
            .filter(({ name }) => matches(name))
            .filter(({ name }, at) => at < MAX_SHOWN || chosen.includes(name))
            .map(({ name, size }) => (
              <Checkbox
                key={name}
                label={name}
                detail={countOf(size, 'person', 'people')}
                checked={chosen.includes(name)}
                onChange={(on) => onChange(on ? [...chosen, name] : chosen.filter((other) => other !== name))}
              />
            ))}
        </View>
      )}
    </Loaded>
  );
}
