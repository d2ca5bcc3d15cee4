import { DAY, groupRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { create, edit, read, tasksOf } from '../server/tests/tasks/support';
import { checkpoint, control, field, press, see, seeNo, signedInPage, snapshot, text } from './support/browser';
import { attach, comment, depot, option } from './support/tasks';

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
  await press(anas, 'Finish');
  await comment(anas, 'Twelve in all');
  await see(anas, 'Steps · 1 of 1');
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
  await see(mayas, 'Done ·');
  await see(mayas, 'Steps · 1 of 1');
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
  await field(anas, 'Instructions').fill('The spares too');
  await anas.context().setOffline(true);
  await see(anas, /^Offline/);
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
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: ana.id } });
  await field(anas, 'Title').fill('Count torches');
  await press(anas, 'Create task');
  await press(anas, 'Finish');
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

test('a browser comes to rest after a change to lists that other screens cover', async () => {
  const { server, maya, ana, group } = await depot();
  await create(maya, { title: 'Count radios', assigneeUserId: ana.id, checklist: [{ text: 'Bay 1' }] });
  const page = await signedInPage(server, ana, 'phone');
  // React tells its developer tools of each commit.
  await page.addInitScript(() => {
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commits++,
    };
  });
  await page.reload();
  await see(page, group.name);
  await press(page, /^Tasks/, 'link');
  await press(page, /^Count radios/);
  await page.context().setOffline(true);
  await see(page, /^Offline/);
  await page.waitForTimeout(500);
  await page.evaluate(() => (window.commits = 0));
  await press(page, 'Bay 1', 'checkbox');
  await see(page, 'Steps · 1 of 1');
  await page.waitForTimeout(1500);
  // About ten are needed. Paused screens that are retried without end make thousands.
  const commits = await page.evaluate(() => window.commits);
  expect(commits).toBeGreaterThan(0);
  expect(commits).toBeLessThan(100);
});
