import type { Tx } from '../../../platform';
import { loadReach, type Place } from '../places';
import { audienceOf, loadRights } from '../rights';
import { scheduleOf } from '../schedule';
import type { PublicationRow } from '../tables';

/** All that says what should exist for a locked publication at this moment. */
export async function loadPlan(tx: Tx, publication: PublicationRow) {
  const rights = await loadRights(tx, publication.authorId);
  const editor = publication.editorId === publication.authorId ? rights : await loadRights(tx, publication.editorId);
  const reach = await loadReach(tx, audienceOf(publication), publication.groupMode, rights);
  if (publication.withdrawnAt !== null) reach.places.clear();
  const schedule = scheduleOf(tx, publication);
  const zoneOf = (place?: Place) => place?.timeZone ?? publication.timeZone;
  return {
    ...reach,
    ...schedule,
    publication,
    author: rights.person,
    editor: editor.person,
    zoneOf,
    /** The occurrence that a place should be given now, if any. */
    slotFor: async (place?: Place) => (place?.isAllowed ? schedule.openSlot(zoneOf(place)) : null),
  };
}
export type Plan = Awaited<ReturnType<typeof loadPlan>>;
