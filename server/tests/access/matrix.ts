const lines = (text) => text.trim().split(/\s*[,\n]\s*/);

/** Anyone may call these, signed in or not. */
export const PUBLIC = lines(`
  GET /organisation, POST /auth/setup, POST /auth/login, POST /auth/continue, POST /auth/refresh, POST /auth/logout
  GET /auth/sso, POST /auth/sso/start, GET /auth/sso/callback, POST /auth/sso/finish
  POST /auth/forgot, POST /auth/link, POST /auth/reset, POST /auth/password-check, GET /task-feeds/:token/tasks.ics
`);

/** These need a role, although their path is not under /admin. */
export const BY_ROLE = lines(`
  POST /announcements, POST /hubs, PUT /posts/:id/pin, DELETE /posts/:id/pin
`);

/** Any signed-in person may call these: they reach only the caller's own records, or what is open to all. */
export const OPEN = lines(`
  GET /me, GET /me/security, POST /me/confirm, POST /me/password, GET /me/sessions, DELETE /me/sessions, GET /sponsored
  POST /me/second-factor/enrolment, POST /me/second-factor, DELETE /me/second-factor, POST /me/second-factor/recovery-codes
  GET /directory, GET /people/:id, GET /departments, POST /files, POST /devices
  GET /notifications, GET /notifications/unread, POST /notifications/read, GET /me/notifications, PATCH /me/notifications
  GET /conversations, POST /conversations, GET /announcements, GET /forms, POST /forms, GET /submissions
  GET /tasks, GET /tasks/counts, GET /tasks/month, GET /tasks/export.csv, POST /tasks/changes, POST /tasks/imports
  GET /task-reminders, GET /task-templates, GET /me/task-preferences, PUT /me/task-summary, PUT /me/task-feed, DELETE /me/task-feed
  GET /hubs, GET /hubs/:id, PUT /hubs/:id/follow, DELETE /hubs/:id/follow, GET /hubs/:id/posts, POST /hubs/:id/posts
  GET /posts/:id, PUT /posts/:id/vote, GET /posts/:id/replies, POST /posts/:id/replies
  sync, call:ringing
`);

/** A valid call of every other route and event, on a private record. Those that destroy a record come after its other uses. */
export function privateCalls(records) {
  const { owner, colleague, group, topic, message, task, everyoneTask, submission, template, call } = records;
  const on = ({ id }, body = undefined, more = {}) => ({ params: { id, ...more }, body });
  const member = { userId: colleague.id };
  const inCall = { callId: call.id };
  return {
    'GET /files/:fileId': { params: records.sent },
    'PUT /people/:id/photo': on(owner, { fileId: null }),
    'GET /sponsored/:id': on(records.sponsored),
    'POST /sponsored/:id/extension': on(records.sponsored, { expiresAt: records.nextMonth }),
    'GET /announcements/:id': on(records.announcement),
    'DELETE /posts/:id': on(records.post),

    'GET /calls/:id': on(call),
    'call:start': { conversationId: group.id, kind: 'voice' },
    'call:accept': inCall,
    'call:invite': { ...inCall, userIds: [colleague.id] },
    'call:connect': { ...inCall, muted: false, camera: false },
    'call:signal': { ...inCall, link: { line: call.id, flow: 'sendrecv', peerId: colleague.id } },
    'call:devices': { ...inCall, muted: true, camera: false },
    'call:alive': inCall,
    'call:decline': inCall,
    'call:leave': inCall,

    'GET /forms/:id': on(template),
    'PUT /forms/:id': on(template, records.form),
    'POST /submissions': { body: { templateId: template.id, answers: {} } },
    'GET /submissions/:id': on(submission),
    'POST /submissions/:id/decision': on(submission, { decision: 'approved' }),
    'POST /submissions/:id/withdraw': on(submission),
    'DELETE /submissions/:id': on(records.draft),

    'POST /tasks': { body: { title: 'Intruding', assigneeGroupId: group.id } },
    'GET /tasks/tracking': { query: { groupId: group.id } },
    'GET /tasks/tracking/people': { query: { groupId: group.id } },
    'GET /tasks/:id': on(task),
    'PATCH /tasks/:id': on(task, { title: 'Changed', baseVersion: task.version }),
    'POST /tasks/:id/claim': on(task),
    'POST /tasks/:id/snooze': on(task, { until: records.nextMonth }),
    'PATCH /tasks/:id/checklist/:itemId': on(task, { done: true }, { itemId: task.checklist[0].id }),
    'POST /tasks/:id/hand-back': on(task, { reason: 'Busy' }),
    'POST /tasks/:id/release': on(task),
    'POST /tasks/:id/attachments': on(task, { fileIds: [records.loose.fileId] }),
    'DELETE /tasks/:id/attachments/:fileId': on(task, undefined, { fileId: records.attached.fileId }),
    'GET /tasks/:id/timeline': on(task),
    'GET /tasks/:id/comments': on(task),
    'POST /tasks/:id/comments': on(task, { body: 'Intruding' }),
    'POST /tasks/:id/status': on(task, { status: 'done' }),
    'DELETE /tasks/:id': on(task),
    'POST /tasks/:id/restore': on(task),
    'GET /tasks/:id/people': on(everyoneTask),
    'GET /tasks/:id/people.csv': on(everyoneTask),
    'GET /tasks/:id/remind': on(everyoneTask),
    'POST /tasks/:id/remind': on(everyoneTask),
    'PUT /tasks/:id/excused/:userId': on(everyoneTask, { excused: true }, member),
    'POST /task-templates': { body: { title: 'Intruding', groupId: group.id } },
    'PUT /task-templates/:id': on(records.taskTemplate, { title: 'Changed' }),
    'DELETE /task-templates/:id': on(records.taskTemplate),

    'message:send': { conversationId: group.id, clientId: 'intruding', body: 'Intruding' },
    read: { conversationId: group.id, messageId: message.id },
    'GET /conversations/:id': on(group),
    'PATCH /conversations/:id': on(group, { muted: true }),
    'GET /conversations/:id/messages': on(group),
    'GET /messages/:id': on(message),
    'PATCH /messages/:id': on(message, { body: 'Changed' }),
    'DELETE /messages/:id': on(message),
    'GET /conversations/:id/topics': on(group),
    'POST /conversations/:id/topics': on(group, { name: 'Launch' }),
    'PATCH /conversations/:id/topics/:topicId': on(group, { archived: true }, { topicId: topic.id }),
    'GET /conversations/:id/members': on(group),
    'POST /conversations/:id/members': on(group, { userIds: [colleague.id] }),
    'PATCH /conversations/:id/members/:userId': on(group, { role: 'admin' }, member),
    'DELETE /conversations/:id/members/:userId': on(group, undefined, member),

    'DELETE /me/sessions/:id': on(records.session),
  };
}

export const nameOf = (definition) => definition.event ?? `${definition.method} ${definition.path}`;
