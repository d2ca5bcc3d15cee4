import { useState } from 'react';
import { ScrollView } from 'react-native';
import { DepartmentPicker } from '@/components/directory/DepartmentPicker';
import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { Button, Notice, Segmented, Sheet, TextField, View } from '@/components/ui';
import { addressesIn, useAddMembers } from '@/hooks/groups/useAddMembers';

const SOURCES = { people: 'People', departments: 'Departments', addresses: 'Addresses' };

export function AddMembersSheet({ title, groupId, onClose }: { title: string; groupId: string; onClose(): void }) {
  const [source, setSource] = useState<keyof typeof SOURCES>('people');
  const form = useAddMembers(groupId, { onDone: onClose, onUnknownAddresses: () => setSource('addresses') });
  const { people, departments, pasted } = form.values;
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="px-4 pb-3">
        <Segmented label="Add by" options={SOURCES} value={source} onChange={setSource} />
      </View>
      {source === 'people' ? (
        <PeoplePicker chosen={people} onChange={(chosen) => form.set({ people: chosen })} />
      ) : (
        <ScrollView className="flex-1 px-4" keyboardShouldPersistTaps="handled">
          {source === 'departments' ? (
            <DepartmentPicker chosen={departments} onChange={(chosen) => form.set({ departments: chosen })} />
          ) : (
            <TextField
              multiline
              label="E-mail addresses"
              hint="Paste up to 5,000, from a sheet or a mail."
              autoCapitalize="none"
              {...form.field('pasted')}
            />
          )}
        </ScrollView>
      )}
      <View className="gap-3 p-4">
        <Notice text={form.problem ?? form.result} />
        <Button
          label="Add"
          disabled={people.length + departments.length + addressesIn(pasted).length === 0}
          loading={form.isPending}
          onPress={form.submit}
        />
      </View>
    </Sheet>
  );
}
