// The wordings that count as a day, a time or a repeat. A date library alone also finds dates in "10m cable".

const WEEKDAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY = '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thu(?:rs?)?|fri|sat|sun)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)';
const DAY_NUMBER = `(?:${ORDINAL}|\\d{1,2})`;
const YEAR = '(?:,? 20\\d\\d)?';
const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
const COUNT = `(?:\\d{1,3}|${COUNT_WORDS.join('|')})`;
const INTRO = '(?:due(?: on| by| at)?|by|on|at|before|starting(?: on)?)';
const WEEKDAY_LIST = `${WEEKDAY}s?(?:(?:, ?|,? and | ?[&/] ?)${WEEKDAY}s?)*`;
const DAY_IN_MONTH = `(?:${ORDINAL}|last day|(?:first|second|third|fourth|last|[1-4](?:st|nd|rd|th)) ${WEEKDAY})`;

const DAYS = [
  '(?:the )?day after tomorrow|today|tonight|tomorrow|tmrw?',
  `(?:${WEEKDAY},? )?(?:(?:the )?${DAY_NUMBER} (?:of )?${MONTH}|${MONTH} ${DAY_NUMBER})${YEAR}`,
  `(?:this |next )?${WEEKDAY}(?: next week)?`,
  'next (?:week|month)|(?:the )?end of (?:the )?month',
  `in (?:${COUNT}|an?) (?:minute|hour|day|week|month)s?`,
  '20\\d\\d-\\d\\d-\\d\\d|\\d{1,2}[/.]\\d{1,2}[/.]20\\d\\d',
];
/** These are also ordinary words and numbers, so they need a word such as "by" before them. */
const INTRODUCED_DAYS = [`the ${ORDINAL}`, '\\d{1,2}/\\d{1,2}(?:/\\d\\d)?'];
const TIMES = [
  '\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m',
  '\\d{1,2}:\\d\\d',
  'noon|midday',
  '(?:this |in the )?(?:morning|afternoon|evening)',
];
const INTRODUCED_TIMES = ["\\d{1,2}(?:\\.\\d\\d)?(?: o['’]clock)?"];
const REPEATS = [
  `(?:on )?(?:the )?${DAY_IN_MONTH} of (?:every|each) month`,
  `(?:every|each) ${DAY_IN_MONTH} of the month`,
  `(?:(?:every|each) (?:other |${COUNT} )?months?|monthly) on the ${DAY_IN_MONTH}`,
  `(?:(?:every|each) (?:other |${COUNT} )?weeks?|weekly|fortnightly) on ${WEEKDAY_LIST}`,
  `(?:every|each) (?:other )?${WEEKDAY_LIST}`,
  `(?:every|each) (?:other |${COUNT} )?(?:day|week|month|year)s?`,
  '(?:every|each) (?:weekday|fortnight|quarter|morning|afternoon|evening)',
  'daily|weekly|fortnightly|monthly|quarterly|yearly|annually',
];

const any = (patterns: string[]) => patterns.join('|');
const PHRASE = new RegExp(
  `(?<=^|[\\s,])(?:(${any(REPEATS)})|(?:(${INTRO}) )?(?:(${any(DAYS)})|(${any(TIMES)}))|(${INTRO}) (?:(${any(INTRODUCED_DAYS)})|(${any(INTRODUCED_TIMES)})))(?=$|\\s|[,.:;!](?:$|\\s))`,
  'gi',
);

export interface Phrase {
  kind: 'repeat' | 'day' | 'time';
  /** In lower case, without its introduction. */
  words: string;
  /** A word such as "by" or "at" that stood before it. */
  introduction?: string;
  start: number;
  end: number;
}

export function phrasesIn(text: string): Phrase[] {
  return [...text.matchAll(PHRASE)].map((match) => {
    const [
      whole,
      repeat,
      optionalIntroduction,
      plainDay,
      plainTime,
      introduction = optionalIntroduction,
      day = plainDay,
      time = plainTime,
    ] = match;
    const kind = repeat ? 'repeat' : day ? 'day' : 'time';
    return {
      kind,
      words: (repeat ?? day ?? time)!.toLowerCase(),
      introduction: introduction?.toLowerCase(),
      start: match.index,
      end: match.index + whole.length,
    };
  });
}

/** 1 is Monday and 7 is Sunday. */
export const weekdaysIn = (words: string) =>
  [...words.matchAll(new RegExp(`\\b${WEEKDAY}(?=s?\\b)`, 'g'))].map(
    ([name]) => WEEKDAY_NAMES.indexOf(name.slice(0, 3)) + 1,
  );

export const numberIn = (word: string) => (word === 'other' ? 2 : Number(word) || COUNT_WORDS.indexOf(word) + 1);
