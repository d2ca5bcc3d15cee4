import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { Button, ColumnBody, Notice, PageHeader, Screen, SectionLabel, TextField, View } from '@/components/ui';
import { useCreateGroup } from '@/hooks/chat/useCreateGroup';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export function NewGroup() {
  const form = useCreateGroup();
  useLeaveGuard(form.isDirty);
  return (
    <Screen
      header={
        <PageHeader title="New group" back="/chats" besideList>
          <Button label="Create" loading={form.isPending} onPress={form.submit} className="mr-2" />
        </PageHeader>
      }
    >
      <ColumnBody>
        <View className="gap-4 px-4 pb-2">
          <TextField label="Group name" {...form.field('name')} />
          <TextField label="First topic (optional)" {...form.field('firstTopic')} />
          <Notice text={form.problem} />
          <SectionLabel>Members</SectionLabel>
        </View>
        <PeoplePicker chosen={form.values.members} onChange={(members) => form.set({ members })} />
      </ColumnBody>
    </Screen>
  );
}
