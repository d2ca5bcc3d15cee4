import { taskRoutes, taskTemplateRoutes } from '@muster/contract';
import { on } from '../world';

export const PUBLIC = 'GET /task-feeds/:token/tasks.ics';

export const OPEN = `
  GET /tasks, GET /tasks/counts, GET /tasks/month, GET /tasks/export.csv, POST /tasks/changes, POST /tasks/imports
  GET /tasks/to-check, GET /tasks/to-check/count, PUT /me/task-time-zone
  GET /task-reminders, GET /task-templates, GET /me/task-preferences, PUT /me/task-summary, PUT /me/task-feed, DELETE /me/task-feed
`;

export async function privateCalls({ owner, colleague, group, upload, nextMonth }) {
  const create = (fields) =>
    owner.call(taskRoutes.create, { body: { title: 'Private', dueDate: '2099-01-01', ...fields } });
  const [attached, loose] = [await upload(), await upload()];
  const task = await create({ assigneeGroupId: group.id, checklist: [{ text: 'Step' }], fileIds: [attached.fileId] });
  const everyoneTask = await create({ assigneeGroupId: group.id, groupMode: 'everyone' });
  const given = await create({ assigneeUserId: colleague.id });
  const checked = await create({ assigneeUserId: colleague.id, checkedBy: 'creator' });
  await colleague.call(taskRoutes.setStatus, { params: checked, body: { status: 'done' } });
  const template = await owner.call(taskTemplateRoutes.create, { body: { title: 'Private', groupId: group.id } });
  // The group is a filter on the tasks that the caller may see, of which an outsider has none.
  const filtered = { query: { groupId: group.id }, outsiderGets: 200 };
  return {
    'POST /tasks': { body: { title: 'Intruding', assigneeGroupId: group.id } },
    'GET /tasks/tracking': filtered,
    'GET /tasks/tracking/people': filtered,
    'GET /tasks/tracking/export.csv': filtered,
    'GET /tasks/:id': on(task),
    'PATCH /tasks/:id': on(task, { title: 'Changed', baseVersion: task.version }),
    'POST /tasks/:id/claim': on(task),
    'POST /tasks/:id/snooze': on(task, { until: nextMonth }),
    'PATCH /tasks/:id/checklist/:itemId': on(task, { done: true }, { itemId: task.checklist[0].id }),
    'POST /tasks/:id/hand-back': { ...on(given, { reason: 'Busy' }), by: colleague },
    'POST /tasks/:id/release': on(task),
    'POST /tasks/:id/attachments': on(task, { fileIds: [loose.fileId] }),
    'DELETE /tasks/:id/attachments/:fileId': on(task, undefined, { fileId: attached.fileId }),
    'GET /tasks/:id/timeline': on(task),
    'GET /tasks/:id/comments': on(task),
    'POST /tasks/:id/comments': on(task, { body: 'Intruding' }),
    'POST /tasks/:id/status': on(task, { status: 'done' }),
    'DELETE /tasks/:id': on(task),
    'POST /tasks/:id/restore': on(task),
    'POST /tasks/:id/review': on(checked, { decision: 'accepted' }),
    'GET /tasks/:id/people/:userId': on(everyoneTask, undefined, { userId: colleague.id }),
    'GET /tasks/:id/people': on(everyoneTask),
    'GET /tasks/:id/people.csv': on(everyoneTask),
    'GET /tasks/:id/remind': on(everyoneTask),
    'POST /tasks/:id/remind': on(everyoneTask),
    'PUT /tasks/:id/excused/:userId': on(everyoneTask, { excused: true }, { userId: colleague.id }),
    'POST /task-templates': { body: { title: 'Intruding', groupId: group.id } },
    'PUT /task-templates/:id': on(template, { title: 'Changed' }),
    'DELETE /task-templates/:id': on(template),
  };
}
