import { DAY, MINUTE } from '@muster/contract';
import { expect, test } from 'vitest';
import { create, forEveryone, madeAt, move, outcome, peopleOn, read, tasksOf } from '../tasks/support';
import { withSites } from './support';

test('work that a mover did before the move is accepted, and later work is not', async () => {
  const { server, leeds, boston, staff, change } = await withSites();
  const [ana, wei] = [await staff('Ana', leeds), await staff('Wei', leeds)];
  const [shared, later] = [await create(wei, { assigneeGroupId: leeds.id }), await create(wei, forEveryone(leeds))];
  const own = await create(wei, forEveryone(leeds));
  const beforeMove = server.now() + MINUTE;
  await server.advance(2 * MINUTE);
  await change(ana, { siteId: boston.id });
  await server.advance(2 * MINUTE);

  for (const task of [shared, own]) await move(ana, task, 'done', madeAt(beforeMove));
  expect(await outcome(move(ana, later, 'done', madeAt(server.now() - MINUTE)))).toBe(404);
  expect(await outcome(read(ana, shared))).toBe(404);
  expect((await read(wei, shared)).status).toBe('done');
  expect(await peopleOn(wei, own)).toContain('Ana done');
});

test("a closed site's repeating task makes nothing new until the site reopens", async () => {
  const { server, leeds, staff, editSite } = await withSites();
  const wei = await staff('Wei', leeds);
  const dueDate = new Date(server.now() + DAY).toISOString().slice(0, 10);
  await create(wei, { assigneeGroupId: leeds.id, dueDate, repeat: { every: 'day', closeMissed: false } });
  const count = async () => (await tasksOf(wei, { filter: 'created' })).length;
  await editSite(leeds, { closed: true });
  await server.advance(3 * DAY);
  expect(await count()).toBe(1);
  await editSite(leeds, { closed: false });
  await server.advance(DAY);
  expect(await count()).toBeGreaterThan(1);
});
