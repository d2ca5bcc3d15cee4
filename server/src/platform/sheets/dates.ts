import type { DateOrder, SheetLayout } from '@muster/contract';
import { strict } from 'chrono-node/en';
import { DateTime } from 'luxon';
import { ApiError } from '../errors';

/** 8/1/2027, 08.01.27 or 8-1-2027, perhaps with a time after it. */
const YEAR_LAST = /^(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4}|\d{2})\b/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
/** What a spreadsheet saves for a date in a cell that has lost its format: the days since this one. */
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = DateTime.utc(1899, 12, 30);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;

/** The order that the dates themselves prove. Where they leave it open, or disagree, the person is asked. */
export function dateOrderOf(dates: { line: number; text: string }[], layout: SheetLayout): DateOrder {
  const numeric = dates.flatMap((date) => {
    const [, first, second] = YEAR_LAST.exec(date.text.replace(WEEKDAY, '')) ?? [];
    return first ? { ...date, first: Number(first), second: Number(second) } : [];
  });
  const dayFirst = numeric.some(({ first, second }) => first > 12 && second <= 12);
  const monthFirst = numeric.some(({ first, second }) => second > 12 && first <= 12);
  if (dayFirst !== monthFirst) return dayFirst ? 'dayFirst' : 'monthFirst';
  const doubtful = numeric.find(({ first, second }) => first !== second && (dayFirst || Math.max(first, second) <= 12));
  if (!doubtful) return 'dayFirst';
  throw new ApiError(
    400,
    'ambiguousDates',
    `Line ${doubtful.line} has the date “${doubtful.text}”. Does the day or the month come first in this file?`,
    { details: { layout } },
  );
}

function withYearFirst(text: string, order: DateOrder): string {
  if (SERIAL.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * 24 * 60);
    return SERIAL_EPOCH.plus({ minutes }).toFormat('yyyy-MM-dd HH:mm');
  }
  return text
    .replace(WEEKDAY, '')
    .replace(COMPACT, '$1-$2-$3')
    .replace(YEAR_LAST, (_, first: string, second: string, year: string) =>
      [
        year.padStart(4, '20'),
        ...(order === 'dayFirst' ? [second, first] : [first, second]).map((part) => part.padStart(2, '0')),
      ].join('-'),
    );
}

/** Nothing, unless the whole text is one date with its year. Midnight is how a spreadsheet writes a whole day. */
export function readDate(
  text: string,
  order: DateOrder,
  timeZone: string,
): { day: string } | { instant: string } | undefined {
  const spelled = withYearFirst(text.replace(/\s+/g, ' '), order);
  const [found] = strict.parse(spelled);
  if (found?.text !== spelled || found.end || !found.start.isCertain('year') || !found.start.isCertain('day'))
    return undefined;
  const { start } = found;
  const [year, month, day, hour, minute] = (['year', 'month', 'day', 'hour', 'minute'] as const).map((unit) =>
    start.get(unit)!,
  );
  // The parser swaps a day and a month that do not fit, which would hide a mistake.
  if (/^\d{4}\D/.test(spelled) && Number(spelled.split(/\D/)[1]) !== month) return undefined;
  if (!start.isCertain('hour') || hour! + minute! === 0) return { day: DateTime.utc(year!, month!, day!).toISODate()! };
  const moment = start.isCertain('timezoneOffset')
    ? DateTime.fromJSDate(start.date())
    : DateTime.fromObject({ year, month, day, hour, minute }, { zone: timeZone });
  return { instant: moment.toUTC().toISO()! };
}
