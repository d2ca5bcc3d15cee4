import { chatRoutes, newGroupSchema, type PersonRef } from '@muster/contract';
import { router } from 'expo-router';
import { PeoplePicker } from '@/components/directory/PeoplePicker';
import { Button, ColumnBody, Notice, PageHeader, Screen, SectionLabel, TextField, View } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNewId } from '@/hooks/useNewId';
import { api } from '@/services/api';
import { storeChat } from '@/services/chat/chatCache';

export function NewGroup() {
  const form = useForm({
    initial: { id: useNewId(), name: '', firstTopic: '', members: [] as PersonRef[] },
    schema: newGroupSchema,
    toInput: ({ members, firstTopic, ...group }) => ({
      ...group,
      firstTopic: firstTopic.trim() || null,
      kind: 'group',
      memberIds: members.map(({ id }) => id),
    }),
    async onSubmit(body) {
      const group = await api(chatRoutes.create, { body });
      storeChat(group);
      router.replace(`/chats/${group.id}`);
    },
  });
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
