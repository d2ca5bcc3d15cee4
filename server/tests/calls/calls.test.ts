import { createHmac, randomUUID } from 'node:crypto';
import { accountAdminRoutes, callCommands, chatRoutes, groupRoutes, HOUR, RING_MS, SECOND } from '@muster/contract';
import { expect, test } from 'vitest';
import { sendMessage } from '../../src/chat';
import { createGroup } from '../support/groups';
import { testServer } from '../support/testServer';
import { online, statusOf } from './callers';

const directChat = (a, b) => a.call(chatRoutes.create, { body: { kind: 'direct', userId: b.id } });
const refused = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const crowd = (server, size) => Promise.all(Array.from({ length: size }, (_, n) => server.person(`Person ${n}`)));

async function trio(options = {}) {
  const server = await testServer(options);
  const [ana, ben, cem] = await Promise.all(
    ['Ana Ribeiro', 'Ben Adler', 'Cem Kaya'].map(async (name) => online(await server.person(name))),
  );
  return { server, ana, ben, cem, chat: await directChat(ana, ben) };
}

async function talking(options = {}) {
  const world = await trio(options);
  return { ...world, call: await world.ben.accept(await world.ana.start(world.chat)) };
}

test('a call rings, is answered, and ends for both when one leaves', async () => {
  const { server, ana, ben, chat } = await trio();
  const call = await ana.start(chat, { kind: 'video' });
  expect(call).toMatchObject({ state: 'ringing', kind: 'video', startedBy: ana.id, participants: [ana.id] });
  await expect.poll(() => ben.heard('call:ring')).toEqual([call.id]);
  await ben.accept(call);
  await server.advance(RING_MS);
  expect((await ana.fetchCall(call)).state).toBe('active');
  const over = await ben.leave(call);
  expect(over.state).toBe('ended');
  expect(over.participants.sort()).toEqual([ana.id, ben.id].sort());
  await expect.poll(() => [ana.heard('call:end'), ben.heard('call:end')]).toEqual([[call.id], [call.id]]);
  expect([ana.heard('call:ring'), await ben.missedCalls()]).toEqual([[], []]);
});

test('acceptance 7: an unanswered call is missed after 45 s, also across a restart', async () => {
  const { server, ana, ben, chat } = await trio();
  const call = await ana.start(chat);
  await server.advance(RING_MS - 10 * SECOND);
  expect((await ana.fetchCall(call)).state).toBe('ringing');
  await server.restart(10 * SECOND);
  await server.advance();
  expect((await ana.fetchCall(call)).state).toBe('missed');
  expect(await ben.missedCalls()).toMatchObject([
    { title: 'Missed voice call', body: 'From Ana Ribeiro', targetId: call.id, link: `/chats/${chat.id}` },
  ]);
  await refused((await online(ben)).accept(call), 'callOver');
});

test('a declined call is not missed, but one that the caller gives up is', async () => {
  const { ana, ben, chat } = await trio();
  expect((await ben.decline(await ana.start(chat))).state).toBe('ended');
  expect(await ben.missedCalls()).toEqual([]);
  expect((await ana.leave(await ana.start(chat))).state).toBe('missed');
  expect(await ben.missedCalls()).toHaveLength(1);
  await expect.poll(() => ben.heard('call:end')).toHaveLength(2);
});

test('one device answers, and the other can neither take the call nor decline it', async () => {
  const { ana, ben, chat } = await trio();
  const call = await ana.start(chat);
  const laptop = await online(ben);
  expect(await laptop.live.send(callCommands.ringing, {})).toEqual([call]);
  await ben.accept(call);
  await expect.poll(() => laptop.live.records('call:update').map((it) => statusOf(it, ben))).toEqual(['joined']);
  await refused(laptop.accept(call), 'answeredElsewhere');
  expect((await laptop.decline(call)).state).toBe('active');
});

