import { MAX_PUBLICATION_SHARES } from '@muster/contract';
import { recordAudit } from '../../audit';
import { requireActivePeople } from '../../directory';
import { conflict, invalid, SYSTEM, type Tx, type UserActor } from '../../platform';
import { recheckPublished } from '../handover/checkers';
import { isActivePerson } from '../queries/parts';
import { accessOwnPublication, ownerIdsOf } from './access';
import { publishChangeTo } from './events';
import { audienceOf, coversAll, loadRights } from './rights';
import { notifyAboutPublication } from './summary';
import type { PublicationRow } from './tables';

export const addOwner = ({ db }: Tx, publicationId: string, userId: string) =>
  db
    .insertInto('publicationOwners')
    .values({ publicationId, userId })
    .onConflict((stored) => stored.doNothing())
    .execute();

const removeOwner = ({ db }: Tx, publicationId: string, userId: string) =>
  db
    .deleteFrom('publicationOwners')
    .where((owner) => owner.and({ publicationId, userId }))
    .execute();

export async function requireAble(
  tx: Tx,
  actor: UserActor,
  publication: PublicationRow,
  userId: string,
  field: string,
): Promise<void> {
  await requireActivePeople(tx, [userId], field, actor);
  const rights = await loadRights(tx, userId);
  if (!coversAll(rights, audienceOf(publication))) {
    throw invalid(`${rights.person.name} may not publish to everyone who gets this task.`, field);
  }
}

/** Makes someone the author of a locked publication. The caller has checked them, and aligns it afterwards. */
export async function changeAuthor(
  tx: Tx,
  actor: UserActor | typeof SYSTEM,
  publication: PublicationRow,
  authorId: string,
): Promise<PublicationRow> {
  const { id, title } = publication;
  const changes = { authorId, editorId: authorId, revision: publication.revision + 1 };
  await tx.db.updateTable('publications').set(changes).where('id', '=', id).execute();
  await addOwner(tx, id, authorId);
  if (!(await isActivePerson(tx, publication.authorId))) await removeOwner(tx, id, publication.authorId);
  await recordAudit(tx, {
    action: 'publication.handedOver',
    actor,
    subjectId: authorId,
    details: { publicationId: id },
  });
  if (actor.id !== authorId) {
    await notifyAboutPublication(tx, [authorId], publication, {
      title: 'A published task was handed over to you',
      body: title,
    });
  }
  return { ...publication, ...changes };
}

/**
 * When the author has left or lost their rights, someone with whom it is shared takes over. Failing that a leaver's
 * manager does, if they may publish it and it goes to no private group. Otherwise it pauses wherever the author cannot publish.
 */
export async function withAbleAuthor(tx: Tx, publication: PublicationRow): Promise<PublicationRow> {
  const audience = audienceOf(publication);
  const author = await loadRights(tx, publication.authorId);
  if (coversAll(author, audience)) return publication;
  const managerIds = !author.isActive && author.managerId && audience.groupIds.length === 0 ? [author.managerId] : [];
  for (const userId of [...(await ownerIdsOf(tx, publication.id)), ...managerIds]) {
    if (coversAll(await loadRights(tx, userId), audience)) return changeAuthor(tx, SYSTEM, publication, userId);
  }
  return publication;
}

export async function sharePublication(tx: Tx, actor: UserActor, id: string, userId: string, isShared: boolean) {
  const publication = await accessOwnPublication(tx, actor, id);
  const ownerIds = await ownerIdsOf(tx, id);
  if (ownerIds.includes(userId) === isShared) return;
  if (isShared) {
    if (ownerIds.length > MAX_PUBLICATION_SHARES) {
      throw invalid(`A publication can be shared with up to ${MAX_PUBLICATION_SHARES} people.`, 'userId');
    }
    await requireAble(tx, actor, publication, userId, 'userId');
    await addOwner(tx, id, userId);
    await notifyAboutPublication(tx, [userId], publication, {
      title: `${actor.name} shared a published task with you`,
    });
  } else {
    if (userId === publication.authorId) throw conflict('Hand it over before you remove its author.');
    await removeOwner(tx, id, userId);
    await recheckPublished(tx, { userIds: [userId] });
  }
  publishChangeTo(tx, id, [...ownerIds, userId]);
}
