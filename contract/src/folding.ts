/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
/** Keeps a row of an index within what PostgreSQL can store, since some characters fold into many. */
const MAX_SORT_KEY_LENGTH = 120;

/** Text without its case and accents, for searching. */
export const foldText = (text: string) =>
  /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g, '')
        .replace(/[ßæœøđðþłıς]/g, (letter) => PLAIN_LETTERS[letter]!)
        .normalize('NFC');

export const clipped = (text: string, length: number) =>
  text.length > length ? [...text].slice(0, length).join('') : text;

/** Orders text without regard to case or accents, and fits in an index. */
export const sortKeyOf = (text: string) => clipped(foldText(text), MAX_SORT_KEY_LENGTH);
