import { NO_PLACE, type GroupMode } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { isInList, type Scope } from '../../platform';
import type { Rights } from './rights';
import type { Audience } from './tables';

/** A site or group that gets a copy or, as `NO_PLACE`, the people who have no site. */
export interface Place {
  id: string;
  timeZone: string | null;
  isPrivate: boolean;
  /** Whether the author may still publish there. If not, what it has stays and nothing new comes. */
  isAllowed: boolean;
}

/** An audience as it stands now: its places, and the conditions on `users` that say who is in it. */
export async function loadReach({ db }: Scope, audience: Audience, groupMode: GroupMode, rights: Rights) {
  const [sites, groups] = await Promise.all([
    db.selectFrom('sites').select(['id', 'regionId', 'timeZone']).where('closedAt', 'is', null).execute(),
    db
      .selectFrom('conversations')
      .select('id')
      .where(isInList(db, 'id', audience.groupIds))
      .where('archived', '=', 0)
      .orderBy('id')
      .execute(),
  ]);
  const named = new Set([...audience.siteIds, ...audience.regionIds]);
  const excepted = new Set(audience.exceptSiteIds);
  const included = sites.filter(({ id }) => !excepted.has(id));
  const chosen = included.filter(({ id, regionId }) => audience.all || named.has(id) || named.has(regionId ?? ''));
  const isEverywhere = groupMode === 'everyone' && (audience.all || audience.departments.length > 0);

  const places = new Map<string, Place>();
  for (const { id, timeZone } of isEverywhere ? included : chosen) {
    places.set(id, { id, timeZone, isPrivate: false, isAllowed: rights.isPublisher || rights.siteIds.has(id) });
  }
  if (isEverywhere)
    places.set(NO_PLACE, { id: NO_PLACE, timeZone: null, isPrivate: false, isAllowed: rights.isPublisher });
  for (const { id } of groups.filter((group) => !places.has(group.id))) {
    const timeZone = sites.find((site) => site.id === id)?.timeZone ?? null;
    places.set(id, { id, timeZone, isPrivate: true, isAllowed: rights.groupIds.has(id) });
  }

  const chosenIds = audience.all ? [] : chosen.map(({ id }) => id);
  const matches = audience.all
    ? sql<SqlBool>`1 = 1`
    : sql<SqlBool>`(${isInList(db, 'users.siteId', chosenIds)} or ${isInList(db, 'users.department', audience.departments)})`;
  const exceptedIds = sites.flatMap(({ id }) => (excepted.has(id) ? id : []));
  const takesExternal = audience.includeExternal && groupMode === 'everyone';
  return {
    places,
    groupIds: groups.map(({ id }) => id),
    isEligible: sql<SqlBool>`(users.status = 'active' ${sql.raw(takesExternal ? '' : 'and users."isExternal" = 0')})`,
    /** By their site or department, rather than through a group. */
    isChosen:
      exceptedIds.length === 0
        ? matches
        : sql<SqlBool>`(${matches} and (${isInList(db, 'users.siteId', exceptedIds)}) is not true)`,
  };
}
export type Reach = Awaited<ReturnType<typeof loadReach>>;

/** A condition on `users`. A closed site is no site. */
export const HAS_NO_SITE = sql<SqlBool>`(users."siteId" is null
  or users."siteId" in (select id from sites where "closedAt" is not null))`;

export async function sizeOf(scope: Scope, audience: Audience, groupMode: GroupMode, rights: Rights) {
  const { db } = scope;
  const { places, groupIds, isEligible, isChosen } = await loadReach(scope, audience, groupMode, rights);
  const members = db
    .selectFrom('memberships')
    .select('userId')
    .where(isInList(db, 'conversationId', groupIds));
  const hasPlace = groupMode === 'everyone' ? isChosen : sql<SqlBool>`(${isChosen} and not ${HAS_NO_SITE})`;
  const placeId = sql<string>`case when ${hasPlace} then case when ${HAS_NO_SITE} then ${NO_PLACE} else users."siteId" end else '' end`;
  const people = db
    .selectFrom('users')
    .select(placeId.as('placeId'))
    .where(isEligible)
    .where((user) => user.or([hasPlace, user('users.id', 'in', members)]));
  const counts = await db
    .selectFrom(people.as('people'))
    .select(({ fn }) => ['placeId', fn.countAll<number>().as('count')])
    .groupBy('placeId')
    .execute();
  const groups = [...places.values()].filter((place) => place.isPrivate).length;
  const sitesWithPeople = counts.filter((row) => row.placeId && row.placeId !== NO_PLACE).length;
  return {
    sites: groupMode === 'everyone' ? sitesWithPeople : places.size - groups,
    groups,
    people: counts.reduce((sum, { count }) => sum + count, 0),
    peopleWithoutSite: counts.find((row) => row.placeId === NO_PLACE)?.count ?? 0,
  };
}
