import { MAX_TRACKED_DAYS, TRACKED_WEEKS, type TrackingScope } from '@muster/contract';
import { DateTime } from 'luxon';
import { invalid } from '../../platform';

/** A period of up to this many days is also counted by day. */
const MAX_DAY_BARS = 14;

function startsOf(unit: 'day' | 'week', start: DateTime, end: DateTime): DateTime[] {
  const starts = [];
  for (let at = start; at < end; at = at.startOf(unit).plus({ [unit]: 1 })) starts.push(at);
  return starts;
}

/** The tracked days on the viewer's calendar. Unless `from` is given, they are the last weeks up to `to` or today. */
export function periodOf({ from, to, timeZone: zone }: TrackingScope, now: number) {
  const last = to ? DateTime.fromISO(to, { zone }) : DateTime.fromMillis(now, { zone });
  const end = last.plus({ days: 1 }).startOf('day');
  const start = from ? DateTime.fromISO(from, { zone }) : last.startOf('week').minus({ weeks: TRACKED_WEEKS - 1 });
  const length = Math.round(end.diff(start, 'days').days);
  if (length < 1) throw invalid('The period ends before it starts.', 'to');
  if (length > MAX_TRACKED_DAYS) throw invalid(`Choose at most ${MAX_TRACKED_DAYS} days.`, 'to');
  return {
    from: start.toISODate()!,
    to: last.toISODate()!,
    since: start.toMillis(),
    until: end.toMillis(),
    weeks: startsOf('week', start, end),
    days: length <= MAX_DAY_BARS ? startsOf('day', start, end) : [],
  };
}

export type Period = ReturnType<typeof periodOf>;
