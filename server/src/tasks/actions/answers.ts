import { isOutOfRange, MAX_ATTACHMENTS } from '@muster/contract';
import type { Attachment, FieldChange, RouteRequest, StepKind, taskRoutes } from '@muster/contract';
import { attachFiles } from '../../files';
import { ApiError, conflict, flag, invalid, notFound, type Tx } from '../../platform';
import type { Caller } from '../access';
import { notifyOfOutOfRange } from '../notices/notify';
import { presentTask } from '../presenters';
import { answerOwner, loadAnswers } from '../queries/answers';
import { stepsOf, type StoredStep } from '../rows';
import { SHARED, type TaskAnswerRow, type TaskRow, type WorkColumns } from '../tables';
import { answerFiles } from './attachments';
import { accessForWork } from './offlineWork';
import { changedSinceBase, timeOfChange, wasApplied } from './origin';
import { savePartChange, saveTask } from './save';
import { requireAssignee, requireItsDay, requireOpenAtTheTime } from './status';

type AnswerRequest = RouteRequest<typeof taskRoutes.tick>;
type Answer = true | number | string | Attachment[];

const EXPECTED: Record<StepKind, [field: string, message: string]> = {
  tick: ['done', 'This step takes a tick.'],
  number: ['value', 'This step takes a number.'],
  text: ['value', 'This step takes a text.'],
  photo: ['fileIds', 'This step takes a photo.'],
};

type AnswerBody = AnswerRequest['body'];

async function readPhotos(tx: Tx, actor: Caller, task: TaskRow, body: AnswerBody, stored?: TaskAnswerRow) {
  const { addFileIds = [], removeFileIds = [] } = body;
  const present: Attachment[] = JSON.parse(stored?.value ?? '[]');
  const fileIds = body.fileIds ?? [...present.map(({ fileId }) => fileId), ...addFileIds];
  const wantedIds = fileIds.filter((fileId) => !removeFileIds.includes(fileId));
  const kept = present.filter(({ fileId }) => wantedIds.includes(fileId));
  const newIds = wantedIds.filter((id) => !kept.some(({ fileId }) => fileId === id));
  // A photo that is taken off the step stays attached, since the history shows it.
  const photos = [
    ...kept,
    ...(await attachFiles(tx, actor, answerFiles(task.id, answerOwner(task, actor.id)), newIds)),
  ];
  const other = photos.find(({ mime }) => !mime.startsWith('image/'));
  if (other) throw invalid(`“${other.name}” is not a photo.`, 'fileIds');
  if (photos.length > MAX_ATTACHMENTS) throw invalid(`A step takes up to ${MAX_ATTACHMENTS} photos.`, 'fileIds');
  return photos.length > 0 ? photos : null;
}

/** The answer that a request gives, or null if it takes one back. */
async function readAnswer(
  tx: Tx,
  actor: Caller,
  task: TaskRow,
  step: StoredStep,
  body: AnswerBody,
  stored?: TaskAnswerRow,
) {
  const { done, value } = body;
  const files = body.fileIds ?? body.addFileIds ?? body.removeFileIds;
  const [field, message] = EXPECTED[step.kind];
  if ([done, value, files].filter((given) => given !== undefined).length !== 1) {
    throw invalid('Give one of done, value and fileIds.', field);
  }
  if (done === false || value === null || value === '') return null;
  if (step.kind === 'tick' && done) return true;
  if (step.kind === 'number' && typeof value === 'number') return value;
  if (step.kind === 'text' && typeof value === 'string') return value;
  if (step.kind === 'photo' && files) return readPhotos(tx, actor, task, body, stored);
  throw invalid(message, field);
}

function spell(answer: Answer | null, { unit }: StoredStep): string | null {
  if (Array.isArray(answer)) return answer.length === 1 ? '1 photo' : `${answer.length} photos`;
  return answer === null ? null : [answer, unit].filter((word) => word !== null).join(' ');
}