test('calling the same chat from a second device moves the call there, and the first cannot take it back', async () => {
  const { server, ben, chat, call } = await talking();
  await server.advance(SECOND);
  expect(await (await online(ben)).start(chat)).toMatchObject({ id: call.id, state: 'active' });
  await expect.poll(() => ben.heard('call:end')).toEqual([call.id]);
  await refused(ben.alive(call), 'notInCall');
  const { joinedAt } = call.attendees.find(({ person }) => person.id === ben.id);
  await refused(ben.connectMedia(call, { joinedAt }), 'callMoved');
});

test('a busy person is not rung, and gets a missed call', async () => {
  const { ben, cem } = await talking();
  const second = await cem.start(await directChat(cem, ben));
  expect([second.state, statusOf(second, ben)]).toEqual(['missed', 'busy']);
  expect(await ben.missedCalls()).toMatchObject([{ body: 'From Cem Kaya' }]);
  expect(ben.heard('call:ring')).not.toContain(second.id);
});

test('two people who call each other at once meet in one call', async () => {
  const { ana, ben, chat } = await trio();
  const [first, second] = await Promise.all([ana.start(chat), ben.start(chat)]);
  expect(first.id).toBe(second.id);
  expect((await ana.fetchCall(first)).state).toBe('active');
});

test('a retried start does not ring again', async () => {
  const { ana, ben, chat } = await trio();
  const call = await ana.leave(await ana.start(chat, { id: randomUUID() }));
  expect(await ana.start(chat, { id: call.id })).toEqual(call);
  await refused(ben.start(chat, { id: call.id }), 'idTaken');
});

test('a guest can be added, and whoever left cannot walk back into their call', async () => {
  const { server, ana, ben, cem, chat, call } = await talking();
  await ben.invite(call, [cem, ana]);
  await server.advance(RING_MS);
  expect(await cem.missedCalls()).toMatchObject([{ body: 'From Ben Adler', link: `/directory/${ben.id}` }]);
  await ben.invite(call, [cem]);
  expect((await cem.accept(call)).participants).toHaveLength(3);
  expect((await ana.leave(call)).state).toBe('active');
  expect(statusOf(await ana.start(chat), ben)).toBe('busy');
});

test('signals pass only between the present lines of people in the call', async () => {
  const { ana, ben, cem, call } = await talking();
  const first = await ana.connectMedia(call);
  const second = await ben.connectMedia(call);
  expect([first.links, first.iceServers]).toEqual([[], []]);
  expect(second.links).toEqual([{ line: first.line, flow: 'sendrecv', peerId: ana.id }]);
  const offer = (sdp) => ({ link: second.links[0], description: { type: 'offer', sdp } });

  for (const attempt of [cem.accept, cem.leave, cem.connectMedia]) await refused(attempt(call), 'notFound');
  await refused(cem.invite(call, [cem]), 'notFound');
  await refused(cem.signal(call, offer('outsider')), 'notFound');
  await expect(cem.fetchCall(call)).rejects.toMatchObject({ status: 404 });
  await ana.invite(call, [cem]);
  await refused(cem.signal(call, offer('only ringing')), 'notInCall');
  await refused(cem.connectMedia(call), 'notInCall');

  await ben.signal(call, offer('present'));
  await ana.connectMedia(call);
  await ben.signal(call, offer('stale'));
  await ana.alive(call);
  expect(ana.live.records('call:signal')).toEqual([
    {
      callId: call.id,
      link: { line: second.line, flow: 'sendrecv', peerId: ben.id },
      description: { type: 'offer', sdp: 'present' },
    },
  ]);
});

test('someone who stops answering pings is dropped, but downtime drops nobody', async () => {
  const { server, ana, ben, call } = await talking();
  await Promise.all([ana.connectMedia(call), ben.connectMedia(call)]);
  await server.restart(HOUR);
  await server.advance();
  const returned = await online(ana);
  expect((await returned.connectMedia(call)).call.state).toBe('active');
  for (let ping = 0; ping < 3; ping++) {
    await returned.alive(call);
    await server.advance(10 * SECOND);
  }
  const over = await ana.fetchCall(call);
  expect([over.state, statusOf(over, ana), statusOf(over, ben)]).toEqual(['ended', 'left', 'lost']);
});

