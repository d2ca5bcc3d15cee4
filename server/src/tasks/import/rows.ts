import {
  messagesByField,
  taskFieldsSchema,
  type DateOrder,
  type TaskFields,
  type TaskPriority,
} from '@muster/contract';
import { wordOf } from '../../directory';
import { readDate, type SheetRow } from '../../platform';
import type { Lookup } from './assignees';

/** Longer text in a date, a priority or a status is certainly a mistake, and is not worth parsing or repeating. */
const MAX_VALUE_LENGTH = 80;

export const COLUMNS = {
  title: ['title', 'tasktitle', 'taskname', 'task', 'subject', 'summary', 'name'],
  assignee: ['assigneeemail', 'assigneesemail', 'email', 'emailaddress', 'username'],
  assigneeName: ['assignee', 'assignees', 'assignedto', 'owner', 'who', 'responsible', 'person'],
  group: ['group', 'team'],
  due: ['duedate', 'due', 'dueon', 'dueby', 'dueat', 'deadline', 'when', 'bywhen', 'date'],
  priority: ['priority', 'importance'],
  checklist: ['checklist', 'checklistitems', 'steps', 'subtasks'],
  description: ['description', 'instructions', 'notes', 'details'],
  status: ['status', 'state', 'done'],
  progress: ['progress', 'percentcomplete', 'complete'],
  finished: ['completedat', 'completeddate', 'completedon', 'datecompleted', 'completed', 'finished'],
};
type Cells = SheetRow<keyof typeof COLUMNS>['cells'];

const PRIORITIES = new Map<string, TaskPriority>([
  ...['', 'normal', 'medium'].map((word) => [word, 'normal'] as const),
  ...['high', 'urgent', 'important'].map((word) => [word, 'high'] as const),
  ['low', 'low'],
]);
const FINISHED = /^(done|completed?|finished|closed|resolved|cancell?ed|yes|y|true|x|1|100 ?%?|[✓✔☑✅].?)\.?$/iu;
/** How our own export shows a task that everyone in a group does. */
const PARTS_DONE = /^\d+ of \d+$/;

export const brief = (text = '') => text.slice(0, MAX_VALUE_LENGTH);
export const personIn = (cells: Cells) => cells.assignee || cells.assigneeName || '';

export const isFinished = ({ status, progress, finished }: Cells) =>
  [status, progress, finished].some((cell) => FINISHED.test(brief(cell).normalize('NFKC'))) ||
  [status, finished].some((cell) => /\d{5}|\d.*\D.*\d\d/.test(brief(cell)) && !cell!.includes('%'));

function stepsIn(text: string) {
  return text
    .split(text.includes('\n') ? '\n' : /[;|]/)
    .map((step) => ({ text: step.trim() }))
    .filter((step) => step.text);
}

interface Reading {
  importer: { id: string; name: string };
  findPerson: Lookup;
  findGroup: Lookup;
  dateOrder: DateOrder;
  timeZone: string;
}

function readAssignee(cells: Cells, { importer, findPerson, findGroup }: Reading) {
  const [person, group] = [personIn(cells) && findPerson(personIn(cells)), cells.group && findGroup(cells.group)];
  const problem = [person, group].find((found) => found && typeof found === 'string');
  if (problem) return problem as string;
  const assignee = typeof person === 'object' ? person : undefined;
  if (typeof group !== 'object')
    return { name: (assignee ?? importer).name, assigneeUserId: (assignee ?? importer).id };
  return {
    name: assignee ? `${assignee.name}, in ${group.name}` : group.name,
    assigneeUserId: assignee?.id,
    assigneeGroupId: group.id,
    groupMode: !assignee && PARTS_DONE.test(cells.progress ?? '') ? 'everyone' : 'anyone',
  };
}

/** A row's task and the name of whom it is for, or what is wrong with it. */
export function readRow(cells: Cells, reading: Reading): { assignee: string; fields: TaskFields } | string {
  const { dateOrder, timeZone } = reading;
  const assigned = readAssignee(cells, reading);
  if (typeof assigned === 'string') return assigned;
  const due = cells.due ? readDate(brief(cells.due), dateOrder, timeZone) : null;
  if (due === undefined) return `“${brief(cells.due)}” is not a date. Write it like 2030-01-31 or 31 Jan 2030 17:00.`;
  const priority = PRIORITIES.get(wordOf(brief(cells.priority)));
  if (!priority) return `“${brief(cells.priority)}” is not a priority. Use low, normal or high.`;
  const { name, ...assigneeFields } = assigned;
  const { data, error } = taskFieldsSchema.safeParse({
    title: cells.title?.replace(/\s+/g, ' '),
    description: cells.description ?? '',
    checklist: stepsIn(cells.checklist ?? ''),
    priority,
    timeZone,
    ...assigneeFields,
    ...(due && ('day' in due ? { dueDate: due.day } : { dueAt: due.instant })),
  });
  if (data) return { assignee: name, fields: data };
  const [path, message] = Object.entries(messagesByField(error)).at(-1)!;
  return `${{ title: 'Title', description: 'Instructions', checklist: 'Checklist' }[path.split('.')[0]!] ?? 'Due date'}: ${message}.`;
}
