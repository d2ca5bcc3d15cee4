import {
  firstDayOf,
  sortKeyOf,
  type PublicationFields,
  type publicationRoutes,
  type RouteRequest,
} from '@muster/contract';
import { recordAudit } from '../../audit';
import { attachFiles, detachFiles } from '../../files';
import { ApiError, canonicalJson, invalid, isRetry, newId, type Tx, type UserActor } from '../../platform';
import { withFields } from '../actions/fields';
import { localDay } from '../dueTimes';
import { loadTimeZones } from '../queries/timeZones';
import { blankTask, repeatOf } from '../rows';
import { requireValidRepeat } from '../series/schedule';
import { accessOwnPublication, lockPublication, publicationFiles, requireNotWithdrawn } from './access';
import { addOwner, changeAuthor, requireAble } from './owners';
import { presentPublication } from './presenters';
import { acceptAudience, audienceOf, coversAll, loadRights } from './rights';
import { dueIn } from './schedule';
import { copiesOf } from './sending/copies';
import { alignPublication } from './sending/timer';
import { ONLY_SLOT, type PublicationRow } from './tables';

type Body<Name extends 'create' | 'update'> = RouteRequest<(typeof publicationRoutes)[Name]>['body'];

/** The columns that an edit can change, each of which clashes only with itself. */
const EDITED = [
  ...(['title', 'description', 'priority', 'checklist', 'attachments', 'checkedBy', 'reminderMinutes'] as const),
  ...(['repeat', 'audience', 'dueDate', 'dueTime', 'timeZone', 'publishAt'] as const),
];

const given = <Value>(sent: Value | undefined, stored: Value) => (sent === undefined ? stored : sent);

/** A time or a repeat with no day starts on the day of publishing. */
function withTiming(tx: Tx, row: PublicationRow, fields: Partial<PublicationFields>): PublicationRow {
  const asked = fields.publishAt ? Date.parse(fields.publishAt) : tx.now();
  const keepsTime = fields.publishAt === undefined || Math.max(asked, row.publishAt) <= tx.now();
  const publishAt = keepsTime ? row.publishAt : Math.max(asked, tx.now());
  const timeZone = fields.timeZone ?? row.timeZone;
  const repeat = given(fields.repeat, repeatOf(row));
  const dueTime = fields.dueDate === null && fields.dueTime === undefined ? null : given(fields.dueTime, row.dueTime);
  const firstDay = repeat || dueTime ? localDay(Math.max(publishAt, tx.now()), timeZone) : null;
  let dueDate = given(fields.dueDate, row.dueDate) ?? firstDay;
  const due = dueIn({ dueDate, dueTime }, ONLY_SLOT, timeZone);
  if (repeat) {
    requireValidRepeat(repeat, due);
    dueDate = firstDayOf(repeat, dueDate!);
  } else if (publishAt > tx.now() && due.dueAt < publishAt) {
    throw invalid('It would be due before it is published.', 'publishAt');
  }
  return { ...row, publishAt, timeZone, dueDate, dueTime, repeat: repeat && canonicalJson(repeat) };
}

async function withChanges(tx: Tx, actor: UserActor, row: PublicationRow, fields: Partial<PublicationFields>) {
  const { title, description, priority, reminderMinutes, checklist, audience, fileIds } = fields;
  const asTask = { ...blankTask(row.id, actor.id, tx.now()), ...row, repeat: null, checkedBy: null };
  const task = await withFields(tx, actor, asTask, { title, description, priority, reminderMinutes, checklist });
  const changed: PublicationRow = {
    ...withTiming(tx, row, fields),
    title: task.title,
    sortTitle: sortKeyOf(task.title),
    description: task.description,
    priority: task.priority,
    reminderMinutes: task.reminderMinutes,
    checklist: task.checklist,
    checkedBy: given(fields.checkedBy, row.checkedBy),
  };
  if (audience) {
    const former = row.audience ? audienceOf(row) : undefined;
    changed.audience = JSON.stringify(await acceptAudience(tx, actor, { audience, groupMode: row.groupMode }, former));
  }
  if (fileIds) {
    changed.attachments = JSON.stringify(await attachFiles(tx, actor, publicationFiles(row.id), fileIds));
    await detachFiles(tx, publicationFiles(row.id), fileIds);
  }
  return changed;
}

async function timeZoneOf(tx: Tx, userId: string): Promise<string> {
  const site = await tx.db
    .selectFrom('users')
    .innerJoin('sites', 'sites.id', 'users.siteId')
    .select('timeZone')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return (await loadTimeZones(tx, [userId])).get(userId) ?? site?.timeZone ?? 'UTC';
}

/** Stores a publication, and sends nothing yet. */
export async function insertPublication(tx: Tx, actor: UserActor, id: string, fields: Body<'create'>) {
  const now = tx.now();
  const { priority, reminderMinutes } = blankTask(id, actor.id, now);
  const blank: PublicationRow = {
    ...{ id, createdBy: actor.id, authorId: actor.id, editorId: actor.id, groupMode: fields.groupMode, audience: '' },
    ...{ title: '', sortTitle: '', description: '', priority, checklist: '[]', attachments: '[]', checkedBy: null },
    ...{ reminderMinutes, repeat: null, dueDate: null, dueTime: null, timeZone: await timeZoneOf(tx, actor.id) },
    ...{ publishAt: now, scheduleFrom: now, summarisedSlot: null, withdrawnAt: null, endedAt: null },
    ...{ revision: 1, version: 1, fieldVersions: '{}', createdAt: now, updatedAt: now },
  };
  const row = await withChanges(tx, actor, blank, fields);
  await tx.db
    .insertInto('publications')
    .values({ ...row, scheduleFrom: row.publishAt })
    .execute();
  await addOwner(tx, id, actor.id);
  await recordAudit(tx, { action: 'publication.created', actor, details: { publicationId: id } });
}

