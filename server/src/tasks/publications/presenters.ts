import { definitionOf, sortKeyOf, type Page, type PageQuery, type Publication } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { isPinSignIn } from '../../accounts';
import { loadPersonRefs } from '../../directory';
import { fetchPage, groupBy, isInList, isoTime, yieldingBatches, type Scope, type UserActor } from '../../platform';
import { openSites } from '../../sites';
import { repeatOf, stepsOf } from '../rows';
import { authorise, ownerIdsOf, publicationsKnownTo, type AccessedPublication } from './access';
import { audienceOf, coversAny, loadRights } from './rights';
import { countWaitingSites, loadSeenCopies, seenSlots, slotToShow } from './rollUp/copies';
import { copiesOf } from './sending/copies';
import { fanOutJob } from './sending/fanOut';
import { totalsOf } from './tallies';

/** Only its owners learn which private groups it went to. */
async function presentAudience({ db }: Scope, publication: AccessedPublication) {
  const { regionIds, ...stored } = audienceOf(publication);
  const audience = { ...stored, groupIds: publication.isOwner ? stored.groupIds : [] };
  const [regions, groups] = await Promise.all([
    db
      .selectFrom('regions')
      .select('name')
      .where(isInList(db, 'id', regionIds))
      .orderBy('nameKey')
      .execute(),
    db
      .selectFrom('conversations')
      .select(['id', 'name'])
      .where(isInList(db, 'id', [...audience.siteIds, ...audience.exceptSiteIds, ...audience.groupIds]))
      .orderBy('name')
      .execute(),
  ]);
  return {
    audience: { ...audience, regions: regions.map(({ name }) => name) },
    audienceNames: groups.map(({ id, name }) => ({ id, name: name! })),
  };
}

async function stateOf(scope: Scope, publication: AccessedPublication): Promise<Publication['state']> {
  if (publication.withdrawnAt !== null) return 'withdrawn';
  if (publication.endedAt !== null) return 'published';
  if (!coversAny(await loadRights(scope, publication.authorId), audienceOf(publication))) return 'paused';
  if (publication.publishAt > scope.now()) return 'scheduled';
  const waitsForItsDay =
    publication.repeat && !(await copiesOf(scope, publication.id).select('slot').limit(1).executeTakeFirst());
  return waitsForItsDay ? 'scheduled' : 'published';
}

export async function presentPublication(
  scope: Scope,
  publication: AccessedPublication,
  day?: string,
): Promise<Publication> {
  const { id, version, title, description, priority, checkedBy, reminderMinutes, groupMode, authorId } = publication;
  const slot = await slotToShow(scope, publication, day);
  const ownerIds = await ownerIdsOf(scope, id);
  const person = await loadPersonRefs(scope, ownerIds);
  const [previousDay = null] = await seenSlots(scope, publication, '<', slot);
  const progress = await fanOutJob.progress(scope, id);
  return {
    ...{ id, version, title, description, priority, checkedBy, reminderMinutes, groupMode },
    checklist: stepsOf(publication).map((step) => ({ id: step.id, ...definitionOf(step) })),
    attachments: JSON.parse(publication.attachments),
    repeat: repeatOf(publication),
    ...(await presentAudience(scope, publication)),
    dueDate: publication.dueDate,
    dueTime: publication.dueTime,
    timeZone: publication.timeZone,
    publishAt: isoTime(publication.publishAt),
    state: await stateOf(scope, publication),
    progress: progress && { ...progress, total: progress.total! },
    author: person(authorId),
    sharedWith: ownerIds.filter((userId) => userId !== authorId).map(person),
    day: slot || null,
    previousDay,
    nextDay: (await seenSlots(scope, publication, '>', slot))[0] ?? null,
    totals: totalsOf(await loadSeenCopies(scope, publication, [slot]), scope.now()),
    sitesStillToStart: previousDay ? await countWaitingSites(scope, publication, slot, previousDay) : 0,
    sight: publication.sight,
    createdAt: isoTime(publication.createdAt),
    updatedAt: isoTime(publication.updatedAt),
    can: publication.can,
  };
}

export async function listPublications(
  scope: Scope,
  actor: UserActor,
  { q, withdrawn, ...page }: PageQuery & { q?: string; withdrawn: boolean },
): Promise<Page<Publication>> {
  if (isPinSignIn(actor)) return { items: [], next: null };
  const pattern = `%${sortKeyOf(q ?? '').replace(/[%_!]/g, '!$&')}%`;
  const known = publicationsKnownTo(scope, actor.id)
    .where('withdrawnAt', withdrawn ? 'is not' : 'is', null)
    .$if(!!q, (all) => all.where(sql<SqlBool>`"sortTitle" like ${pattern} escape '!'`));
  const { items: rows, next } = await fetchPage(
    known,
    { by: { createdAt: 'number', id: 'text' }, direction: 'desc' },
    page,
  );
  const rights = await loadRights(scope, actor.id);
  const items: Publication[] = [];
  for await (const batch of yieldingBatches(
    rows.flatMap((row) => authorise(row, rights) ?? []),
    5,
  )) {
    for (const publication of batch) items.push(await presentPublication(scope, publication));
  }
  return { items, next };
}

export async function presentOptions(scope: Scope, actor: UserActor) {
  if (isPinSignIn(actor)) return { isPublisher: false, regions: [], siteCount: 0, hasPublications: false };
  const rights = await loadRights(scope, actor.id);
  const isAble = rights.isPublisher || rights.siteIds.size > 0;
  const sites = (isAble ? await openSites(scope).execute() : []).filter(
    ({ id }) => rights.isPublisher || rights.siteIds.has(id),
  );
  const regions = [...groupBy(sites, (site) => site.regionId)].flatMap(([id, own]) =>
    id && (rights.isPublisher || rights.regionIds.has(id)) ? { id, name: own[0]!.region!, siteCount: own.length } : [],
  );
  const newest = await publicationsKnownTo(scope, actor.id).orderBy('createdAt', 'desc').limit(5).execute();
  return {
    isPublisher: rights.isPublisher,
    regions: regions.sort((a, b) => a.name.localeCompare(b.name)),
    siteCount: sites.length,
    hasPublications: newest.some((row) => authorise(row, rights)),
  };
}
