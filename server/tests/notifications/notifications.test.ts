import { randomUUID } from 'node:crypto';
import { announcementRoutes, MINUTE, notificationRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { createPeople } from '../../src/directory';
import { notify } from '../../src/notifications';
import { depot, say, threePeople } from '../chat/support';
import { mailbox } from '../support/mailbox';

function tell(server, people, title, fields = {}) {
  const content = {
    kind: 'task',
    targetType: 'task',
    targetId: randomUUID(),
    title,
    body: '',
    link: '/tasks',
    ...fields,
  };
  return server.ctx.write((tx) =>
    notify(
      tx,
      people.map(({ id }) => id),
      content,
    ),
  );
}
const alert = (announcer, title, audience = []) =>
  announcer.call(announcementRoutes.create, { body: { title, body: 'Use gate 2', priority: 'alert', audience } });
const titlesFor = async (who) =>
  (await who.all(notificationRoutes.list, { query: { limit: 2 } })).map(({ title }) => title);
const setSwitches = (who, body) => who.attempt(notificationRoutes.setSwitches, { body });

test('own notifications and alerts make one list, newest first, without what the person caused', async () => {
  const { server, ana, wei } = await threePeople();
  for (const round of [1, 2]) {
    await tell(server, [ana, wei, wei], `Task ${round}`, { actor: { kind: 'user', id: ana.id } });
    await alert(ana, `Alert ${round}`, round === 1 ? [] : ['Finance']);
  }
  expect([await titlesFor(wei), await titlesFor(ana)]).toEqual([
    ['Alert 2', 'Task 2', 'Alert 1', 'Task 1'],
    ['Alert 1'],
  ]);

  const ids = (await wei.all(notificationRoutes.list)).map(({ id }) => id);
  await ana.call(notificationRoutes.markRead, { body: { ids } });
  await wei.call(notificationRoutes.markRead, { body: { ids: ids.slice(0, 2) } });
  expect(await wei.call(notificationRoutes.unread)).toMatchObject({
    count: 2,
    items: [{ id: ids[2] }, { id: ids[3] }],
  });
});

test('switches silence their kind, but security notices have none', async () => {
  const { server, ana, wei } = await threePeople();
  expect((await setSwitches(wei, { task: false, alert: false })).body).toMatchObject({
    task: false,
    alert: false,
    reply: true,
  });
  expect((await setSwitches(wei, { account: false })).status).toBe(400);
  await tell(server, [wei], 'Task');
  await alert(ana, 'Alert');
  await tell(server, [wei], 'New sign-in', { kind: 'account' });
  expect(await titlesFor(wei)).toEqual(['New sign-in']);
});

test('all that stays unseen for 10 minutes goes in one e-mail, once, also across a restart', async () => {
  const box = await mailbox();
  const { server, ana, wei, sam, group, anaLive } = await depot({ env: box.env });
  await tell(server, [wei, sam], 'Order gloves', { mailIfUnseen: true });
  await tell(server, [wei], 'Not worth a mail');
  const mention = await say(anaLive, group, '@Wei Chen rota?', { mentions: [wei.id] });
  await alert(ana, 'Gate 1 is closed');
  await alert(ana, 'Payroll is late', ['Finance']);
  for (const who of [ana, sam]) await who.call(notificationRoutes.markRead, { body: {} });
  await server.advance(9 * MINUTE);
  expect(box.messages).toEqual([]);

  await server.restart(MINUTE);
  await server.advance();
  await server.advance(60 * MINUTE);
  expect(box.messages).toMatchObject([{ to: wei.email, subject: 'Alert: Gate 1 is closed (and 3 more)' }]);
  const [{ text }] = box.messages;
  for (const part of [
    'Payroll is late',
    'Order gloves',
    '@Wei Chen rota?',
    `/app/chats/${group.id}?messageId=${mention.id}`,
  ])
    expect(text).toContain(part);
  expect(text).not.toContain('Not worth');
  expect((await wei.call(notificationRoutes.unread)).count).toBe(5);
});

test('nothing is e-mailed to someone who switched it off or was disabled', async () => {
  const box = await mailbox();
  const { server, ana, wei, sam } = await threePeople({ env: box.env });
  await setSwitches(wei, { mail: false });
  await tell(server, [wei, sam], 'Order gloves', { mailIfUnseen: true });
  await alert(ana, 'Gate 1 is closed');
  await server.ctx.write((tx) =>
    tx.db.updateTable('users').set({ status: 'disabled' }).where('id', '=', sam.id).execute(),
  );
  await server.advance(10 * MINUTE);
  expect(box.messages.map(({ to }) => to)).toEqual([ana.email]);
});

test('a crowd larger than one batch is notified and e-mailed once each', async () => {
  const box = await mailbox();
  const { server, ana } = await threePeople({ env: box.env });
  const newcomers = Array.from({ length: 520 }, (_, at) => ({
    name: `Driver ${at}`,
    email: `driver${at}@example.test`,
    department: at < 110 ? 'Transport' : '',
  }));
  const crowd = await server.ctx.write((tx) => createPeople(tx, newcomers));
  await tell(server, crowd, 'For all');
  await server.advance();
  const rows = await server.ctx.db.selectFrom('notifications').select(['userId', 'title']).orderBy('userId').execute();
  expect(rows).toEqual(
    crowd
      .map(({ id }) => id)
      .sort()
      .map((userId) => ({ userId, title: 'For all' })),
  );

  await tell(server, crowd.slice(5, 115), 'Order gloves', { mailIfUnseen: true });
  await alert(ana, 'Roads are closed', ['Transport']);
  await server.advance(10 * MINUTE);
  expect(box.messages.map(({ to }) => to).sort()).toEqual(
    crowd
      .slice(0, 115)
      .map(({ email }) => email)
      .sort(),
  );
});
