import type { DailySummary } from '@muster/contract';
import { DateTime } from 'luxon';
import { notify } from '../../notifications';
import { schedule, unschedule, type Job, type Tx } from '../../platform';
import { countSections, pageOfRows } from './lists';
import { storedPreferences, storePreferences } from './preferences';

const TITLES_SHOWN = 3;

function scheduleNext(tx: Tx, userId: string, { time, timeZone }: DailySummary) {
  const today = DateTime.fromMillis(tx.now(), { zone: timeZone });
  const runAt = [today, today.plus({ days: 1 })]
    .map((day) => DateTime.fromISO(`${day.toISODate()}T${time}`, { zone: timeZone }).toMillis())
    .find((candidate) => candidate > tx.now());
  return schedule(tx, summaryJob, { key: userId, runAt, payload: { userId } });
}

async function sendSummary(tx: Tx, userId: string, timeZone: string) {
  const view = { filter: 'assigned', timeZone } as const;
  const { today, overdue } = (await countSections(tx, userId, view)).sections;
  if (today + overdue === 0) return;
  const { items } = await pageOfRows(tx, userId, { ...view, limit: Math.min(TITLES_SHOWN, today + overdue) });
  const more = today + overdue - items.length;
  await notify(tx, [userId], {
    kind: 'task',
    targetType: 'taskSummary',
    targetId: userId,
    title: `Your tasks: ${[today && `${today} due today`, overdue && `${overdue} overdue`].filter(Boolean).join(', ')}`,
    body: items.map((task) => task.title).join(', ') + (more > 0 ? ` and ${more} more` : ''),
    link: '/tasks?filter=assigned',
  });
}

export const summaryJob: Job<{ userId: string }> = {
  kind: 'taskSummary',
  label: 'Sending a daily task summary',
  async run(tx, { userId }) {
    const stored = await storedPreferences(tx).where('userId', '=', userId).executeTakeFirst();
    if (!stored?.summary) return;
    const summary: DailySummary = JSON.parse(stored.summary);
    if (stored.status === 'active') await sendSummary(tx, userId, summary.timeZone);
    await scheduleNext(tx, userId, summary);
  },
};

export async function setSummary(tx: Tx, userId: string, summary: DailySummary | null): Promise<void> {
  await storePreferences(tx, userId, {
    summary: summary && JSON.stringify(summary),
    ...(summary && { timeZone: summary.timeZone }),
  });
  await (summary ? scheduleNext(tx, userId, summary) : unschedule(tx, summaryJob, userId));
}
