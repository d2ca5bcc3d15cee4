import { lockGroups } from '../../../groups';
import { flag, isInList, newId, SYSTEM, type Tx } from '../../../platform';
import { insertTask, saveTask } from '../../actions/save';
import { saveStatus } from '../../actions/status';
import { attachmentsOn, blankTask, stepsOf } from '../../rows';
import type { TaskRow } from '../../tables';
import type { Place } from '../places';
import { ONLY_SLOT, type CopyRow, type PublicationRow } from '../tables';
import { NOTHING_COUNTED } from '../tallies';
import type { Plan } from './plan';

export const copiesOf = ({ db }: Pick<Tx, 'db'>, publicationId: string) =>
  db.selectFrom('publicationCopies').where('publicationId', '=', publicationId);

/** The publication's files are marked as added by it, so that an edit leaves a site's own and nobody can remove them. */
function contentOf(publication: PublicationRow, task: TaskRow) {
  const { id, title, description, priority, checklist, checkedBy, reminderMinutes, repeat } = publication;
  const files = [
    ...attachmentsOn(publication).map((file) => ({ ...file, addedBy: id })),
    ...attachmentsOn(task).filter((file) => file.addedBy !== id),
  ];
  return {
    title,
    description,
    priority,
    checklist,
    checkedBy,
    reminderMinutes,
    repeat,
    attachments: JSON.stringify(files),
  };
}

interface NewCopy {
  place: Place;
  slot: string;
  hasGroup: boolean;
  assigneeIds?: string[];
}

/** Records a copy, and returns the task that the caller is to insert for it. */
export async function draftCopy(tx: Tx, plan: Plan, { place, slot, hasGroup }: NewCopy): Promise<TaskRow> {
  const { publication } = plan;
  const blank = blankTask(newId(), publication.authorId, tx.now());
  const task: TaskRow = {
    ...blank,
    ...contentOf(publication, blank),
    ...plan.due(slot, plan.zoneOf(place)),
    assigneeUserId: null,
    assigneeGroupId: hasGroup ? place.id : null,
    groupMode: publication.groupMode,
    publicationId: publication.id,
    slot: slot === ONLY_SLOT ? null : slot,
  };
  if (hasGroup) await lockGroups(tx, place.id);
  await tx.db
    .insertInto('publicationCopies')
    .values({
      ...NOTHING_COUNTED,
      publicationId: publication.id,
      slot,
      placeId: place.id,
      taskId: task.id,
      hasGroup: flag(hasGroup),
      isPrivate: flag(place.isPrivate),
      isPending: 1,
      revision: publication.revision,
      dueAt: task.dueAt,
      reopenedAt: null,
      changedAt: tx.now(),
    })
    .execute();
  return task;
}

export const createCopy = async (tx: Tx, plan: Plan, copy: NewCopy) =>
  insertTask(tx, await draftCopy(tx, plan, copy), { actor: plan.author, assigneeIds: copy.assigneeIds });

/** A reading of a step that has gone is no longer shown, so it must not be counted either. */
async function forgetLostReadings({ db }: Tx, task: TaskRow): Promise<void> {
  const stepIds = stepsOf(task).flatMap((step) => (step.kind === 'number' ? step.id : []));
  await db
    .updateTable('taskAnswers')
    .set({ outOfRange: 0 })
    .where('taskId', '=', task.id)
    .where('outOfRange', '=', 1)
    .where(({ not }) => not(isInList(db, 'stepId', stepIds)))
    .execute();
}

/**
 * Gives a locked copy the publication's present content. One that is finished keeps the steps that it was finished
 * with, and one of an earlier day, or of a site that was dropped, keeps everything but its author.
 */
export async function updateContent(tx: Tx, plan: Plan, copy: CopyRow, task: TaskRow): Promise<TaskRow> {
  const { publication } = plan;
  const place = plan.places.get(copy.placeId);
  const isCurrent = !!place && tx.now() < plan.closesAt(copy.slot, plan.zoneOf(place), copy.reopenedAt);
  const wanted: Partial<TaskRow> = {
    creatorId: publication.authorId,
    ...(isCurrent && { ...contentOf(publication, task), ...plan.due(copy.slot, plan.zoneOf(place)) }),
    ...(task.listState !== 'unfinished' && { checklist: task.checklist }),
  };
  if (Object.entries(wanted).every(([column, value]) => task[column as keyof TaskRow] === value)) return task;
  if ((wanted.checklist ?? task.checklist) !== task.checklist) await forgetLostReadings(tx, { ...task, ...wanted });
  return saveTask(tx, task, wanted, { actor: plan.editor });
}

/** A copy is cancelled with no cause only when its place was dropped, so it opens again if the place comes back. */
export const reopenIfDropped = async (tx: Tx, plan: Plan, task: TaskRow) =>
  task.listState === 'cancelled' ? saveStatus(tx, task, 'open', { actor: plan.editor, quiet: true }) : task;

export const closeAsMissed = (tx: Tx, task: TaskRow) =>
  saveStatus(tx, task, 'cancelled', { actor: SYSTEM, cause: 'missed', quiet: true });
