import { chatRoutes, type PersonRef } from '@muster/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { ChatAvatar } from '@/components/chat/ChatAvatar';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { Chip, FieldFrame, PagedList, Row, Sheet, View } from '@/components/ui';
import { useApiPages } from '@/hooks/useApiQuery';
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

export function GroupSheet({ title, header, onChoose, onClose }: SheetProps<string> & { header?: ReactElement }) {
  const groups = useApiPages(chatRoutes.list, { query: { kind: 'group' } }, { keep: true });
  return (
    <Sheet tall title={title} onClose={onClose}>
      <PagedList
        query={groups}
        items={groups.items}
        ListHeaderComponent={header}
        empty={{ icon: 'people-outline', title: 'You are in no groups' }}
        renderItem={({ item }) => (
          <Row
            title={item.name ?? ''}
            subtitle={countOf(item.memberCount, 'member')}
            leading={<ChatAvatar chat={item} />}
            onPress={() => (onClose(), onChoose(item.id))}
          />
        )}
      />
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
