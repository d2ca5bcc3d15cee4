import { peopleChanged, sitesSaved, type UserRow } from '../directory';
import { createGroup, membersLeft, setSiteGroups } from '../groups';
import { inBatches, SYSTEM, type Tx } from '../platform';
import { lockLeads } from './access';
import { endRegionLeads, endSiteLeads } from './actions/leads';

/** External users join a site's group only as guests. */
const staffSiteOf = (user: UserRow | null) => (user && !user.isExternal ? user.siteId : null);
const hasLeft = (user: UserRow) => user.status !== 'active' || user.isExternal === 1;

const siteLeads = ({ db }: Tx) =>
  db.selectFrom('siteLeads').innerJoin('sites', 'sites.id', 'siteId').select(['sites.id', 'name', 'userId']);

/** Someone who moves keeps only the site that they move to, and a region that they stay in. */
async function endLeadsOf(tx: Tx, people: Map<string, UserRow>): Promise<void> {
  if (people.size === 0) return;
  await lockLeads(tx);
  const userIds = [...people.keys()];
  for (const lead of await inBatches(userIds, (ids) => siteLeads(tx).where('userId', 'in', ids).execute())) {
    const user = people.get(lead.userId)!;
    if (hasLeft(user) || user.siteId !== lead.id) await endSiteLeads(tx, SYSTEM, lead, [user.id]);
  }
  const regionLeads = tx.db
    .selectFrom('regionLeads')
    .innerJoin('regions', 'regions.id', 'regionLeads.regionId')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('sites', 'sites.id', 'users.siteId')
    .select(['regions.id', 'regions.name', 'userId', 'sites.regionId as homeRegionId']);
  for (const lead of await inBatches(userIds, (ids) => regionLeads.where('userId', 'in', ids).execute())) {
    if (hasLeft(people.get(lead.userId)!) || lead.homeRegionId !== lead.id)
      await endRegionLeads(tx, SYSTEM, lead, [lead.userId]);
  }
}

export const listeners = [
  sitesSaved.listen(async (tx, { created }) => {
    for (const { id, name } of created) {
      await createGroup(tx, { id, name, kind: 'group', isSite: 1, pair: null, createdBy: null });
    }
  }),

  peopleChanged.listen(async (tx, { changes }) => {
    const placed = changes.filter(({ before, after }) => staffSiteOf(before) !== staffSiteOf(after));
    await setSiteGroups(tx, new Map(placed.map(({ after }) => [after.id, staffSiteOf(after)])));
    // Getting a first site is not a move.
    const gone = changes.filter(
      ({ before, after }) => before && (hasLeft(after) || (before.siteId !== null && before.siteId !== after.siteId)),
    );
    await endLeadsOf(tx, new Map(gone.map(({ after }) => [after.id, after])));
  }),

  // A lead from another site may leave the group, as any guest may.
  membersLeft.listen(async (tx, { groupId, userIds, actor = SYSTEM }) => {
    for (const lead of await siteLeads(tx).where('siteId', '=', groupId).execute()) {
      if (userIds.includes(lead.userId)) await endSiteLeads(tx, actor, lead, [lead.userId]);
    }
  }),
];
