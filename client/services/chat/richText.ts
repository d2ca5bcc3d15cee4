import { find } from 'linkifyjs';

export interface Named {
  id: string;
  name: string;
}

/** Text with the people chosen for it. Someone counts as mentioned only while "@Name" is still in the text. */
export interface MentionDraft {
  text: string;
  people: Named[];
}

type TextPiece = { text: string; url?: string; personId?: string };

/** The library takes these for part of an address: typographic quotes, "…", and the punctuation of Chinese and Japanese. */
const ENDS_AN_ADDRESS = /[«»‹›‘-‟…、。〈-】〔-〛！（），：；？]/g;

const webAddressesIn = (text: string) =>
  find(text.replace(ENDS_AN_ADDRESS, ' '), 'url').filter(({ value }) => /^https?:\/\//i.test(value));

const literal = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, String.raw`\$&`);

function splitAtMentions(text: string, people: Named[]): TextPiece[] {
  if (people.length === 0) return [{ text }];
  // Longest first, so that "@Ana Ribeiro" is not taken for "@Ana".
  const names = people.map(({ name }) => literal(name)).sort((a, b) => b.length - a.length);
  return text.split(new RegExp(String.raw`(@(?:${names.join('|')})(?!\w))`)).map((piece, at) => ({
    text: piece,
    personId: at % 2 === 1 ? people.find(({ name }) => `@${name}` === piece)?.id : undefined,
  }));
}

/** Splits text into plain runs, http(s) addresses and mentions. Joined, the pieces are the text. */
export function piecesOf(text: string, people: Named[]): TextPiece[] {
  const pieces: TextPiece[] = [];
  let from = 0;
  for (const { start, end, value } of text.includes('://') ? webAddressesIn(text) : []) {
    pieces.push(...splitAtMentions(text.slice(from, start), people), { text: value, url: value });
    from = end;
  }
  return [...pieces, ...splitAtMentions(text.slice(from), people)].filter((piece) => piece.text !== '');
}

/** What a draft sends. */
export function contentOf({ text, people }: MentionDraft) {
  const written = new Set(piecesOf(text, people).map((piece) => piece.personId && piece.text));
  const mentioned = people.filter(({ name }) => written.has(`@${name}`));
  return { body: text.trim(), mentions: mentioned.map(({ id }) => id), mentioned };
}

/** Where the caret is after an edit, found from the texts because platforms report selections late or not at all. */
export function caretAfterEdit(before: string, after: string): number {
  let shared = 0;
  while (shared < before.length && before[shared] === after[shared]) shared++;
  let tail = 0;
  while (tail < Math.min(before.length, after.length) - shared && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.length - tail;
}

/** The one or two words typed after an "@", if the caret stands at their end. */
export const nameBeingTyped = (text: string, caret: number) =>
  /(?:^|[\s(])@((?:[^\s@]{1,40}(?: [^\s@]{0,40})?)?)$/.exec(text.slice(0, caret))?.[1];

/** Replaces the name being typed with the person's. */
export function withMention({ text, people }: MentionDraft, caret: number, { id, name }: Named): MentionDraft {
  const start = text.lastIndexOf('@', caret - 1);
  return {
    text: `${text.slice(0, start)}@${name} ${text.slice(caret).replace(/^ /, '')}`,
    // A namesake who was chosen by mistake and rubbed out must not come back.
    people: [
      ...contentOf({ text: text.slice(0, start) + text.slice(caret), people }).mentioned.filter(
        (other) => other.id !== id,
      ),
      { id, name },
    ],
  };
}
