import { expect, test } from 'vitest';
import { BOTH_SIZES, checkpoint, control, field, press, see, signedInPage, text, webServer } from './support/browser';

test.each(BOTH_SIZES)('acceptance 10: a task due yesterday is red under Assigned to me (%s)', async (size) => {
  const server = await webServer();
  const page = await signedInPage(server, await server.person('Ana Ribeiro'), size, '/tasks');
  await press(page, 'New task');
  await field(page, 'Title').fill('Sign off the cold-room log');
  await press(page, /^Due/);
  const yesterday = new Date(Date.now() - 86_400_000).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  await checkpoint(page, 'date-picker');
  if ((await control(page, new RegExp(` ${yesterday}`)).count()) === 0) await press(page, 'Previous month');
  await press(page, new RegExp(` ${yesterday}`));
  await checkpoint(page, 'task-editor');
  await press(page, 'Create task');
  await see(page, 'Finish');
  if (size === 'phone') await press(page, 'Back');
  await see(page, 'Overdue · 1');
  expect(
    await text(control(page, /^Sign off the cold-room log, overdue/), 'Yesterday').evaluate(
      (label) => getComputedStyle(label).color,
    ),
  ).toBe('rgb(184, 48, 48)');
  await checkpoint(page, 'tasks');
});
