import { DAY, HOUR, SECOND } from '@muster/contract';
import { ICalCalendar, ICalEventTransparency } from 'ical-generator';
import { DateTime } from 'luxon';
import { peopleDisabled } from '../../directory';
import { appLink, batchesOf, hashToken, isoTime, notFound, randomToken, type Scope, type Tx } from '../../platform';
import { pageOfRows } from './lists';
import { readPreferences, storedPreferences, storePreferences } from './preferences';

const MAX_EVENTS = 1000;
const DAYS_BACK = 90;
const NO_FEED = { feedHash: null, feedSealed: null };

export async function createFeed(tx: Tx, userId: string): Promise<void> {
  await tx.lock(`taskFeed:${userId}`);
  if ((await readPreferences(tx, userId)).feedToken) return;
  const token = randomToken();
  await storePreferences(tx, userId, { feedHash: hashToken(token), feedSealed: tx.secrets.seal(token) });
}

export const revokeFeed = (tx: Tx, userId: string) => storePreferences(tx, userId, NO_FEED);

export const revokeFeedsOfDisabled = peopleDisabled.listen(async ({ db }, { userIds }) => {
  for (const batch of batchesOf(userIds))
    await db.updateTable('taskPreferences').set(NO_FEED).where('userId', 'in', batch).execute();
});

/** Titles and due times only, since a calendar service outside the organisation may fetch it. */
export async function renderFeed(scope: Scope, token: string): Promise<string> {
  const owner = await storedPreferences(scope).where('feedHash', '=', hashToken(token)).executeTakeFirst();
  if (owner?.status !== 'active') throw notFound('calendar');
  const dueFrom = isoTime(scope.now() - DAYS_BACK * DAY).slice(0, 10);
  const { items } = await pageOfRows(scope, owner.userId, {
    filter: 'assigned',
    timeZone: 'UTC',
    dueFrom,
    limit: MAX_EVENTS,
  });
  const calendar = new ICalCalendar({ name: 'Muster tasks', prodId: '//Muster//Tasks//EN', ttl: HOUR / SECOND });
  for (const task of items) {
    calendar.createEvent({
      id: task.id,
      summary: task.title,
      sequence: task.version,
      stamp: new Date(task.updatedAt),
      start: task.dueDate ? DateTime.fromISO(task.dueDate, { zone: 'UTC' }).toJSDate() : new Date(task.dueAt),
      allDay: task.dueDate !== null,
      transparency: ICalEventTransparency.TRANSPARENT,
      url: appLink(scope, `/tasks/${task.id}`),
    });
  }
  return calendar.toString();
}