/** An entry from the outbox of release 0.1.0 names no wording, so its device's last contact decides. */
function wasReworded(tx: Tx, task: TaskRow, step: StoredStep, { seenText, origin }: AnswerBody): boolean {
  if (seenText !== undefined) return seenText !== step.text;
  if (!origin || !step.rewordedAt || !changedSinceBase(task, 'checklist', { baseVersion: 0, origin })) return false;
  return timeOfChange(tx, { ...origin, at: origin.lastContactAt }) < step.rewordedAt;
}

/** So that a finish stays valid, checked answers are fixed, and required ones cannot be taken back. */
function requireChangeable(work: WorkColumns, step: StoredStep, answer: Answer | null): void {
  if (work.status === 'done' && (work.review || (step.required && answer === null))) {
    throw conflict('This has been finished. Reopen it to change the answer.', 'finished');
  }
}

async function storeAnswer({ db }: Tx, key: Pick<TaskAnswerRow, 'taskId' | 'ownerId' | 'stepId'>, row?: TaskAnswerRow) {
  await db
    .deleteFrom('taskAnswers')
    .where((answer) => answer.and(key))
    .execute();
  if (row) await db.insertInto('taskAnswers').values(row).execute();
}

export async function answerStep(tx: Tx, actor: Caller, { params, body }: Omit<AnswerRequest, 'query'>) {
  const { origin } = body;
  const task = await accessForWork(tx, actor, params.id, origin);
  if (await wasApplied(tx, actor, origin)) return task;
  await requireAssignee(tx, task);
  const step = stepsOf(task).find(({ id }) => id === params.itemId);
  if (!step) throw notFound('step');
  requireOpenAtTheTime(tx, task, origin);
  requireItsDay(tx, task, origin);
  // Someone who has moved cannot be shown the new wording.
  if (!body.despiteChange && !task.viewer.hasMoved && wasReworded(tx, task, step, body)) {
    const details = { task: await presentTask(tx, actor, task) };
    throw new ApiError(409, 'stepChanged', `This step now reads “${step.text}”.`, { details });
  }

  const ownerId = answerOwner(task, actor.id);
  const stored = (await loadAnswers(tx, [task], [ownerId])).to(task, ownerId, step);
  const answer: Answer | null = await readAnswer(tx, actor, task, step, body, stored);
  const value = JSON.stringify(answer);
  if (value === (stored?.value ?? 'null')) return task;
  requireChangeable(ownerId === SHARED ? task : task.viewer.part!, step, answer);

  const stepText = body.seenText ?? step.text;
  const answeredAt = timeOfChange(tx, origin, task.createdAt);
  const outOfRange = typeof answer === 'number' && isOutOfRange(step, answer);
  // An answer made offline neither replaces nor clears someone else's later answer. A reading still goes in the history.
  const isOutdated =
    !Array.isArray(answer) &&
    !body.removeFileIds &&
    stored?.answeredBy !== actor.id &&
    answeredAt < (stored?.answeredAt ?? 0);
  if (isOutdated && answer === null) return task;
  if (!isOutdated) {
    const key = { taskId: task.id, ownerId, stepId: step.id };
    const row = {
      ...key,
      kind: step.kind,
      stepText,
      value,
      outOfRange: flag(outOfRange),
      answeredBy: actor.id,
      answeredAt,
    };
    await storeAnswer(tx, key, answer === null ? undefined : row);
  }
  if (outOfRange) await notifyOfOutOfRange(tx, actor, task, `${stepText}: ${spell(answer, step)}`);

  const from = stored && !isOutdated ? spell(JSON.parse(stored.value), step) : null;
  const note: FieldChange =
    step.kind === 'tick'
      ? { field: 'tick', from: answer ? null : stepText, to: answer ? stepText : null }
      : { field: 'answer', about: stepText, from, to: spell(answer, step), outOfRange };
  const entry = { attachments: Array.isArray(answer) ? value : '[]' };
  const change = { actor, origin, notes: [note], entry };
  if (ownerId === SHARED) return saveTask(tx, task, {}, change);
  return savePartChange(tx, task, actor.id, { ...change, entry: { ...entry, kind: 'private' } });
}
