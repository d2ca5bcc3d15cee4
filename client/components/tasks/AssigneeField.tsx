import { chatRoutes } from '@muster/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { PagedList, PickerField, Row, Segmented, Sheet } from '@/components/ui';
import { usePages } from '@/hooks/useAnswer';
import { chatTitle } from '@/services/chat/chatCache';
import { countOf } from '@/utils/text';

/** Null means the person themselves. */
export type Assignee = { kind: 'person' | 'group'; id: string; name: string } | null;

function GroupChoices({ onChoose }: { onChoose(assignee: Assignee): void }) {
  const groups = usePages(chatRoutes.list, { query: { kind: 'group' } }, { keep: true });
  return (
    <PagedList
      query={groups}
      items={groups.items}
      empty={{ icon: 'people-outline', title: 'You are in no groups', message: 'Create one under Chats.' }}
      renderItem={({ item }) => (
        <Row
          title={chatTitle(item)}
          subtitle={countOf(item.memberCount, 'member')}
          leading={<ChatAvatar chat={item} />}
          onPress={() => onChoose({ kind: 'group', id: item.id, name: chatTitle(item) })}
        />
      )}
    />
  );
}

export function AssigneeField({ value, onChange }: { value: Assignee; onChange(assignee: Assignee): void }) {
  const [picking, setPicking] = useState<'person' | 'group'>();
  function choose(assignee: Assignee) {
    onChange(assignee);
    setPicking(undefined);
  }
  return (
    <>
      <PickerField
        label="Assign to"
        value={value?.name}
        placeholder="Me"
        onPress={() => setPicking(value?.kind ?? 'person')}
        onClear={() => onChange(null)}
      />
      {picking && (
        <Sheet tall title="Assign to" onClose={() => setPicking(undefined)}>
          <View className="px-4 pb-3">
            <Segmented
              label="Assign to"
              options={{ person: 'A person', group: 'A group' }}
              value={picking}
              onChange={setPicking}
            />
          </View>
          {picking === 'group' ? (
            <GroupChoices onChoose={choose} />
          ) : (
            <PeopleSearch rowFor={({ id, name }) => ({ onPress: () => choose({ kind: 'person', id, name }) })} />
          )}
        </Sheet>
      )}
    </>
  );
}
