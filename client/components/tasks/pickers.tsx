import type { PersonRef } from '@muster/contract';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { Avatar, Chip, FieldFrame, PagedList, Row, SearchField, Sheet, View } from '@/components/ui';
import { useGroupSearch } from '@/hooks/tasks/useMyGroups';
import { countOf } from '@/utils/text';

interface SheetProps<Choice> {
  title: string;
  onChoose(choice: Choice): void;
  onClose(): void;
}

export function PersonSheet({ title, children, onChoose, onClose }: PropsWithChildren<SheetProps<PersonRef>>) {
  return (
    <Sheet tall title={title} onClose={onClose}>
      {children}
      <PeopleSearch autoFocus rowFor={(person) => ({ onPress: () => (onClose(), onChoose(person)) })} />
    </Sheet>
  );
}

type GroupRef = { id: string; name: string };

interface GroupChoicesProps {
  header?: ReactElement;
  /** For looking at past work, rather than giving new work. */
  withArchived?: boolean;
  onChoose(group: GroupRef): void;
}

export function GroupChoices({ header, withArchived, onChoose }: GroupChoicesProps) {
  const [typed, setTyped] = useState('');
  const groups = useGroupSearch(typed, { withArchived });
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search groups" maxLength={100} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={groups}
        items={groups.items}
        ListHeaderComponent={typed ? undefined : header}
        empty={
          typed
            ? { icon: 'search-off', title: 'None of your groups matches' }
            : { icon: 'people-outline', title: 'You are in no groups', message: 'Create one under Chats.' }
        }
        renderItem={({ item }) => {
          const group = { id: item.id, name: item.name ?? '' };
          return (
            <Row
              title={group.name}
              subtitle={countOf(item.memberCount, 'member')}
              leading={<Avatar group of={group} />}
              onPress={() => onChoose(group)}
            />
          );
        }}
      />
    </>
  );
}

export function GroupSheet({ title, onChoose, onClose, ...choices }: SheetProps<GroupRef> & GroupChoicesProps) {
  return (
    <Sheet tall title={title} onClose={onClose}>
      <GroupChoices {...choices} onChoose={(group) => (onClose(), onChoose(group))} />
    </Sheet>
  );
}

interface ChoicesProps<Value extends string> {
  label: string;
  options: Partial<Record<Value, string>>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** At most one is chosen; pressing it again clears it. */
export function Choices<Value extends string>({ label, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <FieldFrame label={label}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {(Object.keys(options) as Value[]).map((option) => (
          <Chip
            key={option}
            label={options[option]!}
            selected={option === value}
            onPress={() => onChange(option === value ? undefined : option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
