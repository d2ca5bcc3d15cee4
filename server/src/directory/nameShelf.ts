import type { UserRow } from './tables';

export type Named = Pick<UserRow, 'id' | 'sortName' | 'nameParts' | 'department'>;

interface Marks {
  /** How much of its start this part shares with the person's previous one, which a shorter word finds instead. */
  overlap: number;
  startBits: number;
  /** The number that the index has given it. */
  department: number;
}

export const ANY_DEPARTMENT = -1;

export type Range = { from: number; to: number; wordLength: number };
export type Matches<Person> = { first: Person[]; total: number };

const compare = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);
export const byName = (a: Named, b: Named) => compare(a.sortName, b.sortName) || compare(a.id, b.id);

type Key = { part: string; person: Named };
const byKey = (a: Key, b: Key) => compare(a.part, b.part) || byName(a.person, b.person);

/** The parts of names that start with one character, by part and then by name. */
export class NameShelf<Person extends Named> {
  // Columns are several times quicker to pass over than objects.
  private parts: string[] = [];
  private people: Person[] = [];
  private overlaps: number[] = [];
  private startBits: number[] = [];
  private departments: number[] = [];
  /** These are merged in when the shelf is next read. One without marks is a removal. */
  private readonly changes: { part: string; person: Person; marks: Marks | null }[] = [];

  add(part: string, person: Person, marks: Marks): void {
    this.changes.push({ part, person, marks });
  }

  remove(part: string, person: Person): void {
    this.changes.push({ part, person, marks: null });
  }

  /** Where the parts that start with a word are, until the next change. */
  rangeOf(word: string): Range {
    if (this.changes.length > 0) this.mergeChanges();
    const from = this.firstNot((at) => this.parts[at]! < word);
    const to = this.firstNot((at) => at < from || this.parts[at]!.startsWith(word));
    return { from, to, wordLength: word.length };
  }

  /** The people in a range who have these bits and this department, once each. */
  peopleIn({ from, to, wordLength }: Range, bits: number, department: number, limit: number): Matches<Person> {
    const { people, overlaps, startBits, departments } = this;
    const first: Person[] = [];
    let total = 0;
    for (let at = from; at < to; at++) {
      if ((startBits[at]! & bits) !== bits || overlaps[at]! >= wordLength) continue;
      if (department !== ANY_DEPARTMENT && departments[at] !== department) continue;
      if (total++ < limit) first.push(people[at]!);
    }
    return { first, total };
  }

  private firstNot(isBefore: (at: number) => boolean): number {
    let [low, high] = [0, this.parts.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (isBefore(middle)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private push(part: string, person: Person, overlap: number, startBits: number, department: number): void {
    // Equal parts share one string.
    this.parts.push(part === this.parts.at(-1) ? this.parts.at(-1)! : part);
    this.people.push(person);
    this.overlaps.push(overlap);
    this.startBits.push(startBits);
    this.departments.push(department);
  }

  private mergeChanges(): void {
    const { parts, people, overlaps, startBits, departments } = this;
    const merged = new NameShelf<Person>();
    let next = 0;
    function keepUpTo(end: number) {
      for (; next < end; next++)
        merged.push(parts[next]!, people[next]!, overlaps[next]!, startBits[next]!, departments[next]!);
    }
    // The sort is stable, so of several changes to one entry, the last is the latest.
    this.changes.sort(byKey).forEach((change, at, changes) => {
      if (at + 1 < changes.length && byKey(change, changes[at + 1]!) === 0) return;
      const orderAt = (place: number) => byKey({ part: parts[place]!, person: people[place]! }, change);
      keepUpTo(this.firstNot((place) => orderAt(place) < 0));
      if (next < parts.length && orderAt(next) === 0) next++;
      const { part, person, marks } = change;
      if (marks) merged.push(part, person, marks.overlap, marks.startBits, marks.department);
    });
    keepUpTo(parts.length);
    Object.assign(this, merged);
  }
}
