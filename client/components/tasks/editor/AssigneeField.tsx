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
  onClose(): void;
}

export function AssigneeSheet({ title = 'Assign to', onChoose, onClose }: SheetProps) {
  const me = useMe();
  const [kind, setKind] = useState<'person' | 'group'>('person');
  const choose = (assignee: Assignee) => (onChoose(assignee), onClose());
  return (
    <Sheet tall title={title} onClose={onClose}>
      <View className="px-4 pb-3">
        <Segmented
          label="Assign to"
          options={{ person: 'A person', group: 'A group' }}
          value={kind}
          onChange={setKind}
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
}

export function AssigneeField({ value: { person, group }, onChange, withinGroup }: Props) {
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
      {picking === 'assignee' && <AssigneeSheet onChoose={onChange} onClose={close} />}
      {picking === 'member' && group && (
        <Sheet tall title={`Members of ${group.name}`} onClose={close}>
          <MemberChoices groupId={group.id} onChoose={(member) => (onChange({ group, person: member }), close())} />
        </Sheet>
      )}
    </>
  );
}
