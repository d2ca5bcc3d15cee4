import type { PersonRef } from '@muster/contract';
import { useState } from 'react';
import { PeopleSearch } from '@/components/directory/PeopleSearch';
import { GroupChoices } from '@/components/tasks/pickers';
import { personLabel } from '@/components/tasks/wording';
import { Avatar, FieldFrame, PagedList, PickerField, Row, SearchField, Segmented, Sheet, View } from '@/components/ui';
import { useMemberSearch } from '@/hooks/tasks/useMemberSearch';
import { useMe } from '@/hooks/useMe';
import { personRefOf, type Assignee } from '@/services/tasks/draft';
import { joinDetails } from '@/utils/text';

interface SheetProps {
  title?: string;
  onChoose(assignee: Assignee): void;
  /** Offers to publish the task to many sites, groups or people. */
  onMany?(): void;
  onClose(): void;
}

export function AssigneeSheet({ title = 'Assign to', onChoose, onMany, onClose }: SheetProps) {
  const me = useMe();
  const [kind, setKind] = useState<'person' | 'group'>('person');
  const choose = (assignee: Assignee) => (onChoose(assignee), onClose());
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="px-4 pb-3">
        <Segmented
          label="Assign to"
          options={
            { person: 'A person', group: 'A group', ...(onMany && { many: 'Many' }) } as Record<
              typeof kind | 'many',
              string
            >
          }
          value={kind}
          onChange={(next) => (next === 'many' ? (onClose(), onMany?.()) : setKind(next))}
        />
      </View>
      {kind === 'group' ? (
        <GroupChoices onChoose={(group) => choose({ group: { ...group, mode: 'anyone' } })} />
      ) : (
        <PeopleSearch
          header={<Row title="Me" leading={<Avatar of={me} />} aria-label="Me" onPress={() => choose({})} />}
          rowFor={(person) => ({ onPress: () => choose({ person: personRefOf(person) }) })}
        />
      )}
    </Sheet>
  );
}

export function MemberSheet({
  group,
  onChoose,
  onClose,
}: {
  group: { id: string; name: string };
  onChoose(person: PersonRef): void;
  onClose(): void;
}) {
  return (
    <Sheet tall title={`Members of ${group.name}`} onClose={onClose}>
      <MemberChoices groupId={group.id} onChoose={(person) => (onChoose(person), onClose())} />
    </Sheet>
  );
}

function MemberChoices({ groupId, onChoose }: { groupId: string; onChoose(person: PersonRef): void }) {
  const [typed, setTyped] = useState('');
  const members = useMemberSearch(groupId, typed);
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField placeholder="Search members" maxLength={100} value={typed} onChangeText={setTyped} />
      </View>
      <PagedList
        query={members}
        items={members.items}
        empty={{ icon: 'person-search', title: 'No member matches', message: 'Try the start of a name.' }}
        renderItem={({ item: { person } }) => (
          <Row
            title={personLabel(person)}
            subtitle={joinDetails(person.title, person.siteName)}
            leading={<Avatar of={person} />}
            onPress={() => onChoose(personRefOf(person))}
          />
        )}
      />
    </>
  );
}

const MODE_HINTS = {
  anyone: 'One member does it, and the whole group sees it.',
  everyone: 'Each member does it, and you see who has.',
};

interface Props {
  value: Assignee;
  onChange(assignee: Assignee): void;
  /** Offers only the choice of a member, as a group's admin has. */
  withinGroup?: boolean;
  onMany?(): void;
}

export function AssigneeField({ value: { person, group }, onChange, withinGroup, onMany }: Props) {
  const [picking, setPicking] = useState<'assignee' | 'member'>();
  const chosen = person && personLabel(person);
  const close = () => setPicking(undefined);
  return (
    <>
      {!withinGroup && (
        <PickerField
          label="Assign to"
          value={group?.name ?? chosen ?? 'Me'}
          placeholder="Me"
          onPress={() => setPicking('assignee')}
          onClear={person || group ? () => onChange({}) : undefined}
        />
      )}
      {group && !withinGroup && (
        <FieldFrame label="Who does it" hint={MODE_HINTS[group.mode]}>
          <Segmented
            label="Who does it"
            options={{ anyone: 'Anyone', everyone: 'Everyone' }}
            value={group.mode}
            onChange={(mode) => mode !== group.mode && onChange({ group: { ...group, mode } })}
          />
        </FieldFrame>
      )}
      {group?.mode === 'anyone' && (
        <PickerField
          label="Give to"
          value={chosen ?? 'Whoever claims it'}
          placeholder="Whoever claims it"
          onPress={() => setPicking('member')}
          onClear={person ? () => onChange({ group }) : undefined}
        />
      )}
      {picking === 'assignee' && <AssigneeSheet onChoose={onChange} onMany={onMany} onClose={close} />}
      {picking === 'member' && group && (
        <MemberSheet group={group} onChoose={(member) => onChange({ group, person: member })} onClose={close} />
      )}
    </>
  );
}
