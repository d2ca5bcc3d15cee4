import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Chip, Icon, Loaded, Placeholder, Row, SearchField, Sheet, Text, View } from '@/components/ui';
import { ListCell } from '@/components/ui/ListCell';
import { useDepartments } from '@/hooks/directory/useDepartments';

interface Props {
  value: string | undefined;
  onChange(department: string | undefined): void;
}

function DepartmentList({ value, onChange }: Props) {
  const [typed, setTyped] = useState('');
  const wanted = typed.trim().toLowerCase();
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search departments" value={typed} onChangeText={setTyped} />
      </View>
      <Loaded query={useDepartments()}>
        {({ items }) => (
          <FlashList
            CellRendererComponent={ListCell}
            data={items.filter(({ name }) => name.toLowerCase().includes(wanted))}
            keyExtractor={({ name }) => name}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={value ? <Row title="All departments" onPress={() => onChange(undefined)} /> : null}
            ListEmptyComponent={
              <Placeholder icon="apartment" title={wanted ? 'No department matches' : 'Nobody has a department yet'} />
            }
            renderItem={({ item: { name, size } }) => (
              <Row
                title={name}
                titleExtra={name === value && <Icon name="check" size={20} color="link" />}
                trailing={<Text tone="muted">{size.toLocaleString()}</Text>}
                onPress={() => onChange(name)}
              />
            )}
          />
        )}
      </Loaded>
    </>
  );
}

/** A chip that narrows a list of people to one department. */
export function DepartmentFilter({ value, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip icon="expand-more" label={value ?? 'Department'} selected={!!value} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet tall title="Department" onClose={() => setOpen(false)}>
          <DepartmentList value={value} onChange={(department) => (setOpen(false), onChange(department))} />
        </Sheet>
      )}
    </>
  );
}