/** Returns its id. */
export async function createPublication(tx: Tx, actor: UserActor, { id = newId(), ...fields }: Body<'create'>) {
  await tx.lock(`publication:${id}`);
  const existing = await tx.db.selectFrom('publications').select('createdBy').where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, existing?.createdBy)) return id;
  await insertPublication(tx, actor, id, fields);
  await alignPublication(tx, id);
  return id;
}

async function requireChangeable(tx: Tx, before: PublicationRow, after: PublicationRow): Promise<void> {
  if (!(await copiesOf(tx, before.id).select('taskId').limit(1).executeTakeFirst())) return;
  if (after.publishAt !== before.publishAt) throw invalid('It has been published already.', 'publishAt');
  if (!before.repeat === !after.repeat) return;
  throw invalid(
    before.repeat
      ? 'To stop it repeating, give the repeat a last day.'
      : 'It has gone out once. Publish a new task to repeat it.',
    'repeat',
  );
}

export async function updatePublication(
  tx: Tx,
  actor: UserActor,
  id: string,
  { baseVersion, ...fields }: Body<'update'>,
) {
  const before = await accessOwnPublication(tx, actor, id);
  requireNotWithdrawn(before);
  const after = await withChanges(tx, actor, before, fields);
  if (!coversAll(await loadRights(tx, actor.id), audienceOf(after))) {
    throw new ApiError(403, 'forbidden', 'You may no longer publish to all who get this task. Remove those first.');
  }
  const changed = EDITED.filter((column) => after[column] !== before[column]);
  if (changed.length === 0) return;
  const fieldVersions: Record<string, number> = JSON.parse(before.fieldVersions);
  const conflicts = changed.filter((column) => (fieldVersions[column] ?? 0) > baseVersion);
  if (conflicts.length > 0) {
    const details = { publication: await presentPublication(tx, before), conflicts };
    throw new ApiError(409, 'editConflict', 'Someone else changed this after you opened it.', { details });
  }
  await requireChangeable(tx, before, after);

  const version = before.version + 1;
  for (const column of changed) fieldVersions[column] = version;
  const isRescheduled = changed.some((column) => ['repeat', 'dueDate', 'publishAt'].includes(column));
  const isDueAgain = !after.repeat && dueIn(after, ONLY_SLOT, after.timeZone).dueAt > tx.now();
  await tx.db
    .updateTable('publications')
    .set({
      ...Object.fromEntries(changed.map((column) => [column, after[column]])),
      sortTitle: after.sortTitle,
      scheduleFrom: isRescheduled ? Math.max(after.publishAt, tx.now()) : before.scheduleFrom,
      summarisedSlot: isDueAgain ? null : before.summarisedSlot,
      editorId: actor.id,
      revision: before.revision + 1,
      version,
      fieldVersions: JSON.stringify(fieldVersions),
      updatedAt: tx.now(),
    })
    .where('id', '=', id)
    .execute();
  await alignPublication(tx, id);
}

export async function withdrawPublication(tx: Tx, actor: UserActor, id: string): Promise<void> {
  const { withdrawnAt, revision, version } = await accessOwnPublication(tx, actor, id);
  if (withdrawnAt !== null) return;
  const times = { withdrawnAt: tx.now(), endedAt: tx.now(), updatedAt: tx.now() };
  await tx.db
    .updateTable('publications')
    .set({ ...times, editorId: actor.id, revision: revision + 1, version: version + 1 })
    .where('id', '=', id)
    .execute();
  await recordAudit(tx, { action: 'publication.withdrawn', actor, details: { publicationId: id } });
  await alignPublication(tx, id);
}

export async function handOverPublication(tx: Tx, actor: UserActor, id: string, userId: string): Promise<void> {
  const publication = await accessOwnPublication(tx, actor, id);
  if (publication.authorId === userId) return;
  await requireAble(tx, actor, publication, userId, 'userId');
  await changeAuthor(tx, actor, publication, userId);
  await alignPublication(tx, id);
}

/** An admin gives a leaver's open publications to a successor. Those that the successor may not publish stay behind. */
export async function transferPublications(tx: Tx, actor: UserActor, leaverId: string, successorId: string) {
  const open = tx.db
    .selectFrom('publications')
    .select('id')
    .where('authorId', '=', leaverId)
    .where('endedAt', 'is', null);
  const rights = await loadRights(tx, successorId);
  const outcome = { moved: 0, left: 0 };
  for (const { id } of await open.orderBy('id').execute()) {
    const publication = await lockPublication(tx, id);
    const isAble = coversAll(rights, audienceOf(publication));
    outcome[isAble ? 'moved' : 'left']++;
    if (!isAble) continue;
    await changeAuthor(tx, actor, publication, successorId);
    await alignPublication(tx, id);
  }
  return outcome;
}
