import { DAY, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { create, move, read, tasksOf } from '../server/tests/tasks/support';
import { checkpoint, control, field, press, see, seeNo, signedInPage, text } from './support/browser';
import { depot, finishAnyway, takePhoto } from './support/tasks';

async function addStep(page, number, wording, kind) {
  await press(page, 'Add a step');
  await field(page, `Step ${number}`).fill(wording);
  if (kind) await press(page, kind, 'tab');
}

test.each([
  ['phone', 'desktop'],
  ['desktop', 'phone'],
])('work is proved on a %s, and sent back and accepted on a %s', async (workerSize, checkerSize) => {
  const { server, maya, ana } = await depot();
  const [mayas, anas] = await Promise.all([
    signedInPage(server, maya, checkerSize, '/tasks'),
    signedInPage(server, ana, workerSize, '/tasks'),
  ]);
  await press(mayas, 'New task');
  await field(mayas, 'Title').fill('Closing checks');
  await press(mayas, 'Assign to: Me');
  await checkpoint(mayas, 'task-assignee');
  await press(mayas, /Ana Ribeiro/);
  await press(mayas, 'Tomorrow');
  await field(mayas, 'Instructions').fill('Do these after the last van has left. Fridges must be between 0 and 5 °C.');
  await checkpoint(mayas, 'task-editor-top');
  await addStep(mayas, 1, 'Lock the yard gate');
  await addStep(mayas, 2, 'Fridge 1', 'Number');
  await field(mayas, 'Lowest').fill('6');
  await field(mayas, 'Highest').fill('5');
  await field(mayas, 'Unit').fill('°C');
  await press(mayas, 'Create task');
  await see(mayas, 'The highest value is below the lowest');
  await field(mayas, 'Lowest').fill('0');
  await checkpoint(mayas, 'task-editor-steps');
  await addStep(mayas, 3, 'Loading bay is clear', 'Photo');
  await addStep(mayas, 4, 'Anything for the morning shift?', 'Text');
  await press(mayas, 'I do', 'tab');
  await press(mayas, 'Create task');

  await press(anas, 'Finish Closing checks', 'checkbox');
  await see(anas, '2 required steps left');
  await see(anas, '· needed to finish');
  await press(anas, 'Lock the yard gate', 'checkbox');
  await field(anas, 'Fridge 1').fill('7.5');
  await field(anas, 'Fridge 1').press('Enter');
  await see(anas, 'Above 5 °C. Maya Okafor has been told.');
  await see(mayas, /^Ana Ribeiro answered “Fridge 1”: 7\.5 °C, which is out of range/);
  await control(anas, 'Closing checks', 'heading').scrollIntoViewIfNeeded();
  await checkpoint(anas, 'task-steps');
  const thumbnail = mayas.waitForResponse(/size=thumbnail/);
  await takePhoto(anas);
  expect((await thumbnail).status()).toBe(200);
  await finishAnyway(anas);
  await see(anas, 'Waiting for a check');
  await checkpoint(anas, 'task-finished');

  if (checkerSize === 'phone') await press(mayas, 'Back');
  await press(mayas, '1 to check');
  await see(mayas, 'To check · 1 of 1');
  await see(mayas, 'No answer');
  await checkpoint(mayas, 'task-check');
  await press(mayas, 'Send back');
  await field(mayas, 'Reason').fill('Shut the fridge and read it again');
  await press(mayas, 'Send it back');
  await see(mayas, 'All checked');
  await see(anas, /^Maya Okafor sent this back/);
  await checkpoint(anas, 'task-sent-back');
  await field(anas, 'Fridge 1').fill('4');
  await field(anas, 'Anything for the morning shift?').fill('The fridge door sticks');
  await press(anas, 'Finish');
  await see(mayas, 'The fridge door sticks');
  await press(mayas, 'Accept');
  await see(anas, 'Accepted');
  await see(anas, /changed “Fridge 1” from 7\.5.* to 4/);

  await press(anas, 'Add a comment');
  await takePhoto(anas);
  await control(anas, /^Remove /).waitFor();
  await checkpoint(anas, 'task-comment');
  await press(anas, 'Send');
  const [task] = await tasksOf(ana, { status: 'done' });
  await expect
    .poll(() => maya.all(taskRoutes.comments, { params: task }))
    .toMatchObject([{ body: '', attachments: [{ mime: 'image/jpeg' }] }]);
});

test('photos taken offline outlast a restart, upload once and in order, and the finish counts from its tap', async () => {
  const { server, maya, ana } = await depot();
  const checklist = [{ text: 'Shelf is empty', kind: 'photo', required: true }];
  const task = await create(maya, { title: 'Pull oat bars', assigneeUserId: ana.id, checklist });
  const page = await signedInPage(server, ana, 'phone', '/tasks', { serviceWorkers: 'allow' });
  await see(page, 'Pull oat bars');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await see(page, /^Offline/);
  await press(page, 'Finish Pull oat bars', 'checkbox');
  await takePhoto(page, 'first');
  for (const name of ['blurred', 'second']) await takePhoto(page, name, 'Take another');
  await press(page, 'Remove blurred.jpg');
  await control(page, 'View second.jpg').waitFor();
  await press(page, 'Finish');
  await see(page, /^2 photos still to send/);
  const tappedBy = Date.now();

  await page.reload();
  await see(page, /^2 photos still to send/);
  const drawnWidth = () =>
    control(page, 'View first.jpg')
      .locator('img')
      .evaluate((image) => image.naturalWidth);
  await expect.poll(drawnWidth).toBeGreaterThan(0);
  await checkpoint(page, 'task-photos-waiting');
  let release;
  const slow = new Promise((resolve) => (release = resolve));
  let uploads = 0;
  await page.context().route('**/files', async (route) => (uploads++, await slow, route.continue()));
  await page.context().setOffline(false);
  await control(page, 'Uploading first.jpg', 'progressbar').waitFor();
  expect((await read(maya, task)).status).toBe('open');
  release();
  await seeNo(page, /still to send/);
  await expect.poll(async () => (await read(maya, task)).status).toBe('done');
  const done = await read(maya, task);
  expect(done.checklist[0].attachments.map(({ name }) => name)).toEqual(['first.jpg', 'second.jpg']);
  expect(uploads).toBe(2);
  expect(Date.parse(done.completedAt)).toBeLessThan(tappedBy + 500);
});

test('a view of a person shows their part and changes nobody else’s, and bulk asks what the editor asks', async () => {
  const { server, maya, ana, group } = await depot();
  const forAll = { assigneeGroupId: group.id, groupMode: 'everyone' };
  const dueAt = new Date(Date.now() - DAY).toISOString();
  const policy = await create(maya, { ...forAll, title: 'Read the policy', dueAt });
  const checklist = [{ text: 'Exits counted', kind: 'number', required: true }];
  const drill = await create(maya, {
    ...forAll,
    title: 'Fire drill',
    checkedBy: 'creator',
    checklist,
    dueDate: '2099-01-01',
    repeat: { every: 'week' },
  });
  const yard = await create(maya, { title: 'Grit the yard', assigneeGroupId: group.id, assigneeUserId: ana.id });
  await ana.call(taskRoutes.tick, { params: { id: drill.id, itemId: drill.checklist[0].id }, body: { value: 3 } });
  await move(ana, drill, 'done');
  await move(ana, yard, 'cancelled', { reason: 'No grit' });
  await move(maya, policy, 'done');

  const page = await signedInPage(server, maya, 'desktop', '/tasks/tracking?filter=team');
  await control(page, 'Couldn’t do it: 1').waitFor();
  await checkpoint(page, 'task-outcomes');
  await press(page, 'Ana Ribeiro, overdue: 1');
  expect(await control(page, 'Finish Read the policy', 'checkbox').last().isDisabled()).toBe(true);
  await press(page, 'Close');
  await press(page, 'Ana Ribeiro, Couldn’t do it: 1');
  await see(page, 'Grit the yard');
  await press(page, 'Close');
  await press(page, 'Ana Ribeiro, Waiting for a check: 1');
  await press(page, /^Fire drill,.*Waiting for a check/);
  await see(page, 'Ana Ribeiro’s part');
  await see(page, '3');
  await checkpoint(page, 'task-part');
  await press(page, 'Accept');
  await see(page, 'Accepted ·');

  await text(page, 'Fire drill').first().click({ button: 'right' });
  await press(page, 'Status');
  await press(page, 'Done', 'menuitem');
  await press(page, 'Change only my part');
  await see(page, '0 changed, 1 refused');
  await press(page, 'OK');
  await press(page, 'Reassign');
  await press(page, 'Me');
  await see(page, 'What people have done stays on record.');
  await press(page, 'Reassign');
  await press(page, 'This task only');
  await see(page, 'Changed 1 task');
  await page.goto(`/app/tasks/${drill.id}`);
  await see(page, 'Before it was reassigned');
  await see(page, /^Accepted/);

  const gate = await create(maya, { title: 'Lock the gate', assigneeGroupId: group.id });
  await page.goto(`/app/tasks/${gate.id}`);
  await control(page, 'Claim').dblclick({ delay: 75 });
  await control(page, 'Can’t do it').waitFor();
  await control(page, 'Finish').dblclick({ delay: 75 });
  await see(page, /^Maya Okafor finished this/);
  expect(await read(maya, gate)).toMatchObject({ status: 'done', assigneeUserId: maya.id });
});
