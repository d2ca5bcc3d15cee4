import { clipped, foldText, sortKeyOf } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';

const SCRIPT_WITHOUT_SPACES =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
/** Some characters fold into many, and a name without spaces has a part for each character. */
const MAX_PART_LENGTH = 120;
const MAX_PARTS_LENGTH = 280;

/** Sorts after all text that starts with the prefix. */
export const afterPrefix = (prefix: string) => `${prefix}\u{10FFFF}`;

const wordsOf = (text: string) => foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
export const distinctWordsOf = (text: string) => [...new Set(wordsOf(text))];
const tailsOf = (word: string) => [...word].map((_, at, characters) => characters.slice(at).join(''));

/** "Seán O'Brien" gives sean, o, brien and obrien. A name without spaces can be entered at any character. */
function partsOfName(name: string): string[] {
  const words = wordsOf(name);
  const joined = name
    .split(/\s+/)
    .filter((piece) => /\P{L}/u.test(piece))
    .map((piece) => wordsOf(piece).join(''));
  const unspaced = tailsOf(words.filter((word) => SCRIPT_WITHOUT_SPACES.test(word)).join(''));
  return [...new Set([...words, ...joined, ...unspaced])].filter(Boolean);
}

export const searchColumns = (name: string) => ({
  sortName: sortKeyOf(name),
  nameParts: clipped(
    ` ${partsOfName(name)
      .map((part) => clipped(part, MAX_PART_LENGTH))
      .join(' ')}`,
    MAX_PARTS_LENGTH,
  ),
});

/**
 * A condition on a few `users`, such as a group's members: each word typed starts some part of the name. Text without
 * words matches nobody. To search everyone, use `nameMatches`.
 */
export function matchesName(typed: string, table: 'users' | 'nameIndex' = 'users') {
  const conditions = distinctWordsOf(typed).map((word) => sql`${sql.id(table, 'nameParts')} like ${`% ${word}%`}`);
  return conditions.length > 0 ? sql<SqlBool>`(${sql.join(conditions, sql` and `)})` : sql<SqlBool>`1 = 0`;
}

/** "Ribeiro, Ana" gives "Ana Ribeiro". */
export const givenNameFirst = (name: string) => name.split(',').reverse().join(' ').trim().replace(/\s+/g, ' ');

/** Whether two names differ by no more than case, accents, order or a middle name. */
export function isSameName(a: string, b: string): boolean {
  if (a === b) return true;
  const [shorter, longer] = [a, b]
    .map((name) => [...wordsOf(givenNameFirst(name).replace(/['’]/g, ''))])
    .sort((one, other) => one.length - other.length) as [string[], string[]];
  if (shorter.length === 0) return false;
  if (shorter.join('') === longer.join('')) return true;
  const rest = [...shorter];
  const take = (fits: (word: string) => boolean) => rest.some((word, at) => fits(word) && rest.splice(at, 1));
  const ends = longer.length > 1 ? [longer[0], longer.at(-1)] : longer;
  const isInitialOf = (initial: string, word: string) => initial.length === 1 && word.startsWith(initial);
  if (!ends.every((end) => take((word) => word === end))) return false;
  for (const middle of longer.slice(1, -1)) {
    take((word) => word === middle || isInitialOf(word, middle) || isInitialOf(middle, word));
  }
  return rest.length === 0;
}
