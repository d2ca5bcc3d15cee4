import type { PublicationTotals } from '@muster/contract';
import { notify } from '../../notifications';
import { NEVER, type Tx } from '../../platform';
import { ownerIdsOf } from './access';
import { seesWholeCopy } from './oversight';
import { copiesOf } from './sending/copies';
import type { Plan } from './sending/plan';
import type { PublicationRow } from './tables';
import { totalsOf } from './tallies';

export const notifyAboutPublication = (
  tx: Tx,
  userIds: string[],
  { id, title }: PublicationRow,
  notice: { title: string; body?: string; day?: string },
) =>
  notify(tx, userIds, {
    kind: 'task',
    targetType: 'publication',
    targetId: id,
    title: notice.title,
    body: notice.body ?? title,
    link: `/tasks/published/${id}${notice.day ? `?day=${notice.day}` : ''}`,
    mailIfUnseen: true,
  });

const TROUBLES = {
  overdue: 'overdue',
  missed: 'missed',
  couldNot: "couldn't do it",
  outOfRange: 'out of range',
  waiting: 'to check',
} as const;

function describe(totals: PublicationTotals): string {
  const number = (count: number) => count.toLocaleString('en');
  const troubles = Object.entries(TROUBLES).flatMap(([figure, label]) => {
    const count = totals[figure as keyof typeof TROUBLES];
    return count > 0 ? `${number(count)} ${label}` : [];
  });
  return [`${number(totals.done)} of ${number(totals.total)} done`, ...troubles].join(' · ');
}

async function sendSummary(tx: Tx, publication: PublicationRow, slot: string): Promise<void> {
  for (const userId of await ownerIdsOf(tx, publication.id)) {
    const copies = await tx.db
      .selectFrom('publicationCopies as copy')
      .selectAll()
      .where((copy) => copy.and({ publicationId: publication.id, slot }))
      .where(seesWholeCopy(userId))
      .execute();
    const totals = totalsOf(copies, tx.now());
    if (totals.total === 0) continue;
    const notice = { title: `Now due: ${publication.title}`, body: describe(totals), day: slot };
    await notifyAboutPublication(tx, [userId], publication, notice);
  }
}

/** Sends one summary for each occurrence, once it is due in every time zone. Returns when the next one is. */
export async function sendSummaries(tx: Tx, { publication, due }: Plan, zones: string[]): Promise<number> {
  for (let last = publication.summarisedSlot; ;) {
    const next = await copiesOf(tx, publication.id)
      .select('slot')
      .$if(last !== null, (copies) => copies.where('slot', '>', last!))
      .orderBy('slot')
      .limit(1)
      .executeTakeFirst();
    if (!next) return NEVER;
    const dueAt = Math.max(...zones.map((zone) => due(next.slot, zone).dueAt));
    if (dueAt >= tx.now()) return Math.min(dueAt + 1, NEVER);
    // Whoever publishes something that is overdue already needs no notice of it.
    if (dueAt > publication.publishAt) await sendSummary(tx, publication, next.slot);
    last = next.slot;
    await tx.db.updateTable('publications').set({ summarisedSlot: last }).where('id', '=', publication.id).execute();
  }
}
