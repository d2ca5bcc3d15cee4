import { foldText } from '@muster/contract';
import { distinctWordsOf } from './nameSearch';
import { byName, NameShelf, type Named } from './nameShelf';

/** A name lacks a word unless it has that word's bit, which is much quicker to check than its text. */
const initialsOf = (words: string[]) => words.reduce((bits, word) => bits | (1 << (word.charCodeAt(0) % 30)), 0);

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

/** Finds people by the start of any part of their name. */
export class NameIndex<Person extends Named> {
  private readonly shelves = new Map<string, NameShelf<Person>>();

  add(person: Person): void {
    const parts = partsOf(person);
    const initials = initialsOf(parts);
    parts.forEach((part, at) => {
      const overlap = sharedStart(part, parts[at - 1] ?? '');
      if (!this.shelves.has(part[0]!)) this.shelves.set(part[0]!, new NameShelf());
      this.shelves.get(part[0]!)!.add(part, person, { overlap, initials });
    });
  }

  remove(person: Person): void {
    for (const part of partsOf(person)) this.shelves.get(part[0]!)!.remove(part, person);
  }

  /** Everyone with a part that starts with each word typed, once each, best first. */
  find(typed: string): Person[] {
    const words = distinctWordsOf(typed);
    const ranges = words.map((word) => this.shelves.get(word[0]!)?.startingWith(word));
    if (words.length === 0 || ranges.includes(undefined)) return [];
    const rarest = ranges.reduce((best, range) => (range!.size < best!.size ? range : best))!;
    const candidates = rarest.peopleWith(initialsOf(words));
    return words.length === 1 ? candidates : rankByPhrase(candidates, words, foldText(typed));
  }
}
