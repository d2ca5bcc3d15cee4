import { shiftDay } from '@muster/contract';
import { DateTime } from 'luxon';
import { NEVER, type Scope } from '../../platform';
import { endOfDay, localDay, startOfDay, type Due } from '../dueTimes';
import { repeatOf } from '../rows';
import { firstSlotFrom, slotsFrom } from '../series/schedule';
import { NO_DUE } from '../tables';
import { ONLY_SLOT, type PublicationRow } from './tables';

type Timing = Pick<PublicationRow, 'dueDate' | 'dueTime'>;

/** When an occurrence is due in one time zone. */
export function dueIn({ dueDate, dueTime }: Timing, slot: string, timeZone: string): Due {
  const day = slot || dueDate;
  if (!day) return { dueAt: NO_DUE, dueDate: null, timeZone };
  if (!dueTime) return { dueAt: endOfDay(day, timeZone), dueDate: day, timeZone };
  return { dueAt: DateTime.fromISO(`${day}T${dueTime}`, { zone: timeZone }).toMillis(), dueDate: null, timeZone };
}

/** Hundreds of sites share a few time zones, and working with one is slow. */
function memoised<Args extends unknown[], Result>(work: (...args: Args) => Result) {
  const known = new Map<string, Result>();
  return (...args: Args): Result => {
    const key = args.join();
    if (!known.has(key)) known.set(key, work(...args));
    return known.get(key)!;
  };
}

/** What a publication's schedule says at this moment, for any time zone. */
export function scheduleOf({ db, now }: Scope, publication: PublicationRow) {
  const repeat = repeatOf(publication);
  const due = memoised((slot: string, zone: string) => dueIn(publication, slot, zone));
  const anchor = (zone: string) => due(ONLY_SLOT, zone);

  /** An occurrence is missed once the next appears, or would have. One that is reopened gets until the next again. */
  const closesAt = memoised((slot: string, zone: string, reopenedAt: number | null = null) => {
    if (!repeat) return NEVER;
    const lastDay = [slot, reopenedAt ? localDay(reopenedAt, zone) : slot].sort()[1]!;
    const next = firstSlotFrom(anchor(zone), { ...repeat, until: undefined }, shiftDay(lastDay, 1));
    return next ? startOfDay(next.slot, zone) : NEVER;
  });

  const openSlot = memoised(async (zone: string): Promise<string | null> => {
    if (publication.withdrawnAt !== null || now() < publication.publishAt) return null;
    if (!repeat) return ONLY_SLOT;
    const today = localDay(now(), zone);
    const sent = await db
      .selectFrom('publicationCopies')
      .select('slot')
      .where('publicationId', '=', publication.id)
      .where('slot', '<=', today)
      .orderBy('slot', 'desc')
      .limit(1)
      .executeTakeFirst();
    let slot = sent?.slot ?? '';
    for (const next of slotsFrom(anchor(zone), repeat, [slot, localDay(publication.scheduleFrom, zone)].sort()[1]!)) {
      if (next.slot > today) break;
      slot = next.slot;
    }
    return slot && now() < closesAt(slot, zone) ? slot : null;
  });

  function nextOpeningAt(zone: string): number {
    if (publication.withdrawnAt !== null) return NEVER;
    if (now() < publication.publishAt) return publication.publishAt;
    const next = repeat && firstSlotFrom(anchor(zone), repeat, shiftDay(localDay(now(), zone), 1));
    return next ? startOfDay(next.slot, zone) : NEVER;
  }

  return { due, closesAt, openSlot, nextOpeningAt };
}
