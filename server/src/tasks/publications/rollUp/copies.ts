import { sql, type SqlBool } from 'kysely';
import type { Scope } from '../../../platform';
import { ledSiteIds } from '../../../sites';
import { localDay, startOfDay } from '../../dueTimes';
import type { AccessedPublication } from '../access';
import { reportIdsOf, seesWholeCopy } from '../oversight';
import { ONLY_SLOT, type CopyRow, type Tally } from '../tables';
import { IS_COUNTED, TALLY_COLUMNS, TALLY_NAMES } from '../tallies';

export type SeenCopy = Tally &
  Pick<CopyRow, 'slot' | 'placeId' | 'taskId' | 'hasGroup' | 'dueAt'> & { isWhole: number };

const LAST_TIME_ZONE = 'Etc/GMT+12';
const KEYS = ['copy.slot', 'copy.placeId', 'copy.taskId', 'copy.hasGroup', 'copy.dueAt'] as const;

export function wholeCopies(scope: Scope, { id, viewerId, isOwner, ownsEverywhere }: AccessedPublication) {
  const copies = scope.db.selectFrom('publicationCopies as copy').where('copy.publicationId', '=', id);
  // These two are shortcuts, which save evaluating the oversight rule for each of thousands of rows.
  if (ownsEverywhere) return copies.where(sql<SqlBool>`(copy."isPrivate" = 0 or ${seesWholeCopy(viewerId)})`);
  return copies
    .$if(!isOwner, (all) => all.where('copy.placeId', 'in', ledSiteIds(scope, viewerId)))
    .where(seesWholeCopy(viewerId));
}

/** The parts of the viewer's reports, in the copies that the viewer does not see whole. */
export const partsOfReports = ({ db }: Scope, { id, viewerId }: AccessedPublication) =>
  db
    .selectFrom('publicationRecipients as recipient')
    .crossJoin('publicationCopies as copy')
    .crossJoin('taskParts as part')
    .where('recipient.publicationId', '=', id)
    .where('recipient.userId', 'in', reportIdsOf(viewerId))
    .whereRef('copy.taskId', '=', 'recipient.taskId')
    .whereRef('part.taskId', '=', 'recipient.taskId')
    .whereRef('part.assigneeId', '=', 'recipient.userId')
    .where('copy.isPrivate', '=', 0)
    .where(sql<SqlBool>`not ${seesWholeCopy(viewerId)}`)
    .where(IS_COUNTED);

/** The counts that the viewer may see, for each copy of these occurrences. A copy that counts nobody is left out. */
export async function loadSeenCopies(
  scope: Scope,
  publication: AccessedPublication,
  slots: string[],
  placeIds?: string[],
) {
  if (slots.length === 0 || placeIds?.length === 0) return [];
  const whole = wholeCopies(scope, publication)
    .select([...KEYS, ...TALLY_NAMES, sql<number>`1`.as('isWhole')])
    .where('copy.slot', 'in', slots)
    .where('copy.total', '>', 0)
    .$if(!!placeIds, (copies) => copies.where('copy.placeId', 'in', placeIds!));
  const partial = partsOfReports(scope, publication)
    .select([...KEYS, ...TALLY_COLUMNS, sql<number>`0`.as('isWhole')])
    .where('recipient.slot', 'in', slots)
    .$if(!!placeIds, (copies) => copies.where('copy.placeId', 'in', placeIds!))
    .groupBy([...KEYS]);
  const copies: SeenCopy[] = publication.sight === 'reports' ? [] : await whole.execute();
  return publication.reachesReports ? [...copies, ...(await partial.execute())] : copies;
}

/** The nearest days on one side of a day on which the viewer has anything to see, the nearest first. */
export async function seenSlots(
  scope: Scope,
  publication: AccessedPublication,
  side: '<' | '<=' | '>',
  day: string,
  limit = 1,
): Promise<string[]> {
  if (!publication.repeat || limit === 0) return [];
  const direction = side === '>' ? 'asc' : 'desc';
  const whole = wholeCopies(scope, publication).select('copy.slot').distinct().where('copy.slot', side, day);
  const partial = partsOfReports(scope, publication).select('copy.slot').distinct().where('recipient.slot', side, day);
  const rows = [
    ...(publication.sight === 'reports' ? [] : await whole.orderBy('copy.slot', direction).limit(limit).execute()),
    ...(publication.reachesReports ? await partial.orderBy('copy.slot', direction).limit(limit).execute() : []),
  ];
  const slots = [...new Set(rows.map((row) => row.slot))].sort();
  return (direction === 'desc' ? slots.reverse() : slots).slice(0, limit);
}

/** Of the sites that had the occurrence before, how many are still waiting for this one's day to begin. */
export async function countWaitingSites(
  scope: Scope,
  publication: AccessedPublication,
  day: string,
  dayBefore: string,
) {
  if (publication.withdrawnAt !== null || startOfDay(day, LAST_TIME_ZONE) <= scope.now()) return 0;
  const zones = await wholeCopies(scope, publication)
    .innerJoin('sites', 'sites.id', 'copy.placeId')
    .select(({ fn }) => ['sites.timeZone', fn.count<number>('copy.placeId').distinct().as('count')])
    .where('copy.slot', '=', dayBefore)
    .where('copy.total', '>', 0)
    .groupBy('sites.timeZone')
    .execute();
  const waiting = zones.filter(({ timeZone }) => startOfDay(day, timeZone ?? publication.timeZone) > scope.now());
  return waiting.reduce((sum, { count }) => sum + count, 0);
}

const END_OF_TIME = '9999-12-31';

/** The publisher's today, although sites to the east may have begun tomorrow. For anyone else it is their latest. */
export async function slotToShow(scope: Scope, publication: AccessedPublication, day?: string): Promise<string> {
  if (!publication.repeat) return ONLY_SLOT;
  if (day) return day;
  const today = publication.sight === 'all' ? localDay(scope.now(), publication.timeZone) : END_OF_TIME;
  const [latest] = await seenSlots(scope, publication, '<=', today);
  return latest ?? (await seenSlots(scope, publication, '>', today))[0] ?? publication.dueDate!;
}
