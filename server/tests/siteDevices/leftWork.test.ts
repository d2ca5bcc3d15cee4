import { randomUUID } from 'node:crypto';
import { accountAdminRoutes, chatRoutes, DAY, fileRoutes, groupRoutes, HOUR } from '@muster/contract';
import { leftWorkRoutes, notificationRoutes, securityRoutes, siteDeviceRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { statusOf, titlesFor } from '../accounts/support';
import { createGroup } from '../support/groups';
import { enrolledDevice, withTablet } from './support';

const message = (conversationId, body) => ({
  call: { name: 'message:send', input: { conversationId, clientId: randomUUID(), body } },
});
const comment = ({ id }, body) => ({
  call: { name: 'POST /tasks/:id/comments', input: { params: { id }, body: { id: randomUUID(), ...body } } },
});
const said = async (reader, { id }) =>
  (await reader.all(chatRoutes.messages, { params: { id } })).filter(({ kind }) => kind !== 'system');
const returnedTo = async (person) => (await person.call(leftWorkRoutes.returned)).items;

test('sealed work arrives once as its author, with its photo, after a restart and under the next person', async () => {
  const { server, leeds, tablet, omar, worker } = await withTablet();
  const lena = await worker('Lena Novak');
  const task = await lena.call(taskRoutes.create, { body: { title: 'Count', assigneeUserId: omar.id } });
  const first = await tablet.signIn(omar);
  await server.restart(3 * HOUR);
  await tablet.signIn(lena);

  const heldId = await tablet.handInFile(first.siteSignIn, 'pixels');
  await tablet.handInFile(first.siteSignIn, 'pixels', heldId);
  await tablet.handIn(first.siteSignIn, comment(task, { body: 'Shelf 4', fileIds: [heldId] }));
  const [note, partId] = [message(leeds.id, 'Van 3 is late'), randomUUID()];
  await Promise.all([1, 2].map(() => tablet.handIn(first.siteSignIn, note, partId)));

  expect(await said(lena, leeds)).toMatchObject([{ body: 'Van 3 is late', senderId: omar.id }]);
  const [{ author, attachments }] = await lena.all(taskRoutes.comments, { params: task });
  expect([author.id, attachments[0].name]).toEqual([omar.id, 'Shelf 4.jpg']);
  expect(await lena.call(fileRoutes.download, { params: attachments[0] })).toBe('pixels');
  expect(await returnedTo(omar)).toEqual([]);
});

test("nothing is done in someone's name without their sign-in's key, from elsewhere, or beyond an outbox", async () => {
  const { server, maya, leeds, tablet, omar, worker } = await withTablet();
  const lena = await worker('Lena Novak');
  const gate = await enrolledDevice(server, maya, leeds, 'Gate');
  const [first, next] = [await tablet.signIn(omar), await tablet.signIn(lena)];
  const forged = message(leeds.id, 'I resign');
  expect((await tablet.handIn({ ...next.siteSignIn, id: first.siteSignIn.id }, forged)).status).toBe(400);
  expect((await gate.handIn(first.siteSignIn, forged)).status).toBe(404);
  await tablet.handIn(first.siteSignIn, { call: { name: 'PUT /me/pin', input: { body: { pin: '739104' } } } });
  expect(await returnedTo(omar)).toMatchObject([{ problem: { code: 'invalid' } }]);

  await tablet.end(next.siteSignIn);
  expect(await statusOf(server, next)).toBe(401);
  await tablet.end(first.siteSignIn, true);
  expect((await tablet.handIn(first.siteSignIn, forged)).status).toBe(404);
  expect(await said(lena, leeds)).toEqual([]);
});

test('access is checked on arrival, and drafts and refused work go back to their author alone', async () => {
  const { server, maya, leeds, tablet, omar } = await withTablet();
  const group = await createGroup(maya, [omar]);
  const { siteSignIn } = await tablet.signIn(omar);
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: omar.id } });
  const draft = { key: 'draft:chat', value: 'Half a thought' };
  expect((await tablet.handIn(siteSignIn, { ...message(group.id, 'Hello'), subject: 'a' })).status).toBe(204);
  await tablet.handIn(siteSignIn, { ...message(leeds.id, 'All done'), waitsFor: 'a' });
  await tablet.handIn(siteSignIn, { stored: draft });
  await server.advance();

  expect([await said(maya, group), await said(omar, leeds), await returnedTo(maya)]).toEqual([[], [], []]);
  const items = await returnedTo(omar);
  expect(items).toMatchObject([
    { problem: { code: 'notFound' } },
    { problem: { code: 'waitsForAnswer' } },
    { problem: null, stored: draft },
  ]);
  expect((await titlesFor(omar)).filter((title) => title.startsWith('Work that you left'))).toHaveLength(1);
  for (const params of items) await omar.call(leftWorkRoutes.collect, { params });
  expect(await returnedTo(omar)).toEqual([]);
});

