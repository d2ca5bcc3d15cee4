import { siteKeyOf, type PageQuery, type SiteState } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { groupsWithoutAdmin } from '../groups';
import { fetchPage, inBatches, notFound, type Scope } from '../platform';

type Reader = Pick<Scope, 'db'>;

/** Sites with their region's name and their group's size. */
const allSites = ({ db }: Reader) =>
  db
    .selectFrom('sites')
    .innerJoin('conversations', 'conversations.id', 'sites.id')
    .leftJoin('regions', 'regions.id', 'sites.regionId')
    .selectAll('sites')
    .select(['regions.name as region', 'conversations.memberCount']);

export const openSites = (scope: Reader) => allSites(scope).where('closedAt', 'is', null);

export const sitesWithoutLead = (scope: Reader) =>
  openSites(scope).where('sites.id', 'not in', scope.db.selectFrom('siteLeads').select('siteId'));

export async function loadSite(scope: Reader, id: string) {
  const site = await allSites(scope).where('sites.id', '=', id).executeTakeFirst();
  if (!site) throw notFound('site');
  return site;
}
export type LoadedSite = Awaited<ReturnType<typeof loadSite>>;

/** The open sites that a person leads, directly or through their region. */
export const ledSiteIds = ({ db }: Reader, userId: string) =>
  db
    .selectFrom('sites')
    .select('sites.id')
    .where('closedAt', 'is', null)
    .where((site) =>
      site.or([
        site('sites.id', 'in', db.selectFrom('siteLeads').select('siteId').where('userId', '=', userId)),
        site('sites.regionId', 'in', db.selectFrom('regionLeads').select('regionId').where('userId', '=', userId)),
      ]),
    );

const contains = (column: string, text: string) =>
  sql<SqlBool>`${sql.ref(column)} like ${`%${text.replace(/[%_!]/g, '!$&')}%`} escape '!'`;

interface SiteFilter {
  q: string;
  regionId?: string;
  state?: SiteState;
  ledBy?: string;
}

export function listSites(scope: Reader, { q, regionId, state = 'open', ledBy, ...page }: SiteFilter & PageQuery) {
  let sites = {
    open: openSites(scope),
    withoutLead: sitesWithoutLead(scope),
    closed: allSites(scope).where('closedAt', 'is not', null),
  }[state];
  if (regionId) sites = sites.where('regionId', '=', regionId);
  if (ledBy) sites = sites.where('sites.id', 'in', ledSiteIds(scope, ledBy));
  const key = siteKeyOf(q);
  if (key) sites = sites.where(({ or }) => or([contains('sites.nameKey', key), contains('regions.nameKey', key)]));
  return fetchPage(sites, { by: { 'sites.nameKey': 'text' } }, page);
}

/** A region that its last site has left is listed for as long as it has a lead, so that an admin can remove them. */
export function listRegions({ db }: Reader, page: PageQuery) {
  const sites = db.selectFrom('sites').where('closedAt', 'is', null);
  const regions = db
    .selectFrom('regions')
    .selectAll()
    .select(
      sites
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('regionId', '=', sql.ref<string>('regions.id'))
        .as('siteCount'),
    )
    .where((region) =>
      region('id', 'in', sites.select('regionId')).or('id', 'in', db.selectFrom('regionLeads').select('regionId')),
    );
  return fetchPage(regions, { by: { nameKey: 'text' } }, page);
}

function byId(ids: string[], leads: { id: string; userId: string }[]) {
  const leadIds = new Map(ids.map((id) => [id, [] as string[]]));
  for (const { id, userId } of leads) leadIds.get(id)!.push(userId);
  return leadIds;
}

/** The ids of each site's own leads, sorted. */
export async function loadSiteLeads({ db }: Reader, siteIds: string[]) {
  const leads = db.selectFrom('siteLeads').select(['siteId as id', 'userId']).orderBy('userId');
  return byId(siteIds, await inBatches(siteIds, (ids) => leads.where('siteId', 'in', ids).execute()));
}

export async function loadRegionLeads({ db }: Reader, regionIds: string[]) {
  const leads = db.selectFrom('regionLeads').select(['regionId as id', 'userId']).orderBy('userId');
  return byId(regionIds, await inBatches(regionIds, (ids) => leads.where('regionId', 'in', ids).execute()));
}

export async function loadPeople({ db }: Reader, userIds: string[]) {
  const users = db.selectFrom('users').selectAll();
  const rows = await inBatches([...new Set(userIds)], (ids) => users.where('id', 'in', ids).execute());
  return new Map(rows.map((user) => [user.id, user]));
}

export async function countSites(scope: Reader) {
  const count = sql<number>`count(*)`.as('count');
  const { open, withoutLead, groups } = await scope.db
    .selectNoFrom([
      openSites(scope).clearSelect().select(count).as('open'),
      sitesWithoutLead(scope).clearSelect().select(count).as('withoutLead'),
      groupsWithoutAdmin(scope).where('archived', '=', 0).select(count).as('groups'),
    ])
    .executeTakeFirstOrThrow();
  return { open: open!, withoutLead: withoutLead!, groupsWithoutAdmin: groups! };
}
