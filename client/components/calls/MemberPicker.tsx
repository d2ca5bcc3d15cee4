import { useState } from 'react';
import { PersonRow } from '@/components/directory/PersonRow';
import { Icon, PagedList, SearchField, View } from '@/components/ui';
import { useMembers } from '@/hooks/groups/useMembers';
import { useMe } from '@/hooks/useMe';
import type { Choice } from './RingChoice';

/** Chooses among a group's other members. */
export function MemberPicker({ groupId, chosen, onChange }: Choice & { groupId: string }) {
  const me = useMe();
  const [typed, setTyped] = useState('');
  const members = useMembers(groupId, typed);
  return (
    <View className="flex-1">
      <View className="px-4 pb-2">
        <SearchField placeholder="Search members" maxLength={100} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={members}
        items={members.items.map(({ person }) => person).filter(({ id }) => id !== me.id)}
        keyExtractor={(person) => person.id}
        empty={{ icon: 'person-search', title: 'No member matches' }}
        renderItem={({ item }) => {
          const rest = chosen.filter(({ id }) => id !== item.id);
          const isChosen = rest.length < chosen.length;
          return (
            <PersonRow
              person={item}
              role="checkbox"
              aria-checked={isChosen}
              trailing={
                <Icon name={isChosen ? 'check-circle' : 'radio-button-unchecked'} color={isChosen ? 'link' : 'muted'} />
              }
              onPress={() => onChange(isChosen ? rest : [...chosen, item])}
            />
          );
        }}
      />
    </View>
  );
}
