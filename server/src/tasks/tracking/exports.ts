import { isOverdue, workIn } from '@muster/contract';
import type {
  CancelCause,
  ChecklistItem,
  PartFilter,
  Review,
  StepDefinition,
  Task,
  TaskPart,
  ZonedView,
} from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { DateTime } from 'luxon';
import { appLink, csvDownload, eachItem, inBatches, type Scope } from '../../platform';
import { maySeeWorkOf, type AccessedTask } from '../access';
import { presentStep } from '../presenters';
import type { Onlooker } from '../publications/oversight';
import { loadAnswers } from '../queries/answers';
import { partsOf } from '../queries/parts';
import { reasonOf, stepsOf } from '../rows';
import { SHARED } from '../tables';
import { listTasks, pageOfRows } from './lists';
import { pageOfParts } from './people';

/** Rows are sorted anew for each page, so the pages are large. */
const TASKS_PER_READ = 500;
const PARTS_PER_READ = 1000;
const MAX_STEP_COLUMNS = 200;

type Cell = string | number | null | undefined;
type Columns<Row> = [heading: string, cell: (row: Row) => Cell][];

const STATES: Record<TaskPart['state'], string> = {
  open: 'Open',
  inProgress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
  excused: 'Excused',
};
export const CAUSE_LABELS: Record<CancelCause, string> = { couldNot: "Couldn't do it", missed: 'Missed' };
export const REVIEW_LABELS: Record<Review, string> = {
  waiting: 'Waiting',
  accepted: 'Accepted',
  sentBack: 'Sent back',
};

/** The one spelling that Excel reads as a date and time in every locale. */
export const localTime = (time: string | number | null, zone: string) =>
  time === null ? '' : DateTime.fromJSDate(new Date(time), { zone }).toFormat('yyyy-MM-dd HH:mm');
const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');

/** The heading of each step's column. Steps of one task that read alike are numbered. */
export function stepHeadings(steps: StepDefinition[]): string[] {
  const names = steps.map(({ text, unit }) => `Step: ${text}${unit ? ` (${unit})` : ''}`);
  return names.map((name, at) => {
    const twins = names.slice(0, at).filter((earlier) => earlier === name).length;
    return twins > 0 ? `${name} [${twins + 1}]` : name;
  });
}

/** A reading stays a number, and a photo is its address. */
export function answerCell(
  { config }: Scope,
  step: Pick<ChecklistItem, 'kind' | 'done' | 'value' | 'attachments'>,
): Cell {
  if (step.kind === 'tick') return yesOrNo(step.done);
  return step.kind === 'photo' ? step.attachments.map(({ url }) => config.publicUrl + url).join('\n') : step.value;
}

const outOfRangeCell = (steps: ChecklistItem[]) =>
  steps.flatMap((step) => (step.outOfRange ? step.text : [])).join('\n');

function download<Row>(reply: FastifyReply, name: string, columns: Columns<Row>, rows: AsyncIterable<Row>) {
  async function* cells() {
    for await (const row of rows) yield columns.map(([, cell]) => cell(row));
  }
  return csvDownload(
    reply,
    name,
    columns.map(([heading]) => heading),
    cells(),
  );
}

async function stepHeadingsIn(scope: Scope, viewerId: string, view: ZonedView): Promise<string[]> {
  const headings = new Set<string>();
  for await (const task of eachItem((cursor) =>
    pageOfRows(scope, viewerId, { ...view, cursor, limit: TASKS_PER_READ }),
  )) {
    for (const heading of stepHeadings(stepsOf(task))) headings.add(heading);
    if (headings.size >= MAX_STEP_COLUMNS) break;
  }
  return [...headings].slice(0, MAX_STEP_COLUMNS);
}

/** Whether a listed task carries the answers of the very work that its row shows, and the viewer may see them. */
function hasAnswersOfRow(view: ZonedView, task: Task, viewerId: string): boolean {
  const isForEveryone = task.groupMode === 'everyone';
  if (workIn(view, task) === task) return !isForEveryone;
  // On a former assignee's own list, the task has the answers of whoever does it now.
  if (view.filter === 'assigned') return isForEveryone;
  return task.can.manage || task.part!.userId === viewerId;
}

