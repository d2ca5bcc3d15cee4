// No screen is mounted here: the services run as they do when the system starts the app by itself.
import { eventually, moveApp, phone } from './support/phone';
import '@/services/lifecycle';
import { announcementRoutes, callCommands, chatCommands, chatRoutes, HOUR, taskRoutes } from '@muster/contract';
import notifee from '@notifee/react-native';
import { randomUUID } from 'expo-crypto';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { callPerson, leaveCall, toggleSpeaker } from '@/services/calls/callActions';
import { chooseServer } from '@/services/http/serverAddress';
import { dispatchServerEvent } from '@/services/realtime/events';
import { catchUpNow } from '@/services/realtime/socket';
import { beginSession, endSession } from '@/services/session/session';
import { useConnection } from '@/stores/connection';
import { chooseStayConnected } from '@/stores/stayConnected';
import NetInfo from '@react-native-community/netinfo';
import { audio, fakeCallAudio, heardOn } from './support/fakeCallAudio';
import { realServer } from './support/realServer';

const server = realServer();
const [MESSAGING, MICROPHONE] = [512, 128];
const isAndroid = Platform.OS === 'android';

const inTray = () => [...phone.tray.values()].map(({ title, body }) => `${title}: ${body}`);
const connection = (state) => eventually(() => expect(useConnection.getState().state).toBe(state));
const setNetwork = (...states) =>
  states.forEach((isConnected) => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

async function signIn(name) {
  const person = await server.person(name);
  const chat = await server.admin.call(chatRoutes.create, { body: { kind: 'direct', userId: person.id } });
  chooseServer(server.url);
  await beginSession({ user: person, accessToken: person.accessToken });
  await connection('online');
  await catchUpNow();
  const say = (body) => server.admin.send(chatCommands.send, { conversationId: chat.id, clientId: randomUUID(), body });
  const dueAt = new Date(Date.now() + 5 * HOUR).toISOString();
  const assign = (title) => server.admin.call(taskRoutes.create, { body: { title, assigneeUserId: person.id, dueAt } });
  return { person, chat, say, assign };
}

afterEach(() => {
  moveApp('active');
  endSession();
  chooseStayConnected(false);
  phone.allowsExactAlarms = true;
});

test('messages, tasks, alerts and calls reach the tray with timers paused', async () => {
  const { chat, say, assign } = await signIn('Ana Ribeiro');
  moveApp('background');
  await say('Bay 3 is clear');
  await eventually(() => expect(inTray()).toEqual(['Maya Okafor: Bay 3 is clear']));
  await assign('Count the pallets');
  const announcer = await server.person('Noor Haddad', { roles: ['announcer'] });
  await announcer.call(announcementRoutes.create, { body: { title: 'Gate closed', body: 'Ice', priority: 'alert' } });
  await eventually(() => expect(inTray().join()).toMatch(/Count the pallets.*Gate closed/));

  const caller = io(server.url, { auth: { token: server.admin.accessToken }, transports: ['websocket'] });
  const { data: call } = await caller.emitWithAck(callCommands.start.event, { conversationId: chat.id, kind: 'voice' });
  await eventually(() => expect(phone.tray.get(call.id).title).toBe('Incoming voice call'));
  expect(fakeCallAudio.startRingtone.mock.lastCall[0]).toBe('_BUNDLE_');
  await caller.emitWithAck(callCommands.leave.event, { callId: call.id });
  await eventually(() => expect(fakeCallAudio.stopRingtone).toHaveBeenCalled());
  caller.disconnect();
});

test('a headset keeps the sound unless the speaker is chosen, and Android keeps the microphone', async () => {
  await signIn('Sam Adeyemi');
  for (const [kind, connected, routes] of [
    ['voice', [], ['EARPIECE', 'SPEAKER_PHONE', 'EARPIECE']],
    ['voice', ['BLUETOOTH'], ['BLUETOOTH', 'SPEAKER_PHONE', 'BLUETOOTH']],
    ['video', [], ['SPEAKER_PHONE', 'EARPIECE', 'SPEAKER_PHONE']],
    ['video', ['WIRED_HEADSET'], ['WIRED_HEADSET', 'WIRED_HEADSET', 'SPEAKER_PHONE']],
  ]) {
    audio.connected = connected;
    await callPerson(server.admin.id, kind);
    expect([heardOn(), (toggleSpeaker(), heardOn()), (toggleSpeaker(), heardOn())]).toEqual(routes);
    await eventually(() => expect(phone.service).toEqual(isAndroid ? [MESSAGING, MICROPHONE] : undefined));
    leaveCall();
    await eventually(() => expect(phone.service).toBeUndefined());
  }
});

if (isAndroid) {
  test('Stay connected reconnects with the app closed, and stops at sign-out', async () => {
    chooseStayConnected(true);
    const { say } = await signIn('Wei Chen');
    await eventually(() => expect(phone.service).toEqual([MESSAGING]));
    moveApp('background');
    // Only a timer brings the socket back, since the network is never reported as up again.
    setNetwork(true, false);
    await connection('offline');
    await say('Are you there?');
    await eventually(() => expect(inTray()).toContain('Maya Okafor: Are you there?'));
    endSession();
    await eventually(() => expect([phone.service, phone.repeating]).toEqual([undefined, undefined]));
  });

  test('a service that Android ended is revived, but not in a call, and not for someone who has left', async () => {
    chooseStayConnected(true);
    await signIn('Olga Novak');
    await eventually(() => expect(phone.repeating).toBeDefined());
    const { repeating } = phone;
    const revive = () => notifee.displayNotification(repeating);
    await callPerson(server.admin.id, 'voice');
    await eventually(() => expect([phone.service, phone.repeating]).toEqual([[MESSAGING, MICROPHONE], undefined]));
    leaveCall();
    await eventually(() => expect(phone.repeating).toBeDefined());

    moveApp('background');
    phone.service = undefined;
    await revive();
    expect(phone.service).toEqual([MESSAGING]);
    endSession();
    await eventually(() => expect(phone.service).toBeUndefined());
    await revive();
    await eventually(() => expect(phone.service).toBeUndefined());
  });

  test('without Stay connected, a connection that drops out of sight is tried again without a timer', async () => {
    const { say } = await signIn('Kai Larsen');
    moveApp('background');
    setNetwork(true, false);
    await say('Still there?');
    await eventually(() => expect(inTray()).toContain('Maya Okafor: Still there?'));
    expect(phone.service).toBeUndefined();
  });

  test.each([true, false])('a reminder shows once and on time; exact alarms allowed: %s', async (isExact) => {
    phone.allowsExactAlarms = isExact;
    const { person, assign } = await signIn(isExact ? 'Lena Berg' : 'Tomas Lind');
    const task = await assign('Lock the yard');
    await eventually(() => expect([...phone.alarms.values()]).toMatchObject([{ isExact }]));
    const createdAt = new Date([...phone.alarms.values()][0].timestamp).toISOString();
    const reminder = {
      userId: person.id,
      kind: 'task',
      targetId: task.id,
      link: '/tasks',
      title: 'Due',
      body: '',
      createdAt,
    };
    dispatchServerEvent('notification:new', { ...reminder, id: 'fromServer', targetType: 'taskReminder' });
    await assign('Sweep');
    await eventually(() => expect(inTray().join()).toMatch('Sweep'));
    const hasAlarm = [...phone.alarms.keys()].some((id) => id.includes(task.id));
    expect({ fromServer: phone.tray.has('fromServer'), hasAlarm }).toEqual({ fromServer: !isExact, hasAlarm: isExact });
  });
} else {
  test('a background refresh has shown what was missed, and set its reminders, when it ends', async () => {
    const { say, assign } = await signIn('Wei Chen');
    expect(registerTaskAsync).toHaveBeenCalled();
    moveApp('background');
    setNetwork(true, false);
    await say('Are you there?');
    await assign('Lock the yard');
    const [, refresh] = defineTask.mock.lastCall;
    await refresh();
    expect(inTray()).toContain('Maya Okafor: Are you there?');
    expect(phone.alarms.size).toBe(1);
  });
}