test('without a media server, the ninth is told why, and can join once someone leaves', async () => {
  const server = await testServer();
  const [host, ...rest] = await Promise.all((await crowd(server, 9)).map(online));
  const group = await createGroup(host, rest);
  const call = await host.start(group);
  const answers = await Promise.allSettled(rest.map((person) => person.accept(call)));
  expect(answers.flatMap((answer) => answer.reason?.message ?? [])).toEqual([
    expect.stringMatching(/up to 8 people.*media server/),
  ]);
  const ninth = rest[answers.findIndex(({ status }) => status === 'rejected')];
  expect(statusOf(await ninth.decline(call), ninth)).toBe('noRoom');
  await host.leave(call);
  expect(await ninth.start(group)).toMatchObject({ id: call.id, participants: { length: 8 } });
});

test('in a group of over 50, the caller picks whom to ring', async () => {
  const server = await testServer();
  const [first, outsider, ...rest] = await crowd(server, 52);
  const host = await online(first);
  const group = await createGroup(host, rest);
  await expect(host.start(group)).rejects.toThrow('Choose whom to ring');
  await expect(host.start(group, { userIds: [outsider.id] })).rejects.toThrow('not in this chat');
  const call = await host.start(group, { userIds: rest.slice(1).map(({ id }) => id) });
  expect(call.attendees).toHaveLength(50);
  await refused(host.invite(call, [rest[0]]), 'callFull');
});

test('removed and disabled people are dropped', async () => {
  const { server, ana, ben, cem } = await trio();
  const group = await createGroup(ana, [ben, cem]);
  const call = await ana.start(group);
  await Promise.all([ben.accept(call), cem.accept(call)]);
  await ana.call(groupRoutes.removeMember, { params: { id: group.id, userId: ben.id } });
  await expect.poll(() => ben.heard('call:end')).toEqual([call.id]);
  for (const attempt of [ben.connectMedia(call), ben.start(group)]) await refused(attempt, 'notFound');
  await (await server.admin()).call(accountAdminRoutes.update, { params: cem, body: { status: 'disabled' } });
  expect((await ana.fetchCall(call)).state).toBe('ended');
});

test('a missed call leaves its line even if the person who was rung is disabled before it is written', async () => {
  const { server, ana, ben, chat } = await trio();
  const admin = await server.admin();
  const call = await ana.start(chat);
  await admin.call(accountAdminRoutes.update, { params: ben, body: { status: 'disabled' } });
  const line = { conversationId: chat.id, body: 'Missed voice call', clientId: `call:${call.id}` };
  await server.ctx.write((tx) => sendMessage(tx, ana, line, { callId: call.id }));
  expect(await ana.all(chatRoutes.messages, { params: chat })).toMatchObject([{ body: 'Missed voice call' }]);
});

test('TURN credentials are signed and last an hour', async () => {
  const urls = ['turn:127.0.0.1:3478', 'turn:127.0.0.1:3478?transport=tcp'];
  const { server, ana, call } = await talking({
    env: { MUSTER_TURN_URL: urls.join(', '), MUSTER_TURN_SECRET: 'sesame' },
  });
  const [turn] = (await ana.connectMedia(call)).iceServers;
  expect(turn).toMatchObject({ urls, credential: createHmac('sha1', 'sesame').update(turn.username).digest('base64') });
  expect(parseInt(turn.username) - (server.now() + HOUR) / SECOND).toBeCloseTo(0, -2);
});

test('a TURN address without its secret stops the start', async () => {
  await expect(testServer({ env: { MUSTER_TURN_URL: 'turn:127.0.0.1' } })).rejects.toThrow(
    'MUSTER_TURN_SECRET must be set',
  );
});
