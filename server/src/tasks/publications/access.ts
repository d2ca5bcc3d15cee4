import type { Publication } from '@muster/contract';
import { sql, type SqlBool } from 'kysely';
import { isPinSignIn, requireFullSignIn } from '../../accounts';
import { groupIdsOf } from '../../groups';
import { conflict, forbidden, notFound, type Scope, type Tx, type UserActor } from '../../platform';
import { ledSiteIds } from '../../sites';
import { reportIdsOf } from './oversight';
import { audienceOf, coversAll, coversAny, loadRights, type Rights } from './rights';
import type { PublicationRow } from './tables';

/** With no check of who asks. Lock a publication before its groups and tasks. */
export async function lockPublication(scope: Scope, id: string): Promise<PublicationRow> {
  await scope.lock(`publication:${id}`);
  const row = await scope.db.selectFrom('publications').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('publication');
  return row;
}

export async function ownerIdsOf({ db }: Scope, publicationId: string): Promise<string[]> {
  const owners = db.selectFrom('publicationOwners').select('userId').where('publicationId', '=', publicationId);
  return (await owners.orderBy('userId').execute()).map((owner) => owner.userId);
}

/** The publications that a person owns, or that reach their sites or their reports. */
export function publicationsKnownTo(scope: Scope, userId: string) {
  const isOwned = sql<SqlBool>`publications.id in (select "publicationId" from "publicationOwners" where "userId" = ${userId})`;
  // The limit makes PostgreSQL look up each led site, rather than read every day's copies in the hope of a match.
  const reachesSites = sql<SqlBool>`exists (select 1 from (${ledSiteIds(scope, userId)}) as led
    where (select 1 from "publicationCopies" as copy
      where copy."placeId" = led.id and copy."publicationId" = publications.id and copy."isPrivate" = 0 limit 1) = 1)`;
  const reachesReports = sql<SqlBool>`exists (select 1 from "publicationRecipients" as recipient
    cross join "publicationCopies" as copy cross join "taskParts" as part
    where recipient."publicationId" = publications.id and recipient."userId" in ${reportIdsOf(userId)}
      and copy."taskId" = recipient."taskId" and copy."isPrivate" = 0
      and part."taskId" = recipient."taskId" and part."assigneeId" = recipient."userId" and part."listState" != 'deleted')`;
  const flagOf = (condition: typeof isOwned) => sql<number>`case when ${condition} then 1 else 0 end`;
  return scope.db
    .selectFrom('publications')
    .selectAll()
    .select([flagOf(isOwned).as('isOwned'), flagOf(reachesSites).as('reachesSites')])
    .select(flagOf(reachesReports).as('reachesReports'))
    .where(({ or }) => or([isOwned, reachesSites, reachesReports]));
}

type KnownPublication = PublicationRow & Record<'isOwned' | 'reachesSites' | 'reachesReports', number>;

/** A publication with the caller's relation to it. Which of its copies they see is in `oversight.ts`. */
export type AccessedPublication = KnownPublication &
  Pick<Publication, 'sight' | 'can'> & { viewerId: string; isOwner: boolean; ownsEverywhere: boolean };

/** Owning a publication gives nothing to someone who may no longer publish to any of its audience. */
export function authorise(row: KnownPublication, rights: Rights): AccessedPublication | undefined {
  const audience = audienceOf(row);
  const isOwner = row.isOwned === 1 && coversAny(rights, audience);
  if (!isOwner && !row.reachesSites && !row.reachesReports) return undefined;
  const sight = isOwner && coversAll(rights, audience) ? 'all' : isOwner || row.reachesSites ? 'sites' : 'reports';
  const isLive = row.withdrawnAt === null;
  const can = { edit: isOwner && isLive, share: isOwner, remind: sight !== 'reports' && isLive };
  return { ...row, viewerId: rights.person.id, isOwner, ownsEverywhere: isOwner && rights.isPublisher, sight, can };
}

async function findPublication(scope: Scope, actor: UserActor, id: string) {
  const row = await publicationsKnownTo(scope, actor.id).where('id', '=', id).executeTakeFirst();
  return row && authorise(row, await loadRights(scope, actor.id));
}

export async function accessPublication(scope: Scope, actor: UserActor, id: string): Promise<AccessedPublication> {
  requireFullSignIn(actor);
  await scope.lock(`publication:${id}`);
  const publication = await findPublication(scope, actor, id);
  if (!publication) throw notFound('publication');
  return publication;
}

export async function accessOwnPublication(tx: Tx, actor: UserActor, id: string): Promise<AccessedPublication> {
  const publication = await accessPublication(tx, actor, id);
  if (!publication.isOwner) throw forbidden('Only its author and those with whom it is shared can do this.');
  // Someone who has lost part of its audience decides for the whole only if nobody else can.
  for (const userId of publication.sight === 'all' ? [] : await ownerIdsOf(tx, id)) {
    const rights = await loadRights(tx, userId);
    if (coversAll(rights, audienceOf(publication))) {
      throw forbidden(`You may no longer publish to all who get this task. Ask ${rights.person.name}.`);
    }
  }
  return publication;
}

export function requireNotWithdrawn({ withdrawnAt }: PublicationRow): void {
  if (withdrawnAt !== null) throw conflict('This publication has been withdrawn.', 'withdrawn');
}

export const publicationFiles = (id: string) => ({ type: 'publication', id });

/** Its files are stored once, and open for whoever has a copy or sees its roll-up. */
export async function maySeeFilesOf(scope: Scope, actor: UserActor, id: string): Promise<boolean> {
  const { db } = scope;
  const { groupMode } = await lockPublication(scope, id);
  const ownGroups = groupIdsOf(scope, actor.id).$if(groupMode === 'everyone', (all) => all.where('role', '=', 'admin'));
  const ofGroups = db
    .selectFrom('publicationCopies')
    .select('taskId')
    .where('publicationId', '=', id)
    .where('placeId', 'in', ownGroups);
  const ownParts = db
    .selectFrom('publicationRecipients as recipient')
    .innerJoin('taskParts as part', (join) =>
      join.onRef('part.taskId', '=', 'recipient.taskId').on('part.assigneeId', '=', actor.id),
    )
    .select('part.taskId')
    .where('recipient.publicationId', '=', id)
    .where('recipient.userId', '=', actor.id)
    .where('part.removedAt', 'is', null);
  const copy = await ofGroups.unionAll(ownParts).limit(1).executeTakeFirst();
  return !!copy || (!isPinSignIn(actor) && !!(await findPublication(scope, actor, id)));
}
