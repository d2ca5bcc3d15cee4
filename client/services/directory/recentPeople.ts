import type { Person } from '@muster/contract';
import { storedValue } from '@/services/storage/storedValue';

const MAX_RECENT = 20;

const stored = storedValue<Person[]>('session:recentPeople');

/** Those whom the person last chose in any picker. They can be chosen again without a connection. */
export const recentPeople = () => stored.read() ?? [];

export const rememberPerson = (person: Person) =>
  stored.write([person, ...recentPeople().filter(({ id }) => id !== person.id)].slice(0, MAX_RECENT));
