import type { ApiToken } from '@muster/contract';
import { useState } from 'react';
import { Chip, Row, SearchField, Text, View } from '@/components/ui';
import { useSiteSearch } from '@/hooks/directory/useSiteSearch';
import { useGroupSearch } from '@/hooks/tasks/useMyGroups';

const MAX_SUGGESTIONS = 5;

type Groups = ApiToken['groups'];

export function TokenGroups({ value, onChange }: { value: Groups; onChange(groups: Groups): void }) {
  const [typed, setTyped] = useState('');
  const found = [...useGroupSearch(typed).items, ...useSiteSearch(typed).items];
  const names = new Map(found.map(({ id, name }) => [id, name!]));
  const suggestions = [...names].filter(([id]) => !value.some((group) => group.id === id)).slice(0, MAX_SUGGESTIONS);
  return (
    <View className="gap-2">
      <Text size="detail" tone="muted">
        It can give tasks to any person, and to the groups that you add here.
      </Text>
      <SearchField
        placeholder="Add a site or one of your groups"
        maxLength={80}
        value={typed}
        onChangeText={setTyped}
      />
      {typed.trim() !== '' &&
        suggestions.map(([id, name]) => (
          <Row key={id} title={name} onPress={() => (onChange([...value, { id, name }]), setTyped(''))} />
        ))}
      <View className="flex-row flex-wrap gap-x-2">
        {value.map((group) => (
          <Chip
            key={group.id}
            removable
            label={group.name}
            onPress={() => onChange(value.filter((other) => other !== group))}
          />
        ))}
      </View>
    </View>
  );
}
