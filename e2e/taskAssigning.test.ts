import { chatRoutes, DAY, HOUR, MINUTE, notificationRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../server/src/directory';
import { say } from '../server/tests/chat/support';
import { createGroup } from '../server/tests/support/groups';
import { mailbox } from '../server/tests/support/mailbox';
import { create, edit, move, read, tasksOf } from '../server/tests/tasks/support';
import {
  checkpoint,
  control,
  field,
  press,
  see,
  seeNo,
  signedInPage,
  snapshot,
  text,
  webServer,
} from './support/browser';

async function depot(options = {}) {
  const server = await webServer(options);
  const [maya, ana] = [await server.person('Maya Okafor'), await server.person('Ana Ribeiro')];
  return { server, maya, ana, group: await createGroup(maya, [ana]) };
}

const option = async (page, name) => {
  await press(page, 'Task options');
  await press(page, name, 'menuitem');
};

async function attach(page, name) {
  await press(page, 'Attach a file');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'File', 'menuitem')]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from('exits') });
  await see(page, name);
}

async function comment(page, body) {
  await field(page, 'Add a comment').fill(body);
  await press(page, 'Send');
}

test('a repeating task for everyone is written, kept as a template, and done part by part', async () => {
  const { server, maya, ana } = await depot();
  const mayas = await signedInPage(server, maya, 'desktop', '/tasks/new');
  await field(mayas, 'Title').fill('Complete fire-safety refresher');
  await field(mayas, 'Description').fill('Takes about ten minutes.');
  await press(mayas, 'Assign to: Me');
  await press(mayas, 'A group', 'tab');
  await press(mayas, /^North Depot/);
  await press(mayas, 'Everyone', 'tab');
  await press(mayas, 'Time: All day');
  await press(mayas, 'Hour 19');
  await checkpoint(mayas, 'task-time');
  await press(mayas, 'Set 19:00');
  await press(mayas, /^Due: /);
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
  await field(anas, 'Add a comment').pressSequentially('Thanks @may');
  await press(anas, /Maya Okafor/);
  await press(anas, 'Send');
  await press(anas, 'Mark my part done');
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
  await press(anas, 'Move or remove step 1');
  await press(anas, 'Move step 1 down', 'menuitem');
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
  await maya.call(chatRoutes.addMembers, { params: group, body: { departments: ['Picking'] } });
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
  await see(mayas, /^Ana Ribeiro changed the assignee from Ana Ribeiro to Maya Okafor/);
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
  await see(anas, 'Maya Okafor (North Depot)');
  await press(mayas, /^The bay lights are out.*Open/);
  await press(mayas, 'Release');
  await see(anas, 'Anyone in North Depot');

  await press(mayas, 'Edit task');
  await press(mayas, /^Give to/);
  await press(mayas, /^Ana Ribeiro/);
  await press(mayas, /^Due: /);
  await press(mayas, 'Tomorrow');
  await snapshot(mayas, 'task-editor-admin');
  expect(await field(mayas, 'Title').count()).toBe(0);
  await press(mayas, 'Save');
  await see(anas, 'Ana Ribeiro (North Depot)');
  await see(anas, /^Maya Okafor changed the assignee .*, set the due date to Tomorrow/);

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
  await control(anas, 'Mark done').nth(1).waitFor();
  await control(anas, 'Mark done').first().click();
  await see(mayas, /^Done · /);

  await maya.call(chatRoutes.setRole, { params: { id: group.id, userId: ana.id }, body: { role: 'admin' } });
  await ana.call(chatRoutes.removeMember, { params: { id: group.id, userId: maya.id } });
  await see(mayas, 'Not available');
});

