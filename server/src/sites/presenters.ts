import type { Region, Site } from '@muster/contract';
import { presentPerson, type RegionRow } from '../directory';
import type { Scope } from '../platform';
import { loadPeople, loadRegionLeads, loadSiteLeads, type LoadedSite } from './queries';

export async function presentSites(scope: Scope, rows: LoadedSite[]): Promise<Site[]> {
  const leadIds = await loadSiteLeads(
    scope,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, name, regionId, region, timeZone, memberCount, closedAt }) => ({
    id,
    name,
    regionId,
    region,
    timeZone,
    groupId: id,
    leadIds: leadIds.get(id)!,
    memberCount,
    closed: closedAt !== null,
  }));
}

export async function presentRegions(
  scope: Scope,
  rows: (RegionRow & { siteCount: number | null })[],
): Promise<Region[]> {
  const leadIds = await loadRegionLeads(
    scope,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, name, siteCount }) => ({ id, name, siteCount: siteCount ?? 0, leadIds: leadIds.get(id)! }));
}

/** Admins get the leads themselves as well as their ids. */
export async function withLeads<Led extends { leadIds: string[] }>(scope: Scope, records: Led[]) {
  const people = await loadPeople(
    scope,
    records.flatMap(({ leadIds }) => leadIds),
  );
  return records.map((record) => ({ ...record, leads: record.leadIds.map((id) => presentPerson(people.get(id)!)) }));
}