export async function exportView(scope: Scope, reply: FastifyReply, viewer: Onlooker, view: ZonedView) {
  async function pageOfTasks(cursor?: string) {
    const { items, next } = await listTasks(scope, viewer, { ...view, cursor, limit: TASKS_PER_READ });
    const people = await inBatches(
      items.flatMap((task) => task.assigneeUserId ?? []),
      (ids) => scope.db.selectFrom('users').select(['id', 'email']).where('id', 'in', ids).execute(),
    );
    const emails = new Map<string | null, string | null>(people.map(({ id, email }) => [id, email]));
    const rows = items.map((task) => {
      const steps = hasAnswersOfRow(view, task, viewer.id) ? task.checklist : [];
      const answers = new Map(stepHeadings(steps).map((heading, at) => [heading, answerCell(scope, steps[at]!)]));
      return { ...task, ...workIn(view, task), email: emails.get(task.assigneeUserId), steps, answers };
    });
    return { items: rows, next };
  }

  type Row = Awaited<ReturnType<typeof pageOfTasks>>['items'][number];
  const headings = await stepHeadingsIn(scope, viewer.id, view);
  const columns: Columns<Row> = [
    ['Title', (task) => task.title],
    ['Status', (task) => STATES[task.status]],
    ['Priority', (task) => task.priority],
    ['Due', (task) => task.dueDate ?? localTime(task.dueAt, view.timeZone)],
    ['Overdue', (task) => yesOrNo(isOverdue(task, scope.now()))],
    ['Assignee', (task) => task.assignee?.name],
    ['Assignee e-mail', (task) => task.email],
    ['Group', (task) => task.groupName],
    ['Progress', ({ progress }) => progress && `${progress.done} of ${progress.total}`],
    ['Created by', (task) => task.creator.name],
    ['Created', (task) => localTime(task.createdAt, view.timeZone)],
    ['Finished', (task) => localTime(task.completedAt, view.timeZone)],
    ['Checklist', (task) => task.checklist.map(({ text }) => text).join('\n')],
    ['Description', (task) => task.description],
    ['Link', (task) => appLink(scope, `/tasks/${task.id}`)],
    ['Not done', ({ cause }) => cause && CAUSE_LABELS[cause]],
    ['Check', ({ review }) => review && REVIEW_LABELS[review]],
    ['Reason', ({ reason }) => reason?.text],
    ['Out of range', ({ steps }) => outOfRangeCell(steps)],
    ...headings.map((heading): Columns<Row>[number] => [heading, ({ answers }) => answers.get(heading)]),
  ];
  return download(reply, 'tasks.csv', columns, eachItem(pageOfTasks));
}

/** Reasons and answers are only in a manager's copy, and each has a column only if the task has any. */
export async function exportParts(
  scope: Scope,
  reply: FastifyReply,
  task: AccessedTask,
  { timeZone, ...filter }: PartFilter & { timeZone: string },
) {
  const isManager = maySeeWorkOf(task, task.viewer, SHARED);
  const steps = isManager ? stepsOf(task) : [];
  const limit = Math.ceil(PARTS_PER_READ / Math.max(1, steps.length / 10));
  async function pageOfPeople(cursor?: string) {
    const { items, next } = await pageOfParts(scope, task, { ...filter, cursor, limit });
    const answers = await loadAnswers(scope, isManager ? [task] : [], [SHARED, ...items.map(({ id }) => id)]);
    const rows = items.map((part) => {
      const ownerId = part.id === task.assigneeUserId && !part.earlierWork ? SHARED : part.id;
      return { ...part, steps: steps.map((step) => presentStep(step, answers.to(task, ownerId, step))) };
    });
    return { items: rows, next };
  }

  type Row = Awaited<ReturnType<typeof pageOfPeople>>['items'][number];
  const hasReasons =
    isManager &&
    (await partsOf(scope, task.id).select('taskId').where('reason', 'is not', null).limit(1).executeTakeFirst());
  const doneAt = (part: Row) => (part.state === 'done' ? part.completedAt : null);
  const columns: Columns<Row> = [
    ['Task', () => task.title],
    ['Name', (part) => part.name],
    ['E-mail', (part) => part.email],
    ['Department', (part) => part.department],
    ['State', ({ state, cause }) => (state === 'cancelled' && cause ? CAUSE_LABELS[cause] : STATES[state])],
    ['Finished', (part) => localTime(doneAt(part), timeZone)],
    ['On time', (part) => (doneAt(part) === null ? '' : yesOrNo(doneAt(part)! <= task.dueAt))],
  ];
  if (task.checkedBy) columns.push(['Check', ({ review }) => review && REVIEW_LABELS[review]]);
  if (hasReasons) columns.push(['Reason', (part) => reasonOf(part)?.text]);
  if (steps.some(({ kind }) => kind === 'number')) columns.push(['Out of range', (part) => outOfRangeCell(part.steps)]);
  stepHeadings(steps).forEach((heading, at) => columns.push([heading, (part) => answerCell(scope, part.steps[at]!)]));
  return download(reply, 'who-has-done-it.csv', columns, eachItem(pageOfPeople));
}
