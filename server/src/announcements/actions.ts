import { audienceStream, personStream, type Announcement, type newAnnouncementSchema } from '@muster/contract';
import type { z } from 'zod';
import { recordAudit } from '../audit';
import { listDepartments } from '../directory';
import { audiencesOf, notifyAudience } from '../notifications';
import { invalid, isRetry, newId, publish, type UserActor, type Tx } from '../platform';
import { accessAnnouncement, visibleAnnouncements } from './access';
import { presentAnnouncement } from './presenters';

/** A misspelt department would otherwise make an alert go to nobody, unnoticed. */
async function requireDepartments(tx: Tx, names: string[]) {
  const known = new Set((await listDepartments(tx)).map(({ name }) => name));
  const unknown = names.find((name) => !known.has(name));
  if (unknown) throw invalid(`Nobody is in a department called ${unknown}.`, 'audience');
}

export async function publishAnnouncement(
  tx: Tx,
  actor: UserActor,
  draft: z.output<typeof newAnnouncementSchema>,
): Promise<Announcement> {
  const { id = newId(), title, body, priority } = draft;
  const existing = await tx.db.selectFrom('announcements').select('authorId').where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, existing?.authorId)) return presentAnnouncement(tx, await accessAnnouncement(tx, actor, id));

  const audience = [...new Set(draft.audience)].sort();
  if (audience.length > 0) await requireDepartments(tx, audience);
  const streams = audience.length > 0 ? audience.map((department) => audienceStream(department)) : [audienceStream()];
  const readers = [...streams, personStream(actor.id)];
  await tx.db
    .insertInto('announcements')
    .values({
      id,
      authorId: actor.id,
      title,
      body,
      audience: JSON.stringify(audience),
      priority,
      publishedAt: tx.now(),
    })
    .execute();
  await tx.db
    .insertInto('announcementReaders')
    .values(readers.map((stream) => ({ announcementId: id, stream })))
    .execute();
  await recordAudit(tx, { action: 'announcement.published', actor, details: { id, priority, audience } });

  const announcement = await presentAnnouncement(tx, await accessAnnouncement(tx, actor, id));
  const reachesAuthor = audiencesOf(actor).some((stream) => streams.includes(stream));
  for (const stream of reachesAuthor ? streams : readers) publish(tx, stream, 'announcement:new', announcement);
  if (priority === 'alert') {
    await notifyAudience(tx, streams, {
      kind: 'alert',
      targetType: 'announcement',
      targetId: id,
      title,
      body,
      link: `/announcements/${id}`,
      mailIfUnseen: true,
    });
  }
  return announcement;
}

export async function markAnnouncementsRead(tx: Tx, actor: UserActor, ids: string[]): Promise<void> {
  const visible = await visibleAnnouncements(tx, actor).clearSelect().select('id').where('id', 'in', ids).execute();
  if (visible.length === 0) return;
  const marked = await tx.db
    .insertInto('announcementReadMarks')
    .values(visible.map(({ id }) => ({ userId: actor.id, announcementId: id })))
    .onConflict((stored) => stored.doNothing())
    .returning('announcementId as id')
    .execute();
  for (const { id } of marked) publish(tx, personStream(actor.id), 'announcement:read', { id });
}
