import { MAX_IMPORTED_TASKS, messagesByField, taskFieldsSchema } from '@muster/contract';
import type { DateOrder, RouteRequest, TaskFields, TaskImport, TaskPriority, trackingRoutes } from '@muster/contract';
import { NIL, v5 as derivedId } from 'uuid';
import { addressIn, wordOf } from '../../directory';
import { ApiError, batchesOf, dateOrderOf, inBatches, inTurns, newId, readDate, readSheet } from '../../platform';
import type { Context, SheetRow, UserActor } from '../../platform';
import { createTask } from '../actions/editing';
import { withDigest } from '../notices/digest';

const SAMPLE_SIZE = 10;
const TASKS_PER_COMMIT = 25;
/** Longer text in a date or a priority is certainly a mistake, and is not worth parsing or repeating. */
const MAX_VALUE_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 400;

const COLUMNS = {
  title: ['title', 'tasktitle', 'taskname', 'task', 'subject', 'summary', 'name'],
  assignee: ['assigneeemail', 'assigneesemail', 'email', 'emailaddress', 'assignee', 'assignedto', 'owner'],
  due: ['duedate', 'due', 'dueon', 'dueby', 'dueat', 'deadline', 'date'],
  priority: ['priority', 'importance'],
  checklist: ['checklist', 'checklistitems', 'steps', 'subtasks'],
  description: ['description', 'notes', 'details'],
};
type Cells = SheetRow<keyof typeof COLUMNS>['cells'];

const PRIORITIES = new Map<string, TaskPriority>([
  ...['', 'normal', 'medium'].map((word) => [word, 'normal'] as const),
  ...['high', 'urgent', 'important'].map((word) => [word, 'high'] as const),
  ['low', 'low'],
]);

/** Undoes the apostrophe with which an export keeps a cell from running as a formula. */
const unescaped = (text = '') => text.replace(/^'(?=[=+\-@])/, '');
const brief = (text = '') => text.slice(0, MAX_VALUE_LENGTH);
function readDue(text: string, order: DateOrder, timeZone: string) {
  const date = readDate(text, order, timeZone);
  return date && ('day' in date ? { dueDate: date.day } : { dueAt: date.instant });
}

const emailIn = (text = '') => addressIn(text.slice(0, MAX_ADDRESS_LENGTH)).toLowerCase();

function stepsIn(text: string) {
  return text
    .split(text.includes('\n') ? '\n' : /[;|]/)
    .map((step) => ({ text: step.trim() }))
    .filter((step) => step.text);
}

/** A row's task, or what is wrong with it. */
function readRow(
  cells: Cells,
  assigneeUserId: string | undefined,
  order: DateOrder,
  timeZone: string,
): TaskFields | string {
  if (!assigneeUserId) return `Nobody active has the e-mail address “${brief(cells.assignee)}”.`;
  const due = cells.due ? readDue(brief(cells.due), order, timeZone) : {};
  if (!due) return `“${brief(cells.due)}” is not a date. Write it like 2030-01-31 or 31 Jan 2030 17:00.`;
  const priority = PRIORITIES.get(wordOf(brief(cells.priority)));
  if (!priority) return `“${brief(cells.priority)}” is not a priority. Use low, normal or high.`;
  const { data, error } = taskFieldsSchema.safeParse({
    title: unescaped(cells.title).replace(/\s+/g, ' '),
    description: unescaped(cells.description),
    checklist: stepsIn(unescaped(cells.checklist)),
    assigneeUserId,
    priority,
    timeZone,
    ...due,
  });
  if (data) return data;
  const [path, message] = Object.entries(messagesByField(error)).at(-1)!;
  return `${{ title: 'Title', description: 'Description', checklist: 'Checklist' }[path.split('.')[0]!] ?? 'Due date'}: ${message}.`;
}

export async function importTasks(
  ctx: Context,
  actor: UserActor,
  bytes: Buffer,
  { id = newId(), dryRun, dateOrder, timeZone, columns }: RouteRequest<typeof trackingRoutes.importTasks>['query'],
): Promise<TaskImport> {
  const { layout, rows, problems } = await readSheet(bytes, {
    columns: COLUMNS,
    key: { field: 'title', label: 'title' },
    chosen: columns,
    maxRows: MAX_IMPORTED_TASKS,
  });
  const order =
    dateOrder ??
    dateOrderOf(
      rows.map(({ line, cells }) => ({ line, text: brief(cells.due) })),
      layout,
    );
  const emails = new Set(rows.map(({ cells }) => emailIn(cells.assignee)).filter((email) => !email.includes('\0')));
  const people = await inBatches([...emails], (batch) =>
    ctx.db
      .selectFrom('users')
      .select(['id', 'name', 'email'])
      .where('email', 'in', batch)
      .where('status', '=', 'active')
      .execute(),
  );
  const assignees = new Map([...people, { ...actor, email: '' }].map((person) => [person.email, person]));

  const tasks: { line: number; assignee: string; fields: TaskFields }[] = [];
  for await (const batch of inTurns(rows, 100)) {
    for (const { line, cells } of batch) {
      const assignee = assignees.get(emailIn(cells.assignee));
      const fields = readRow(cells, assignee?.id, order, timeZone);
      if (typeof fields === 'string') problems.push({ line, message: fields });
      else tasks.push({ line, assignee: assignee!.name, fields });
    }
  }

  let created = tasks.length;
  async function create(write: Context['write'], { line, fields }: (typeof tasks)[number]) {
    try {
      await write((tx) => createTask(tx, actor, { ...fields, id: derivedId(`${actor.id} ${id} ${line}`, NIL) }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      created--;
      problems.push({ line, message: error.message });
    }
  }
  await withDigest(ctx, async (write) => {
    for (const batch of batchesOf(dryRun ? [] : tasks, TASKS_PER_COMMIT))
      await Promise.all(batch.map((task) => create(write, task)));
  });

  return {
    created,
    layout,
    problems: problems.sort((a, b) => a.line - b.line),
    sample: tasks
      .slice(0, SAMPLE_SIZE)
      .map(({ fields: { title, dueDate = null, dueAt = null, priority, checklist }, ...row }) => ({
        ...row,
        title,
        dueDate,
        dueAt,
        priority: priority!,
        steps: checklist!.length,
      })),
  };
}
