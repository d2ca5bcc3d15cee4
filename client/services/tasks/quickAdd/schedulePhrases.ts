import { phrasesIn, type Phrase } from './phrases';

/** After one of these, a day says what the task is about: "notes from Monday", "Black Friday". */
const TOPIC_BEFORE =
  /\b(?:last|past|previous|from|for|of|about|since|until|till|to|and|or|the|an?|black|good|cyber|easter|bank holiday)\s+$/i;
/** What may follow a due date in the middle of a title: "Call Sam tomorrow about the van". */
const TITLE_GOES_ON = /^\s*(?:[,;:–-]\s|(?:about|to|with|for|and|in|at|re|if)\s)/i;
const NEAR_DAY = /^(?:today|tonight|tomorrow|tmrw?)$/;

/** Phrases of different kinds that follow one another, as in "every Monday at 9". */
function adjacentRuns(text: string): Phrase[][] {
  const runs: Phrase[][] = [];
  for (const phrase of phrasesIn(text)) {
    const run = runs.at(-1);
    const continues =
      run &&
      /^[\s,]*$/.test(text.slice(run.at(-1)!.end, phrase.start)) &&
      run.every(({ kind }) => kind !== phrase.kind);
    if (continues) run.push(phrase);
    else runs.push([phrase]);
  }
  return runs;
}

/** Alone, "sun", "evening", "at 5" and "1:10" are more often something else. */
function isWeakAlone({ kind, words, introduction }: Phrase): boolean {
  if (kind !== 'time') return !introduction && /^(?:sat|sun|wed)$/.test(words);
  if (/[ap]m$|clock$|^this |^\d\d:/.test(words)) return false;
  return !introduction || !/:|noon|midday/.test(words);
}

function isSchedule(text: string, run: Phrase[]): boolean {
  const first = run[0]!;
  const [before, after] = [text.slice(0, first.start), text.slice(run.at(-1)!.end)];
  if (run.length === 1 && isWeakAlone(first)) return false;
  if (!first.introduction && TOPIC_BEFORE.test(before)) return false;
  const isUnmistakable = run.length > 1 || NEAR_DAY.test(first.words) || /^(?:every|each) /.test(first.words);
  const isAtEnd = /^[\s.!]*$/.test(after);
  if (!before.trim()) return !isAtEnd && (after.startsWith(':') || (isUnmistakable && first.kind !== 'repeat'));
  return isAtEnd || ((isUnmistakable || !!first.introduction) && TITLE_GOES_ON.test(after));
}

/** The last phrases in the text that a reader would take for when the task is due, or none. */
export const schedulePhrases = (text: string): Phrase[] =>
  adjacentRuns(text)
    .filter((run) => isSchedule(text, run))
    .at(-1) ?? [];
