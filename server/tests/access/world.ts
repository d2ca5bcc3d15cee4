import {
  chatCommands,
  chatRoutes,
  fileRoutes,
  formRoutes,
  hubRoutes,
  postRoutes,
  submissionRoutes,
} from '@muster/contract';
import {
  accountAdminRoutes,
  announcementRoutes,
  authRoutes,
  callCommands,
  DAY,
  securityRoutes,
  taskRoutes,
  taskTemplateRoutes,
} from '@muster/contract';
import { createGroup } from '../support/groups';

/** One of each kind of private record. `owner` made them, and `members` can see those that belong to the group. */
export async function privateRecords({ owner, colleague, members = [], now }) {
  const upload = () => owner.call(fileRoutes.upload, { file: { name: 'private.txt', content: 'private' } });
  const group = await createGroup(owner, [colleague, ...members], 'Private');
  const inGroup = { params: group };
  const live = await owner.connect();
  const [sent, attached] = [await upload(), await upload()];
  const mentions = members.map(({ id }) => id);
  const message = await live.send(chatCommands.send, {
    conversationId: group.id,
    clientId: 'private',
    body: 'Private',
    fileIds: [sent.fileId],
    mentions,
  });
  const teamTask = { title: 'Private', assigneeGroupId: group.id, dueDate: '2099-01-01' };
  const form = {
    title: 'Private',
    fields: [{ key: 'why', label: 'Why', type: 'text' }],
    steps: [colleague.id],
    sharedWith: [colleague.id],
  };
  const template = await owner.call(formRoutes.create, { body: form });
  const submit = (draft) =>
    owner.call(submissionRoutes.save, { body: { templateId: template.id, answers: { why: 'Private' }, draft } });
  const hub = await owner.call(hubRoutes.create, { body: { name: 'Open to all', description: '' } });
  const contractor = {
    name: 'Con Tractor',
    email: 'con@example.test',
    isExternal: true,
    company: 'Acme',
    sponsorId: owner.id,
  };
  const task = await owner.call(taskRoutes.create, {
    body: { ...teamTask, checklist: [{ text: 'Step' }], fileIds: [attached.fileId] },
  });
  return {
    live,
    owner,
    colleague,
    group,
    message,
    form,
    template,
    hub,
    task,
    sent,
    attached,
    loose: await upload(),
    nextMonth: new Date(now + 30 * DAY).toISOString(),
    topic: await owner.call(chatRoutes.createTopic, { ...inGroup, body: { name: 'Budget' } }),
    everyoneTask: await owner.call(taskRoutes.create, { body: { ...teamTask, groupMode: 'everyone' } }),
    taskTemplate: await owner.call(taskTemplateRoutes.create, { body: { title: 'Private', groupId: group.id } }),
    submission: await submit(false),
    draft: await submit(true),
    post: await owner.call(postRoutes.create, {
      params: hub,
      body: { type: 'survey', body: 'Tea?', options: ['Yes', 'No'] },
    }),
    announcement: await owner.call(announcementRoutes.create, {
      body: {
        title: 'Private',
        body: 'Private',
        audience: [(await owner.call(authRoutes.me)).department],
        priority: 'normal',
      },
    }),
    sponsored: (
      await owner.call(accountAdminRoutes.create, {
        body: { ...contractor, expiresAt: new Date(now + 3 * DAY).toISOString() },
      })
    ).user,
    session: (await owner.call(securityRoutes.devices)).items[0],
    call: await live.send(callCommands.start, { conversationId: group.id, kind: 'voice' }),
  };
}