test('a reminder arrives and is snoozed, and an unseen overdue notice is mailed unless that is switched off', async () => {
  const box = await mailbox();
  const { server, maya, ana } = await depot({ env: box.env });
  const [mayas, anas] = await Promise.all([
    signedInPage(server, maya, 'desktop', '/settings'),
    signedInPage(server, ana, 'phone', '/tasks'),
  ]);
  await press(mayas, /^E-mail what I miss/, 'switch');
  await expect.poll(() => maya.call(notificationRoutes.switches)).toMatchObject({ mail: false });
  const dueAt = new Date(server.now() + 62 * MINUTE).toISOString();
  await create(maya, { title: 'Lock the gate', assigneeUserId: ana.id, dueAt });
  await see(anas, 'Lock the gate');
  await server.advance(3 * MINUTE);
  await see(anas, 'Reminder: Lock the gate');
  await snapshot(anas, 'task-reminder');
  await press(anas, 'Open');
  await press(anas, 'Snooze reminder');
  await press(anas, 'In 15 minutes', 'menuitem');
  await see(anas, /^Next reminder/);
  await expect.poll(() => ana.call(notificationRoutes.unread)).toMatchObject({ count: 0 });
  await press(anas, 'Back');
  await press(anas, /^Notifications/);
  await server.advance(15 * MINUTE);
  await see(anas, 'Task reminder');
  await server.advance(45 * MINUTE);
  await see(anas, 'A task is overdue');
  await snapshot(anas, 'task-notices');
  await server.advance(11 * MINUTE);
  await expect.poll(() => box.messages).toMatchObject([{ to: ana.email, subject: 'A task is overdue' }]);
  await press(mayas, /^Chats/, 'link');
  await press(mayas, /^Notifications/);
  await press(mayas, /^A task is overdue/);
  await see(mayas, 'Mark done');
  expect(box.messages).toHaveLength(1);
});

test('offline changes show at once and merge; a clash is chosen, and a refusal keeps its text', async () => {
  const { server, maya, ana } = await depot();
  const dueAt = new Date(Date.now() + DAY).toISOString();
  const task = await create(maya, {
    title: 'Count radios',
    assigneeUserId: ana.id,
    dueAt,
    checklist: [{ text: 'Bay 1' }],
  });
  const doomed = await create(maya, { title: 'Sweep the yard', assigneeUserId: ana.id });
  const [mayas, anas] = await Promise.all([
    signedInPage(server, maya, 'phone', `/tasks/${task.id}`),
    signedInPage(server, ana, 'desktop', `/tasks/${doomed.id}`),
  ]);
  await field(anas, 'Add a task').fill('Buy batteries tomorrow');
  await control(anas, 'Tomorrow').waitFor();
  await anas.context().setOffline(true);
  await see(anas, /^Offline/);
  await press(anas, 'Save task');
  await see(anas, 'Buy batteries');
  await comment(anas, 'The broom is broken');
  await text(anas, 'Count radios').click();
  await press(anas, 'Bay 1', 'checkbox');
  await press(anas, 'Mark done');
  await comment(anas, 'Twelve in all');
  await see(anas, 'Checklist · 1 of 1');
  await see(anas, 'sending');
  await checkpoint(anas, 'task-offline');

  await press(mayas, 'Edit task');
  await field(mayas, 'Title').fill('Count spare radios');
  await press(mayas, 'Save');
  await option(mayas, 'Cancel task');
  await maya.call(taskRoutes.remove, { params: doomed });
  await expect.poll(async () => (await read(maya, task)).status).toBe('cancelled');
  await anas.context().setOffline(false);
  await see(anas, 'Keep theirs');
  await see(anas, 'Count spare radios');
  await see(mayas, 'Twelve in all');
  await checkpoint(anas, 'task-clash');
  await press(anas, 'Keep mine');
  await see(mayas, /^Done · /);
  await see(mayas, 'Checklist · 1 of 1');
  await press(anas, '1 change not saved');
  await see(anas, 'The broom is broken');
  await checkpoint(anas, 'task-refused');
  await press(anas, 'Discard');
  await seeNo(anas, /not saved/);
  expect(await tasksOf(ana)).toMatchObject([{ title: 'Buy batteries' }]);
});

