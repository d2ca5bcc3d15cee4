import type { UserRow } from './tables';

export type Named = Pick<UserRow, 'id' | 'sortName' | 'nameParts'>;

interface Entry<Person> {
  part: string;
  /** How much of its start this part shares with the person's previous one, which a shorter word finds instead. */
  overlap: number;
  initials: number;
  person: Person;
}

const compare = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);
export const byName = (a: Named, b: Named) => compare(a.sortName, b.sortName) || compare(a.id, b.id);

/** The parts of names that start with one character. A change costs little, since it is put in order when next read. */
export class NameShelf<Person extends Named> {
  private entries: Entry<Person>[] = [];
  private readonly removed = new Set<Person>();
  private inOrder?: ReturnType<NameShelf<Person>['sorted']>;

  add(entry: Entry<Person>): void {
    this.entries.push(entry);
    this.inOrder = undefined;
  }

  remove(person: Person): void {
    this.removed.add(person);
    this.inOrder = undefined;
  }

  /** The parts that start with a word. Their people come once each, by part and then by name. */
  startingWith(word: string) {
    const { parts, starts, overlaps, initials, people } = (this.inOrder ??= this.sorted());
    function firstNot(isBefore: (part: string) => boolean): number {
      let [low, high] = [0, parts.length];
      while (low < high) {
        const middle = (low + high) >>> 1;
        if (isBefore(parts[middle]!)) low = middle + 1;
        else high = middle;
      }
      return starts[low] ?? people.length;
    }
    const from = firstNot((part) => part < word);
    const to = firstNot((part) => part < word || part.startsWith(word));
    function peopleWith(wantedInitials: number): Person[] {
      const found: Person[] = [];
      const { length } = word;
      for (let at = from; at < to; at++) {
        if ((initials[at]! & wantedInitials) === wantedInitials && overlaps[at]! < length) found.push(people[at]!);
      }
      return found;
    }
    return { size: to - from, peopleWith };
  }

  /** Gives the entries as columns, which are several times quicker to pass over than objects. */
  private sorted() {
    const entries = this.entries.filter(({ person }) => !this.removed.has(person));
    this.entries = entries.sort((a, b) => compare(a.part, b.part) || byName(a.person, b.person));
    this.removed.clear();
    const starts = [...entries.keys()].filter((at) => at === 0 || entries[at]!.part !== entries[at - 1]!.part);
    return {
      parts: starts.map((at) => entries[at]!.part),
      starts,
      overlaps: entries.map(({ overlap }) => overlap),
      initials: entries.map(({ initials }) => initials),
      people: entries.map(({ person }) => person),
    };
  }
}
