import { authRoutes, pinRoutes, publicationRoutes, siteDeviceRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { finish, organisation, taskOf, tasksOf } from '../tasks/publications/support';
import { enrolledDevice, PIN } from './support';

test('by PIN, a publisher checks their own tasks, and neither sees nor makes published work', async () => {
  const { server, maya, wei, leeds, boston, staff, publish } = await organisation();
  const pia = await staff('Pia Berg', leeds, { username: 'pia', roles: ['publisher'] });
  await pia.call(pinRoutes.set, { body: { pin: PIN } });
  const wanted = { title: 'Recall', audience: { siteIds: [boston.id] }, timeZone: 'UTC', checkedBy: 'creator' };
  const recall = await publish(wanted, pia);
  const copy = await taskOf(wei);
  const own = await pia.call(taskRoutes.create, {
    body: { title: 'Count', assigneeUserId: wei.id, checkedBy: 'creator' },
  });
  for (const task of [copy, own]) await finish(wei, {}, task);
  const byPin = await (await enrolledDevice(server, maya, leeds)).signIn({ username: 'pia' });

  expect(await pia.all(taskRoutes.toCheck)).toHaveLength(2);
  expect(await byPin.all(taskRoutes.toCheck)).toMatchObject([{ task: { id: own.id } }]);
  expect(await byPin.call(taskRoutes.toCheckCount)).toEqual({ count: 1 });
  expect(await byPin.all(publicationRoutes.list)).toEqual([]);
  expect((await byPin.attempt(taskRoutes.get, { params: copy })).status).toBe(404);
  expect((await byPin.attempt(publicationRoutes.get, { params: recall })).body.code).toBe('pinSignIn');
  expect((await byPin.attempt(publicationRoutes.create, { body: wanted })).body.code).toBe('pinSignIn');
});

test('lists and live updates give a PIN sign-in no oversight and no role, while a full one beside it keeps both', async () => {
  const { server, maya, tomas, leeds, staff, publish, change } = await organisation();
  const pia = await staff('Pia Berg', leeds, { username: 'pia', roles: ['publisher'] });
  await pia.call(pinRoutes.set, { body: { pin: PIN } });
  await publish({ audience: { siteIds: [leeds.id] }, groupMode: 'everyone' }, pia);
  const byPin = await (await enrolledDevice(server, maya, leeds)).signIn({ username: 'pia' });
  const [full, limited] = [await pia.connect(), await byPin.connect()];
  const cursors = { ...limited.follower.cursors };
  const seesPeople = (tasks) => [...new Set(tasks.map((task) => task.hasPeople))];

  expect(seesPeople(await tasksOf(pia))).toEqual([true]);
  for (const filter of ['assigned', 'team']) expect(seesPeople(await tasksOf(byPin, { filter }))).not.toContain(true);
  expect(seesPeople([await taskOf(tomas), await taskOf(byPin)])).toEqual([false]);

  expect((await finish(byPin)).hasPeople).toBe(false);
  await change(pia, { title: 'Head of Recalls' });
  const resumed = await byPin.connect(cursors);
  for (const [socket, roles] of [
    [full, ['publisher']],
    [limited, []],
    [resumed, []],
  ]) {
    await expect.poll(() => socket.records('me:update')).toMatchObject([{ title: 'Head of Recalls', roles }]);
    await expect.poll(() => seesPeople(socket.records('task:update'))).toEqual([socket === full]);
  }
  expect((await byPin.call(authRoutes.me)).roles).toEqual([]);
});

test('a lead who has changed site gets no new code for a device of the old one', async () => {
  const { ana, leeds, york, editSite } = await organisation();
  const { id } = await ana.call(siteDeviceRoutes.create, { params: leeds, body: { name: 'Gate' } });
  await editSite(york, { leadIds: [ana.id] });
  await editSite(leeds, { leadIds: [] });
  expect((await ana.attempt(siteDeviceRoutes.create, { params: york, body: { id, name: 'Gate' } })).status).toBe(409);
});
