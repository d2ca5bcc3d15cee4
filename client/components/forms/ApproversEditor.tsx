import { MAX_APPROVERS, type PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { ExternalBadge } from '@/components/directory/PersonRow';
import { Avatar, Button, Notice, SectionLabel, Sheet, Text, View } from '@/components/ui';
import { OrderButtons } from './OrderButtons';

interface Props {
  approvers: PersonRef[];
  error?: string;
  onChange(approvers: PersonRef[]): void;
}

export function ApproversEditor({ approvers, error, onChange }: Props) {
  const [isAdding, setAdding] = useState(false);
  function add(person: PersonRef) {
    if (!approvers.some(({ id }) => id === person.id)) onChange([...approvers, person]);
    setAdding(false);
  }
  return (
    <View className="gap-3">
      <SectionLabel>Approvers, in order</SectionLabel>
      {approvers.map((person, at) => (
        <View key={person.id} className="flex-row items-center gap-3 pr-2">
          <Avatar of={person} size={36} />
          <View className="flex-1 items-start">
            <Text weight="medium">
              {at + 1}. {person.name}
            </Text>
            <ExternalBadge person={person} />
          </View>
          <OrderButtons items={approvers} at={at} name={person.name} onChange={onChange} />
        </View>
      ))}
      <Notice text={error} />
      {approvers.length < MAX_APPROVERS && (
        <Button
          variant="secondary"
          icon="add"
          label="Add an approver"
          className="self-start"
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && (
        <Sheet tall title="Add an approver" onClose={() => setAdding(false)}>
          <PeopleSearch autoFocus rowFor={(person) => ({ onPress: () => add(person) })} />
        </Sheet>
      )}
    </View>
  );
}
