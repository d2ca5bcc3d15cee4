import { isAssignee, taskAbilities, unanswered } from '@muster/contract';
import type { ChecklistItem, PersonRef, Task, Work } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { loadGroups } from '../groups';
import { isoTime, notFound, optionalIsoTime, type Scope } from '../platform';
import {
  isCheckerOf,
  isOwnWork,
  maySee,
  maySeePeople,
  maySeeWorkOf,
  seesOnlyReports,
  viewerOf,
  type Viewer,
} from './access';
import { opensAtOf, reminderTime } from './dueTimes';
import { loadOversight, type Onlooker } from './publications/oversight';
import { loadAnswers } from './queries/answers';
import { forPairs, loadParts } from './queries/parts';
import { loadTimeZones, remindsByMorning } from './queries/timeZones';
import { attachmentsOn, NOT_STARTED, reasonOf, repeatOf, soleAssigneeOf, stepsOf, type StoredStep } from './rows';
import { NO_DUE, SHARED, type TaskAnswerRow, type TaskPartRow, type TaskRow, type WorkColumns } from './tables';

type PersonLookup = (id: string) => PersonRef;

/** The people and groups that these tasks name, and one viewer's role in each group. */
export async function loadNames(scope: Scope, rows: TaskRow[], viewerId = '', otherIds: (string | null)[] = []) {
  const personIds = rows.flatMap((row) => [row.creatorId, row.assigneeUserId, reasonOf(row)?.byId ?? null]);
  const groupIds = rows.flatMap((row) => row.assigneeGroupId ?? []);
  const [people, groups] = await Promise.all([
    loadPersonRefs(scope, [...personIds, ...otherIds]),
    loadGroups(scope, groupIds, viewerId),
  ]);
  const tokenNames = new Map(rows.map((row) => [row.creatorId, row.creatorName]));
  const person: PersonLookup = (id) =>
    people(id) ?? { id, name: tokenNames.get(id), photoUrl: null, isExternal: false };
  return {
    person,
    group: (id: string | null) => groups.get(id ?? '')?.name ?? null,
    roleIn: (id: string | null) => groups.get(id ?? '')?.role,
  };
}

/** All that is needed to show these tasks to, or about, these people. */
export async function loadDetails(scope: Scope, rows: TaskRow[], userIds: string[], viewerId?: string) {
  const idsOf = (wanted: (row: TaskRow) => unknown) => rows.filter(wanted).map(({ id }) => id);
  const checkedIds = rows.flatMap((row) => (row.review === 'waiting' && soleAssigneeOf(row)) || []);
  const [parts, answers, snoozes, zones, oversight] = await Promise.all([
    loadParts(
      scope,
      idsOf((row) => row.hasPeople || row.review === 'waiting'),
      [...new Set([...userIds, ...checkedIds])],
    ),
    loadAnswers(scope, rows, [SHARED, ...userIds]),
    forPairs(
      idsOf((row) => row.hasSnoozes),
      userIds,
      ({ taskIds, userIds }) =>
        scope.db
          .selectFrom('taskSnoozes')
          .selectAll()
          .where('taskId', 'in', taskIds)
          .where('userId', 'in', userIds)
          .execute(),
    ),
    loadTimeZones(scope, rows.some(remindsByMorning) ? userIds : []),
    loadOversight(scope, rows, viewerId ? [viewerId] : userIds),
  ]);
  const named = [...answers.answererIds, ...parts.map((part) => reasonOf(part)?.byId ?? null)];
  const partByKey = new Map(parts.map((part) => [part.taskId + part.assigneeId, part]));
  const snoozeByKey = new Map(snoozes.map(({ taskId, userId, until }) => [taskId + userId, until]));
  return {
    ...(await loadNames(scope, rows, viewerId, named)),
    answers,
    oversight,
    part: (row: TaskRow, assigneeId: string | null) => partByKey.get(row.id + assigneeId),
    remindAt: (row: TaskRow, userId: string) =>
      snoozeByKey.get(row.id + userId) ?? (row.dueDate ? reminderTime(row, zones.get(userId)) : row.remindAt),
  };
}

type Details = Awaited<ReturnType<typeof loadDetails>>;

export function presentReason(work: Pick<WorkColumns, 'reason'>, person: PersonLookup): Work['reason'] {
  const reason = reasonOf(work);
  return reason && { text: reason.text, by: person(reason.byId), at: isoTime(reason.at) };
}

/** Without `person`, it does not say who answered. */
export function presentStep(step: StoredStep, answer: TaskAnswerRow | undefined, person?: PersonLookup): ChecklistItem {
  if (!answer) return unanswered(step);
  const value = JSON.parse(answer.value);
  return {
    ...unanswered(step),
    ...(step.kind === 'photo' ? { attachments: value } : step.kind !== 'tick' && { value }),
    done: true,
    outOfRange: answer.outOfRange === 1,
    answeredBy: answer.answeredBy && person ? person(answer.answeredBy) : null,
    answeredAt: optionalIsoTime(answer.answeredAt),
    answeredText: answer.stepText === step.text ? null : answer.stepText,
  };
}

/** A part's state as the lists count it. For a part that counts nowhere, this differs from its recorded status. */
const presentPart = (part: TaskPartRow, reason: Work['reason']): Task['part'] => ({
  userId: part.assigneeId,
  status: part.listState === 'cancelled' ? 'cancelled' : part.status,
  completedAt: optionalIsoTime(part.completedAt),
  cause: part.listState === 'cancelled' ? null : part.cause,
  review: part.review,
  reason,
});

const progressOf = (row: TaskRow) =>
  row.groupMode === 'everyone' ? { done: row.partsDone, total: row.partsTotal } : null;

