import { MAX_SITES, siteKeyOf, type RouteRequest, type siteAdminRoutes } from '@muster/contract';
import { recordAudit } from '../../audit';
import { findSitesByName, regionIdFor, renameSiteOfPeople, saveSites, sitesSaved, type SiteRow } from '../../directory';
import { updateGroup } from '../../groups';
import { invalid, mergeEdit, type Tx, type UserActor } from '../../platform';
import { lockSite } from '../access';
import { presentSites } from '../presenters';
import { loadSite } from '../queries';
import { setSiteLeads } from './leads';

type Body<Name extends 'create' | 'update'> = RouteRequest<(typeof siteAdminRoutes)[Name]>['body'];

const findSite = async (tx: Tx, name: string) => (await findSitesByName(tx, [name])).get(siteKeyOf(name));

function nameTaken(name: string, owner: SiteRow) {
  if (owner.nameKey !== siteKeyOf(name))
    return invalid(`${owner.name} had this name, and staff lists still use it.`, 'name');
  return invalid(`${owner.closedAt === null ? 'Another' : 'A closed'} site has this name.`, 'name');
}

/** Returns the site's id. */
export async function createSite(tx: Tx, actor: UserActor, body: Body<'create'>): Promise<string> {
  const { name, region = null, timeZone = null } = body;
  const existing = await findSite(tx, name);
  if (existing) {
    const stored = await loadSite(tx, existing.id);
    const isRepeat =
      stored.name === name &&
      stored.closedAt === null &&
      stored.timeZone === timeZone &&
      siteKeyOf(stored.region ?? '') === siteKeyOf(region ?? '');
    if (isRepeat) return existing.id;
    throw nameTaken(name, existing);
  }
  const sites = tx.db.selectFrom('sites').select(({ fn }) => fn.countAll<number>().as('count'));
  if ((await sites.executeTakeFirstOrThrow()).count >= MAX_SITES) {
    throw invalid(`There can be up to ${MAX_SITES.toLocaleString('en')} sites.`);
  }
  const [site] = (
    await saveSites(tx, [{ name, region: region ?? undefined, timeZone: timeZone ?? undefined }])
  ).values();
  await recordAudit(tx, { action: 'site.created', actor, details: { site: name } });
  return site!.id;
}

/** The old name keeps pointing at the site, or the next staff list would make it again and move everyone there. */
async function renameSite(tx: Tx, { id, nameKey: oldKey }: SiteRow, name: string): Promise<void> {
  const owner = await findSite(tx, name);
  if (owner && owner.id !== id) throw nameTaken(name, owner);
  const nameKey = siteKeyOf(name);
  await tx.db.insertInto('formerSiteNames').values({ nameKey: oldKey, siteId: id }).execute();
  await tx.db.deleteFrom('formerSiteNames').where('nameKey', '=', nameKey).execute();
  await tx.db.updateTable('sites').set({ name, nameKey }).where('id', '=', id).execute();
  await renameSiteOfPeople(tx, id, name);
}

export async function updateSite(tx: Tx, actor: UserActor, id: string, body: Body<'update'>): Promise<void> {
  const row = await lockSite(tx, id);
  const before = (await presentSites(tx, [await loadSite(tx, id)]))[0]!;
  const edit = mergeEdit(before, { ...body, leadIds: body.leadIds?.toSorted() });
  const { name = before.name, region = before.region, timeZone = before.timeZone, closed = before.closed } = edit;
  if (closed && edit.leadIds?.some((leadId) => !before.leadIds.includes(leadId))) {
    throw invalid('A closed site has no leads. Reopen it first.', 'leadIds');
  }

  if (name !== before.name) await renameSite(tx, row, name);
  const regionId = region === null ? null : await regionIdFor(tx, region);
  const closedAt = closed ? (row.closedAt ?? tx.now()) : null;
  await tx.db.updateTable('sites').set({ regionId, timeZone, closedAt }).where('id', '=', id).execute();
  await setSiteLeads(tx, actor, { ...row, name }, closed ? [] : (edit.leadIds ?? before.leadIds));
  await updateGroup(tx, id, { name, archived: closed });

  const after = await loadSite(tx, id);
  const changed = (['name', 'region', 'timeZone'] as const).filter((field) => after[field] !== before[field]);
  for (const field of changed) {
    await recordAudit(tx, {
      action: 'site.changed',
      actor,
      details: { site: name, field, from: before[field], to: after[field] },
    });
  }
  if (closed !== before.closed || changed.some((field) => field !== 'name')) {
    await sitesSaved.fire(tx, { created: [], changed: [after] });
  }
  if (closed !== before.closed) {
    await recordAudit(tx, { action: closed ? 'site.closed' : 'site.reopened', actor, details: { site: name } });
  }
}
