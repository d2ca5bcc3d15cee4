import { siteKeyOf, type GroupMode, type PublicationAudience } from '@muster/contract';
import { requireFullSignIn } from '../../accounts';
import { rolesOf } from '../../directory';
import { groupIdsOf } from '../../groups';
import { forbidden, invalid, isInList, type Scope, type UserActor } from '../../platform';
import { ledSiteIds } from '../../sites';
import { requireOwnGroup } from '../access';
import type { Audience, PublicationRow } from './tables';

export const audienceOf = ({ audience }: Pick<PublicationRow, 'audience'>): Audience => JSON.parse(audience);

/** What someone may publish to at this moment. */
export async function loadRights(scope: Scope, userId: string) {
  const { db } = scope;
  const user = await db
    .selectFrom('users')
    .select(['name', 'roles', 'status', 'managerId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const isActive = user.status === 'active';
  const [regions, sites, groups] = isActive
    ? await Promise.all([
        db.selectFrom('regionLeads').select('regionId').where('userId', '=', userId).execute(),
        ledSiteIds(scope, userId).execute(),
        groupIdsOf(scope, userId).execute(),
      ])
    : [[], [], []];
  return {
    person: { kind: 'user', id: userId, name: user.name } as const,
    managerId: user.managerId,
    isActive,
    isPublisher: isActive && rolesOf(user).includes('publisher'),
    regionIds: new Set(regions.map((row) => row.regionId)),
    siteIds: new Set(sites.map((row) => row.id)),
    groupIds: new Set(groups.map((row) => row.conversationId)),
  };
}
export type Rights = Awaited<ReturnType<typeof loadRights>>;

/** For each choice in an audience, whether these rights allow it. */
const allowedChoices = (rights: Rights, audience: Audience) => [
  ...(audience.all || audience.departments.length > 0 ? [rights.isPublisher] : []),
  ...audience.regionIds.map((id) => rights.isPublisher || rights.regionIds.has(id)),
  ...audience.siteIds.map((id) => rights.isPublisher || rights.siteIds.has(id)),
  ...audience.groupIds.map((id) => rights.groupIds.has(id)),
];

export const coversAll = (rights: Rights, audience: Audience) => allowedChoices(rights, audience).every(Boolean);
export const coversAny = (rights: Rights, audience: Audience) => allowedChoices(rights, audience).some(Boolean);

async function regionIdsOf({ db }: Scope, names: string[]): Promise<string[]> {
  const regions = await db.selectFrom('regions').selectAll().execute();
  return names.map((name) => {
    const region = regions.find(({ id, nameKey }) => nameKey === siteKeyOf(name) || id === name);
    if (!region) throw invalid(`There is no region called “${name}”.`, 'audience');
    return region.id;
  });
}

/** A site that has closed since it was chosen is dropped, so that it does not stand in the way of an edit. */
async function openSiteIds({ db }: Scope, ids: string[], formerIds: string[]): Promise<string[]> {
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'name', 'closedAt'])
    .where(isInList(db, 'id', ids))
    .execute();
  if (sites.length < new Set(ids).size) throw invalid('One of these sites does not exist.', 'audience');
  const closed = sites.find(({ id, closedAt }) => closedAt !== null && !formerIds.includes(id));
  if (closed) throw invalid(`${closed.name} has been closed.`, 'audience');
  return sites.flatMap(({ id, closedAt }) => (closedAt === null ? id : []));
}

const sorted = (items: string[]) => [...new Set(items)].sort();

/** The audience as it is stored, if it is valid and the actor may publish to all of it. */
export async function acceptAudience(
  scope: Scope,
  actor: UserActor,
  { audience: wanted, groupMode }: { audience: PublicationAudience; groupMode: GroupMode },
  former?: Audience,
): Promise<Audience> {
  requireFullSignIn(actor);
  const audience: Audience = {
    all: wanted.all,
    regionIds: sorted(await regionIdsOf(scope, wanted.regions)),
    siteIds: sorted(await openSiteIds(scope, wanted.siteIds, former?.siteIds ?? [])),
    exceptSiteIds: sorted(await openSiteIds(scope, wanted.exceptSiteIds, former?.exceptSiteIds ?? [])),
    groupIds: sorted(wanted.groupIds),
    departments: sorted(wanted.departments),
    includeExternal: wanted.includeExternal,
  };
  if (audience.departments.length > 0 && groupMode !== 'everyone') {
    throw invalid('Departments go only with a task that each person does.', 'audience');
  }
  for (const groupId of audience.groupIds) {
    if (!former?.groupIds.includes(groupId)) await requireOwnGroup(scope, actor, groupId, 'audience');
  }
  const choices = allowedChoices(await loadRights(scope, actor.id), audience);
  if (choices.length === 0) throw invalid('Choose who is to get it.', 'audience');
  if (choices.includes(false)) {
    throw forbidden('You can publish only to the regions and sites that you lead, and the groups that you are in.');
  }
  return audience;
}
