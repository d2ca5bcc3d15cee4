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

const BRACKETED = String.raw`\([^\s<>()]*\)`;
/** Closing punctuation belongs to the sentence, but a pair of brackets may belong to the address. */
const WEB_ADDRESS = String.raw`\b[Hh][Tt][Tt][Pp][Ss]?://(?:[^\s<>()"]|${BRACKETED})*(?:[^\s<>()".,;:!?'”’]|${BRACKETED})`;

const literal = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, String.raw`\$&`);

/** Splits text into plain runs, http(s) addresses and mentions. Joined, the pieces are the text. */
export function piecesOf(text: string, people: Named[]): TextPiece[] {
  // Longest first, so that "@Ana Ribeiro" is not taken for "@Ana".
  const longestFirst = [...people].sort((a, b) => b.name.length - a.name.length);
  const patterns = [WEB_ADDRESS, ...longestFirst.map(({ name }) => String.raw`@${literal(name)}(?!\w)`)];
  return text.split(new RegExp(`(${patterns.join('|')})`)).flatMap((piece, at): TextPiece[] => {
    if (at % 2 === 0) return piece ? [{ text: piece }] : [];
    const person = people.find(({ name }) => `@${name}` === piece);
    return [person ? { text: piece, personId: person.id } : { text: piece, url: piece }];
  });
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