test('an edit outlasts a dropped connection, "Keep theirs" keeps the rest of it, and a refused task is mended', async () => {
  const { server, maya, ana, group } = await depot();
  const task = await create(ana, { title: 'Count radios', assigneeGroupId: group.id, dueDate: '2099-03-01' });
  const anas = await signedInPage(server, ana, 'phone', '/tasks');
  await press(anas, /^Count radios/);
  await press(anas, 'Edit task');
  await field(anas, 'Description').fill('The spares too');
  await anas.context().setOffline(true);
  await see(anas, /^Offline/);
  await press(anas, /^Due: /);
  await press(anas, 'Today');
  await press(anas, 'Save');
  await see(anas, 'Waiting to send');
  await edit(maya, task, { dueDate: '2099-04-01' });
  await anas.context().setOffline(false);
  await see(anas, 'Someone else has changed the due date.');
  await snapshot(anas, 'task-clash');
  await press(anas, 'Keep theirs');
  await expect.poll(() => read(maya, task)).toMatchObject({ description: 'The spares too', dueDate: '2099-04-01' });

  await option(anas, 'Duplicate');
  await attach(anas, 'torches.txt');
  await control(anas, 'Create task').click({ trial: true });
  await anas.context().setOffline(true);
  await see(anas, /^Offline/);
  await maya.call(chatRoutes.removeMember, { params: { id: group.id, userId: ana.id } });
  await field(anas, 'Title').fill('Count torches');
  await press(anas, 'Create task');
  await press(anas, 'Mark done');
  const followUpRefused = anas.waitForResponse(/\/status$/);
  await anas.context().setOffline(false);
  await see(anas, 'The new task “Count torches” was not saved');
  await see(anas, 'You are not a member of this group.');
  await followUpRefused;
  await checkpoint(anas, 'task-refused');
  expect(await anas.getByText('does not exist').count()).toBe(0);
  await press(anas, 'Edit');
  await press(anas, 'Assign to: North Depot');
  await press(anas, 'Me');
  await press(anas, 'Create task');
  await expect
    .poll(() => tasksOf(ana))
    .toMatchObject([{ title: 'Count torches', description: 'The spares too', attachments: [{ name: 'torches.txt' }] }]);
  await seeNo(anas, /not saved/);
});

test('a day is the same date everywhere, a task turns overdue by itself, and one edit never lands in another', async () => {
  const { server, maya, ana } = await depot();
  const allDay = await create(maya, {
    title: 'Stocktake',
    assigneeUserId: ana.id,
    dueDate: '2099-03-01',
    timeZone: 'Pacific/Auckland',
  });
  const timed = await create(maya, { title: 'Lock up', dueAt: new Date(Date.now() + HOUR).toISOString() });
  const [mayas, anas] = await Promise.all([
    signedInPage(server, maya, 'desktop', `/tasks/${allDay.id}`, { timezoneId: 'Pacific/Auckland' }),
    signedInPage(server, ana, 'phone', `/tasks/${allDay.id}`, { timezoneId: 'America/Los_Angeles' }),
  ]);
  await Promise.all([mayas, anas].map((page) => see(page, '1 Mar 2099')));

  await press(mayas, 'Edit task');
  await field(mayas, 'Title').fill('Full stocktake');
  await edit(maya, allDay, { description: 'From another device' });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await mayas.route(`**/tasks/${allDay.id}`, async (route) => {
    if (route.request().method() === 'PATCH') await held;
    await route.continue();
  });
  await press(mayas, 'Save');
  await control(mayas, 'Task options').waitFor();
  await text(mayas, 'Lock up').click();
  await mayas.waitForURL(new RegExp(timed.id));
  release();
  await see(anas, 'Full stocktake');
  await see(anas, 'From another device');
  await seeNo(mayas, 'Full stocktake');
  expect((await read(maya, timed)).title).toBe('Lock up');

  await mayas.clock.install();
  await mayas.reload();
  await see(mayas, 'Assigned');
  await seeNo(mayas, / · Overdue$/);
  await mayas.clock.fastForward(2 * HOUR);
  await see(mayas, / · Overdue$/);
});