export const presentProgress = (row: TaskRow) => ({ id: row.id, version: row.version, progress: progressOf(row) });

/** The viewer's part is shown while it is on their own lists, and a named person's while it is on any. */
function partToShow(row: TaskRow, viewer: Viewer, details: Details, personId?: string): TaskPartRow | undefined {
  const part = details.part(row, personId ?? viewer.userId);
  if (!part || part.listState === 'deleted' || part.assigneeId === soleAssigneeOf(row)) return undefined;
  const isOnOwnLists = part.audienceId === (viewer.role ? row.assigneeGroupId : viewer.userId);
  return personId || isOnOwnLists ? part : undefined;
}

/** The published content, without the site's work on it. */
const asPublished = (row: TaskRow): TaskRow => ({
  ...row,
  ...NOT_STARTED,
  commentCount: 0,
  attachments: JSON.stringify(attachmentsOn(row).filter((file) => file.addedBy === row.publicationId)),
});

/** A task as one viewer sees it, with their own part or that of `personId`. */
export function presentFor(stored: TaskRow, viewer: Viewer, details: Details, personId?: string): Task {
  const { person, answers } = details;
  const isForManager = seesOnlyReports(stored, viewer);
  const row = isForManager ? asPublished(stored) : stored;
  const part = partToShow(row, viewer, details, personId);
  const isForEveryone = row.groupMode === 'everyone';
  const shownId = personId ?? viewer.userId;
  const isAboutAnother = shownId !== viewer.userId && (isForEveryone || part !== undefined);
  const seesWork = maySeeWorkOf(row, viewer, shownId);
  // A former assignee's answers stay with their part.
  const showsAnswersOfPart = isForEveryone || (personId !== undefined && part !== undefined);
  const hidesAnswers = showsAnswersOfPart && !seesWork;
  const ownerId = showsAnswersOfPart ? shownId : SHARED;

  const checked = part?.review === 'waiting' ? part : details.part(row, soleAssigneeOf(row));
  const isChecker =
    checked?.review === 'waiting' && isCheckerOf(row, viewer, checked) && !isOwnWork(checked, viewer.userId);
  const can = taskAbilities(row, { ...viewer, isChecker });
  const isMine = isAssignee(row, viewer);
  const ownPart = isForEveryone ? partToShow(row, viewer, details) : undefined;
  const isPending = isMine && (ownPart ?? row).listState === 'unfinished';
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    creatorId: row.creatorId,
    creator: person(row.creatorId),
    assigneeUserId: row.assigneeUserId,
    assignee: row.assigneeUserId ? person(row.assigneeUserId) : null,
    assigneeGroupId: row.assigneeGroupId,
    groupName: details.group(row.assigneeGroupId),
    groupMode: row.groupMode,
    dueAt: row.dueAt === NO_DUE ? null : isoTime(row.dueAt),
    dueDate: row.dueDate,
    timeZone: row.timeZone,
    priority: row.priority,
    status: row.status,
    completedAt: optionalIsoTime(row.completedAt),
    cause: row.cause,
    review: row.review,
    reason: presentReason(row, person),
    progress: isForManager ? null : progressOf(row),
    myStatus: ownPart ? (ownPart.excusedAt === null ? ownPart.status : 'cancelled') : null,
    part: part ? presentPart(part, seesWork ? presentReason(part, person) : null) : null,
    hasPeople: row.hasPeople === 1 && maySeePeople(row, viewer),
    isMine,
    checklist: stepsOf(row).map((step) =>
      presentStep(step, hidesAnswers ? undefined : answers.to(row, ownerId, step), person),
    ),
    attachments: attachmentsOn(row),
    repeat: repeatOf(row),
    seriesId: row.seriesId,
    opensAt: optionalIsoTime(opensAtOf(row)),
    checkedBy: row.checkedBy,
    publicationId: row.publicationId,
    reminderMinutes: row.reminderMinutes,
    remindAt: isPending ? optionalIsoTime(details.remindAt(row, viewer.userId)) : null,
    source: row.source ? JSON.parse(row.source) : null,
    commentCount: row.commentCount,
    version: row.version,
    createdAt: isoTime(row.createdAt),
    updatedAt: isoTime(row.updatedAt),
    can: isAboutAnother ? { ...can, changeStatus: false, close: false, claim: false } : can,
  };
}

/** Each task with the part of the person beside it, if any. Those that the viewer may not see are left out. */
export async function presentParts(scope: Scope, onlooker: Onlooker, shown: { row: TaskRow; personId?: string }[]) {
  const viewerId = onlooker.id;
  const userIds = [...new Set([viewerId, ...shown.flatMap(({ personId }) => personId ?? [])])];
  const details = await loadDetails(scope, [...new Set(shown.map(({ row }) => row))], userIds, viewerId);
  return shown.flatMap(({ row, personId }) => {
    const viewer = viewerOf(
      viewerId,
      details.roleIn(row.assigneeGroupId),
      details.part(row, viewerId),
      details.oversight(row, onlooker),
    );
    return maySee(row, viewer) ? presentFor(row, viewer, details, personId) : [];
  });
}

export const presentTasks = (scope: Scope, onlooker: Onlooker, rows: TaskRow[], personId?: string): Promise<Task[]> =>
  presentParts(
    scope,
    onlooker,
    rows.map((row) => ({ row, personId })),
  );

export async function presentTask(scope: Scope, onlooker: Onlooker, row: TaskRow, personId?: string): Promise<Task> {
  const [task] = await presentTasks(scope, onlooker, [row], personId);
  if (!task) throw notFound('task');
  return task;
}
