import { siteKeyOf } from '@muster/contract';
import { inBatches, newId, type Scope, type Tx } from '../platform';
import { sitesSaved } from './hooks';
import type { SiteRow } from './tables';

/** A site as a staff list names it. What is left undefined stays as it is. */
export interface ListedSite {
  name: string;
  region?: string;
  timeZone?: string;
}

/** Sites by `siteKeyOf` each name, which may be a former one. */
export async function findSitesByName({ db }: Scope, names: string[]): Promise<Map<string, SiteRow>> {
  const keys = [...new Set(names.map(siteKeyOf))];
  const renamed = await inBatches(keys, (batch) =>
    db
      .selectFrom('formerSiteNames as former')
      .innerJoin('sites', 'sites.id', 'former.siteId')
      .selectAll('sites')
      .select('former.nameKey as formerKey')
      .where('former.nameKey', 'in', batch)
      .execute(),
  );
  const named = await inBatches(keys, (batch) =>
    db.selectFrom('sites').selectAll().where('nameKey', 'in', batch).execute(),
  );
  return new Map([
    ...renamed.map(({ formerKey, ...site }) => [formerKey, site] as const),
    ...named.map((site) => [site.nameKey, site] as const),
  ]);
}

export async function loadSiteNames({ db }: Scope, siteIds: (string | null | undefined)[]) {
  const ids = [...new Set(siteIds)].filter((id): id is string => !!id);
  const sites = await inBatches(ids, (batch) =>
    db.selectFrom('sites').select(['id', 'name']).where('id', 'in', batch).execute(),
  );
  return new Map<string | null | undefined, string>(sites.map(({ id, name }) => [id, name]));
}

/** Finds the region, or creates it. */
export async function regionIdFor({ db }: Tx, name: string): Promise<string> {
  const region = { id: newId(), name, nameKey: siteKeyOf(name) };
  const found = await db.selectFrom('regions').select('id').where('nameKey', '=', region.nameKey).executeTakeFirst();
  if (!found) await db.insertInto('regions').values(region).execute();
  return (found ?? region).id;
}

/** Creates the sites that are missing and updates the others, and returns them by `siteKeyOf` each name. */
export async function saveSites(tx: Tx, listed: ListedSite[]): Promise<Map<string, SiteRow>> {
  const names = listed.map(({ name }) => name);
  const sites = await findSitesByName(tx, names);
  const created: SiteRow[] = [];
  const changed: SiteRow[] = [];
  for (const { name, region, ...given } of listed) {
    const nameKey = siteKeyOf(name);
    const before = sites.get(nameKey);
    const regionId = region ? await regionIdFor(tx, region) : (before?.regionId ?? null);
    const timeZone = given.timeZone ?? before?.timeZone ?? null;
    const site = { id: newId(), name, nameKey, closedAt: null, createdAt: tx.now(), ...before, regionId, timeZone };
    sites.set(nameKey, site);
    if (!before) {
      await tx.db.insertInto('sites').values(site).execute();
      created.push(site);
    } else if (regionId !== before.regionId || timeZone !== before.timeZone) {
      await tx.db.updateTable('sites').set({ regionId, timeZone }).where('id', '=', site.id).execute();
      changed.push(site);
    }
  }
  if (created.length + changed.length > 0) await sitesSaved.fire(tx, { created, changed });
  return sites;
}

export async function renameSiteOfPeople({ db }: Tx, siteId: string, siteName: string): Promise<void> {
  await db.updateTable('users').set({ siteName }).where('siteId', '=', siteId).execute();
}
