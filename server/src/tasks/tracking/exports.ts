import { isUnfinished, viewerStatus } from '@muster/contract';
import type { PartFilter, Task, TaskPart, ZonedView } from '@muster/contract';
import type { FastifyReply } from 'fastify';
import { DateTime } from 'luxon';
import { appLink, csvDownload, eachItem, inBatches, type Scope } from '../../platform';
import type { TaskRow } from '../tables';
import { listTasks } from './lists';
import { pageOfParts } from './people';

/** Rows are sorted anew for each page, so the pages are large. */
const TASKS_PER_READ = 500;
const PARTS_PER_READ = 2500;

const STATES: Record<TaskPart['state'], string> = {
  open: 'Open',
  inProgress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
  excused: 'Excused',
};

/** The one spelling that Excel reads as a date and time in every locale. */
const localTime = (time: string | number | null, zone: string) =>
  time === null ? '' : DateTime.fromJSDate(new Date(time), { zone }).toFormat('yyyy-MM-dd HH:mm');
const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');

export function exportView(scope: Scope, reply: FastifyReply, viewerId: string, view: ZonedView) {
  const statusOf = (task: Task) => (view.filter === 'assigned' ? viewerStatus(task) : task.status);
  const columns: Record<string, (task: Task, email?: string) => string | null | undefined> = {
    Title: (task) => task.title,
    Status: (task) => STATES[statusOf(task)],
    Priority: (task) => task.priority,
    Due: (task) => task.dueDate ?? localTime(task.dueAt, view.timeZone),
    Overdue: (task) => yesOrNo(isUnfinished(statusOf(task)) && !!task.dueAt && Date.parse(task.dueAt) < scope.now()),
    Assignee: (task) => task.assignee?.name,
    'Assignee e-mail': (_, email) => email,
    Group: (task) => task.groupName,
    Progress: ({ progress }) => progress && `${progress.done} of ${progress.total}`,
    'Created by': (task) => task.creator.name,
    Created: (task) => localTime(task.createdAt, view.timeZone),
    Finished: (task) => localTime(task.completedAt, view.timeZone),
    Checklist: (task) => task.checklist.map(({ text }) => text).join('\n'),
    Description: (task) => task.description,
    Link: (task) => appLink(scope, `/tasks/${task.id}`),
  };

  async function pageWithEmails(cursor?: string) {
    const { items, next } = await listTasks(scope, viewerId, { ...view, cursor, limit: TASKS_PER_READ });
    const people = await inBatches(
      items.flatMap((task) => task.assigneeUserId ?? []),
      (ids) => scope.db.selectFrom('users').select(['id', 'email']).where('id', 'in', ids).execute(),
    );
    const emails = new Map<string | null, string>(people.map(({ id, email }) => [id, email ?? '']));
    return {
      items: items.map((task) => Object.values(columns).map((cell) => cell(task, emails.get(task.assigneeUserId)))),
      next,
    };
  }
  return csvDownload(reply, 'tasks.csv', Object.keys(columns), eachItem(pageWithEmails));
}

export function exportParts(
  scope: Scope,
  reply: FastifyReply,
  task: TaskRow,
  { timeZone, ...filter }: PartFilter & { timeZone: string },
) {
  async function* rows() {
    for await (const part of eachItem((cursor) =>
      pageOfParts(scope, task, { ...filter, cursor, limit: PARTS_PER_READ }),
    )) {
      const doneAt = part.state === 'done' ? part.completedAt : null;
      const onTime = doneAt === null ? '' : yesOrNo(doneAt <= task.dueAt);
      yield [
        task.title,
        part.name,
        part.email,
        part.department,
        STATES[part.state],
        localTime(doneAt, timeZone),
        onTime,
      ];
    }
  }
  return csvDownload(
    reply,
    'who-has-done-it.csv',
    ['Task', 'Name', 'E-mail', 'Department', 'State', 'Finished', 'On time'],
    rows(),
  );
}
