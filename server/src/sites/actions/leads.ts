import type { RouteRequest, siteAdminRoutes } from '@muster/contract';
import { requireRecentAuth } from '../../accounts';
import { recordAudit } from '../../audit';
import { rolesChanged, type RegionRow, type SiteRow, type UserRow } from '../../directory';
import { addMembers, lockGroups, publishMembers, removeMembers, storeRole } from '../../groups';
import {
  yieldingBatches,
  invalid,
  mergeEdit,
  notFound,
  type Actor,
  type Context,
  type Tx,
  type UserActor,
} from '../../platform';
import { lockLeads } from '../access';
import { loadPeople, loadRegionLeads, loadSiteLeads, sitesWithoutLead } from '../queries';

const SITES_PER_TRANSACTION = 10;

type Place = { site: string } | { region: string };

const mayLead = (user?: UserRow) => user?.status === 'active' && !user.isExternal;
const without = (ids: string[], others: string[]) => [...new Set(ids)].filter((id) => !others.includes(id));

const auditLeads = (tx: Tx, actor: Actor, action: 'lead.granted' | 'lead.ended', userIds: string[], details: Place) =>
  recordAudit(
    tx,
    userIds.map((subjectId) => ({ action, actor, subjectId, details })),
  );

/** A lead from another site joins the group as a guest. */
export async function addSiteLeads(tx: Tx, actor: Actor, site: Pick<SiteRow, 'id' | 'name'>, userIds: string[]) {
  if (userIds.length === 0) return;
  await tx.db
    .insertInto('siteLeads')
    .values(userIds.map((userId) => ({ siteId: site.id, userId })))
    .execute();
  await addMembers(tx, site.id, userIds);
  await storeRole(tx, site.id, userIds, 'admin');
  await publishMembers(tx, site.id);
  await auditLeads(tx, actor, 'lead.granted', userIds, { site: site.name });
}

/** A lead from another site leaves the group as well. */
export async function endSiteLeads(tx: Tx, actor: Actor, site: Pick<SiteRow, 'id' | 'name'>, userIds: string[]) {
  if (userIds.length === 0) return;
  await tx.db.deleteFrom('siteLeads').where('siteId', '=', site.id).where('userId', 'in', userIds).execute();
  await removeMembers(tx, site.id, userIds);
  if ((await storeRole(tx, site.id, userIds, 'member')).length > 0) await publishMembers(tx, site.id);
  await auditLeads(tx, actor, 'lead.ended', userIds, { site: site.name });
  await rolesChanged.fire(tx, { userIds });
}

export async function addRegionLeads(tx: Tx, actor: Actor, region: Pick<RegionRow, 'id' | 'name'>, userIds: string[]) {
  if (userIds.length === 0) return;
  await tx.db
    .insertInto('regionLeads')
    .values(userIds.map((userId) => ({ regionId: region.id, userId })))
    .execute();
  await auditLeads(tx, actor, 'lead.granted', userIds, { region: region.name });
}

export async function endRegionLeads(tx: Tx, actor: Actor, region: Pick<RegionRow, 'id' | 'name'>, userIds: string[]) {
  if (userIds.length === 0) return;
  await tx.db.deleteFrom('regionLeads').where('regionId', '=', region.id).where('userId', 'in', userIds).execute();
  await auditLeads(tx, actor, 'lead.ended', userIds, { region: region.name });
  await rolesChanged.fire(tx, { userIds });
}

/** Being a lead is granted as a role is: by an admin who has lately proved who they are. */
async function requireGrantable(tx: Tx, actor: UserActor, userIds: string[]) {
  if (userIds.length === 0) return;
  await requireRecentAuth(tx, actor);
  const people = await loadPeople(tx, userIds);
  const refusedId = userIds.find((id) => !mayLead(people.get(id)));
  if (!refusedId) return;
  const name = people.get(refusedId)?.name ?? 'One of these people';
  throw invalid(`${name} cannot be a lead. Only active staff can.`, 'leadIds');
}

/** The site must be locked. */
export async function setSiteLeads(tx: Tx, actor: UserActor, site: SiteRow, leadIds: string[]): Promise<void> {
  await lockLeads(tx);
  const current = (await loadSiteLeads(tx, [site.id])).get(site.id)!;
  await requireGrantable(tx, actor, without(leadIds, current));
  await endSiteLeads(tx, actor, site, without(current, leadIds));
  await addSiteLeads(tx, actor, site, without(leadIds, current));
}

export async function setRegionLeads(
  tx: Tx,
  actor: UserActor,
  id: string,
  body: RouteRequest<typeof siteAdminRoutes.updateRegion>['body'],
): Promise<void> {
  await lockLeads(tx);
  const region = await tx.db.selectFrom('regions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!region) throw notFound('region');
  const current = (await loadRegionLeads(tx, [id])).get(id)!;
  const { leadIds } = mergeEdit({ leadIds: current }, { ...body, leadIds: body.leadIds.toSorted() });
  await requireGrantable(tx, actor, without(leadIds, current));
  await endRegionLeads(tx, actor, region, without(current, leadIds));
  await addRegionLeads(tx, actor, region, without(leadIds, current));
}

/** Whether the person now leads the site. A repeat counts, so that a retry reports what the first request did. */
async function acceptLead(tx: Tx, actor: UserActor, siteId: string, user?: UserRow): Promise<boolean> {
  if (!user || !mayLead(user) || user.siteId !== siteId) return false;
  const site = await sitesWithoutLead(tx).where('sites.id', '=', siteId).executeTakeFirst();
  if (!site) return (await loadSiteLeads(tx, [siteId])).get(siteId)!.includes(user.id);
  await addSiteLeads(tx, actor, site, [user.id]);
  return true;
}

/** Takes the pairs that the admin saw rather than suggesting again, so only people whom the admin reviewed become leads. */
export async function acceptLeads(ctx: Context, actor: UserActor, leads: { siteId: string; userId: string }[]) {
  await requireRecentAuth(ctx, actor);
  let accepted = 0;
  for await (const batch of yieldingBatches(leads, SITES_PER_TRANSACTION)) {
    accepted += await ctx.write(async (tx) => {
      await lockGroups(tx, ...batch.map(({ siteId }) => siteId).sort());
      await lockLeads(tx);
      const people = await loadPeople(
        tx,
        batch.map(({ userId }) => userId),
      );
      let count = 0;
      for (const { siteId, userId } of batch) if (await acceptLead(tx, actor, siteId, people.get(userId))) count++;
      return count;
    });
  }
  return { accepted, skipped: leads.length - accepted };
}
