import type { SuggestedLead } from '@muster/contract';
import { presentPerson } from '../directory';
import type { Scope } from '../platform';
import { loadPeople, sitesWithoutLead } from './queries';

/** Everyone to whom an active person reports. */
function loadManagers({ db }: Scope) {
  const reports = db
    .selectFrom('users')
    .select(({ fn }) => ['managerId', fn.countAll<number>().as('reportCount')])
    .where('managerId', 'is not', null)
    .where('status', '=', 'active')
    .groupBy('managerId');
  return db
    .selectFrom(reports.as('reports'))
    .innerJoin('users', 'users.id', 'reports.managerId')
    .select(['id', 'users.managerId', 'siteId', 'status', 'isExternal', 'reportCount'])
    .orderBy('sortName')
    .orderBy('id')
    .execute();
}

/** A site's most senior manager is the one with the fewest managers above them, and then with the most reports. */
export async function suggestLeads(scope: Scope): Promise<SuggestedLead[]> {
  const sites = await sitesWithoutLead(scope).orderBy('sites.nameKey').execute();
  if (sites.length === 0) return [];
  const managers = await loadManagers(scope);
  const managerOf = new Map(managers.map(({ id, managerId }) => [id, managerId]));
  function depthOf(id: string) {
    const above = new Set<string>();
    for (let next = managerOf.get(id); next && !above.has(next); next = managerOf.get(next)) above.add(next);
    return above.size;
  }

  const seniorLast = managers
    .filter(({ status, isExternal }) => status === 'active' && !isExternal)
    .map((manager) => ({ ...manager, depth: depthOf(manager.id) }))
    .sort((a, b) => a.depth - b.depth || b.reportCount - a.reportCount)
    .reverse();
  const seniorAt = new Map(seniorLast.map((manager) => [manager.siteId, manager]));
  const people = await loadPeople(
    scope,
    sites.flatMap(({ id }) => seniorAt.get(id)?.id ?? []),
  );
  return sites.flatMap(({ id: siteId, name: siteName }) => {
    const senior = seniorAt.get(siteId);
    return senior
      ? { siteId, siteName, person: presentPerson(people.get(senior.id)!), reportCount: senior.reportCount }
      : [];
  });
}
