import { groupRoutes, MINUTE, notificationRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../server/src/directory';
import { say } from '../server/tests/chat/support';
import { create, move, tasksOf } from '../server/tests/tasks/support';
import { checkpoint, control, field, press, see, seeNo, signedInPage, snapshot, text } from './support/browser';
import { attach, depot, finishAnyway, option } from './support/tasks';

test('a repeating task for everyone is written, kept as a template, and done part by part', async () => {
  const { server, maya, ana } = await depot();
  const mayas = await signedInPage(server, maya, 'desktop', '/tasks/new');
  await field(mayas, 'Title').fill('Complete fire-safety refresher');
  await field(mayas, 'Instructions').fill('Takes about ten minutes.');
  await press(mayas, 'Assign to: Me');
  await press(mayas, 'A group', 'tab');
  await press(mayas, /^North Depot/);
  await press(mayas, 'Everyone', 'tab');
  await press(mayas, 'Time: All day');
  await press(mayas, 'Hour 19');
  await checkpoint(mayas, 'task-time');
  await press(mayas, 'Set 19:00');
  await press(mayas, 'In a week');
  await control(mayas, 'Time: 19:00').waitFor();
  await press(mayas, /^Repeat: /);
  await press(mayas, 'Wednesday');
  await checkpoint(mayas, 'task-repeat');
  await press(mayas, 'Set repeat');
  await press(mayas, /^Reminder: /);
  await press(mayas, '1 day before', 'menuitem');
  await press(mayas, 'High', 'tab');
  await press(mayas, 'Add a step');
  await field(mayas, 'Step 1').fill('Find your exit');
  await field(mayas, 'Step 1').press('Enter');
  await field(mayas, 'Step 2').fill('Watch the video');
  await press(mayas, 'Move step 2 up');
  await attach(mayas, 'plan.txt');
  await checkpoint(mayas, 'task-editor');
  await press(mayas, 'Save as a template');
  await press(mayas, 'Share with: Only me');
  await press(mayas, /^North Depot/);
  await press(mayas, 'Save template');
  await see(mayas, 'Template saved');
  await press(mayas, 'Create task');
  await see(mayas, /0 of 2 done/);
  const [task] = await tasksOf(ana);
  expect(task).toMatchObject({
    priority: 'high',
    reminderMinutes: 24 * 60,
    repeat: { every: 'week', weekdays: [3] },
    checklist: [{ text: 'Watch the video' }, { text: 'Find your exit' }],
    attachments: [{ name: 'plan.txt' }],
  });

  const anas = await signedInPage(server, ana, 'phone', `/tasks/${task.id}`);
  await press(anas, 'Watch the video', 'checkbox');
  await checkpoint(anas, 'task-everyone');
  await attach(anas, 'certificate.txt');
  await press(anas, 'Add a comment');
  await field(anas, 'Add a comment').pressSequentially('Thanks @may');
  await press(anas, /Maya Okafor/);
  await press(anas, 'Send');
  await finishAnyway(anas);
  await see(mayas, /1 of 2 done/);
  await see(mayas, /^Thanks @Maya Okafor/);
  await see(mayas, 'certificate.txt');
  expect(await control(mayas, 'Watch the video', 'checkbox').isChecked()).toBe(false);
  expect((await maya.all(notificationRoutes.list)).map(({ kind }) => kind)).toContain('mention');
  await press(mayas, 'Remove plan.txt');
  await press(mayas, 'Remove');
  await seeNo(anas, 'plan.txt');

  await press(mayas, 'Edit task');
  await field(mayas, 'Title').fill('Weekly fire-safety refresher');
  await press(mayas, 'This and future ones', 'tab');
  await press(mayas, 'Save');
  await press(mayas, 'Excuse Maya Okafor');
  await see(anas, '1 of 1 done');
  await press(mayas, /^Weekly fire-safety refresher/);
  await see(mayas, '0 of 2 done');
  await option(mayas, 'Stop repeating');
  await option(mayas, 'Close for everyone');
  await press(mayas, 'Close for everyone');
  await see(mayas, 'Reopen for everyone');
  await expect.poll(() => tasksOf(ana)).toEqual([]);

  await press(mayas, 'New task');
  await press(mayas, 'Use a template');
  await press(mayas, /^Edit template/);
  await field(mayas, 'Step 2').last().fill('Walk to your exit');
  await press(mayas, 'Save template');
  await seeNo(mayas, 'Edit template');
  await anas.goto('/app/tasks/new');
  await press(anas, 'Use a template');
  await checkpoint(anas, 'task-templates');
  await press(anas, /^Complete fire-safety refresher/);
  await expect.poll(() => field(anas, 'Step 2').inputValue()).toBe('Walk to your exit');
  await field(anas, 'Step 1').click();
  await press(anas, 'Move step 1 down');
  await expect.poll(() => field(anas, 'Step 1').inputValue()).toBe('Walk to your exit');
});

test('in a large group, the progress of others is drawn without asking for the counts again', async () => {
  const { server, maya, ana, group } = await depot();
  const crowd = Array.from({ length: 60 }, (_, at) => ({
    name: `P ${at}`,
    email: `p${at}@example.test`,
    department: 'Picking',
  }));
  await server.ctx.write((tx) => createPeople(tx, crowd));
  await maya.call(groupRoutes.addMembers, { params: group, body: { departments: ['Picking'] } });
  const task = await create(maya, { assigneeGroupId: group.id, groupMode: 'everyone' });
  const anas = await signedInPage(server, ana, 'desktop', `/tasks/${task.id}`);
  await see(anas, /0 of 62/);
  await anas.waitForTimeout(1500);
  const asked = [];
  anas.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await move(maya, task, 'done');
  await server.advance(MINUTE);
  await see(anas, /1 of 62/);
  await seeNo(anas, /0 of 62/);
  await see(anas, /^Maya Okafor .*their part/);
  expect(asked).not.toContain(trackingRoutes.counts.path);
});

test('quick add assigns from one line, the task is handed back, and deleting it can be undone', async () => {
  const { server, maya, ana } = await depot();
  await server.person('Ana Dobson');
  const mayas = await signedInPage(server, maya, 'phone', '/tasks');
  await field(mayas, 'Add a task').fill('@ana do the rota');
  await control(mayas, 'Who is @ana?').waitFor();
  await press(mayas, 'Ana Dobson');
  await field(mayas, 'Add a task').fill('Read the notice @north depot');
  await press(mayas, 'Everyone does it');
  await control(mayas, 'Everyone in North Depot').waitFor();
  await field(mayas, 'Add a task').fill('Order gloves Friday 3pm @ana ribeiro !high');
  await control(mayas, /15:00$/).waitFor();
  await control(mayas, 'Ana Ribeiro').waitFor();
  await checkpoint(mayas, 'task-quick-add');
  await press(mayas, 'High');
  await press(mayas, 'Low', 'tab');
  await press(mayas, 'Save task');
  await expect.poll(() => tasksOf(ana)).toMatchObject([{ title: 'Order gloves', priority: 'low' }]);
  await press(mayas, 'Open');
  const [task] = await tasksOf(ana);
  expect([new Date(task.dueAt).getDay(), new Date(task.dueAt).getHours()]).toEqual([5, 15]);

  const anas = await signedInPage(server, ana, 'desktop', `/tasks/${task.id}`);
  await option(anas, 'Hand back…');
  await field(anas, 'Reason').fill('I am on leave');
  await press(anas, 'Hand back');
  await see(mayas, 'I am on leave');
  await see(mayas, /^Ana Ribeiro gave this to Maya Okafor instead of Ana Ribeiro/);
  await option(mayas, 'Delete');
  await expect.poll(() => tasksOf(maya)).toEqual([]);
  await press(mayas, 'Undo');
  await expect.poll(() => tasksOf(maya)).toMatchObject([{ id: task.id }]);
  await anas.goto(`/app/directory/${maya.id}`);
  await press(anas, 'Assign task');
  await control(anas, 'Assign to: Maya Okafor').waitFor();
});

test("a message becomes a group task, which is claimed, released, and given out by the group's admin", async () => {
  const { server, maya, ana, group } = await depot();
  await say(await maya.connect(), group, 'The bay lights are out\nSpare bulbs are in the cage');
  const path = `/chats/${group.id}`;
  const [anas, mayas] = await Promise.all([
    signedInPage(server, ana, 'desktop', path),
    signedInPage(server, maya, 'phone', path),
  ]);
  await text(anas, /^The bay lights are out/)
    .last()
    .click({ button: 'right' });
  await press(anas, 'Make a task', 'menuitem');
  await control(anas, 'Assign to: North Depot').waitFor();
  await press(anas, 'Create task');
  await see(mayas, 'Unclaimed');
  await checkpoint(mayas, 'task-chat-card');
  await press(mayas, 'Claim');
  await see(anas, 'for Maya Okafor ·');
  await press(mayas, /^The bay lights are out.*Open/);
  await option(mayas, 'Release');
  await press(anas, /Details$/);
  await see(anas, 'Anyone in North Depot');

  await press(mayas, 'Edit task');
  await press(mayas, /^Give to/);
  await press(mayas, /^Ana Ribeiro/);
  await press(mayas, 'Tomorrow');
  await snapshot(mayas, 'task-editor-admin');
  expect(await field(mayas, 'Title').count()).toBe(0);
  await press(mayas, 'Save');
  await see(anas, 'Ana Ribeiro (North Depot)');
  await see(anas, /^Maya Okafor gave this to Ana Ribeiro.*, made this due Tomorrow/);

  await option(anas, 'Duplicate');
  await field(anas, 'Title').fill('The yard lights are out');
  await press(anas, 'Create task');
  await expect
    .poll(() => tasksOf(ana))
    .toMatchObject([
      { title: 'The bay lights are out', source: { conversationId: group.id } },
      { title: 'The yard lights are out', description: expect.stringContaining('Spare bulbs'), dueAt: null },
    ]);
  await press(anas, /^The bay lights are out/);
  await press(anas, 'See the message');
  await anas.waitForURL(/messageId=/);
  await control(anas, 'Finish').nth(1).waitFor();
  await control(anas, 'Finish').first().click();
  await see(mayas, 'Done ·');

  await maya.call(groupRoutes.setRole, { params: { id: group.id, userId: ana.id }, body: { role: 'admin' } });
  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: maya.id } });
  await see(mayas, 'Not available');
});
