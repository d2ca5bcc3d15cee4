import type { PersonRef } from '@muster/contract';
import { ScrollView } from 'react-native';
import { Chip, Icon } from '@/components/ui';
import { PeopleSearch } from './PeopleSearch';

/** Chooses several people. It fills its parent, since it holds a list. */
export function PeoplePicker({ chosen, onChange }: { chosen: PersonRef[]; onChange(people: PersonRef[]): void }) {
  const has = ({ id }: PersonRef) => chosen.some((person) => person.id === id);
  const toggle = (person: PersonRef) =>
    onChange(has(person) ? chosen.filter(({ id }) => id !== person.id) : [...chosen, person]);
  return (
    <PeopleSearch
      rowFor={(person) => ({
        role: 'checkbox',
        'aria-checked': has(person),
        trailing: (
          <Icon name={has(person) ? 'check-circle' : 'radio-button-unchecked'} color={has(person) ? 'link' : 'muted'} />
        ),
        onPress: () => toggle(person),
      })}
    >
      <ScrollView
        horizontal
        className="shrink-0 grow-0"
        contentContainerClassName="gap-2 px-4"
        keyboardShouldPersistTaps="handled"
      >
        {chosen.map((person) => (
          <Chip key={person.id} removable label={person.name} onPress={() => toggle(person)} />
        ))}
      </ScrollView>
    </PeopleSearch>
  );
}
