import { clipped, foldText, sortKeyOf } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';

const SCRIPT_WITHOUT_SPACES =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
/** Keeps a row of the index within what PostgreSQL can store, since some characters fold into many. */
const MAX_PART_LENGTH = 120;
const MAX_PARTS_LENGTH = 280;

/** Sorts after all text that starts with the prefix. */
export const afterPrefix = (prefix: string) => `${prefix}\u{10FFFF}`;

export const wordsOf = (text: string) => foldText(text).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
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

/**
 * A bit for the first two letters of each word. A name lacks a word unless it has that word's bit, which is much quicker
 * to check than its text.
 */
export const startBitsOf = (words: string[]) =>
  words.reduce(
    (bits, word) => (word.length < 2 ? bits : bits | (1 << ((word.charCodeAt(0) * 7 + word.charCodeAt(1)) % 31))),
    0,
  );

export const searchColumns = (name: string) => ({
  sortName: sortKeyOf(name),
  nameParts: clipped(
    ` ${partsOfName(name)
      .map((part) => clipped(part, MAX_PART_LENGTH))
      .join(' ')}`,
    MAX_PARTS_LENGTH,
  ),
});

/** A condition on `users`: each word typed starts some part of the name. Text without words matches nobody. */
export function matchesName(typed: string) {
  const [longest, ...others] = [...new Set(wordsOf(typed))].sort((a, b) => b.length - a.length);
  if (!longest) return sql<SqlBool>`1 = 0`;
  const conditions = [
    sql`users.id in (select "userId" from "nameParts" where part >= ${longest} and part < ${afterPrefix(longest)})`,
    ...others.map((word) => sql`users."nameParts" like ${`% ${word}%`}`),
  ];
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}
