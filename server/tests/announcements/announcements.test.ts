import { randomUUID } from 'node:crypto';
import { announcementRoutes, chatRoutes, DAY, notificationRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { updatePerson } from '../../src/directory';
import { depot, threePeople } from '../chat/support';

const announce = (who, fields = {}) =>
  who.call(announcementRoutes.create, {
    body: { title: 'Fire drill', body: 'At noon', audience: [], priority: 'normal', ...fields },
  });
const titlesFor = async (who) =>
  (await who.all(announcementRoutes.list, { query: { limit: 1 } })).map(({ title }) => title);

test('only announcers publish, and only the audience and the author can read', async () => {
  const { ana, wei, sam } = await threePeople();
  await expect(announce(wei)).rejects.toMatchObject({ status: 403 });
  await expect(announce(ana, { audience: ['Finnance'] })).rejects.toMatchObject({ status: 400 });
  await expect(announce(ana, { title: 'x'.repeat(121) })).rejects.toMatchObject({ status: 400 });
  const lives = [await ana.connect(), await wei.connect(), await sam.connect()];
  const payroll = await announce(ana, { title: 'Payroll', audience: ['Finance', 'Finance'], priority: 'alert' });
  const drill = await announce(ana);

  expect(await Promise.all([ana, wei, sam].map(titlesFor))).toEqual([
    ['Fire drill', 'Payroll'],
    ['Fire drill', 'Payroll'],
    ['Fire drill'],
  ]);
  await expect
    .poll(() => lives.map((live) => live.records('announcement:new')))
    .toEqual([[payroll, drill], [payroll, drill], [drill]]);
  expect((await sam.attempt(announcementRoutes.get, { params: payroll })).status).toBe(404);
  expect([await sam.all(notificationRoutes.list), lives[2].records('notification:new')]).toEqual([[], []]);
});

test('an alert is stored once for everyone, passes muted chats, and is read by each person separately', async () => {
  const { server, ana, wei, sam, group, weiLive } = await depot();
  await wei.call(chatRoutes.setMuted, { params: group, body: { muted: true } });
  const away = await sam.connect();
  away.socket.disconnect();
  const fields = { id: randomUUID(), priority: 'alert' };
  expect(await announce(ana, fields)).toEqual(await announce(ana, fields));
  expect(await server.ctx.db.selectFrom('notifications').select('id').execute()).toHaveLength(1);

  const alert = { kind: 'alert', targetId: fields.id, link: `/announcements/${fields.id}`, read: false };
  await expect.poll(() => weiLive.records('notification:new')).toMatchObject([alert]);
  const [weis] = await wei.all(notificationRoutes.list);
  await wei.call(notificationRoutes.markRead, { body: { ids: [weis.id] } });
  await expect.poll(() => weiLive.records('notification:update')).toEqual([{ ...weis, userId: wei.id, read: true }]);
  expect((await sam.connect(away.follower.cursors)).records('notification:new')).toMatchObject([
    { ...alert, userId: sam.id },
  ]);

  const unread = () => Promise.all([wei, sam].map(async (who) => (await who.call(notificationRoutes.unread)).count));
  expect(await unread()).toEqual([0, 1]);
  await sam.call(notificationRoutes.markRead, { body: {} });
  expect(await unread()).toEqual([0, 0]);
});

test('a newcomer reads earlier alerts without being notified of them', async () => {
  const { server, ana } = await threePeople();
  await announce(ana, { priority: 'alert' });
  await server.advance(1000);
  const newcomer = await server.person('Tomas Lind');
  expect([await titlesFor(newcomer), await newcomer.all(notificationRoutes.list)]).toEqual([['Fire drill'], []]);
});

test('a change of department moves a connected person to the other audience', async () => {
  const { server, ana, wei, weiLive } = await depot();
  await server.person('Lena Fischer', { department: 'Finance' });
  await announce(ana, { title: 'Old', audience: ['Finance'], priority: 'alert' });
  await server.ctx.write(async (tx) =>
    updatePerson(tx, await tx.db.selectFrom('users').selectAll().where('id', '=', wei.id).executeTakeFirst(), {
      department: 'Operations',
    }),
  );
  expect((await weiLive.catchUp()).lost).toEqual(['audience:Finance']);
  await announce(ana, { title: 'Finance only', audience: ['Finance'] });
  await announce(ana, { title: 'Operations only', audience: ['Operations'] });
  await expect
    .poll(() => weiLive.records('announcement:new').map(({ title }) => title))
    .toEqual(['Old', 'Operations only']);
  expect([await titlesFor(wei), await wei.all(notificationRoutes.list)]).toEqual([['Operations only'], []]);
});

test('an announcement is unread for its audience until each reads it, for up to 30 days', async () => {
  const { server, ana, wei, sam } = await threePeople();
  const [toAll, toFinance] = [await announce(ana), await announce(ana, { audience: ['Finance'] })];
  await server.advance(1000);
  const [live, newcomer] = [await wei.connect(), await server.person('Olga Novak')];
  const unread = async (who) => (await who.call(announcementRoutes.unread)).ids;
  await wei.call(announcementRoutes.markRead, { body: { ids: [toAll.id] } });
  expect(await Promise.all([ana, wei, sam, newcomer].map(unread))).toEqual([[], [toFinance.id], [toAll.id], []]);
  await expect.poll(() => live.records('announcement:read')).toEqual([{ id: toAll.id }]);
  await server.advance(30 * DAY);
  expect(await unread(sam)).toEqual([]);
});