test.each([
  ['has left', 'disabled', ({ change, omar }) => change(omar, { status: 'disabled' })],
  ['got a new slip', 'heldBack', ({ maya, omar }) => maya.call(accountAdminRoutes.issueCredentials, { params: omar })],
  ['was signed out', 'heldBack', ({ maya, omar }) => maya.call(accountAdminRoutes.signOut, { params: omar })],
  ['signed out elsewhere', 'heldBack', ({ omar }) => omar.call(securityRoutes.signOutOthers)],
  [
    'lost their device',
    'heldBack',
    ({ maya, tablet }) => maya.call(siteDeviceRoutes.remove, { params: tablet.params }),
  ],
  ['was signed out with everyone', 'heldBack', ({ maya }) => maya.call(accountAdminRoutes.signOutEveryone)],
  ['stayed away for a month', 'heldBack', ({ server }) => server.restart(31 * DAY)],
])('the work of someone who %s since is kept for them, not sent', async (_, code, act) => {
  const setting = await withTablet();
  const { server, maya, leeds, tablet, omar, worker, change } = setting;
  const lena = await worker('Lena Novak');
  const gate = await enrolledDevice(server, maya, leeds, 'Gate');
  const { siteSignIn } = await tablet.signIn(omar);
  await tablet.end(siteSignIn);
  await act(setting);
  expect((await tablet.handIn(siteSignIn, message(leeds.id, 'Late'))).status).toBe(204);
  expect(await said(await gate.signIn(lena), leeds)).toEqual([]);
  await change(omar, { status: 'active' });
  await server.advance(HOUR);
  expect(await returnedTo(omar)).toMatchObject([{ problem: { code } }]);
});

test('a change that is too long or malformed comes back whole, and its author hears of a part that is lost', async () => {
  const { server, leeds, tablet, omar } = await withTablet();
  const { siteSignIn } = await tablet.signIn(omar);
  const text = 'Long story. '.repeat(100_000);
  await tablet.handIn(siteSignIn, { ...message(leeds.id, text), stored: { key: 'outbox:1', value: text } });
  await tablet.handIn(siteSignIn, { call: 'none', stored: { key: 'outbox:2', value: 'Van 3 is late' } });
  expect(await returnedTo(omar)).toMatchObject([
    { problem: { code: 'invalid' }, stored: { value: text } },
    { problem: { code: 'invalid' }, stored: { value: 'Van 3 is late' } },
  ]);

  await tablet.end(siteSignIn, true, true);
  await server.advance();
  const bodies = (await omar.all(notificationRoutes.list)).map(({ body }) => body);
  expect(bodies).toContainEqual(expect.stringMatching(/^Some of it could not be read/));
});

test('removing a device tells those whose work it may still hold, and nobody else', async () => {
  const { server, maya, tablet, omar, worker } = await withTablet();
  const lena = await worker('Lena Novak');
  await tablet.end((await tablet.signIn(lena)).siteSignIn, true);
  await tablet.signIn(omar);
  await maya.call(siteDeviceRoutes.remove, { params: tablet.params });
  await server.advance();
  const title = 'Bay tablet was removed, and may hold work of yours';
  expect(await titlesFor(omar)).toContain(title);
  expect(await titlesFor(lena)).not.toContain(title);
});
