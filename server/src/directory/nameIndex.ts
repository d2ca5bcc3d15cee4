import { foldText } from '@muster/contract';
import { distinctWordsOf } from './nameSearch';
import { ANY_DEPARTMENT, byName, NameShelf, type Matches, type Named, type Range } from './nameShelf';

/** The most that fit a small integer, which an array holds unboxed. */
const BITS = 30;

/** A name lacks a word unless it has the bits for its first letter and first two, which is much quicker to check than text. */
function startBitsOf(words: string[]): number {
  let bits = 0;
  for (const word of words) {
    bits |= 1 << (word.charCodeAt(0) % BITS);
    if (word.length > 1) bits |= 1 << ((word.charCodeAt(0) * 7 + word.charCodeAt(1)) % BITS);
  }
  return bits;
}

const partsOf = ({ nameParts }: Named) => [...new Set(nameParts.split(' '))].filter(Boolean).sort();

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** Those who have every word: first with exactly that name, then with the words whole, then the rest. */
function rankByPhrase<Person extends Named>(candidates: Person[], words: string[], name: string): Person[] {
  const starts = words.map((word) => ` ${word}`);
  const wholes = words.map((word) => ` ${word} `);
  const [exact, whole, others]: [Person[], Person[], Person[]] = [[], [], []];
  for (const person of candidates) {
    const { nameParts, sortName } = person;
    if (!starts.every((start) => nameParts.includes(start))) continue;
    const isWhole = starts.every((start, at) => nameParts.endsWith(start) || nameParts.includes(wholes[at]!));
    (sortName === name ? exact : isWhole ? whole : others).push(person);
  }
  return exact.sort(byName).concat(whole.sort(byName), others.sort(byName));
}

const sizeOf = ({ from, to }: Range) => to - from;

/** Finds people by the start of any part of their name. */
export class NameIndex<Person extends Named> {
  private readonly shelves = new Map<string, NameShelf<Person>>();
  private readonly departmentNumbers = new Map<string, number>();

  add(person: Person): void {
    const parts = partsOf(person);
    const startBits = startBitsOf(parts);
    const department = this.departmentNumbers.get(person.department) ?? this.departmentNumbers.size;
    this.departmentNumbers.set(person.department, department);
    parts.forEach((part, at) => {
      const overlap = sharedStart(part, parts[at - 1] ?? '');
      if (!this.shelves.has(part[0]!)) this.shelves.set(part[0]!, new NameShelf());
      this.shelves.get(part[0]!)!.add(part, person, { overlap, startBits, department });
    });
  }

  remove(person: Person): void {
    for (const part of partsOf(person)) this.shelves.get(part[0]!)!.remove(part, person);
  }

  /** Counts everyone with a part that starts with each word typed, and gives at least the best `limit` in order. */
  find(typed: string, limit = Infinity, within?: Named['department']): Matches<Person> {
    const words = distinctWordsOf(typed);
    const department = within ? this.departmentNumbers.get(within) : ANY_DEPARTMENT;
    const hasShelves = words.length > 0 && words.every((word) => this.shelves.has(word[0]!));
    if (!hasShelves || department === undefined) return { first: [], total: 0 };
    const { shelf, range } = words
      .map((word) => {
        const shelf = this.shelves.get(word[0]!)!;
        return { shelf, range: shelf.rangeOf(word) };
      })
      .reduce((rarest, other) => (sizeOf(other.range) < sizeOf(rarest.range) ? other : rarest));
    if (words.length === 1) return shelf.peopleIn(range, 0, department, limit);
    const candidates = shelf.peopleIn(range, startBitsOf(words), department, Infinity).first;
    const first = rankByPhrase(candidates, words, foldText(typed));
    return { first, total: first.length };
  }
}
